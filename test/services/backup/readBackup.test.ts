import { zipSync } from 'fflate';

import type { BackupRecords, BackupTable } from '@/database/repositories/backupRepository';
import type { BackupManifest } from '@/services/backup/backupFormat';
import { DamagedBackupError } from '@/services/backup/readBackup';
import { getBackupContents } from '@/services/backup/restorePreview';

import {
  createBackupBytes,
  editArchive,
  editJsonEntry,
  readBackupBytes,
  seedEveryTable,
} from '../../support/backups';
import { createTestServices, type TestServices } from '../../support/createTestServices';

const CHUNK_PATH = 'records/1.json';

let services: TestServices;
let backup: Uint8Array;
let photoPath: string;

beforeAll(async () => {
  services = await createTestServices();
  photoPath = (await seedEveryTable(services, 'Halcyon')).imageUri;
  await seedEveryTable(services, 'Vesper');
  backup = await createBackupBytes(services);
});

function editRecords(editContent: (records: BackupRecords) => unknown) {
  return editJsonEntry(backup, CHUNK_PATH, editContent);
}

function expectDamaged(bytes: Uint8Array) {
  return expect(readBackupBytes(services, bytes)).rejects.toThrow(DamagedBackupError);
}

test('says what the file holds', async () => {
  expect(getBackupContents(await readBackupBytes(services, backup))).toMatchObject({
    backlogCount: 0,
    activeCount: 2,
    completedCount: 0,
    photoCount: 4,
  });
});

test('refuses a truncated file', async () => {
  const truncated = backup.slice(0, backup.length / 2);
  await expect(readBackupBytes(services, truncated)).rejects.toThrow('incomplete');
});

test.each([
  ['holiday.jpg', 'isn’t a Sprueline backup'],
  ['manifest.json', 'isn’t a Sprueline backup'],
  ['kit.json', 'a kit file, not a backup'],
])('refuses a foreign zip with %s', async (path, message) => {
  const archive = zipSync({ [path]: Buffer.from('{"formatVersion":1}') });
  await expect(readBackupBytes(services, archive)).rejects.toThrow(message);
});

test('refuses a newer version, whatever else its manifest holds', async () => {
  const manifest = JSON.stringify({ format: 'sprueline-backup', formatVersion: 2 });
  const archive = zipSync({ 'manifest.json': Buffer.from(manifest) });
  await expect(readBackupBytes(services, archive)).rejects.toThrow('newer version of Sprueline');
});

test('refuses a manifest with an invalid field', () =>
  expectDamaged(
    editJsonEntry<BackupManifest>(backup, 'manifest.json', manifest => {
      manifest.createdAt = 'yesterday';
    }),
  ));

test('refuses a missing chunk', () =>
  expectDamaged(editArchive(backup, entries => delete entries[CHUNK_PATH])));

test('refuses a missing photo', () =>
  expectDamaged(editArchive(backup, entries => delete entries[photoPath])));

test('refuses a missing row', () =>
  expectDamaged(editRecords(records => records.partProgress.pop())));

test.each([
  ['JSON', Buffer.from('{"kit":[')],
  ['UTF-8', Buffer.from([0xff, 0xfe])],
])('refuses a chunk that is not %s', (_, bytes) =>
  expectDamaged(editArchive(backup, entries => (entries[CHUNK_PATH] = bytes))),
);

test.each<[BackupTable, object]>([
  ['kit', { name: '' }],
  ['kit', { name: 'x'.repeat(81) }],
  ['kit', { grade: 'XL' }],
  ['kit', { createdAt: 'Monday' }],
  ['kit', { unknownColumn: 1 }],
  ['kit', { coverUri: 'database/sprueline.sqlite' }],
  ['kit', { coverUri: 'kits/other-kit/cover.jpg' }],
  ['manualPage', { imageUri: 'kits/../logs/current.log' }],
  ['part', { number: 100 }],
  ['part', { runnerId: 'absent' }],
  ['runner', { kitId: 'absent' }],
  ['sectionPart', { partId: 'absent' }],
  ['manualStep', { pageId: 'absent' }],
  ['manualStepPart', { stepId: 'absent' }],
  ['build', { currentSectionId: 'absent' }],
  ['sectionProgress', { sectionId: 'absent' }],
  ['partProgress', { cut: true }],
  ['partProgress', { partId: 'absent' }],
  ['partDefect', { partId: 'absent' }],
  ['batchSection', { buildId: 'absent' }],
])('refuses a row of %s with %j', (table, change) =>
  expectDamaged(editRecords(records => Object.assign(records[table][0]!, change))),
);

test("refuses a reference to another kit's row", () =>
  expectDamaged(editRecords(({ part, runner }) => (part[0]!.runnerId = runner.at(-1)!.id))));
