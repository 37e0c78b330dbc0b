import { usePersistedState } from './persistedState';

/** The value is 'system', 'light' or 'dark'. */
export function useThemePreference() {
  return usePersistedState('theme', 'system');
}
