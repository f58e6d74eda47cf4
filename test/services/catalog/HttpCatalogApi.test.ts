import fc from 'fast-check';

import { CATALOG_TIMEOUT_MS, type CatalogQuery } from '@/services/catalog/CatalogApi';
import { HttpCatalogApi } from '@/services/catalog/HttpCatalogApi';
import { TaskCancelledError } from '@/services/LongTask';

import { EXAMPLE_ROBOT } from '../../fakes/FakeCatalogApi';

const QUERY: CatalogQuery = { text: '', grade: null, limit: 30, offset: 0 };
const api = new HttpCatalogApi('https://catalog.test/api/');
const fetchMock = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset();
});

afterEach(() => jest.useRealTimers());

function searchKits(query = QUERY, signal = new AbortController().signal) {
  return api.searchKits(query, signal);
}

function rejectOnAbort(signal?: AbortSignal | null) {
  return new Promise<never>((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

function getRequestedUrl() {
  return new URL(String(fetchMock.mock.calls[0]?.[0]));
}

test('sends the filter and the page as parameters', async () => {
  fetchMock.mockResolvedValue(Response.json([]));

  await searchKits({ text: 'ν & 100%+', grade: 'MG', limit: 30, offset: 60 });

  expect(getRequestedUrl().pathname).toBe('/api/catalog');
  expect(Object.fromEntries(getRequestedUrl().searchParams)).toEqual({
    q: 'ν & 100%+',
    grade: 'MG',
    limit: '30',
    offset: '60',
  });
});

test('sends no grade when every grade is selected', async () => {
  fetchMock.mockResolvedValue(Response.json([]));

  await searchKits();

  expect(getRequestedUrl().searchParams.has('grade')).toBe(false);
});

test('gets a kit by its catalogId', async () => {
  fetchMock.mockResolvedValue(Response.json(EXAMPLE_ROBOT));

  const kit = await api.getKit('hg-0001', new AbortController().signal);

  expect(getRequestedUrl().href).toBe('https://catalog.test/api/catalog/hg-0001');
  expect(kit).toEqual({ definition: EXAMPLE_ROBOT, skippedRecords: [] });
});

test.each([404, 422, 500, 503])('status %d is a refusal', async status => {
  fetchMock.mockResolvedValue(Response.json([], { status }));

  await expect(searchKits()).rejects.toMatchObject({ failure: 'refused' });
});

test('a failed connection is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expect(searchKits()).rejects.toMatchObject({ failure: 'unreachable' });
});

test('a body that is not JSON is malformed', async () => {
  fetchMock.mockResolvedValue(new Response('<html>Sign in to the Wi-Fi</html>'));

  await expect(searchKits()).rejects.toMatchObject({ failure: 'malformed' });
});

test('a request times out at 10 seconds, and not before', async () => {
  fetchMock.mockImplementation((_url, options) => rejectOnAbort(options?.signal));
  const onRejected = jest.fn();
  searchKits().catch(onRejected);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
});

test('the timeout covers a body that never ends', async () => {
  fetchMock.mockImplementation(async (_url, options) =>
    Object.assign(new Response(), { json: () => rejectOnAbort(options?.signal) }),
  );
  const result = searchKits().catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(CATALOG_TIMEOUT_MS);

  expect(await result).toMatchObject({ failure: 'timeout' });
});

test('an aborted request is cancelled, not failed', async () => {
  fetchMock.mockImplementation((_url, options) => rejectOnAbort(options?.signal));
  const controller = new AbortController();
  const result = searchKits(QUERY, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow(TaskCancelledError);
});

test('an image path keeps the path of the base URL', () => {
  expect(api.getImageUrl('/images/a.jpg')).toBe('https://catalog.test/api/images/a.jpg');
});

test('no image path resolves to another origin', () => {
  const rootApi = new HttpCatalogApi('https://catalog.test');
  const fragment = fc.constantFrom('/', '\\', '@', '.', '..', ':', '\t', 'https:', 'other.test');
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(new URL(rootApi.getImageUrl(fragments.join(''))).origin).toBe('https://catalog.test');
    }),
  );
});
