import { screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import { LIMITS } from '@/domain/limits';

import { createTestImageBytes } from '../fakes/platform/testImages';
import { createPhoto, expectHeading, listImagePaths, openManual } from '../support/manual';
import { expectVisible, press } from '../support/renderApp';
import { failStatements } from '../support/storedState';

const EMPTY_TITLE = 'Add photos of your manual pages';

function openEmptyManual() {
  return openManual({ pageCount: 0, hasSteps: false });
}

async function openPageList(pageCount?: number) {
  const seeded = await openManual({ pageCount });
  await press('Contents');
  await press('Edit pages');
  await expectHeading('Manual pages');
  return seeded;
}

describe('adding photos', () => {
  it('opens the viewer on the first photo', async () => {
    const { services } = await openEmptyManual();
    await expectVisible(EMPTY_TITLE);
    services.photoPicker.queuePhotos([createPhoto('a'), createPhoto('b')]);

    await press('Choose from library');

    await expectVisible('Page 1 of 2');
  });

  it('appends them after the last page', async () => {
    const { services, readPageLabels } = await openPageList();
    services.photoPicker.queuePhotos([createPhoto('a'), createPhoto('b')]);

    await press('Add photos');
    await press('Choose from library');

    await expectVisible('6 pages');
    expect(await readPageLabels()).toEqual(['page1', 'page2', 'page3', 'page4', 'a', 'b']);
  });

  it('offers the camera again after a photo', async () => {
    const { services } = await openEmptyManual();
    services.photoPicker.queuePhotos([createPhoto('a')]);
    services.photoPicker.queuePhotos([createPhoto('b')]);

    await press('Take a photo');
    await expectVisible('Page 1 of 1');
    await press('Take next');

    await expectVisible('Page 1 of 2');
  });

  it('stores paths relative to the documents directory', async () => {
    const { services, kitId, readManual } = await openEmptyManual();
    services.photoPicker.queuePhotos([createPhoto('a')]);

    await press('Choose from library');

    await expectVisible('Page 1 of 1');
    const relativePath = expect.stringMatching(`^kits/${kitId}/[^/]+$`);
    expect((await readManual()).pages).toMatchObject([
      { imageUri: relativePath, thumbnailUri: relativePath },
    ]);
  });

  it.each([
    ['is not a readable image', 'text'],
    ['is larger than 50 megapixels', createTestImageBytes({ width: 8_000, height: 7_000 })],
  ])('leaves out a photo that %s, and adds the others', async (problem, content) => {
    const { services } = await openEmptyManual();
    services.photoPicker.queuePhotos([{ fileName: 'bad.jpg', content }, createPhoto('a')]);

    await press('Choose from library');

    await expectVisible(`bad.jpg ${problem}.`);
    await press('OK');
    await expectVisible('Page 1 of 1');
  });

  it('links to system settings when the permission is denied', async () => {
    const { services } = await openEmptyManual();
    services.photoPicker.queueStatus('permission_denied');

    await press('Choose from library');
    await press('Open system settings');

    await waitFor(() => expect(services.device.openSystemSettingsCount).toBe(1));
  });

  it('leaves no file when the import is cancelled', async () => {
    const { services } = await openEmptyManual();
    services.photoPicker.queuePhotos([createPhoto('a'), createPhoto('b')]);
    let resumeImport = () => {};
    jest.spyOn(services.imageProcessor, 'getImageSize').mockReturnValue(
      new Promise(resolve => {
        resumeImport = () => resolve({ width: 30, height: 40 });
      }),
    );

    await press('Choose from library');
    await expectVisible('Photo 1 of 2');
    await press('Cancel');
    resumeImport();

    await waitForElementToBeRemoved(() => screen.queryByText('Adding photos'));
    await waitFor(async () => expect(await listImagePaths(services)).toEqual([]));
    await expectVisible(EMPTY_TITLE);
  });

  it('leaves no new file when the disk is full', async () => {
    const { services } = await openPageList();
    const expected = await listImagePaths(services);
    services.photoPicker.queuePhotos([createPhoto('a')]);
    failStatements(services, /^insert/);

    await press('Add photos');
    await press('Choose from library');

    await expectVisible(/Couldn’t add the photos/);
    expect(await listImagePaths(services)).toEqual(expected);
  });

  it('refuses a page past the limit', async () => {
    await openManual({ pageCount: LIMITS.manualPageCount });

    await press('Contents');
    await press('Add photos');
    await press('Choose from library');

    await expectVisible('A manual can have up to 300 pages.');
  });
});

test('a page can be moved', async () => {
  const { readPageLabels } = await openPageList();

  await press('Page 3 menu');
  await press('Move to start');

  await waitFor(async () =>
    expect(await readPageLabels()).toEqual(['page3', 'page1', 'page2', 'page4']),
  );
});

test('returns to the stored order when a move fails', async () => {
  const { services } = await openPageList();
  failStatements(services, /^update/);

  await press('Page 3 menu');
  await press('Move to start');

  await expectVisible(/Couldn’t save the new order/);
  expect(await screen.findByRole('button', { name: 'Page 3, Step 3' })).toBeVisible();
});

test('replacing a photo keeps the steps of the page', async () => {
  const { services, readManual, readPageLabels } = await openPageList();
  const { steps } = await readManual();
  services.photoPicker.queuePhotos([createPhoto('a')]);

  await press('Page 2 menu');
  await press('Replace photo');
  await press('Take a photo');

  await waitFor(async () => expect((await readPageLabels())[1]).toBe('a'));
  await screen.findByRole('button', { name: 'Rotate page 2' });
  expect((await readManual()).steps).toEqual(steps);
});

describe('deleting a page', () => {
  async function requestDeletion() {
    const seeded = await openPageList();
    await press('Page 1 menu');
    await press('Delete');
    return seeded;
  }

  it('names the steps that go with it', async () => {
    await requestDeletion();
    await expectVisible(/the photo and the 1 step on it/);
  });

  it('keeps the page when cancelled', async () => {
    const { readPageLabels } = await requestDeletion();
    await press('Cancel');
    expect(await readPageLabels()).toHaveLength(4);
  });

  it('removes its files', async () => {
    const { services } = await requestDeletion();
    await press('Delete');
    await expectVisible('3 pages');
    expect(await listImagePaths(services)).toHaveLength(6);
  });

  it('shows the renumbered steps in the viewer', async () => {
    await requestDeletion();
    await press('Delete');
    await expectVisible('3 pages');
    await press('Go back');
    await expectHeading('Step 1 of 2');
  });
});
