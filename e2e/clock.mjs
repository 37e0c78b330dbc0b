const FRIDAY = 5;

function getNextFridayNoon() {
  const time = new Date();
  time.setUTCDate(time.getUTCDate() + ((FRIDAY - time.getUTCDay() + 7) % 7 || 7));
  time.setUTCHours(12, 0, 0, 0);
  return time;
}

/** The dev clock at the start of every test, so that none depends on the weekday or the hour. */
export const START_TIME = getNextFridayNoon();

/** Returns the UTC date `dayCount` days after START_TIME. */
export function getDateAfterStart(dayCount) {
  const time = new Date(START_TIME);
  time.setUTCDate(time.getUTCDate() + dayCount);
  return time.toISOString().slice(0, 10);
}
