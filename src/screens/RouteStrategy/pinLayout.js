import { clamp, sortBy } from 'lodash-es';

export const PIN_HEIGHT = 24;
export const STEM_HEIGHT = 9;
const LABELLED_PIN_WIDTH = 80;
const GRID_LABEL = { width: 52, height: 14 };

const isOverlapping = (first, second) =>
  Math.abs(first.left - second.left) < first.width && Math.abs(first.top - second.top) < PIN_HEIGHT;

/** Returns whether `pin` would cover the label of the grid line at `lineY`. */
export function coversGridLabel(pin, lineY) {
  return (
    pin.left < GRID_LABEL.width &&
    pin.top < lineY &&
    pin.top + PIN_HEIGHT > lineY - GRID_LABEL.height
  );
}

function fitPins(summits, chartWidth, width) {
  const pins = [];
  for (const summit of sortBy(summits, ({ climb }) => -climb.gainM)) {
    const left = clamp(summit.x - width / 2, 0, chartWidth - width);
    const pin = { ...summit, left, top: summit.y - STEM_HEIGHT - PIN_HEIGHT, width };
    if (!pins.some(other => isOverlapping(pin, other))) {
      pins.push(pin);
    }
  }
  return pins;
}

/**
 * Positions a pin above each of `summits`, an array of `{x, y, climb}`. Pins show their targets if
 * all fit, else only their numbers. Where even those overlap, the bigger climb keeps its pin.
 */
export function layOutPins(summits, chartWidth) {
  const labelledPins = fitPins(summits, chartWidth, LABELLED_PIN_WIDTH);
  return labelledPins.length === summits.length
    ? labelledPins.map(pin => ({ ...pin, hasLabel: true }))
    : fitPins(summits, chartWidth, PIN_HEIGHT);
}
