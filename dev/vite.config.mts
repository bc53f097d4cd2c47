import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig, type Plugin} from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

// The libraries ship their own web builds under these endings.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Animated styles and gestures need the same Babel plugin as on a phone. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /'worklet'|react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        presets: ['@babel/preset-typescript'],
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
};

export default defineConfig(({mode}) => ({
  root: here('.'),
  plugins: [worklets],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  server: {host: '127.0.0.1'},
  build: {
    outDir: here('../out/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4500,
    rolldownOptions: {
      input: [here('index.html'), here('app.html')],
      checks: {moduleLevelDirective: false},
    },
  },
}));
