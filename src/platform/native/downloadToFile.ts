import RNFS from 'react-native-fs';

import { DownloadError, type DownloadOptions } from '@/platform/FileStore';

const HTTP_OK = 200;
const PROGRESS_EVENTS_PER_TIMEOUT = 10;

/** Rejects with `DownloadError` unless a complete response with status 200 was written. */
export async function downloadToFile(
  url: string,
  absolutePath: string,
  options: DownloadOptions,
): Promise<void> {
  const statusCode = await requestFile(url, absolutePath, options).catch((cause: unknown) => {
    throw new DownloadError(url, null, { cause });
  });
  // react-native-fs resolves for every status code.
  if (statusCode !== HTTP_OK) {
    throw new DownloadError(url, statusCode);
  }
}

/**
 * Resolves with the status code. On iOS the library's promise never settles when an interrupted
 * download could be resumed, so the timeout and the abort reject without waiting for it.
 */
async function requestFile(
  url: string,
  absolutePath: string,
  { signal, timeoutMs }: DownloadOptions,
): Promise<number> {
  if (signal.aborted) {
    throw new Error('Aborted before the request');
  }
  return new Promise((resolve, reject) => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: absolutePath,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      progressInterval: Math.ceil(timeoutMs / PROGRESS_EVENTS_PER_TIMEOUT),
      // iOS sends progress events only when `begin` is set too.
      begin: restartTimeout,
      progress: restartTimeout,
    });

    function restartTimeout(): void {
      clearTimeout(timeoutId);
      if (!isSettled) {
        timeoutId = setTimeout(() => stopRequest(`No data for timeoutMs=${timeoutMs}`), timeoutMs);
      }
    }

    function handleAbort(): void {
      stopRequest('Aborted by the caller');
    }

    function stopRequest(reason: string): void {
      removeListeners();
      RNFS.stopDownload(jobId);
      reject(new Error(reason));
    }

    function removeListeners(): void {
      isSettled = true;
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', handleAbort);
    }

    signal.addEventListener('abort', handleAbort);
    restartTimeout();
    promise.finally(removeListeners).then(({ statusCode }) => resolve(statusCode), reject);
  });
}
