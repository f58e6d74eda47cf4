import fc from 'fast-check';

import type { Crop } from '@/domain/kit';
import { dragCrop, isCropLargeEnough, rotateCrop } from '@/domain/manual/crop';

const CROP = { x: 0.25, y: 0.25, w: 0.5, h: 0.25 };
const cornerTolerance = { x: 0.05, y: 0.05 };

const coordinate = fc.double({ min: -0.5, max: 1.5, noNaN: true });
const point = fc.tuple(coordinate, coordinate);

function drag(
  crop: Crop | null,
  [startX, startY]: [number, number],
  [endX, endY]: [number, number],
) {
  return dragCrop(crop, {
    start: { x: startX, y: startY },
    end: { x: endX, y: endY },
    cornerTolerance,
  });
}

function closeTo({ x, y, w, h }: Crop) {
  return { x: expect.closeTo(x), y: expect.closeTo(y), w: expect.closeTo(w), h: expect.closeTo(h) };
}

describe('rotateCrop', () => {
  it('moves the top left of the page to the top right', () => {
    expect(rotateCrop({ x: 0, y: 0, w: 0.5, h: 0.25 })).toEqual({ x: 0.75, y: 0, w: 0.25, h: 0.5 });
  });

  it('returns to the original crop after four turns', () => {
    fc.assert(
      fc.property(point, point, (start, end) => {
        const crop = drag(null, start, end);
        expect(rotateCrop(rotateCrop(rotateCrop(rotateCrop(crop))))).toEqual(closeTo(crop));
      }),
    );
  });

  it('gives no negative x when y + h rounds to more than 1', () => {
    expect(rotateCrop({ x: 0, y: 0.9, w: 1, h: 0.1 }).x).toBe(0);
  });
});

describe('dragCrop', () => {
  it('draws a rectangle in any direction', () => {
    expect(drag(null, [0.75, 0.5], [0.25, 0.25])).toEqual(CROP);
  });

  it('resizes from a corner and keeps the opposite corner', () => {
    expect(drag(CROP, [0.77, 0.52], [0.87, 0.72])).toEqual(closeTo({ ...CROP, w: 0.6, h: 0.45 }));
  });

  it('moves from the inside and stops at the edge of the page', () => {
    expect(drag(CROP, [0.5, 0.4], [1.2, 0.5])).toEqual(closeTo({ ...CROP, x: 0.5, y: 0.35 }));
  });

  it('draws a new rectangle from the outside', () => {
    expect(drag(CROP, [0, 0.75], [0.5, 1])).toEqual({ x: 0, y: 0.75, w: 0.5, h: 0.25 });
  });

  it('never leaves the page', () => {
    fc.assert(
      fc.property(point, point, (start, end) => {
        const { x, y, w, h } = drag(CROP, start, end);
        expect(Math.min(x, y, w, h)).toBeGreaterThanOrEqual(0);
        expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

test('isCropLargeEnough refuses a thin strip', () => {
  expect(isCropLargeEnough({ x: 0, y: 0, w: 0.8, h: 0.01 })).toBe(false);
});
