import { useNavigation } from '@react-navigation/native';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconTile, Text, Touchable } from '../../components';
import { useCachedOverview } from '../../data/planCalendar';
import { formatNumber, formatSigned } from '../../format';
import { useStyles } from '../../theme';
import { getFormBand } from './formBands';
import { getAdviceKey } from './getAdviceKey';

function Reading({ icon, tone, caption, title, ...pressProps }) {
  const styles = useStyles(createStyles);

  const Container = pressProps.onPress ? Touchable : View;

  return (
    <Container accessible style={styles.row} {...pressProps}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
        <Text variant="headline">{title}</Text>
      </View>
      {pressProps.onPress && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </Container>
  );
}

export function GoalReading({ day }) {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();

  return (
    <Reading
      icon={Flag}
      accessibilityHint={t('goal.route')}
      onPress={() => navigation.navigate('RouteStrategy', { eventId: day.event.id })}
      caption={t('goal.caption')}
      title={t('goal.values', { fitness: formatNumber(day.fitness), form: formatSigned(day.form) })}
    />
  );
}

export function NoPlanReading() {
  const { t } = useTranslation('fitness');
  const navigation = useNavigation();

  return (
    <Reading
      icon={CalendarPlus}
      caption={t('noPlan.caption')}
      title={t('noPlan.action')}
      onPress={() => navigation.navigate('Plan')}
    />
  );
}

export function FormReading({ today }) {
  const { t } = useTranslation('fitness');
  const overview = useCachedOverview();

  const { key, tone } = getFormBand(today.form);

  return (
    <Reading
      icon={BatteryMedium}
      tone={tone}
      caption={t(`form.${key}.reading`)}
      title={t(getAdviceKey(today, overview))}
    />
  );
}

const createStyles = ({ sizes, spacing }) => ({
  row: {
    minHeight: sizes.minTouchTarget,
    marginVertical: -spacing[2],
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
  },
  labels: { flex: 1 },
});
