import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLET_SOURCE = /react-native-reanimated|['"]worklet['"]|Gesture\./;
const WORKLET_MODULE = /\/(src|node_modules\/react-native-(?!web\/)[^/]+)\/.*\.[jt]sx?$/;

/** Runs the worklets Babel plugin on the app and on its dependencies, as Metro does. */
function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_MODULE, code: WORKLET_SOURCE },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  envPrefix: 'CATALOG_',
  plugins: [transformWorklets(), rnw()],
  resolve: { tsconfigPaths: true },
  optimizeDeps: { rolldownOptions: { plugins: [transformWorklets()] } },
  build: { chunkSizeWarningLimit: Infinity, rolldownOptions: { checks: { pluginTimings: false } } },
});
