import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { delay, isEqual } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';

import { getBuildProgress } from '@/database/repositories/progressRepository';
import { applyPartProgressUpdate, type BuildProgress } from '@/domain/progress';

import { generateSections } from '../../dev/sampleData/createKitDefinition';
import { seedBuild } from '../../dev/sampleData/seedBuild';
import { createTemporaryDirectory } from '../fakes/platform/createTemporaryDirectory';
import { createTestServices } from '../support/createTestServices';
import { getTick } from './tickSequence';

const KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 20;
const TIMEOUT_MS = 600_000;

/** One bundle starts in a fraction of the time that compiling the modules 200 times would take. */
function bundleChildScript() {
  const outputPath = join(createTemporaryDirectory(), 'tickUntilKilled.cjs');
  execFileSync('npx', [
    'esbuild',
    join(__dirname, 'tickUntilKilled.ts'),
    ...['--bundle', '--platform=node', '--external:better-sqlite3', '--log-level=error'],
    `--outfile=${outputPath}`,
  ]);
  return outputPath;
}

/** Returns the index of the last tick that the process acknowledged before SIGKILL. */
async function runUntilKilled(commandArguments: string[], killDelayMs: number) {
  const child = spawn(process.execPath, commandArguments, {
    env: { ...process.env, NODE_PATH: join(process.cwd(), 'node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', data => (output += data));
  const closing = once(child, 'close');
  await Promise.race([once(child.stdout, 'data'), closing]);
  await delay(killDelayMs);
  child.kill('SIGKILL');
  const [, signal] = await closing;
  expect(signal).toBe('SIGKILL');
  return Number(output.trim().split('\n').at(-1));
}

test(
  'no acknowledged tick is lost when the process is killed at random points',
  async () => {
    const { database, databaseFile, closeDatabase } = await createTestServices();
    const outline = { sections: generateSections(60), state: 'in_progress' } as const;
    const { kitId, buildId, partIndex } = await seedBuild(database, outline);
    const childArguments = [bundleChildScript(), databaseFile.absolutePath, kitId, buildId];
    let expected: BuildProgress = {};
    let tickCount = 0;

    function applyNextTick() {
      expected = applyPartProgressUpdate(expected, partIndex, getTick(partIndex, tickCount));
      tickCount += 1;
    }

    for (const killDelayMs of fc.sample(fc.nat(MAX_KILL_DELAY_MS), KILL_COUNT)) {
      await closeDatabase();
      const lastIndex = await runUntilKilled([...childArguments, `${tickCount}`], killDelayMs);

      while (tickCount <= lastIndex) applyNextTick();
      const stored = await getBuildProgress(database, buildId);
      // The kill may have come between a commit and its acknowledgement.
      if (!isEqual(stored, expected)) applyNextTick();
      expect(stored).toEqual(expected);
      expect((await sql`pragma foreign_key_check`.execute(database)).rows).toEqual([]);
      expect((await sql`pragma integrity_check`.execute(database)).rows).toEqual([
        { integrity_check: 'ok' },
      ]);
    }
  },
  TIMEOUT_MS,
);
