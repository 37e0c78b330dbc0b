import { range } from 'lodash-es';

import { shiftDate } from '../../src/format';
import { MONDAY, TODAY } from './plan';
import { RIDE_ID } from './rides';

const POWER_MODEL = { criticalPowerW: 252, wPrimeJ: 20000 };

/** Fitness is 50 today, and rises by 0.1 a day. */
export function buildFitness({ historyDays = 7, forecastDays = 30, ...dayOverrides } = {}) {
  const buildDay = offset => ({
    date: shiftDate(TODAY, offset),
    fitness: 50 + offset / 10,
    fatigue: 53,
    form: -2,
    load: 60,
    ...dayOverrides,
  });
  return {
    history: range(1 - historyDays, 1).map(buildDay),
    forecast: range(1, forecastDays + 1).map(buildDay),
  };
}

/** The last of `loads` is this week's. */
export function buildWeeklyTotals(loads) {
  return loads.map((load, index) => ({
    startDate: shiftDate(MONDAY, 7 * (index + 1 - loads.length)),
    rideCount: load > 0 ? 3 : 0,
    durationS: load * 60,
    load,
    zoneTimesS: [load * 15, load * 45],
  }));
}

export function buildBalance(overrides) {
  return {
    rideId: RIDE_ID,
    date: '2027-04-13',
    powerModel: POWER_MODEL,
    recordedS: 3600,
    bucketS: 1200,
    balancesJ: [20000, 3000, 18000],
    minFraction: 0.15,
    ...overrides,
  };
}

export function buildBreakthrough() {
  return {
    rideId: RIDE_ID,
    date: '2027-04-13',
    durationS: 300,
    watts: 319,
    predictedWatts: 305,
    before: { criticalPowerW: 245, wPrimeJ: 18000 },
    after: POWER_MODEL,
  };
}

/** Without overrides, these are the analytics of a rider with no rides. */
export function buildPowerAnalytics(overrides) {
  return {
    powerCurve: [],
    powerModel: null,
    recentBalance: null,
    durability: null,
    durabilityWorkKj: 1080,
    riderProfile: null,
    missingProfileDurationsS: [5, 60, 300, 1200],
    breakthroughs: [],
    ...overrides,
  };
}

export function buildClimb(overrides) {
  return {
    name: 'Larch Pass',
    startM: 20000,
    endM: 28400,
    gainM: 462,
    gradientPct: 5.5,
    durationS: 2100,
    target: { kind: 'power', value: 205, thresholdPct: 82, zoneIndex: 2 },
    ...overrides,
  };
}

export function buildStrategy(overrides) {
  return {
    fileName: 'fondo.gpx',
    distanceM: 124000,
    elevationGainM: 2250,
    profile: [
      { distanceM: 0, altitudeM: 320 },
      { distanceM: 20000, altitudeM: 405 },
      { distanceM: 28400, altitudeM: 867 },
      { distanceM: 124000, altitudeM: 320 },
    ],
    climbs: [buildClimb()],
    baseTarget: { kind: 'power', value: 170, thresholdPct: 68, zoneIndex: 1 },
    durationS: 17700,
    suggestedDurationS: null,
    load: 286,
    intensity: 0.76,
    weightedPower: 191,
    minWPrimeFraction: 0.8,
    isFtpEstimated: false,
    fuel: {
      carbohydrateGPerHour: 90,
      fluidMlPerHour: 600,
      totalCarbohydrateG: 440,
      totalFluidMl: 3000,
    },
    ...overrides,
  };
}
