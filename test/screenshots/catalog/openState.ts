import type { Page } from '@playwright/test';
import { expect, openApp } from '../../e2e/support/fixtures';
import { createTouchInput } from '../../e2e/support/touchInput';
import type { ScreenState } from './screenState';

/** Toasts and the delta badge have longer timeouts, and gestures have shorter ones. */
const MAX_TIMEOUT_MS = 1200;
const STABLE_FRAME_COUNT = 8;

/** Keeps toasts and the delta badge on screen. */
function disableLongTimeouts(page: Page) {
  return page.addInitScript((maxTimeoutMs) => {
    const startTimeout = window.setTimeout;
    window.setTimeout = (handler, timeoutMs = 0, ...handlerArguments) =>
      timeoutMs > maxTimeoutMs
        ? 0
        : startTimeout(handler, timeoutMs, ...handlerArguments);
  }, MAX_TIMEOUT_MS);
}

/** Waits until the DOM has not changed for STABLE_FRAME_COUNT frames and no animation runs. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async (stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    while (frameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document
        .getAnimations()
        .some(({ playState }) => playState === 'running');
      frameCount = isAnimating ? 0 : frameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** Runs the steps of a state, and removes its expectedLog messages from browserErrors. */
export async function openState(
  page: Page,
  { scenario, steps = [], expectedText, expectedLog }: ScreenState,
  browserErrors: string[],
) {
  await disableLongTimeouts(page);
  await openApp(page, { scenario, insets: '1' });
  const touch = await createTouchInput(page);
  for (const step of steps) await step(page, touch);
  await expect(
    page
      .locator('#root')
      .getByText(expectedText)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await waitForStableLayout(page);

  if (expectedLog) {
    const messages = browserErrors.splice(0);
    expect(messages).not.toEqual([]);
    for (const message of messages) expect(message).toMatch(expectedLog);
  }
}
