import { groupBy } from 'es-toolkit';

import type { Runner } from './kit';
import { listEntries, type PartEntry, type PartIndex, sumQuantity } from './partIndex';

/** One part, with its entry in each of the sections that are listed. */
export interface PartGroup extends Pick<PartEntry, 'partId' | 'label' | 'runner' | 'number'> {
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
  return createRunnerGroups(runners, entries).filter(group => group.entries.length > 0);
}

/** Groups the whole kit. A runner that no section uses has a group without parts. */
export function groupKitByRunner({ runners, sections }: PartIndex): RunnerGroup[] {
  return createRunnerGroups(runners, listEntries(sections));
}

function createRunnerGroups(
  runners: readonly Runner[],
  entries: readonly PartEntry[],
): RunnerGroup[] {
  const entriesByRunnerId = groupBy(entries, entry => entry.runner.id);
  return runners.map(runner => {
    const runnerEntries = entriesByRunnerId[runner.id] ?? [];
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
  for (const entry of runnerEntries) {
    const { partId, label, runner, number } = entry;
    const part = parts.get(partId) ?? {
      partId,
      label,
      runner,
      number,
      entries: [],
      totalQuantity: 0,
    };
    part.entries.push(entry);
    part.totalQuantity += entry.quantity;
    parts.set(partId, part);
  }
  return [...parts.values()].sort((left, right) => left.number - right.number);
}
