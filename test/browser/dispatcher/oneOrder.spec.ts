// However two dispatchers' moves cross, every view ends with the same order.
import { instantAt, type Task } from '@vanward/shared';
import fc from 'fast-check';
import { makeFirm, type Person } from '../../support/firm';
import { addTasks } from '../../support/planning';
import { poll } from '../../support/work';
import { expectStops } from '../support/board';
import { cell, numberedStops } from '../support/calendar';
import { expect, openTab, PHONE, test } from '../support/fixtures';

const TASKS = 12;

/** Each move is made from a view of the day that the other dispatcher may overtake. */
async function moveAtRandom(
  dispatcher: Person,
  made: Task[],
  drivers: Person[],
  seed: number
) {
  const choices = fc.noBias(
    fc.tuple(
      fc.constantFrom(...made),
      fc.constantFrom(null, ...drivers, ...drivers),
      fc.nat(5)
    )
  );
  for (const [{ id }, driver, place] of fc.sample(choices, {
    numRuns: 100,
    seed,
  })) {
    const { tasks, routes } = await poll(dispatcher);
    const { version } = tasks.find(task => task.id === id)!;
    const others = routes
      .find(route => route.driverId === driver?.id)
      ?.taskIds.filter(other => other !== id);
    const { status } = await dispatcher.post('/moves', {
      moves: [
        {
          tasks: [{ id, version }],
          driverId: driver?.id ?? null,
          beforeTaskId: others?.[place],
        },
      ],
    });
    expect([200, 409]).toContain(status);
  }
}

test('after 200 random moves from two dispatchers, map, list, calendar and phone agree', async ({
  server,
  openAs,
}) => {
  test.slow();
  const firm = await makeFirm(server, { drivers: 2 });
  const date = firm.today();
  const at = (time: string) =>
    instantAt(date, time, firm.organisation.timezone);
  const made = await addTasks(
    server,
    firm,
    Array.from({ length: TASKS }, (_, index) => ({
      title: `Parcel ${String.fromCharCode(65 + index)}`,
      lat: 52 + (index % 4) / 100,
      lng: -1 + Math.floor(index / 4) / 50,
      windowStart: at('08:00'),
      windowEnd: at('18:00'),
    }))
  );
  const colleague = await firm.addMember('dispatcher');
  const board = await openAs(firm.admin, {
    viewport: { width: 1440, height: 1400 },
  });
  const calendar = await openAs(colleague);
  const phone = await openAs(firm.drivers[0]!, PHONE);
  await openTab(calendar, 'Calendar');

  await Promise.all(
    [firm.admin, colleague].map((dispatcher, seed) =>
      moveAtRandom(dispatcher, made, firm.drivers, seed)
    )
  );

  const { tasks, routes } = await poll(firm.admin);
  const titleOf = (id: string) => made.find(task => task.id === id)!.title;
  const orders = firm.drivers.map(({ id }) =>
    routes.find(route => route.driverId === id)!.taskIds.map(titleOf)
  );
  const unassigned = tasks
    .filter(task => !task.driverId)
    .map(task => task.title)
    .sort();
  expect([...orders.flat(), ...unassigned].sort()).toEqual(
    made.map(task => task.title)
  );

  const numbered = orders.map(order =>
    order.map((title, index) => `${index + 1}. ${title}`)
  );
  await expectStops(board, 'Unassigned', unassigned);
  for (const [van, order] of orders.entries()) {
    await expectStops(board, `Van ${van + 1}`, order);
    await expect
      .poll(() => numberedStops(cell(calendar, `Van ${van + 1}`, date)))
      .toEqual(numbered[van]);
  }
  await expect
    .poll(async () =>
      (await numberedStops(board.getByRole('region', { name: /map/i }))).sort()
    )
    .toEqual(numbered.flat().sort());
  await expect(phone.getByText(/^Parcel [A-Z]$/)).toHaveText(orders[0]!);
});
