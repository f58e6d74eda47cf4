import type { Database, SqlJsStatic, SqlValue } from 'sql.js';

import {
  DATABASE_FILE_NAME,
  type DatabaseFile,
  type SqlConnection,
  type SqlResult,
} from '@/platform/DatabaseFile';

import type { BinaryFileStore, Bytes } from './BinaryFileStore';
import type { BlobStorage } from './BlobStorage';

const SELECT_PATTERN = /^\s*select\b/i;

/** Settings of a connection, not of the file. `export()` reopens the connection and resets them. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'recursive_triggers', 'synchronous', 'busy_timeout'];

export class SqlJsDatabaseFile implements DatabaseFile {
  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly storage: BlobStorage,
    private readonly fileStore: BinaryFileStore,
  ) {}

  async openConnection(): Promise<SqlConnection> {
    const database = new this.sqlJs.Database(await this.loadBytes());
    return {
      executeQuery: async (sql, parameters) => {
        const result = runStatement(database, sql, parameters);
        if (!SELECT_PATTERN.test(sql) && !isInTransaction(database)) {
          await this.storage.saveBlob(DATABASE_FILE_NAME, new Blob([exportBytes(database)]));
        }
        return result;
      },
      close: async () => database.close(),
    };
  }

  async getByteCount(): Promise<number> {
    return (await this.loadBytes())?.length ?? 0;
  }

  async copyFiles(targetDirectory: string): Promise<void> {
    const bytes = await this.loadBytes();
    if (bytes) {
      await this.fileStore.writeBytes(`${targetDirectory}/${DATABASE_FILE_NAME}`, bytes);
    }
  }

  deleteFiles(): Promise<void> {
    return this.storage.deleteAllBlobs();
  }

  private async loadBytes(): Promise<Bytes | undefined> {
    const blob = (await this.storage.loadBlobs()).get(DATABASE_FILE_NAME);
    return blob && new Uint8Array(await blob.arrayBuffer());
  }
}

function runStatement(database: Database, sql: string, parameters: readonly unknown[]): SqlResult {
  const statement = database.prepare(sql, parameters as SqlValue[]);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return { rows, changedRowCount: database.getRowsModified() };
  } finally {
    statement.free();
  }
}

/** sql.js does not expose `sqlite3_get_autocommit`, but BEGIN fails inside a transaction. */
function isInTransaction(database: Database): boolean {
  try {
    database.run('BEGIN; ROLLBACK');
    return false;
  } catch (error) {
    if (String(error).includes('within a transaction')) {
      return true;
    }
    throw error;
  }
}

function exportBytes(database: Database): Bytes {
  const assignments = CONNECTION_PRAGMAS.map(
    name => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]}`,
  );
  const bytes = database.export() as Bytes;
  database.run(assignments.join(';'));
  return bytes;
}
