import { memoize } from 'es-toolkit';

import { LIMITS } from '@/domain/limits';

import {
  type ManualOutline,
  SAMPLE_PAGE_SIZE,
  seedManualBuild,
} from '../../sampleData/seedManualBuild';
import { createSeedScenario, type Scenario } from '../Scenario';

const THUMBNAIL_SCALE = 0.08;

/** Top left, top right, bottom left and bottom right. Pages use the palettes in turn. */
const QUADRANT_PALETTES = [
  ['red', 'lime', 'blue', 'yellow'],
  ['maroon', 'green', 'navy', 'olive'],
  ['aqua', 'fuchsia', 'purple', 'teal'],
];

function drawQuadrants(colours: string[], scale: number): Promise<Blob> {
  const width = SAMPLE_PAGE_SIZE.width * scale;
  const height = SAMPLE_PAGE_SIZE.height * scale;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  for (const [index, colour] of colours.entries()) {
    context.fillStyle = colour;
    context.fillRect(
      ((index % 2) * width) / 2,
      (Math.floor(index / 2) * height) / 2,
      width / 2,
      height / 2,
    );
  }
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

const drawPage = memoize(async (colours: string[]) => ({
  image: await drawQuadrants(colours, 1),
  thumbnail: await drawQuadrants(colours, THUMBNAIL_SCALE),
}));

function createManualScenario(outline: ManualOutline): Scenario {
  return injected =>
    createSeedScenario(services =>
      seedManualBuild(
        services,
        async ({ imageUri, thumbnailUri }, pageNo) => {
          const colours = QUADRANT_PALETTES[(pageNo - 1) % QUADRANT_PALETTES.length]!;
          const { image, thumbnail } = await drawPage(colours);
          await injected.fileStore.writeBlob(imageUri, image);
          await injected.fileStore.writeBlob(thumbnailUri, thumbnail);
        },
        outline,
      ),
    )(injected);
}

/** Four pages of coloured quadrants, with three steps. */
export const manual = createManualScenario({});

export const manualWithoutSteps = createManualScenario({ hasSteps: false });

export const largeManual = createManualScenario({ pageCount: LIMITS.manualPageCount });

export const manualWithMissingFiles = createSeedScenario(services =>
  seedManualBuild(services, async () => {}),
);

export const photoPermissionDenied: Scenario = services => {
  services.photoPicker = { pickPhotos: async () => ({ status: 'permission_denied' }) };
};
