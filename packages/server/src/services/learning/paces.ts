// The one pace of a route. It follows from the driver and the date alone, so a plan and the board agree.
import {
  driverOn,
  VEHICLES,
  weekdayOf,
  type Member,
  type VehiclePace,
} from '@vanward/shared';
import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, prepared, type Queryable } from '../../db/database';
import { learntPaces, organisations } from '../../db/schema';
import { sumOf } from './estimate';

/** Routes are measured again when their pace changes, so it moves in steps. */
const PACE_STEP = 0.02;

const pacesOfFirm = prepared(db =>
  db
    .select({ byHand: organisations.paces, learnt: learntPaces.vehicles })
    .from(organisations)
    .leftJoin(
      learntPaces,
      and(eq(learntPaces.orgId, organisations.id), organisations.learnTimes)
    )
    .where(eq(organisations.id, sql.placeholder('orgId')))
    .prepare('paces_of_firm')
);

export const loadPaces = async (db: Queryable, orgId: string) =>
  onlyRow(await pacesOfFirm(db).execute({ orgId }));
type Paces = Awaited<ReturnType<typeof loadPaces>>;

const hoursAt = (clockTime: string) =>
  Number(clockTime.slice(0, 2)) + Number(clockTime.slice(3)) / 60;

/** From the date's midnight. Without working hours, the whole day. */
function hoursWorked(driver: Member, date: string) {
  const { start = '00:00', end = start } =
    driverOn(driver, date).workHours ?? {};
  const first = Math.floor(hoursAt(start));
  const until = Math.ceil(hoursAt(end)) + (end <= start ? 24 : 0);
  return Array.from({ length: until - first }, (_, index) => first + index);
}

/** The mean over the driver's hours, in which each counts as much as the firm drives in it. */
export function routePace(paces: Paces, driver: Member, date: string) {
  const byHand = paces.byHand[driver.vehicle] ?? 1;
  const week = paces.learnt?.find(({ vehicle }) => vehicle === driver.vehicle);
  if (!week) return byHand;
  const midnight = (Number(weekdayOf(date)) - 1) * 24;
  const hours = hoursWorked(driver, date).map(
    hour => week.hours[(midnight + hour) % week.hours.length]!
  );
  const mean =
    sumOf(hours, ([pace, weight]) => pace * weight) /
    sumOf(hours, ([, weight]) => weight);
  const steps = Math.round((mean - byHand) / PACE_STEP);
  return Number((byHand + steps * PACE_STEP).toFixed(3));
}

export async function readPaces(db: Queryable, orgId: string) {
  const { byHand, learnt } = await loadPaces(db, orgId);
  const vehicles = VEHICLES.map((vehicle): VehiclePace => {
    const {
      pace = byHand[vehicle] ?? 1,
      drives = 0,
      partsOfDay = [],
    } = learnt?.find(week => week.vehicle === vehicle) ?? {};
    return { vehicle, pace, drives, partsOfDay };
  });
  return { vehicles };
}
