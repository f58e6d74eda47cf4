import { groupBy, sumBy, uniq } from 'es-toolkit';

import { compareNaturally } from './compareNaturally';
import { getRequired } from './getRequired';
import { formatPartLabel, type PartList, type Runner, type Section, type SectionPart } from './kit';

/** A SectionPart with its runner and label resolved. */
export interface PartEntry extends SectionPart {
  sectionName: string;
  runner: Runner;
  number: number;
  label: string;
}

export interface IndexedSection extends Section {
  /** Counts from 1 without gaps, unlike `order`. */
  sectionNo: number;
  /** Sorted by runner code, then by number. */
  entries: PartEntry[];
  runners: Runner[];
  totalQuantity: number;
}

/** A part list arranged for look-up. */
export interface PartIndex {
  /** Sorted by code. */
  runners: Runner[];
  sections: IndexedSection[];
  sectionsById: ReadonlyMap<string, IndexedSection>;
  /** Each part's entries, in section order. */
  entriesByPartId: Readonly<Record<string, PartEntry[]>>;
}

export function createPartIndex(partList: PartList): PartIndex {
  const runners = [...partList.runners].sort((left, right) =>
    compareNaturally(left.code, right.code),
  );
  const runnerIndexes = new Map(runners.map((runner, index) => [runner, index]));
  const runnersById = new Map(runners.map(runner => [runner.id, runner]));
  const partsById = new Map(partList.parts.map(part => [part.id, part]));
  const sectionPartsBySectionId = groupBy(partList.sectionParts, link => link.sectionId);

  function createEntry(
    { sectionId, partId, quantity }: SectionPart,
    sectionName: string,
  ): PartEntry {
    const { runnerId, number } = getRequired(partsById, partId);
    const runner = getRequired(runnersById, runnerId);
    const label = formatPartLabel(runner.code, number);
    return { sectionId, partId, quantity, sectionName, runner, number, label };
  }

  function compareEntries(left: PartEntry, right: PartEntry): number {
    const runnerDifference =
      getRequired(runnerIndexes, left.runner) - getRequired(runnerIndexes, right.runner);
    return runnerDifference || left.number - right.number;
  }

  const sections = [...partList.sections]
    .sort((left, right) => left.order - right.order)
    .map((section, index): IndexedSection => {
      const entries = (sectionPartsBySectionId[section.id] ?? [])
        .map(sectionPart => createEntry(sectionPart, section.name))
        .sort(compareEntries);
      return {
        ...section,
        sectionNo: index + 1,
        entries,
        runners: uniq(entries.map(entry => entry.runner)),
        totalQuantity: sumQuantity(entries),
      };
    });

  return {
    runners,
    sections,
    sectionsById: new Map(sections.map(section => [section.id, section])),
    entriesByPartId: groupBy(listEntries(sections), entry => entry.partId),
  };
}

export function listEntries(sections: readonly IndexedSection[]): PartEntry[] {
  return sections.flatMap(section => section.entries);
}

export function sumQuantity(records: readonly { quantity: number }[]): number {
  return sumBy(records, record => record.quantity);
}
