import { groupBy, uniqBy } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { getRequired } from '@/domain/getRequired';
import { EMPTY_PART_LIST, type Kit, type Part, type PartList } from '@/domain/kit';
import { sumQuantity } from '@/domain/partIndex';
import { getRunnerKey } from '@/domain/runnerCodes';
import { UserFacingError } from '@/domain/UserFacingError';

import { DUPLICATE_RUNNER_MESSAGE, kitDetailsSchema } from './fieldSchemas';
import { assertDraftWithinLimits, formatPartKey, type KitDraft } from './kitDraft';

export type KitFields = Pick<Kit, 'name' | 'grade' | 'scale'>;

/** Validates the whole draft, and returns the kit's own fields as they are stored. */
export function validateDraft(draft: KitDraft): KitFields {
  const { data, error } = kitDetailsSchema.safeParse(draft);
  if (error) throw new UserFacingError(error.issues.map(issue => issue.message).join('\n'));
  if (uniqBy(draft.runners, runner => getRunnerKey(runner.code)).length < draft.runners.length) {
    throw new UserFacingError(DUPLICATE_RUNNER_MESSAGE);
  }
  assertDraftWithinLimits(draft);
  return { name: data.name, grade: draft.grade, scale: data.scale || null };
}

/**
 * A stored part keeps its id. It also keeps its quantity while its use is unchanged, and stays if
 * no section ever used it, because a catalog kit can list spare parts.
 */
function convertParts(draft: KitDraft, stored: PartList): Map<string, Part> {
  const storedLinksByPartId = groupBy(stored.sectionParts, link => link.partId);
  const storedPartsByKey = new Map(stored.parts.map(part => [formatPartKey(part), part]));
  const runnerIds = new Set(draft.runners.map(runner => runner.id));
  const spareParts = stored.parts.filter(
    part => runnerIds.has(part.runnerId) && !storedLinksByPartId[part.id],
  );
  const partsByKey = new Map(spareParts.map(part => [formatPartKey(part), part]));

  const uses = draft.sections.flatMap(section => section.parts);
  const usesByKey = groupBy(uses, formatPartKey);
  for (const { runnerId, number } of uniqBy(uses, formatPartKey)) {
    const key = formatPartKey({ runnerId, number });
    const quantity = sumQuantity(usesByKey[key] ?? []);
    const storedPart = storedPartsByKey.get(key);
    const isUnchanged =
      storedPart && sumQuantity(storedLinksByPartId[storedPart.id] ?? []) === quantity;
    const id = storedPart?.id ?? createId();
    partsByKey.set(key, isUnchanged ? storedPart : { id, runnerId, number, quantity });
  }
  return partsByKey;
}

export function convertDraftToPartList(draft: KitDraft, stored = EMPTY_PART_LIST): PartList {
  const partsByKey = convertParts(draft, stored);
  return {
    runners: draft.runners,
    sections: draft.sections.map(({ id, name }, index) => ({ id, name, order: index + 1 })),
    parts: [...partsByKey.values()],
    sectionParts: draft.sections.flatMap(section =>
      section.parts.map(part => ({
        sectionId: section.id,
        partId: getRequired(partsByKey, formatPartKey(part)).id,
        quantity: part.quantity,
      })),
    ),
  };
}
