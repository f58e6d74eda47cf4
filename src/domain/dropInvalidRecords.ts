import { uniq } from 'es-toolkit';

import type { Crop, ManualStep, PartList } from './kit';
import { normalizeRunnerCode } from './runnerCodes';

export interface KitRecords<Page> extends PartList {
  pages: Page[];
  steps: ManualStep[];
}

export interface DroppedRecord {
  /** `emptySection` covers a section without parts and the steps that go with it. */
  cause: 'invalid' | 'emptySection';
  /** Names the record and its fault, without a final full stop. */
  description: string;
}

/** Fractions such as 1/3 + 2/3 can exceed 1 once they are rounded. */
const CROP_TOLERANCE = 1e-6;

/** Returns the fault of a record, or false. */
type Check<T> = (record: T) => string | false;

function requireUnique<T>(getKey: (record: T) => string, fault: string): Check<T> {
  const keys = new Set<string>();
  return record => {
    const key = getKey(record);
    if (keys.has(key)) return fault;
    keys.add(key);
    return false;
  };
}

function requireUniqueId(): Check<{ id: string }> {
  return requireUnique(record => record.id, 'repeats an id');
}

function requireReference<T>(
  targets: readonly { id: string }[],
  noun: string,
  getId: (record: T) => string,
): Check<T> {
  const ids = new Set(targets.map(target => target.id));
  return record => !ids.has(getId(record)) && `refers to a missing ${noun} “${getId(record)}”`;
}

function keepValid<T>(
  records: readonly T[],
  dropped: DroppedRecord[],
  describe: (record: T) => string,
  checks: Check<NoInfer<T>>[],
): T[] {
  return records.filter(record => {
    for (const check of checks) {
      const fault = check(record);
      if (!fault) continue;
      dropped.push({ cause: 'invalid', description: `${describe(record)} ${fault}` });
      return false;
    }
    return true;
  });
}

function isInsidePage({ x, y, w, h }: Crop): boolean {
  return x >= 0 && y >= 0 && w > 0 && h > 0 && Math.max(x + w, y + h) <= 1 + CROP_TOLERANCE;
}

function getPairKey(first: string, second: string | number): string {
  return JSON.stringify([first, second]);
}

function keepValidPartList(source: PartList, dropped: DroppedRecord[]): PartList {
  const runners = keepValid(source.runners, dropped, ({ id }) => `Runner “${id}”`, [
    requireUniqueId(),
    requireUnique(runner => normalizeRunnerCode(runner.code), 'repeats a runner code'),
  ]);
  const sections = keepValid(source.sections, dropped, ({ id }) => `Section “${id}”`, [
    requireUniqueId(),
  ]);
  const parts = keepValid(source.parts, dropped, ({ id }) => `Part “${id}”`, [
    requireReference(runners, 'runner', part => part.runnerId),
    requireUniqueId(),
    requireUnique(part => getPairKey(part.runnerId, part.number), 'repeats a number on its runner'),
  ]);
  const sectionParts = keepValid(
    source.sectionParts,
    dropped,
    ({ partId, sectionId }) => `Part “${partId}” in section “${sectionId}”`,
    [
      requireReference(sections, 'section', link => link.sectionId),
      requireReference(parts, 'part', link => link.partId),
      requireUnique(link => getPairKey(link.sectionId, link.partId), 'is listed twice'),
    ],
  );
  return { runners, sections, parts, sectionParts };
}

function keepValidSteps(
  source: KitRecords<{ id: string }>,
  dropped: DroppedRecord[],
): ManualStep[] {
  const steps = keepValid(source.steps, dropped, ({ id }) => `Step “${id}”`, [
    requireReference(source.sections, 'section', step => step.sectionId),
    requireReference(source.pages, 'page', step => step.pageId),
    step => !isInsidePage(step.crop) && 'has a crop outside its page',
    requireUniqueId(),
  ]);
  const linkKeys = new Set(
    source.sectionParts.map(link => getPairKey(link.sectionId, link.partId)),
  );
  return steps.map(step => ({
    ...step,
    partIds: keepValid(uniq(step.partIds), dropped, id => `Part “${id}” in step “${step.id}”`, [
      id => !linkKeys.has(getPairKey(step.sectionId, id)) && 'is not in the step’s section',
    ]),
  }));
}

function dropEmptySections<Page>(
  source: KitRecords<Page>,
  dropped: DroppedRecord[],
): KitRecords<Page> {
  const usedIds = new Set(source.sectionParts.map(link => link.sectionId));
  const descriptions = [
    ...source.sections
      .filter(({ id }) => !usedIds.has(id))
      .map(({ name }) => `Section “${name}” has no parts`),
    ...source.steps
      .filter(({ sectionId }) => !usedIds.has(sectionId))
      .map(({ stepNo }) => `Step ${stepNo} is in a section without parts`),
  ];
  for (const description of descriptions) dropped.push({ cause: 'emptySection', description });
  return {
    ...source,
    sections: source.sections.filter(({ id }) => usedIds.has(id)),
    steps: source.steps.filter(({ sectionId }) => usedIds.has(sectionId)),
  };
}

/**
 * Returns the records that are consistent with each other. Of two that clash, the first stays. A
 * dropped record takes along those that refer to it, except that a step only loses a dropped part.
 */
export function dropInvalidRecords<Page extends { id: string }>(
  source: KitRecords<Page>,
): { records: KitRecords<Page>; dropped: DroppedRecord[] } {
  const dropped: DroppedRecord[] = [];
  const partList = keepValidPartList(source, dropped);
  const pages = keepValid(source.pages, dropped, ({ id }) => `Page “${id}”`, [requireUniqueId()]);
  const steps = keepValidSteps({ ...partList, pages, steps: source.steps }, dropped);
  return { records: dropEmptySections({ ...partList, pages, steps }, dropped), dropped };
}
