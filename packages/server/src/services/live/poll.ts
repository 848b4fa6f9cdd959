// The held poll: answer as soon as something has changed for this caller, or when the hold ends.
import type { Changes, changesApi, ParsedInput, Task } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { currentEra, readCursor, writeCursor } from '../../db/cursor';
import { sharedRead } from '../../db/sharedRead';
import type { Actor } from '../actor';
import { listPositions } from '../locations/positions';
import { NO_CHANGES, type ChangeSet } from './changeSet';
import { daysFor } from './days';
import { readBoard } from './dispatcherBoard';
import { readDriverList } from './driverList';
import { Hold } from './Hold';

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
  connection: Connection;
}

/** The office watches the organisation's counter, and each driver their own number. */
const watchedBy = ({ role, orgId, seq, memberId, listSeq }: Actor) =>
  role === 'driver' ? { topic: memberId, seq: listSeq } : { topic: orgId, seq };

async function findChanges(
  context: ServerContext,
  questions: [Question, ...Question[]]
) {
  const [{ actor, query }] = questions;
  const days = daysFor(actor, query, context.clock.now());
  const watched = watchedBy(actor);
  const view = `${watched.topic} ${actor.role} ${days.from} ${days.to}`;
  const era = await currentEra(context.db);
  const given = readCursor(query.cursor, view);
  const since =
    given?.era === era && given.seq <= watched.seq ? given.seq : undefined;
  if (query.cursor && since === watched.seq)
    return { changeSet: NO_CHANGES, cursor: query.cursor };
  const { changeSet, seq } = await context.turns.polls.run(actor, () => {
    if (questions.every(({ connection }) => connection.hasHungUp()))
      throw new Error('Nobody is waiting for this poll');
    return actor.role === 'driver'
      ? readDriverList(context, actor, days)
      : readBoard(context, actor, days, since);
  });
  return { changeSet, cursor: writeCursor({ era, seq }, view) };
}

function inRouteOrder(a: Task, b: Task) {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return (a.routeIndex ?? -1) - (b.routeIndex ?? -1);
}

async function writeAnswer(
  { db, clock }: ServerContext,
  { role, orgId }: Actor,
  changeSet: ChangeSet,
  cursor: string
): Promise<Changes> {
  const positions =
    role === 'driver'
      ? []
      : await listPositions(db, orgId, { fresh: changeSet.full });
  // Frozen, so that it is encoded once for all who share it.
  return Object.freeze({
    cursor,
    ...changeSet,
    tasks: changeSet.tasks.toSorted(inRouteOrder),
    positions,
    serverTime: clock.now().toISOString(),
  });
}

/** A change wakes every dispatcher who watches those days with the same question, and they share one answer. */
const readChanges = sharedRead(
  async (context: ServerContext, questions: [Question, ...Question[]]) => {
    const { changeSet, cursor } = await findChanges(context, questions);
    let answer: Promise<Changes> | undefined;
    return {
      hasChanges: changeSet !== NO_CHANGES,
      cursor,
      answer: () =>
        (answer ??= writeAnswer(
          context,
          questions[0].actor,
          changeSet,
          cursor
        )),
    };
  },
  ({ actor, query: { from, to, cursor } }) => {
    const { topic, seq } = watchedBy(actor);
    return `${topic} ${actor.role} ${seq} ${from} ${to} ${cursor}`;
  }
);

export async function pollChanges(
  context: ServerContext,
  actor: Actor,
  query: Query,
  connection: Connection
) {
  let latest = await readChanges(context, { actor, query, connection });
  if (latest.hasChanges || !query.hold) return latest.answer();

  const hold = new Hold(context.changes, watchedBy(actor));
  connection.onHangUp(() => hold.end());
  try {
    for (let isHeld = true; isHeld && !latest.hasChanges;) {
      isHeld = await hold.nextChange();
      if (connection.hasHungUp()) break;
      latest = await readChanges(context, {
        actor: await connection.readmit(),
        query: { ...query, cursor: latest.cursor },
        connection,
      });
    }
  } finally {
    hold.end();
  }
  return latest.answer();
}
