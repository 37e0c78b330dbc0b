export const FRAME_MS = 250;

/** A ride clock that can run ahead of real time, and that emits a frame every FRAME_MS of it. */
export function createFakeRideClock() {
  const frameListeners = new Set();
  let offsetMs = 0;
  let speed = 1;
  let timer = null;

  const emitFrame = () => frameListeners.forEach(listener => listener());

  async function fastForward(durationS) {
    for (let elapsedMs = 0; elapsedMs < durationS * 1000; elapsedMs += FRAME_MS) {
      offsetMs += FRAME_MS;
      emitFrame();
      // Lets trainer commands and storage writes progress between frames.
      await Promise.resolve();
    }
  }

  function handleTimer() {
    emitFrame();
    fastForward(((speed - 1) * FRAME_MS) / 1000);
  }

  return {
    getTimeMs: () => Date.now() + offsetMs,
    fastForward,
    getSpeed: () => speed,
    setSpeed(multiplier) {
      speed = multiplier;
    },
    subscribeToFrames(listener) {
      frameListeners.add(listener);
      timer ??= setInterval(handleTimer, FRAME_MS);
    },
  };
}
