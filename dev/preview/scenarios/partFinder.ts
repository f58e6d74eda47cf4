import { range } from 'es-toolkit';

import { saveDefect } from '@/database/repositories/defectRepository';
import { updatePartProgress } from '@/database/repositories/progressRepository';

import { HALCYON } from '../../sampleData/sampleBuilds';
import { seedBuild } from '../../sampleData/seedBuild';
import { createSeedScenario } from '../Scenario';

/** Halcyon Mk-II with notes, a part that is cut for one leg only, and three flagged parts. */
export const flaggedParts = createSeedScenario(async ({ database }) => {
  const { kitId, buildId, getEntry } = await seedBuild(database, HALCYON);
  const notes = 'Panel-line the white armour before assembly. Spare stickers are in the lid.';
  await database.updateTable('kit').set({ notes }).where('id', '=', kitId).execute();

  const cutEntries = [
    ...['A-3', 'A-7', 'B-15'].map(label => getEntry('Right Leg', label)),
    ...['C-5', 'D-4'].map(label => getEntry('Backpack', label)),
    ...['C-6', 'C-7'].map(label => getEntry('Shield', label)),
  ];
  await updatePartProgress(database, buildId, { targets: cutEntries, flag: 'cut', value: true });

  const defects = [
    [getEntry('Right Leg', 'B-14'), 'broken', 'The peg snapped while I was cutting it.'],
    [getEntry('Left Leg', 'B-7'), 'missing', 'Only one of the two was on the runner.'],
    [getEntry('Stand', 'E-7'), 'missing', ''],
  ] as const;
  for (const [{ partId }, kind, note] of defects) {
    await saveDefect(database, buildId, partId, { kind, note });
  }
});

/** One section of 198 parts, which is cut and cleaned up to and including B-40. */
export const longSection = createSeedScenario(async ({ database }) => {
  const labels = ['A', 'B'].flatMap(code => range(1, 100).map(number => `${code}-${number}`));
  const { buildId, getEntry } = await seedBuild(database, {
    sections: { Hull: labels.join(' ') },
    state: 'in_progress',
  });
  const targets = labels.slice(0, labels.indexOf('B-41')).map(label => getEntry('Hull', label));
  for (const flag of ['cut', 'cleaned'] as const) {
    await updatePartProgress(database, buildId, { targets, flag, value: true });
  }
});

export const noPartList = createSeedScenario(({ database }) =>
  seedBuild(database, { name: 'Cinder Warden', grade: 'RG', state: 'in_progress' }),
);

export const emptySection = createSeedScenario(({ database }) =>
  seedBuild(database, { sections: { Backpack: '', Head: 'A-1' }, state: 'in_progress' }),
);
