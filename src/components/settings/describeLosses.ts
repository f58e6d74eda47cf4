import { formatCount } from '@/domain/formatText';
import type { RestoreLosses } from '@/services/backup/restorePreview';

/** Returns null when a restore loses nothing that can be detected. */
export function describeLosses({
  newerKitNames,
  absentKitNames,
  draftCount,
}: RestoreLosses): string | null {
  const sentences = [
    newerKitNames.length > 0 &&
      `This phone has newer progress on ${formatNames(newerKitNames)}, which will be lost.`,
    absentKitNames.length > 0 &&
      `The backup doesn’t have ${formatNames(absentKitNames)}, which will be removed.`,
    draftCount > 0 && `${formatCount(draftCount, 'unsaved kit draft')} will be discarded.`,
  ].filter(Boolean);
  return sentences.length > 0 ? sentences.join(' ') : null;
}

function formatNames([firstName = '', ...otherNames]: readonly string[]): string {
  return otherNames.length > 0
    ? `${firstName} and ${formatCount(otherNames.length, 'other kit')}`
    : firstName;
}
