import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectPersistedValue, valueStored } from './persistedState';
import { DEFAULT_GOAL_EVENT } from './planGoal';

const DRAFT_KEY = 'onboarding.draft';
const DEFAULT_MINUTES_BY_WEEKDAY = [0, 60, 0, 60, 0, 90, 120];

const INITIAL_DRAFT = {
  stepIndex: 0,
  isSubmitted: false,
  about: { name: '', birthDate: null },
  numbers: {
    units: 'metric',
    weightKg: null,
    ftpW: null,
    thrHr: null,
    maxHr: null,
    recentWeeklyHours: 4,
  },
  week: {
    availability: DEFAULT_MINUTES_BY_WEEKDAY.map((maxMinutes, weekday) => ({
      weekday,
      maxMinutes,
    })),
  },
  goal: { choice: null, event: DEFAULT_GOAL_EVENT },
};

/** Returns the stored draft, which is absent before and after onboarding. */
export const selectOnboardingDraft = state => selectPersistedValue(state, DRAFT_KEY);

export const deleteOnboardingDraft = () => valueStored({ key: DRAFT_KEY, value: null });

const mergeIntoDraft = fields => (dispatch, getState) => {
  const draft = selectOnboardingDraft(getState()) ?? INITIAL_DRAFT;
  dispatch(valueStored({ key: DRAFT_KEY, value: { ...draft, ...fields } }));
};

/** Returns the persisted answers, and a function that merges fields into them. */
export function useOnboardingDraft() {
  const dispatch = useDispatch();
  const draft = useSelector(selectOnboardingDraft) ?? INITIAL_DRAFT;
  const updateDraft = useCallback(fields => dispatch(mergeIntoDraft(fields)), [dispatch]);

  return [draft, updateDraft];
}
