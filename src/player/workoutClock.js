import { sortedLastIndex } from 'lodash-es';

const MS_PER_SECOND = 1000;

/**
 * Tracks the position in a workout. It measures time from the timestamps that it is given, so
 * late or missing calls cause no drift.
 */
export class WorkoutClock {
  #stepEndTimesS;
  #riddenS;
  #skippedS;
  #partialSecondMs = 0;
  #updatedAtMs = null;

  constructor(steps, { riddenS = 0, skippedS = 0 } = {}) {
    this.setSteps(steps);
    this.#riddenS = riddenS;
    this.#skippedS = skippedS;
  }

  setSteps(steps) {
    let endS = 0;
    this.#stepEndTimesS = steps.map(step => (endS += step.durationS));
  }

  getPosition() {
    const positionS = this.#riddenS + this.#skippedS;
    const lastIndex = this.#stepEndTimesS.length - 1;
    const stepIndex = Math.min(sortedLastIndex(this.#stepEndTimesS, positionS), lastIndex);
    return {
      riddenS: this.#riddenS,
      skippedS: this.#skippedS,
      positionS,
      remainingS: this.#stepEndTimesS[lastIndex] - positionS,
      stepIndex,
      stepRemainingS: this.#stepEndTimesS[stepIndex] - positionS,
    };
  }

  start(nowMs) {
    this.#updatedAtMs = nowMs;
  }

  stop() {
    this.#updatedAtMs = null;
  }

  skipToEndOfStep(stepIndex) {
    this.#skippedS = this.#stepEndTimesS[stepIndex] - this.#riddenS;
  }

  /** Returns `{endedAtMs, stepIndex}` for each second that was completed since the last call. */
  advanceTo(nowMs) {
    if (this.#updatedAtMs === null) return [];
    // The system clock can be set back during a ride.
    this.#partialSecondMs += Math.max(nowMs - this.#updatedAtMs, 0);
    this.#updatedAtMs = nowMs;

    const seconds = [];
    while (this.#partialSecondMs >= MS_PER_SECOND) {
      const { stepIndex, remainingS } = this.getPosition();
      if (remainingS === 0) break;
      this.#partialSecondMs -= MS_PER_SECOND;
      this.#riddenS += 1;
      seconds.push({ endedAtMs: nowMs - this.#partialSecondMs, stepIndex });
    }
    return seconds;
  }
}
