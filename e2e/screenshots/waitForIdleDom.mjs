/**
 * Resolves once the DOM has not changed for `frameCount` frames. Unlike a delay, this wait grows
 * on a busy machine. Runs in the page.
 */
export async function waitForIdleDom(frameCount) {
  let remainingFrameCount = frameCount;
  const observer = new MutationObserver(() => (remainingFrameCount = frameCount));
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });

  await document.fonts.ready;
  while (remainingFrameCount > 0) {
    remainingFrameCount -= 1;
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}
