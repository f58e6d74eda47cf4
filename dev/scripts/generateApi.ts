import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand, runScript } from './runScript';
import { CATALOG_CLI_PATH, getPythonPath } from './serverCommands';
import { PROJECT_ROOT } from './settings';

runScript(async () => {
  const document = execFileSync(getPythonPath(), [CATALOG_CLI_PATH, 'openapi']);
  await writeFile(path.join(PROJECT_ROOT, 'server/openapi.json'), document);
  await runCommand('npx', ['openapi-ts']);
});
