import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './themes';

export const ThemeContext = createContext(lightTheme);

/** `preference` is 'system', 'light' or 'dark'. */
export function ThemeProvider({ preference = 'system', children }) {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

/** Gives its descendants the dark theme, regardless of the preference. */
export function DarkScope({ children }) {
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}

/** Gives its descendants the opposite theme, for content on `foregroundDefault`. */
export function InverseScope({ children }) {
  const { isDark } = useTheme();

  return <ThemeContext value={isDark ? lightTheme : darkTheme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
