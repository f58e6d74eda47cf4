import type { PartIndex } from '@/domain/partIndex';
import type { PartProgressUpdate } from '@/domain/progress';

/** An endless sequence that cuts and cleans every part, then unticks them all, and repeats. */
export function getTick({ sections }: PartIndex, tickIndex: number): PartProgressUpdate {
  const entries = sections.flatMap(section => section.entries);
  const checkboxCount = entries.length * 2;
  const checkboxIndex = tickIndex % checkboxCount;
  return {
    targets: [entries[Math.floor(checkboxIndex / 2)]!],
    flag: checkboxIndex % 2 === 0 ? 'cut' : 'cleaned',
    value: Math.floor(tickIndex / checkboxCount) % 2 === 0,
  };
}
