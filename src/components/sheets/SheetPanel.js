import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { useStyles, useTheme } from '../../theme';
import { useMeasuredSize } from '../layout/useMeasuredSize';
import { useScreenInsets } from '../layout/useScreenInsets';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContext,
  SheetFooter,
  SheetHeader,
} from './sheetSlots';

// After the window is resized, BottomSheet ignores a new position of exactly 0.
const MIN_POSITION = 1;

function useAndroidBackButton(isEnabled, onPress) {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

function SheetLayout({ sheetRef, canSwipeToClose, onClosed, slotProps, children }) {
  const { motion, spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useScreenInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { height: footerHeight, onLayout: onFooterLayout } = useMeasuredSize();
  const animationConfigs = useMemo(
    () => ({ duration: motion.sheetMs, easing: Easing.out(Easing.cubic) }),
    [motion],
  );

  const paddingBottom = (slotProps.footer ? footerHeight : insets.bottom) + spacing[8];

  return (
    <SheetContext value={{ ...slotProps, onFooterLayout }}>
      <BottomSheet
        ref={sheetRef}
        // By default, screen readers treat the whole sheet as a single slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={animationConfigs}
        topInset={insets.top}
        maxDynamicContentSize={windowHeight - insets.top - MIN_POSITION}
        enablePanDownToClose={canSwipeToClose}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHeader}
        footerComponent={slotProps.footer ? SheetFooter : undefined}
        onClose={onClosed}
        style={{ marginHorizontal: insets.horizontal }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.body, { paddingBottom }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetContext>
  );
}

// A closing sheet keeps its last content, although its owner may already have cleared the data.
const RetainedSheetLayout = memo(SheetLayout, (_, nextProps) => !nextProps.isOpen);

/** `onCloseRequest` disables swiping, and replaces `onClose` for the other ways to close. */
export function SheetPanel({
  isOpen,
  onClose,
  onCloseRequest,
  isDismissible = true,
  children,
  ...slotProps
}) {
  const sheetRef = useRef(null);
  const isOpenRef = useRef(isOpen);

  const requestClose = () => {
    if (isDismissible) {
      (onCloseRequest ?? onClose)();
    }
  };
  // The library reports every close. Only a swipe closes the sheet while isOpen is still true.
  const handleClosed = () => {
    if (isOpenRef.current) {
      onClose();
    }
  };

  useAndroidBackButton(isOpen, requestClose);
  useEffect(() => {
    isOpenRef.current = isOpen;
    if (!isOpen) {
      sheetRef.current.close();
    }
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={slotProps.title}
      onAccessibilityEscape={requestClose}
      style={StyleSheet.absoluteFill}
    >
      <RetainedSheetLayout
        isOpen={isOpen}
        sheetRef={sheetRef}
        canSwipeToClose={isDismissible && !onCloseRequest}
        onClosed={handleClosed}
        slotProps={{ ...slotProps, isDismissible, requestClose }}
      >
        {children}
      </RetainedSheetLayout>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  body: { gap: spacing[16], paddingHorizontal: spacing.screenInset, paddingTop: spacing[4] },
});
