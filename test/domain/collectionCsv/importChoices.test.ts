import {
  applyImportChoices,
  DEFAULT_GRADE_CHOICES,
  type GradeChoices,
  groupUngradedByScale,
} from '@/domain/collectionCsv/importChoices';
import type { NumberedEntry } from '@/domain/collectionCsv/parseCollectionRows';

const ENTRY: NumberedEntry = {
  lineNumber: 2,
  name: 'Robot',
  grade: null,
  scale: '1/144',
  state: null,
  notes: '',
  startedAt: null,
  completedAt: null,
};

function applyChoices(entry: Partial<NumberedEntry>, grades: Partial<GradeChoices> = {}) {
  return applyImportChoices(
    { ...ENTRY, ...entry },
    { grades: { ...DEFAULT_GRADE_CHOICES, ...grades }, state: 'completed' },
  );
}

test('never guesses a grade from the scale', () => {
  expect(applyChoices({}).grade).toBe('Other');
});

test('prefers the grade of a scale to the grade for all', () => {
  expect(applyChoices({}, { fallback: 'MG', byScale: new Map([['1/144', 'HG']]) }).grade).toBe(
    'HG',
  );
});

test('prefers the grade in the file to the grade of a scale', () => {
  expect(applyChoices({ grade: 'RG' }, { byScale: new Map([['1/144', 'HG']]) }).grade).toBe('RG');
});

test('prefers the grade of a selected row to the grade in the file', () => {
  expect(applyChoices({ grade: 'RG' }, { byLineNumber: new Map([[2, 'SD']]) }).grade).toBe('SD');
});

test('prefers the status in the file to the chosen segment', () => {
  expect(applyChoices({ state: 'paused' }).state).toBe('paused');
});

test('groups the entries without a grade, the largest group first', () => {
  const entries = [{ ...ENTRY, scale: null }, ENTRY, ENTRY, { ...ENTRY, grade: 'HG' as const }];

  expect(groupUngradedByScale(entries)).toEqual([
    { scale: '1/144', kitCount: 2 },
    { scale: null, kitCount: 1 },
  ]);
});
