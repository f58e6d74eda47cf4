import { sortBy } from 'es-toolkit';

import { getRequired } from '@/domain/getRequired';
import { formatPartLabel, type Runner } from '@/domain/kit';
import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';

import {
  type DraftPart,
  type DraftSection,
  formatPartKey,
  type KitDraft,
  type PartKey,
} from './kitDraft';
import { updateSection } from './sectionEdits';

export interface LabelledPart extends DraftPart {
  label: string;
  runnerColour: string | null;
}

/** Adds each quantity to what the section already has of that part. One always remains. */
export function addParts(
  draft: KitDraft,
  sectionId: string,
  additions: readonly DraftPart[],
): KitDraft {
  return updateSection(draft, sectionId, section => {
    const partsByKey = new Map(section.parts.map(part => [formatPartKey(part), part]));
    for (const { runnerId, number, quantity: addedQuantity } of additions) {
      const key = formatPartKey({ runnerId, number });
      const quantity = Math.max(1, addedQuantity + (partsByKey.get(key)?.quantity ?? 0));
      if (quantity > LIMITS.sectionPartQuantity) {
        throw new UserFacingError(
          `A section can have up to ${LIMITS.sectionPartQuantity} of one part.`,
        );
      }
      partsByKey.set(key, { runnerId, number, quantity });
    }
    return { parts: [...partsByKey.values()] };
  });
}

export function isSamePart(left: PartKey, right: PartKey): boolean {
  return left.runnerId === right.runnerId && left.number === right.number;
}

export function removePart(draft: KitDraft, sectionId: string, partKey: PartKey): KitDraft {
  return updateSection(draft, sectionId, ({ parts }) => ({
    parts: parts.filter(part => !isSamePart(part, partKey)),
  }));
}

/** Returns the numbers of a runner that sections other than `sectionId` use. */
export function getNumbersUsedElsewhere(
  sections: readonly DraftSection[],
  sectionId: string,
  runnerId: string,
): Set<number> {
  const numbers = new Set<number>();
  for (const section of sections) {
    if (section.id === sectionId) continue;
    for (const part of section.parts) {
      if (part.runnerId === runnerId) numbers.add(part.number);
    }
  }
  return numbers;
}

/** Returns `parts` in the order of `runners`, and then by number. */
export function labelParts(
  parts: readonly DraftPart[],
  runners: readonly Runner[],
): LabelledPart[] {
  const runnersById = new Map(runners.map((runner, index) => [runner.id, { ...runner, index }]));
  return sortBy(parts, [part => getRequired(runnersById, part.runnerId).index, 'number']).map(
    part => {
      const { code, colour } = getRequired(runnersById, part.runnerId);
      return { ...part, label: formatPartLabel(code, part.number), runnerColour: colour };
    },
  );
}
