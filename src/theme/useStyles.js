import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme } from './themes';

const cacheByTheme = new Map([
  [lightTheme, new WeakMap()],
  [darkTheme, new WeakMap()],
]);

function getStyles(theme, createStyles) {
  const cache = cacheByTheme.get(theme);
  if (!cache.has(createStyles)) {
    cache.set(createStyles, StyleSheet.create(createStyles(theme)));
  }
  return cache.get(createStyles);
}

/** Returns `createStyles(theme)`, computed once per theme. Define `createStyles` at module level. */
export function useStyles(createStyles) {
  return getStyles(useTheme(), createStyles);
}
