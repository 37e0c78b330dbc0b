import { clamp } from 'lodash-es';

import { createPacketListener } from './byteReader';
import {
  decodeControlResponse,
  encodeFlatRoad,
  encodeTargetPower,
  OPCODES,
  RESULTS,
} from './controlPoint';
import { decodeMachineStatus } from './machineStatus';
import { CHARACTERISTICS } from './uuids';

export const EASY_POWER_W = 50;

const RESPONSE_TIMEOUT_MS = 3000;
const RETRY_DELAY_MS = 2000;
// Trainers often miss the first command after connecting, so one failure is not yet a fault.
const FAULT_FAILURE_COUNT = 2;
const CONTROL_ENDING_EVENTS = ['reset', 'stopped', 'controlLost'];

/**
 * Keeps an FTMS trainer at the latest requested target, for the life of one connection. It sends
 * one command at a time, skips targets that a newer one replaced, and retries after a failure.
 */
export class TrainerControl {
  #connection;
  #capabilities;
  #onFaultChange;
  #requestedW = null;
  // null when the trainer has no target, undefined when its target is unknown.
  #appliedW = null;
  #hasControl = false;
  #failureCount = 0;
  #isClosed = false;
  #activeSync = null;
  #retryTimer = null;
  #onResponse = null;

  constructor({ connection, capabilities, onFaultChange }) {
    this.#connection = connection;
    this.#capabilities = capabilities;
    this.#onFaultChange = onFaultChange;
    connection.monitor(
      CHARACTERISTICS.controlPoint,
      createPacketListener(decodeControlResponse, response => this.#onResponse?.(response)),
    );
    if (connection.hasCharacteristic(CHARACTERISTICS.machineStatus)) {
      connection.monitor(
        CHARACTERISTICS.machineStatus,
        createPacketListener(decodeMachineStatus, status => this.#handleStatus(status)),
      );
    }
  }

  /** Holds `watts`, or with null leaves the effort to the rider's gears. Call it every second. */
  setTargetPower(watts) {
    this.#requestedW = watts === null ? null : this.#fitToRange(watts);
    if (this.#retryTimer === null) this.#startSync();
  }

  /** Stops retrying. Resolves once the commands already requested have been answered. */
  async close() {
    this.#isClosed = true;
    clearTimeout(this.#retryTimer);
    this.#startSync();
    await this.#activeSync;
  }

  #fitToRange(watts) {
    const { minW, maxW, incrementW } = this.#capabilities.powerRange;
    const stepW = Math.max(incrementW, 1);
    return clamp(minW + Math.round((watts - minW) / stepW) * stepW, minW, maxW);
  }

  /** The next setTargetPower acquires control again, which limits the rate of contention. */
  #handleStatus({ type }) {
    if (!CONTROL_ENDING_EVENTS.includes(type)) return;
    this.#hasControl = false;
    this.#appliedW = null;
  }

  #startSync() {
    if (this.#activeSync || this.#appliedW === this.#requestedW) return;
    this.#activeSync = this.#syncTarget().finally(() => {
      this.#activeSync = null;
    });
  }

  async #syncTarget() {
    try {
      while (this.#appliedW !== this.#requestedW) {
        if (!this.#hasControl) await this.#acquireControl();
        const watts = this.#requestedW;
        // Set before the command, so that a loss of control while it is pending is not overwritten.
        this.#appliedW = watts;
        await (watts === null ? this.#clearTarget() : this.#sendCommand(encodeTargetPower(watts)));
        if (!this.#hasControl) break;
      }
      this.#failureCount = 0;
    } catch {
      // A refusal, a timeout and a failed write have the same remedy: acquire control again.
      this.#scheduleRetry();
    }
    // A command can time out after the next connection has replaced this one.
    if (!this.#isClosed) this.#onFaultChange(this.#failureCount >= FAULT_FAILURE_COUNT);
  }

  #scheduleRetry() {
    this.#failureCount += 1;
    this.#hasControl = false;
    this.#appliedW = undefined;
    if (this.#isClosed) return;
    this.#retryTimer = setTimeout(() => {
      this.#retryTimer = null;
      this.#startSync();
    }, RETRY_DELAY_MS);
  }

  async #acquireControl() {
    await this.#sendCommand(Uint8Array.of(OPCODES.requestControl));
    // A trainer that is already running refuses Start, and still accepts targets.
    await this.#requestResult(Uint8Array.of(OPCODES.start));
    this.#hasControl = true;
  }

  async #clearTarget() {
    if (this.#capabilities.supportsSimulation) {
      await this.#sendCommand(encodeFlatRoad());
      return;
    }
    // Reset is not known to remove resistance on every trainer.
    await this.#sendCommand(encodeTargetPower(this.#fitToRange(EASY_POWER_W)));
    await this.#sendCommand(Uint8Array.of(OPCODES.reset));
    this.#hasControl = false;
  }

  async #sendCommand(command) {
    const result = await this.#requestResult(command);
    if (result !== RESULTS.success) {
      throw new Error(`Opcode ${command[0]} failed with result ${result}`);
    }
  }

  async #requestResult(command) {
    const [opcode] = command;
    let timer;
    const indication = new Promise((resolve, reject) => {
      this.#onResponse = response => response.opcode === opcode && resolve(response.result);
      timer = setTimeout(
        () => reject(new Error(`Opcode ${opcode} timed out`)),
        RESPONSE_TIMEOUT_MS,
      );
    });
    try {
      const write = this.#connection.write(CHARACTERISTICS.controlPoint, command);
      const [result] = await Promise.all([indication, write]);
      return result;
    } finally {
      clearTimeout(timer);
    }
  }
}
