import { spawnSync } from 'node:child_process';

/** Loads the configuration in a new process, because it reads the environment once. */
function evaluateWithConfig(catalogUrl: string, expression: string) {
  const script = `const config = require('./metro.config.js'); ${expression}`;
  const env = { ...process.env, CATALOG_URL: catalogUrl };
  return spawnSync(process.execPath, ['--print', script], { env, encoding: 'utf8' });
}

function startBundle(catalogUrl: string, isDevelopment: boolean) {
  const expression = `config.transformer.getTransformOptions([], { dev: ${isDevelopment} })`;
  return evaluateWithConfig(catalogUrl, expression);
}

test.each(['', 'https://', 'http://catalog.test'])(
  'a release bundle refuses CATALOG_URL="%s"',
  catalogUrl => {
    expect(startBundle(catalogUrl, false).stderr).toContain(`https URL, but it is "${catalogUrl}"`);
  },
);

test('a release bundle accepts an https CATALOG_URL', () => {
  expect(startBundle('https://catalog.test', false).status).toBe(0);
});

test('a development bundle accepts an http CATALOG_URL', () => {
  expect(startBundle('http://127.0.0.1:8000', true).status).toBe(0);
});

test('the cache version depends on CATALOG_URL', () => {
  const { stdout } = evaluateWithConfig('https://catalog.test', 'config.cacheVersion');
  expect(stdout).toContain('https://catalog.test');
});
