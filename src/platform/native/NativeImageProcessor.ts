import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'react-native';

import type { ImageProcessor, ImageSize, JpegOptions } from '@/platform/ImageProcessor';

import type { NativeFileStore } from './NativeFileStore';

const JPEG_QUALITY_PERCENT = 85;
/** The resizer then writes to the caches directory. On iOS it accepts no other path there. */
const DEFAULT_OUTPUT_DIRECTORY = null;
const SHOULD_KEEP_METADATA = false;

export class NativeImageProcessor implements ImageProcessor {
  constructor(private readonly fileStore: NativeFileStore) {}

  /** `Image.getSize` reads the encoded header, so the size is upright and not downsampled. */
  async getImageSize(path: string): Promise<ImageSize> {
    const { width, height } = await Image.getSize(this.fileStore.getFileUri(path));
    // iOS resolves with 0 x 0 for a file that is not an image.
    if (width === 0 || height === 0) {
      throw new Error(`File at path=${path} is not a readable image`);
    }
    return { width, height };
  }

  async writeJpeg(
    sourcePath: string,
    targetPath: string,
    { maxDimension, rotationDegrees = 0 }: JpegOptions,
  ): Promise<ImageSize> {
    const { uri, width, height } = await ImageResizer.createResizedImage(
      this.fileStore.getFileUri(sourcePath),
      maxDimension,
      maxDimension,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      rotationDegrees,
      DEFAULT_OUTPUT_DIRECTORY,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    await this.fileStore.importFile(uri, targetPath);
    return { width, height };
  }
}
