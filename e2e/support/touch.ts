import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/core/surface/geometry';

/** A finger that lifts sooner after a move starts a fling, and Chromium drops the next tap's click. */
const REST_DURATION_MS = 100;

/** A point inside `locator`, given as fractions of its width and height. */
export async function getPoint(locator: Locator, xFraction = 0.5, yFraction = 0.5): Promise<Point> {
  await expect(locator).toBeVisible();
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** Real multi-touch input, through the DevTools protocol. Fingers are identified by number. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  const fingers = new Map<number, Point>();
  const listTouchPoints = () => [...fingers].map(([id, point]) => ({ id, ...point }));

  async function press(id: number, point: Point) {
    fingers.set(id, point);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: listTouchPoints(),
    });
  }

  /**
   * Moves several fingers at once, in `stepCount` equal steps. `stepIntervalMs` fixes the events'
   * timestamps, from which Gesture Handler derives a velocity that is 0 after a pause of 40 ms.
   */
  async function move(targets: Record<number, Point>, stepCount = 6, stepIntervalMs?: number) {
    const startMs = Date.now();
    const starts = new Map(fingers);
    for (let step = 1; step <= stepCount; step++) {
      for (const [id, target] of Object.entries(targets)) {
        const start = starts.get(Number(id))!;
        fingers.set(Number(id), {
          x: start.x + ((target.x - start.x) * step) / stepCount,
          y: start.y + ((target.y - start.y) * step) / stepCount,
        });
      }
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        timestamp: stepIntervalMs && (startMs + step * stepIntervalMs) / 1000,
        touchPoints: listTouchPoints(),
      });
    }
  }

  async function lift(id: number) {
    const touchPoints = [{ id, ...fingers.get(id)! }];
    fingers.delete(id);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints });
  }

  return {
    press,
    move,
    lift,
    async cancelAll() {
      fingers.clear();
      await session.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
    },
    /** Queues both events at once, so that a slow frame cannot turn the tap into a long press. */
    async tap(point: Point) {
      await Promise.all([press(0, point), lift(0)]);
    },
    async drag(start: Point, end: Point, stepCount?: number) {
      await press(0, start);
      await move({ 0: end }, stepCount);
      await page.waitForTimeout(REST_DURATION_MS);
      await lift(0);
    },
  };
}
