// The server's data as last heard, by id. What has not changed keeps its identity.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  routeKey,
  type Member,
  type Payment,
  type Position,
  type Proof,
  type Route,
  type Task,
  type TaskDocument,
  type VisitTimes,
} from '@vanward/shared';
import { changesReceived, sessionEnded, type DateRange } from '../events';
import { snapshot } from '../snapshot';
import { covers } from './dateRange';
import { mergeRows, replaceRows, withoutRows, type Table } from './tables';

export interface LiveState {
  /** The member and role for whom this was read. */
  owner: string | null;
  cursor: string | null;
  /** The server's time of the last answer. */
  syncedAt: string | null;
  /** The dates that a dispatcher's screen asks for, and those that are held. */
  wantedRange: DateRange | null;
  range: DateRange | null;
  tasks: Table<Task>;
  routes: Table<Route>;
  members: Table<Member>;
  positions: Table<Position>;
  documents: Table<TaskDocument>;
  proofs: Table<Proof>;
  payments: Table<Payment>;
  visits: Table<VisitTimes>;
}

const initialState: LiveState = {
  owner: null,
  cursor: null,
  syncedAt: null,
  wantedRange: null,
  range: null,
  tasks: {},
  routes: {},
  members: {},
  positions: {},
  documents: {},
  proofs: {},
  payments: {},
  visits: {},
};

interface Versioned {
  id: string;
  version: number;
}

const byId = ({ id }: { id: string }) => id;

const versionsAhead = (row: Versioned, held: Table<Versioned>) =>
  row.version - (held[row.id]?.version ?? -1);

function countByRoute(tasks: Table<Task>) {
  const counts: Table<number> = {};
  for (const key of Object.values(tasks).map(routeKey))
    counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    ownerChanged: (state, { payload }: PayloadAction<string | null>) => ({
      ...initialState,
      owner: payload,
      wantedRange: snapshot(state).wantedRange,
    }),
    rangeWanted(state, { payload }: PayloadAction<DateRange>) {
      if (!covers(state.wantedRange, payload)) state.wantedRange = payload;
    },
    /**
     * Shows the answer to a write without waiting for the poll. A task that is
     * not held is left to the poll, which may already have moved it to other
     * dates. So is a route that disagrees with the held tasks, since its
     * version would vouch for stops that the screen shows otherwise.
     */
    recordsReceived(
      state,
      {
        payload: { tasks = [], routes = [] },
      }: PayloadAction<{ tasks?: Task[]; routes?: Route[] }>
    ) {
      const held = snapshot(state);
      const merged = mergeRows(
        held.tasks,
        tasks.filter(
          row => row.id in held.tasks && versionsAhead(row, held.tasks) > 0
        ),
        byId
      );
      const stopCounts = countByRoute(merged);
      const agrees = (route: Route) => {
        const { date, taskIds } = route;
        const key = routeKey(route);
        return (
          covers(held.range, { from: date, to: date }) &&
          taskIds.length === (stopCounts[key] ?? 0) &&
          taskIds.every(id => merged[id] && routeKey(merged[id]) === key)
        );
      };
      return {
        ...held,
        tasks: merged,
        routes: mergeRows(
          held.routes,
          routes.filter(
            row => versionsAhead(row, held.routes) > 0 && agrees(row)
          ),
          byId
        ),
      };
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(changesReceived, (state, { payload: changes }) => {
        const held = snapshot(state);
        const apply = changes.full ? replaceRows : mergeRows;
        // A write's own answer can overtake a poll that was read before it.
        const current = <Row extends Versioned>(
          rows: Row[],
          table: Table<Row>
        ) =>
          apply(
            table,
            rows.filter(row => changes.full || versionsAhead(row, table) >= 0),
            byId
          );
        return {
          ...held,
          cursor: changes.cursor,
          syncedAt: changes.serverTime,
          range: changes.range,
          tasks: withoutRows(
            current(changes.tasks, held.tasks),
            changes.removedTaskIds
          ),
          routes: current(changes.routes, held.routes),
          members: apply(held.members, changes.members, byId),
          documents: apply(held.documents, changes.documents, byId),
          proofs: apply(held.proofs, changes.proofs, byId),
          payments: apply(held.payments, changes.payments, byId),
          visits: apply(
            held.visits,
            changes.visits,
            ({ taskId, number }) => `${taskId} ${number}`
          ),
          positions: replaceRows(
            held.positions,
            changes.positions,
            ({ memberId }) => memberId
          ),
        };
      }),
});

export const { ownerChanged, rangeWanted, recordsReceived } = liveSlice.actions;
