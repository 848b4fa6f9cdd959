// Keeps the sample firm supplied with a month of history and a day that is under way, at any hour.
import { randomInt } from 'node:crypto';
import {
  addDays,
  dateIn,
  instantAt,
  MINUTE_MS,
  toMillis,
  type Place,
  type TaskDraft,
} from '@vanward/shared';
import { and, eq, isNull, lte, max } from 'drizzle-orm';
import { SetupError } from '../../packages/server/src/config/settings';
import type { ServerContext } from '../../packages/server/src/context';
import { tasks } from '../../packages/server/src/db/schema';
import type { Actor } from '../../packages/server/src/services/actor';
import { changeOrg } from '../../packages/server/src/db/changeOrg';
import { createTasks } from '../../packages/server/src/services/tasks/createTasks';
import { backIn, HISTORY_DAYS } from './backIn';
import { assembleCrew, LOGINS, type CrewMember } from './crew';
import { anyOf, makeOrder, windowAround } from './orders';
import { recordRound } from './pastWork';
import { closestFirst, findPlaces, splitIntoPatches } from './places';
import { addRegulars } from './regulars';

const MIN_PLACES = 50;
const STOP_EVERY_MS = 11 * MINUTE_MS;

interface Firm {
  context: ServerContext;
  dispatcher: Actor;
  depot: Place;
  places: Place[];
  rounds: { driver: CrewMember; patch: Place[] }[];
}

const isSimulated = ({ member }: CrewMember) => member.email !== LOGINS.driver;

const makeOrders = (count: number, places: Place[], date: string) =>
  Array.from({ length: count }, () => makeOrder(anyOf(places), date));

const enter = (
  { context, dispatcher }: Firm,
  orders: TaskDraft[],
  ms: number
) =>
  changeOrg(backIn(context, ms), dispatcher.orgId, change =>
    createTasks(change, dispatcher, orders)
  );

/** Every third stop gets a window, near when the van should pass but not always near enough. */
const asRound = (
  orders: TaskDraft[],
  { member }: CrewMember,
  startMs: number
) =>
  orders.map((order, stop) => ({
    ...order,
    driverId: member.id,
    ...(stop % 3 === 1 &&
      windowAround(startMs + stop * STOP_EVERY_MS - randomInt(70) * MINUTE_MS)),
  }));

async function addPastDay(firm: Firm, date: string) {
  const startMs = toMillis(instantAt(date, '08:30', firm.dispatcher.timezone));
  const isWeekend = new Date(date).getUTCDay() % 6 === 0;
  const working = firm.rounds.slice(isWeekend ? -2 : 0);
  await Promise.all(
    working.map(async ({ driver, patch }) => {
      const orders = closestFirst(
        firm.depot,
        makeOrders(randomInt(5, 11), patch, date)
      );
      const entered = await enter(
        firm,
        asRound(orders, driver, startMs),
        startMs - 40 * MINUTE_MS
      );
      await recordRound(firm.context, {
        driver,
        from: firm.depot,
        tasks: entered,
        startMs,
      });
    })
  );
}

async function addToday(firm: Firm, date: string) {
  const startMs = Date.now() - 50 * MINUTE_MS;
  await enter(firm, makeOrders(5, firm.places, date), startMs);
  for (const { driver, patch } of firm.rounds) {
    if (isSimulated(driver)) {
      const orders = closestFirst(firm.depot, makeOrders(12, patch, date));
      const entered = await enter(
        firm,
        asRound(orders, driver, startMs),
        startMs
      );
      await recordRound(firm.context, {
        driver,
        from: firm.depot,
        tasks: entered.slice(0, 3),
        startMs,
      });
    } else {
      // Left in the order of entry, for Optimise to improve.
      const orders = makeOrders(8, patch, date).map(order => ({
        ...order,
        driverId: driver.member.id,
      }));
      await enter(firm, orders, startMs);
    }
  }
}

async function catchUp(firm: Firm) {
  const { orgId, timezone } = firm.dispatcher;
  const today = dateIn(Date.now(), timezone);
  const [latest] = await firm.context.db
    .select({ date: max(tasks.date) })
    .from(tasks)
    .where(
      and(
        eq(tasks.orgId, orgId),
        lte(tasks.date, today),
        isNull(tasks.standingOrderId)
      )
    );
  if (latest?.date === today) return;

  console.log("Making the sample firm's work…");
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const date = addDays(today, -daysAgo);
    if (date > (latest?.date ?? '')) await addPastDay(firm, date);
  }
  await addToday(firm, today);
  await addRegulars(firm.context, firm.dispatcher, firm.places);
}

export async function prepareSampleFirm(context: ServerContext) {
  const [depot, ...places] = await findPlaces(context.db);
  if (!depot || places.length < MIN_PLACES) {
    throw new SetupError(
      `The sample firm needs an area with at least ${MIN_PLACES} addresses.`
    );
  }
  const { dispatcher, drivers } = await assembleCrew(context, depot);
  const patches = splitIntoPatches(places, depot, drivers.length);
  const rounds = drivers.map((driver, index) => ({
    driver,
    patch: patches[index]!,
  }));
  if (dispatcher)
    await catchUp({
      context,
      dispatcher: dispatcher.actor,
      depot,
      places,
      rounds,
    });
  return {
    depot,
    logins: LOGINS,
    simulatedDrivers: drivers.filter(isSimulated),
  };
}
