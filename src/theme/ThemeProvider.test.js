import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { DarkScope, ThemeProvider, useTheme } from './ThemeProvider';
import { darkTheme, lightTheme } from './themes';
import { useStyles } from './useStyles';

const createStyles = ({ colors }) => ({ screen: { backgroundColor: colors.backgroundBase } });

test.each([
  ['system', 'dark', true],
  ['system', 'light', false],
  ['light', 'dark', false],
  ['dark', 'light', true],
])('preference %s on a %s system sets isDark to %s', (preference, systemScheme, expected) => {
  useColorScheme.mockReturnValue(systemScheme);

  const { result } = renderHook(useTheme, {
    wrapper: props => <ThemeProvider preference={preference} {...props} />,
  });

  expect(result.current.isDark).toBe(expected);
});

test('DarkScope overrides a light preference', () => {
  const wrapper = props => (
    <ThemeProvider preference="light">
      <DarkScope {...props} />
    </ThemeProvider>
  );

  expect(renderHook(useTheme, { wrapper }).result.current.isDark).toBe(true);
});

test('useStyles shares one style sheet between components with the same theme', () => {
  const first = renderHook(() => useStyles(createStyles));
  const second = renderHook(() => useStyles(createStyles));

  expect(second.result.current).toBe(first.result.current);
});

test('useStyles computes a separate style sheet for each theme', () => {
  const light = renderHook(() => useStyles(createStyles));
  const dark = renderHook(() => useStyles(createStyles), { wrapper: DarkScope });

  expect(light.result.current.screen.backgroundColor).toBe(lightTheme.colors.backgroundBase);
  expect(dark.result.current.screen.backgroundColor).toBe(darkTheme.colors.backgroundBase);
});
