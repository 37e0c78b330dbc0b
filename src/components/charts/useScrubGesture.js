import { Gesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;

/**
 * Returns a gesture that calls `onScrub(x)` from touch to release, then `onScrub(null)`.
 * A vertical drag cancels it, so that the screen still scrolls.
 */
export function useScrubGesture(onScrub) {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onBegin(event => onScrub(event.x))
    .onUpdate(event => onScrub(event.x))
    .onFinalize(() => onScrub(null));
}
