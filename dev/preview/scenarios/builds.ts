import { range } from 'es-toolkit';
import { v7 as createId } from 'uuid';

import { insertKits } from '@/database/repositories/kitRepository';
import { updatePartProgress } from '@/database/repositories/progressRepository';
import { GRADES } from '@/domain/kit';

import { createKitDefinition, generateSections } from '../../sampleData/createKitDefinition';
import { HALCYON, LONG_NAME_BUILD, OTHER_BUILDS } from '../../sampleData/sampleBuilds';
import { seedBuild } from '../../sampleData/seedBuild';
import { createSeedScenario, type Scenario } from '../Scenario';

export const empty: Scenario = () => {};

/** A dozen kits in every state, with Halcyon Mk-II in the middle of its right leg. */
export const collection = createSeedScenario(async ({ database }) => {
  for (const outline of OTHER_BUILDS) await seedBuild(database, outline);
  const { buildId, getEntry } = await seedBuild(database, HALCYON);
  const cut = ['A-3', 'A-7', 'A-12', 'B-2', 'B-14'].map(label => getEntry('Right Leg', label));
  await updatePartProgress(database, buildId, { targets: cut, flag: 'cut', value: true });
  const cleaned = cut.slice(0, 2);
  await updatePartProgress(database, buildId, { targets: cleaned, flag: 'cleaned', value: true });
});

export const longNames = createSeedScenario(async ({ database }) => {
  for (const state of ['backlog', 'completed', 'paused'] as const) {
    await seedBuild(database, { ...LONG_NAME_BUILD, state });
  }
});

/** A build at the limits: 200 sections, 60 runners and 5,000 parts. */
export const largeKit = createSeedScenario(({ database }) =>
  seedBuild(database, {
    name: 'Leviathan Carrier',
    grade: 'PG',
    sections: generateSections(5_000),
    state: 'in_progress',
    doneSectionCount: 40,
  }),
);

export const largeCollection = createSeedScenario(({ database }) => {
  const kits = range(2_000).map(index => ({
    ...createKitDefinition({ name: `Frame ${index + 1}`, grade: GRADES[index % GRADES.length] }),
    id: createId(),
    isCustom: true,
  }));
  return database.transaction().execute(transaction => insertKits(transaction, kits));
});
