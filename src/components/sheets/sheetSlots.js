import { BottomSheetFooter } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useStyles, useTheme } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { ScrollFade } from '../layout/ScrollFade';
import { useIsNarrowScreen } from '../layout/breakpoints';
import { useScreenInsets } from '../layout/useScreenInsets';
import { Overline } from '../text/Overline';
import { DENSE_MAX_FONT_SCALE, Text } from '../text/Text';

// BottomSheet takes these slots as component types, so their props arrive through a context.
export const SheetContext = createContext(null);

export function SheetBackdrop({ animatedIndex }) {
  const { requestClose } = useContext(SheetContext);
  const styles = useStyles(createStyles);
  // animatedIndex runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, animatedIndex.get() + 1) }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={requestClose} style={styles.backdrop} />
    </Animated.View>
  );
}

export function SheetBackground({ style }) {
  const styles = useStyles(createStyles);

  return <View style={[style, styles.background]} />;
}

export function SheetHeader() {
  const { title, overline, tone = 'brand', isDismissible, requestClose } = useContext(SheetContext);
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          {Boolean(overline) && (
            <Overline
              dotColor={tones[tone].foreground}
              maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            >
              {overline}
            </Overline>
          )}
          <Text
            role="heading"
            variant={isNarrow ? 'numericMedium' : 'title1'}
            numberOfLines={3}
            maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        <IconButton
          icon={X}
          accessibilityLabel={t('actions.close')}
          isDisabled={!isDismissible}
          onPress={requestClose}
        />
      </View>
    </View>
  );
}

export function SheetFooter({ animatedFooterPosition }) {
  const { footer, onFooterLayout } = useContext(SheetContext);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useScreenInsets();

  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View onLayout={onFooterLayout} style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <ScrollFade color={colors.backgroundSheet} />
        {footer}
      </View>
    </BottomSheetFooter>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.backgroundSheet,
    // Outlines a dark sheet against a dark backdrop.
    boxShadow: `0px -1px 0px ${colors.borderDefault}`,
  },
  header: {
    gap: spacing[16],
    paddingHorizontal: spacing.screenInset,
    paddingTop: spacing[8],
    paddingBottom: spacing[12],
  },
  handle: {
    width: 40,
    height: spacing[4],
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.chartNeutral,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing[12] },
  titles: { flex: 1, gap: spacing[6] },
  footer: {
    gap: spacing[8],
    paddingHorizontal: spacing.screenInset,
    paddingTop: spacing[8],
    backgroundColor: colors.backgroundSheet,
  },
});
