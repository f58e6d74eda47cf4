import prettyBytes from 'pretty-bytes';

import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';
import type { PickedDocument } from '@/platform/DocumentPicker';
import type { Services } from '@/services/Services';

export interface ImportFile extends PickedDocument {
  format: 'csv' | 'kitArchive';
}

const FORMATS = {
  csv: { label: 'A CSV file', maxByteCount: LIMITS.csvByteCount },
  kitArchive: { label: 'A kit file', maxByteCount: LIMITS.kitArchiveUnpackedByteCount },
} as const;

const CSV_FILE_NAME = /\.(csv|tsv|txt)$/i;
/** Some messengers drop the extension of an attachment. */
const ARCHIVE_FILE_NAME = /\.zip$|^[^.]*$/i;

/** Copies the picked file into `targetDirectory`. Resolves with null when the builder cancels. */
export async function pickImportFile(
  { documentPicker }: Services,
  targetDirectory: string,
): Promise<ImportFile | null> {
  const result = await documentPicker.pickDocument({
    types: ['zip', 'csv'],
    maxByteCount: FORMATS.kitArchive.maxByteCount,
    targetDirectory,
  });
  if (result.status === 'cancelled') return null;

  const { fileName } = result.status === 'picked' ? result.document : result;
  const format = getFormat(fileName);
  const { label, maxByteCount } = FORMATS[format];
  if (result.status === 'too_large' || result.document.byteCount > maxByteCount) {
    throw new UserFacingError(
      `${fileName} is too large. ${label} can be up to ${prettyBytes(maxByteCount)}.`,
    );
  }
  return { ...result.document, format };
}

function getFormat(fileName: string): ImportFile['format'] {
  if (CSV_FILE_NAME.test(fileName)) return 'csv';
  if (ARCHIVE_FILE_NAME.test(fileName)) return 'kitArchive';
  throw new UserFacingError(
    `${fileName} is neither a kit file (.zip) nor a CSV file. To import a spreadsheet, save it as “CSV UTF-8” first.`,
  );
}
