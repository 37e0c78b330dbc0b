import { useNavigation } from '@react-navigation/native';
import { find } from 'lodash-es';
import Gauge from 'lucide-react-native/icons/gauge';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Divider,
  SectionHeader,
  SegmentedControl,
  StatusBanner,
  Text,
  TimeInZoneBar,
  ValueText,
} from '../../components';
import { listZoneSets } from '../../components/account/zoneSets';
import { useRider } from '../../data/rider';
import { useStyles, useTheme } from '../../theme';
import { formatTarget } from './formatTarget';

const MODES = ['power', 'hr', 'rpe'];

function StepGroupRow({ group, mode }) {
  const { zoneColors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View accessible style={styles.row}>
      <View style={[styles.zoneMark, { backgroundColor: zoneColors[group.zoneIndex] }]} />
      <View style={styles.labels}>
        <Text variant="headline">{group.title}</Text>
        {Boolean(group.detail) && (
          <Text variant="caption" tone="muted">
            {group.detail}
          </Text>
        )}
      </View>
      <ValueText
        variant={group.role === 'work' ? 'title2' : 'headline'}
        {...formatTarget(group.targets, mode)}
      />
    </View>
  );
}

/** Shows the targets and the time in zone of `workout` by power, heart rate or feel. */
export function WorkoutTargets({ workout }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const rider = useRider();
  const styles = useStyles(createStyles);
  const [mode, setMode] = useState(workout.targetMode);

  const lacksThreshold = (mode === 'power' && !workout.ftpW) || (mode === 'hr' && !rider.thrHr);
  const zoneMode = lacksThreshold ? 'rpe' : mode;
  const hasShortStep = zoneMode === 'hr' && workout.stepGroups.some(group => !group.targets.hr);

  const openTest = () => {
    const { testKind } = find(listZoneSets(rider), { mode });
    navigation.navigate('Player', { testKind });
  };

  return (
    <View style={styles.sections}>
      <SegmentedControl
        accessibilityLabel={t('targets.label')}
        options={MODES.map(value => ({ value, label: t(`targets.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {lacksThreshold && (
        <StatusBanner
          tone="brand"
          icon={Gauge}
          title={t(`targets.missing.${mode}`)}
          message={t('targets.missing.message')}
          actionLabel={t('targets.missing.action')}
          onActionPress={openTest}
        />
      )}
      <View>
        {workout.stepGroups.map((group, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <StepGroupRow group={group} mode={mode} />
          </Fragment>
        ))}
      </View>
      {hasShortStep && (
        <Text variant="caption" tone="muted">
          {t('targets.shortSteps')}
        </Text>
      )}
      <SectionHeader title={t('targets.timeInZone')} style={styles.zoneHeader} />
      <TimeInZoneBar secondsByZone={workout.timeInZones[zoneMode]} />
    </View>
  );
}

const createStyles = ({ radii, spacing }) => ({
  sections: { gap: spacing[6] },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingVertical: spacing[8],
  },
  zoneMark: {
    width: 5,
    alignSelf: 'stretch',
    marginVertical: spacing[2],
    borderRadius: radii.full,
  },
  labels: { flex: 1 },
  zoneHeader: { marginVertical: spacing[4] },
});
