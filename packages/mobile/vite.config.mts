// Builds the shipped browser app, which opens without a network once visited.
import { fileURLToPath } from 'node:url';
import { constants } from 'node:zlib';
import { mergeConfig } from 'vite';
import { compression, defineAlgorithm } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { browserAppConfig } from './vite/browserAppConfig.ts';
import { headStart } from './vite/headStart.ts';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Shown while an installed app starts, before any theme is known. */
const PAGE_COLOUR = '#FCFCFC';

const offline = VitePWA({
  strategies: 'injectManifest',
  srcDir: 'worker',
  filename: 'sw.ts',
  injectRegister: false,
  manifest: {
    name: 'Vanward',
    short_name: 'Vanward',
    description: 'Dispatch for delivery and field teams',
    theme_color: PAGE_COLOUR,
    background_color: PAGE_COLOUR,
    icons: [
      { src: '/favicon.svg', sizes: 'any', type: 'image/svg+xml' },
      {
        src: '/icon.png',
        sizes: '512x512',
        type: 'image/png',
        purpose: 'maskable',
      },
    ],
  },
  injectManifest: {
    globPatterns: [
      '**/*.{html,js,mjs,css,wasm,pfb}',
      '**/inter-latin-*.woff2',
      // The catalogues, of which the worker keeps one language's.
      '**/??-*.json',
    ],
  },
});

// Brotli's best would make the build take several times as long.
const compressed = compression({
  include: /assets\/.*\.(css|m?js|json|wasm)$/,
  algorithms: [
    'gzip',
    defineAlgorithm('brotliCompress', {
      params: { [constants.BROTLI_PARAM_QUALITY]: 7 },
    }),
  ],
});

export default mergeConfig(
  browserAppConfig({ root: folder('web'), outDir: folder('dist/web') }),
  { plugins: [headStart(), offline, compressed] }
);
