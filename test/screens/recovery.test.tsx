import { render, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { useOverlayStore } from '@/stores/useOverlayStore';

import { createSampleBackup, seedEveryTable } from '../support/backups';
import { createTestServices, type TestServices } from '../support/createTestServices';
import {
  overwriteDatabaseHeader,
  overwriteRootPage,
  setDatabaseVersion,
} from '../support/damageDatabase';
import { expectVisible, press, renderApp } from '../support/renderApp';
import { failStatements } from '../support/storedState';

const CORRUPT_TITLE = 'Your collection’s file is damaged';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await seedEveryTable(services, 'Halcyon');
  await services.closeDatabase();
});

async function launchIntoRecovery(title: string) {
  useOverlayStore.setState(useOverlayStore.getInitialState());
  render(<App services={services} />);
  await expectVisible(title);
}

async function restoreSampleBackup() {
  const { bytes } = await createSampleBackup('Vesper Lancer');
  services.documentPicker.queueDocument({ fileName: 'backup.zip', content: bytes });
  await press('Restore backup');
  await press('Restore');
}

test('names a newer version as the cause', async () => {
  await setDatabaseVersion(services, 99);
  await launchIntoRecovery('Your collection needs a newer Sprueline');
  await expectVisible('Nothing was deleted or reset.');
});

test('opens the collection on a retry once the cause is gone', async () => {
  failStatements(services, /./);
  await launchIntoRecovery('Your collection couldn’t be opened');
  services.databaseFile.onStatement = undefined;
  await press('Try again');
  await expectVisible('Halcyon');
});

test('says so when a retry fails too', async () => {
  await setDatabaseVersion(services, 0);
  await launchIntoRecovery('Your collection couldn’t be updated');
  await press('Try again');
  await expectVisible('It still doesn’t open.');
});

test('shares the database files', async () => {
  await overwriteDatabaseHeader(services);
  await launchIntoRecovery(CORRUPT_TITLE);
  await press('Export database files');
  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([{ fileName: 'sprueline-database.zip' }]),
  );
});

test('restores a backup over a corrupt database', async () => {
  await overwriteDatabaseHeader(services);
  await launchIntoRecovery(CORRUPT_TITLE);
  await restoreSampleBackup();
  await expectVisible('Backup restored');
  await expectVisible('Vesper Lancer');
});

test('appears when a read after the launch meets a damaged page', async () => {
  await overwriteRootPage(services, 'section_kitId');
  await launchIntoRecovery(CORRUPT_TITLE);
  await expectVisible(/disk image is malformed/);
});

test('leftover files are deleted after a successful launch', async () => {
  await services.fileStore.writeText('temporary/earlier/backup.zip', 'a');
  await renderApp(services);
  await waitFor(async () => expect(await services.fileStore.listFiles('temporary')).toEqual([]));
});
