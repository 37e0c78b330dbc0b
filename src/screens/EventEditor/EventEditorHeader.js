import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Headline, IconButton, Overline } from '../../components';
import { useStyles, useTheme } from '../../theme';

export function EventEditorHeader({ control, isSaved, isTarget }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const kind = useWatch({ control, name: 'kind' });

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Overline dotColor={colors.brandForeground}>
          {isTarget ? t('event.target') : t('add.overline')}
        </Overline>
        <Headline>{t(`event.${isSaved ? 'editTitles' : 'addTitles'}.${kind}`)}</Headline>
      </View>
      <IconButton
        icon={X}
        accessibilityLabel={t('common:actions.close')}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  labels: { flex: 1, gap: spacing[6] },
});
