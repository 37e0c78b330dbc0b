export class MalformedPacketError extends Error {}

export const hasBit = (flags, bitIndex) => (flags & (1 << bitIndex)) !== 0;

/** Reads little-endian fields in order. Reading past the end throws MalformedPacketError. */
export function createByteReader(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = 0;

  function consumeBytes(byteCount) {
    const fieldOffset = offset;
    offset += byteCount;
    if (offset > bytes.length) {
      throw new MalformedPacketError(`Expected at least ${offset} bytes, got ${bytes.length}`);
    }
    return fieldOffset;
  }

  return {
    skipBytes: consumeBytes,
    readUint8: () => view.getUint8(consumeBytes(1)),
    readUint16: () => view.getUint16(consumeBytes(2), true),
    readInt16: () => view.getInt16(consumeBytes(2), true),
    readUint32: () => view.getUint32(consumeBytes(4), true),
  };
}

/** Returns the decoded packet, or null if it is malformed. */
export function decodeOrNull(decodePacket, bytes) {
  try {
    return decodePacket(bytes);
  } catch (error) {
    if (error instanceof MalformedPacketError) return null;
    throw error;
  }
}

/** Returns a packet listener that decodes for `onValue` and drops malformed packets. */
export function createPacketListener(decodePacket, onValue) {
  return bytes => {
    const value = decodeOrNull(decodePacket, bytes);
    if (value) onValue(value);
  };
}
