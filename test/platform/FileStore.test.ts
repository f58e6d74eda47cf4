import { sortBy } from 'es-toolkit';

import { DownloadError, type FileStore, TextEncodingError } from '@/platform/FileStore';

import type { Harness } from './harnesses/Harness';
import { IMPLEMENTATIONS } from './harnesses/implementations';

const PAGE_URL = 'https://catalog.test/pages/1.png';

describe.each(IMPLEMENTATIONS)('FileStore: $name', ({ createHarness }) => {
  let harness: Harness;
  let fileStore: FileStore;

  beforeEach(async () => {
    harness = await createHarness();
    fileStore = harness.services.fileStore;
  });

  test('reads back UTF-8 text after a restart', async () => {
    await fileStore.writeText('kits/1/notes.txt', 'ザク II ×2 🤖');
    const restarted = await harness.restartApp();
    expect(await restarted.fileStore.readText('kits/1/notes.txt')).toBe('ザク II ×2 🤖');
  });

  test('treats URI syntax in a file name as plain text', async () => {
    const path = 'kits/No. #2: 100% done?.txt';
    await fileStore.writeText('source.txt', 'text');
    await fileStore.copyFile('source.txt', path);
    await fileStore.appendText(path, '!');
    expect(await fileStore.listFiles('kits')).toEqual([{ path, byteCount: 5 }]);
  });

  test('rejects text in another encoding with TextEncodingError', async () => {
    await harness.writeBytes('kits.csv', Buffer.from('Légende', 'latin1'));
    await expect(fileStore.readText('kits.csv')).rejects.toBeInstanceOf(TextEncodingError);
  });

  test('does not report a missing file as an encoding error', async () => {
    await expect(fileStore.readText('missing.csv')).rejects.not.toBeInstanceOf(TextEncodingError);
  });

  test('hashes a file with SHA-256', async () => {
    await fileStore.writeText('kits.csv', 'abc');
    expect(await fileStore.hashFile('kits.csv')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('keeps a byte order mark', async () => {
    await harness.writeBytes('kits.csv', Buffer.from('\uFEFFname'));
    expect(await fileStore.readText('kits.csv')).toBe('\uFEFFname');
  });

  test('appends to a file that does not exist yet', async () => {
    await fileStore.appendText('logs/app.log', 'first ');
    await fileStore.appendText('logs/app.log', 'second');
    expect(await fileStore.readText('logs/app.log')).toBe('first second');
  });

  test('lists nested files, but not those of a directory with the same prefix', async () => {
    await fileStore.writeText('kits/1/a.txt', 'a');
    await fileStore.writeText('kits/1/pages/b.txt', 'bb');
    await fileStore.writeText('kits/10/c.txt', 'ccc');
    expect(sortBy(await fileStore.listFiles('kits/1'), ['path'])).toEqual([
      { path: 'kits/1/a.txt', byteCount: 1 },
      { path: 'kits/1/pages/b.txt', byteCount: 2 },
    ]);
  });

  test('lists a missing directory as empty', async () => {
    expect(await fileStore.listFiles('missing')).toEqual([]);
  });

  test('does not count a directory as a file', async () => {
    await fileStore.writeText('kits/a.txt', 'a');
    expect(await fileStore.hasFile('kits')).toBe(false);
  });

  describe.each(['copyFile', 'moveFile'] as const)('%s', method => {
    test('replaces an existing target', async () => {
      await fileStore.writeText('temporary/new.txt', 'new');
      await fileStore.writeText('kits/target.txt', 'previous');
      await fileStore[method]('temporary/new.txt', 'kits/target.txt');
      expect(await fileStore.readText('kits/target.txt')).toBe('new');
    });

    test('keeps the target when the source is missing', async () => {
      await fileStore.writeText('target.txt', 'previous');
      await expect(fileStore[method]('missing.txt', 'target.txt')).rejects.toBeDefined();
      expect(await fileStore.readText('target.txt')).toBe('previous');
    });
  });

  test('removes the source of a move', async () => {
    await fileStore.writeText('source.txt', 'text');
    await fileStore.moveFile('source.txt', 'kits/1/target.txt');
    expect(await fileStore.hasFile('source.txt')).toBe(false);
  });

  test('deletes a directory, but not one with the same prefix', async () => {
    await fileStore.writeText('kits/1/pages/a.txt', 'a');
    await fileStore.writeText('kits/10/b.txt', 'b');
    await fileStore.deletePath('kits/1');
    expect(await fileStore.listFiles('kits')).toEqual([{ path: 'kits/10/b.txt', byteCount: 1 }]);
  });

  test('accepts the deletion of a missing path', async () => {
    await expect(fileStore.deletePath('missing')).resolves.toBeUndefined();
  });

  test.each(['../outside.txt', '/absolute.txt'])('refuses to write to %s', async path => {
    await expect(fileStore.writeText(path, 'text')).rejects.toThrow('must be relative');
  });

  describe('downloadFile', () => {
    function downloadPage({ signal = new AbortController().signal, timeoutMs = 60_000 } = {}) {
      return fileStore.downloadFile(PAGE_URL, 'temporary/kit/1.png', { signal, timeoutMs });
    }

    test('saves the body and nothing else', async () => {
      harness.serveDownload(PAGE_URL, Buffer.from('page'));
      await downloadPage();
      expect(await fileStore.listFiles('temporary')).toEqual([
        { path: 'temporary/kit/1.png', byteCount: 4 },
      ]);
    });

    test.each([404, 500])('rejects status %d and leaves no file', async statusCode => {
      harness.serveDownload(PAGE_URL, statusCode);
      await expect(downloadPage()).rejects.toMatchObject({ name: 'DownloadError', statusCode });
      expect(await fileStore.listFiles('temporary')).toEqual([]);
    });

    test('rejects without a status code when the server is unreachable', async () => {
      harness.serveDownload(PAGE_URL, 'unreachable');
      await expect(downloadPage()).rejects.toMatchObject({ statusCode: null });
    });

    test('rejects after the timeout and leaves no file when the connection drops', async () => {
      harness.serveDownload(PAGE_URL, 'unresponsive');
      await expect(downloadPage({ timeoutMs: 1 })).rejects.toBeInstanceOf(DownloadError);
      expect(await fileStore.listFiles('temporary')).toEqual([]);
    });

    test('rejects when the signal aborts during the request', async () => {
      harness.serveDownload(PAGE_URL, 'unresponsive');
      const controller = new AbortController();
      setImmediate(() => controller.abort());
      await expect(downloadPage(controller)).rejects.toBeInstanceOf(DownloadError);
    });

    test('rejects when the signal has already aborted', async () => {
      harness.serveDownload(PAGE_URL, Buffer.from('page'));
      const signal = AbortSignal.abort();
      await expect(downloadPage({ signal })).rejects.toBeInstanceOf(DownloadError);
    });
  });
});
