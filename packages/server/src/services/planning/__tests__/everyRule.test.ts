// Seeded days with every rule mixed in, judged by the board's own check. `PLANNING_SEEDS` runs more of them.
import {
  toIso,
  untilReload,
  progressOf,
  stepOf,
  stepsWithBreak,
  stopsIn,
  withBegunFirst,
  type BrokenLimit,
  type Proposal,
} from '@vanward/shared';
import { expect } from 'vitest';
import { poll } from '../../../../../../test/support/work';
import { idsOf } from '../driverDays';
import { testInTown, TODAY, type Day } from './inTown';
import { randomDay } from './randomDay';

const test = testInTown();

const SEEDS = Array.from(
  { length: Number(process.env.PLANNING_SEEDS ?? 4) },
  (_, index) => index + 1
);

type BoardDay = Awaited<ReturnType<Day['board']>>[number];

const plannedIds = ({ routes }: Proposal) =>
  routes.flatMap(route => route.taskIds);
const limitsOf = (routes: { brokenLimits: BrokenLimit[] }[]) =>
  routes.flatMap(route => route.brokenLimits);

async function expectAppliedAsPreviewed(day: Day, proposal: Proposal) {
  await day.apply(proposal);
  const board = await day.board();
  for (const { driver, route, forecast, brokenLimits } of board) {
    expect(
      proposal.routes.find(({ driverId }) => driverId === driver.id)
    ).toMatchObject({
      // The board shows the break where it now falls, not where it was last stored.
      steps: stepsWithBreak(route?.steps ?? [], forecast),
      after: {
        distanceM: route?.distanceM ?? 0,
        durationS: route?.durationS ?? 0,
      },
      arrivals: [...forecast.arrivals].map(([taskId, { atMs }]) => ({
        taskId,
        at: toIso(atMs),
      })),
      peakLoad: forecast.peakLoad,
      brokenLimits,
    });
  }
  return board;
}

/** Everything that a plan may change. A stop that was begun out of turn comes first, as in a forecast. */
async function snapshot({ admin }: Day) {
  const { tasks, members, routes } = await poll(admin, { from: TODAY });
  return Object.fromEntries([
    ...tasks.map(task => [
      task.id,
      [task.driverId, task.windowEnd, task.secondWindowEnd, task.readyAt],
    ]),
    ...members.map(member => [member.id, member]),
    ...routes
      .filter(route => route.taskIds.length > 0)
      .map(route => [
        route.id,
        withBegunFirst(
          stopsIn(
            route.steps,
            tasks.filter(task => route.taskIds.includes(task.id))
          )
        ).map(stepOf),
      ]),
  ]);
}

/** Each press puts in what it said, changes what it said, breaks no further limit and leaves the rest standing. */
async function pressEveryRemedy(
  day: Day,
  first: Proposal,
  pick: ReturnType<typeof randomDay>['pick']
) {
  async function press(plan: Proposal, taskIds: string[], stopCount: number) {
    const next = await day.remedy(plan, taskIds);
    const [had, has] = [plannedIds(plan), plannedIds(next)];
    expect(
      taskIds.filter(id => has.includes(id)).length
    ).toBeGreaterThanOrEqual(stopCount);
    expect(
      next.routes.map(route => route.taskIds.filter(id => had.includes(id)))
    ).toEqual(plan.routes.map(route => route.taskIds));
    const wasSound = (_: unknown, index: number) =>
      plan.routes[index].brokenLimits.length === 0;
    expect(limitsOf(next.routes.filter(wasSound))).toEqual([]);
    return next;
  }

  const single = pick(...first.unplanned.filter(stop => stop.remedy.driverId));
  let plan = single ? await press(first, [single.taskId], 1) : first;
  for (let group; (group = plan.leftOut.find(({ remedy }) => remedy));) {
    plan = await press(plan, group.taskIds, group.remedy.stopCount);
    const promised = group.remedy.adjustments.filter(
      ({ kind }) => kind !== 'skills'
    );
    expect(plan.adjustments).toEqual(expect.arrayContaining(promised));
  }
  return plan;
}

test.for(SEEDS)(
  'a morning plan breaks no limit, its remedies work, and Undo takes all back (seed %i)',
  async (seed, { day }) => {
    const { open, pick } = randomDay(day, seed);
    const tasks = await open(22);
    const before = await snapshot(day);
    const plan = await day.plan({ goal: pick('even_work', 'least_driving') });
    expect(limitsOf(plan.routes)).toEqual([]);
    expect(
      [
        ...plannedIds(plan),
        ...plan.leftOut.flatMap(group => group.taskIds),
      ].sort()
    ).toEqual(idsOf(tasks).sort());

    const remedied = await pressEveryRemedy(day, plan, pick);
    expect(await snapshot(day)).toEqual(before);
    expect(limitsOf(await expectAppliedAsPreviewed(day, remedied))).toEqual([]);
    await day.undo(remedied);
    expect(await snapshot(day)).toEqual(before);
  }
);

