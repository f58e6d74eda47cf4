import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { listCollectionKits } from '@/database/repositories/transferRepository';

import { seedBuild } from '../../dev/sampleData/seedBuild';
import { createKitDocument } from '../domain/kitArchive/createKitDocument';
import type { FakeFile } from '../fakes/platform/FakeFile';
import {
  createCsvFile,
  createKitEntries,
  createZipFile,
  importFile,
} from '../services/transfer/importFiles';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { expectAbsent, expectVisible, press, renderApp } from '../support/renderApp';
import { failStatements } from '../support/storedState';

const STASH = createCsvFile('Scale,Title,Topic\n1:144,Robot,HGUC\n1:100,Tank,MG\n1:144,Jet,RG');
const KIT_FILE = createZipFile(createKitEntries());

async function openCollection(services: TestServices) {
  await renderApp(services);
  await press('Collection', 'tab');
}

async function pickFile(file: FakeFile, earlierServices?: TestServices) {
  const services = earlierServices ?? (await createTestServices());
  await openCollection(services);
  services.documentPicker.queueDocument(file);
  await press('Add kit');
  await press('Import from file');
  return services;
}

/** Collection keeps rendering while the database is read. */
function readKits({ database }: TestServices) {
  return waitFor(() => listCollectionKits(database));
}

async function importKits(services: TestServices) {
  await press(/^Import \d+ kits?$/);
  await expectVisible(/^\d+ kits? imported$/);
  return readKits(services);
}

async function importGrades(services: TestServices) {
  return (await importKits(services)).map(kit => kit.grade);
}

async function pressGrade(groupLabel: string, grade: string) {
  const group = within(await screen.findByLabelText(groupLabel));
  await act(async () => fireEvent.press(group.getByRole('radio', { name: grade })));
}

describe('collection CSV', () => {
  test('shows which column fills which field', async () => {
    await pickFile(STASH);

    expect(await screen.findByRole('button', { name: 'Name column: Title' })).toBeVisible();
  });

  test('follows a changed column mapping', async () => {
    const services = await pickFile(STASH);

    await press('+ Grade');
    await press('Topic', 'radio');

    expect(await importGrades(services)).toEqual(['HG', 'MG', 'RG']);
  });

  test('keeps the first row of a file without a header', async () => {
    const services = await pickFile(createCsvFile('HG;Robot\nMG;Tank'));

    await press('Choose name column');
    await press('Column 2', 'radio');

    expect(await importKits(services)).toMatchObject([{ name: 'Robot' }, { name: 'Tank' }]);
  });

  test('puts the kits without a status into the chosen segment', async () => {
    const services = await pickFile(createCsvFile('Name,Status\nRobot,\nTank,On hold'));
    await expectVisible('Add to');

    await press(/^Completed$/, 'tab');

    expect(await importKits(services)).toMatchObject([{ state: 'completed' }, { state: 'paused' }]);
  });

  test('sets the grade of every kit without one', async () => {
    const services = await pickFile(STASH);

    await pressGrade('Grade of kits without one', 'SD');

    expect(await importGrades(services)).toEqual(['SD', 'SD', 'SD']);
  });

  test('sets the grade of one scale', async () => {
    const services = await pickFile(STASH);

    await press('Scale 1/144');
    await pressGrade('Grade of this scale', 'HG');

    expect(await importGrades(services)).toEqual(['HG', 'Other', 'HG']);
  });

  test('sets the grade of the selected kits', async () => {
    const services = await pickFile(STASH);

    await press(/^Tank/, 'checkbox');
    await press(/^Jet/, 'checkbox');
    await pressGrade('Grade of the selected kits', 'PG');

    expect(await importGrades(services)).toEqual(['Other', 'PG', 'PG']);
  });

  test('asks for the order of an ambiguous date before it imports', async () => {
    const services = await pickFile(createCsvFile('Name,Finished\nRobot,01/02/2026'));

    await press('Choose date order');
    await press('Day first · 1 Feb 2026');

    expect(await importKits(services)).toMatchObject([{ completedAt: '2026-02-01T08:00:00.000Z' }]);
  });

  test('lists a problem row with its line and its cause', async () => {
    await pickFile(createCsvFile('Name,Grade\nRobot,HG\n,MG'));

    await expectVisible('Line 3');
    await expectVisible('This row has no kit name.');
  });

  test('warns about a file that was imported before', async () => {
    const services = await createTestServices();
    await importFile(services, STASH);

    await pickFile(STASH, services);

    await expectVisible(/^You already imported this file on/);
  });

  test('asks before it discards the grades that were set', async () => {
    await pickFile(STASH);
    await pressGrade('Grade of kits without one', 'SD');

    await press('Go back');

    expect(await screen.findByText('Leave without importing?')).toBeOnTheScreen();
  });

  test('closes the preview after the import, without a question', async () => {
    const services = await pickFile(STASH);
    await pressGrade('Grade of kits without one', 'SD');

    await importKits(services);

    await expectAbsent('Import collection');
  });

  test('keeps the choices for another try after a failed import', async () => {
    const services = await pickFile(STASH);
    await pressGrade('Grade of kits without one', 'SD');
    failStatements(services, /^insert into "build"/);
    await press('Import 3 kits');
    await expectVisible(/^Couldn’t import the kits/);

    services.databaseFile.onStatement = undefined;

    expect(await importGrades(services)).toEqual(['SD', 'SD', 'SD']);
  });

  test('names the limit of a file that is too large', async () => {
    await pickFile(createCsvFile('a'.repeat(5_000_001)));

    expect(
      await screen.findByText('stash.csv is too large. A CSV file can be up to 5 MB.'),
    ).toBeOnTheScreen();
  });
});

