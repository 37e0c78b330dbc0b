export { useReducedMotion } from 'react-native-reanimated';

export { DarkScope, ThemeContext, ThemeProvider, useTheme } from './ThemeProvider';
export { useStyles } from './useStyles';
