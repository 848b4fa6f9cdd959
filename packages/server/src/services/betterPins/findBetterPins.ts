// Finds the pins that lie away from where drivers keep completing. It stores no location, so each expires with the drivers' points.
import { hash } from 'node:crypto';
import {
  DAY_MS,
  haversineM,
  toIso,
  type BetterPin,
  type Place,
  type Point,
} from '@vanward/shared';
import {
  and,
  countDistinct,
  desc,
  eq,
  gte,
  isNotNull,
  max,
  not,
  sql,
} from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isAmong } from '../../db/bulk';
import type { Queryable } from '../../db/database';
import {
  AWAY_FROM_PIN_M,
  isCompletedAway,
  pinAnswers,
  rememberedPins,
  taskEvents,
  visits,
} from '../../db/schema';
import { keyOf } from '../addresses/pins';
import { sumOf } from '../learning/estimate';
import { listDrivers } from '../planning/driverDays';
import { loadClients } from '../rows/clientRows';
import { readOrganisation } from '../rows/organisationRows';

const DAYS_LOOKED_AT = 90;
const PINS_LOOKED_AT = 200;
/** Of an address's latest days, this many must agree to within `SAME_DOOR_M`. */
const LATEST_DAYS = 5;
const AGREEING_DAYS = 3;
const SAME_DOOR_M = 40;

export const answerKey = ({ address, lat, lng }: Place) =>
  hash('sha256', `${keyOf(address)} ${lat} ${lng}`, 'base64url');

/** The latest first, at each pin that has had enough completions away from it. */
async function loadCompletions(
  db: Queryable,
  orgId: string,
  since: Date,
  clientId?: string
) {
  const endsVisit = and(
    eq(visits.orgId, taskEvents.orgId),
    eq(visits.taskId, taskEvents.taskId),
    eq(visits.endEventId, taskEvents.id)
  );
  const counts = and(
    eq(taskEvents.orgId, orgId),
    gte(taskEvents.at, since),
    eq(visits.state, 'completed'),
    not(visits.recorded),
    clientId ? eq(visits.clientId, clientId) : undefined
  );
  const { address, lat, lng, date } = visits;
  const suspects = await db
    .select({ lat })
    .from(taskEvents)
    .innerJoin(visits, endsVisit)
    .where(and(counts, isCompletedAway(taskEvents)))
    .groupBy(lat, lng)
    .having(gte(countDistinct(date), AGREEING_DAYS))
    .orderBy(desc(max(date)))
    .limit(PINS_LOOKED_AT);
  if (suspects.length === 0) return [];
  return db
    .select({
      place: { address, lat, lng },
      spot: {
        lat: sql<number>`${taskEvents.lat}`,
        lng: sql<number>`${taskEvents.lng}`,
      },
      date,
      at: taskEvents.at,
      clientId: visits.clientId,
      clientName: visits.clientName,
    })
    .from(visits)
    .innerJoin(taskEvents, endsVisit)
    .where(
      and(
        counts,
        gte(date, toIso(+since - DAY_MS).slice(0, 10)),
        isAmong(
          lat,
          suspects.map(pin => pin.lat)
        ),
        isNotNull(taskEvents.lat)
      )
    )
    .orderBy(desc(taskEvents.at));
}
type Completion = Awaited<ReturnType<typeof loadCompletions>>[number];

/** For each address and pin, one completion from each of its latest days. */
function latestByPlace(completions: Completion[]) {
  const places = new Map<string, Completion[]>();
  for (const completion of completions) {
    const key = answerKey(completion.place);
    const days = places.get(key) ?? [];
    if (
      days.length < LATEST_DAYS &&
      !days.some(({ date }) => date === completion.date)
    )
      places.set(key, [...days, completion]);
  }
  return places;
}

function agreedSpot(spots: Point[]) {
  const [most = []] = spots
    .map(spot => spots.filter(other => haversineM(spot, other) <= SAME_DOOR_M))
    .sort((a, b) => b.length - a.length);
  const mean = (axis: keyof Point) =>
    Number((sumOf(most, spot => spot[axis]) / most.length).toFixed(6));
  return most.length >= AGREEING_DAYS
    ? { better: { lat: mean('lat'), lng: mean('lng') }, visits: most.length }
    : null;
}

export async function findBetterPins(
  { db, clock }: ServerContext,
  orgId: string,
  clientId?: string
): Promise<BetterPin[]> {
  const firm = await readOrganisation(db, orgId);
  if (!firm.learnTimes) return [];
  const days = Math.min(DAYS_LOOKED_AT, firm.locationRetentionDays);
  const since = new Date(clock.now().getTime() - days * DAY_MS);
  const places = latestByPlace(
    await loadCompletions(db, orgId, since, clientId)
  );
  if (places.size === 0) return [];

  const latest = [...places.values()].map(([completion]) => completion!);
  const addressKeys = latest.map(({ place }) => keyOf(place.address));
  const [answers, remembered, clients, drivers] = await Promise.all([
    db
      .select()
      .from(pinAnswers)
      .where(
        and(
          eq(pinAnswers.orgId, orgId),
          isAmong(pinAnswers.key, [...places.keys()])
        )
      ),
    db
      .select()
      .from(rememberedPins)
      .where(
        and(
          eq(rememberedPins.orgId, orgId),
          isAmong(rememberedPins.key, addressKeys)
        )
      ),
    loadClients(
      db,
      orgId,
      latest.map(completion => completion.clientId)
    ),
    listDrivers(db, orgId),
  ]);
  // Drivers catch up on their taps in these places.
  const bases = [
    ...firm.depots,
    ...drivers.flatMap(driver => [driver.startPlace, driver.endPlace]),
  ].filter(base => base !== null);

  return [...places].flatMap(([key, completions]) => {
    const { place, clientId, clientName } = completions[0]!;
    const answer = answers.find(given => given.key === key);
    const present =
      clients.get(clientId) ??
      remembered.find(pin => pin.key === keyOf(place.address));
    const isCorrected =
      present &&
      keyOf(present.address) === keyOf(place.address) &&
      answerKey(present) !== key;
    if (answer?.kept || isCorrected) return [];

    const agreed = agreedSpot(
      completions.flatMap(({ at, spot }) =>
        answer && at < answer.at ? [] : spot
      )
    );
    const isAwayFrom = (other: Point) =>
      agreed && haversineM(agreed.better, other) >= AWAY_FROM_PIN_M;
    return agreed && [place, ...bases].every(isAwayFrom)
      ? { ...place, ...agreed, clientName }
      : [];
  });
}
