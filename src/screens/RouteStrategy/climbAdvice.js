const SHORT_CLIMB_S = 5 * 60;
const LONG_CLIMB_S = 40 * 60;
// Fractions of the route's distance.
const OPENING_END = 0.4;
const FINALE_START = 0.75;

/** Returns the key of the advice for the climb at `index`. */
export function selectClimbAdvice({ climbs, distanceM }, index) {
  const { endM, durationS } = climbs[index];
  if (index === 0 && endM < OPENING_END * distanceM) {
    return 'first';
  }
  if (index > 0 && index === climbs.length - 1 && endM > FINALE_START * distanceM) {
    return 'last';
  }
  if (durationS >= LONG_CLIMB_S) {
    return 'long';
  }
  return durationS < SHORT_CLIMB_S ? 'short' : 'steady';
}
