// What Vite needs to run React Native screens in a browser, for any entry point.
import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';
import { fileURLToPath } from 'node:url';
import { workletsPlugin } from './workletsPlugin';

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
    chunkSizeWarningLimit: 1200,
    // Inlined fonts would load for every alphabet, used or not.
    assetsInlineLimit: 0,
    rolldownOptions: { moduleTypes },
  },
});
