import { runScript } from './runScript';
import { prepareDatabase, runCatalogCli } from './serverCommands';
import { DEVELOPMENT_ENVIRONMENT } from './settings';

// npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

runScript(async () => {
  await prepareDatabase(DEVELOPMENT_ENVIRONMENT);
  await runCatalogCli(process.argv.slice(2), DEVELOPMENT_ENVIRONMENT, workingDirectory);
});
