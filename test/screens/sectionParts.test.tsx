import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getBuildProgress } from '@/database/repositories/progressRepository';
import { getPartProgress } from '@/domain/progress';

import { type BuildOutline, seedBuild } from '../../dev/sampleData/seedBuild';
import { createTestServices } from '../support/createTestServices';
import { openBuildShortcut, seedActiveBuild } from '../support/openBuild';
import { expectAbsent, expectVisible, press, renderApp } from '../support/renderApp';
import { failStatements } from '../support/storedState';

const SECTIONS = { 'Right Leg': 'B-14 A-3 A-7x2', 'Left Leg': 'B-14' };

async function openFirstSection(outline: BuildOutline = { sections: SECTIONS }) {
  const services = await createTestServices();
  const build = await seedBuild(services.database, { state: 'in_progress', ...outline });
  await renderApp(services);
  await expectVisible(/Right Leg · /);
  await press('Continue');
  await screen.findByRole('checkbox', { name: 'A-3 cut' });
  return { services, ...build };
}

function expectChecked(name: string, checked: boolean) {
  return screen.findByRole('checkbox', { name, checked });
}

test('lists parts by runner and number', async () => {
  await openFirstSection();

  const texts = screen.getAllByText(/^(Runner \w|\w-\d+)$/).map(text => text.props.children);
  expect(texts).toEqual(['Runner A', 'A-3', 'A-7', 'Runner B', 'B-14']);
});

test('names the other section that uses a part', async () => {
  await openFirstSection();

  await expectVisible('Also in Left Leg');
});

test('counts a ticked part by its quantity', async () => {
  await openFirstSection();

  await press('A-7 cut', 'checkbox');

  await expectVisible('2/4 cut');
});

test('shows a tick while its write is still pending', async () => {
  const { services } = await openFirstSection();
  services.databaseFile.onStatement = () => new Promise(() => {});

  await press('A-3 cut', 'checkbox');

  expect(await expectChecked('A-3 cut', true)).toBeVisible();
});

test('stores every one of several fast taps', async () => {
  const { services, buildId, getEntry } = await openFirstSection();

  for (const name of ['A-3 cut', 'A-3 cleaned', 'A-3 cut', 'A-3 cut']) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }

  await waitFor(async () => {
    const progress = await getBuildProgress(services.database, buildId);
    const partProgress = getPartProgress(progress, getEntry('Right Leg', 'A-3'));
    expect(partProgress).toEqual({ cut: true, cleaned: true });
  });
});

test('reports a failed write and takes the tick back', async () => {
  const { services } = await openFirstSection();
  failStatements(services, /^insert/);

  await press('A-3 cut', 'checkbox');

  await expectVisible(/Couldn’t save that change/);
  expect(await expectChecked('A-3 cut', false)).toBeVisible();
});

test('plays a haptic on a tick', async () => {
  const { services } = await openFirstSection();

  await press('A-3 cut', 'checkbox');

  await expectChecked('A-3 cut', true);
  expect(services.device.hapticCount).toBe(1);
});

test('undoing "Mark all cut" returns the section to not started', async () => {
  await openFirstSection();
  await press('Mark all cut');
  await expectVisible('4/4 cut');

  await press('Undo');

  await expectVisible('0/4 cut');
  await expectVisible('Not started');
});

test('a later tick withdraws the undo', async () => {
  await openFirstSection();
  await press('Mark all cut');
  await expectVisible('Undo');

  await press('A-3 cleaned', 'checkbox');

  await expectAbsent('Undo');
});

test('leaving the section withdraws the undo', async () => {
  await openFirstSection();
  await press('Mark all cut');
  await expectVisible('Undo');

  await press('Next: Left Leg');

  await expectAbsent('Undo');
});

test('"Mark section done" leaves the ticks alone', async () => {
  await openFirstSection();

  await press('Mark section done');

  await expectVisible('Done');
  await expectVisible('0/4 cut');
});

test('"Mark section done" can be taken back', async () => {
  await openFirstSection();
  await press('Mark section done');

  await press('Mark not done');

  await expectVisible('Not started');
});

test('leads on to the next section', async () => {
  await openFirstSection();

  await press('Next: Left Leg');

  await expectVisible('Example Robot · section 2 of 2');
});

test('declining completion leaves the build in progress at 100%', async () => {
  await openFirstSection({ sections: { 'Right Leg': 'A-3' } });
  await press('Mark section done');

  await press('Not yet');
  await press('Go back');

  await expectVisible('100%');
  expect(screen.getByRole('button', { name: 'Mark completed' })).toBeVisible();
});

test('declining completion offers to undo the last section', async () => {
  await openFirstSection({ sections: { 'Right Leg': 'A-3' } });
  await press('Mark section done');
  await press('Not yet');

  await press('Undo');

  await expectVisible('Not started');
});

test('a section without parts offers to edit the kit', async () => {
  await openBuildShortcut('Resume Backpack', { sections: { Backpack: '', Head: 'A-1' } });

  expect(await screen.findByRole('button', { name: 'Edit kit' })).toBeVisible();
});

test.each([
  ['backlog', 'Backlog'],
  ['completed', 'Completed'],
] as const)('a %s build leads on to the next section', async (state, segmentLabel) => {
  const { services } = await seedActiveBuild({ sections: SECTIONS, state, doneSectionCount: 2 });
  await renderApp(services);
  await press('Collection', 'tab');
  await press(new RegExp(`^${segmentLabel}`), 'tab');
  await press(/^Example Robot/);
  await press(/^Right Leg/);

  await press('Next: Left Leg');

  await expectVisible('Example Robot · section 2 of 2');
});
