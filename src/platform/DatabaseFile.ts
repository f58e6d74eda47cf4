export const DATABASE_FILE_NAME = 'sprueline.sqlite';

export interface SqlResult {
  rows: Record<string, unknown>[];
  /** Meaningful only after INSERT, UPDATE or DELETE. */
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
  /** Creates the file if it does not exist. On the phone, only one connection can be open. */
  openConnection(): Promise<SqlConnection>;
  getByteCount(): Promise<number>;
  /** Copies the files into `targetDirectory`, a FileStore path. No connection may be open. */
  copyFiles(targetDirectory: string): Promise<void>;
  /** No connection may be open. */
  deleteFiles(): Promise<void>;
}
