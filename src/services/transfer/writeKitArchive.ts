import { sumBy } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';

import { getKitDefinition } from '@/database/repositories/kitRepository';
import { EMPTY_MANUAL, type KitDefinition } from '@/domain/kit';
import { createKitFileName } from '@/domain/kitArchive/createKitFileName';
import {
  formatKitDocument,
  KIT_DOCUMENT_FILE_NAME,
  type KitDocumentPage,
} from '@/domain/kitArchive/kitDocument';
import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';
import { getFileExtension } from '@/services/getFileExtension';
import { type LongTask, throwIfCancelled } from '@/services/LongTask';
import type { Services } from '@/services/Services';
import { createTemporaryPath, withTemporaryDirectory } from '@/services/temporaryDirectory';

export interface KitArchiveRequest {
  kitId: string;
  /** Steps are crops of the pages, so they are left out with them. */
  includesManual: boolean;
}

const PAGE_NUMBER_LENGTH = 3;

/** Writes a kit file to a temporary path, and returns that path. */
export async function writeKitArchive(
  services: Services,
  request: KitArchiveRequest,
  task: LongTask,
): Promise<string> {
  const { fileStore, zipArchiver } = services;
  const kit = await readSharedKit(services, request);
  const archivePath = `${createTemporaryPath()}/${createKitFileName(kit.name)}`;

  await withTemporaryDirectory(services, async directory => {
    const pages: KitDocumentPage[] = [];
    for (const page of kit.pages) {
      const imageUri = createPagePath(page);
      await fileStore.copyFile(page.imageUri, `${directory}/${imageUri}`);
      pages.push({ ...page, imageUri });
      throwIfCancelled(task.signal);
    }
    const json = formatKitDocument({ ...kit, pages });
    await fileStore.writeText(`${directory}/${KIT_DOCUMENT_FILE_NAME}`, json);
    assertImportableSize(sumBy(await fileStore.listFiles(directory), file => file.byteCount));
    await zipArchiver.createArchive(directory, archivePath, task.reportProgress);
  });
  throwIfCancelled(task.signal);
  return archivePath;
}

async function readSharedKit(
  { database }: Services,
  { kitId, includesManual }: KitArchiveRequest,
): Promise<KitDefinition> {
  const kit = await getKitDefinition(database, kitId);
  // A catalog replaces the kit with the same id. This copy may be edited, renamed or without pages.
  return { ...kit, ...(!includesManual && EMPTY_MANUAL), catalogId: null };
}

function createPagePath({ pageNo, imageUri }: KitDocumentPage): string {
  const extension = getFileExtension(imageUri) ?? '.jpg';
  return `pages/${String(pageNo).padStart(PAGE_NUMBER_LENGTH, '0')}${extension}`;
}

function assertImportableSize(unpackedByteCount: number): void {
  if (unpackedByteCount > LIMITS.kitArchiveUnpackedByteCount) {
    const limit = prettyBytes(LIMITS.kitArchiveUnpackedByteCount);
    throw new UserFacingError(`A kit file can be up to ${limit}. Share this kit without photos.`);
  }
}
