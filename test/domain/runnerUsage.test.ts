import { createPartIndex } from '@/domain/partIndex';
import type { BuildProgress } from '@/domain/progress';
import { groupKitByRunner } from '@/domain/runnerGroups';
import { getCutState, isRunnerNeeded } from '@/domain/runnerUsage';

import { createKitDefinition } from '../../dev/sampleData/createKitDefinition';

const kit = createKitDefinition({ sections: { Right: 'A-1', Left: 'A-1' } });
const group = groupKitByRunner(createPartIndex(kit))[0]!;

const CUT = { state: 'gathering', parts: { 'A-1': { cut: true, cleaned: false } } } as const;
const ONLY_CLEANED = {
  state: 'gathering',
  parts: { 'A-1': { cut: false, cleaned: true } },
} as const;
const MARKED_DONE = { state: 'done', parts: {} } as const;

test.each<[string, BuildProgress, string]>([
  ['no tick', {}, 'uncut'],
  ['only a cleaned tick', { Right: ONLY_CLEANED }, 'uncut'],
  ['one of two sections cut', { Right: CUT }, 'partlyCut'],
  ['both sections cut', { Right: CUT, Left: CUT }, 'cut'],
  ['one section cut and one marked done', { Right: CUT, Left: MARKED_DONE }, 'cut'],
])('the cut state of a part with %s', (_description, progress, expected) => {
  expect(getCutState(progress, group.parts[0]!)).toBe(expected);
});

test('a runner is needed while one section still has a part on it', () => {
  expect(isRunnerNeeded({ Right: CUT }, 'in_progress', group)).toBe(true);
});

test('a runner is not needed once its sections are marked done without ticks', () => {
  const progress = { Right: MARKED_DONE, Left: MARKED_DONE };

  expect(isRunnerNeeded(progress, 'in_progress', group)).toBe(false);
});

test('a completed build needs no runner', () => {
  expect(isRunnerNeeded({}, 'completed', group)).toBe(false);
});
