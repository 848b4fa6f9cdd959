// Keeps the sample firm supplied with a month of history and a day that is under way, at any hour.
import { addDays, dateIn } from '@vanward/shared';
import { and, eq, isNull, lte, max } from 'drizzle-orm';
import { SetupError } from '../../packages/server/src/config/settings';
import type { ServerContext } from '../../packages/server/src/context';
import { tasks } from '../../packages/server/src/db/schema';
import { learn } from '../../packages/server/src/services/learning/learn';
import { HISTORY_DAYS } from './backIn';
import { assembleCrew, isSimulated, LOGINS } from './crew';
import type { Firm } from './firm';
import { addPastDay } from './pastDays';
import { findPlaces, splitIntoPatches } from './places';
import { addRegulars } from './regulars';
import { addToday } from './today';

const MIN_PLACES = 50;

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
  await addRegulars(firm.context, firm.dispatcher, firm.places);
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const date = addDays(today, -daysAgo);
    if (date > (latest?.date ?? '')) await addPastDay(firm, date);
  }
  await learn(firm.context, orgId);
  await addToday(firm, today);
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
