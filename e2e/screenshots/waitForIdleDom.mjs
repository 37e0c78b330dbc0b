/** Resolves once the DOM has stopped changing. Runs in the page. */
export async function waitForIdleDom() {
  // Frames are counted instead of milliseconds, so that the wait grows on a busy machine.
  const IDLE_FRAME_COUNT = 12;

  let remainingFrameCount = IDLE_FRAME_COUNT;
  const observer = new MutationObserver(() => (remainingFrameCount = IDLE_FRAME_COUNT));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });

  await document.fonts.ready;
  while (remainingFrameCount > 0) {
    remainingFrameCount -= 1;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}
