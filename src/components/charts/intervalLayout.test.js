import { computeBars, computePositionX, computeSharedScale } from './intervalLayout';

const buildEasyStep = durationS => ({ durationS, height: 0.5, zoneIndex: 0 });
const buildHardStep = durationS => ({ durationS, height: 1.3, zoneIndex: 5 });
const SHORT_STEPS = Array.from({ length: 40 }, () => [buildHardStep(30), buildEasyStep(15)]).flat();

function layOutBars(steps, options) {
  const scale = computeSharedScale(steps);
  return computeBars(steps, { scale, width: 300, height: 100, gap: 0, ...options });
}

test('bar widths are proportional to durations', () => {
  const bars = layOutBars([buildEasyStep(600), buildHardStep(300)]);

  expect(bars.map(bar => bar.width)).toEqual([200, 100]);
});

test('an easy workout does not fill the height of the chart', () => {
  const [bar] = layOutBars([buildEasyStep(600)]);

  expect(bar.height).toBeLessThan(50);
});

test('under a shared scale, a workout of half the duration takes half the width', () => {
  const steps = [buildEasyStep(1800)];

  const [bar] = layOutBars(steps, { scale: computeSharedScale(steps, [buildEasyStep(3600)]) });

  expect(bar.width).toBeCloseTo(150);
});

test('80 short steps keep one bar each in a wide chart', () => {
  expect(layOutBars(SHORT_STEPS)).toHaveLength(80);
});

test('80 short steps merge into bars at least 1 pt wide in a list row', () => {
  const bars = layOutBars(SHORT_STEPS, { width: 76, gap: 1 });

  expect(Math.min(...bars.map(bar => bar.width))).toBeGreaterThanOrEqual(1);
});

test('the last bar ends at the right edge', () => {
  const lastBar = layOutBars(SHORT_STEPS, { width: 76, gap: 1 }).at(-1);

  expect(lastBar.x + lastBar.width).toBeCloseTo(76);
});

test('a 10-second sprint in a two-hour ride stays visible', () => {
  const steps = [buildEasyStep(3600), buildHardStep(10), buildEasyStep(3600)];

  expect(layOutBars(steps, { width: 76, gap: 1 })[1].width).toBeGreaterThan(1);
});

test.each([
  [0, 0],
  [750, 250],
  [5000, 300],
])('position %p s of a 900 s workout is at x = %p', (positionS, expected) => {
  const bars = layOutBars([buildEasyStep(600), buildHardStep(300)]);

  expect(computePositionX(bars, positionS)).toBeCloseTo(expected);
});
