import { fireEvent, screen } from '@testing-library/react-native';

import { getDefects, saveDefect } from '@/database/repositories/defectRepository';

import { openBuildDetail, openBuildShortcut, seedActiveBuild } from '../support/openBuild';
import { expectVisible, press } from '../support/renderApp';
import { failStatements } from '../support/storedState';

const SECTIONS = { 'Right Leg': 'A-3 B-14', 'Left Leg': 'B-14' };

async function typeNoteForBrokenPart() {
  const build = await openBuildShortcut('Resume Right Leg', { sections: SECTIONS });
  await press(/^B-14 ×1/);
  await press('Flag broken');
  fireEvent.changeText(await screen.findByLabelText('Note'), ' Peg snapped ');
  return build;
}

async function openDefectList() {
  const build = await seedActiveBuild({ sections: SECTIONS });
  const { partId } = build.getEntry('Right Leg', 'A-3');
  await saveDefect(build.services.database, build.buildId, partId, { kind: 'missing', note: '' });
  await openBuildDetail(build.services);
  await press('Missing or broken');
  return build;
}

test('stores a flag with its trimmed note', async () => {
  const { services, buildId } = await typeNoteForBrokenPart();

  await press('Save flag');

  await screen.findByRole('button', { name: /^B-14 ×1 · Broken/ });
  const defects = Object.values(await getDefects(services.database, buildId));
  expect(defects).toEqual([{ kind: 'broken', note: 'Peg snapped' }]);
});

test('a flag shows in every section that uses the part', async () => {
  await typeNoteForBrokenPart();
  await press('Save flag');

  await press('Next: Left Leg');

  expect(await screen.findByLabelText('B-14 ×1 · Broken · Also in Right Leg')).toBeVisible();
});

test('a failed save keeps the typed note', async () => {
  const { services } = await typeNoteForBrokenPart();
  failStatements(services, /^insert/);

  await press('Save flag');

  await expectVisible(/Couldn’t save the flag/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(/Peg snapped/);
});

test('closing the sheet asks before it discards a note', async () => {
  await typeNoteForBrokenPart();

  await press('Close');

  expect(await screen.findByText('Discard this note?')).toBeOnTheScreen();
});

test('the list changes the kind of a flag', async () => {
  await openDefectList();
  await press('A-3 · Missing');

  await press('Broken', 'tab');
  await press('Save flag');

  expect(await screen.findByRole('button', { name: 'A-3 · Broken' })).toBeVisible();
});

test('removing the last flag empties the list', async () => {
  await openDefectList();
  await press('A-3 · Missing');

  await press('Remove flag');

  await expectVisible('Nothing is missing or broken');
});
