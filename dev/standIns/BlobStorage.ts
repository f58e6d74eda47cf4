import { clear, createStore, delMany, entries, set } from 'idb-keyval';

/** Blobs that survive a reload. */
export interface BlobStorage {
  loadBlobs(): Promise<Map<string, Blob>>;
  saveBlob(key: string, blob: Blob): Promise<void>;
  deleteBlobs(keys: string[]): Promise<void>;
  deleteAllBlobs(): Promise<void>;
}

export function createIndexedDbStorage(databaseName: string): BlobStorage {
  const store = createStore(databaseName, 'blobs');
  return {
    loadBlobs: async () => new Map(await entries<string, Blob>(store)),
    saveBlob: (key, blob) => set(key, blob, store),
    deleteBlobs: keys => delMany(keys, store),
    deleteAllBlobs: () => clear(store),
  };
}
