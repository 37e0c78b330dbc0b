import { selectPersistedValue, usePersistedState } from './persistedState';

const NOTICES_KEY = 'notices.isEnabled';
const DEFAULT_REMINDER_PREFERENCE = { isEnabled: false, time: '07:00' };

/** The value is 'system', 'light' or 'dark'. */
export function useThemePreference() {
  return usePersistedState('theme', 'system');
}

export function useReminderPreference() {
  return usePersistedState('reminders', DEFAULT_REMINDER_PREFERENCE);
}

/** Whether the notices in live updates are shown. */
export function useNoticePreference() {
  return usePersistedState(NOTICES_KEY, true);
}

export function selectAreNoticesEnabled(state) {
  return selectPersistedValue(state, NOTICES_KEY) !== false;
}
