import type { Locator } from '@playwright/test';

const MOVE_COUNT = 8;
const FRAME_MS = 16;
const LONG_PRESS_MS = 600;
/** Chromium ignores a tap that follows a fling, so the fingers stop before they lift. */
const HOLD_MS = 150;

/** Fractions of an element's width and height. */
type Point = [x: number, y: number];
type Path = [start: Point, end: Point];

/** Moves one finger along each path at the same time, with real touch events. */
export function dragFingers(locator: Locator, ...paths: Path[]) {
  return moveFingers(locator, paths, FRAME_MS);
}

async function moveFingers(locator: Locator, paths: Path[], pressMs: number) {
  const page = locator.page();
  const box = (await locator.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let move = 0; move <= MOVE_COUNT; move += 1) {
    const fraction = move / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: move === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([[startX, startY], [endX, endY]], id) => ({
        id,
        x: box.x + box.width * (startX + (endX - startX) * fraction),
        y: box.y + box.height * (startY + (endY - startY) * fraction),
      })),
    });
    await page.waitForTimeout(move === 0 ? pressMs : FRAME_MS);
  }
  await page.waitForTimeout(HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags one finger from the centre of `locator`, by a distance in points. */
export async function swipe(locator: Locator, { x = 0, y = 0, isLongPress = false }) {
  const { width, height } = (await locator.boundingBox())!;
  const end: Point = [0.5 + x / width, 0.5 + y / height];
  await moveFingers(locator, [[[0.5, 0.5], end]], isLongPress ? LONG_PRESS_MS : FRAME_MS);
}

export async function doubleTap(locator: Locator) {
  const box = (await locator.boundingBox())!;
  const tap = () => locator.page().touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  await tap();
  await tap();
}
