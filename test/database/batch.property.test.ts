import fc from 'fast-check';

import {
  getBuildProgress,
  setSectionDone,
  updatePartProgress,
} from '@/database/repositories/progressRepository';
import type { Database } from '@/database/schema';
import type { PartEntry } from '@/domain/partIndex';
import { getPartProgress, getSectionProgress, type PartFlag } from '@/domain/progress';
import { createFlagUpdate, createToggleUpdate } from '@/domain/progressUpdates';
import { groupByRunner } from '@/domain/runnerGroups';

import { seedBuild, type SeededBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices } from '../support/createTestServices';

const SECTION_NAMES = ['Head', 'Right Leg', 'Left Leg'];
const LABELS = ['A-1', 'A-2', 'B-1'];

const sectionNamesArbitrary = fc.subarray(SECTION_NAMES, { minLength: 1 });
const partsArbitrary = fc.subarray(LABELS, { minLength: 1 }).map(labels => labels.join(' '));
const kitArbitrary = fc.record(
  Object.fromEntries(SECTION_NAMES.map(name => [name, partsArbitrary])),
);

const toggleArbitrary = fc.record({
  type: fc.constant('toggle' as const),
  sectionNames: sectionNamesArbitrary,
  label: fc.constantFrom(...LABELS),
  flag: fc.constantFrom<PartFlag>('cut', 'cleaned'),
});
const markArbitrary = fc.record({
  type: fc.constantFrom('markAllCut' as const, 'markSectionsDone' as const),
  sectionNames: sectionNamesArbitrary,
});
const actionArbitrary = fc.oneof({ arbitrary: toggleArbitrary, weight: 4 }, markArbitrary);
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function getEntries({ partIndex }: SeededBuild, sectionNames: string[]) {
  return partIndex.sections
    .filter(section => sectionNames.includes(section.name))
    .flatMap(section => section.entries);
}

/** Applies `action` as Batch does: one update for a row that spans the sections. */
async function applyInBatch(database: Database, build: SeededBuild, action: Action) {
  const progress = await getBuildProgress(database, build.buildId);
  const entries = getEntries(build, action.sectionNames);
  const rows = groupByRunner(build.partIndex.runners, entries).flatMap(group => group.parts);
  const update =
    action.type === 'toggle'
      ? createToggleUpdate(
          progress,
          rows.find(row => row.label === action.label)?.entries ?? [],
          action.flag,
        )
      : createFlagUpdate(progress, { targets: entries, flag: 'cut', value: true });
  if (update.targets.length > 0) await updatePartProgress(database, build.buildId, update);
}

/** Applies `action` as a builder does without Batch: one checkbox of one section at a time. */
async function applyInEachSection(database: Database, build: SeededBuild, action: Action) {
  const progress = await getBuildProgress(database, build.buildId);
  const flag = action.type === 'toggle' ? action.flag : 'cut';
  const isChecked = (entry: PartEntry) => getPartProgress(progress, entry)[flag];
  const entries = getEntries(build, action.sectionNames).filter(
    entry => action.type !== 'toggle' || entry.label === action.label,
  );
  const value = action.type !== 'toggle' || !entries.every(isChecked);
  for (const entry of entries.filter(candidate => isChecked(candidate) !== value)) {
    await updatePartProgress(database, build.buildId, { targets: [entry], flag, value });
  }
}

/** Returns the stored progress without ids, so that two builds can be compared. */
async function runActions(
  database: Database,
  sections: Record<string, string>,
  actions: Action[],
  applyAction: typeof applyInBatch,
) {
  const build = await seedBuild(database, { sections, state: 'in_progress' });
  for (const action of actions) {
    if (action.type === 'markSectionsDone') {
      for (const name of action.sectionNames) {
        await setSectionDone(database, build.buildId, build.getSectionId(name), true);
      }
    } else {
      await applyAction(database, build, action);
    }
  }
  const progress = await getBuildProgress(database, build.buildId);
  return build.partIndex.sections.map(({ id, entries }) => ({
    state: getSectionProgress(progress, id).state,
    parts: entries.map(entry => getPartProgress(progress, entry)),
  }));
}

test('ticking in a batch equals ticking in each section', async () => {
  const { database } = await createTestServices();

  await fc.assert(
    fc.asyncProperty(
      kitArbitrary,
      fc.array(actionArbitrary, { maxLength: 20, size: 'max' }),
      async (sections, actions) => {
        const expected = await runActions(database, sections, actions, applyInEachSection);
        expect(await runActions(database, sections, actions, applyInBatch)).toEqual(expected);
      },
    ),
  );
});
