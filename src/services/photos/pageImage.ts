import prettyBytes from 'pretty-bytes';
import { v7 as createId } from 'uuid';

import type { ManualPage } from '@/domain/kit';
import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';
import type { JpegOptions } from '@/platform/ImageProcessor';
import type { PickedPhoto } from '@/platform/PhotoPicker';
import type { Services } from '@/services/Services';

/** The largest texture that every supported phone can draw. */
const PAGE_MAX_DIMENSION = 4096;
const THUMBNAIL_MAX_DIMENSION = 320;
const PIXELS_PER_MEGAPIXEL = 1_000_000;

export type PageImage = Omit<ManualPage, 'id' | 'pageNo'>;

/** Throws a `UserFacingError` for a file that is unreadable or past a limit. */
export async function assertUsableImage(
  { imageProcessor }: Services,
  { path, fileName, byteCount }: PickedPhoto,
): Promise<void> {
  if (byteCount > LIMITS.imageByteCount) {
    throw new UserFacingError(`${fileName} is larger than ${prettyBytes(LIMITS.imageByteCount)}.`);
  }
  const { width, height } = await imageProcessor.getImageSize(path).catch(cause => {
    throw new UserFacingError(`${fileName} is not a readable image.`, { cause });
  });
  if (width * height > LIMITS.imagePixelCount) {
    const megapixelLimit = LIMITS.imagePixelCount / PIXELS_PER_MEGAPIXEL;
    throw new UserFacingError(`${fileName} is larger than ${megapixelLimit} megapixels.`);
  }
}

/** Writes a page and its thumbnail into `targetDirectory`, upright and without metadata. */
export async function writePageImage(
  { imageProcessor }: Services,
  sourcePath: string,
  targetDirectory: string,
  rotationDegrees?: JpegOptions['rotationDegrees'],
): Promise<PageImage> {
  const imageUri = `${targetDirectory}/${createId()}.jpg`;
  const thumbnailUri = `${targetDirectory}/${createId()}.jpg`;
  const { width, height } = await imageProcessor.writeJpeg(sourcePath, imageUri, {
    maxDimension: PAGE_MAX_DIMENSION,
    rotationDegrees,
  });
  await imageProcessor.writeJpeg(imageUri, thumbnailUri, { maxDimension: THUMBNAIL_MAX_DIMENSION });
  return { imageUri, thumbnailUri, width, height };
}
