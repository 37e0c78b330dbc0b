import { clamp } from 'lodash-es';

export const STEP_MINUTES = 15;
export const MAX_DAY_MINUTES = 720;

const MIN_SCALE_MINUTES = 210;
const HEADROOM_MINUTES = 30;

/** Rounds `minutes` to the nearest selectable value. */
export function snapMinutes(minutes) {
  return clamp(Math.round(minutes / STEP_MINUTES) * STEP_MINUTES, 0, MAX_DAY_MINUTES);
}

/** Returns the minutes at the top of the sliders, which leaves room above the longest day. */
export function computeScaleMinutes(minutesByWeekday) {
  return clamp(
    Math.max(...minutesByWeekday) + HEADROOM_MINUTES,
    MIN_SCALE_MINUTES,
    MAX_DAY_MINUTES,
  );
}
