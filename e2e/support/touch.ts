import type { Page } from '@playwright/test';

const STEP_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

/** Moves one finger along each path at once, as real touch input that the browser also handles. */
export async function dragFingers(page: Page, paths: [start: Point, end: Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Swipes across the screen at height `y`. `direction` is the way that the finger moves. */
export async function swipeScreen(
  page: Page,
  direction: 'left' | 'right',
  y: number,
): Promise<void> {
  const left = { x: 50, y };
  const right = { x: 340, y };
  await dragFingers(page, [direction === 'left' ? [right, left] : [left, right]]);
}
