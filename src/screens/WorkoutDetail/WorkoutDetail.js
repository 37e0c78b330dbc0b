import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroScreen, IconButton, Text, TintedCard, useTextWidth } from '../../components';
import { SendToDeviceButton } from '../../components/connections/SendToDeviceButton';
import { SendToDeviceSheet } from '../../components/connections/SendToDeviceSheet';
import { ExerciseList } from '../../components/plan/ExerciseList';
import { isPending } from '../../components/plan/workoutTraits';
import { useToday } from '../../data/useToday';
import { formatRelativeDate } from '../../format';
import { EnterRideRow } from './EnterRideRow';
import { WorkoutEditSheets } from './WorkoutEditSheets';
import { WorkoutFooter } from './WorkoutFooter';
import { WorkoutHero } from './WorkoutHero';
import { WorkoutStatusBanner } from './WorkoutStatusBanner';
import { WorkoutTargets } from './WorkoutTargets';

// In a narrower window the footer's buttons would stack and cover the targets.
const MIN_TWO_BUTTON_WIDTH = 388;

export function WorkoutDetail({ workout }) {
  const { t } = useTranslation('plan');
  const today = useToday();
  const [openSheet, setOpenSheet] = useState(null);
  const textWidth = useTextWidth();

  const isWide = textWidth >= MIN_TWO_BUTTON_WIDTH;
  const sendButton = workout.type !== 'strength' && workout.status !== 'done' && (
    <SendToDeviceButton onPress={() => setOpenSheet('send')} />
  );

  return (
    <HeroScreen
      title={formatRelativeDate(
        workout.date,
        today,
        isWide ? 'weekdayDayMonth' : 'weekdayDayMonthShort',
      )}
      actions={
        isPending(workout) && (
          <IconButton
            icon={Ellipsis}
            variant="translucent"
            accessibilityLabel={t('edit.title')}
            onPress={() => setOpenSheet('menu')}
          />
        )
      }
      hero={<WorkoutHero workout={workout} />}
      footer={<WorkoutFooter workout={workout} today={today} sendButton={isWide && sendButton} />}
    >
      <WorkoutStatusBanner workout={workout} onMovePress={() => setOpenSheet('move')} />
      {workout.type === 'strength' ? (
        <ExerciseList title={t('workout.eachRound')} exercises={workout.exercises} />
      ) : (
        <WorkoutTargets workout={workout} />
      )}
      <TintedCard icon={Target} overline={workout.isKey ? t('workout.key') : t('workout.purpose')}>
        <Text>{workout.purpose}</Text>
        <Text variant="caption" tone="muted">
          {t('workout.expectedRpe', {
            rpe: workout.expectedRpe,
            level: t(`common:rpe.levels.${workout.expectedRpe}`),
          })}
        </Text>
      </TintedCard>
      <EnterRideRow workout={workout} today={today} />
      {!isWide && sendButton}
      <SendToDeviceSheet
        workout={workout}
        isOpen={openSheet === 'send'}
        onClose={() => setOpenSheet(null)}
      />
      <WorkoutEditSheets workout={workout} openSheet={openSheet} onOpenSheetChange={setOpenSheet} />
    </HeroScreen>
  );
}
