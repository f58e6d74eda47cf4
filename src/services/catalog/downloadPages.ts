import { Semaphore } from 'async-mutex';

import type { ManualPage } from '@/domain/kit';
import { UserFacingError } from '@/domain/UserFacingError';
import { DownloadError } from '@/platform/FileStore';
import { type LongTask, throwIfCancelled } from '@/services/LongTask';
import { assertUsableImage } from '@/services/photos/pageImage';
import type { Services } from '@/services/Services';

import { CATALOG_TIMEOUT_MS } from './CatalogApi';
import { withChildController } from './withChildController';

export const PARALLEL_DOWNLOAD_COUNT = 4;

/**
 * Returns `pages` with the paths of their images inside `directory`. It rejects only after every
 * download has settled, so that none writes into a directory that the caller has deleted.
 */
export function downloadPages(
  services: Services,
  pages: readonly ManualPage[],
  directory: string,
  task: LongTask,
): Promise<ManualPage[]> {
  const semaphore = new Semaphore(PARALLEL_DOWNLOAD_COUNT);
  let completedCount = 0;

  function reportCompletedPage(): void {
    completedCount += 1;
    task.reportProgress(completedCount / pages.length, `Page ${completedCount} of ${pages.length}`);
  }

  return withChildController(task.signal, async controller => {
    const downloads = pages.map((page, index) =>
      semaphore.runExclusive(async () => {
        const pageDirectory = `${directory}/${index}`;
        const localPage = await downloadPage(services, page, pageDirectory, controller.signal);
        reportCompletedPage();
        return localPage;
      }),
    );
    try {
      return await Promise.all(downloads);
    } catch (error) {
      controller.abort();
      await Promise.allSettled(downloads);
      throwIfCancelled(task.signal);
      throw error;
    }
  });
}

async function downloadPage(
  services: Services,
  page: ManualPage,
  directory: string,
  signal: AbortSignal,
): Promise<ManualPage> {
  const { catalogApi, fileStore } = services;
  const pageName = `Page ${page.pageNo} of the manual`;
  const imageUri = `${directory}/image${getImageExtension(page.imageUri)}`;
  const thumbnailUri = `${directory}/thumbnail${getImageExtension(page.thumbnailUri)}`;
  const options = { signal, timeoutMs: CATALOG_TIMEOUT_MS };
  try {
    await fileStore.downloadFile(catalogApi.getImageUrl(page.imageUri), imageUri, options);
    await fileStore.downloadFile(catalogApi.getImageUrl(page.thumbnailUri), thumbnailUri, options);
  } catch (cause) {
    if (!(cause instanceof DownloadError)) throw cause;
    throw new UserFacingError(
      `${pageName} couldn’t be downloaded, so nothing was added. Check your connection and try again.`,
      { cause },
    );
  }
  // A captive portal answers every request with its sign-in page and status 200.
  for (const file of await fileStore.listFiles(directory)) {
    await assertUsableImage(services, { ...file, fileName: pageName });
  }
  return { ...page, imageUri, thumbnailUri };
}

/** The server stores JPEG and PNG. No other part of its path reaches a local file name. */
function getImageExtension(imagePath: string): string {
  return imagePath.endsWith('.png') ? '.png' : '.jpg';
}
