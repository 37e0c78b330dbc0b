import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Text } from '../../components';
import { formatNumber, formatSigned } from '../../format';
import { useStyles } from '../../theme';
import { getFormBand } from './formBands';

function Reading({ icon, tone, caption, title }) {
  const styles = useStyles(createStyles);

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        <Text variant="headline">{title}</Text>
      </View>
    </View>
  );
}

export function GoalReading({ day }) {
  const { t } = useTranslation('fitness');

  return (
    <Reading
      icon={Flag}
      caption={t('goal.caption')}
      title={t('goal.values', { fitness: formatNumber(day.fitness), form: formatSigned(day.form) })}
    />
  );
}

export function FormReading({ form }) {
  const { t } = useTranslation('fitness');

  const { key, tone } = getFormBand(form);

  return (
    <Reading
      icon={BatteryMedium}
      tone={tone}
      caption={t(`form.${key}.reading`)}
      title={t(`form.${key}.advice`)}
    />
  );
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  labels: { flex: 1 },
});
