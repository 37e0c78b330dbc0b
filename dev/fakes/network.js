import { AxiosError } from 'axios';

/** Wraps a transport, `{ httpAdapter, openSocket }`, in a network that can be switched off. */
export function createFakeNetwork(transport, { isOffline: isInitiallyOffline }) {
  const listeners = new Set();
  let isOffline = isInitiallyOffline;

  return {
    async httpAdapter(request) {
      if (isOffline) {
        throw new AxiosError('The fake network is offline.', AxiosError.ERR_NETWORK, request);
      }
      return transport.httpAdapter(request);
    },
    openSocket: transport.openSocket,
    onStatusChange(listener) {
      listeners.add(listener);
      listener(!isOffline);
      return () => listeners.delete(listener);
    },

    // Controls
    setOffline(value) {
      isOffline = value;
      listeners.forEach(listener => listener(!isOffline));
    },
  };
}
