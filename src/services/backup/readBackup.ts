import { attempt } from 'es-toolkit';
import type { z } from 'zod';

import type { BackupRecords } from '@/database/repositories/backupRepository';
import { KIT_DOCUMENT_FILE_NAME } from '@/domain/kitArchive/kitDocument';
import { UserFacingError } from '@/domain/UserFacingError';
import { type FileEntry, TextEncodingError } from '@/platform/FileStore';
import { extractPickedArchive } from '@/services/extractArchive';
import { type LongTask, throwIfCancelled } from '@/services/LongTask';
import type { Services } from '@/services/Services';

import {
  BACKUP_FORMAT_VERSION,
  type BackupManifest,
  chunkSchema,
  getChunkPath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_BACKUP_BYTE_COUNT,
  MAX_JSON_BYTE_COUNT,
} from './backupFormat';
import { countChunkRows, findTableWithBrokenReference, listPhotoPaths } from './chunkReferences';
import { createSubtask } from './createSubtask';

interface ExtractedArchive {
  directory: string;
  /** By path inside the archive. */
  byteCounts: Map<string, number>;
}

export interface ValidatedBackup extends ExtractedArchive {
  manifest: BackupManifest;
  /** The files that rows refer to. A path is the same in the archive and on the phone. */
  photoFiles: FileEntry[];
  /** Counts manual pages and covers, and not their thumbnails. */
  photoCount: number;
}

export class DamagedBackupError extends UserFacingError {
  constructor(technicalReason: string) {
    super('This backup is damaged, so it can’t be restored. Try another copy of it.', {
      cause: technicalReason,
    });
  }
}

/** Extracts a backup into `directory` and validates all of it. It does not use the database. */
export async function readBackup(
  services: Services,
  { archivePath, directory }: { archivePath: string; directory: string },
  task: LongTask,
): Promise<ValidatedBackup> {
  const files = await extractPickedArchive(services, {
    archivePath,
    targetDirectory: directory,
    maxUnpackedByteCount: MAX_BACKUP_BYTE_COUNT,
    task: createSubtask(task, [0, 40], 'Unpacking the file'),
  });
  const byteCounts = new Map(
    files.map(({ path, byteCount }) => [path.slice(directory.length + 1), byteCount]),
  );
  const archive = { directory, byteCounts };
  const manifest = await readManifest(services, archive);
  const validationTask = createSubtask(task, [40, 100], 'Checking kits and photos');
  const { photoPaths, photoCount } = await validateChunks(
    services,
    archive,
    manifest,
    validationTask,
  );
  const photoFiles = findPhotoFiles(archive, manifest, photoPaths);
  return { ...archive, manifest, photoFiles, photoCount };
}

export async function readChunk(
  services: Services,
  archive: ExtractedArchive,
  chunkIndex: number,
): Promise<BackupRecords> {
  const path = getChunkPath(chunkIndex);
  return parseContent(chunkSchema, await readJson(services, archive, path), path);
}

async function readManifest(
  services: Services,
  archive: ExtractedArchive,
): Promise<BackupManifest> {
  if (archive.byteCounts.has(KIT_DOCUMENT_FILE_NAME)) {
    throw new UserFacingError(
      'This is a kit file, not a backup. To add the kit, open Collection and choose “Import from file”.',
    );
  }
  const hasManifest = archive.byteCounts.has(MANIFEST_PATH);
  const content = hasManifest ? await readJson(services, archive, MANIFEST_PATH) : null;
  const header = manifestHeaderSchema.safeParse(content);
  if (!header.success) {
    throw new UserFacingError(
      'This isn’t a Sprueline backup. Choose a file that was made with “Export backup”.',
    );
  }
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new UserFacingError(
      'This backup was made by a newer version of Sprueline. Update the app, then restore it.',
    );
  }
  return parseContent(manifestSchema, content, MANIFEST_PATH);
}

async function validateChunks(
  services: Services,
  archive: ExtractedArchive,
  manifest: BackupManifest,
  task: LongTask,
): Promise<{ photoPaths: Set<string>; photoCount: number }> {
  const photoPaths = new Set<string>();
  let photoCount = 0;
  let rowCount = 0;
  for (let chunkIndex = 0; chunkIndex < manifest.chunkCount; chunkIndex += 1) {
    throwIfCancelled(task.signal);
    task.reportProgress(chunkIndex / manifest.chunkCount);
    const records = await readChunk(services, archive, chunkIndex);
    const brokenTable = findTableWithBrokenReference(records);
    if (brokenTable !== undefined) {
      throw new DamagedBackupError(`Broken reference in table=${brokenTable}, chunk=${chunkIndex}`);
    }
    const chunkPhotoPaths = listPhotoPaths(records);
    chunkPhotoPaths.forEach(path => photoPaths.add(path));
    photoCount += chunkPhotoPaths.length - records.manualPage.length;
    rowCount += countChunkRows(records);
  }
  if (rowCount !== manifest.rowCount) {
    throw new DamagedBackupError(`Found rowCount=${rowCount}, expected ${manifest.rowCount}`);
  }
  return { photoPaths, photoCount };
}

function findPhotoFiles(
  { byteCounts }: ExtractedArchive,
  manifest: BackupManifest,
  photoPaths: Set<string>,
): FileEntry[] {
  const missingPaths = new Set(manifest.missingPhotoPaths);
  return [...photoPaths]
    .filter(path => !missingPaths.has(path))
    .map(path => {
      const byteCount = byteCounts.get(path);
      if (byteCount === undefined) throw new DamagedBackupError(`No photo exists at path=${path}`);
      return { path, byteCount };
    });
}

async function readJson(
  { fileStore }: Services,
  { directory, byteCounts }: ExtractedArchive,
  path: string,
): Promise<unknown> {
  const byteCount = byteCounts.get(path);
  if (byteCount === undefined || byteCount > MAX_JSON_BYTE_COUNT) {
    throw new DamagedBackupError(`File at path=${path} has byteCount=${byteCount}`);
  }
  const text = await fileStore.readText(`${directory}/${path}`).catch(error => {
    throw error instanceof TextEncodingError ? new DamagedBackupError(error.message) : error;
  });
  const [error, content] = attempt((): unknown => JSON.parse(text));
  if (error !== null) throw new DamagedBackupError(`File at path=${path} is not JSON`);
  return content;
}

function parseContent<Content>(
  schema: z.ZodType<Content>,
  content: unknown,
  path: string,
): Content {
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.');
  throw new DamagedBackupError(`File at path=${path} has an invalid field=${field}`);
}
