import { SensorSelection } from './sensorSelection';

/** Builds a selection from `[kind, value, receivedAtMs]` readings. A sensor's id is its kind. */
function buildSelection(metric, readings) {
  const selection = new SensorSelection();
  for (const [kind, value, receivedAtMs] of readings) {
    selection.addReading({ sensorId: kind, kind, metric, value }, receivedAtMs);
  }
  return selection;
}

describe('heart rate', () => {
  const WATCH_THEN_TRAINER = [
    ['watch', 150, 0],
    ['trainer', 140, 9000],
  ];

  test.each(['watch', 'heartRateMonitor'])('a %s outranks the trainer', kind => {
    const selection = buildSelection('heartRate', [
      [kind, 150, 0],
      ['trainer', 140, 500],
    ]);

    expect(selection.getValue('heartRate', 1000)).toBe(150);
  });

  test('is missing while the watch is stale for less than 10 s', () => {
    expect(buildSelection('heartRate', WATCH_THEN_TRAINER).getValue('heartRate', 9999)).toBeNull();
  });

  test('comes from the trainer once the watch is silent for 10 s', () => {
    expect(buildSelection('heartRate', WATCH_THEN_TRAINER).getValue('heartRate', 10000)).toBe(140);
  });

  test('a forgotten watch is not reported as lost', () => {
    const selection = buildSelection('heartRate', WATCH_THEN_TRAINER);

    selection.retainSensors(['trainer']);

    expect(selection.getHeartRateLoss(10000)).toBeNull();
  });
});

describe('power', () => {
  const TWO_SOURCES = [
    ['trainer', 200, 0],
    ['powerMeter', 210, 1000],
  ];

  test('comes from the power meter by default', () => {
    expect(buildSelection('power', TWO_SOURCES).getValue('power', 1000)).toBe(210);
  });

  test('comes from the chosen source', () => {
    const selection = buildSelection('power', TWO_SOURCES);

    selection.setPowerSource('trainer');

    expect(selection.getValue('power', 1000)).toBe(200);
  });

  test('comes from the other source while the chosen one is silent', () => {
    const selection = buildSelection('power', TWO_SOURCES);

    selection.setPowerSource('trainer');

    expect(selection.getValue('power', 3000)).toBe(210);
  });

  test('is the mean of the readings in the window', () => {
    const selection = buildSelection('power', [
      ['trainer', 900, 0],
      ['trainer', 200, 500],
      ['trainer', 300, 1000],
    ]);

    expect(selection.getValue('power', 1000, 1000)).toBe(250);
  });
});
