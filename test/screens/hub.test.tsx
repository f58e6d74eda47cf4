import { screen } from '@testing-library/react-native';

import { HALCYON } from '../../dev/sampleData/sampleBuilds';
import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices } from '../support/createTestServices';
import { expectAbsent, expectVisible, press, renderApp } from '../support/renderApp';
import { failStatements } from '../support/storedState';

async function openHub(...outlines: BuildOutline[]) {
  const services = await createTestServices();
  for (const outline of outlines) await seedBuild(services.database, outline);
  await renderApp(services);
  return services;
}

test('ignores backlog and completed builds', async () => {
  await openHub({ state: 'backlog' }, { state: 'completed' });

  await expectVisible('No builds in progress');
});

test('offers to continue the build that was opened last', async () => {
  await openHub({ state: 'in_progress', sections: { Head: 'A-1' }, daysSinceActivity: 2 }, HALCYON);

  await expectVisible('Right Leg · 0/12 cut');
  await expectVisible('41%');
});

test('marks a paused build', async () => {
  await openHub({ state: 'paused' });

  await expectVisible('Paused');
});

test('Back from a continued section leads to Build Detail', async () => {
  await openHub(HALCYON);
  await press('Continue');
  await expectVisible('Halcyon Mk-II · section 6 of 12');

  await press('Go back');

  expect(await screen.findByRole('button', { name: 'Resume Right Leg' })).toBeVisible();
});

test('Continue opens Build Detail for a build without a part list', async () => {
  await openHub({ state: 'in_progress' });

  await press('Continue');

  expect(await screen.findByRole('button', { name: 'Add part list' })).toBeVisible();
});

test('shows the new percentage after a section was done', async () => {
  await openHub(HALCYON);
  await press('Continue');
  await press('Mark section done');

  await press('Go back');
  await press('Go back');

  await expectAbsent('41%');
  await expectVisible('50%');
});

test('a failed read is an error with a retry, not an empty hub', async () => {
  const services = await createTestServices();
  failStatements(services, /^select/);
  await renderApp(services);
  await expectVisible('Couldn’t load this');
  services.databaseFile.onStatement = undefined;

  await press('Try again');

  await expectVisible('No builds in progress');
});
