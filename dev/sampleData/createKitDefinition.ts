import { chunk, groupBy, range, uniq, uniqBy } from 'es-toolkit';

import { EMPTY_MANUAL, formatPartLabel, type KitDefinition } from '@/domain/kit';
import { LIMITS } from '@/domain/limits';
import { sumQuantity } from '@/domain/partIndex';

const RUNNER_COLOURS = ['White', 'Blue', 'Red', 'Yellow', 'Dark grey', 'Green'];
const PART_PATTERN = /(\w+)-(\d+)(?:x(\d+))?/g;
const GENERATED_SECTION_SIZE = 25;

export interface KitOutline extends Partial<Omit<KitDefinition, 'sections'>> {
  /** Each section's parts by its name, written as `A-3 B-14x2`. */
  sections?: Record<string, string>;
}

/** Expands an outline. Runner codes, section names and part labels serve as the ids. */
export function createKitDefinition({ sections = {}, ...fields }: KitOutline): KitDefinition {
  const entries = Object.entries(sections).flatMap(([sectionId, text]) =>
    [...text.matchAll(PART_PATTERN)].map(([, runnerId = '', number, quantity]) => ({
      sectionId,
      runnerId,
      number: Number(number),
      partId: formatPartLabel(runnerId, Number(number)),
      quantity: Number(quantity ?? 1),
    })),
  );
  const entriesByPartId = groupBy(entries, entry => entry.partId);
  const runnerCodes = uniq(entries.map(entry => entry.runnerId)).sort();
  return {
    catalogId: null,
    name: 'Example Robot',
    grade: 'HG',
    scale: '1/144',
    runners: runnerCodes.map((code, index) => ({
      id: code,
      code,
      printedCode: null,
      colour: RUNNER_COLOURS[index % RUNNER_COLOURS.length] ?? null,
    })),
    sections: Object.keys(sections).map((name, index) => ({ id: name, name, order: index + 1 })),
    parts: uniqBy(entries, entry => entry.partId).map(({ partId, runnerId, number }) => ({
      id: partId,
      runnerId,
      number,
      quantity: sumQuantity(entriesByPartId[partId] ?? []),
    })),
    sectionParts: entries.map(({ sectionId, partId, quantity }) => ({
      sectionId,
      partId,
      quantity,
    })),
    ...EMPTY_MANUAL,
    ...fields,
  };
}

/** Spreads `partCount` different parts over sections of 25, and over up to 60 runners. */
export function generateSections(partCount: number): Record<string, string> {
  const runnerCount = Math.min(LIMITS.runnerCount, Math.ceil(partCount / GENERATED_SECTION_SIZE));
  const labels = range(partCount).map(index =>
    formatPartLabel(`R${(index % runnerCount) + 1}`, Math.floor(index / runnerCount) + 1),
  );
  return Object.fromEntries(
    chunk(labels, GENERATED_SECTION_SIZE).map((sectionLabels, index) => [
      `Section ${index + 1}`,
      sectionLabels.join(' '),
    ]),
  );
}
