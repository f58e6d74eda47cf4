import fc from 'fast-check';

import {
  applyBuildAction,
  getBuild,
  recordBuildActivity,
} from '@/database/repositories/buildRepository';
import {
  getBuildProgress,
  resetProgress,
  setSectionDone,
  updatePartProgress,
} from '@/database/repositories/progressRepository';
import { getBuildSummary } from '@/database/repositories/summaryRepository';
import type { Database } from '@/database/schema';
import type { BuildAction } from '@/domain/build';
import type { PartIndex } from '@/domain/partIndex';
import {
  applyPartProgressUpdate,
  type BuildProgress,
  getPartProgress,
  getSectionProgress,
  type PartFlag,
} from '@/domain/progress';

import { seedBuild, type SeededBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices } from '../support/createTestServices';
import { BuildModel, FLAGS, PART_LABELS, SECTION_NAMES, type SectionName } from './BuildModel';

type System = SeededBuild & { database: Database };

/** `apply` returns whether the specification allows the action, and `run` must agree. */
function createCommand(
  description: string,
  apply: (model: BuildModel) => boolean,
  run: (system: System) => Promise<void>,
): fc.AsyncCommand<BuildModel, System> {
  return {
    check: () => true,
    toString: () => description,
    async run(model, system) {
      const [result] = await Promise.allSettled([run(system)]);
      expect(result.status).toBe(apply(model) ? 'fulfilled' : 'rejected');
      expect(await readSnapshot(system)).toEqual(model.getSnapshot());
    },
  };
}

async function readSnapshot({ database, buildId, partIndex }: System) {
  const build = await getBuild(database, buildId);
  const progress = await getBuildProgress(database, buildId);
  return {
    state: build.state,
    hasStartDate: build.startedAt !== null,
    hasCompletionDate: build.completedAt !== null,
    currentSection: partIndex.sections.find(({ id }) => id === build.currentSectionId)?.name,
    doneSectionCount: (await getBuildSummary(database, buildId)).doneSectionCount,
    sections: describeSections(partIndex, progress),
  };
}

function describeSections(partIndex: PartIndex, progress: BuildProgress) {
  return partIndex.sections.map(({ id, entries }) => ({
    state: getSectionProgress(progress, id).state,
    parts: entries.map(entry => getPartProgress(progress, entry)),
  }));
}

const sectionName = fc.constantFrom(...SECTION_NAMES);
const buildAction = fc.constantFrom<BuildAction>('start', 'pause', 'resume', 'complete', 'reopen');
const tick = sectionName.chain(section =>
  fc.record({
    section: fc.constant(section),
    labels: fc.subarray([...PART_LABELS[section]], { minLength: 1 }),
    flag: fc.constantFrom(...FLAGS),
    value: fc.constantFrom(true, true, true, false),
  }),
);

type Tick = { section: SectionName; labels: string[]; flag: PartFlag; value: boolean };

function toUpdate({ getEntry }: SeededBuild, { section, labels, flag, value }: Tick) {
  return { targets: labels.map(label => getEntry(section, label)), flag, value };
}

const tickCommand = tick.map(change =>
  createCommand(
    JSON.stringify(change),
    model => model.setFlags(change.section, change.labels, change.flag, change.value),
    system => updatePartProgress(system.database, system.buildId, toUpdate(system, change)),
  ),
);

const COMMANDS = [
  tickCommand,
  tickCommand,
  tickCommand,
  buildAction.map(action =>
    createCommand(
      action,
      model => model.applyAction(action),
      ({ database, buildId }) => applyBuildAction(database, buildId, action),
    ),
  ),
  sectionName.map(section =>
    createCommand(
      `open ${section}`,
      model => model.openSection(section),
      system => recordBuildActivity(system.database, system.buildId, system.getSectionId(section)),
    ),
  ),
  sectionName.map(section =>
    createCommand(
      `mark ${section} done`,
      model => model.markDone(section),
      system => setSectionDone(system.database, system.buildId, system.getSectionId(section), true),
    ),
  ),
  fc.constant(
    createCommand(
      'reset',
      model => model.reset(),
      ({ database, buildId }) => resetProgress(database, buildId),
    ),
  ),
];

const SECTIONS = Object.fromEntries(SECTION_NAMES.map(name => [name, PART_LABELS[name].join(' ')]));

test('random action sequences follow the rules of the specification', async () => {
  const { database } = await createTestServices();
  const initialState = fc.constantFrom('backlog' as const, 'in_progress' as const);

  await fc.assert(
    fc.asyncProperty(
      initialState,
      fc.commands(COMMANDS, { size: '+1' }),
      async (state, commands) => {
        const real = { database, ...(await seedBuild(database, { sections: SECTIONS, state })) };
        await fc.asyncModelRun(() => ({ model: new BuildModel(state), real }), commands);
      },
    ),
    { numRuns: 40 },
  );
});

test('the progress shown before a write equals the progress that the write stores', async () => {
  const { database } = await createTestServices();

  await fc.assert(
    fc.asyncProperty(fc.array(tick, { maxLength: 15 }), async changes => {
      const build = await seedBuild(database, { sections: SECTIONS, state: 'in_progress' });
      let shownProgress = {};
      for (const update of changes.map(change => toUpdate(build, change))) {
        shownProgress = applyPartProgressUpdate(shownProgress, build.partIndex, update);
        await updatePartProgress(database, build.buildId, update);
      }

      const { sections } = await readSnapshot({ database, ...build });
      expect(sections).toEqual(describeSections(build.partIndex, shownProgress));
    }),
    { numRuns: 40 },
  );
});
