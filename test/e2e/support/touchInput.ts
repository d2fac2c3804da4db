import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** A point in the viewport, or the center of an element. */
type Target = Locator | Point;

const FRAME_MS = 16;
const LONG_PRESS_MS = 800;

async function getPoint(target: Target): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  // A trial tap waits until the element is visible, stable and not covered.
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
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
      await page.waitForTimeout(FRAME_MS);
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
    async hold(target: Target, durationMs = LONG_PRESS_MS) {
      await press(target);
      await page.waitForTimeout(durationMs);
      await release();
    },
    /** Pauses for `pauseMs` after pressing and before releasing. */
    async drag(source: Target, destination: Target, pauseMs = 400) {
      const end = await getPoint(destination);
      await press(source);
      await page.waitForTimeout(pauseMs);
      await moveTo(end);
      await page.waitForTimeout(pauseMs);
      await release();
    },
    /** `pauseMs` before releasing avoids a fling. Chromium sends no click for a tap that stops one. */
    async swipe(target: Target, { deltaX = 0, deltaY = 0, pauseMs = 0 }) {
      await press(target);
      await moveTo({ x: position.x + deltaX, y: position.y + deltaY }, 8);
      if (pauseMs > 0) await page.waitForTimeout(pauseMs);
      await release();
    },
  };
}
