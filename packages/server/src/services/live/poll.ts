// The held poll: answer as soon as there is news for this caller, or when the hold ends.
import type { Changes, changesApi, ParsedInput, Task } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { sharedRead } from '../../db/sharedRead';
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

interface Question {
  actor: Actor;
  query: Query;
  /** Up to this counter, there is known to be no news. */
  quietUntil?: number;
}

/** Everyone in the office sees the same, and each driver their own. */
const viewerOf = ({ role, memberId, orgId }: Actor) =>
  `${role === 'driver' ? memberId : orgId} ${role}`;

async function findNews(
  context: ServerContext,
  { actor, query, quietUntil }: Question
) {
  const days = daysFor(actor, query, context.clock.now());
  const view = `${viewerOf(actor)} ${days.from} ${days.to}`;
  const era = await currentEra(context.db);
  const given = readCursor(query.cursor, view);
  const cursor = given?.era === era && given.seq <= actor.seq ? given : null;
  if (query.cursor && cursor?.seq === actor.seq)
    return { news: NO_NEWS, cursor: query.cursor };
  if (cursor && quietUntil === actor.seq)
    return {
      news: NO_NEWS,
      cursor: writeCursor({ ...cursor, seq: quietUntil }, view),
    };
  const read = actor.role === 'driver' ? readDriverNews : readDispatcherNews;
  const { news, ...reached } = await read(context, actor, days, cursor);
  return { news, cursor: writeCursor({ era, ...reached }, view) };
}

function inRouteOrder(a: Task, b: Task) {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return (a.routeIndex ?? -1) - (b.routeIndex ?? -1);
}

async function writeAnswer(
  { db, clock }: ServerContext,
  { role, orgId }: Actor,
  news: News,
  cursor: string
): Promise<Changes> {
  const positions =
    role === 'driver'
      ? []
      : await listPositions(db, orgId, { fresh: news.full });
  // Frozen, so that it is encoded once for all who share it.
  return Object.freeze({
    cursor,
    ...news,
    tasks: news.tasks.toSorted(inRouteOrder),
    positions,
    serverTime: clock.now().toISOString(),
  });
}

/** A change wakes every dispatcher who watches those days with the same question, and they share one answer. */
const look = sharedRead(
  async (context: ServerContext, [question]: [Question, ...Question[]]) => {
    const { news, cursor } = await findNews(context, question);
    let answer: Promise<Changes> | undefined;
    return {
      isNews: news !== NO_NEWS,
      cursor,
      answer: () =>
        (answer ??= writeAnswer(context, question.actor, news, cursor)),
    };
  },
  ({ actor, query: { from, to, cursor } }) =>
    `${viewerOf(actor)} ${actor.seq} ${from} ${to} ${cursor}`
);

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

export async function pollChanges(
  context: ServerContext,
  caller: Actor,
  query: Query,
  connection: Connection
) {
  let actor = caller;
  let latest = await look(context, { actor, query });
  if (latest.isNews || !query.hold) return latest.answer();

  const hold = new Hold(context.changes, actor);
  connection.onHangUp(() => hold.end());
  try {
    for (let isLastLook = false; !latest.isNews && !isLastLook;) {
      const quietUntil = await sleepWhileQuiet(context, actor, hold);
      if (connection.hasHungUp()) break;
      isLastLook = hold.isOver;
      actor = await connection.readmit();
      latest = await look(context, {
        actor,
        query: { ...query, cursor: latest.cursor },
        quietUntil,
      });
    }
  } finally {
    hold.end();
  }
  return latest.answer();
}
