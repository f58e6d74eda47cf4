import { UserFacingError } from '@/domain/UserFacingError';
import { TextEncodingError } from '@/platform/FileStore';

import type { Services } from './Services';

/** UTF-16 without a byte order mark is valid UTF-8, with a zero beside each Latin letter. */
const UTF_16_START = /^.?\0/s;
const ENCODING_MESSAGE =
  'This file isn’t saved as UTF-8. In Excel, choose Save As and then “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.';

/** Reads a picked file, and throws a `UserFacingError` for any encoding but UTF-8. */
export async function readCsvText({ fileStore }: Services, path: string): Promise<string> {
  const text = await fileStore.readText(path).catch(cause => {
    throw cause instanceof TextEncodingError
      ? new UserFacingError(ENCODING_MESSAGE, { cause })
      : cause;
  });
  if (UTF_16_START.test(text)) throw new UserFacingError(ENCODING_MESSAGE);
  return text;
}
