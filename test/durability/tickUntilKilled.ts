import { writeSync } from 'node:fs';

import { createDatabase } from '@/database/createDatabase';
import { getPartList } from '@/database/repositories/kitRepository';
import { updatePartProgress } from '@/database/repositories/progressRepository';
import { createPartIndex } from '@/domain/partIndex';

import { BetterSqliteDatabaseFile } from '../fakes/platform/BetterSqliteDatabaseFile';
import { NodeFileStore } from '../fakes/platform/NodeFileStore';
import { getTick } from './tickSequence';

const STANDARD_OUTPUT = 1;
/** Ends the process if its parent never kills it. */
const MAX_TICK_COUNT = 50_000;

/** Ticks through the real repositories, and prints the index of each tick that is acknowledged. */
async function tickUntilKilled([
  databasePath = '',
  kitId = '',
  buildId = '',
  firstIndex,
]: string[]) {
  const databaseFile = new BetterSqliteDatabaseFile(databasePath, new NodeFileStore(databasePath));
  const { database } = createDatabase(databaseFile);
  const partIndex = createPartIndex(await getPartList(database, kitId));
  for (let count = 0; count < MAX_TICK_COUNT; count += 1) {
    const tickIndex = Number(firstIndex) + count;
    await updatePartProgress(database, buildId, getTick(partIndex, tickIndex));
    writeSync(STANDARD_OUTPUT, `${tickIndex}\n`);
  }
}

void tickUntilKilled(process.argv.slice(2));
