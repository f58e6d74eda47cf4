import { v7 as createId } from 'uuid';

import { getRequired } from '@/domain/getRequired';
import { parsePartList } from '@/domain/partList/parsePartList';
import type { AmbiguityAnswers, ParsedPartList } from '@/domain/partList/types';
import { UserFacingError } from '@/domain/UserFacingError';

import {
  assertDraftWithinLimits,
  type DraftSection,
  findSection,
  type KitDraft,
  sortRunners,
} from './kitDraft';
import { addParts } from './partEdits';
import { addSection } from './sectionEdits';

export interface ListImportOptions {
  /** Receives the parts that the text puts in no section. */
  sectionId?: string;
  answers?: AmbiguityAnswers;
}

/** What adding a typed or pasted list does, for the preview and for "Add parts" alike. */
export interface ListImportPlan extends Omit<ParsedPartList, 'sections'> {
  /** Each section that receives parts, with only the added parts. */
  additions: (DraftSection & { isNew: boolean })[];
  /** The draft with the additions. */
  result: KitDraft;
}

/** A named section fills the open section or an empty one of that name, and is new otherwise. */
function findTarget(
  draft: KitDraft,
  name: string | null,
  openSectionId: string | undefined,
): DraftSection | undefined {
  const openSection = findSection(draft, openSectionId);
  if (name === null) return openSection;
  const hasName = (section: DraftSection): boolean =>
    section.name.toUpperCase() === name.toUpperCase();
  if (openSection && hasName(openSection)) return openSection;
  return draft.sections.find(section => section.parts.length === 0 && hasName(section));
}

function applyList(
  draft: KitDraft,
  { sections, newRunners }: ParsedPartList,
  openSectionId: string | undefined,
): Pick<ListImportPlan, 'additions' | 'result'> {
  const runners = sortRunners([
    ...draft.runners,
    ...newRunners.map(codes => ({ id: createId(), ...codes, colour: null })),
  ]);
  const runnerIdsByCode = new Map(runners.map(runner => [runner.code, runner.id]));
  const additions: ListImportPlan['additions'] = [];
  let result = { ...draft, runners };
  for (const section of sections) {
    const isOpenSectionFilled = additions.some(({ id }) => id === openSectionId);
    const target = findTarget(
      result,
      section.name,
      isOpenSectionFilled ? undefined : openSectionId,
    );
    const id = target?.id ?? createId();
    const name = target?.name ?? section.name ?? `Section ${result.sections.length + 1}`;
    const parts = section.parts.map(({ runnerCode, number, quantity }) => ({
      runnerId: getRequired(runnerIdsByCode, runnerCode),
      number,
      quantity,
    }));
    result = addParts(target ? result : addSection(result, name, id), id, parts);
    additions.push({ id, name, parts, isNew: target === undefined });
  }
  assertDraftWithinLimits(result);
  return { additions, result };
}

/** A list that would take the kit past a limit gives a `refusal` and no additions. */
export function planListImport(
  draft: KitDraft,
  text: string,
  { sectionId, answers }: ListImportOptions = {},
): ListImportPlan {
  const parsedList = parsePartList(text, { runners: draft.runners, answers });
  const { sections, ...report } = parsedList;
  try {
    return { ...report, ...applyList(draft, parsedList, sectionId) };
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    return { ...report, refusal: error.message, newRunners: [], additions: [], result: draft };
  }
}
