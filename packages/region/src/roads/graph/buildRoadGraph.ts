// Builds Valhalla's road graph from an extract, with the bundled tools.
import { execFile, spawn } from 'node:child_process';
import { mkdir, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { ExtractError } from '../../osm/ExtractError';
import { writeBorders } from './borders';
import { countRoads, listTiles } from './tiles';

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

/** A graph with more roads than this would take too much memory to index. */
export const MAX_INDEXED_ROADS = 5_000_000;

interface BuildOptions {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
  maxIndexedRoads?: number;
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

/** Gives nothing, and builds nothing, on a platform without the builder. */
export async function buildRoadGraph(
  extractFile: string,
  folder: string,
  { maxIndexedRoads = MAX_INDEXED_ROADS, ...options }: BuildOptions = {}
): Promise<{ canBeIndexed: boolean } | undefined> {
  const tools = await findTools();
  if (!tools) return undefined;

  const outlines = join(folder, 'borders.osm.pbf');
  const borders = join(folder, 'borders.sqlite');
  const build = (tool: string, args: string[], hasLevels = false) => {
    const config = JSON.stringify({
      logging: { type: 'std_out', color: false },
      mjolnir: {
        tile_dir: folder,
        admin: borders,
        include_pedestrian: false,
        hierarchy: hasLevels,
        shortcuts: hasLevels,
      },
    });
    const path = join(tools, `valhalla_build_${tool}`);
    return runTool(path, ['--inline-config', config, ...args], options);
  };

  await mkdir(folder, { recursive: true });
  await writeBorders(outlines);
  await build('admins', [outlines]);
  await build('tiles', ['--end', 'filter', extractFile]);
  const roadCount = countRoads(await listTiles(folder));
  if (roadCount === 0) {
    throw new ExtractError(
      `${basename(extractFile)} holds no roads that a vehicle may use.`
    );
  }
  // Valhalla needs levels of road to search a large graph itself. The index is made from a graph without them.
  const canBeIndexed = roadCount <= maxIndexedRoads;
  await build('tiles', ['--start', 'hierarchy'], !canBeIndexed);
  await Promise.all([rm(outlines), rm(borders)]);
  return { canBeIndexed };
}
