export function buildPlayerStep({ powerW = 200, ...overrides } = {}) {
  return {
    durationS: 120,
    targetKind: 'power',
    lowPct: 76,
    highPct: 84,
    cadenceLow: null,
    cadenceHigh: null,
    cue: 'Settle into a rhythm',
    label: 'Steady',
    role: 'work',
    zoneIndex: 2,
    height: 0.8,
    repeatIndex: null,
    repeatCount: null,
    targets: {
      power: { low: powerW - 10, high: powerW + 10 },
      hr: { low: 140, high: 150 },
      rpe: { low: 4, high: 5 },
    },
    ...overrides,
  };
}

export function buildPlayerWorkout({ steps = [buildPlayerStep()], ...overrides } = {}) {
  return {
    id: '7b0e6d1c-52a4-4f0b-9a57-3f1d2c8e6a10',
    planId: '1c9f4a77-0d3e-4b6a-8e21-5a7b9c0d2e34',
    date: '2027-04-16',
    status: 'planned',
    isKey: false,
    movedFrom: null,
    deviceSyncState: 'off',
    rideId: null,
    type: 'endurance',
    name: 'Endurance',
    purpose: 'Builds your aerobic base.',
    durationS: steps.reduce((totalS, step) => totalS + step.durationS, 0),
    plannedLoad: 40,
    intensity: 0.8,
    weightedPower: 200,
    expectedRpe: 4,
    testKind: null,
    targetMode: 'power',
    ftpW: 250,
    steps,
    stepGroups: [],
    exercises: [],
    timeInZones: { power: [], hr: [], rpe: [] },
    ...overrides,
  };
}

/** A warm-up, one minute at each of `powersW`, and a cool-down. */
export function buildRampTest(powersW = [200, 220, 240, 260, 280]) {
  const rampSteps = powersW.map((powerW, index) =>
    buildPlayerStep({
      durationS: 60,
      powerW,
      label: 'Ramp',
      repeatIndex: index + 1,
      repeatCount: powersW.length,
    }),
  );
  return buildTest('ramp', rampSteps);
}

export function buildThresholdHrTest() {
  return buildTest(
    'threshold_hr',
    [600, 1200].map(durationS => buildPlayerStep({ durationS })),
  );
}

function buildTest(testKind, workSteps) {
  const buildEasyStep = role => buildPlayerStep({ role, durationS: 60, powerW: 100 });
  return buildPlayerWorkout({
    testKind,
    steps: [buildEasyStep('warmup'), ...workSteps, buildEasyStep('cooldown')],
  });
}
