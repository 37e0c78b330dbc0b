export { useReducedMotion } from 'react-native-reanimated';

export { DarkScope, InverseScope, ThemeContext, ThemeProvider, useTheme } from './ThemeProvider';
export { useStyles } from './useStyles';
