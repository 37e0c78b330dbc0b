import { secondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProposalButtons } from '../../components/plan/changes/ProposalButtons';
import { DurationField } from '../../components/plan/DurationField';
import { planEdits } from '../../data/planEdits';
import { formatDuration } from '../../format';

const MIN_MINUTES = 10;
const STEP_MINUTES = 5;
const SUGGESTED_SHARE = 0.75;

/** Returns the largest selectable number of minutes below `durationS`. */
function getMinutesBelow(durationS) {
  return (Math.ceil(durationS / secondsInMinute / STEP_MINUTES) - 1) * STEP_MINUTES;
}

export function canShorten(workout) {
  return !workout.testKind && getMinutesBelow(workout.durationS) >= MIN_MINUTES;
}

export function ShortenForm({ workout, proposal }) {
  const { t } = useTranslation('plan');
  const [minutes, setMinutes] = useState(
    Math.max(MIN_MINUTES, getMinutesBelow(workout.durationS * SUGGESTED_SHARE)),
  );

  return (
    <>
      <DurationField
        label={t('edit.shorten.time')}
        hint={t('edit.shorten.hint', { duration: formatDuration(workout.durationS) })}
        value={minutes}
        min={MIN_MINUTES}
        max={getMinutesBelow(workout.durationS)}
        step={STEP_MINUTES}
        onChange={setMinutes}
      />
      <ProposalButtons
        proposal={proposal}
        edit={planEdits.shortenWorkout(workout.id, minutes * secondsInMinute)}
      />
    </>
  );
}
