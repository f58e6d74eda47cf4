import { sumBy } from 'es-toolkit';
import { open, type SQLiteValue } from 'react-native-nitro-sqlite';

import { DATABASE_FILE_NAME, type DatabaseFile, type SqlConnection } from '@/platform/DatabaseFile';
import type { FileStore } from '@/platform/FileStore';

/** nitro-sqlite's `location` and FileStore paths are both relative to the documents directory. */
const DATABASE_DIRECTORY = 'database';

export class NitroDatabaseFile implements DatabaseFile {
  constructor(private readonly fileStore: FileStore) {}

  async openConnection(): Promise<SqlConnection> {
    const connection = open({ name: DATABASE_FILE_NAME, location: DATABASE_DIRECTORY });
    return {
      executeQuery: async (sql, parameters) => {
        const result = await connection.executeAsync(sql, parameters as SQLiteValue[]);
        return { rows: result.rows._array, changedRowCount: result.rowsAffected };
      },
      close: async () => connection.close(),
    };
  }

  async getByteCount(): Promise<number> {
    return sumBy(await this.fileStore.listFiles(DATABASE_DIRECTORY), file => file.byteCount);
  }

  async copyFiles(targetDirectory: string): Promise<void> {
    for (const { path } of await this.fileStore.listFiles(DATABASE_DIRECTORY)) {
      await this.fileStore.copyFile(path, targetDirectory + path.slice(DATABASE_DIRECTORY.length));
    }
  }

  deleteFiles(): Promise<void> {
    return this.fileStore.deletePath(DATABASE_DIRECTORY);
  }
}
