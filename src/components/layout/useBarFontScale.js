import { DENSE_MAX_FONT_SCALE } from '../text/Text';
import { useIsNarrowScreen } from './breakpoints';

/** Returns the `maxFontSizeMultiplier` of a one-line bar, which a narrow screen already fills. */
export function useBarFontScale() {
  return useIsNarrowScreen() ? 1 : DENSE_MAX_FONT_SCALE;
}
