import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { ScriptError } from './runScript';
import { replaceDatabaseName } from './settings';

const CONNECTION_TIMEOUT_MS = 5000;
const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_CODE = '3D000';

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    throw new ScriptError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as "${client.user}" (${cause}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to a server where you may create databases:\n' +
        '  export DATABASE_URL=postgresql://USER:PASSWORD@127.0.0.1:5432/sprueline_dev',
      { cause },
    );
  } finally {
    await client.end();
  }
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function isUnknownDatabaseError(error: unknown): boolean {
  return (
    error instanceof ScriptError &&
    error.cause instanceof DatabaseError &&
    error.cause.code === UNKNOWN_DATABASE_CODE
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!isUnknownDatabaseError(error)) {
      throw error;
    }
    await executeStatement(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE),
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
