// The held poll: answer as soon as there is news for this caller, or when the hold ends.
import type { Changes, changesApi, ParsedInput, Task } from '@vanward/shared';
import type { ServerContext } from '../../context';
import type { Actor } from '../actor';
import { listPositions } from '../locations/positions';
import { currentEra, readCursor, writeCursor } from './cursor';
import { daysFor } from './days';
import { readDispatcherNews } from './dispatcherNews';
import { readDriverNews } from './driverNews';
import { Hold } from './Hold';
import { NO_NEWS, type News } from './news';
import { untouchedUntil } from './touched';

type Query = ParsedInput<typeof changesApi.poll>['query'];

interface Connection {
  /** Checks the caller's access again and reads the counter anew. */
  readmit(): Promise<Actor>;
  hasHungUp(): boolean;
  onHangUp(listener: () => void): void;
}

interface Look {
  actor: Actor;
  news: News;
  cursor: string;
}

/** Up to the counter `quietUntil`, there is known to be no news. */
async function look(
  context: ServerContext,
  actor: Actor,
  query: Query,
  quietUntil?: number
): Promise<Look> {
  const days = daysFor(actor, query, context.clock.now());
  const view = `${actor.memberId} ${actor.role} ${days.from} ${days.to}`;
  const era = await currentEra(context.db);
  const given = readCursor(query.cursor, view);
  const cursor = given?.era === era && given.seq <= actor.seq ? given : null;
  if (query.cursor && cursor?.seq === actor.seq)
    return { actor, news: NO_NEWS, cursor: query.cursor };
  if (cursor && quietUntil === actor.seq)
    return {
      actor,
      news: NO_NEWS,
      cursor: writeCursor({ ...cursor, seq: quietUntil }, view),
    };
  const read = actor.role === 'driver' ? readDriverNews : readDispatcherNews;
  const { news, ...reached } = await read(context, actor, days, cursor);
  return { actor, news, cursor: writeCursor({ era, ...reached }, view) };
}

/** Sleeps until a change that may be news to the caller, or the hold's end. Gives the last counter that was none. */
async function sleepWhileQuiet(
  { db }: ServerContext,
  actor: Actor,
  hold: Hold
) {
  let { seq } = actor;
  while ((await hold.nextChange()) && actor.role === 'driver') {
    const reached = await untouchedUntil(db, { ...actor, seq });
    if (reached === null) break;
    seq = reached;
  }
  return seq;
}

async function waitForNews(
  context: ServerContext,
  first: Look,
  query: Query,
  connection: Connection
) {
  const hold = new Hold(context.changes, first.actor);
  connection.onHangUp(() => hold.end());
  try {
    let latest = first;
    let isLastLook = false;
    while (latest.news === NO_NEWS && !isLastLook) {
      const quietUntil = await sleepWhileQuiet(context, latest.actor, hold);
      if (connection.hasHungUp()) break;
      isLastLook = hold.isOver;
      latest = await look(
        context,
        await connection.readmit(),
        {
          ...query,
          cursor: latest.cursor,
        },
        quietUntil
      );
    }
    return latest;
  } finally {
    hold.end();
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
