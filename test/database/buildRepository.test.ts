import {
  applyBuildAction,
  getBuild,
  recordBuildActivity,
} from '@/database/repositories/buildRepository';
import { countBuildsByState, listActiveBuilds } from '@/database/repositories/summaryRepository';

import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices } from '../support/createTestServices';

async function createBuild(outline: BuildOutline) {
  const { database } = await createTestServices();
  return { database, ...(await seedBuild(database, { sections: { Head: 'A-1' }, ...outline })) };
}

test('a new kit has a build in the backlog', async () => {
  const { database, buildId } = await createBuild({});

  expect(await getBuild(database, buildId)).toMatchObject({ state: 'backlog', startedAt: null });
});

test('starting sets startedAt and lastActiveAt to the same UTC time', async () => {
  const { database, buildId } = await createBuild({});

  await applyBuildAction(database, buildId, 'start');

  const { startedAt, lastActiveAt } = await getBuild(database, buildId);
  expect(startedAt).toMatch(/Z$/);
  expect(lastActiveAt).toBe(startedAt);
});

test('starting is refused with the names of the empty sections', async () => {
  const { database, buildId } = await createBuild({ sections: { Head: 'A-1', Arm: '', Leg: '' } });

  await expect(applyBuildAction(database, buildId, 'start')).rejects.toThrow('Arm, Leg');
});

test('reopening clears completedAt', async () => {
  const { database, buildId } = await createBuild({ state: 'completed' });

  await applyBuildAction(database, buildId, 'reopen');

  const build = await getBuild(database, buildId);
  expect(build).toMatchObject({ state: 'in_progress', completedAt: null });
});

test('opening a section makes it the resume position', async () => {
  const { database, buildId, getSectionId } = await createBuild({ state: 'in_progress' });

  await recordBuildActivity(database, buildId, getSectionId('Head'));

  expect((await getBuild(database, buildId)).currentSectionId).toBe(getSectionId('Head'));
});

test('lists active builds by their last activity, without backlog and completed ones', async () => {
  const { database } = await createBuild({ name: 'Backlog' });
  await seedBuild(database, { name: 'Older', state: 'in_progress', daysSinceActivity: 5 });
  await seedBuild(database, { name: 'Newer', state: 'paused', daysSinceActivity: 1 });
  await seedBuild(database, { name: 'Completed', state: 'completed' });

  const builds = await listActiveBuilds(database, 10);

  expect(builds.map(build => build.name)).toEqual(['Newer', 'Older']);
});

test('counts builds in every state', async () => {
  const { database } = await createBuild({ state: 'paused' });

  const counts = await countBuildsByState(database);

  expect(counts).toEqual({ backlog: 0, in_progress: 0, paused: 1, completed: 0 });
});
