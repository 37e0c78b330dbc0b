import { formatQuantity, toDisplayValue, toMetricValue } from './units';

test.each([
  ['distance', 39_800, 'metric', '39.8 km'],
  ['distance', 160_934.4, 'imperial', '100 mi'],
  ['elevation', 2250, 'metric', '2,250 m'],
  ['elevation', 310, 'imperial', '1,017 ft'],
  ['weight', 72, 'metric', '72 kg'],
  ['weight', 72, 'imperial', '158.7 lb'],
  ['temperature', -5, 'metric', '−5 °C'],
  ['temperature', 14, 'imperial', '57 °F'],
  ['speed', 10, 'metric', '36 km/h'],
  ['speed', 10, 'imperial', '22.4 mph'],
  ['volume', 500, 'metric', '500 ml'],
  ['volume', 500, 'imperial', '17 fl oz'],
])('formatQuantity(%p, %p, %p) is %p', (quantity, metricValue, units, expected) => {
  expect(formatQuantity(quantity, metricValue, units)).toBe(expected);
});

test('a null temperature is shown as a dash, not as freezing point', () => {
  expect(formatQuantity('temperature', null, 'imperial')).toBe('– °F');
});

test('toMetricValue removes the Fahrenheit offset', () => {
  expect(toMetricValue('temperature', 212, 'imperial')).toBeCloseTo(100);
});

test('every weight from 60.0 to 499.9 lb is displayed as it was entered', () => {
  const enteredWeights = Array.from({ length: 4400 }, (_, index) => (600 + index) / 10);

  const displayedWeights = enteredWeights
    .map(pounds => toMetricValue('weight', pounds, 'imperial'))
    .map(kilograms => toDisplayValue('weight', kilograms, 'imperial'));

  expect(displayedWeights).toEqual(enteredWeights);
});
