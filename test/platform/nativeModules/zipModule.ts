import * as fs from 'node:fs';
import { dirname, join, sep } from 'node:path';

import { unzipSync, zipSync } from 'fflate';
import { DeviceEventEmitter } from 'react-native';

import { createNativeError, createNativeEventMethods, isAndroid } from './simulatedPhone';

function readEntries(archivePath: string) {
  return unzipSync(fs.readFileSync(archivePath));
}

function emitCompletion(archivePath: string) {
  const filePath = isAndroid() ? archivePath : '';
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress: 1, filePath });
}

/** Follows RNZipArchive.mm and RNZipArchiveModule.java of react-native-zip-archive. */
export const zipModule = {
  ...createNativeEventMethods(),
  zipFolder: async (sourceDirectory: string, archivePath: string) => {
    // zip4j adds to an existing archive.
    const entries = isAndroid() && fs.existsSync(archivePath) ? readEntries(archivePath) : {};
    for (const name of fs.readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })) {
      if (fs.statSync(join(sourceDirectory, name)).isFile()) {
        entries[name] = fs.readFileSync(join(sourceDirectory, name));
      }
    }
    fs.writeFileSync(archivePath, zipSync(entries));
    emitCompletion(archivePath);
    return archivePath;
  },
  listContents: async (archivePath: string) =>
    Object.entries(readEntries(archivePath)).map(([path, bytes]) => ({ path, size: bytes.length })),
  unzip: async (archivePath: string, targetDirectory: string) => {
    for (const [name, bytes] of Object.entries(readEntries(archivePath))) {
      const path = join(targetDirectory, name);
      if (!path.startsWith(targetDirectory + sep)) {
        throw createNativeError('ERR_UNSAFE_PATH', `Found Zip Path Traversal with ${name}`);
      }
      if (!name.endsWith('/')) {
        fs.mkdirSync(dirname(path), { recursive: true });
        fs.writeFileSync(path, bytes);
      }
    }
    emitCompletion(archivePath);
    return targetDirectory;
  },
};
