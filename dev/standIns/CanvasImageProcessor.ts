import type { ImageProcessor, ImageSize, JpegOptions } from '@/platform/ImageProcessor';

import type { BlobFileStore } from './BlobFileStore';
import { getJpegSize } from './getJpegSize';

const JPEG_QUALITY = 0.85;

/** `createImageBitmap` applies the EXIF orientation, and rejects for an unreadable image. */
export class CanvasImageProcessor implements ImageProcessor {
  constructor(private readonly fileStore: BlobFileStore) {}

  async getImageSize(path: string): Promise<ImageSize> {
    const bitmap = await createImageBitmap(this.fileStore.getBlob(path));
    const { width, height } = bitmap;
    bitmap.close();
    return { width, height };
  }

  async writeJpeg(
    sourcePath: string,
    targetPath: string,
    options: JpegOptions,
  ): Promise<ImageSize> {
    const bitmap = await createImageBitmap(this.fileStore.getBlob(sourcePath));
    const canvas = drawBitmap(bitmap, options);
    bitmap.close();
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    await this.fileStore.writeBlob(targetPath, blob);
    return { width: canvas.width, height: canvas.height };
  }
}

function drawBitmap(
  bitmap: ImageBitmap,
  { maxDimension, rotationDegrees = 0 }: JpegOptions,
): OffscreenCanvas {
  const rotatedSize = getJpegSize(bitmap, { maxDimension, rotationDegrees });
  const { width, height } = getJpegSize(bitmap, { maxDimension });
  const canvas = new OffscreenCanvas(rotatedSize.width, rotatedSize.height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.drawImage(bitmap, -width / 2, -height / 2, width, height);
  return canvas;
}
