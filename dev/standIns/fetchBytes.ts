import { DownloadError, type DownloadOptions } from '@/platform/FileStore';

export type FetchFunction = (url: string, options: { signal: AbortSignal }) => Promise<Response>;

const HTTP_OK = 200;

/** Returns the body of a 200 response. `timeoutMs` restarts with each chunk that arrives. */
export async function fetchBytes(
  fetchResponse: FetchFunction,
  url: string,
  { signal, timeoutMs }: DownloadOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timeoutId = setTimeout(abortRequest, timeoutMs);
  const restartTimeout = (): void => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, timeoutMs);
  };
  signal.addEventListener('abort', abortRequest);
  try {
    signal.throwIfAborted();
    const response = await fetchResponse(url, { signal: controller.signal });
    if (response.status !== HTTP_OK) {
      throw new DownloadError(url, response.status);
    }
    return await readBody(response, restartTimeout);
  } catch (cause) {
    throw cause instanceof DownloadError ? cause : new DownloadError(url, null, { cause });
  } finally {
    clearTimeout(timeoutId);
    signal.removeEventListener('abort', abortRequest);
  }
}

async function readBody(response: Response, onChunk: () => void): Promise<Uint8Array<ArrayBuffer>> {
  const observedBody = response.body?.pipeThrough(
    new TransformStream({
      transform(chunk, controller): void {
        onChunk();
        controller.enqueue(chunk);
      },
    }),
  );
  return new Uint8Array(await new Response(observedBody).arrayBuffer());
}
