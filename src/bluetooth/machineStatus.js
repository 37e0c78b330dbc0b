import { createByteReader } from './byteReader';

const EVENT_TYPES = {
  0x01: 'reset',
  0x02: 'stopped',
  0x04: 'started',
  0x08: 'targetPowerChanged',
  0xff: 'controlLost',
};

/** Decodes characteristic 2ADA. */
export function decodeMachineStatus(bytes) {
  const reader = createByteReader(bytes);
  const type = EVENT_TYPES[reader.readUint8()] ?? 'other';
  return type === 'targetPowerChanged' ? { type, targetW: reader.readInt16() } : { type };
}
