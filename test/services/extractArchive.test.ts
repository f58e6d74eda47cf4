import { zipSync } from 'fflate';

import { extractPickedArchive } from '@/services/extractArchive';

import { createTestServices, type TestServices } from '../support/createTestServices';

const ARCHIVE = zipSync({ 'pages/1.txt': Buffer.from('0123456789') });

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function extractBytes(bytes: Uint8Array, maxUnpackedByteCount = 10) {
  await services.fileStore.writeBytes('picked.zip', bytes);
  return extractPickedArchive(services, {
    archivePath: 'picked.zip',
    targetDirectory: 'target',
    maxUnpackedByteCount,
    task: { signal: new AbortController().signal, reportProgress: jest.fn() },
  });
}

test('returns the extracted files', async () => {
  expect(await extractBytes(ARCHIVE)).toEqual([{ path: 'target/pages/1.txt', byteCount: 10 }]);
});

test('refuses an archive past the limit before extracting it', async () => {
  await expect(extractBytes(ARCHIVE, 9)).rejects.toThrow('more than the limit of 9 B');
  expect(await services.fileStore.listFiles('target')).toEqual([]);
});

test.each([
  ['a truncated archive', ARCHIVE.slice(0, -30)],
  ['a text file', Buffer.from('Name,Grade')],
])('refuses %s', async (_, bytes) => {
  await expect(extractBytes(bytes)).rejects.toThrow('incomplete, or isn’t a zip file');
});

test('refuses an entry outside the target directory', async () => {
  const archive = zipSync({ '../outside.txt': Buffer.from('a') });
  await expect(extractBytes(archive)).rejects.toThrow('couldn’t be unpacked');
});

test('reports a full disk as such', async () => {
  services.fileStore.onWrite = path => {
    if (path.startsWith('target/')) throw new Error('ENOSPC: no space left on device');
  };
  await expect(extractBytes(ARCHIVE)).rejects.toThrow('Your phone is out of storage');
});
