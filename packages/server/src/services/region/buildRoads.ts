// The roads of an area under import: Valhalla's graph, and then the travel-time index over it.
import { MessageChannel } from 'node:worker_threads';
import { buildRoadGraph } from '@vanward/region';
import { Threads } from '../threads';
import { areaFolder, type AreaStorage } from './areas';
import type { IndexJob } from './road-indexer.worker';

const WORKER = new URL('./road-indexer.worker.ts', import.meta.url);
const GRAPH_SHARE = 0.7;

/** `none` is for a platform on which the builder does not run. */
export type RoadsBuilt = 'indexed' | 'too_large_to_index' | 'none';

interface RoadsJob {
  extractFile: string;
  maxIndexedRoads?: number;
  signal: AbortSignal;
  onProgress: (share: number) => void;
}

export async function buildRoads(
  storage: AreaStorage,
  key: string,
  { extractFile, maxIndexedRoads, signal, onProgress }: RoadsJob
): Promise<RoadsBuilt> {
  const graphFolder = areaFolder(storage, key, 'roads');
  const graph = await buildRoadGraph(extractFile, graphFolder, {
    signal,
    maxIndexedRoads,
    onProgress: share => onProgress(share * GRAPH_SHARE),
  });
  if (!graph) return 'none';
  if (!graph.canBeIndexed) {
    onProgress(1);
    return 'too_large_to_index';
  }

  const thread = new Threads(WORKER, storage.log, {
    minThreads: 0,
    maxThreads: 1,
  });
  const { port1: reports, port2: progress } = new MessageChannel();
  reports.on('message', (share: number) =>
    onProgress(GRAPH_SHARE + share * (1 - GRAPH_SHARE))
  );
  const indexFolder = areaFolder(storage, key, 'index');
  const job: IndexJob = { graphFolder, indexFolder, progress };
  try {
    await thread.run(job, { signal, transferList: [progress] });
    onProgress(1);
    return 'indexed';
  } finally {
    reports.close();
    await thread.close();
  }
}
