// Moving stops by hand in a plan that is not applied yet.
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { plans } from '../../../db/schema';
import { idsOf } from '../driverDays';
import { pair, placeAt, testInTown, TODAY, type Day } from './inTown';

const test = testInTown();

const move = (day: Day, plan, body: object) =>
  day.admin.post(`/plans/${plan.id}/moves`, body);
const routeWith = ({ routes }, { id }) =>
  routes.find(route => route.taskIds.includes(id));

test('a move costs what it was priced at, takes a pair along, and is what Apply stores', async ({
  day,
}) => {
  for (const van of day.drivers)
    await day.equip(van, { startPlace: placeAt(day.houses[0]) });
  await day.scatter(9);
  const [pickup, drop] = await day.add(pair(day.houses[50], day.houses[900]));
  const plan = await day.plan();
  const to = plan.routes.find(route => route !== routeWith(plan, drop));
  const wanted = { taskIds: [drop.id], driverId: to.driverId };

  const { body: priced } = await day.admin
    .post('/routes/prices', { ...wanted, date: TODAY, planId: plan.id })
    .expect(200);
  const { body: moved } = await move(day, plan, {
    ...wanted,
    beforeTaskId: null,
  }).expect(200);
  const route = routeWith(moved, drop);
  expect(moved.routes).toHaveLength(2);
  expect(route.taskIds).toEqual([...to.taskIds, pickup.id, drop.id]);
  const { addedS } = priced.prices.find(price => !price.beforeTaskId);
  expect(route.after.durationS - to.after.durationS).toBeCloseTo(addedS, -1);
  expect((await day.lists()).flat()).toEqual([]);

  const reversed = await move(day, moved, {
    ...wanted,
    beforeTaskId: pickup.id,
  });
  expect(reversed.body.error.message).toMatch(/before its pickup/);

  await day.apply(moved);
  expect(await day.lists()).toContainEqual(route.taskIds);
  expect((await day.lists()).flat()).toHaveLength(11);
  await move(day, moved, wanted).expect(409);
  await day.undo(moved);
  expect((await day.lists()).flat()).toEqual([]);
});

test('a move may overload a van, and a later remedy keeps it', async ({
  day,
}) => {
  for (const van of day.drivers) await day.equip(van, { capacity: 2 });
  const [task] = await day.scatter(6, { load: 1 });
  const boilers = await day.scatter(1, { skills: ['gas'] });
  const plan = await day.plan();
  const { driverId } = plan.routes.find(
    route => route !== routeWith(plan, task)
  );
  await move(day, plan, { taskIds: idsOf(boilers), driverId }).expect(422);

  const { body: moved } = await move(day, plan, {
    taskIds: [task.id],
    driverId,
  }).expect(200);
  expect(routeWith(moved, task).brokenLimits).toMatchObject([
    { code: 'over_capacity' },
  ]);
  const remedied = await day.remedy(moved, idsOf(boilers));
  expect(remedied.unplanned).toEqual([]);
  expect(routeWith(remedied, task).driverId).toBe(driverId);
});

test('a locked stop stays with its driver, and a stale plan takes no move', async ({
  day,
}) => {
  const [own, other] = idsOf(day.drivers);
  const [task] = await day.scatter(2, { driverId: own, locked: true });
  const plan = await day.plan();
  await move(day, plan, { taskIds: [task.id], driverId: other }).expect(422);
  await day.edit(task, { durationMin: 90 });
  const stale = await move(day, plan, { taskIds: [task.id], driverId: own });
  expect(stale.body.error.code).toBe('stale_plan');
});

test('a plan that release 1 stored is neither changed nor applied, and says why', async ({
  day,
}) => {
  const taskIds = idsOf(await day.scatter(2));
  const plan = await day.plan();
  await day.server.context.db
    .update(plans)
    .set({ record: sql`${plans.record}::jsonb - 'choices'` })
    .where(eq(plans.id, plan.id));
  for (const { body } of [
    await move(day, plan, { taskIds, driverId: day.drivers[0].id }),
    await day.admin.post(`/plans/${plan.id}/apply`),
  ])
    expect(body.error).toEqual({
      code: 'stale_plan',
      message: 'This plan was made before an upgrade. Plan again.',
    });
});
