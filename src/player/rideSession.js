import { clamp, findLastIndex, inRange, isEqual } from 'lodash-es';

import { selectHasErgTrainer, selectIsUnavailable } from '../bluetooth/sensorManager';
import { EASY_POWER_W } from '../bluetooth/trainerControl';
import { createObservableState } from '../observableState';
import { createAutosave } from './autosave';
import { createCollapseDetector } from './cadenceCollapse';
import { listCues } from './cues';
import { createLiveMetricsReader } from './liveMetrics';
import { createPedallingDetector } from './pedalling';
import { createPowerMatch } from './powerMatch';
import { METRICS, SensorSelection } from './sensorSelection';
import { computeTargets } from './targets';
import { canRampEnd, createExhaustionDetector, extendRamp, isRampStep } from './thresholdTests';
import { WorkoutClock } from './workoutClock';

export const INTENSITY_RANGE_PCT = { min: 60, max: 120 };

const TICK_INTERVAL_MS = 250;
const SAMPLE_INTERVAL_MS = 1000;

/** Plays one workout: advances its clock, records samples, controls the trainer and emits cues. */
export class RideSession {
  /** @type {import('./recording').Recording} */
  recording;
  store;

  #sensors;
  #clock;
  #workoutClock;
  #autosave;
  #status;
  #isErgEnabled = false;
  #isPauseAutomatic = false;
  #refreshedAtMs = 0;
  #onCue = null;
  #tickTimer;
  #unsubscribeFromReadings;
  #selection = new SensorSelection();
  #readLiveMetrics = createLiveMetricsReader(this.#selection);
  #powerMatch = createPowerMatch();
  #detectCollapse = createCollapseDetector();
  #detectExhaustion = createExhaustionDetector();
  #detectPedallingChange = createPedallingDetector();

