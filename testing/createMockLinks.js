export function createMockLinks() {
  const listeners = new Set();
  return {
    openUrl: jest.fn(async () => {}),
    shareUrl: jest.fn(async () => {}),
    onAuthorizationReturn(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitAuthorizationReturn: query => listeners.forEach(listener => listener(query)),
  };
}
