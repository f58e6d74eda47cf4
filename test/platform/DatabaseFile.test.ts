import { sumBy } from 'es-toolkit';

import type { DatabaseFile, SqlConnection } from '@/platform/DatabaseFile';

import type { Harness } from './harnesses/Harness';
import { IMPLEMENTATIONS } from './harnesses/implementations';

describe.each(IMPLEMENTATIONS)('DatabaseFile: $name', ({ createHarness }) => {
  let harness: Harness;
  let databaseFile: DatabaseFile;
  let connection: SqlConnection;

  async function runSql(sql: string, ...parameters: unknown[]) {
    return (await connection.executeQuery(sql, parameters)).rows;
  }

  async function reopenAfterRestart() {
    await connection.close();
    connection = await (await harness.restartApp()).databaseFile.openConnection();
  }

  beforeEach(async () => {
    harness = await createHarness();
    databaseFile = harness.services.databaseFile;
    connection = await databaseFile.openConnection();
    await runSql('CREATE TABLE kit (name TEXT UNIQUE, scale TEXT, quantity INTEGER)');
  });

  afterEach(() => connection.close());

  test('binds text, null and numbers, and returns rows by column name', async () => {
    await runSql('INSERT INTO kit VALUES (?, ?, ?)', "Char's ザク", null, 2);
    expect(await runSql('SELECT * FROM kit')).toEqual([
      { name: "Char's ザク", scale: null, quantity: 2 },
    ]);
  });

  test.each(['', 'RETURNING name'])('counts the rows changed by UPDATE %s', async clause => {
    await runSql("INSERT INTO kit (name) VALUES ('a'), ('b')");
    const result = await connection.executeQuery(`UPDATE kit SET quantity = 1 ${clause}`, []);
    expect(result.changedRowCount).toBe(2);
  });

  test("rejects with SQLite's message", async () => {
    await expect(runSql("INSERT INTO kit (name) VALUES ('a'), ('a')")).rejects.toThrow(
      'UNIQUE constraint failed',
    );
  });

  test('starts with foreign keys off', async () => {
    expect(await runSql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
  });

  test('keeps foreign keys on across writes', async () => {
    await runSql('PRAGMA foreign_keys = ON');
    await runSql("INSERT INTO kit (name) VALUES ('a')");
    expect(await runSql('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  test('keeps a committed transaction across a restart', async () => {
    await runSql('PRAGMA journal_mode = WAL');
    await runSql('BEGIN');
    await runSql("INSERT INTO kit (name) VALUES ('a')");
    await runSql('COMMIT');
    await reopenAfterRestart();
    expect(await runSql('SELECT name FROM kit')).toEqual([{ name: 'a' }]);
  });

  test('loses an uncommitted transaction in a restart', async () => {
    await runSql('BEGIN');
    await runSql("INSERT INTO kit (name) VALUES ('a')");
    await reopenAfterRestart();
    expect(await runSql('SELECT name FROM kit')).toEqual([]);
  });

  test('copies as many bytes as it reports', async () => {
    await connection.close();
    await databaseFile.copyFiles('temporary/export');
    const byteCount = await databaseFile.getByteCount();
    connection = await databaseFile.openConnection();
    const copies = await harness.services.fileStore.listFiles('temporary/export');
    expect(byteCount).toBeGreaterThan(0);
    expect(sumBy(copies, copy => copy.byteCount)).toBe(byteCount);
  });

  test('is empty after its files are deleted', async () => {
    await connection.close();
    await databaseFile.deleteFiles();
    connection = await databaseFile.openConnection();
    expect(await runSql('SELECT name FROM sqlite_master')).toEqual([]);
  });
});
