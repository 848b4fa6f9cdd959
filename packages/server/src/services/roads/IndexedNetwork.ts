// An area's travel-time index, asked from the event loop and answered in a thread.
import { MessageChannel, type MessagePort } from 'node:worker_threads';
import type {
  RoadLeg,
  RoadNetwork,
  RoadPoint,
  RoadVehicle,
  TableOptions,
  TravelTable,
  TripList,
  WantedTrips,
} from '@vanward/region';
import type { Log } from '../../config/log';
import { Threads } from '../threads';

const WORKER = new URL('./road-index.worker.ts', import.meta.url);
const QUESTIONS_AT_ONCE = 256;

export class IndexedNetwork implements RoadNetwork {
  private readonly thread: Threads;
  private unanswered = 0;
  private closed = false;

  constructor(folder: string, log: Log, worker = WORKER) {
    this.thread = new Threads(worker, log, {
      workerData: folder,
      minThreads: 0,
      maxThreads: 1,
      concurrentTasksPerWorker: QUESTIONS_AT_ONCE,
      idleTimeout: Infinity,
      // An idle thread that waits on its event loop collects its garbage. One that blocks does not.
      atomics: 'disabled',
    });
  }

  /** Piscina would meet a signal by ending the thread, so the table is stopped through a port instead. */
  async table(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    { signal, onProgress }: TableOptions = {}
  ) {
    if (!signal && !onProgress)
      return this.ask<TravelTable>('table', points, vehicle);
    signal?.throwIfAborted();
    const { port1: reports, port2: watcher } = new MessageChannel();
    const hangUp = () => reports.close();
    reports.on('message', (share: number) => onProgress?.(share));
    signal?.addEventListener('abort', hangUp);
    try {
      return await this.ask<TravelTable>('table', points, vehicle, { watcher });
    } finally {
      signal?.removeEventListener('abort', hangUp);
      hangUp();
    }
  }

  trips(
    points: readonly RoadPoint[],
    vehicle: RoadVehicle,
    wanted: WantedTrips
  ) {
    return this.ask<TripList>('trips', points, vehicle, { wanted });
  }

  legs(points: readonly RoadPoint[], vehicle: RoadVehicle) {
    return this.ask<(RoadLeg | undefined)[]>('legs', points, vehicle);
  }

  close(): void {
    this.closed = true;
    if (this.unanswered === 0) void this.thread.close();
  }

  private async ask<Answer>(
    name: 'table' | 'trips' | 'legs',
    places: readonly RoadPoint[],
    vehicle: RoadVehicle,
    { watcher, wanted }: { watcher?: MessagePort; wanted?: WantedTrips } = {}
  ) {
    // A point is often a whole task, which would be slow to copy.
    const points = places.map(({ lat, lng, underWay }) => ({
      lat,
      lng,
      underWay,
    }));
    this.unanswered++;
    try {
      return await this.thread.run<Answer>(
        { points, vehicle, watcher, wanted },
        { name, transferList: watcher && [watcher] }
      );
    } finally {
      this.unanswered--;
      if (this.closed) this.close();
    }
  }
}
