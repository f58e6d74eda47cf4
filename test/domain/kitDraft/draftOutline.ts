import { createDraftFromKit, type KitDraft } from '@/domain/kitDraft/kitDraft';
import { labelParts } from '@/domain/kitDraft/partEdits';

import { createKitDefinition } from '../../../dev/sampleData/createKitDefinition';

/** Section names and runner codes serve as the ids. */
export function createDraft(sections: Record<string, string> = {}) {
  return createDraftFromKit('kit', createKitDefinition({ sections }));
}

/** Returns one line for each section, such as `Body: A-3 B-14x2`. */
export function outlineDraft({ sections, runners }: KitDraft) {
  return sections.map(({ name, parts }) => {
    const labels = labelParts(parts, runners).map(({ label, quantity }) =>
      quantity > 1 ? `${label}x${quantity}` : label,
    );
    return [`${name}:`, ...labels].join(' ');
  });
}
