import { clamp } from 'lodash-es';

const SMOOTHING_SAMPLE_COUNT = 30;
// Each update of the gain is a command to the trainer.
const UPDATE_INTERVAL_SAMPLE_COUNT = 10;
const MAX_CORRECTION = 0.15;
// A larger difference is a sensor that lags a change of effort, or a fault such as a dead pedal.
const MAX_SAMPLE_DIFFERENCE = 0.3;
const MIN_TRAINER_POWER_W = 75;

/**
 * Converts a target for the displayed power source into the trainer's own watts. It compares the
 * two sensors with each other and never with the target, so a rider who cannot hold the target
 * gets no extra resistance.
 */
export function createPowerMatch() {
  let smoothedRatio = 1;
  let gain = 1;
  let sampleCount = 0;

  return {
    /** Call it once a second. Either value may be null. */
    addSample(displayedW, trainerW) {
      const ratio = displayedW / trainerW;
      if (trainerW < MIN_TRAINER_POWER_W || Math.abs(ratio - 1) > MAX_SAMPLE_DIFFERENCE) return;
      smoothedRatio += (ratio - smoothedRatio) / SMOOTHING_SAMPLE_COUNT;
      sampleCount += 1;
      if (sampleCount % UPDATE_INTERVAL_SAMPLE_COUNT === 0) {
        gain = clamp(1 / smoothedRatio, 1 - MAX_CORRECTION, 1 + MAX_CORRECTION);
      }
    },

    convertTarget: targetW => Math.round(targetW * gain),
  };
}
