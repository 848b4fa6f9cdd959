// What Vite needs to run React Native screens in a browser, for any entry point.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';
import { chunking, compileHints } from './chunks.ts';

const OWN_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
// In a browser the plugin only tells Reanimated's hooks what to watch, so only their callers need it.
const ANIMATED_LIBRARY =
  /\/node_modules\/(react-native-gesture-handler|@gorhom)\/.*\.js$/;
const WORKLET_SIGN =
  /['"]worklet['"]|\b(useAnimated\w+|useDerivedValue|useFrameCallback|use\w+Gesture|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI\w*)[(<]|\bGesture\.\w+\(/;

const babelPlugin = createRequire(import.meta.url).resolve(
  'react-native-worklets/plugin'
);

/** Babel is slow, so it sees only the files that hold worklets. */
const workletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: [OWN_SOURCE, ANIMATED_LIBRARY], code: WORKLET_SIGN },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        // A browser runs worklets as plain functions, so their source text is dead weight.
        plugins: [
          [babelPlugin, { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
});

interface BrowserAppOptions {
  /** The folder that holds the entry's index.html. */
  root: string;
  outDir?: string;
}

// The libraries ship their browser code as `.web.js` twins.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
// Some also ship JSX in plain .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export const browserAppConfig = ({
  root,
  outDir,
}: BrowserAppOptions): UserConfig => ({
  root,
  publicDir: fileURLToPath(new URL('../web/public', import.meta.url)),
  cacheDir: process.env.VITE_CACHE_DIR,
  plugins: [
    workletsPlugin(),
    react(),
    compileHints(),
    {
      name: 'react-native-globals',
      config: (_, { command }) => ({
        define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
      }),
    },
  ],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [workletsPlugin()],
    },
  },
  build: {
    outDir,
    emptyOutDir: true,
    reportCompressedSize: false,
    // Inlined fonts would load for every alphabet, used or not.
    assetsInlineLimit: 0,
    rolldownOptions: { moduleTypes, output: chunking },
  },
});
