import { clamp, minBy } from 'es-toolkit';

import type { Crop, ManualPage } from '@/domain/kit';

/** Fractions of the page's size. A point outside the page is below 0 or above 1. */
export interface Point {
  x: number;
  y: number;
}

export const WHOLE_PAGE: Crop = { x: 0, y: 0, w: 1, h: 1 };

/** The crops that can be chosen without dragging. */
export const CROP_PRESETS: readonly { label: string; crop: Crop }[] = [
  { label: 'Whole page', crop: WHOLE_PAGE },
  { label: 'Top half', crop: { x: 0, y: 0, w: 1, h: 0.5 } },
  { label: 'Bottom half', crop: { x: 0, y: 0.5, w: 1, h: 0.5 } },
  { label: 'Left half', crop: { x: 0, y: 0, w: 0.5, h: 1 } },
  { label: 'Top left', crop: { x: 0, y: 0, w: 0.5, h: 0.5 } },
  { label: 'Top right', crop: { x: 0.5, y: 0, w: 0.5, h: 0.5 } },
  { label: 'Right half', crop: { x: 0.5, y: 0, w: 0.5, h: 1 } },
  { label: 'Bottom left', crop: { x: 0, y: 0.5, w: 0.5, h: 0.5 } },
  { label: 'Bottom right', crop: { x: 0.5, y: 0.5, w: 0.5, h: 0.5 } },
];

/** A smaller rectangle is an accidental drag. */
const MIN_CROP_SIZE = 0.04;

export function getCropAspectRatio(page: Pick<ManualPage, 'width' | 'height'>, crop: Crop): number {
  return (page.width * crop.w) / (page.height * crop.h);
}

/** Returns the crop that covers the same pixels after the page turns 90 degrees clockwise. */
export function rotateCrop({ x, y, w, h }: Crop): Crop {
  return { x: Math.max(0, 1 - y - h), y: x, w: h, h: w };
}

export function getCorners({ x, y, w, h }: Crop): Point[] {
  return [
    { x, y },
    { x: x + w, y },
    { x, y: y + h },
    { x: x + w, y: y + h },
  ];
}

export function isCropLargeEnough({ w, h }: Crop): boolean {
  return w >= MIN_CROP_SIZE && h >= MIN_CROP_SIZE;
}

interface CropDrag {
  start: Point;
  end: Point;
  /** How far from a corner, on each axis, a drag still takes hold of it. */
  cornerTolerance: Point;
}

/** A drag from a corner resizes `crop`, one from inside moves it, and any other draws a new one. */
export function dragCrop(crop: Crop | null, { start, end, cornerTolerance }: CropDrag): Crop {
  if (crop === null) return createCrop(start, end);
  const offset = { x: end.x - start.x, y: end.y - start.y };

  const corner = findCorner(crop, start, cornerTolerance);
  if (corner) {
    const opposite = { x: 2 * crop.x + crop.w - corner.x, y: 2 * crop.y + crop.h - corner.y };
    return createCrop(opposite, { x: corner.x + offset.x, y: corner.y + offset.y });
  }
  if (!containsPoint(crop, start)) return createCrop(start, end);
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, 1 - crop.w),
    y: clamp(crop.y + offset.y, 0, 1 - crop.h),
  };
}

function findCorner(crop: Crop, point: Point, tolerance: Point): Point | undefined {
  const getDistance = ({ x, y }: Point): number =>
    Math.max(Math.abs(x - point.x) / tolerance.x, Math.abs(y - point.y) / tolerance.y);
  const nearCorners = getCorners(crop).filter(corner => getDistance(corner) <= 1);
  return minBy(nearCorners, getDistance);
}

function containsPoint({ x, y, w, h }: Crop, point: Point): boolean {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

function createCrop(first: Point, second: Point): Crop {
  const x = clamp(Math.min(first.x, second.x), 0, 1);
  const y = clamp(Math.min(first.y, second.y), 0, 1);
  const right = clamp(Math.max(first.x, second.x), 0, 1);
  const bottom = clamp(Math.max(first.y, second.y), 0, 1);
  return { x, y, w: right - x, h: bottom - y };
}
