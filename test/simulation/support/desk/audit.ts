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
  by?: string;
  /** Some that this write made, by a task's id or a route's key. */
  versions: Record<string, number>;
  /** What a dispatcher had on screen. */
  screen?: Pick<Board, 'tasks' | 'routes'>;
  undoes?: Confirmed;
}

const BLANK_SCREEN = { tasks: {}, routes: {} };

/** Stands for the write behind a commit that nobody was told of. Whatever it replaced is a fault. */
const NEVER_CONFIRMED = {
  kind: 'never confirmed',
  versions: {},
  screen: BLANK_SCREEN,
};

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

const waits = ({ state }) => state === 'assigned' || state === 'unassigned';

/** The waiting drops that are not behind their waiting pickup, on its route or on a later day. */
function strayDrops(records: Map<string, ReturnType<typeof recordOf>>) {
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
          .filter(waits)
          .map(({ key }) => key);
        commits.set(tx, {
          write: NEVER_CONFIRMED,
          changes: new Map(),
          waitingIds,
        });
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

/** The parts of a record that a commit replaced, and that `known` had otherwise. Adding stops to a route replaces nothing, and cancelling a task all of it. */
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
  const cancels = after.state === 'cancelled' && before.state !== 'cancelled';
  return Object.keys(TASK_FIELDS).filter(
    name =>
      (cancels || after[name] !== before[name]) &&
      known?.[name] !== before[name]
  );
}

function onScreen({ screen = BLANK_SCREEN }: Confirmed, key: string) {
  const route = screen.routes[key];
  return route
    ? { version: route.version, order: orderIn(route.steps) }
    : screen.tasks[key];
}

/** A plan is asked to take in every unassigned task of its day, also one that has yet to reach that day's board. */
const isTakenIn = ({ kind }: Confirmed, { before }, known) =>
  kind === 'plan' &&
  before?.state === 'unassigned' &&
  known?.date !== before.date;

function faultsOf(commit, commits) {
  const { write, changes } = commit;
  if (!write.screen && !write.undoes) return [];
  const undone = commits.find(other => other.write === write.undoes);
  // The change that is undone gave no place to a stop that has been created or begun since.
  const since = commits.slice(
    commits.indexOf(undone ?? commit),
    commits.indexOf(commit)
  );
  const waitingIds = since.reduce(
    (ids, other) => among(ids, other.waitingIds),
    commit.waitingIds
  );
  return [...changes].flatMap(([key, change]) => {
    const original = undone?.changes.get(key);
    const known = undone ? original?.after : onScreen(write, key);
    if (isTakenIn(write, change, known)) return [];
    const backwards = { before: change.after, after: change.before };
    return Object.entries({
      'replaced unseen': replacedUnknown(change, known, waitingIds),
      'not restored': undone
        ? replacedUnknown(backwards, original?.before, waitingIds)
        : [],
    })
      .filter(([, parts]) => parts.length > 0)
      .map(([fault, parts]) => ({
        fault,
        key,
        parts,
        known,
        original: original?.before,
      }));
  });
}

const VERSIONS_TOLD = 8;

/** A record's last versions up to a commit, each with the write that made it. In an order, a star marks what was not waiting. */
const historyOf = (key: string, commits) =>
  commits
    .filter(({ changes }) => changes.has(key))
    .slice(-VERSIONS_TOLD)
    .map(({ write: { kind, by = 'the office' }, changes, waitingIds }) => {
      const { after } = changes.get(key);
      const order = after.order?.map(id =>
        waitingIds.includes(id) ? id : `${id}*`
      );
      const record = JSON.stringify({ ...after, key: undefined, order });
      return `${kind} by ${by}: ${record.replaceAll('"', '')}`;
    });

export async function findFaults(server: TestServer, confirmed: Confirmed[]) {
  const commits = await takeCommits(server);
  const faults = [];
  for (const write of confirmed) {
    const { kind, by, versions } = write;
    const commit = commits.findLast(({ changes }) =>
      Object.entries(versions).some(
        ([key, version]) => changes.get(key)?.after.version === version
      )
    );
    if (commit?.write === NEVER_CONFIRMED) commit.write = write;
    else
      faults.push({
        fault: 'confirmed, but never made',
        kind,
        by,
        versions,
        madeBy: commit?.write.kind,
      });
  }
  for (const [index, commit] of commits.entries()) {
    const strays = commit.strays.map(drop => ({
      fault: 'pair broken',
      key: routeKey(drop),
      drop,
    }));
    for (const fault of [...strays, ...faultsOf(commit, commits)])
      faults.push({
        ...fault,
        kind: commit.write.kind,
        history: historyOf(fault.key, commits.slice(0, index + 1)),
      });
  }
  return faults;
}
