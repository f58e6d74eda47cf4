import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { attempt } from 'es-toolkit';

import { createTestImageBytes, parseTestImage } from '../../fakes/platform/testImages';
import { CACHES_DIRECTORY, createNativeError, isAndroid } from './simulatedPhone';

/** Follows RCTImageLoader.mm and ImageLoaderModule.kt of React Native. */
export async function getNativeImageSize(uri: string) {
  const bytes = readFileSync(fileURLToPath(uri));
  const [, image] = attempt(() => parseTestImage(bytes));
  if (!image && isAndroid()) {
    throw createNativeError('E_GET_SIZE_FAILURE', 'Failed to get the size of the image');
  }
  return { width: image?.width ?? 0, height: image?.height ?? 0 };
}

/** Follows ImageResizer.mm and ImageResizer.java of react-native-image-resizer. */
export const imageResizerModule = {
  createResizedImage: jest.fn(
    async (
      sourceUri: string,
      maxWidth: number,
      maxHeight: number,
      _format: string,
      _quality: number,
      mode: string,
      onlyScaleDown: boolean,
      rotation: number,
    ) => {
      const source = parseTestImage(readFileSync(fileURLToPath(sourceUri)));
      const [uprightWidth, uprightHeight] =
        rotation % 180 === 0 ? [source.width, source.height] : [source.height, source.width];
      const selectRatio = mode === 'cover' ? Math.max : Math.min;
      const ratio = selectRatio(maxWidth / uprightWidth, maxHeight / uprightHeight);
      const scale = onlyScaleDown ? Math.min(ratio, 1) : ratio;
      const width = Math.round(uprightWidth * scale);
      const height = Math.round(uprightHeight * scale);
      const path = join(CACHES_DIRECTORY, `${randomUUID()}.jpg`);
      writeFileSync(path, createTestImageBytes({ width, height }));
      return { path, uri: pathToFileURL(path).href, width, height };
    },
  ),
};
