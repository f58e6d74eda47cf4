import { v4 as createUuid } from 'uuid';

const EXTENSION_PATTERN = /\.[a-z0-9]+$/i;

/**
 * Returns a unique path in `targetDirectory`. Only the extension of `fileName` is kept, because
 * another app supplies the name, and it may repeat or contain separators.
 */
export function createPickedFilePath(targetDirectory: string, fileName: string): string {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0].toLowerCase() ?? '';
  return `${targetDirectory}/${createUuid()}${extension}`;
}
