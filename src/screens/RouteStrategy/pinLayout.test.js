import { layOutPins } from './pinLayout';

const CHART_WIDTH = 350;

const buildSummit = (x, gainM = 100) => ({ x, y: 80, climb: { gainM } });

test('labels the pins when all labels fit', () => {
  const pins = layOutPins([buildSummit(80), buildSummit(200)], CHART_WIDTH);

  expect(pins.filter(pin => pin.hasLabel)).toHaveLength(2);
});

test('shows only numbers when labels would overlap', () => {
  const pins = layOutPins([buildSummit(80), buildSummit(120)], CHART_WIDTH);

  expect(pins.filter(pin => !pin.hasLabel)).toHaveLength(2);
});

test('keeps the bigger climb when two numbers would overlap', () => {
  const pins = layOutPins([buildSummit(80, 100), buildSummit(90, 500)], CHART_WIDTH);

  expect(pins).toMatchObject([{ x: 90 }]);
});

test('keeps the pin of a summit finish inside the chart', () => {
  const [pin] = layOutPins([buildSummit(CHART_WIDTH)], CHART_WIDTH);

  expect(pin.left + pin.width).toBe(CHART_WIDTH);
});
