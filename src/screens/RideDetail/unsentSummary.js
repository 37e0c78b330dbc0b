import { chunk, findLast, mean } from 'lodash-es';

const MAX_BAR_COUNT = 72;

function computeMean(samples = []) {
  const values = samples.filter(Number.isFinite);
  return values.length > 0 ? mean(values) : null;
}

function buildEffortChart({ mode, samples, threshold, zones }) {
  const bucketS = Math.ceil(samples.length / MAX_BAR_COUNT);
  const bars = chunk(samples, bucketS)
    .map(computeMean)
    .map(value => ({
      value,
      zoneIndex: findLast(zones, zone => zone.low <= value)?.index ?? null,
    }));
  return { mode, threshold, bucketS, bars };
}

/** Returns the parts of a ride and its analysis that the request `body` gives with no server. */
export function summarizeUnsentRide({ samples = {}, ...body }, rider) {
  const channel = [
    { mode: 'power', samples: samples.power, threshold: rider.ftpW, zones: rider.powerZones },
    { mode: 'hr', samples: samples.heartRate, threshold: rider.thrHr, zones: rider.hrZones },
  ].find(candidate => candidate.samples?.some(Boolean));

  return {
    ride: {
      isIndoor: body.source === 'player',
      ...body,
      avgPower: computeMean(samples.power),
      avgHr: computeMean(samples.heartRate?.filter(Boolean)),
      avgCadence: computeMean(samples.cadence?.filter(Boolean)),
      personalBests: [],
    },
    analysis: {
      recordedS: body.durationS,
      effortChart: channel && buildEffortChart(channel),
      bestEfforts: [],
    },
  };
}
