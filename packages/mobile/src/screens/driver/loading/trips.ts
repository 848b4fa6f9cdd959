// What each trip of a day takes aboard, last stop first, and how much of it is ticked off.
import {
  isTask,
  loadedAtDepot,
  loadedCounts,
  parcelsOf,
  stopsIn,
  tracksParcels,
  type Item,
  type Task,
} from '@vanward/shared';
import { stopKey, type DoorState } from '../../../store/door/doorSlice';
import type { Day, Stop } from '../parts/useMyDay';

export interface Trip {
  /** From 1. A reload begins the next. */
  number: number;
  /** Last first, which is the order of loading. */
  stops: Stop[];
  /** The driver is at the depot for it: any reload before it is next or made, and none of its stops is begun. */
  isDue: boolean;
}

export interface Line extends Item {
  task: Task;
  aboard: number;
}

/** Only trips that still have parcels to deliver. A drop's parcels come from its pickup, if that is on the route. */
export function listTrips({ stops, route, next }: Day): Trip[] {
  const byId = new Map(stops.map(stop => [stop.task.id, stop]));
  const tasks = stops.map(({ task }) => task);
  const fromDepot = loadedAtDepot(tasks, tasks);
  const isLoaded = ({ task }: Stop) =>
    (task.state === 'assigned' || task.state === 'en_route') &&
    tracksParcels(task) &&
    fromDepot.includes(task);

  const trips: Stop[][] = [[]];
  for (const step of stopsIn(route?.steps ?? [], tasks))
    if (isTask(step)) trips.at(-1)!.push(byId.get(step.id)!);
    else trips.push([]);
  return trips
    .map((trip, index) => ({
      number: index + 1,
      stops: trip.filter(isLoaded).reverse(),
      isDue:
        trip.some(({ task }) => task === next?.task) &&
        trip.every(
          ({ task }) => task.state === 'assigned' || task.state === 'cancelled'
        ),
    }))
    .filter(trip => trip.stops.length > 0);
}

/** A tick that is not reported yet overrides the last report. */
export function linesOf(task: Task, entered: DoorState['entered']): Line[] {
  const ticked = entered[stopKey(task)]?.aboard;
  const reported = loadedCounts(task);
  return parcelsOf(task).map(parcel => {
    const count =
      ticked?.[parcel.id] ??
      reported?.find(({ id }) => id === parcel.id)?.quantity ??
      0;
    return { ...parcel, task, aboard: Math.min(count, parcel.quantity) };
  });
}

export function tally({ stops }: Trip, entered: DoorState['entered']) {
  const lines = stops.flatMap(({ task }) => linesOf(task, entered));
  const missing = lines
    .filter(line => line.aboard < line.quantity)
    .map(line => ({ ...line, quantity: line.quantity - line.aboard }));
  const isReported = stops.every(
    ({ task }) => loadedCounts(task) && !entered[stopKey(task)]?.aboard
  );
  return { lines, missing, isReported };
}
