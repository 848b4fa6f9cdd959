// The thread that holds an area's index. It takes questions side by side, so a large table holds up no small one.
import type { MessagePort } from 'node:worker_threads';
import type { RoadPoint, RoadVehicle, WantedTrips } from '@vanward/region';
import { RoadIndex } from '@vanward/region/RoadIndex';
import { workerData } from 'piscina';

interface Question {
  points: RoadPoint[];
  vehicle: RoadVehicle;
  /** Takes the progress, and stops the work by closing. */
  watcher?: MessagePort;
}

const index = new RoadIndex(workerData as string);

/** The answer is copied or shared, never moved: once a thread has given a buffer away, V8 runs all its array loops a third more slowly. */
export function table({ points, vehicle, watcher }: Question) {
  const work = new AbortController();
  watcher?.on('close', () => work.abort());
  return index.table(points, vehicle, {
    signal: work.signal,
    onProgress: share => watcher?.postMessage(share),
  });
}

export const trips = ({
  points,
  vehicle,
  wanted,
}: Question & { wanted: WantedTrips }) => index.trips(points, vehicle, wanted);

export const legs = ({ points, vehicle }: Question) =>
  index.legs(points, vehicle);
