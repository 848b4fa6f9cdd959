// The thread that builds an area's travel-time index, while the import reads addresses and draws the map.
import type { MessagePort } from 'node:worker_threads';
import { buildRoadIndex } from '@vanward/region/buildRoadIndex';

export interface IndexJob {
  graphFolder: string;
  indexFolder: string;
  progress: MessagePort;
}

export default ({ graphFolder, indexFolder, progress }: IndexJob) =>
  buildRoadIndex(graphFolder, indexFolder, share =>
    progress.postMessage(share)
  );
