import { Mutex } from 'async-mutex';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';

import type { DatabaseFile, SqlConnection } from '@/platform/DatabaseFile';

/**
 * A write-ahead log with `synchronous = full` reaches the disk at every commit, so an acknowledged
 * write survives a power loss. `fullfsync` makes that true on iOS too.
 */
export const CONNECTION_PRAGMAS = [
  'pragma foreign_keys = on',
  'pragma journal_mode = wal',
  'pragma synchronous = full',
  'pragma fullfsync = on',
  // Before Android 13, SQLite finds no writable directory for the journal of a large statement.
  'pragma temp_store = memory',
];

/**
 * Lends one connection to one query or transaction at a time, in the order of the requests. A
 * write therefore never joins, or rolls back with, another action's transaction.
 */
export class SerialSqliteDriver implements Driver {
  private readonly mutex = new Mutex();
  private connection: SqlConnection | null = null;

  constructor(private readonly databaseFile: DatabaseFile) {}

  /** The connection opens on first use, so that it can reopen after `destroy`. */
  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    await this.mutex.acquire();
    try {
      this.connection ??= await this.openConnection();
      return adaptConnection(this.connection);
    } catch (error) {
      this.mutex.release();
      throw error;
    }
  }

  async releaseConnection(): Promise<void> {
    this.mutex.release();
  }

  async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin'));
  }

  async commitTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('rollback'));
  }

  destroy(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.connection?.close();
      this.connection = null;
    });
  }

  private async openConnection(): Promise<SqlConnection> {
    const connection = await this.databaseFile.openConnection();
    try {
      for (const pragma of CONNECTION_PRAGMAS) await connection.executeQuery(pragma, []);
      return connection;
    } catch (error) {
      await connection.close();
      throw error;
    }
  }
}

function adaptConnection(connection: SqlConnection): DatabaseConnection {
  return {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, changedRowCount } = await connection.executeQuery(sql, parameters);
      return { rows: rows as Row[], numAffectedRows: BigInt(changedRowCount) };
    },
    streamQuery() {
      throw new Error('SerialSqliteDriver does not support streamQuery');
    },
  };
}