  /** A recording that already has samples continues from where it ended, paused. */
  constructor({ recording, recordingStorage, sensors, clock }) {
    const { workout, progress, samples } = recording;
    this.recording = recording;
    this.#sensors = sensors;
    this.#clock = clock;
    this.#status = samples.length > 0 ? 'paused' : 'ready';
    this.#workoutClock = new WorkoutClock(workout.steps, {
      riddenS: samples.length,
      skippedS: progress.skippedS,
    });
    this.store = createObservableState({ ...this.#buildState(0), hasSaveFailed: false });
    this.#autosave = createAutosave({
      recording,
      recordingStorage,
      onResult: this.store.updateState,
    });
  }

  open({ onCue }) {
    this.#onCue = onCue;
    this.#tickTimer = setInterval(() => this.#tick(), TICK_INTERVAL_MS);
    // iOS suspends timers in the background and wakes the app for each packet, so a packet ticks.
    this.#unsubscribeFromReadings = this.#sensors.subscribeToReadings(reading => {
      this.#tick();
      this.#selection.addReading(reading, this.#clock.getTimeMs());
    });
  }

  /** Stops the session. Resolves once every sample is stored. */
  close() {
    clearInterval(this.#tickTimer);
    this.#unsubscribeFromReadings();
    return this.#autosave.flush();
  }

  applySettings({ isErgEnabled, powerSourceId, pairedSensors }) {
    this.#isErgEnabled = isErgEnabled;
    this.#selection.setPowerSource(powerSourceId);
    this.#selection.retainSensors(pairedSensors.map(sensor => sensor.id));
    this.#refresh();
  }

  start(startAt) {
    this.recording.startAt = startAt;
    this.resume();
  }

  resume() {
    this.#workoutClock.start(this.#clock.getTimeMs());
    this.#status = 'running';
    this.#refresh();
  }

  /** Pedalling ends a pause only if it `isAutomatic`. */
  pause({ isAutomatic = false } = {}) {
    this.#isPauseAutomatic = isAutomatic;
    this.#stopClock('paused');
  }

  finish() {
    this.#stopClock('finished');
  }

  discard() {
    this.#stopClock('discarded');
  }

  /** Skips the rest of the step or, in a ramp test, the rest of the ramp. */
  skipStep() {
    const { workout } = this.recording;
    const { stepIndex } = this.#workoutClock.getPosition();
    const lastSkippedIndex = isRampStep(workout, stepIndex)
      ? findLastIndex(workout.steps, { role: 'work' })
      : stepIndex;
    this.#workoutClock.skipToEndOfStep(lastSkippedIndex);
    this.#updateProgress({ skippedS: this.#workoutClock.getPosition().skippedS });
  }

  adjustIntensity(changePct) {
    const { min, max } = INTENSITY_RANGE_PCT;
    const intensityPct = clamp(this.recording.progress.intensityPct + changePct, min, max);
    this.#updateProgress({ intensityPct });
  }

  #updateProgress(changes) {
    this.recording.progress = { ...this.recording.progress, ...changes };
    this.#autosave.flush();
    this.#refresh();
  }

  #stopClock(status) {
    this.#recordSamples(this.#clock.getTimeMs());
    this.#workoutClock.stop();
    this.#autosave.flush();
    this.#status = status;
    this.#refresh();
  }

  #tick() {
    const nowMs = this.#clock.getTimeMs();
    if (this.#recordSamples(nowMs) > 0) {
      this.#autosave.saveIfDue();
      this.#refresh();
      this.#matchPower(nowMs);
      this.#superviseRamp();
    } else if (this.#isRefreshDue(nowMs)) {
      this.#refresh();
    }
    this.#applyAutoPause(nowMs);
  }

  /** Acts only on a change, so a rider who resumes without pedalling is not paused again. */
  #applyAutoPause(nowMs) {
    const { status, isAutoPaused, workout, step, stepIndex, power, cadence } =
      this.store.getState();
    // A pause in a recovery step would lengthen the rest and omit its 0 W samples from the ride.
    const isResting = status === 'running' && step.role === 'recovery';
    const values = { power: power.value, cadence: cadence.value, isResting };
    const change = this.#detectPedallingChange(values, nowMs);
    if (change === 'pedalling' && isAutoPaused) {
      this.resume();
    } else if (change === 'stopped' && status === 'running' && !canRampEnd(workout, stepIndex)) {
      this.pause({ isAutomatic: true });
    }
  }

  /** Values change once a second, so that they can be read. A change of source does not wait. */
  #isRefreshDue(nowMs) {
    const { heartRateLoss, measuredMetrics } = this.store.getState();
    return (
      !inRange(nowMs - this.#refreshedAtMs, SAMPLE_INTERVAL_MS) ||
      !isEqual(this.#selection.getHeartRateLoss(nowMs), heartRateLoss) ||
      !isEqual(this.#listMeasuredMetrics(), measuredMetrics)
    );
  }

  #listMeasuredMetrics() {
    const isUnavailable = selectIsUnavailable(this.#sensors.store.getState());
    return isUnavailable ? [] : this.#selection.listMeasuredMetrics();
  }

  /** Appends a sample for each second that has elapsed, and returns their count. */
  #recordSamples(nowMs) {
    const seconds = this.#workoutClock.advanceTo(nowMs);
    for (const { endedAtMs, stepIndex } of seconds) {
      const sample = { stepIndex };
      for (const metric of METRICS) {
        sample[metric] = this.#selection.getValue(metric, endedAtMs, SAMPLE_INTERVAL_MS);
      }
      this.recording.samples.push(sample);
    }
    return seconds.length;
  }

  #matchPower(nowMs) {
    const { power } = this.store.getState();
    this.#powerMatch.addSample(power.value, this.#selection.getTrainerPower(nowMs));
  }

  /** Continues a ramp test until the rider is exhausted, and then moves on to the cool-down. */
  #superviseRamp() {
    const { workout, stepIndex, riddenS, power, targets } = this.store.getState();
    if (!isRampStep(workout, stepIndex)) return;
    const isExhausted =
      canRampEnd(workout, stepIndex) &&
      this.#detectExhaustion(power.value, targets.ergPowerW, riddenS * SAMPLE_INTERVAL_MS);
    if (isExhausted) {
      this.skipStep();
    } else if (power.value !== null && !isRampStep(workout, stepIndex + 1)) {
      this.recording.workout = extendRamp(workout);
      this.#workoutClock.setSteps(this.recording.workout.steps);
      this.#refresh();
    }
  }

  #refresh() {
    const previous = this.store.getState();
    if (this.#workoutClock.getPosition().remainingS === 0) this.#status = 'finished';
    this.#refreshedAtMs = this.#clock.getTimeMs();
    this.store.updateState(this.#buildState(this.#refreshedAtMs));

    const state = this.store.getState();
    this.#sensors.setTargetPower(this.#getTrainerTarget(state));
    listCues(previous, state).forEach(cue => this.#onCue?.(cue));
  }

  #buildState(nowMs) {
    const position = this.#workoutClock.getPosition();
    const { workout } = this.recording;
    const { intensityPct } = this.recording.progress;
    const [step, nextStep = null] = workout.steps.slice(position.stepIndex);
    const targets = computeTargets(workout, step, intensityPct);
    const hasErgTrainer = selectHasErgTrainer(this.#sensors.store.getState());
    const isRunning = this.#status === 'running';
    const liveMetrics = this.#readLiveMetrics(isRunning ? targets : null, nowMs);
    const isCollapsed = this.#detectCollapse(liveMetrics.cadence.value, nowMs);
    const isErgActive = this.#isErgEnabled && targets.ergPowerW !== null && hasErgTrainer;
    return {
      ...position,
      ...liveMetrics,
      status: this.#status,
      isAutoPaused: this.#status === 'paused' && this.#isPauseAutomatic,
      workout,
      intensityPct,
      step,
      targets,
      nextStep,
      nextTargets: nextStep && computeTargets(workout, nextStep, intensityPct),
      measuredMetrics: this.#listMeasuredMetrics(),
      valuesBySensor: this.#selection.getValuesBySensor(nowMs),
      heartRateLoss: this.#selection.getHeartRateLoss(nowMs),
      isErgEased: isRunning && isErgActive && isCollapsed,
    };
  }

  #getTrainerTarget({ status, targets, isErgEased }) {
    if (!this.#isErgEnabled || status === 'ready' || targets.ergPowerW === null) return null;
    if (status !== 'running' || isErgEased) return EASY_POWER_W;
    return this.#powerMatch.convertTarget(targets.ergPowerW);
  }
}
