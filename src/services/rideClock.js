/** Measures durations in a ride. performance.now() is unsuitable: it stops while Android sleeps. */
export const rideClock = { getTimeMs: () => Date.now() };
