import type { Page } from 'playwright-core';

interface TwoFingers {
  /** The point between the fingers. */
  x: number;
  y: number;
  /** Each finger's distance from it, before and after. */
  reach: [number, number];
  /** Clockwise, in radians. */
  turn?: number;
}

const STEPS = 16;

/** Pinches and turns with real touch events, one finger landing before the other. */
export async function moveTwoFingers(page: Page, { x, y, reach: [from, to], turn = 0 }: TwoFingers) {
  const screen = await page.context().newCDPSession(page);
  const fingersAt = (progress: number) =>
    [-1, 1].map((side, id) => {
      const reach = side * (from + (to - from) * progress);
      return { id, x: x + reach * Math.cos(turn * progress), y: y + reach * Math.sin(turn * progress) };
    });
  for (const down of [1, 2])
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: fingersAt(0).slice(0, down),
    });
  for (let step = 1; step <= STEPS; step++)
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: fingersAt(step / STEPS),
    });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
