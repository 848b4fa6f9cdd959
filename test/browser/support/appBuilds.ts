// Builds each entry of the browser app once for a run, in a folder of that run's own.
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { inProject, runCommand } from '../../support/release';

const SOURCES = { shipped: 'packages/mobile', dev: 'dev/app' };
export type AppEntry = keyof typeof SOURCES;

export const buildFolder = (entry: AppEntry) =>
  join(process.env.APP_BUILDS_DIR!, entry);

export async function ensureBuilt(entry: AppEntry) {
  const folder = buildFolder(entry);
  if (existsSync(join(folder, 'index.html'))) return;
  await runCommand('npx', ['vite', 'build', '--outDir', folder], {
    cwd: inProject(SOURCES[entry]),
  });
}

/** Set APP_BUILDS_DIR to keep the builds from one run to the next. */
export default async function setUp() {
  const kept = process.env.APP_BUILDS_DIR;
  const folder = kept ?? (await mkdtemp(join(tmpdir(), 'vanward-app-')));
  process.env.APP_BUILDS_DIR = resolve(folder);
  // Meanwhile, Playwright compiles the server on another core.
  await Promise.all([ensureBuilt('shipped'), import('../../support/server')]);
  return () => kept ?? rm(folder, { recursive: true });
}
