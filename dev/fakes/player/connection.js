/** A GATT connection to a fake peripheral. `notify` and `close` are for the fake's own use. */
export function createFakeConnection(peripheral) {
  const listeners = new Map();
  let isOpen = true;
  let isWriting = false;
  let resolveDisconnected;

  const notify = (uuid, bytes) => listeners.get(uuid)?.(Uint8Array.from(bytes));

  return {
    disconnected: new Promise(resolve => {
      resolveDisconnected = resolve;
    }),
    serviceUuids: peripheral.serviceUuids,
    hasCharacteristic: uuid => uuid === peripheral.measurementUuid || uuid in peripheral.values,
    read: async uuid => Uint8Array.from(peripheral.values[uuid]),
    monitor: (uuid, listener) => listeners.set(uuid, listener),

    async write(uuid, command) {
      if (!isOpen) throw new Error(`${peripheral.name} is not connected`);
      if (isWriting) throw new Error('ATT error 0x80: a procedure is already in progress');
      isWriting = true;
      const response = await peripheral.executeCommand(command);
      isWriting = false;
      if (response) notify(uuid, response);
    },

    notify,
    close() {
      isOpen = false;
      resolveDisconnected();
    },
  };
}
