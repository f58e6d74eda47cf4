// Behavior that only the native modules produce, and that the contract suites therefore omit.
import { readdirSync } from 'node:fs';

import { delay } from 'es-toolkit';
import { DeviceEventEmitter, Linking } from 'react-native';

import { createNativeHarness } from './harnesses/createNativeHarness';
import { fileSystemModule } from './nativeModules/fileSystemModule';
import { setConnectionType } from './nativeModules/netInfoModule';
import { documentPickerModule, imagePickerModule } from './nativeModules/pickerModules';
import { shareModule } from './nativeModules/shareModule';
import { CACHES_DIRECTORY } from './nativeModules/simulatedPhone';

describe('NetInfoNetworkMonitor', () => {
  test('sends no reachability probe', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
    const { services } = await createNativeHarness('ios');
    services.networkMonitor.subscribe(jest.fn());
    await delay(0);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test.each([null, false])(
    'reports an unknown state with isConnected=%s as online',
    async value => {
      const { services } = await createNativeHarness('ios');
      const listener = jest.fn();
      setConnectionType('unknown', value);
      services.networkMonitor.subscribe(listener);
      await delay(0);
      expect(listener).toHaveBeenCalledWith(true);
      expect(listener).not.toHaveBeenCalledWith(false);
    },
  );
});

describe('NativeFileStore', () => {
  afterEach(() => jest.useRealTimers());

  async function startStalledDownload() {
    const { services, serveDownload } = await createNativeHarness('ios');
    jest.useFakeTimers();
    serveDownload('https://catalog.test/1.png', 'unresponsive');
    const options = { signal: new AbortController().signal, timeoutMs: 1000 };
    const onError = jest.fn();
    services.fileStore.downloadFile('https://catalog.test/1.png', '1.png', options).catch(onError);
    await jest.advanceTimersByTimeAsync(0);
    return { onError, jobId: fileSystemModule.downloadFile.mock.lastCall?.[0].jobId };
  }

  test('stops the native download at the timeout', async () => {
    const { jobId } = await startStalledDownload();
    await jest.advanceTimersByTimeAsync(1000);
    expect(fileSystemModule.stopDownload).toHaveBeenCalledWith(jobId);
  });

  test('restarts the timeout when data arrives', async () => {
    const { jobId, onError } = await startStalledDownload();
    await jest.advanceTimersByTimeAsync(900);
    DeviceEventEmitter.emit('DownloadProgress', { jobId });
    await jest.advanceTimersByTimeAsync(900);
    expect(onError).not.toHaveBeenCalled();
  });

  test('refuses to delete the documents directory', async () => {
    const { services } = await createNativeHarness('ios');
    await expect(services.fileStore.deletePath('')).rejects.toThrow('must not be empty');
  });
});

describe('NativePhotoPicker', () => {
  async function pickWithError(errorCode: 'permission' | 'camera_unavailable' | 'others') {
    const { photoPicker } = (await createNativeHarness('android')).services;
    imagePickerModule.launchCamera.mockImplementationOnce((_, respond) => respond({ errorCode }));
    return photoPicker.pickPhotos({ source: 'camera', selectionLimit: 1, targetDirectory: 'a' });
  }

  test.each([
    ['permission', 'permission_denied'],
    ['camera_unavailable', 'camera_unavailable'],
  ] as const)('maps errorCode=%s to status=%s', async (errorCode, status) => {
    expect(await pickWithError(errorCode)).toEqual({ status });
  });

  test('rejects for any other error', async () => {
    await expect(pickWithError('others')).rejects.toThrow('errorCode=others');
  });
});

describe('NativeDocumentPicker', () => {
  async function pickDocument(content: string, reportedSize: number | null) {
    const { services, selectFiles } = await createNativeHarness('android');
    selectFiles([{ fileName: 'kit.zip', content }]);
    documentPickerModule.pick.mockResolvedValueOnce([
      { uri: 'content://1', name: 'kit.zip', size: reportedSize },
    ]);
    const options = { maxByteCount: 4, targetDirectory: 'temporary' };
    return services.documentPicker.pickDocument({ ...options, types: ['zip'] });
  }

  test('does not copy a file whose reported size is above the limit', async () => {
    await pickDocument('large', 5);
    expect(documentPickerModule.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('applies the limit when the provider reports no size', async () => {
    expect(await pickDocument('large', null)).toEqual({ status: 'too_large', fileName: 'kit.zip' });
  });

  test('rejects when the copy fails', async () => {
    await expect(pickDocument('', 3)).rejects.toThrow('No data was copied');
  });

  test("deletes the library's directory for the copy", async () => {
    await pickDocument('zip', 3);
    expect(readdirSync(CACHES_DIRECTORY)).toEqual(['temporary']);
  });
});

test('NativeShareSheet reports a dismissed sheet as cancelled', async () => {
  const { services } = await createNativeHarness('ios');
  shareModule.open.mockResolvedValueOnce({ success: false });
  expect(await services.shareSheet.shareText('A-3')).toBe('cancelled');
});

test("NativeDevice opens the app's system settings", async () => {
  const { services } = await createNativeHarness('ios');
  await services.device.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
