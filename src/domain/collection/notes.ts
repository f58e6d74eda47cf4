import { formatCount } from '@/domain/formatText';
import { LIMITS } from '@/domain/limits';

/** Says why `notes` cannot be stored, or returns null if they can. */
export function getNotesError(notes: string): string | null {
  const excessLength = notes.length - LIMITS.noteLength;
  if (excessLength <= 0) return null;
  const excess = formatCount(excessLength, 'character');
  return `Notes can have up to ${LIMITS.noteLength} characters. Remove ${excess} to save them.`;
}
