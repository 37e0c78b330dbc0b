import { useIsFocused } from '@react-navigation/native';
import { createContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StatusBar, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import { ScrollFade } from './ScrollFade';
import { useRefreshControl } from './useRefreshControl';
import { useScreenInsets } from './useScreenInsets';

/** The bottom padding of a Screen that does not scroll, for a list to scroll through. */
export const BottomInsetContext = createContext(0);

/**
 * The root of every screen. `header` and `footer` are pinned, and the footer stays above the
 * keyboard. With `hasDarkTop`, the content draws its own dark panel under the status bar.
 */
export function Screen({
  header,
  footer,
  background,
  onRefresh,
  isScrollable = true,
  hasDarkTop,
  contentStyle,
  scrollRef,
  children,
  ...scrollViewProps
}) {
  const { colors, isDark, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useScreenInsets();
  const isFocused = useIsFocused();
  const refreshControl = useRefreshControl(onRefresh);

  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      {isFocused && (
        <StatusBar barStyle={isDark || hasDarkTop ? 'light-content' : 'dark-content'} />
      )}
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, which makes the bottom inset redundant.
        keyboardVerticalOffset={spacing[12] - insets.bottom}
        style={[styles.fill, !hasDarkTop && { paddingTop: insets.top }]}
      >
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            // The number pad on iOS has no key that closes it.
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bottomInset + spacing[12] },
              contentStyle,
            ]}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, { paddingBottom: bottomInset }, contentStyle]}>
            <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
          </View>
        )}
        {footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
            <ScrollFade color={colors.backgroundBase} />
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.backgroundBase },
  fill: { flex: 1 },
  header: { gap: spacing[12], paddingHorizontal: spacing.screenInset, paddingBottom: spacing[12] },
  content: {
    flexGrow: 1,
    gap: spacing[16],
    paddingHorizontal: spacing.screenInset,
  },
  footer: { gap: spacing[8], paddingHorizontal: spacing.screenInset, paddingTop: spacing[8] },
});
