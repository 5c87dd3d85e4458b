import path from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

const PREVIEW_DIRECTORY = import.meta.dirname;

// The `.web` extensions are for libraries. The app's own source has no such file.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'} as const;

/** Without Reanimated's Babel pass, animations freeze silently. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.[jt]sx?$/, exclude: /\/\.vite\//},
      code: /['"]worklet['"]|react-native-reanimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

export default defineConfig(({command}) => {
  const define = {global: 'globalThis', __DEV__: String(command === 'serve')};
  return {
    root: PREVIEW_DIRECTORY,
    define,
    plugins: [workletsPlugin],
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: {extensions: EXTENSIONS},
        transform: {define},
      },
    },
    build: {
      outDir: path.join(PREVIEW_DIRECTORY, '../../.dev/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        input: ['index.html', 'app.html'].map(name => path.join(PREVIEW_DIRECTORY, name)),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
});
