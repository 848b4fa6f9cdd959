// Builds Valhalla's road graph from an extract, with the bundled tools.
import { execFile, spawn } from 'node:child_process';
import { mkdir, rm, stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** Steps that the builder logs as it finishes them, in order. */
const STEPS = [
  'ParseWays',
  'ParseRelations',
  'ParseNodes',
  'BuildEdges',
  'BuildLocalTiles',
  'Enhance',
  'FilterTiles',
  'AggregateTiles',
  'Validate',
];

/**
 * Levels of road keep a leg across a country quick, but a city needs none. It is better without:
 * searching backwards, as for the trips to one new stop, Valhalla misprices each turn between levels.
 */
const LEVELS_FROM_BYTES = 50 * 1024 * 1024;

interface BuildOptions {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

/** The tools' folder, or nothing on a platform where they do not run. */
async function findTools(): Promise<string | undefined> {
  const entry = createRequire(import.meta.url).resolve(
    '@valhallajs/valhallajs'
  );
  const command = join(entry, '../bin/valhalla-cli.js');
  try {
    const { stdout } = await run(process.execPath, [command, 'print_bin_path']);
    await run(join(stdout.trim(), 'valhalla_build_tiles'), ['--version']);
    return stdout.trim();
  } catch {
    return undefined;
  }
}

/** The package's own command reports a killed tool as a success, so tools run directly. */
async function runTool(
  tool: string,
  args: string[],
  { signal, onProgress }: BuildOptions
) {
  const child = spawn(tool, args, {
    signal,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let lastWords = '';
  child.on('error', error => (lastWords = error.message));
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      lastWords = line;
      const step = STEPS.findIndex(name => line.includes(`::${name} took`));
      if (step >= 0) onProgress?.((step + 1) / STEPS.length);
    });
  }
  await new Promise(closed => child.on('close', closed));
  if (child.exitCode === 0) return;
  const outcome = child.signalCode ?? `code ${child.exitCode}`;
  throw new Error(`The road builder stopped with ${outcome}: ${lastWords}`);
}

/** Gives false, and builds nothing, on a platform without the engine. */
export async function buildRoadGraph(
  extractFile: string,
  folder: string,
  options: BuildOptions = {}
): Promise<boolean> {
  const tools = await findTools();
  if (!tools) return false;

  // Borders tell the builder each country's driving side and access rules.
  const borders = join(folder, 'borders.sqlite');
  const hasLevels = (await stat(extractFile)).size > LEVELS_FROM_BYTES;
  const config = {
    logging: { type: 'std_out', color: false },
    mjolnir: {
      tile_dir: folder,
      admin: borders,
      include_pedestrian: false,
      hierarchy: hasLevels,
      shortcuts: hasLevels,
    },
  };
  const args = ['--inline-config', JSON.stringify(config), extractFile];
  await mkdir(folder, { recursive: true });
  await runTool(join(tools, 'valhalla_build_admins'), args, options);
  await runTool(join(tools, 'valhalla_build_tiles'), args, options);
  await rm(borders, { force: true });
  return true;
}
