// Builds the shipped browser app, which opens without a network once visited.
import { fileURLToPath } from 'node:url';
import { mergeConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { lightTheme } from './src/theme/themes';
import { browserAppConfig } from './vite/browserAppConfig';

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const offline = VitePWA({
  injectRegister: false,
  manifest: {
    name: 'Vanward',
    short_name: 'Vanward',
    description: 'Dispatch for delivery and field teams',
    theme_color: lightTheme.colours.page,
    background_color: lightTheme.colours.page,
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
  workbox: {
    globPatterns: ['**/*.{html,js,mjs,css,wasm,pfb}', '**/inter-latin-*.woff2'],
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
  },
});

export default mergeConfig(
  browserAppConfig({ root: folder('web'), outDir: folder('dist/web') }),
  { plugins: [offline] }
);
