import { screen } from '@testing-library/react-native';

import { updateKitNotes } from '@/database/repositories/kitDetailsRepository';
import { listBuildSummaries } from '@/database/repositories/summaryRepository';

import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import {
  chooseKitMenuItem,
  enterText,
  openCollection,
  openCompletedBuild,
} from '../support/collectionScreen';
import { createTestServices } from '../support/createTestServices';
import { expectVisible, press } from '../support/renderApp';
import { failStatements, readAllRows } from '../support/storedState';

const SECTIONS = { Head: 'A-1 A-2x2', Torso: 'B-1' };
const DONE_BUILD = { sections: SECTIONS, doneSectionCount: 2 };

async function openWithBuilds(segmentLabel: string, ...outlines: BuildOutline[]) {
  const services = await createTestServices();
  for (const outline of outlines) await seedBuild(services.database, outline);
  await openCollection(services, segmentLabel);
}

test.each([
  ['Backlog', 'Your backlog is empty'],
  ['In progress', 'Nothing on the bench'],
  ['Completed', 'No finished builds yet'],
])('%s has an empty state', async (segmentLabel, title) => {
  await openWithBuilds(segmentLabel);

  await expectVisible(title);
});

test('an empty segment leads to the backlog when that has kits', async () => {
  await openWithBuilds('In progress', { name: 'Gale Runner' });

  await press('Choose a kit');

  await expectVisible('Gale Runner');
});

test('a backlog kit shows its totals', async () => {
  await openWithBuilds('Backlog', { sections: SECTIONS });

  await expectVisible('1/144 · 2 sections · 4 parts');
});

test('a name-only kit says that it has no part list', async () => {
  await openWithBuilds('Backlog', {});

  await expectVisible('No part list yet');
});

test('a paused build is listed under In progress with a chip', async () => {
  await openWithBuilds('In progress', { state: 'paused', sections: SECTIONS });

  await expectVisible('0 of 2 sections');
  await expectVisible('Paused');
});

test('the chart steps back to builds older than a year', async () => {
  await openCompletedBuild({ daysSinceStart: 410, daysSinceActivity: 400 });
  await expectVisible('0 finished');

  await press('Earlier months');

  await expectVisible('1 finished');
});

test('a search without a match says so', async () => {
  await openWithBuilds('Backlog', { name: 'Gale Runner' });
  await press('Search collection');

  await enterText('Search your kits', 'Nimbus');

  await expectVisible('No kit of yours matches “Nimbus”.');
});

test('deleting a kit leaves no row of it in any table', async () => {
  const emptyRows = await readAllRows((await createTestServices()).database);
  const { services } = await openCompletedBuild(DONE_BUILD);

  await chooseKitMenuItem('Delete');
  await press('Delete');

  await expectVisible('No finished builds yet');
  expect(await readAllRows(services.database)).toMatchObject(emptyRows);
});

test('a failed deletion is shown and keeps the kit', async () => {
  const { services } = await openCompletedBuild();
  failStatements(services, /^delete/);

  await chooseKitMenuItem('Delete');
  await press('Delete');

  await expectVisible(/^Couldn’t delete the kit/);
  await expectVisible('Example Robot');
});

test('Build again copies the parts without progress, notes or cover', async () => {
  const { services, kitId } = await openCompletedBuild(DONE_BUILD);
  await updateKitNotes(services.database, kitId, 'Matte top coat');
  await services.database.updateTable('kit').set({ coverUri: 'cover.jpg' }).execute();

  await chooseKitMenuItem('Build again');

  await screen.findByRole('tab', { name: 'Backlog 1' });
  const builds = await listBuildSummaries(services.database);
  expect(builds.find(build => build.kitId !== kitId)).toMatchObject({
    state: 'backlog',
    totalQuantity: 4,
    doneSectionCount: 0,
    coverUri: null,
  });
  expect((await readAllRows(services.database)).kit).toMatchObject([{ id: kitId }, { notes: '' }]);
});
