import { screen } from '@testing-library/react-native';

import { HALCYON } from '../../dev/sampleData/sampleBuilds';
import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices } from '../support/createTestServices';
import { expectVisible, press, renderApp } from '../support/renderApp';
import { failStatements } from '../support/storedState';

async function openBuildDetail(outline: BuildOutline, segment: RegExp) {
  const services = await createTestServices();
  await seedBuild(services.database, { ...outline, name: 'Example Robot' });
  await renderApp(services);
  await press('Collection', 'tab');
  await press(segment, 'tab');
  await press(/^Example Robot/);
  await screen.findByRole('button', { name: 'Build menu' });
  return services;
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

test('Start build leads to the first section', async () => {
  await openBuildDetail({ sections: { Head: 'A-1' } }, /^Backlog/);

  await press('Start build');

  expect(await findButton('Resume Head')).toBeVisible();
});

test('Start build names the empty sections and offers to edit the kit', async () => {
  await openBuildDetail({ sections: { Head: 'A-1', Shield: '' } }, /^Backlog/);

  await press('Start build');

  await expectVisible(/Add parts to: Shield/);
  expect(await findButton('Edit kit')).toBeVisible();
});

test('a kit without sections can start without parts', async () => {
  await openBuildDetail({}, /^Backlog/);
  await press('Start build');

  await press('Start without parts');

  expect(await findButton('Add part list')).toBeVisible();
});

test('Reset progress clears the ticks and the resume position', async () => {
  await openBuildDetail(HALCYON, /^In progress/);
  await press('Build menu');
  await press('Reset progress');
  await expectVisible('Reset progress?');

  await press('Reset progress');

  expect(await findButton('Resume Body')).toBeVisible();
  expect(await findButton('Body, 0 of 12 cut, Not started')).toBeVisible();
});

test('cancelling Reset progress keeps the ticks', async () => {
  await openBuildDetail(HALCYON, /^In progress/);
  await press('Build menu');
  await press('Reset progress');

  await press('Cancel');

  expect(await findButton('Body, 12 of 12 cut, Done')).toBeVisible();
});

test('the parts of a completed build are read-only', async () => {
  await openBuildDetail({ ...HALCYON, state: 'completed' }, /^Completed/);

  await press(/^Body/);

  expect(await screen.findByRole('checkbox', { name: 'A-1 cut' })).toBeDisabled();
});

test('Reopen returns a completed build to its section', async () => {
  await openBuildDetail({ ...HALCYON, state: 'completed' }, /^Completed/);

  await press('Reopen');

  expect(await findButton('Resume Right Leg')).toBeVisible();
});

test('a failed start is reported and leaves the kit in the backlog', async () => {
  const services = await openBuildDetail({ sections: { Head: 'A-1' } }, /^Backlog/);
  failStatements(services, /^update/);

  await press('Start build');

  await expectVisible(/Couldn’t start the build/);
  expect(await findButton('Start build')).toBeVisible();
});
