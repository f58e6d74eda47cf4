import { getProgressPercent } from '@/domain/build';
import { createPartIndex } from '@/domain/partIndex';
import {
  type BuildProgress,
  findNextOpenSection,
  findResumeSection,
  getCutQuantity,
  getStateAfterPartUpdate,
} from '@/domain/progress';

import { createKitDefinition } from '../../dev/sampleData/createKitDefinition';

const PART_INDEX = createPartIndex(
  createKitDefinition({ sections: { Head: 'A-1 A-7x2', Arm: 'A-2', Leg: 'A-3' } }),
);
const [HEAD, , LEG] = PART_INDEX.sections;

function markDone(...sectionIds: string[]): BuildProgress {
  return Object.fromEntries(sectionIds.map(id => [id, { state: 'done', parts: {} }]));
}

test.each([
  [0, 0, 0],
  [2, 3, 66],
  [29, 100, 29],
  [199, 200, 99],
])('%i of %i done sections round down to %i%%', (doneCount, totalCount, expectedPercent) => {
  expect(getProgressPercent(doneCount, totalCount)).toBe(expectedPercent);
});

test.each([
  { state: 'not_started', value: true, areAllPartsDone: false, expected: 'gathering' },
  { state: 'gathering', value: true, areAllPartsDone: true, expected: 'done' },
  { state: 'done', value: true, areAllPartsDone: false, expected: 'done' },
  { state: 'done', value: false, areAllPartsDone: false, expected: 'gathering' },
  { state: 'gathering', value: false, areAllPartsDone: false, expected: 'gathering' },
] as const)('setting a checkbox to $value in a $state section gives $expected', row => {
  expect(getStateAfterPartUpdate(row.state, row.value, row.areAllPartsDone)).toBe(row.expected);
});

test('the cut count sums quantities', () => {
  const parts = { 'A-7': { cut: true, cleaned: false } };

  expect(getCutQuantity({ Head: { state: 'gathering', parts } }, HEAD!.entries)).toBe(2);
});

test('runners sort naturally', () => {
  const kit = createKitDefinition({ sections: { Head: 'B-1 A10-1 A2-1 A1-1 A-1' } });

  const labels = createPartIndex(kit).sections[0]?.entries.map(entry => entry.label);

  expect(labels).toEqual(['A-1', 'A1-1', 'A2-1', 'A10-1', 'B-1']);
});

test('Resume opens the current section, even when it is done', () => {
  expect(findResumeSection(PART_INDEX, markDone('Leg'), 'Leg')?.name).toBe('Leg');
});

test('Resume opens the first section that is not done when there is no current one', () => {
  expect(findResumeSection(PART_INDEX, markDone('Head'), null)?.name).toBe('Arm');
});

test('Next skips sections that are done', () => {
  expect(findNextOpenSection(PART_INDEX, markDone('Arm'), HEAD!)?.name).toBe('Leg');
});

test('Next returns from the last section to one that was skipped', () => {
  expect(findNextOpenSection(PART_INDEX, markDone('Head'), LEG!)?.name).toBe('Arm');
});
