// The distance by which a job is billed: straight from where its goods start, whatever else the route held.
/* eslint-disable words/untranslated -- CSV is one format, whoever asks. */
import { groupBy } from '@vanward/region';
import {
  inUnit,
  type DistanceUnit,
  type Member,
  type Point,
  type Vehicle,
} from '@vanward/shared';
import type { ServerContext } from '../../../context';
import { inSlices } from '../../../slices';
import { loadTasks, type TaskRow } from '../../rows/taskRows';
import { findDrops } from '../../tasks/linkedTasks';
import type { CsvColumns } from './csv';
import { toHundredths } from './exportAnalytics';

/** One table serves this many jobs. Its cost grows with the square. */
const JOBS_AT_ONCE = 20;

type BilledTask = Pick<
  TaskRow,
  | 'id'
  | 'type'
  | 'lat'
  | 'lng'
  | 'driverId'
  | 'pickupId'
  | 'senderId'
  | 'senderName'
  | 'metadata'
>;

interface JobDistance {
  metres: number;
  from: 'pickup' | 'depot';
  /** It is a straight-line estimate. */
  estimated: boolean;
}

export interface Fleet {
  drivers: Map<string | null, Pick<Member, 'vehicle' | 'startPlace'>>;
  /** For a task whose driver has no start place. */
  depot?: Point;
}

interface Job extends Pick<JobDistance, 'from'> {
  task: BilledTask;
  origin: Point;
  vehicle: Vehicle;
}

function jobOf(
  task: BilledTask,
  pickup: Point | undefined,
  fleet: Fleet
): Job[] {
  const { vehicle = 'car', startPlace } =
    fleet.drivers.get(task.driverId) ?? {};
  if (pickup) return [{ task, vehicle, origin: pickup, from: 'pickup' }];
  const origin = startPlace ?? fleet.depot;
  return origin && task.senderId
    ? [{ task, vehicle, origin, from: 'depot' }]
    : [];
}

/** By task. A pair's is on its drop, and a single task has one if it has a sender. */
export async function measureJobs(
  { db, roads }: ServerContext,
  orgId: string,
  tasks: BilledTask[],
  fleet: Fleet
) {
  const [pickups, drops] = await Promise.all([
    loadTasks(
      db,
      orgId,
      tasks.flatMap(task => task.pickupId ?? [])
    ),
    findDrops(
      db,
      tasks
        .filter(task => task.type === 'pickup' && task.senderId)
        .map(({ id }) => ({ orgId, pickupId: id }))
    ),
  ]);
  const pairedIds = new Set(drops.map(drop => drop.pickupId));
  const jobs = tasks
    .filter(task => !pairedIds.has(task.id))
    .flatMap(task => jobOf(task, pickups.get(task.pickupId ?? ''), fleet));

  const distances = new Map<string, JobDistance>();
  for (const [vehicle, ofVehicle] of groupBy(jobs, job => job.vehicle)) {
    for (const slice of inSlices(ofVehicle, JOBS_AT_ONCE)) {
      const points = slice
        .flatMap(({ origin, task }) => [origin, task])
        .map(({ lat, lng }) => ({ lat, lng }));
      const { metres, offRoad, estimated } = await roads.matrix(
        points,
        vehicle
      );
      const isOffRoad = (point: number) =>
        offRoad.length > 0 ? offRoad.includes(point) : estimated;
      slice.forEach(({ task, from }, index) => {
        const [start, end] = [2 * index, 2 * index + 1];
        distances.set(task.id, {
          from,
          metres: metres[start * points.length + end]!,
          estimated: isOffRoad(start) || isOffRoad(end),
        });
      });
    }
  }
  return distances;
}

const BASES = {
  pickup: {
    road: 'By road from the pickup',
    estimate: 'Straight-line estimate from the pickup',
  },
  depot: {
    road: 'By road from the depot',
    estimate: 'Straight-line estimate from the depot',
  },
};

export const billingColumns = (
  unit: DistanceUnit
): CsvColumns<{ task: BilledTask; job?: JobDistance }> => ({
  'Sender (API key)': ({ task }) => task.senderName,
  [`Road distance (${unit})`]: ({ job }) =>
    job && toHundredths(inUnit(job.metres, unit)),
  'Distance method': ({ job }) =>
    job && BASES[job.from][job.estimated ? 'estimate' : 'road'],
  Metadata: ({ task: { metadata } }) =>
    Object.keys(metadata).length > 0 ? JSON.stringify(metadata) : null,
});
