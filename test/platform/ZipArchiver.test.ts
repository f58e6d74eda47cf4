import { zipSync } from 'fflate';

import type { FileStore } from '@/platform/FileStore';
import type { ZipArchiver } from '@/platform/ZipArchiver';

import type { Harness } from './harnesses/Harness';
import { IMPLEMENTATIONS } from './harnesses/implementations';

const ARCHIVE_PATH = 'temporary/export/Kit #1.zip';

describe.each(IMPLEMENTATIONS)('ZipArchiver: $name', ({ createHarness }) => {
  let harness: Harness;
  let fileStore: FileStore;
  let zipArchiver: ZipArchiver;

  beforeEach(async () => {
    harness = await createHarness();
    ({ fileStore, zipArchiver } = harness.services);
    await fileStore.writeText('source/kit.json', '{}');
    await fileStore.writeText('source/pages/1.png', 'page');
  });

  test('extracts the contents of the source directory without the directory itself', async () => {
    await zipArchiver.createArchive('source', ARCHIVE_PATH);
    await zipArchiver.extractArchive(ARCHIVE_PATH, 'target');
    expect(await fileStore.readText('target/pages/1.png')).toBe('page');
  });

  test('sums the unpacked sizes', async () => {
    await zipArchiver.createArchive('source', ARCHIVE_PATH);
    expect(await zipArchiver.getUnpackedByteCount(ARCHIVE_PATH)).toBe(6);
  });

  test('replaces an existing archive', async () => {
    await harness.writeBytes(ARCHIVE_PATH, zipSync({ 'old.txt': Buffer.from('old') }));
    await zipArchiver.createArchive('source', ARCHIVE_PATH);
    await zipArchiver.extractArchive(ARCHIVE_PATH, 'target');
    expect(await fileStore.hasFile('target/old.txt')).toBe(false);
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();
    await zipArchiver.createArchive('source', ARCHIVE_PATH, onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('does not report a later operation to an earlier listener', async () => {
    const onProgress = jest.fn();
    await zipArchiver.createArchive('source', ARCHIVE_PATH, onProgress);
    onProgress.mockClear();
    await zipArchiver.extractArchive(ARCHIVE_PATH, 'target');
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('rejects a truncated archive', async () => {
    await harness.writeBytes(ARCHIVE_PATH, zipSync({ 'a.txt': Buffer.from('a') }).slice(0, -30));
    await expect(zipArchiver.getUnpackedByteCount(ARCHIVE_PATH)).rejects.toBeDefined();
  });

  test('rejects an entry outside the target directory, and does not write it', async () => {
    await harness.writeBytes(ARCHIVE_PATH, zipSync({ '../outside.txt': Buffer.from('a') }));
    await expect(zipArchiver.extractArchive(ARCHIVE_PATH, 'target')).rejects.toThrow('outside');
    expect(await fileStore.hasFile('outside.txt')).toBe(false);
  });
});
