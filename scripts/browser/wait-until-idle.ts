import type { Page } from 'playwright-core';

// A string, because tsx adds helpers to compiled functions that the page does not have.
const WAIT_SCRIPT = `(async () => {
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => (idleFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (idleFrameCount++ < 20) await new Promise(requestAnimationFrame);
  observer.disconnect();
})()`;

/** Resolves after 20 frames without a change to the document, however slow the frames are. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(WAIT_SCRIPT);
}
