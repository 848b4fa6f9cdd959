// Keeps routes in step with their tasks: each task with a driver is in exactly one.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { placeBefore } from '@vanward/shared';
import type { OrgChange } from '../../db/changeOrg';
import {
  loadRoutes,
  routeKey,
  writeRoutes,
  type DriverDay,
  type RouteRow,
} from '../rows/routeRows';

type Stop = DriverDay & { id: string };

const NO_FIGURES = {
  distanceM: 0,
  durationS: 0,
  polyline: '',
  legs: [],
  estimated: false,
};

/** Opens the routes of those days, to be rearranged in memory and saved together. */
export async function openArrangement(change: OrgChange, days: DriverDay[]) {
  const { tx, orgId, seq } = change;
  const stored = new Map(
    (await loadRoutes(tx, days)).map(row => [routeKey(row), row])
  );
  const drafts = new Map<
    string,
    { route: RouteRow; stops: Set<string>; outdated: boolean }
  >();

  function draftOf({ driverId, date }: DriverDay) {
    if (!driverId) return null;
    const key = routeKey({ driverId, date });
    let draft = drafts.get(key);
    if (!draft) {
      const route = stored.get(key) ?? {
        ...NO_FIGURES,
        id: randomUUID(),
        orgId,
        driverId,
        date,
        taskIds: [],
        version: 0,
        measured: true,
        optimisedAt: null,
        seq,
      };
      draft = { route, stops: new Set(route.taskIds), outdated: false };
      drafts.set(key, draft);
    }
    return draft;
  }

  return {
    remove(stop: Stop) {
      draftOf(stop)?.stops.delete(stop.id);
    },

    /**
     * Puts each stop in its own route: in front of `beforeTaskId` where that
     * route has it, else at the end. False if none of their routes has it.
     */
    insert(stops: Stop[], beforeTaskId?: string | null) {
      for (const stop of stops) draftOf(stop)?.stops.add(stop.id);
      if (!beforeTaskId || stops.every(stop => !stop.driverId)) return true;
      const draft = stops
        .map(draftOf)
        .find(found => found?.stops.has(beforeTaskId));
      if (!draft) return false;
      const joining = stops
        .filter(stop => draftOf(stop) === draft)
        .map(stop => stop.id);
      draft.stops = new Set(
        placeBefore([...draft.stops], joining, beforeTaskId)
      );
      return true;
    },

    /** Its figures no longer hold, although its order may. */
    outdate(day: DriverDay) {
      const draft = draftOf(day);
      if (draft) draft.outdated = true;
    },

    /** Gives every opened route as it now is, changed or not. */
    async save() {
      const changed: RouteRow[] = [];
      for (const [key, { route, stops, outdated }] of drafts) {
        const taskIds = [...stops];
        const reordered = !isDeepStrictEqual(taskIds, route.taskIds);
        if (!reordered && !outdated) continue;
        const saved = {
          ...route,
          seq,
          measured: false,
          ...(reordered && {
            taskIds,
            version: route.version + 1,
            optimisedAt: null,
          }),
          ...(taskIds.length === 0 && { ...NO_FIGURES, measured: true }),
        };
        changed.push(saved);
        stored.set(key, saved);
      }
      await writeRoutes(change, changed);
      return [...stored.values()];
    },
  };
}
export type Arrangement = Awaited<ReturnType<typeof openArrangement>>;