/** Its loaded deliveries up to the next reload, and drops whose pickup is begun. */
function idsAboard(situation: BoardDay) {
  const { begun, waiting } = progressOf(situation);
  const notReady = situation.brokenLimits.flatMap(limit =>
    limit.code === 'not_ready' ? limit.taskId : []
  );
  const loaded = untilReload(begun.length > 0 ? waiting : []).filter(
    task =>
      task.type !== 'pickup' &&
      !task.pickupId &&
      task.load + task.weight > 0 &&
      !notReady.includes(task.id)
  );
  return idsOf([
    ...loaded,
    ...waiting.filter(stop => idsOf(begun).includes(stop.pickupId)),
  ]);
}

test.for(SEEDS)(
  'a plan at midday places each stop once, keeps goods with their van, and spoils no sound route (seed %i)',
  async (seed, { day }) => {
    const { open, pick, addJobs, workUntilTen } = randomDay(day, 1000 + seed);
    await open(14);
    await day.apply(await day.plan());
    await workUntilTen();
    await addJobs(8, '10:00');
    if (seed % 2 === 0)
      await day.admin
        .put(`/members/${day.drivers[0].id}/days/${TODAY}`, { off: true })
        .expect(200);
    const [board, before] = [await day.board(), await snapshot(day)];

    const plan = await day.plan({ scope: pick('open', 'unassigned') });
    const placed = [
      ...plannedIds(plan),
      ...plan.unplanned.map(stop => stop.taskId),
    ];
    expect(placed).toEqual([...new Set(placed)]);
    for (const present of board) {
      const planned = plan.routes.find(
        route => route.driverId === present.driver.id
      );
      expect(planned.taskIds).toEqual(
        expect.arrayContaining(idsAboard(present))
      );
      if (present.brokenLimits.length === 0)
        expect(planned.brokenLimits).toEqual([]);
      const had = idsOf(present.tasks);
      expect(
        planned.brokenLimits.filter(
          ({ taskId }) => taskId && !had.includes(taskId)
        )
      ).toEqual([]);
    }
    const remedied = await pressEveryRemedy(day, plan, pick);
    await expectAppliedAsPreviewed(day, remedied);
    await day.undo(remedied);
    expect(await snapshot(day)).toEqual(before);
  }
);

test.for(SEEDS)(
  'prices and offers are what the move then does, and Optimise breaks nothing (seed %i)',
  async (seed, { day }) => {
    const { open, pick, addJobs, workUntilTen } = randomDay(day, 2000 + seed);
    await open(12);
    await day.apply(await day.plan());
    if (seed % 2) await workUntilTen();

    async function expectPrice(driverId: string, price, change) {
      const theirs = async () =>
        (await day.board()).find(({ driver }) => driver.id === driverId);
      const before = await theirs();
      await day.admin.post('/moves', change).expect(200);
      const after = await theirs();
      expect([price.addedS, price.addedM]).toEqual(
        ['durationS', 'distanceM'].map(
          figure => after.route[figure] - (before.route?.[figure] ?? 0)
        )
      );
      expect(after.brokenLimits).toEqual(
        before.brokenLimits.length > 0
          ? expect.arrayContaining(price.brokenLimits)
          : price.brokenLimits
      );
    }
    for (const { id: driverId } of day.drivers) {
      const { offers, nobody } = await day.offers(
        pick(...(await addJobs(1, '10:00')))
      );
      if (!nobody) expect(offers[0].brokenLimits).toEqual([]);
      await expectPrice(offers[0].driverId, offers[0], offers[0].change);

      const task = pick(...(await addJobs(1, '10:00')));
      const { body } = await day.admin
        .post('/routes/prices', { driverId, date: TODAY, taskIds: [task.id] })
        .expect(200);
      const price = pick(body.unplaced, ...body.prices);
      const { beforeTaskId, beforeReload } =
        price === body.unplaced ? {} : price;
      await expectPrice(driverId, price, {
        moves: [{ tasks: [task], driverId, beforeTaskId, beforeReload }],
      });
    }

    const codesOn = (board: BoardDay[]) =>
      board.map(({ brokenLimits }) => brokenLimits.map(({ code }) => code));
    const before = await day.board();
    for (const [index, { tasks }] of before.entries())
      if (tasks.filter(task => task.state === 'assigned').length > 1)
        await day.optimise(day.drivers[index]);
    expect(codesOn(before)).toEqual(
      codesOn(await day.board()).map(codes => expect.arrayContaining(codes))
    );
  }
);
