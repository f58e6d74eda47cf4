import { existsSync } from 'node:fs';
import path from 'node:path';

import { createDatabaseIfMissing } from './postgres';
import { runCommand, ScriptError } from './runScript';
import {
  DEVELOPMENT_ENVIRONMENT,
  LOOPBACK_HOST,
  PROJECT_ROOT,
  SAMPLE_DIRECTORY,
  type ServerEnvironment,
} from './settings';

const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');
const EXECUTABLE_DIRECTORY = path.join(
  SERVER_DIRECTORY,
  '.venv',
  process.platform === 'win32' ? 'Scripts' : 'bin',
);

// Passed to Python explicitly: `poetry -C server install` gives it a shebang relative to server/.
export const CATALOG_CLI_PATH = path.join(EXECUTABLE_DIRECTORY, 'sprueline-catalog');

/** Returns the interpreter of the server's virtual environment. */
export function getPythonPath(): string {
  if (!existsSync(CATALOG_CLI_PATH)) {
    throw new ScriptError("The server's packages are missing. Run: poetry -C server install");
  }
  return path.join(EXECUTABLE_DIRECTORY, 'python');
}

export async function runCatalogCli(
  args: string[],
  env: ServerEnvironment,
  cwd = PROJECT_ROOT,
): Promise<void> {
  await runCommand(getPythonPath(), [CATALOG_CLI_PATH, ...args], { env, cwd });
}

/** Runs `python -m moduleName` in server/, with the development settings and database. */
export async function runServerModule(moduleName: string, args: string[]): Promise<void> {
  await createDatabaseIfMissing(DEVELOPMENT_ENVIRONMENT.DATABASE_URL);
  await runCommand(getPythonPath(), ['-m', moduleName, ...args], {
    env: DEVELOPMENT_ENVIRONMENT,
    cwd: SERVER_DIRECTORY,
  });
}

export async function prepareDatabase(env: ServerEnvironment): Promise<void> {
  await createDatabaseIfMissing(env.DATABASE_URL);
  await runCatalogCli(['migrate'], env);
}

export async function importSamples(env: ServerEnvironment): Promise<void> {
  await runCommand(getPythonPath(), ['-m', 'dev.samples', SAMPLE_DIRECTORY]);
  await runCatalogCli(['import', SAMPLE_DIRECTORY], env);
}

export async function serveApi(port: number, env: ServerEnvironment): Promise<void> {
  await runCatalogCli(['serve', '--host', LOOPBACK_HOST, '--port', String(port)], env);
}
