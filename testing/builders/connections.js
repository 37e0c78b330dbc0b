function buildConnection(provider, overrides) {
  const hasCalendar = provider !== 'strava';
  return {
    provider,
    hasCalendar,
    status: overrides ? 'connected' : 'disconnected',
    errorCode: null,
    canSendWorkouts: hasCalendar && Boolean(overrides),
    lastSyncAt: null,
    importProgress: null,
    pausedUntil: null,
    ...overrides,
  };
}

/** Each provider that is a key of `overridesByProvider` is connected, with those overrides. */
export function buildConnections(overridesByProvider = {}) {
  const providers = ['strava', 'garmin', 'wahoo'];
  return {
    items: providers.map(provider => buildConnection(provider, overridesByProvider[provider])),
  };
}
