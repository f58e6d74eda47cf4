import type { FetchFunction } from '../../../dev/standIns/fetchBytes';

/** A body with status 200, an error status code, a refused connection, or no answer at all. */
export type FakeDownload = Uint8Array | number | 'unreachable' | 'unresponsive';

export function createFakeFetch(
  getDownload: (url: string) => FakeDownload | Promise<FakeDownload>,
): FetchFunction {
  return (url, { signal }) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      Promise.resolve(getDownload(url)).then(download => {
        if (download === 'unreachable') {
          reject(new TypeError('Network request failed'));
        } else if (typeof download === 'number') {
          resolve(new Response('Error page', { status: download }));
        } else if (download !== 'unresponsive') {
          resolve(new Response(new Uint8Array(download)));
        }
      }, reject);
    });
}
