// The held poll: answer as soon as there is news for this caller, or when the hold ends.
import {
  dateIn,
  daysBetween,
  MAX_POLL_DAYS,
  POLL_HOLD_MS,
  type Changes,
  type changesApi,
  type ParsedInput,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import type { Actor } from '../actor';
import { invalidField } from '../errors';
import { listPositions } from '../locations/positions';
import { daysAround } from '../tasks/taskRows';
import { currentEra, readCursor, writeCursor } from './cursor';
import { readDispatcherNews } from './dispatcherNews';
import { readDriverNews } from './driverNews';
import { NO_NEWS, type Days, type News } from './news';

type Query = ParsedInput<typeof changesApi.poll>['query'];

interface Connection {
  /** Checks the caller's access again and reads the counter anew. */
  readmit(): Promise<Actor>;
  hangUpSignal(): AbortSignal;
}

interface Look {
  actor: Actor;
  news: News;
  cursor: string;
}

function daysFor(actor: Actor, query: Query, now: Date): Days {
  if (actor.role === 'driver') return daysAround(dateIn(now, actor.timezone));
  const from = query.from ?? query.to ?? dateIn(now, actor.timezone);
  const to = query.to ?? from;
  if (to < from)
    throw invalidField('to', 'The last day cannot come before the first');
  if (daysBetween(from, to) >= MAX_POLL_DAYS)
    throw invalidField('to', `Ask for at most ${MAX_POLL_DAYS} days at a time`);
  return { from, to };
}

async function look(
  context: ServerContext,
  actor: Actor,
  query: Query
): Promise<Look> {
  const days = daysFor(actor, query, context.clock.now());
  const view = `${actor.memberId} ${actor.role} ${days.from} ${days.to}`;
  const era = await currentEra(context.db);
  const given = readCursor(query.cursor, view);
  const cursor = given?.era === era && given.seq <= actor.seq ? given : null;
  if (query.cursor && cursor?.seq === actor.seq)
    return { actor, news: NO_NEWS, cursor: query.cursor };
  const read = actor.role === 'driver' ? readDriverNews : readDispatcherNews;
  const { news, ...reached } = await read(context, actor, days, cursor);
  return { actor, news, cursor: writeCursor({ era, ...reached }, view) };
}

async function waitForNews(
  context: ServerContext,
  first: Look,
  query: Query,
  connection: Connection
) {
  const hangUp = connection.hangUpSignal();
  const hold = { isOver: false, wake: () => {} };
  const wake = () => hold.wake();
  const timer = setTimeout(() => {
    hold.isOver = true;
    wake();
  }, POLL_HOLD_MS);
  const stopWatching = context.changes.watch(first.actor.orgId, wake);
  hangUp.addEventListener('abort', wake);
  try {
    let latest = first;
    while (!hangUp.aborted) {
      // Listen first and read the counter second, so that no commit falls between.
      const woken = new Promise<void>(resolve => (hold.wake = resolve));
      latest = await look(context, await connection.readmit(), {
        ...query,
        cursor: latest.cursor,
      });
      if (latest.news !== NO_NEWS || hold.isOver || context.changes.closed)
        break;
      await woken;
    }
    return latest;
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
}

function inRouteOrder(a: Task, b: Task) {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return (a.routeIndex ?? -1) - (b.routeIndex ?? -1);
}

export async function pollChanges(
  context: ServerContext,
  caller: Actor,
  query: Query,
  connection: Connection
): Promise<Changes> {
  const first = await look(context, caller, query);
  const { actor, news, cursor } =
    query.hold && first.news === NO_NEWS
      ? await waitForNews(context, first, query, connection)
      : first;
  const positions =
    actor.role === 'driver'
      ? []
      : await listPositions(context.db, actor.orgId, { fresh: news.full });
  return {
    cursor,
    ...news,
    tasks: news.tasks.toSorted(inRouteOrder),
    positions,
    serverTime: context.clock.now().toISOString(),
  };
}
