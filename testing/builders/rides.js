import { randomUUID } from 'node:crypto';

export const RIDE_ID = '7d1c2f0e-5a4b-4c3d-8e2f-1a0b9c8d7e6f';
const ARCHIVE_ID = '3b9a8c7d-6e5f-4a1b-9c2d-0e1f2a3b4c5d';

export function buildRide(overrides) {
  return {
    id: RIDE_ID,
    userId: randomUUID(),
    source: 'file',
    externalId: 'file-1',
    name: 'Threshold 2 × 20',
    startAt: '2027-04-13T17:40:00Z',
    localStartAt: '2027-04-13T17:40:00Z',
    date: '2027-04-13',
    durationS: 4620,
    distanceM: 39800,
    elevationGainM: 310,
    isIndoor: false,
    avgPower: 205,
    maxPower: 640,
    weightedPower: 228,
    workKj: 947,
    avgHr: 150,
    maxHr: 176,
    avgCadence: 88,
    avgTemperatureC: 14,
    isPowerEstimated: false,
    isPowerExcluded: false,
    ftpW: 250,
    thrHr: 166,
    weightKg: 72,
    intensity: 0.912,
    load: 106.2,
    loadSource: 'power',
    rpe: null,
    needsRating: false,
    workoutId: null,
    workoutName: null,
    recordings: [{ source: 'file', externalId: 'file-1', deviceName: 'Garmin Edge 530' }],
    personalBests: [],
    ftpPrompt: null,
    ...overrides,
  };
}

export function buildPersonalBest(overrides) {
  return {
    rideId: RIDE_ID,
    date: '2027-04-13',
    durationS: 1200,
    watts: 272,
    previousWatts: 260,
    ...overrides,
  };
}

export function buildRideAnalysis(overrides) {
  return {
    recordedS: 4620,
    effortChart: {
      mode: 'power',
      threshold: 250,
      bucketS: 2310,
      bars: [
        { value: 140, zoneIndex: 1 },
        { value: 270, zoneIndex: 4 },
      ],
    },
    channelCharts: [],
    bestEfforts: [],
    zoneMode: 'power',
    zoneTimesS: [0, 2310, 0, 0, 2310, 0, 0],
    intervals: [],
    ...overrides,
  };
}

export function buildRideArchive(overrides) {
  return {
    id: ARCHIVE_ID,
    name: 'export.zip',
    status: 'done',
    fileCount: 40,
    processedCount: 40,
    errorMessage: null,
    outcomeCounts: { imported: 37, duplicate: 0, skipped: 2, failed: 1 },
    ...overrides,
  };
}
