const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');

/** Large or frequently changing directories that hold no app source. */
const IGNORED_DIRECTORIES = ['server', '.local', 'test-results'];

const catalogUrl = process.env.CATALOG_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  return new RegExp(`^${escapeRegExp(path.join(__dirname, directory) + path.sep)}`);
}

function assertReleaseCatalogUrl() {
  if (!URL.canParse(catalogUrl) || !catalogUrl.startsWith('https://')) {
    throw new Error(
      `A release bundle needs CATALOG_URL to be an https URL, but it is "${catalogUrl}".`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines CATALOG_URL, so cached output is valid for one value only.
  cacheVersion: `CATALOG_URL=${catalogUrl}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
  transformer: {
    // Metro calls this at the start of each bundle, and only here says which kind it is.
    getTransformOptions: (entryPoints, options, getDependenciesOf) => {
      if (!options.dev) {
        assertReleaseCatalogUrl();
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});
