import { existsSync, mkdirSync } from 'node:fs';
import { readFile, rm, stat } from 'node:fs/promises';
import { basename, dirname } from 'node:path';

import Database from 'better-sqlite3';
import { sumBy } from 'es-toolkit';

import { type DatabaseFile, type SqlConnection, type SqlResult } from '@/platform/DatabaseFile';

import type { NodeFileStore } from './NodeFileStore';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export class BetterSqliteDatabaseFile implements DatabaseFile {
  /** Runs before each statement. It may count statements, return a promise to delay, or throw. */
  onStatement?: (sql: string, parameters: readonly unknown[]) => unknown;

  constructor(
    readonly absolutePath: string,
    private readonly fileStore: NodeFileStore,
  ) {}

  async openConnection(): Promise<SqlConnection> {
    mkdirSync(dirname(this.absolutePath), { recursive: true });
    const database = new Database(this.absolutePath);
    // better-sqlite3 turns foreign keys on, which would hide a missing pragma in the app.
    database.pragma('foreign_keys = OFF');
    return {
      executeQuery: async (sql, parameters) => {
        await this.onStatement?.(sql, parameters);
        return runStatement(database, sql, parameters);
      },
      close: async () => {
        database.close();
      },
    };
  }

  async getByteCount(): Promise<number> {
    const statistics = await Promise.all(this.listExistingPaths().map(path => stat(path)));
    return sumBy(statistics, ({ size }) => size);
  }

  async copyFiles(targetDirectory: string): Promise<void> {
    for (const path of this.listExistingPaths()) {
      await this.fileStore.writeBytes(`${targetDirectory}/${basename(path)}`, await readFile(path));
    }
  }

  async deleteFiles(): Promise<void> {
    await Promise.all(this.listExistingPaths().map(path => rm(path)));
  }

  private listExistingPaths(): string[] {
    return DATABASE_FILE_SUFFIXES.map(suffix => this.absolutePath + suffix).filter(existsSync);
  }
}

export function runStatement(
  database: Database.Database,
  sql: string,
  parameters: readonly unknown[],
): SqlResult {
  try {
    const statement = database.prepare<unknown[], Record<string, unknown>>(sql);
    if (!statement.reader) {
      return { rows: [], changedRowCount: statement.run(parameters).changes };
    }
    const rows = statement.all(parameters);
    return { rows, changedRowCount: statement.readonly ? 0 : rows.length };
  } catch (cause) {
    // As on the phone, only the message identifies the failure. The addon's own error class also
    // fails `instanceof Error` in every Jest sandbox but the first.
    throw new Error((cause as Error).message, { cause });
  }
}
