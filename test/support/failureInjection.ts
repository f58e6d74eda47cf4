import { difference, sortBy } from 'es-toolkit';

import { getKitFilePaths } from '@/database/repositories/kitRepository';
import { KITS_DIRECTORY } from '@/services/kitFiles';

import { createTestServices, type TestServices } from './createTestServices';
import { readAllRows } from './storedState';

const WRITE_STATEMENT = /^\s*(insert|update|delete|commit)/i;

/** Prepares the stored state, and returns the action under test. */
type Arrange = (services: TestServices) => Promise<() => Promise<unknown>>;

/**
 * Runs an action once for each of its database and file writes, and fails that write. An action
 * that rejects must leave the rows and the files as they were. One that resolves all the same, as
 * it does when only a clean-up fails, must have stored its result with every file.
 */
export async function expectAtomic(arrange: Arrange) {
  let rejectionCount = 0;
  for (let failingIndex = 0; ; failingIndex += 1) {
    const services = await createTestServices();
    const act = await arrange(services);
    const previousState = await readStoredState(services);

    const { hasInjected, hasRejected } = await runWithFailure(services, act, failingIndex);

    const state = await readStoredState(services);
    if (hasRejected) {
      rejectionCount += 1;
      expect({ failingIndex, ...state }).toEqual({ failingIndex, ...previousState });
    } else {
      expect(state.rows).not.toEqual(previousState.rows);
      expect(await listMissingFiles(services)).toEqual([]);
    }
    await services.closeDatabase();
    if (!hasInjected) break;
  }
  expect(rejectionCount).toBeGreaterThan(0);
}

async function runWithFailure(
  { databaseFile, fileStore }: TestServices,
  act: () => Promise<unknown>,
  failingIndex: number,
) {
  let writeCount = 0;
  function countWrite() {
    writeCount += 1;
    if (writeCount - 1 === failingIndex) throw new Error('database or disk is full');
  }
  databaseFile.onStatement = statement => WRITE_STATEMENT.test(statement) && countWrite();
  fileStore.onWrite = countWrite;

  const [result] = await Promise.allSettled([act()]);

  databaseFile.onStatement = undefined;
  fileStore.onWrite = undefined;
  const hasInjected = writeCount > failingIndex;
  if (result.status === 'rejected' && !hasInjected) throw result.reason;
  return { hasInjected, hasRejected: result.status === 'rejected' };
}

async function readStoredState({ database, fileStore }: TestServices) {
  const kitFiles = await fileStore.listFiles(KITS_DIRECTORY);
  return { rows: await readAllRows(database), kitFiles: sortBy(kitFiles, ['path']) };
}

async function listMissingFiles({ database, fileStore }: TestServices) {
  const kits = await database.selectFrom('kit').select('id').execute();
  const paths = await Promise.all(kits.map(kit => getKitFilePaths(database, kit.id)));
  const storedFiles = await fileStore.listFiles(KITS_DIRECTORY);
  return difference(
    paths.flat(),
    storedFiles.map(file => file.path),
  );
}