describe('kit file', () => {
  test('adds the kit to the backlog', async () => {
    await pickFile(KIT_FILE);

    await expectVisible('Example Robot');
  });

  test('shows what was left out', async () => {
    const sections = [...createKitDocument().sections, { id: 's2', name: 'Stand', order: 2 }];

    await pickFile(createZipFile(createKitEntries({ sections })));

    expect(
      await screen.findByText('Section “Stand” has no parts and was left out.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['catalogId', { name: 'Renamed', catalogId: 'hg-robot' }],
    ['name and grade', { name: 'Example Robot' }],
  ])('asks before it adds a kit with the same %s', async (_match, outline) => {
    const services = await createTestServices();
    await seedBuild(services.database, outline);

    await pickFile(createZipFile(createKitEntries({ catalogId: 'hg-robot' })), services);

    await screen.findByText('Already in collection');
    await press('Cancel');

    expect(await readKits(services)).toHaveLength(1);
  });

  test('adds a second copy on request', async () => {
    const services = await createTestServices();
    await importFile(services, KIT_FILE);
    await pickFile(KIT_FILE, services);

    await press('Add anyway');

    await expectVisible('Example Robot added to backlog');
    expect(await readKits(services)).toHaveLength(2);
  });

  async function shareOnlyKit(services: TestServices, choice?: string) {
    await openCollection(services);
    await press('Kit menu');
    await press('Share kit file');
    if (choice) await press(choice);
    await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));
    return services.shareSheet.sharedFiles[0]!;
  }

  test('shares a kit without pages at once, under its name', async () => {
    const services = await createTestServices();
    await seedBuild(services.database, { name: 'Halcyon Mk-II' });

    expect((await shareOnlyKit(services)).fileName).toBe('Halcyon-Mk-II-kit.zip');
  });

  test.each([
    ['Share with photos', ['kit.json', 'pages/001.jpg']],
    ['Share without photos', ['kit.json']],
  ])('%s', async (choice, expectedEntries) => {
    const services = await createTestServices();
    await importFile(services, KIT_FILE);

    const { content } = await shareOnlyKit(services, choice);

    expect(Object.keys(unzipSync(content)).sort()).toEqual(expectedEntries);
  });
});
