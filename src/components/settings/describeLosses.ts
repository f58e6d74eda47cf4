import { formatCount } from '@/domain/formatText';
import type { RestoreLosses } from '@/services/backup/restorePreview';

const MAX_LISTED_NAME_COUNT = 2;

/** Returns null when a restore loses nothing that can be detected. */
export function describeLosses({
  newerKitNames,
  absentKitNames,
  draftCount,
}: RestoreLosses): string | null {
  const sentences = [
    newerKitNames.length > 0 && `This phone has newer progress on ${formatNames(newerKitNames)}.`,
    absentKitNames.length > 0 && `The backup doesn’t have ${formatNames(absentKitNames)}.`,
    draftCount > 0 && `The kit editor holds ${formatCount(draftCount, 'unsaved draft')}.`,
  ].filter(Boolean);
  return sentences.length > 0 ? `${sentences.join(' ')} Restoring removes this.` : null;
}

function formatNames(names: readonly string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT);
  const otherCount = names.length - listedNames.length;
  return otherCount > 0
    ? `${listedNames.join(', ')} and ${formatCount(otherCount, 'other kit')}`
    : listedNames.join(' and ');
}
