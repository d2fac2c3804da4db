import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** A point in the viewport, or the center of an element. */
type Target = Locator | Point;

const DRAG_PAUSE_MS = 400;
const LONG_PRESS_MS = 800;

/** Returns the element's bounding box once it is visible, stable and not covered. */
export async function getStableBox(locator: Locator) {
  await locator.tap({ trial: true });
  return locator.boundingBox();
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getStableBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

async function getPoint(target: Target): Promise<Point> {
  return 'x' in target ? target : getCenter(target);
}

/** Waits on the page's event loop, so the app's shorter timers have fired however slow it runs. */
function waitInPage(page: Page, durationMs: number) {
  return page.evaluate(
    (timeoutMs) =>
      new Promise((resolve) =>
        setTimeout(() => requestAnimationFrame(resolve), timeoutMs),
      ),
    durationMs,
  );
}

/** Sends touch events through the DevTools protocol, so they scroll and cancel as real ones do. */
export async function createTouchInput(page: Page) {
  const session = await page.context().newCDPSession(page);
  let position: Point;

  async function press(target: Target) {
    position = await getPoint(target);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [position],
    });
  }

  async function moveTo(end: Point, stepCount = 20) {
    const start = position;
    for (let step = 1; step <= stepCount; step++) {
      position = {
        x: start.x + ((end.x - start.x) * step) / stepCount,
        y: start.y + ((end.y - start.y) * step) / stepCount,
      };
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [position],
      });
      await waitInPage(page, 0);
    }
  }

  async function release() {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  return {
    press,
    moveTo,
    release,
    async tap(target: Target) {
      await press(target);
      await release();
    },
    /** Puts one finger on each target, then lifts them all. */
    async tapTogether(targets: Target[]) {
      const points = await Promise.all(targets.map(getPoint));
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: points.map((point, id) => ({ ...point, id })),
      });
      await release();
    },
    async hold(target: Target, durationMs = LONG_PRESS_MS) {
      await press(target);
      await waitInPage(page, durationMs);
      await release();
    },
    /** Holds for `holdMs` before moving, and pauses before releasing so that it does not fling. */
    async drag(source: Target, destination: Target, holdMs = DRAG_PAUSE_MS) {
      const end = await getPoint(destination);
      await press(source);
      await waitInPage(page, holdMs);
      await moveTo(end);
      await waitInPage(page, DRAG_PAUSE_MS);
      await release();
    },
    /** `pauseMs` before releasing avoids a fling. Chromium sends no click for a tap that stops one. */
    async swipe(target: Target, { deltaX = 0, deltaY = 0, pauseMs = 0 }) {
      await press(target);
      await moveTo({ x: position.x + deltaX, y: position.y + deltaY }, 8);
      await waitInPage(page, pauseMs);
      await release();
    },
  };
}
