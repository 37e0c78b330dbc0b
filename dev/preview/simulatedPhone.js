/** A window with this name gets a phone's safe-area insets and system bars. */
export const SIMULATED_PHONE_NAME = 'simulated-phone';

export const isSimulatedPhone = window.name === SIMULATED_PHONE_NAME;

const MIN_NOTCHED_LENGTH = 812;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the insets of an iPhone 14 or, in a smaller window, of an iPhone SE. */
export function getSafeAreaInsets({ width, height }) {
  if (!isSimulatedPhone) {
    return NO_INSETS;
  }
  if (Math.max(width, height) < MIN_NOTCHED_LENGTH) {
    return width > height ? NO_INSETS : { ...NO_INSETS, top: 20 };
  }
  return width > height
    ? { top: 0, right: 47, bottom: 21, left: 47 }
    : { top: 47, right: 0, bottom: 34, left: 0 };
}
