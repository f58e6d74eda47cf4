import { screen, waitFor } from '@testing-library/react-native';

import { getBuild } from '@/database/repositories/buildRepository';
import { getBuildProgress, updatePartProgress } from '@/database/repositories/progressRepository';
import { getPartProgress } from '@/domain/progress';

import { generateSections } from '../../dev/sampleData/createKitDefinition';
import { openBuildDetail, openBuildShortcut, seedActiveBuild } from '../support/openBuild';
import { expectVisible, press } from '../support/renderApp';
import { failStatements } from '../support/storedState';
import { trackRenders } from '../support/trackRenders';

const SECTIONS = { Head: 'A-1', 'Right Leg': 'A-3 B-15x4', 'Left Leg': 'A-4 B-15x2' };

async function listAllSections() {
  await press('All');
  await press(/^List \d+ parts/);
}

test('a row shows its total and how it splits between sections', async () => {
  await openBuildShortcut('Batch', { sections: SECTIONS });

  await listAllSections();

  expect(await screen.findByLabelText('B-15 ×6 · Right Leg ×4, Left Leg ×2')).toBeVisible();
});

test('"Not done" leaves out the sections that are done', async () => {
  await openBuildShortcut('Batch', { sections: SECTIONS, doneSectionCount: 1 });

  await press('Not done');
  await press('List 8 parts');

  await expectVisible('Right Leg, Left Leg');
});

test('an empty selection cannot be listed', async () => {
  await openBuildShortcut('Batch', { sections: SECTIONS });
  await press('All');

  await press('None');

  expect(screen.getByRole('button', { name: 'Choose a section' })).toBeDisabled();
});

test('a selection that fails to save stays in the chooser', async () => {
  const { services } = await openBuildShortcut('Batch', { sections: SECTIONS });
  failStatements(services, /^insert/);

  await listAllSections();

  await expectVisible(/Couldn’t save the batch/);
  expect(screen.getByRole('checkbox', { name: 'Head' })).toBeChecked();
});

test('pressing a mixed row ticks its remaining sections', async () => {
  const { services, buildId, getEntry } = await seedActiveBuild({ sections: SECTIONS });
  const targets = [getEntry('Right Leg', 'B-15')];
  await updatePartProgress(services.database, buildId, { targets, flag: 'cut', value: true });
  await openBuildDetail(services);
  await press('Batch');
  await listAllSections();
  expect(await screen.findByRole('checkbox', { name: 'B-15 cut' })).toBePartiallyChecked();

  await press('B-15 cut', 'checkbox');

  await expectVisible('6/9 cut');
});

test('undoing "Mark all cut" restores every section', async () => {
  const { services, buildId, getEntry } = await openBuildShortcut('Batch', {
    sections: SECTIONS,
    doneSectionCount: 1,
  });
  await listAllSections();
  await press('Mark all cut');

  await press('Undo');

  await expectVisible('1/9 cut');
  const progress = await getBuildProgress(services.database, buildId);
  expect(getPartProgress(progress, getEntry('Left Leg', 'B-15')).cut).toBe(false);
});

test('unticking a row in several sections can be undone', async () => {
  await openBuildShortcut('Batch', { sections: SECTIONS });
  await listAllSections();
  await press('B-15 cut', 'checkbox');
  await press('B-15 cut', 'checkbox');

  await press('Undo');

  await expectVisible('6/9 cut');
});

test('listing a batch ends a pause and keeps the current section', async () => {
  const { services, buildId, getSectionId } = await openBuildShortcut('Batch', {
    sections: SECTIONS,
    state: 'paused',
    doneSectionCount: 1,
  });

  await listAllSections();

  await waitFor(async () =>
    expect(await getBuild(services.database, buildId)).toMatchObject({
      state: 'in_progress',
      currentSectionId: getSectionId('Right Leg'),
    }),
  );
});

test('in a batch of 5,000 parts, a tick renders only its row and the counters', async () => {
  const { services, buildId } = await openBuildShortcut('Batch', {
    sections: generateSections(5_000),
  });
  await listAllSections();
  await expectVisible('0/5000 cut');
  const getRenders = trackRenders();

  await press('R1-2 cut', 'checkbox');
  await waitFor(async () =>
    expect(await getBuildProgress(services.database, buildId)).not.toEqual({}),
  );

  // `SectionRow` holds the section's counter on the covered Build Detail.
  expect(getRenders().rootNames).toEqual(['SectionRow', 'CutCounter', 'RunnerHeader', 'PartRow']);
});
