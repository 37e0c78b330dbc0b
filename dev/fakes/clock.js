const OFFSET_KEY = 'dev/clockOffsetS';

/** Resolves to a clock with the offset of the server's dev clock, or its last known offset. */
export async function createFakeClock({ devServer, storage }) {
  let offsetS = Number(await storage.getItem(OFFSET_KEY));
  let pendingSync = null;

  async function setOffset(value) {
    offsetS = value;
    await storage.setItem(OFFSET_KEY, String(offsetS));
  }

  return {
    now: () => Date.now() + offsetS * 1000,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,

    // Controls
    getOffset: () => offsetS,
    setOffset,
    syncOffset() {
      pendingSync ??= devServer
        .get('/dev/clock')
        .then(({ data }) => setOffset(data.offsetS))
        .finally(() => (pendingSync = null));
      return pendingSync;
    },
  };
}
