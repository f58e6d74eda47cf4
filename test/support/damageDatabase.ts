import { readFileSync, writeFileSync } from 'node:fs';

import { sql } from 'kysely';

import type { TestServices } from './createTestServices';

const PAGE_BYTE_COUNT = 4_096;

export function readDatabaseBytes({ databaseFile }: TestServices) {
  return readFileSync(databaseFile.absolutePath);
}

export async function overwriteDatabaseHeader(services: TestServices) {
  await overwritePage(services, 1);
}

/** Leaves the header and the schema intact. `name` is a table or an index. */
export async function overwriteRootPage(services: TestServices, name: string) {
  const query = sql<{ rootpage: number }>`select rootpage from sqlite_schema where name = ${name}`;
  const { rows } = await query.execute(services.database);
  await overwritePage(services, rows[0]!.rootpage);
}

export async function setDatabaseVersion(services: TestServices, version: number) {
  await sql`pragma user_version = ${sql.lit(version)}`.execute(services.database);
  await services.closeDatabase();
}

async function overwritePage(services: TestServices, pageNumber: number) {
  await services.closeDatabase();
  const bytes = readDatabaseBytes(services);
  bytes.fill(0xa5, (pageNumber - 1) * PAGE_BYTE_COUNT, pageNumber * PAGE_BYTE_COUNT);
  writeFileSync(services.databaseFile.absolutePath, bytes);
}
