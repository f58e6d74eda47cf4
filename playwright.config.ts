import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  E2E_API_PORT,
  E2E_API_URL,
  E2E_BUILD_DIRECTORY,
  E2E_PREVIEW_PORT,
  E2E_PREVIEW_URL,
} from './dev/scripts/e2eSettings';
import { LOOPBACK_HOST, PREVIEW_CONFIG_PATH, PROJECT_ROOT } from './dev/scripts/settings';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const SERVER_START_TIMEOUT_MS = 300_000;
const VITE_OPTIONS = `--config ${PREVIEW_CONFIG_PATH} --outDir "${E2E_BUILD_DIRECTORY}"`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

const isCi = Boolean(process.env.CI);
const serverOptions = {
  cwd: PROJECT_ROOT,
  reuseExistingServer: !isCi,
  timeout: SERVER_START_TIMEOUT_MS,
};

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  outputDir: 'test-results',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: isCi,
  reporter: 'list',
  use: {
    baseURL: E2E_PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-background-networking'] },
  },
  webServer: [
    {
      ...serverOptions,
      name: 'api',
      command: 'npx tsx dev/scripts/serveE2eApi.ts',
      port: E2E_API_PORT,
    },
    {
      ...serverOptions,
      name: 'preview',
      command:
        `npx vite build ${VITE_OPTIONS} --emptyOutDir && ` +
        `npx vite preview ${VITE_OPTIONS} --host ${LOOPBACK_HOST} --port ${E2E_PREVIEW_PORT} --strictPort`,
      env: { CATALOG_URL: E2E_API_URL },
      port: E2E_PREVIEW_PORT,
    },
  ],
});
