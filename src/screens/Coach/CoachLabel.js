import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo, Overline } from '../../components';
import { useStyles } from '../../theme';

export function CoachLabel() {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      <Logo size={15} />
      <Overline>{t('name')}</Overline>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[6] },
});
