import { format } from 'date-fns';

import {
  addCollectionKits,
  findCsvImportTimestamp,
  listCollectionKits,
} from '@/database/repositories/transferRepository';
import { formatCollectionCsv } from '@/domain/collectionCsv/formatCollectionCsv';
import type { CollectionKit } from '@/domain/collectionCsv/importChoices';
import {
  type CollectionTable,
  readCollectionTable,
} from '@/domain/collectionCsv/readCollectionTable';
import { findPartTable } from '@/domain/partList/findPartTable';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PickedDocument } from '@/platform/DocumentPicker';
import { type LongTask, throwIfCancelled } from '@/services/LongTask';
import { readCsvText } from '@/services/readCsvText';
import type { Services } from '@/services/Services';
import { createTemporaryPath } from '@/services/temporaryDirectory';

export interface CollectionCsv {
  fileName: string;
  table: CollectionTable;
  contentHash: string;
  /** Null unless the same file was imported before. */
  lastImportedAt: string | null;
}

/** Enough text to hold the header of a part list. */
const PART_LIST_SAMPLE_LENGTH = 10_000;

/** Reads a picked file for the preview, and stores nothing. */
export async function readCollectionCsv(
  services: Services,
  { path, fileName }: PickedDocument,
): Promise<CollectionCsv> {
  const text = await readCsvText(services, path);
  if (findPartTable(text.slice(0, PART_LIST_SAMPLE_LENGTH))?.mapping.runner !== undefined) {
    throw new UserFacingError(
      'This is the part list of one kit. Create a custom kit, and choose the file under “Type or paste a list”.',
    );
  }
  const table = readCollectionTable(text);
  const contentHash = await services.fileStore.hashFile(path);
  const lastImportedAt = await findCsvImportTimestamp(services.database, contentHash);
  return { fileName, table, contentHash, lastImportedAt };
}

/** Adds all of `kits`, or none. */
export function importCollectionKits(
  { database }: Services,
  request: { kits: readonly CollectionKit[]; contentHash: string },
  task: LongTask,
): Promise<void> {
  const kitCount = request.kits.length;
  return addCollectionKits(database, request, addedCount => {
    throwIfCancelled(task.signal);
    task.reportProgress(addedCount / kitCount, `Kit ${addedCount} of ${kitCount}`);
  });
}

/** Writes the collection to a temporary file, and returns its path. */
export async function writeCollectionCsv({ database, fileStore }: Services): Promise<string> {
  const kits = await listCollectionKits(database);
  if (kits.length === 0) throw new UserFacingError('Your collection is empty. Add a kit first.');
  const fileName = `sprueline-collection-${format(new Date(), 'yyyy-MM-dd')}.csv`;
  const path = `${createTemporaryPath()}/${fileName}`;
  await fileStore.writeText(path, formatCollectionCsv(kits));
  return path;
}
