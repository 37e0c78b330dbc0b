import { max } from 'lodash-es';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, DateField } from '..';
import { planEdits } from '../../data/planEdits';
import { shiftDate } from '../../format';
import { PlanEditSheet } from './changes/PlanEditSheet';
import { ProposalButtons } from './changes/ProposalButtons';
import { UNAVAILABLE_ICONS } from './planIcons';

const DEFAULT_DAY_COUNT = 3;

function PeriodForm({ period, proposal }) {
  const { t } = useTranslation('plan');
  const [reason, setReason] = useState(period.reason ?? 'ill');
  const [startDate, setStartDate] = useState(period.startDate);
  const [chosenEndDate, setChosenEndDate] = useState(period.endDate);

  const endDate = max([startDate, chosenEndDate ?? shiftDate(startDate, DEFAULT_DAY_COUNT - 1)]);
  const reasonOptions = Object.entries(UNAVAILABLE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`period.reasons.${value}`),
  }));

  return (
    <>
      <ChipGroup
        label={t('period.reason')}
        hint={t(`period.hints.${reason}`)}
        options={reasonOptions}
        value={reason}
        onChange={setReason}
      />
      <DateField label={t('period.startDate')} value={startDate} onChange={setStartDate} />
      <DateField
        label={t('period.endDate')}
        value={endDate}
        minDate={startDate}
        onChange={setChosenEndDate}
      />
      <ProposalButtons
        proposal={proposal}
        edit={planEdits.savePeriod(period.id, { reason, startDate, endDate })}
        removal={
          period.id && { label: t('period.remove'), edit: planEdits.removePeriod(period.id) }
        }
      />
    </>
  );
}

/** `period` is `{startDate}` for a new period, a saved period, or null. */
export function UnavailablePeriodSheet({ period, onClose }) {
  const { t } = useTranslation('plan');

  return (
    <PlanEditSheet
      isOpen={Boolean(period)}
      onClose={onClose}
      overline={t('period.overline')}
      tone="warning"
      title={t('period.title')}
    >
      {proposal => <PeriodForm period={period} proposal={proposal} />}
    </PlanEditSheet>
  );
}
