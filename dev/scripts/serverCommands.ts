import path from 'node:path';

import which from 'which';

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

/** Returns the path of the executable `name` in the server's virtual environment. */
export function findServerExecutable(name: string): string {
  const executablePath = which.sync(name, { path: EXECUTABLE_DIRECTORY, nothrow: true });
  if (executablePath === null) {
    throw new ScriptError("The server's packages are missing. Run: poetry -C server install");
  }
  return executablePath;
}

export async function runCatalogCli(
  args: string[],
  env: ServerEnvironment,
  cwd = PROJECT_ROOT,
): Promise<void> {
  await runCommand(findServerExecutable('sprueline-catalog'), args, { env, cwd });
}

/** Runs `python -m moduleName` in server/, with the development settings and database. */
export async function runServerModule(moduleName: string, args: string[]): Promise<void> {
  await createDatabaseIfMissing(DEVELOPMENT_ENVIRONMENT.DATABASE_URL);
  await runCommand(findServerExecutable('python'), ['-m', moduleName, ...args], {
    env: DEVELOPMENT_ENVIRONMENT,
    cwd: SERVER_DIRECTORY,
  });
}

export async function prepareDatabase(env: ServerEnvironment): Promise<void> {
  await createDatabaseIfMissing(env.DATABASE_URL);
  await runCatalogCli(['migrate'], env);
}

export async function importSamples(env: ServerEnvironment): Promise<void> {
  await runCommand(findServerExecutable('python'), ['-m', 'dev.samples', SAMPLE_DIRECTORY]);
  await runCatalogCli(['import', SAMPLE_DIRECTORY], env);
}

export async function serveApi(port: number, env: ServerEnvironment): Promise<void> {
  await runCatalogCli(['serve', '--host', LOOPBACK_HOST, '--port', String(port)], env);
}
