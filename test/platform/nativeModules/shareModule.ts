import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { CACHES_DIRECTORY, isAndroid } from './simulatedPhone';

export const sharedItems: { fileName?: string; text: string }[] = [];

/** Follows RNShare.mm and ShareIntent.java of react-native-share. */
export const shareModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async (options: { url?: string; urls?: string[]; message?: string }) => {
    const uri = isAndroid() ? options.url : options.urls?.[0];
    if (!uri) {
      sharedItems.push({ text: options.message ?? '' });
      return { success: true };
    }
    const path = fileURLToPath(uri);
    if (isAndroid() && !path.startsWith(CACHES_DIRECTORY)) {
      throw new Error('share_download_paths.xml has no root for this file');
    }
    sharedItems.push({ fileName: basename(path), text: readFileSync(path, 'utf8') });
    return { success: true };
  }),
};
