// Bundles the server and our own workspaces into dist/, leaving other packages in node_modules.
import { readdir, readFile, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { build, type Plugin } from 'esbuild';

async function workersIn(folder: string) {
  const files = await readdir(folder, { recursive: true });
  return files
    .filter(file => file.endsWith('.worker.ts'))
    .map(file => `${folder}/${file}`);
}

const ownCodeOnly: Plugin = {
  name: 'own-code-only',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith('@vanward/') ? undefined : { external: true }
    );
    // Each worker becomes a file of its own beside the server.
    bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
      const source = await readFile(path, 'utf8');
      return {
        loader: 'ts',
        contents: source.replaceAll(".worker.ts'", ".worker.js'"),
      };
    });
  },
};

const entries = [
  './src/server.ts',
  ...(await workersIn('./src')),
  ...(await workersIn('../region/src')),
];

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: entries.map(file => ({ in: file, out: basename(file, '.ts') })),
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  plugins: [ownCodeOnly],
  logLevel: 'info',
});
