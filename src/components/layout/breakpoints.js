import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../text/Text';

const MIN_REGULAR_WIDTH = 360;
const MIN_ROW_TEXT_WIDTH = 240;

export function useIsNarrowScreen() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

/** Returns the window's width in text points, which shrinks as the system font grows. */
export function useTextWidth() {
  const { fontScale, width } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE);
}

/** True on a narrow screen, and on any screen whose large text leaves as little room. */
export function useHasShortLines() {
  return useTextWidth() < MIN_REGULAR_WIDTH;
}

/** True when text is so large that the parts of a row do not fit side by side. */
export function useIsStackedLayout() {
  return useTextWidth() < MIN_ROW_TEXT_WIDTH;
}
