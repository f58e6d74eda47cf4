import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Platform } from 'react-native';

import { createTemporaryDirectory } from '../../fakes/platform/createTemporaryDirectory';

/** The app's container. Its name has a space, so that an unencoded URI fails. */
export const CONTAINER_DIRECTORY = join(createTemporaryDirectory(), 'App Data');
export const DOCUMENTS_DIRECTORY = join(CONTAINER_DIRECTORY, 'Documents');
export const CACHES_DIRECTORY = join(CONTAINER_DIRECTORY, 'Caches');

export function createContainer() {
  mkdirSync(DOCUMENTS_DIRECTORY, { recursive: true });
  mkdirSync(CACHES_DIRECTORY, { recursive: true });
}

export function isAndroid() {
  return Platform.OS === 'android';
}

/** React Native turns a native rejection into an `Error` with a `code`. */
export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

export function createNativeEventMethods() {
  return { addListener: jest.fn(), removeListeners: jest.fn() };
}
