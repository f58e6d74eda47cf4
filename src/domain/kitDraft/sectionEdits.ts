import { v7 as createId } from 'uuid';

import { shortenText } from '@/domain/kitFields';
import { LIMITS } from '@/domain/limits';

import type { DraftSection, KitDraft } from './kitDraft';

const COMMON_SECTION_NAMES = [
  'Body',
  'Head',
  'Right Arm',
  'Left Arm',
  'Right Leg',
  'Left Leg',
  'Waist',
  'Backpack',
  'Weapons',
  'Shield',
  'Stand',
];

const SIDE_PAIRS = [
  ['Right', 'Left'],
  ['RIGHT', 'LEFT'],
  ['right', 'left'],
  ['R', 'L'],
  ['右', '左'],
] as const;
const OPPOSITE_SIDES = new Map<string, string>(
  SIDE_PAIRS.flatMap(([right, left]) => [
    [right, left],
    [left, right],
  ]),
);
const WORD = /[A-Za-z]+|[右左]/g;

/** Returns the common names that no section has yet. */
export function suggestSectionNames({ sections }: KitDraft): string[] {
  const usedNames = new Set(sections.map(section => section.name.toUpperCase()));
  return COMMON_SECTION_NAMES.filter(name => !usedNames.has(name.toUpperCase()));
}

export function addSection(draft: KitDraft, name: string, sectionId = createId()): KitDraft {
  return { ...draft, sections: [...draft.sections, { id: sectionId, name, parts: [] }] };
}

export function updateSection(
  draft: KitDraft,
  sectionId: string,
  getChanges: (section: DraftSection) => Partial<DraftSection>,
): KitDraft {
  const sections = draft.sections.map(section =>
    section.id === sectionId ? { ...section, ...getChanges(section) } : section,
  );
  return { ...draft, sections };
}

export function removeSection(draft: KitDraft, sectionId: string): KitDraft {
  return { ...draft, sections: draft.sections.filter(section => section.id !== sectionId) };
}

export function moveSection(draft: KitDraft, fromIndex: number, toIndex: number): KitDraft {
  const sections = [...draft.sections];
  sections.splice(toIndex, 0, ...sections.splice(fromIndex, 1));
  return { ...draft, sections };
}

/** "Right Leg" gives "Left Leg", and a name without a side gives "Head copy". */
export function getDuplicateName(name: string): string {
  const mirroredName = name.replace(WORD, word => OPPOSITE_SIDES.get(word) ?? word);
  const duplicateName = mirroredName === name ? `${name} copy` : mirroredName;
  return shortenText(duplicateName, LIMITS.sectionNameLength);
}

/** Inserts the copy after its source. */
export function duplicateSection(
  draft: KitDraft,
  sectionId: string,
  copyId = createId(),
): KitDraft {
  const sections = draft.sections.flatMap(section =>
    section.id === sectionId
      ? [section, { ...section, id: copyId, name: getDuplicateName(section.name) }]
      : [section],
  );
  return { ...draft, sections };
}
