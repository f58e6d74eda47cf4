import { runScript } from './runScript';
import { importSamples, prepareDatabase, serveApi } from './serverCommands';
import { API_PORT, DEVELOPMENT_ENVIRONMENT } from './settings';

runScript(async () => {
  await prepareDatabase(DEVELOPMENT_ENVIRONMENT);
  await Promise.all([
    serveApi(API_PORT, DEVELOPMENT_ENVIRONMENT),
    importSamples(DEVELOPMENT_ENVIRONMENT),
  ]);
});
