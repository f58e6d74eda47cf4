import type { ImageProcessor } from '@/platform/ImageProcessor';

import { createTestImageBytes } from '../fakes/platform/testImages';
import { IMPLEMENTATIONS_WITHOUT_BROWSER } from './harnesses/implementations';

const SOURCE_PATH = 'temporary/page #1.jpg';
const TARGET_PATH = 'kits/1/page.jpg';

describe.each(IMPLEMENTATIONS_WITHOUT_BROWSER)('ImageProcessor: $name', ({ createHarness }) => {
  let imageProcessor: ImageProcessor;

  beforeEach(async () => {
    const harness = await createHarness();
    imageProcessor = harness.services.imageProcessor;
    await harness.writeBytes(SOURCE_PATH, createTestImageBytes({ width: 4000, height: 3000 }));
    await harness.services.fileStore.writeText('text.jpg', 'Not found');
  });

  test('reads the full size', async () => {
    expect(await imageProcessor.getImageSize(SOURCE_PATH)).toEqual({ width: 4000, height: 3000 });
  });

  test.each([
    ['reduces the longer side', { maxDimension: 400 }, { width: 400, height: 300 }],
    ['never enlarges', { maxDimension: 8000 }, { width: 4000, height: 3000 }],
    ['rotates', { maxDimension: 400, rotationDegrees: 90 }, { width: 300, height: 400 }],
  ] as const)('writeJpeg %s', async (_description, options, expectedSize) => {
    expect(await imageProcessor.writeJpeg(SOURCE_PATH, TARGET_PATH, options)).toEqual(expectedSize);
    expect(await imageProcessor.getImageSize(TARGET_PATH)).toEqual(expectedSize);
  });

  test('getImageSize rejects a file that is not an image', async () => {
    await expect(imageProcessor.getImageSize('text.jpg')).rejects.toBeDefined();
  });

  test('writeJpeg rejects a file that is not an image', async () => {
    const options = { maxDimension: 400 };
    await expect(imageProcessor.writeJpeg('text.jpg', TARGET_PATH, options)).rejects.toBeDefined();
  });
});
