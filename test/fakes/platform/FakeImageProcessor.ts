import type { ImageProcessor, ImageSize, JpegOptions } from '@/platform/ImageProcessor';

import { getJpegSize } from '../../../dev/standIns/getJpegSize';
import type { NodeFileStore } from './NodeFileStore';
import { createTestImageBytes, parseTestImage } from './testImages';

export class FakeImageProcessor implements ImageProcessor {
  constructor(private readonly fileStore: NodeFileStore) {}

  async getImageSize(path: string): Promise<ImageSize> {
    const { width, height } = parseTestImage(await this.fileStore.readBytes(path));
    return { width, height };
  }

  async writeJpeg(sourcePath: string, targetPath: string, options: JpegOptions) {
    const source = parseTestImage(await this.fileStore.readBytes(sourcePath));
    const size = getJpegSize(source, options);
    await this.fileStore.writeBytes(targetPath, createTestImageBytes({ ...source, ...size }));
    return size;
  }
}
