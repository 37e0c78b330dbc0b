const EVENT_TICKS_PER_MINUTE = 60 * 1024;
const UINT16_MASK = 0xffff;
const COASTING_TIMEOUT_MS = 3000;

export const WHEEL_DATA_BYTE_COUNT = 6;

export function readCrankData(reader) {
  return { revolutionCount: reader.readUint16(), eventTicks: reader.readUint16() };
}

/**
 * Returns a function that turns one sensor's successive crank data into rpm. The first packet
 * only sets a baseline and yields undefined.
 */
export function createCadenceCalculator() {
  let previous = null;
  let cadence;

  return function computeCadence(crank, nowMs) {
    previous ??= { ...crank, receivedAtMs: nowMs };
    const revolutionCount = (crank.revolutionCount - previous.revolutionCount) & UINT16_MASK;
    const tickCount = (crank.eventTicks - previous.eventTicks) & UINT16_MASK;
    const hasTurned = revolutionCount > 0 && tickCount > 0;

    // eventTicks wraps every 64 s, so the first revolution after a stop is only a new baseline.
    if (nowMs - previous.receivedAtMs >= COASTING_TIMEOUT_MS) cadence = 0;
    else if (hasTurned) cadence = (EVENT_TICKS_PER_MINUTE * revolutionCount) / tickCount;

    if (hasTurned) previous = { ...crank, receivedAtMs: nowMs };
    return cadence;
  };
}
