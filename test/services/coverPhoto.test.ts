import { getBuildSummary } from '@/database/repositories/summaryRepository';
import { KITS_DIRECTORY } from '@/services/kitFiles';
import { deleteCoverPhoto, storeCoverPhoto } from '@/services/photos/coverPhoto';

import { seedBuild } from '../../dev/sampleData/seedBuild';
import type { FakeFile } from '../fakes/platform/FakeFile';
import { createTestImageBytes } from '../fakes/platform/testImages';
import { createTestServices } from '../support/createTestServices';
import { failStatements } from '../support/storedState';

async function createKitWithCover() {
  const services = await createTestServices();
  const { kitId, buildId } = await seedBuild(services.database, {});

  async function storeCover(content: FakeFile['content']) {
    services.photoPicker.queuePhotos([{ fileName: 'model.jpg', content }]);
    const options = { source: 'library', selectionLimit: 1, targetDirectory: 'picked' } as const;
    const result = await services.photoPicker.pickPhotos(options);
    if (result.status !== 'picked') throw new Error(`Picker returned status=${result.status}`);
    await storeCoverPhoto(services, kitId, result.photos[0]!);
  }

  async function readCover() {
    const { coverUri } = await getBuildSummary(services.database, buildId);
    const files = await services.fileStore.listFiles(KITS_DIRECTORY);
    return { coverUri, filePaths: files.map(file => file.path) };
  }

  await storeCover(createTestImageBytes({ width: 4000, height: 3000 }));
  return { services, kitId, storeCover, readCover, firstCover: await readCover() };
}

test('stores a reduced copy of the photo', async () => {
  const { services, firstCover } = await createKitWithCover();

  const size = await services.imageProcessor.getImageSize(firstCover.coverUri!);

  expect(size).toEqual({ width: 1024, height: 768 });
});

test('a new cover deletes the file of the previous one', async () => {
  const { storeCover, readCover, firstCover } = await createKitWithCover();

  await storeCover(createTestImageBytes());

  const { coverUri, filePaths } = await readCover();
  expect(coverUri).not.toBe(firstCover.coverUri);
  expect(filePaths).toEqual([coverUri]);
});

test('removing the cover deletes its file', async () => {
  const { services, kitId, readCover } = await createKitWithCover();

  await deleteCoverPhoto(services, kitId);

  expect(await readCover()).toEqual({ coverUri: null, filePaths: [] });
});

test('an unreadable file is refused and keeps the cover', async () => {
  const { storeCover, readCover, firstCover } = await createKitWithCover();

  await expect(storeCover('not an image')).rejects.toThrow('model.jpg is not a readable image.');

  expect(await readCover()).toEqual(firstCover);
});

test('a failed write keeps the cover and leaves no new file', async () => {
  const { services, storeCover, readCover, firstCover } = await createKitWithCover();
  failStatements(services, /^update/);

  await expect(storeCover(createTestImageBytes())).rejects.toThrow('disk is full');

  expect(await readCover()).toEqual(firstCover);
});
