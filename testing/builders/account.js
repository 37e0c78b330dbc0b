function buildZones(lows) {
  return lows.map((low, index) => ({
    index,
    low,
    high: index + 1 < lows.length ? lows[index + 1] - 1 : null,
  }));
}

export function buildRider(overrides) {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'sam@example.com',
    name: 'Sam Keller',
    birthDate: '1988-03-14',
    sex: null,
    weightKg: 72,
    ftpW: 250,
    thrHr: 166,
    maxHr: 186,
    units: 'metric',
    timeZone: 'UTC',
    recentWeeklyHours: 6,
    preferredTargetMode: null,
    targetMode: 'power',
    targetModes: ['power', 'hr', 'rpe'],
    strengthEnabled: false,
    maxHardDays: 2,
    externalPlan: false,
    languageModelConsent: false,
    hasDeviceConnection: false,
    disclaimerAt: '2027-03-01T09:00:00Z',
    disclaimerAccepted: true,
    isOnboarded: true,
    tier: 'free',
    availability: [0, 90, 60, 75, 75, 90, 180].map((maxMinutes, weekday) => ({
      weekday,
      maxMinutes,
    })),
    wattsPerKg: 3.5,
    powerZones: buildZones([0, 138, 188, 226, 263, 301, 376]),
    hrZones: buildZones([0, 113, 138, 157, 175]),
    ...overrides,
  };
}

/** A rider who has signed in and not yet started onboarding. */
export function buildNewRider(overrides) {
  return buildRider({
    name: null,
    birthDate: null,
    weightKg: null,
    ftpW: null,
    thrHr: null,
    maxHr: null,
    targetMode: 'rpe',
    targetModes: ['rpe'],
    disclaimerAt: null,
    disclaimerAccepted: false,
    isOnboarded: false,
    wattsPerKg: null,
    powerZones: [],
    hrZones: [],
    ...overrides,
  });
}

export function buildTokenResponse(accessToken) {
  return { accessToken, expiresAt: '2027-07-15T09:00:00Z' };
}

/** The argument of enqueueWrite for a ride. */
export function buildRideWrite() {
  return {
    kind: 'ride',
    title: 'Threshold 2 × 20',
    request: { method: 'POST', url: '/rides', body: { durationS: 3600 } },
  };
}
