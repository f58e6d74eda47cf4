import prettyBytes from 'pretty-bytes';

import {
  KIT_DOCUMENT_FILE_NAME,
  type KitDocument,
  parseKitDocument,
} from '@/domain/kitArchive/kitDocument';
import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';
import { type FileEntry, TextEncodingError } from '@/platform/FileStore';
import { MANIFEST_PATH } from '@/services/backup/backupFormat';
import { extractPickedArchive } from '@/services/extractArchive';
import { type LongTask, throwIfCancelled } from '@/services/LongTask';
import { assertUsableImage } from '@/services/photos/pageImage';
import type { Services } from '@/services/Services';

export interface KitArchive {
  /** Each page's `imageUri` is the FileStore path of a checked image. */
  kit: KitDocument;
  /** What was shortened or left out. */
  notices: string[];
}

/** The extracted files by their normalized path inside the archive. */
type ArchiveEntries = ReadonlyMap<string, FileEntry>;

/** As on the server. A kit that reaches every other limit stays below it. */
const MAX_DOCUMENT_BYTE_COUNT = 50_000_000;

/** Extracts and checks a whole kit file. The caller deletes `targetDirectory`. */
export async function openKitArchive(
  services: Services,
  { archivePath, targetDirectory }: { archivePath: string; targetDirectory: string },
  task: LongTask,
): Promise<KitArchive> {
  const files = await extractPickedArchive(services, {
    archivePath,
    targetDirectory,
    maxUnpackedByteCount: LIMITS.kitArchiveUnpackedByteCount,
    task,
  });
  const entries: ArchiveEntries = new Map(
    files.map(file => [normalizePath(file.path.slice(targetDirectory.length)), file]),
  );
  const root = findRootDirectory(entries);
  const getEntry = (path: string): FileEntry => {
    const entry = entries.get(normalizePath(`${root}/${path}`));
    if (!entry) throw new UserFacingError(`This kit file is incomplete: ${path} is missing.`);
    return entry;
  };

  const json = await readDocument(services, getEntry(KIT_DOCUMENT_FILE_NAME));
  const { kit, notices } = parseKitDocument(json);
  const pages: KitDocument['pages'] = [];
  for (const page of kit.pages) {
    throwIfCancelled(task.signal);
    const image = getEntry(page.imageUri);
    await assertUsableImage(services, { ...image, fileName: page.imageUri });
    pages.push({ ...page, imageUri: image.path });
  }
  return { kit: { ...kit, pages }, notices };
}

/** Apple's file systems store the accents of a name decomposed. */
function normalizePath(path: string): string {
  const segments = path.normalize('NFC').split('/');
  return segments.filter(segment => segment !== '' && segment !== '.').join('/');
}

/** File managers that compress a directory put its name in front of every entry. */
function findRootDirectory(entries: ArchiveEntries): string {
  if (entries.has(KIT_DOCUMENT_FILE_NAME)) return '';
  if (entries.has(MANIFEST_PATH)) {
    throw new UserFacingError(
      'This is a backup, not a kit file. To use it, open Settings and choose “Restore backup”.',
    );
  }
  const [root, ...otherRoots] = [...entries.keys()].flatMap(path => {
    const [directory = '', name] = path.split('/');
    return name === KIT_DOCUMENT_FILE_NAME ? [directory] : [];
  });
  if (root === undefined) {
    throw new UserFacingError(`This is not a kit file: it has no ${KIT_DOCUMENT_FILE_NAME}.`);
  }
  if (otherRoots.length > 0) {
    throw new UserFacingError('This file holds several kits. Import one kit file at a time.');
  }
  return root;
}

async function readDocument({ fileStore }: Services, document: FileEntry): Promise<string> {
  if (document.byteCount > MAX_DOCUMENT_BYTE_COUNT) {
    const limit = prettyBytes(MAX_DOCUMENT_BYTE_COUNT);
    throw new UserFacingError(`${KIT_DOCUMENT_FILE_NAME} is larger than ${limit}.`);
  }
  return fileStore.readText(document.path).catch(cause => {
    throw cause instanceof TextEncodingError
      ? new UserFacingError(`${KIT_DOCUMENT_FILE_NAME} must be saved as UTF-8.`, { cause })
      : cause;
  });
}
