import type { FakeFile } from '../fakes/platform/FakeFile';
import type { Harness } from './harnesses/Harness';
import { IMPLEMENTATIONS } from './harnesses/implementations';

const FIRST_PHOTO = { fileName: 'page.jpg', content: 'first' };
const SECOND_PHOTO = { fileName: 'page.jpg', content: 'second' };

describe.each(IMPLEMENTATIONS)('PhotoPicker: $name', ({ createHarness }) => {
  let harness: Harness;

  beforeEach(async () => {
    harness = await createHarness();
  });

  function pickPhotos(files: FakeFile[], selectionLimit = 300) {
    harness.selectFiles(files);
    const options = { selectionLimit, targetDirectory: 'temporary/picked' };
    return harness.services.photoPicker.pickPhotos({ ...options, source: 'library' });
  }

  test('describes a photo inside the target directory', async () => {
    const path = expect.stringMatching(/^temporary\/picked\/[^/]+\.jpg$/);
    expect(await pickPhotos([FIRST_PHOTO])).toEqual({
      status: 'picked',
      photos: [{ path, fileName: 'page.jpg', byteCount: 5 }],
    });
  });

  test('keeps photos with the same name apart and in order', async () => {
    const result = await pickPhotos([FIRST_PHOTO, SECOND_PHOTO]);
    const photos = result.status === 'picked' ? result.photos : [];
    const contents = photos.map(photo => harness.services.fileStore.readText(photo.path));
    expect(await Promise.all(contents)).toEqual(['first', 'second']);
  });

  test('returns no more photos than the selection limit', async () => {
    expect(await pickPhotos([FIRST_PHOTO, SECOND_PHOTO], 1)).toHaveProperty('photos.length', 1);
  });

  test('reports a cancellation', async () => {
    expect(await pickPhotos([])).toEqual({ status: 'cancelled' });
  });
});
