// The duration of a task that nobody typed one for: its client's usual or learnt one, else its type's.
import {
  DEFAULT_DURATION_MIN,
  TASK_TYPES,
  VISITS_TO_LEARN,
  type Task,
  type TaskType,
  type UsualDuration,
} from '@vanward/shared';
import { and, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { prepared, type Queryable } from '../../db/database';
import { visits } from '../../db/schema';
import { loadClient, loadClients } from '../rows/clientRows';
import { readOrganisation } from '../rows/organisationRows';
import { estimateRatio } from './estimate';

/** Only the latest visits count, so that a change shows soon. */
const VISITS_OF_A_CLIENT = 20;
const VISITS_OF_A_TYPE = 300;

type Stop = Pick<Task, 'type' | 'clientId'>;

const keyOf = ({ type, clientId }: Stop) => `${type} ${clientId}`;

/** A stop with no client gets the visits of its whole type. */
const latestDoorTimes = prepared(db => {
  const latest = (count: number, ofClient?: SQL) =>
    db
      .select({ seconds: visits.doorSeconds })
      .from(visits)
      .where(
        and(
          eq(visits.orgId, sql.placeholder('orgId')),
          eq(visits.type, sql`stop.type`),
          // Spelt in two ways, so that a client's visits are found by their own index.
          ofClient
            ? and(ofClient, sql`coalesce(${visits.doorSeconds}, 0) > 0`)
            : isNotNull(visits.doorSeconds)
        )
      )
      .orderBy(desc(ofClient ? visits.date : visits.endedAt))
      .limit(count);
  const ofType = latest(VISITS_OF_A_TYPE);
  const ofClient = latest(
    VISITS_OF_A_CLIENT,
    eq(visits.clientId, sql`stop."clientId"`)
  );
  return db
    .select({
      type: sql<TaskType>`stop.type`,
      clientId: sql<string | null>`stop."clientId"`,
      seconds: sql<
        number[]
      >`case when stop."clientId" is null then array${ofType} else array${ofClient} end`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('stops')}) as stop(type text, "clientId" uuid)`
    )
    .prepare('latest_door_times');
});

async function loadDoorTimes(db: Queryable, orgId: string, stops: Stop[]) {
  const asked = new Map<string, Stop>();
  for (const { type, clientId } of stops)
    for (const stop of [
      { type, clientId },
      { type, clientId: null },
    ])
      asked.set(keyOf(stop), stop);
  const rows = await latestDoorTimes(db).execute({
    orgId,
    stops: JSON.stringify([...asked.values()]),
  });
  return new Map(rows.map(row => [keyOf(row), row.seconds]));
}

/** Gives the function that answers for any of those stops. `exactMin` is the duration before rounding. */
export async function loadUsualDurations(
  db: Queryable,
  { orgId, learnTimes }: { orgId: string; learnTimes: boolean },
  stops: Stop[]
) {
  const [clients, doorTimes] = await Promise.all([
    loadClients(
      db,
      orgId,
      stops.map(stop => stop.clientId)
    ),
    learnTimes ? loadDoorTimes(db, orgId, stops) : null,
  ]);
  const known = new Map<string, UsualDuration & { exactMin: number }>();

  function estimate(
    stop: Stop
  ): Omit<UsualDuration, 'durationMin'> & { exactMin: number } {
    const typed = clients.get(stop.clientId)?.durationMin ?? null;
    if (typed !== null) return { source: 'typed', exactMin: typed, visits: 0 };
    const times = doorTimes?.get(keyOf(stop)) ?? [];
    const visits = times.length;
    const otherwise = stop.clientId
      ? usualFor({ ...stop, clientId: null })
      : { source: 'default' as const, exactMin: DEFAULT_DURATION_MIN, visits };
    if (visits < VISITS_TO_LEARN) return otherwise;
    const samples = times.map(seconds => ({ seconds, expectedS: 60 }));
    return {
      source: stop.clientId ? 'client' : 'type',
      exactMin: Math.max(1, estimateRatio(samples, otherwise.exactMin)),
      visits,
    };
  }

  function usualFor(stop: Stop) {
    if (!known.has(keyOf(stop))) {
      const found = estimate(stop);
      known.set(keyOf(stop), {
        ...found,
        durationMin: Math.round(found.exactMin),
      });
    }
    return known.get(keyOf(stop))!;
  }
  return usualFor;
}

export async function readUsualDurations(
  db: Queryable,
  orgId: string,
  clientId: string | null
) {
  if (clientId) await loadClient(db, orgId, clientId);
  const { learnTimes } = await readOrganisation(db, orgId);
  const stops = TASK_TYPES.map(type => ({ type, clientId }));
  const usualFor = await loadUsualDurations(db, { orgId, learnTimes }, stops);
  return Object.fromEntries(
    stops.map(stop => {
      const { durationMin, source, visits } = usualFor(stop);
      return [stop.type, { durationMin, source, visits }];
    })
  ) as Record<TaskType, UsualDuration>;
}
