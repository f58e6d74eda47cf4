import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';
import { z } from 'zod';

import { compareNaturally } from '@/domain/compareNaturally';
import { getRequired } from '@/domain/getRequired';
import { GRADES, type KitDefinition, type Runner } from '@/domain/kit';
import { assertKitLimits } from '@/domain/kitLimits';
import { sumQuantity } from '@/domain/partIndex';

/** A part has no id in a draft. Its runner and number identify it. */
const draftPartSchema = z.object({ runnerId: z.string(), number: z.int(), quantity: z.int() });

const draftSectionSchema = z.object({
  id: z.string(),
  name: z.string(),
  parts: z.array(draftPartSchema),
});

const draftPageSchema = z.object({
  imageUri: z.string(),
  thumbnailUri: z.string(),
  width: z.int(),
  height: z.int(),
});

export const kitDraftSchema = z.object({
  kitId: z.string(),
  isNew: z.boolean(),
  /** As typed, like `scale`. Both are validated when the kit is saved. */
  name: z.string(),
  grade: z.enum(GRADES),
  scale: z.string(),
  /** Sorted by code. */
  runners: z.array(
    z.object({
      id: z.string(),
      code: z.string(),
      printedCode: z.string().nullable(),
      colour: z.string().nullable(),
    }),
  ),
  sections: z.array(draftSectionSchema),
  /** The manual photos of a new kit. A stored kit's pages are edited in place. */
  pages: z.array(draftPageSchema),
  /** The text in "Type or paste a list" that has not been added yet. */
  pendingList: z.object({ text: z.string(), sectionId: z.string().optional() }).nullable(),
});

export type KitDraft = z.infer<typeof kitDraftSchema>;
export type DraftSection = z.infer<typeof draftSectionSchema>;
export type DraftPart = z.infer<typeof draftPartSchema>;
export type DraftPage = z.infer<typeof draftPageSchema>;
export type PartKey = Pick<DraftPart, 'runnerId' | 'number'>;

export function createEmptyDraft(name = '', kitId = createId()): KitDraft {
  return {
    kitId,
    isNew: true,
    name,
    grade: 'HG',
    scale: '',
    runners: [],
    sections: [],
    pages: [],
    pendingList: null,
  };
}

export function createDraftFromKit(kitId: string, kit: KitDefinition): KitDraft {
  const partsById = new Map(kit.parts.map(part => [part.id, part]));
  const sectionPartsBySectionId = groupBy(kit.sectionParts, link => link.sectionId);
  return {
    ...createEmptyDraft(kit.name, kitId),
    isNew: false,
    grade: kit.grade,
    scale: kit.scale ?? '',
    runners: sortRunners(kit.runners),
    sections: sortBy(kit.sections, ['order']).map(({ id, name }) => ({
      id,
      name,
      parts: (sectionPartsBySectionId[id] ?? []).map(({ partId, quantity }) => {
        const { runnerId, number } = getRequired(partsById, partId);
        return { runnerId, number, quantity };
      }),
    })),
  };
}

export function sortRunners(runners: readonly Runner[]): Runner[] {
  return [...runners].sort((left, right) => compareNaturally(left.code, right.code));
}

export function formatPartKey({ runnerId, number }: PartKey): string {
  return `${runnerId}/${number}`;
}

export function findSection(draft: KitDraft, sectionId?: string): DraftSection | undefined {
  return draft.sections.find(section => section.id === sectionId);
}

export function getTotalQuantity(sections: readonly { parts: { quantity: number }[] }[]): number {
  return sumBy(sections, section => sumQuantity(section.parts));
}

export function assertDraftWithinLimits({ runners, sections }: KitDraft): void {
  assertKitLimits({
    runnerCount: runners.length,
    sectionCount: sections.length,
    sectionPartCount: sumBy(sections, section => section.parts.length),
  });
}
