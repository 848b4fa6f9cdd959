// A day of the sample firm's history.
import { randomInt } from 'node:crypto';
import { instantAt, MINUTE_MS, toMillis } from '@vanward/shared';
import { and, eq } from 'drizzle-orm';
import { tasks as taskTable } from '../../packages/server/src/db/schema';
import { asRound, enter, roundsOn, type Firm } from './firm';
import { anyOf, makeOrders } from './orders';
import { recordRound } from './pastWork';
import { closestFirst } from './places';
import { ordersOfRegulars } from './regulars';

/** None is poor, or a month of them would fill Attention. */
const RATINGS = [
  { stars: 5, comment: '' },
  { stars: 5, comment: '' },
  { stars: 5, comment: 'Right on time, and very friendly.' },
  { stars: 5, comment: 'Carried it all the way upstairs.' },
  { stars: 4, comment: '' },
  { stars: 4, comment: '' },
  { stars: 3, comment: 'The box was a little dented.' },
];

export async function addPastDay(firm: Firm, date: string) {
  const { context, dispatcher, depot } = firm;
  const startMs = toMillis(instantAt(date, '08:30', dispatcher.timezone));
  const isWeekend = new Date(date).getUTCDay() % 6 === 0;
  const working = roundsOn(firm, date).slice(isWeekend ? -2 : 0);
  const regular = isWeekend
    ? []
    : await ordersOfRegulars(context, dispatcher, date);
  await Promise.all(
    working.map(async ({ driver, patch }, round) => {
      const orders = closestFirst(depot, [
        ...makeOrders(randomInt(4, 9), patch, date, driver.member),
        ...regular.slice(round, round + 1),
      ]);
      const tasks = await enter(
        firm,
        asRound(orders, driver, startMs),
        startMs - 40 * MINUTE_MS
      );
      await recordRound(context, {
        driver,
        from: depot,
        tasks: tasks.toSorted((a, b) => a.routeIndex! - b.routeIndex!),
        startMs,
        rating: anyOf([anyOf(RATINGS), undefined]),
      });
    })
  );
  // The office has dealt with the day's failures.
  await context.db
    .update(taskTable)
    .set({ reviewed: true })
    .where(
      and(
        eq(taskTable.orgId, dispatcher.orgId),
        eq(taskTable.date, date),
        eq(taskTable.state, 'failed')
      )
    );
}
