import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { zipSync } from 'fflate';

import { loadPreferences } from '@/services/preferences';

import { seedBuild } from '../../dev/sampleData/seedBuild';
import { version } from '../../package.json';
import {
  createBackupBytes,
  createSampleBackup,
  readBackupBytes,
  readCollection,
  seedEveryTable,
} from '../support/backups';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { expectAbsent, expectVisible, press, renderApp } from '../support/renderApp';
import { failStatements, readAllRows } from '../support/storedState';

/** The tab navigator updates its state on a timer after each switch. */
const TAB_TRANSITION_MS = 50;

let services: TestServices;
let photoPath: string;

beforeEach(async () => {
  services = await createTestServices();
  photoPath = (await seedEveryTable(services, 'Halcyon')).imageUri;
});

/** Unlike `press`, it leaves no gap before the next wait, in which a measurement could finish. */
function pressSynchronously(name: string, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

async function openSettings() {
  await renderApp(services);
  pressSynchronously('Settings', 'tab');
  await expectAbsent('…');
  await act(() => delay(TAB_TRANSITION_MS));
}

async function pickBackup(content: Uint8Array) {
  services.documentPicker.queueDocument({ fileName: 'backup.zip', content });
  await openSettings();
  await press('Restore backup');
}

function waitForSharedFile() {
  return waitFor(() => {
    expect(services.shareSheet.sharedFiles).toHaveLength(1);
    return services.shareSheet.sharedFiles[0]!;
  });
}

test('stores the chosen theme', async () => {
  await openSettings();
  await press('Dark', 'radio');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect((await loadPreferences(services.preferenceStore)).theme).toBe('dark');
});

test('stores the keep-awake switch', async () => {
  await openSettings();
  await press('Keep screen awake', 'switch');
  expect((await loadPreferences(services.preferenceStore)).keepsScreenAwake).toBe(false);
});

test('shows the privacy statement and the version', async () => {
  await openSettings();
  await expectVisible('No data leaves the device except catalog downloads.');
  await expectVisible(`Version ${version}`);
});

test('shows the text of a licence', async () => {
  await openSettings();
  await press('Open-source licences');
  await press('@hookform/resolvers');
  expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

describe('storage', () => {
  test('counts photos as manuals', async () => {
    await services.fileStore.writeBytes(photoPath, new Uint8Array(3_000_000));
    await openSettings();
    expect(screen.getByTestId('storage-manuals')).toHaveTextContent('Manuals3 MB');
  });

  test('shows an empty cache after clearing it', async () => {
    await openSettings();
    expect(screen.getByTestId('storage-cache')).not.toHaveTextContent('Cache0 B');
    pressSynchronously('Clear catalog cache');
    await waitFor(() => expect(screen.getByTestId('storage-cache')).toHaveTextContent('Cache0 B'));
  });

  test('clearing the cache touches no kit', async () => {
    const expected = await readCollection(services);
    await openSettings();
    pressSynchronously('Clear catalog cache');
    await expectVisible('0 B');
    expect(await readCollection(services)).toEqual(expected);
  });

  test('offers a retry when it cannot be measured', async () => {
    failStatements(services, /freelist_count/);
    await openSettings();
    services.databaseFile.onStatement = undefined;
    pressSynchronously('Try again');
    await expectVisible('on this phone');
  });
});

describe('export', () => {
  test('shares a backup of the collection', async () => {
    await openSettings();
    await press('Export backup');
    const { content, fileName } = await waitForSharedFile();
    expect(fileName).toMatch(/^sprueline-backup-[\d-]+\.zip$/);
    const { manifest } = await readBackupBytes(services, content);
    expect(manifest.kits).toMatchObject([{ name: 'Halcyon' }]);
  });

  test('says that photos are missing, and shares the rest', async () => {
    await services.fileStore.deletePath(photoPath);
    await openSettings();
    await press('Export backup');
    expect(await screen.findByText('Some photos are missing')).toBeOnTheScreen();
    await press('Continue');
    expect((await waitForSharedFile()).mimeType).toBe('application/zip');
  });

  test('shares the collection as CSV', async () => {
    await openSettings();
    await press('Export collection as CSV');
    expect(Buffer.from((await waitForSharedFile()).content).toString()).toContain('Halcyon');
  });
});

describe('restore', () => {
  test('shows only the restored collection afterwards', async () => {
    await pickBackup((await createSampleBackup('Vesper Lancer')).bytes);
    await press('Restore');
    await expectVisible('Backup restored');
    await expectVisible('Vesper Lancer');
    expect(screen.queryByText('Halcyon', { includeHiddenElements: true })).toBeNull();
  });

  test('names the kits that the backup lacks', async () => {
    const bytes = await createBackupBytes(services);
    for (const name of ['Aurora', 'Bastion', 'Cinder'])
      await seedBuild(services.database, { name });
    await pickBackup(bytes);
    expect(
      await screen.findByText(/The backup doesn’t have Aurora and 2 other kits,/),
    ).toBeOnTheScreen();
  });

  test('gives no warning when the phone has nothing newer', async () => {
    await services.database.deleteFrom('kitDraft').execute();
    await pickBackup(await createBackupBytes(services));
    expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen();
    expect(screen.queryByText(/will be (lost|removed|discarded)/)).toBeNull();
  });

  test('changes nothing when it is declined', async () => {
    const expected = await readAllRows(services.database);
    await pickBackup((await createSampleBackup()).bytes);
    expect(await screen.findByText('Restore this backup?')).toBeOnTheScreen();
    await press('Cancel');
    await waitFor(async () => expect(await services.fileStore.listFiles('temporary')).toEqual([]));
    expect(await readAllRows(services.database)).toEqual(expected);
  });

  test('explains a file that is no backup', async () => {
    await pickBackup(zipSync({ 'holiday.jpg': Buffer.from('photo') }));
    expect(await screen.findByText(/This isn’t a Sprueline backup/)).toBeOnTheScreen();
  });

  test('reports a failed write', async () => {
    await pickBackup((await createSampleBackup()).bytes);
    failStatements(services, /^insert/);
    await press('Restore');
    await expectVisible(/Couldn’t restore the backup/);
  });
});
