import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { FakeDownload } from '../../fakes/platform/createFakeFetch';
import {
  CACHES_DIRECTORY,
  createNativeError,
  createNativeEventMethods,
  DOCUMENTS_DIRECTORY,
  isAndroid,
} from './simulatedPhone';

const FILE_TYPE = 0;
const DIRECTORY_TYPE = 1;

export const downloads = new Map<string, FakeDownload>();

/** Android opens streams with `Uri.parse("file://" + path)`. */
function parseStreamPath(path: string) {
  return isAndroid() ? fileURLToPath(`file://${path}`) : path;
}

function describeFile(path: string) {
  const statistics = fs.statSync(path);
  return { size: statistics.size, type: statistics.isDirectory() ? DIRECTORY_TYPE : FILE_TYPE };
}

/** `NSFileManager` neither copies nor moves onto an existing file. */
function assertTargetIsWritable(targetPath: string) {
  if (!isAndroid() && fs.existsSync(targetPath)) {
    throw createNativeError('ENSCOCOAERRORDOMAIN516', 'An item with the same name already exists');
  }
}

async function downloadFile(options: { jobId: number; fromUrl: string; toFile: string }) {
  const download = downloads.get(options.fromUrl) ?? 404;
  if (download === 'unreachable') {
    throw createNativeError('EUNSPECIFIED', 'Unable to resolve host');
  }
  if (download === 'unresponsive') {
    // An interrupted download leaves a partial file on Android, and never settles on iOS.
    fs.writeFileSync(options.toFile, 'partial');
    return new Promise(() => {});
  }
  if (typeof download === 'number') {
    return { jobId: options.jobId, statusCode: download, bytesWritten: 0 };
  }
  fs.writeFileSync(options.toFile, download);
  return { jobId: options.jobId, statusCode: 200, bytesWritten: download.length };
}

/** Follows RNFSManager.m and RNFSManager.java of react-native-fs. */
export const fileSystemModule = {
  ...createNativeEventMethods(),
  RNFSDocumentDirectoryPath: DOCUMENTS_DIRECTORY,
  RNFSCachesDirectoryPath: CACHES_DIRECTORY,
  RNFSFileTypeRegular: FILE_TYPE,
  RNFSFileTypeDirectory: DIRECTORY_TYPE,
  exists: async (path: string) => fs.existsSync(path),
  stat: async (path: string) => describeFile(path),
  mkdir: async (path: string) => fs.mkdirSync(path, { recursive: true }),
  unlink: async (path: string) => fs.rmSync(path, { recursive: true }),
  readDir: async (path: string) =>
    fs.readdirSync(path).map(name => ({ name, ...describeFile(join(path, name)) })),
  readFile: async (path: string) => {
    if (!fs.existsSync(parseStreamPath(path))) {
      throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
    }
    return fs.readFileSync(parseStreamPath(path), 'base64');
  },
  hash: async (path: string, algorithm: string) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
  writeFile: async (path: string, base64: string) =>
    fs.writeFileSync(parseStreamPath(path), base64, 'base64'),
  appendFile: async (path: string, base64: string) =>
    fs.appendFileSync(parseStreamPath(path), base64, 'base64'),
  copyFile: async (sourcePath: string, targetPath: string) => {
    assertTargetIsWritable(targetPath);
    fs.copyFileSync(parseStreamPath(sourcePath), parseStreamPath(targetPath));
  },
  moveFile: async (sourcePath: string, targetPath: string) => {
    assertTargetIsWritable(targetPath);
    fs.renameSync(sourcePath, targetPath);
  },
  downloadFile: jest.fn(downloadFile),
  stopDownload: jest.fn(),
};
