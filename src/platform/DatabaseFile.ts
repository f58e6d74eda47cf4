export const DATABASE_FILE_NAME = 'sprueline.sqlite';

/** Appended to `DATABASE_FILE_NAME`, they name the database and SQLite's auxiliary files. */
export const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export interface SqlResult {
  rows: Record<string, unknown>[];
  changedRowCount: number;
}

/** One SQLite connection. It starts with SQLite's defaults, so foreign keys are off. */
export interface SqlConnection {
  /** Runs exactly one statement. */
  executeQuery(sql: string, parameters: readonly unknown[]): Promise<SqlResult>;
  close(): Promise<void>;
}

/** The app's SQLite file, together with its write-ahead log. */
export interface DatabaseFile {
  /** Creates the file if it does not exist. */
  openConnection(): Promise<SqlConnection>;
  getByteCount(): Promise<number>;
  /** Copies the files into `targetDirectory`, a FileStore path. No connection may be open. */
  copyFiles(targetDirectory: string): Promise<void>;
  /** No connection may be open. */
  deleteFiles(): Promise<void>;
}
