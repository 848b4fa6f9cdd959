// Builds each entry of the browser app once for a run, in a folder of that run's own.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SOURCES = { shipped: 'packages/mobile', dev: 'dev/app' };
export type AppEntry = keyof typeof SOURCES;

export const buildFolder = (entry: AppEntry) =>
  join(process.env.APP_BUILDS_DIR!, entry);

export async function ensureBuilt(entry: AppEntry) {
  const folder = buildFolder(entry);
  if (existsSync(join(folder, 'index.html'))) return;
  const source = fileURLToPath(
    new URL(`../../../${SOURCES[entry]}`, import.meta.url)
  );
  await promisify(execFile)('npx', ['vite', 'build', '--outDir', folder], {
    cwd: source,
  });
}

/** Set APP_BUILDS_DIR to keep the builds from one run to the next. */
export default async function setUp() {
  const kept = process.env.APP_BUILDS_DIR;
  const folder = kept ?? (await mkdtemp(join(tmpdir(), 'vanward-app-')));
  process.env.APP_BUILDS_DIR = folder;
  await ensureBuilt('shipped');
  return () => kept ?? rm(folder, { recursive: true });
}
