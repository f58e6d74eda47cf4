import { groupBy } from 'es-toolkit';

import type { Runner } from './kit';
import { type PartEntry, sumQuantity } from './partIndex';

/** One part, with its entry in each of the sections that are listed. */
export interface PartGroup {
  partId: string;
  label: string;
  entries: PartEntry[];
  totalQuantity: number;
}

export interface RunnerGroup {
  runner: Runner;
  entries: PartEntry[];
  parts: PartGroup[];
  totalQuantity: number;
}

/** Groups `entries` in the order of `runners`, and each runner's parts by number. */
export function groupByRunner(
  runners: readonly Runner[],
  entries: readonly PartEntry[],
): RunnerGroup[] {
  const entriesByRunnerId = groupBy(entries, entry => entry.runner.id);
  return runners.flatMap(runner => {
    const runnerEntries = entriesByRunnerId[runner.id];
    if (runnerEntries === undefined) return [];
    return {
      runner,
      entries: runnerEntries,
      parts: groupByPart(runnerEntries),
      totalQuantity: sumQuantity(runnerEntries),
    };
  });
}

function groupByPart(runnerEntries: readonly PartEntry[]): PartGroup[] {
  const parts = new Map<string, PartGroup>();
  for (const entry of [...runnerEntries].sort((left, right) => left.number - right.number)) {
    const { partId, label } = entry;
    const part = parts.get(partId) ?? { partId, label, entries: [], totalQuantity: 0 };
    part.entries.push(entry);
    part.totalQuantity += entry.quantity;
    parts.set(partId, part);
  }
  return [...parts.values()];
}
