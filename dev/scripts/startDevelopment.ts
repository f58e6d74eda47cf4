import concurrently from 'concurrently';

import {
  API_PORT,
  getLoopbackUrl,
  LOOPBACK_HOST,
  METRO_PORT,
  PREVIEW_CONFIG_PATH,
  PREVIEW_PORT,
  PROJECT_ROOT,
} from './settings';

const env = { CATALOG_URL: process.env.CATALOG_URL ?? getLoopbackUrl(API_PORT) };

// A process that fails leaves the others running, so the app starts without a database.
const { result } = concurrently(
  [
    { name: 'api', command: 'tsx dev/scripts/serveDevelopmentApi.ts' },
    {
      name: 'metro',
      command: `react-native start --host ${LOOPBACK_HOST} --port ${METRO_PORT} --no-interactive`,
      env,
    },
    {
      name: 'preview',
      command: `vite --config ${PREVIEW_CONFIG_PATH} --host ${LOOPBACK_HOST} --port ${PREVIEW_PORT} --strictPort --clearScreen false`,
      env,
    },
  ],
  { cwd: PROJECT_ROOT, prefixColors: ['green', 'magenta', 'cyan'], padPrefix: true },
);

// concurrently has already logged the exit code of each process.
result.catch(() => {
  process.exitCode = 1;
});
