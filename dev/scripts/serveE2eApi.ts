import { rm } from 'node:fs/promises';

import { E2E_API_PORT, E2E_ENVIRONMENT } from './e2eSettings';
import { dropDatabase } from './postgres';
import { runScript } from './runScript';
import { importSamples, prepareDatabase, serveApi } from './serverCommands';

runScript(async () => {
  await dropDatabase(E2E_ENVIRONMENT.DATABASE_URL);
  await rm(E2E_ENVIRONMENT.IMAGE_DIRECTORY, { recursive: true, force: true });
  await prepareDatabase(E2E_ENVIRONMENT);
  // Tests start once the port is open, so the import must finish first.
  await importSamples(E2E_ENVIRONMENT);
  await serveApi(E2E_API_PORT, E2E_ENVIRONMENT);
});
