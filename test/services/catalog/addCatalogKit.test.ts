import { waitFor } from '@testing-library/react-native';

import { getCachedKit } from '@/database/repositories/catalogCacheRepository';
import { getKitDefinition } from '@/database/repositories/kitRepository';
import { TEMPORARY_DIRECTORY } from '@/platform/FileStore';
import { addCatalogKit } from '@/services/catalog/addCatalogKit';
import { PARALLEL_DOWNLOAD_COUNT } from '@/services/catalog/downloadPages';
import { LOG_PATH } from '@/services/FileLogger';
import { KITS_DIRECTORY } from '@/services/kitFiles';
import { TaskCancelledError } from '@/services/LongTask';

import { createCatalogPages, EXAMPLE_ROBOT } from '../../fakes/FakeCatalogApi';
import type { FakeDownload } from '../../fakes/platform/createFakeFetch';
import { createTestImageBytes, parseTestImage } from '../../fakes/platform/testImages';
import { createTestServices, type TestServices } from '../../support/createTestServices';
import { expectAtomic } from '../../support/failureInjection';
import { readAllRows } from '../../support/storedState';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  serveImages(services);
});

/** Labels each image with its URL. `secondPage` replaces the response for page 2. */
function serveImages({ fileStore }: TestServices, secondPage?: FakeDownload) {
  fileStore.onDownload = url =>
    (url.endsWith('/page-2.jpg') && secondPage) || createTestImageBytes({ label: url });
}

function addExampleRobot(signal = new AbortController().signal, reportProgress = jest.fn()) {
  return addCatalogKit(services, EXAMPLE_ROBOT.catalogId, { signal, reportProgress });
}

async function expectNothingStored() {
  expect(Object.values(await readAllRows(services.database)).flat()).toEqual([]);
  expect(await services.fileStore.listFiles(KITS_DIRECTORY)).toEqual([]);
  expect(await services.fileStore.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
}

test('copies the kit into the backlog', async () => {
  const { kitId, isIncomplete } = await addExampleRobot();

  const rows = await readAllRows(services.database);
  expect(isIncomplete).toBe(false);
  expect(rows.kit).toMatchObject([{ catalogId: 'hg-0001', isCustom: 0, totalQuantity: 5 }]);
  expect(rows.build).toMatchObject([{ kitId, state: 'backlog' }]);
  expect(rows.manualStep).toHaveLength(1);
});

test('stores the image and the thumbnail of each page', async () => {
  const { kitId } = await addExampleRobot();

  const { pages } = await getKitDefinition(services.database, kitId);
  const paths = pages.flatMap(page => [page.imageUri, page.thumbnailUri]);
  const files = await Promise.all(paths.map(path => services.fileStore.readBytes(path)));
  expect(files.map(bytes => parseTestImage(bytes).label)).toEqual([
    'https://catalog.test/images/page-1.jpg',
    'https://catalog.test/images/thumbnail-1.jpg',
    'https://catalog.test/images/page-2.jpg',
    'https://catalog.test/images/thumbnail-2.jpg',
  ]);
});

test('a PNG page keeps its extension', async () => {
  const pages = createCatalogPages(1).map(page => ({ ...page, imageUri: '/images/page.png' }));
  services.catalogApi.records = [{ ...EXAMPLE_ROBOT, pages }];

  const { kitId } = await addExampleRobot();

  const definition = await getKitDefinition(services.database, kitId);
  expect(definition.pages[0]?.imageUri).toMatch(/\.png$/);
});

test('caches the added kit', async () => {
  await addExampleRobot();

  expect((await getCachedKit(services.database, 'hg-0001'))?.definition).toEqual(EXAMPLE_ROBOT);
});

test('reports each downloaded page', async () => {
  const reportProgress = jest.fn();

  await addExampleRobot(undefined, reportProgress);

  expect(reportProgress.mock.calls.slice(1)).toEqual([
    [0.5, 'Page 1 of 2'],
    [1, 'Page 2 of 2'],
  ]);
});

test('logs the skipped records of an incomplete kit', async () => {
  services.catalogApi.records = [{ ...EXAMPLE_ROBOT, runners: EXAMPLE_ROBOT.runners.slice(0, 1) }];

  const { isIncomplete } = await addExampleRobot();

  expect(isIncomplete).toBe(true);
  expect(await services.fileStore.readText(LOG_PATH)).toContain('refers to a missing runner');
});

test.each<[string, FakeDownload]>([
  ['a 404 response', 404],
  ['a lost connection', 'unreachable'],
])('%s for one page fails the add and stores nothing', async (_name, download) => {
  serveImages(services, download);

  await expect(addExampleRobot()).rejects.toThrow('Page 2 of the manual couldn’t be downloaded');
  await expectNothingStored();
});

test('a download that never answers times out', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  services.fileStore.onDownload = () => 'unresponsive';
  const result = addExampleRobot().catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(10_000);
  jest.useRealTimers();

  expect(String(await result)).toContain('couldn’t be downloaded');
  await expectNothingStored();
});

test('a sign-in page with status 200 fails the add and stores nothing', async () => {
  serveImages(services, new TextEncoder().encode('<html>Sign in to the Wi-Fi</html>'));

  await expect(addExampleRobot()).rejects.toThrow('Page 2 of the manual is not a readable image');
  await expectNothingStored();
});

test('a refused kit request fails the add and stores nothing', async () => {
  services.catalogApi.mode = 'refusing';

  await expect(addExampleRobot()).rejects.toThrow('The catalog isn’t available right now');
  await expectNothingStored();
});

test('cancelling starts no further download and stores nothing', async () => {
  services.catalogApi.records = [{ ...EXAMPLE_ROBOT, pages: createCatalogPages(20) }];
  services.fileStore.onDownload = () => 'unresponsive';
  const controller = new AbortController();
  const result = addExampleRobot(controller.signal);
  await waitFor(() => expect(services.fileStore.requestedUrls).not.toEqual([]));

  controller.abort();

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(services.fileStore.requestedUrls).toHaveLength(PARALLEL_DOWNLOAD_COUNT);
  await expectNothingStored();
});

test('cancelling at the last page stores nothing', async () => {
  const controller = new AbortController();
  const reportProgress = jest.fn(fraction => fraction === 1 && controller.abort());

  await expect(addExampleRobot(controller.signal, reportProgress)).rejects.toThrow(
    TaskCancelledError,
  );
  await expectNothingStored();
});

test('the clean-up waits for a download that is still writing', async () => {
  const { fileStore } = services;
  const writePaths: string[] = [];
  const failDownload = fileStore.downloadFile.bind(fileStore);
  serveImages(services, 404);
  fileStore.onWrite = path => writePaths.push(path);
  fileStore.downloadFile = async (url, path, options) => {
    if (!url.endsWith('/page-1.jpg')) return failDownload(url, path, options);
    await new Promise(resolve => options.signal.addEventListener('abort', resolve));
    await new Promise(resolve => setImmediate(resolve));
    return fileStore.writeBytes(path, createTestImageBytes());
  };

  await expect(addExampleRobot()).rejects.toThrow('Page 2');

  expect(writePaths).toEqual([
    expect.stringMatching(/image\.jpg$/),
    expect.stringMatching(/^temporary\/[\w-]+$/),
  ]);
});

test('a failure at any write adds all or nothing', async () => {
  await expectAtomic(async freshServices => {
    services = freshServices;
    serveImages(services);
    return addExampleRobot;
  });
});
