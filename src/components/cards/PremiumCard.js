import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';

import { useStyles } from '../../theme';
import { ActionButton } from '../buttons/ActionButton';
import { Text } from '../text/Text';
import { TintedCard } from './TintedCard';

export function PremiumCard({ title, message, onPress, style }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <TintedCard icon={Gem} overline={t('premium.name')} style={[styles.card, style]}>
      <Text role="heading" variant="title2">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
      <ActionButton label={t('premium.action')} onPress={onPress} style={styles.action} />
    </TintedCard>
  );
}

const createStyles = ({ spacing }) => ({
  card: { paddingHorizontal: spacing.heroInset, paddingVertical: spacing.heroInset },
  action: { marginTop: spacing[10] },
});
