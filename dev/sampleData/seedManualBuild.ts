import { range } from 'es-toolkit';

import { appendPages } from '@/database/repositories/manualPageRepository';
import { getManual } from '@/database/repositories/manualRepository';
import { appendStep } from '@/database/repositories/manualStepRepository';
import { getRequired } from '@/domain/getRequired';
import type { Crop } from '@/domain/kit';
import { getKitDirectory } from '@/services/kitFiles';
import type { PageImage } from '@/services/photos/pageImage';
import type { Services } from '@/services/Services';

import { seedBuild, type SeededBuild } from './seedBuild';

export const SAMPLE_PAGE_SIZE = { width: 3_000, height: 4_000 };

const SECTIONS = { 'Right Leg': 'A-3 A-7x2 B-14', 'Left Leg': 'A-4 B-14', Stand: 'C-1' };

interface StepOutline {
  sectionName: string;
  pageNo: number;
  crop: Crop;
  labels: string[];
}

const STEPS: StepOutline[] = [
  {
    sectionName: 'Right Leg',
    pageNo: 1,
    crop: { x: 0, y: 0, w: 0.5, h: 0.5 },
    labels: ['A-3', 'A-7'],
  },
  { sectionName: 'Right Leg', pageNo: 2, crop: { x: 0, y: 0, w: 1, h: 0.5 }, labels: ['B-14'] },
  {
    sectionName: 'Left Leg',
    pageNo: 3,
    crop: { x: 0.3, y: 0.45, w: 0.5, h: 0.25 },
    labels: ['A-4', 'B-14'],
  },
];

export interface ManualOutline {
  pageCount?: number;
  /** Adds three steps, one on each of the first three pages. The section Stand has none. */
  hasSteps?: boolean;
}

/** Writes the image and the thumbnail of a page to the paths in `image`. */
export type WritePageFiles = (image: PageImage, pageNo: number) => Promise<void>;

/** Stores a build in progress whose kit has a manual. */
export async function seedManualBuild(
  { database }: Services,
  writePageFiles: WritePageFiles,
  { pageCount = 4, hasSteps = true }: ManualOutline = {},
): Promise<SeededBuild> {
  const build = await seedBuild(database, { sections: SECTIONS, state: 'in_progress' });
  const directory = getKitDirectory(build.kitId);
  const images = range(1, pageCount + 1).map(pageNo => ({
    ...SAMPLE_PAGE_SIZE,
    imageUri: `${directory}/page${pageNo}.jpg`,
    thumbnailUri: `${directory}/thumbnail${pageNo}.jpg`,
  }));
  for (const [index, image] of images.entries()) await writePageFiles(image, index + 1);
  await appendPages(database, build.kitId, images);

  const { pages } = await getManual(database, build.kitId);
  const pageIds = new Map(pages.map(page => [page.pageNo, page.id]));
  for (const { sectionName, pageNo, crop, labels } of hasSteps ? STEPS : []) {
    await appendStep(database, build.kitId, {
      sectionId: build.getSectionId(sectionName),
      pageId: getRequired(pageIds, pageNo),
      crop,
      partIds: labels.map(label => build.getEntry(sectionName, label).partId),
    });
  }
  return build;
}
