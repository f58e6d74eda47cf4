import { range, sortBy, sum, sumBy, uniqBy } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';

import { getRequired } from '@/domain/getRequired';
import { formatPartLabel } from '@/domain/kit';
import { shortenText } from '@/domain/kitFields';
import { assertKitLimits } from '@/domain/kitLimits';
import { LIMITS } from '@/domain/limits';
import { getRunnerKey, indexRunners, type RunnerCodes } from '@/domain/runnerCodes';
import { exceedsByteCount } from '@/domain/table/exceedsByteCount';
import { UserFacingError } from '@/domain/UserFacingError';

import { collectNewRunners } from './collectNewRunners';
import { findPartTable } from './findPartTable';
import { matchRunners, splitJoinedLabel } from './parsePartLabel';
import { createProblem } from './readEntries';
import { readTableSections } from './readTableSections';
import { readTypedSections } from './readTypedSections';
import type {
  AmbiguityAnswers,
  Entry,
  JoinedEntry,
  ParsedPart,
  ParsedPartList,
  PartReference,
  RangeEntry,
  RunnerIndex,
  SourceSection,
} from './types';

export interface PartListOptions {
  /** The runners that the kit already has. */
  runners?: readonly RunnerCodes[];
  answers?: AmbiguityAnswers;
}

interface Resolution {
  runners: RunnerIndex;
  answers: AmbiguityAnswers;
  /** Collects the sections, problems and ambiguities. */
  result: ParsedPartList;
}

function createEmptyResult(): ParsedPartList {
  return {
    refusal: null,
    sections: [],
    newRunners: [],
    ambiguities: [],
    problems: [],
    emptySections: [],
    skippedTitles: [],
  };
}

function addProblem(result: ParsedPartList, lineNumber: number, text: string, cause: string): void {
  result.problems.push({ lineNumber, message: createProblem(lineNumber, text, cause).message });
}

function resolveJoinedEntry(
  { label, lineNumber }: JoinedEntry,
  { runners, answers, result }: Resolution,
): PartReference[] {
  const candidates = matchRunners(splitJoinedLabel(label), runners);
  if (candidates.length === 0) {
    addProblem(result, lineNumber, label, 'fits no runner of this kit. Write it like B1-17.');
  }
  if (candidates.length <= 1) return candidates;
  const answer = candidates.find(({ runnerCode }) => runnerCode === answers[label]);
  if (answer) return [answer];
  result.ambiguities.push({ label, lineNumber, candidates });
  return [];
}

function expandRange(entry: RangeEntry, runners: RunnerIndex): PartReference[] {
  const runnerCode = getRequired(runners, getRunnerKey(entry.runnerText)).code;
  return range(entry.firstNumber, entry.lastNumber + 1).map(number => ({ runnerCode, number }));
}

function resolveParts(entries: readonly Entry[], resolution: Resolution): ParsedPart[] {
  const { runners, result } = resolution;
  const partsByLabel = new Map<string, ParsedPart>();
  for (const entry of entries) {
    if (entry.kind === 'problem') {
      result.problems.push({ lineNumber: entry.lineNumber, message: entry.message });
      continue;
    }
    const references =
      entry.kind === 'joined' ? resolveJoinedEntry(entry, resolution) : expandRange(entry, runners);
    for (const reference of references) {
      const label = formatPartLabel(reference.runnerCode, reference.number);
      const quantity = entry.quantity + (partsByLabel.get(label)?.quantity ?? 0);
      if (quantity <= LIMITS.sectionPartQuantity) {
        partsByLabel.set(label, { ...reference, quantity });
      } else {
        const cause = `adds up to more than ${LIMITS.sectionPartQuantity} in this section.`;
        addProblem(result, entry.lineNumber, label, cause);
      }
    }
  }
  return [...partsByLabel.values()];
}

function addSection({ name, lineNumber, entries }: SourceSection, resolution: Resolution): void {
  const { result } = resolution;
  if (name !== null && entries.length === 0) result.emptySections.push({ name, lineNumber });
  const parts = resolveParts(entries, resolution);
  if (parts.length === 0) return;
  const shortName = name && shortenText(name, LIMITS.sectionNameLength);
  if (name && shortName !== name) {
    addProblem(result, lineNumber, name, `is shortened to ${LIMITS.sectionNameLength} characters.`);
  }
  result.sections.push({ name: shortName, parts });
}

function countParts(entry: Entry): number {
  if (entry.kind === 'problem') return 0;
  return entry.kind === 'range' ? entry.lastNumber - entry.firstNumber + 1 : 1;
}

function checkLimits(sections: readonly SourceSection[]): void {
  const partCounts = sections.map(({ entries }) => sumBy(entries, countParts));
  const newSections = sections.filter(({ name }, index) => name !== null && partCounts[index]);
  assertKitLimits({ sectionCount: newSections.length, sectionPartCount: sum(partCounts) });
}

function parseWithinLimits(text: string, options: PartListOptions): ParsedPartList {
  const { runners: kitRunners = [], answers = {} } = options;
  if (exceedsByteCount(text, LIMITS.partListByteCount)) {
    throw new UserFacingError(`A part list can be up to ${prettyBytes(LIMITS.partListByteCount)}.`);
  }
  const kitRunnerIndex = indexRunners(kitRunners);
  const table = findPartTable(text);
  const sections = table
    ? readTableSections(table, kitRunnerIndex)
    : readTypedSections(text, kitRunnerIndex);
  checkLimits(sections);

  const newRunners = collectNewRunners(
    sections.flatMap(({ entries }) => entries),
    kitRunners,
  );
  const runners = indexRunners([...kitRunners, ...newRunners]);
  const result = createEmptyResult();
  for (const section of sections) addSection(section, { runners, answers, result });
  return {
    ...result,
    newRunners,
    ambiguities: uniqBy(result.ambiguities, ({ label }) => label),
    problems: sortBy(result.problems, ['lineNumber']),
    skippedTitles: table?.titleRows.map(row => row.cells.filter(Boolean).join(', ')) ?? [],
  };
}

/**
 * Reads a typed list, pasted spreadsheet rows or CSV text. Input past a limit gives a `refusal`
 * instead of an exception, because the preview calls this while it renders.
 */
export function parsePartList(text: string, options: PartListOptions = {}): ParsedPartList {
  try {
    return parseWithinLimits(text, options);
  } catch (error) {
    if (error instanceof UserFacingError) return { ...createEmptyResult(), refusal: error.message };
    throw error;
  }
}
