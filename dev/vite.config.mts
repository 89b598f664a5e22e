import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { createRelayPlugin } from './node/relay.ts';

/** Libraries ship their own browser implementations as `.web.js` files. The app has none. */
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Applies the worklets Babel plugin to application and dependency modules that declare worklets. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {
          include: /\.[jt]sx?$/,
          exclude:
            /node_modules\/(?!react-native-gesture-handler|react-native-keyboard-controller)/,
        },
        code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

const define = { __DEV__: 'true', global: 'globalThis' };

export default defineConfig(({ mode }) => ({
  root: 'dev/preview',
  // Both previews can run at once, so each has its own dependency cache.
  cacheDir: `../../node_modules/.vite/${mode}`,
  define,
  plugins: [createWorkletsPlugin(), react(), mode === 'live' && createRelayPlugin()],
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      transform: { define },
      moduleTypes: { '.js': 'jsx' },
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { host: '127.0.0.1' },
}));
