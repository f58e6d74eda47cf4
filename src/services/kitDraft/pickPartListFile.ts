import prettyBytes from 'pretty-bytes';

import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';
import { readCsvText } from '@/services/readCsvText';
import type { Services } from '@/services/Services';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';

/** Resolves with the text of the picked file, or with null when the builder cancels. */
export function pickPartListFile(services: Services): Promise<string | null> {
  return withTemporaryDirectory(services, async targetDirectory => {
    const maxByteCount = LIMITS.partListByteCount;
    const result = await services.documentPicker.pickDocument({
      types: ['csv'],
      maxByteCount,
      targetDirectory,
    });
    if (result.status === 'cancelled') return null;
    if (result.status === 'too_large') {
      throw new UserFacingError(
        `${result.fileName} is too large. A part list can be up to ${prettyBytes(maxByteCount)}.`,
      );
    }
    return readCsvText(services, result.document.path);
  });
}
