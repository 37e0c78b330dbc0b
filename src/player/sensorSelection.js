import { inRange, meanBy, minBy } from 'lodash-es';

export const METRICS = ['power', 'heartRate', 'cadence'];
export const POWER_SOURCE_KINDS = ['powerMeter', 'trainer'];

// A value is missing after staleMs, and the next kind in `ranking` takes over after silentMs.
const METRIC_RULES = {
  power: { staleMs: 3000, silentMs: 3000, ranking: POWER_SOURCE_KINDS },
  heartRate: { staleMs: 5000, silentMs: 10000, ranking: ['watch', 'heartRateMonitor', 'trainer'] },
  cadence: { staleMs: 3000, silentMs: 3000, ranking: ['cadenceSensor', 'powerMeter', 'trainer'] },
};

export const MAX_AVERAGING_WINDOW_MS = 3000;

/** Keeps each sensor's recent readings and chooses the sensor that supplies each metric. */
export class SensorSelection {
  #sources = { power: new Map(), heartRate: new Map(), cadence: new Map() };
  #powerSourceId = null;

  /** Prefers this sensor's power for as long as it sends any. */
  setPowerSource(sensorId) {
    this.#powerSourceId = sensorId;
  }

  addReading({ sensorId, kind, metric, value }, nowMs) {
    const readings = this.#sources[metric].get(sensorId)?.readings ?? [];
    this.#sources[metric].set(sensorId, {
      sensorId,
      kind,
      readings: [
        ...readings.filter(reading => isRecent(reading, nowMs, MAX_AVERAGING_WINDOW_MS)),
        { value, receivedAtMs: nowMs },
      ],
    });
  }

  /** Forgets every other sensor, so that one the rider removed does not count as silent. */
  retainSensors(sensorIds) {
    for (const sources of Object.values(this.#sources)) {
      for (const sensorId of sources.keys()) {
        if (!sensorIds.includes(sensorId)) sources.delete(sensorId);
      }
    }
  }

  /** Returns the metrics that a sensor has supplied at any time. */
  listMeasuredMetrics() {
    return METRICS.filter(metric => this.#sources[metric].size > 0);
  }

  /** Returns the chosen sensor's mean over `windowMs`, else its latest value, or null if stale. */
  getValue(metric, nowMs, windowMs = 0) {
    return computeValue(this.#findActiveSource(metric, nowMs), metric, nowMs, windowMs);
  }

  /** Returns the trainer's own mean power, whichever sensor is chosen, or null. */
  getTrainerPower(nowMs) {
    const trainer = [...this.#sources.power.values()].find(({ kind }) => kind === 'trainer');
    return computeValue(trainer, 'power', nowMs, MAX_AVERAGING_WINDOW_MS);
  }

  /** Returns the latest values of every sensor, as `{[sensorId]: {[metric]: value}}`. */
  getValuesBySensor(nowMs) {
    const values = {};
    for (const metric of METRICS) {
      this.#sources[metric].forEach((source, sensorId) => {
        values[sensorId] = {
          ...values[sensorId],
          [metric]: computeValue(source, metric, nowMs, 0),
        };
      });
    }
    return values;
  }

  /** Returns `{silentKind, fallbackKind}` while the best heart rate sensor is silent, else null. */
  getHeartRateLoss(nowMs) {
    const preferred = this.#findBestSource('heartRate', [...this.#sources.heartRate.values()]);
    const active = this.#findActiveSource('heartRate', nowMs);
    if (active === preferred) return null;
    return { silentKind: preferred.kind, fallbackKind: active?.kind ?? null };
  }

  #findActiveSource(metric, nowMs) {
    const sendingSources = [...this.#sources[metric].values()].filter(source =>
      isRecent(source.readings.at(-1), nowMs, METRIC_RULES[metric].silentMs),
    );
    return this.#findBestSource(metric, sendingSources);
  }

  #findBestSource(metric, sources) {
    const { ranking } = METRIC_RULES[metric];
    return minBy(sources, ({ sensorId, kind }) => {
      if (metric === 'power' && sensorId === this.#powerSourceId) return -1;
      return ranking.includes(kind) ? ranking.indexOf(kind) : ranking.length;
    });
  }
}

function isRecent(reading, nowMs, maxAgeMs) {
  return inRange(nowMs - reading.receivedAtMs, maxAgeMs);
}

function computeValue(source, metric, nowMs, windowMs) {
  const latest = source?.readings.at(-1);
  if (!latest || !isRecent(latest, nowMs, METRIC_RULES[metric].staleMs)) return null;
  const readings = source.readings.filter(reading => isRecent(reading, nowMs, windowMs));
  return Math.round(readings.length > 0 ? meanBy(readings, 'value') : latest.value);
}
