import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import prettyBytes from 'pretty-bytes';

import { runCommand, runScript, ScriptError } from './runScript';
import { LOCAL_DIRECTORY, PROJECT_ROOT } from './settings';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
/** A release bundle needs an https address. These bundles are never run, so it is not contacted. */
const CATALOG_URL = 'https://catalog.example.com';
const OUTPUT_DIRECTORY = path.join(LOCAL_DIRECTORY, 'bundles');

// The same locations that React Native's Gradle plugin uses.
const HERMES_COMPILER_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Returns the paths of the bundled modules, relative to the project root. */
async function readModulePaths(sourceMapPath: string): Promise<string[]> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return sources.map(source => path.relative(PROJECT_ROOT, source));
}

function isDevelopmentModule(modulePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some(directory => modulePath.startsWith(directory + path.sep));
}

async function checkBundle(platform: string): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  await runCommand(
    'npx',
    [
      ...['react-native', 'bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ],
    { env: { CATALOG_URL } },
  );

  const modulePaths = await readModulePaths(sourceMapPath);
  if (!modulePaths.includes('index.js')) {
    throw new ScriptError(`${sourceMapPath} does not list the entry point index.js.`);
  }
  const developmentPaths = modulePaths.filter(isDevelopmentModule);
  if (developmentPaths.length > 0) {
    throw new ScriptError(`The ${platform} bundle contains ${developmentPaths.join(', ')}.`);
  }

  await runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = await stat(bytecodePath);
  console.log(
    `${platform}: ${prettyBytes(size)} of Hermes bytecode from ${modulePaths.length} modules, ` +
      `none of them in ${DEVELOPMENT_DIRECTORIES.join(', ')}.`,
  );
}

runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const platform of PLATFORMS) {
    await checkBundle(platform);
  }
});
