import { range } from 'es-toolkit';

import { planListImport } from '@/domain/kitDraft/planListImport';

import { generateSections } from '../../../dev/sampleData/createKitDefinition';
import { createDraft, outlineDraft } from './draftOutline';

function importList(sections: Record<string, string>, text: string, sectionId?: string) {
  return outlineDraft(planListImport(createDraft(sections), text, { sectionId }).result);
}

test('parts without a section go to the open section', () => {
  expect(importList({ Body: 'A-1' }, 'A-1 B-2', 'Body')).toEqual(['Body: A-1x2 B-2']);
});

test('parts without a section make a new one when none is open', () => {
  expect(importList({ Body: 'A-1' }, 'A-2')).toEqual(['Body: A-1', 'Section 2: A-2']);
});

test('a named section fills an empty section of that name', () => {
  expect(importList({ Body: '', Head: '' }, 'HEAD: A-1')).toEqual(['Body:', 'Head: A-1']);
});

test('a named section is added beside a filled section of that name', () => {
  expect(importList({ Gun: 'A-1' }, 'Gun: A-2')).toEqual(['Gun: A-1', 'Gun: A-2']);
});

test('a section named like the open section adds to it', () => {
  expect(importList({ Gun: 'A-1' }, 'Gun: A-2', 'Gun')).toEqual(['Gun: A-1 A-2']);
});

test('the sections that the kit has count towards the limit', () => {
  const plan = planListImport(createDraft(generateSections(5_000)), 'Head: R1-1');

  expect(plan).toMatchObject({ refusal: expect.stringContaining('200 sections'), additions: [] });
});

test('the parts that the kit has count towards the limit', () => {
  const text = range(200)
    .map(index => `Step ${index}: A: 1-99`)
    .join('\n');
  const { result } = planListImport(createDraft(), text);
  const sectionId = result.sections[0]?.id;

  const plan = planListImport(result, 'B: 1-99 C: 1-99 D: 1-3', { sectionId });

  expect(plan.refusal).toContain('20000 parts');
});
