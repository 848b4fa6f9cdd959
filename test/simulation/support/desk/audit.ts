// Holds what the dispatchers were told against every version of a task or route that the database committed.
import { isDeepStrictEqual } from 'node:util';
import {
  routeKey,
  toIso,
  withoutBreak,
  type Board,
  type RouteStep,
} from '@vanward/shared';
import type { TestServer } from '../../../support/server';

/** A write that its maker was told had been made. */
export interface Confirmed {
  kind: string;
  /** From the answer, by a task's id or a route's key. */
  versions: Record<string, number>;
  /** What a dispatcher had on screen. */
  screen?: Pick<Board, 'tasks' | 'routes'>;
  undoes?: Confirmed;
}

/** A trigger, so that the log owes nothing to the code under test. */
export const startAudit = ({ context }: TestServer) =>
  context.db.$client.query(`do $do$ begin
    create table audit_log (position serial, tx bigint default txid_current(), "row" jsonb);
    create function log_row() returns trigger language plpgsql as
      $$ begin insert into audit_log ("row") values (to_jsonb(new)); return null; end $$;
    create trigger audit after insert or update on tasks for each row execute function log_row();
    create trigger audit after insert or update on routes for each row execute function log_row();
  end $do$`);

const TASK_FIELDS = {
  driverId: row => row.driver_id,
  date: row => row.date,
  windowStart: row => row.window_start && toIso(row.window_start),
  windowEnd: row => row.window_end && toIso(row.window_end),
  title: row => row.title,
  notes: row => row.notes,
  locked: row => row.locked,
  pickupId: row => row.pickup_id,
};

/** Tasks by id, and reloads by their number along the route. */
export function orderIn(steps: RouteStep[]) {
  let count = 0;
  return withoutBreak(steps).map(step => step.taskId ?? `reload ${++count}`);
}

function recordOf(row) {
  const { id, version, state, date } = row;
  if (!state) {
    const key = routeKey({ driverId: row.driver_id, date });
    return { key, version, order: orderIn(row.steps) };
  }
  const fields = Object.entries(TASK_FIELDS).map(([name, read]) => [
    name,
    read(row),
  ]);
  return { key: id, version, state, ...Object.fromEntries(fields) };
}

/** The waiting drops that are not behind their waiting pickup, on its route or on a later day. */
function strayDrops(records: Map<string, ReturnType<typeof recordOf>>) {
  const waits = ({ state }) => state === 'assigned' || state === 'unassigned';
  return [...records.values()].filter(drop => {
    const pickup = records.get(drop.pickupId);
    if (!pickup || !waits(pickup) || !waits(drop) || pickup.date < drop.date)
      return false;
    const order = records.get(routeKey(drop))?.order ?? [];
    return (
      routeKey(pickup) !== routeKey(drop) ||
      order.indexOf(drop.key) < order.indexOf(pickup.key)
    );
  });
}

/** Empties the log. Each commit has the records whose versions it raised, and the tasks that were waiting before it. */
async function takeCommits({ context }: TestServer) {
  const { rows } = await context.db.$client.query(
    'with taken as (delete from audit_log returning *) select * from taken order by position'
  );
  const latest = new Map();
  const commits = new Map();
  for (const [index, { tx, row }] of rows.entries()) {
    const after = recordOf(row);
    const before = latest.get(after.key);
    if (after.version !== before?.version) {
      if (!commits.has(tx)) {
        const waitingIds = [...latest.values()]
          .filter(({ state }) => state === 'assigned')
          .map(({ key }) => key);
        commits.set(tx, { changes: new Map(), waitingIds });
      }
      const { changes } = commits.get(tx);
      changes.set(after.key, { before, ...changes.get(after.key), after });
    }
    latest.set(after.key, after);
    if (commits.has(tx) && rows[index + 1]?.tx !== tx)
      commits.get(tx).strays = strayDrops(latest);
  }
  return [...commits.values()];
}

const among = (order: string[], ids: string[]) =>
  order.filter(id => ids.includes(id));

/** The parts of a record that a commit replaced, and that `known` had otherwise. Adding stops to a route replaces nothing. */
function replacedUnknown({ before, after }, known, waitingIds: string[]) {
  if (!before) return [];
  if (before.order) {
    // Only waiting stops count, since any change lifts those that were begun out of turn.
    const waiting = among(before.order, waitingIds);
    const kept = isDeepStrictEqual(among(after.order, waiting), waiting);
    const wasKnown = isDeepStrictEqual(
      among(known?.order ?? [], waitingIds),
      waiting
    );
    return kept || wasKnown ? [] : ['order'];
  }
  return Object.keys(TASK_FIELDS).filter(
    name => after[name] !== before[name] && known?.[name] !== before[name]
  );
}

function onScreen({ tasks, routes }: Confirmed['screen'], key: string) {
  return routes[key] ? { order: orderIn(routes[key].steps) } : tasks[key];
}

/** Stands for the write behind a commit that nobody was told of. Whatever it replaced is a fault. */
const NEVER_CONFIRMED = {
  kind: 'never confirmed',
  versions: {},
  screen: { tasks: {}, routes: {} },
};

function faultsOf(commit, write: Confirmed, commitsByWrite) {
  if (!write.screen && !write.undoes) return [];
  const undone = commitsByWrite.get(write.undoes)?.changes;
  const { changes, waitingIds } = commit;
  return [...changes].flatMap(([key, change]) => {
    const original = undone?.get(key);
    const known = undone ? original?.after : onScreen(write.screen, key);
    // A plan is asked to take in every unassigned task, also one that has yet to reach the board.
    if (
      write.kind === 'plan' &&
      !known &&
      change.before?.state === 'unassigned'
    )
      return [];
    const fault = (name: string) => (part: string) => ({
      fault: name,
      kind: write.kind,
      part,
      ...change,
      known,
      original: original?.before,
    });
    const backwards = { before: change.after, after: change.before };
    return [
      ...replacedUnknown(change, known, waitingIds).map(
        fault('replaced unseen')
      ),
      ...(undone
        ? replacedUnknown(backwards, original?.before, waitingIds)
        : []
      ).map(fault('not restored')),
    ];
  });
}

export async function findFaults(server: TestServer, confirmed: Confirmed[]) {
  const commits = await takeCommits(server);
  const writesByCommit = new Map();
  const commitsByWrite = new Map();
  const faults = [];
  // An undo may find nothing left to change, so it takes only a commit that is nobody else's.
  const undosLast = confirmed.toSorted(
    (a, b) => Number(!!a.undoes) - Number(!!b.undoes)
  );
  for (const write of undosLast) {
    const commit = commits.findLast(({ changes }) =>
      Object.entries(write.versions).some(
        ([key, version]) => changes.get(key)?.after.version === version
      )
    );
    if (commit && !writesByCommit.has(commit)) {
      writesByCommit.set(commit, write);
      commitsByWrite.set(write, commit);
    } else if (write.screen) {
      const [own, other] = [write, writesByCommit.get(commit)].map(one =>
        JSON.stringify([one?.kind, one?.versions])
      );
      faults.push({ fault: 'confirmed, but never made', own, other });
    }
  }
  return faults.concat(
    commits.flatMap(({ strays }) =>
      strays.map(drop => ({ fault: 'pair broken', drop }))
    ),
    commits.flatMap(commit =>
      faultsOf(
        commit,
        writesByCommit.get(commit) ?? NEVER_CONFIRMED,
        commitsByWrite
      )
    )
  );
}
