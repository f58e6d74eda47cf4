import type { ImageSize, JpegOptions } from '@/platform/ImageProcessor';

/** Returns the size of the image that `ImageProcessor.writeJpeg` writes for `sourceSize`. */
export function getJpegSize(
  sourceSize: ImageSize,
  { maxDimension, rotationDegrees = 0 }: JpegOptions,
): ImageSize {
  const scale = Math.min(1, maxDimension / Math.max(sourceSize.width, sourceSize.height));
  const width = Math.max(1, Math.round(sourceSize.width * scale));
  const height = Math.max(1, Math.round(sourceSize.height * scale));
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}
