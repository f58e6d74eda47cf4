import { createRunnerFormSchema, kitDetailsSchema } from '@/domain/kitDraft/fieldSchemas';
import { addParts, getNumbersUsedElsewhere } from '@/domain/kitDraft/partEdits';
import { putRunner, removeRunner, suggestRunnerCode } from '@/domain/kitDraft/runnerEdits';
import {
  duplicateSection,
  getDuplicateName,
  moveSection,
  suggestSectionNames,
} from '@/domain/kitDraft/sectionEdits';

import { createDraft, outlineDraft } from './draftOutline';

describe('parts', () => {
  test('adding a part again raises its quantity', () => {
    const part = { runnerId: 'A', number: 3, quantity: 2 };

    expect(outlineDraft(addParts(createDraft({ Body: 'A-3' }), 'Body', [part]))).toEqual([
      'Body: A-3x3',
    ]);
  });

  test('a quantity above 99 is refused', () => {
    const part = { runnerId: 'A', number: 3, quantity: 1 };

    expect(() => addParts(createDraft({ Body: 'A-3x99' }), 'Body', [part])).toThrow('up to 99');
  });

  test('only the numbers of the same runner in other sections count as used elsewhere', () => {
    const { sections } = createDraft({ Body: 'A-1', Head: 'A-2 B-3' });

    expect([...getNumbersUsedElsewhere(sections, 'Body', 'A')]).toEqual([2]);
  });
});

describe('sections', () => {
  test.each([
    ['Right Leg', 'Left Leg'],
    ['LEFT ARM', 'RIGHT ARM'],
    ['Wing (R)', 'Wing (L)'],
    ['右脚', '左脚'],
    ['Bright Sword', 'Bright Sword copy'],
  ])('the duplicate of %s is named %s', (name, expected) => {
    expect(getDuplicateName(name)).toBe(expected);
  });

  test('the name of a duplicate stays within 80 characters', () => {
    expect(getDuplicateName('x'.repeat(80))).toHaveLength(80);
  });

  test('a duplicate follows its source, with the same parts', () => {
    const draft = duplicateSection(createDraft({ 'Right Leg': 'A-3', Head: '' }), 'Right Leg');

    expect(outlineDraft(draft)).toEqual(['Right Leg: A-3', 'Left Leg: A-3', 'Head:']);
  });

  test('a section moves to the given index', () => {
    const draft = moveSection(createDraft({ Body: '', Head: '', Waist: '' }), 0, 2);

    expect(outlineDraft(draft)).toEqual(['Head:', 'Waist:', 'Body:']);
  });

  test('a used name is no longer suggested', () => {
    expect(suggestSectionNames(createDraft({ BODY: '' }))).not.toContain('Body');
  });
});

describe('runners', () => {
  const draft = putRunner(createDraft({ Body: 'A-1 B1-2' }), { codeText: 'pc-002', colour: null });

  test('a long code is shortened and kept as the printed code', () => {
    expect(draft.runners.at(-1)).toMatchObject({ code: 'PC', printedCode: 'PC-002' });
  });

  test('a different printed code that shortens alike is numbered', () => {
    const { runners } = putRunner(draft, { codeText: 'PC-001', colour: null });

    expect(runners.map(runner => runner.code)).toEqual(['A', 'B1', 'PC', 'PC1']);
  });

  test('the next unused letter is suggested', () => {
    expect(suggestRunnerCode(draft.runners)).toBe('C');
  });

  test('removing a runner removes its parts', () => {
    expect(outlineDraft(removeRunner(draft, 'A'))).toEqual(['Body: B1-2']);
  });

  test.each([
    [' a ', 'Runner code already used'],
    ['PC 002', 'Runner code already used'],
    ['', 'Enter a runner code'],
    ['A?', 'Use letters and digits, like A or PC1'],
    ['A'.repeat(17), 'A runner code can have up to 16 characters'],
  ])('the code %j is refused', (codeText, message) => {
    const { error } = createRunnerFormSchema(draft.runners).safeParse({ codeText, colour: null });

    expect(error?.issues).toMatchObject([{ path: ['codeText'], message }]);
  });

  test('an edited runner may keep its own code', () => {
    const schema = createRunnerFormSchema(draft.runners, draft.runners[0]);

    expect(schema.safeParse({ codeText: 'a', colour: 'Red' }).success).toBe(true);
  });
});

describe('kit details', () => {
  test('are normalized', () => {
    expect(kitDetailsSchema.parse({ name: ' My  kit ', scale: '1:144' })).toEqual({
      name: 'My kit',
      scale: '1/144',
    });
  });

  test.each([' ', 'x'.repeat(81)])('refuse the name %j', name => {
    expect(kitDetailsSchema.safeParse({ name, scale: '' }).success).toBe(false);
  });
});
