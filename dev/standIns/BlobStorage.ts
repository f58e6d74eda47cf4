import { clear, createStore, delMany, entries, set } from 'idb-keyval';

/** Blobs that survive a reload. */
export interface BlobStorage {
  loadBlobs(): Promise<Map<string, Blob>>;
  saveBlob(key: string, blob: Blob): Promise<void>;
  deleteBlobs(keys: string[]): Promise<void>;
  deleteAllBlobs(): Promise<void>;
}

let pendingWriteCount = 0;

/** Publishes `data-pending-writes` on the page, so that a test can wait before it reloads. */
async function trackWrite(write: Promise<void>): Promise<void> {
  const { dataset } = document.documentElement;
  dataset.pendingWrites = String((pendingWriteCount += 1));
  try {
    await write;
  } finally {
    dataset.pendingWrites = String((pendingWriteCount -= 1));
  }
}

export function createIndexedDbStorage(databaseName: string): BlobStorage {
  const store = createStore(databaseName, 'blobs');
  return {
    loadBlobs: async () => new Map(await entries<string, Blob>(store)),
    saveBlob: (key, blob) => trackWrite(set(key, blob, store)),
    deleteBlobs: keys => trackWrite(delMany(keys, store)),
    deleteAllBlobs: () => clear(store),
  };
}
