import { secondsInMinute } from 'date-fns/constants';
import { find } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '..';
import { planEdits } from '../../data/planEdits';
import { useRider } from '../../data/rider';
import { useToday } from '../../data/useToday';
import { formatDate, formatDuration, getWeekday } from '../../format';
import { MAX_DAY_MINUTES, STEP_MINUTES } from '../availability/availabilityScale';
import { PlanEditSheet } from './changes/PlanEditSheet';
import { ProposalButtons } from './changes/ProposalButtons';
import { DurationField } from './DurationField';

function OverrideForm({ override, proposal }) {
  const { t } = useTranslation('plan');
  const { availability } = useRider();
  const today = useToday();
  const [date, setDate] = useState(override.date);
  const [chosenMinutes, setChosenMinutes] = useState(override.maxMinutes);

  const isSaved = override.maxMinutes !== undefined;
  const usualMinutes = find(availability, { weekday: getWeekday(date) })?.maxMinutes ?? 0;
  const maxMinutes = chosenMinutes ?? usualMinutes;

  return (
    <>
      {!isSaved && (
        <DateField label={t('override.date')} value={date} minDate={today} onChange={setDate} />
      )}
      <DurationField
        label={t('override.time')}
        hint={t(usualMinutes > 0 ? 'override.usualTime' : 'override.usualRest', {
          weekday: formatDate(date, 'weekday'),
          duration: formatDuration(usualMinutes * secondsInMinute),
        })}
        value={maxMinutes}
        max={MAX_DAY_MINUTES}
        step={STEP_MINUTES}
        onChange={setChosenMinutes}
      />
      <ProposalButtons
        proposal={proposal}
        edit={planEdits.setOverride(date, maxMinutes)}
        removal={isSaved && { label: t('override.remove'), edit: planEdits.removeOverride(date) }}
        isDisabled={maxMinutes === (override.maxMinutes ?? usualMinutes)}
      />
    </>
  );
}

/** Edits one date's availability. `override` is `{date}`, a saved `{date, maxMinutes}`, or null. */
export function OverrideSheet({ override, onClose }) {
  const { t } = useTranslation('plan');

  const isSaved = override?.maxMinutes !== undefined;

  return (
    <PlanEditSheet
      isOpen={Boolean(override)}
      onClose={onClose}
      overline={t('override.overline')}
      title={isSaved ? formatDate(override.date) : t('override.title')}
    >
      {proposal => <OverrideForm override={override} proposal={proposal} />}
    </PlanEditSheet>
  );
}
