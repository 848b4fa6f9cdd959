// Pairs, reloads, skills and days off, from Settings to the driver's phone.
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  addDays,
  formatDate,
  instantAt,
  RELOAD,
  taskStep,
} from '@vanward/shared';
import type { Firm } from '../support/firm';
import { act, poll, tap } from '../support/work';
import {
  carryTo,
  choose,
  expectStops,
  ghost,
  groupHeader,
  pickUp,
  taskRow,
} from './support/board';
import {
  nextStop,
  readyForOffline,
  shownText,
  tapButtons,
} from './support/driving';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  press,
  test,
} from './support/fixtures';

const DEPOT = { address: '1 East Quay', lat: 52.6215, lng: -0.8672 };
const near = (north: number, east: number) => ({
  lat: DEPOT.lat + north / 1000,
  lng: DEPOT.lng + east / 1000,
});

const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });
const pick = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

async function save(page: Page) {
  await press(page, 'Save');
  await expect(
    page.getByRole('button', { name: 'Save', exact: true })
  ).toBeHidden();
}

async function addPair(firm: Firm, job: object) {
  const half = (title: string) => ({
    id: randomUUID(),
    title,
    address: `${title} Street`,
    date: firm.today(),
    ...job,
  });
  const halves = {
    pickup: { ...half('Mill'), ...near(6, -12) },
    drop: { ...half('Market'), ...near(9, 2) },
  };
  return (await firm.admin.post('/tasks/pairs', halves).expect(201)).body;
}

test('a firm sets up its depot and a driver, and enters a job with two ends', async ({
  town: _,
  firm,
  dispatcherPage: page,
}) => {
  await openTab(page, 'Settings');
  await press(page, /^More settings/);
  await press(page, /^Load units/);
  await field(page, 'Loads are counted in').fill('crates');
  await save(page);
  await press(page, 'Add a depot');
  await field(page, 'Name').fill('Bakery');
  await field(page, 'Address').fill('1 East Quay, Sampleford');
  await save(page);

  await openTab(page, 'Team');
  await page
    .getByText('Van 1', { exact: true })
    .filter({ visible: true })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Vehicle and hours/ })
    .click();
  await field(page, 'Weight limit').fill('250,5');
  await field(page, 'Longest day').fill('7.5');
  await page.getByRole('radio', { name: 'Bakery' }).first().click();
  await page.getByRole('switch', { name: /reload/ }).click();
  await save(page);
  await press(page, /^Skills/);
  await field(page, 'Add a skill').fill('Chilled, Tail lift');
  await save(page);
  await press(page, /^Ordinary week/);
  await page
    .getByRole('radiogroup', { name: 'Sunday' })
    .getByText('Day off')
    .click();
  await page
    .getByRole('radiogroup', { name: 'Saturday' })
    .getByText('Other hours')
    .click();
  await field(page, 'Until').fill('12:00');
  await save(page);
  await page.keyboard.press('Escape');
  expect((await poll(firm.drivers[0]!)).members[0]).toMatchObject({
    maxWeight: 250.5,
    maxDayMin: 450,
    reloadMin: 20,
    startPlace: { address: expect.stringContaining('1 East Quay') },
    skills: ['Chilled', 'Tail lift'],
    weekdays: { 6: { workHours: { end: '12:00' } }, 7: { off: true } },
  });

  await openTab(page, 'Dispatch');
  await press(page, 'New task');
  await field(page, 'Title').fill('Wedding cake');
  await pick(page, 'Pickup and drop');
  await field(page, 'Drop address').fill('18 Albert Avenue, Sampleford');
  await field(page, 'Drop until').fill('12:00');
  await press(page, 'Add a second window');
  await field(page, 'Second window from').fill('14:00');
  await page.getByRole('switch', { name: /^Urgent/ }).click();
  await page.getByRole('checkbox', { name: 'Chilled' }).click();
  await field(page, 'Weight').fill('12.5');
  await field(page, 'Goods ready from').fill('09:30');
  await press(page, 'Save');
  await expect(page.getByText('Enter an address')).toBeVisible();
  await field(page, 'Pickup address').fill('7 Manor Street, Sampleford');
  await expectAccessible(page);
  await save(page);

  await expectStops(page, 'Unassigned', [
    'Wedding cakePickup',
    'Wedding cakeDrop',
  ]);
  const at = (time: string) => instantAt(firm.today(), time, 'Europe/London');
  const job = { priority: 'urgent', skills: ['Chilled'], weight: 12.5 };
  const { tasks } = await poll(firm.admin);
  expect(tasks.sort((a, b) => b.type.localeCompare(a.type))).toMatchObject([
    { ...job, type: 'pickup', readyAt: at('09:30') },
    { ...job, pickupId: tasks[0]!.id, secondWindowStart: at('14:00') },
  ]);
});

test('the board says what a move breaks, takes a reload by hand, and hands it over', async ({
  firm,
  openAs,
}) => {
  const date = addDays(firm.today(), 7);
  const vans = [firm.drivers[0]!, await firm.addMember('driver', 'Van 2')];
  await firm.admin.patch('/organisation', { loadUnit: 'crates' }).expect(200);
  for (const { id } of vans)
    await firm.admin
      .patch(`/members/${id}`, {
        capacity: 40,
        startPlace: DEPOT,
        reloadMin: 15,
      })
      .expect(200);
  const day = { date, driverId: vans[0]!.id };
  await firm.addTask({ ...day, ...near(4, 4), title: 'Rolls', load: 25 });
  await firm.addTask({
    date,
    ...near(-3, -6),
    title: 'Buns',
    load: 20,
    skills: ['Chilled'],
  });
  await addPair(firm, { ...day, priority: 'urgent' });
  const page = await openAs(await firm.addMember('dispatcher'));

  await openTab(page, 'Team');
  await openTab(page, 'Week');
  await press(page, 'Next week');
  await press(page, new RegExp(`^Van 1, ${formatDate(date)}`));
  await pick(page, 'Day off');
  await save(page);
  await expectAccessible(page);
  await press(page, `Van 1, ${formatDate(date)}, Off, 3 tasks, Changed`);
  await press(page, 'Show');
  const header = groupHeader(page, 'Van 1');
  await expect(header).toContainText(/Day off.*Load 25 of 40 crates/);

  await pickUp(taskRow(page, 'Market'));
  await carryTo(taskRow(page, 'Mill'), 0.2);
  await expect(ghost(page)).toContainText('cannot come before its pickup');
  await page.keyboard.press('Escape');
  await page.mouse.up();
  await expect(ghost(page)).toBeHidden();
  await pickUp(taskRow(page, 'Buns'));
  await carryTo(header);
  await expect(ghost(page)).toContainText(
    /5 crates over capacity.*lacks the skill Chilled/
  );
  await page.mouse.up();
  await expect(header).toContainText('Overloaded: 45 of 40 crates');

  await choose(page, 'Actions for Van 1’s route', 'Add a reload');
  await page.getByRole('option', { name: /Buns.*25 of 40/ }).click();
  const order = ['Rolls', 'MillPickup for stop 3', 'Market', 'Reload', 'Buns'];
  await expectStops(page, 'Van 1', order);
  await expectAccessible(page);
  await press(page, 'Remove the reload');
  await expect(page.getByText(/^Removed a reload/)).toBeVisible();
  await press(page, 'Undo');
  await expect(header).toContainText('Load 25 of 40 crates');

  await choose(page, 'Actions for Van 1’s route', 'Hand over the rest');
  await page.getByRole('option', { name: /Van 2.*Lacks Chilled/ }).click();
  await expect
    .poll(async () => {
      const { routes } = await poll(firm.admin, { from: date, to: date });
      return routes
        .find(({ driverId }) => driverId === vans[1]!.id)
        ?.steps.map(step => step.kind);
    })
    .toEqual(['task', 'task', 'task', 'reload', 'task']);
});

test('a driver reloads without a connection, and is told of a pickup that is called off', async ({
  firm,
  openAs,
}) => {
  const driver = firm.drivers[0]!;
  const day = { date: firm.today(), driverId: driver.id };
  await firm.admin
    .patch(`/members/${driver.id}`, { startPlace: DEPOT, reloadMin: 15 })
    .expect(200);
  await firm.admin
    .patch('/organisation', {
      loadUnit: 'crates',
      depots: [{ ...DEPOT, id: randomUUID(), name: 'Bakery' }],
    })
    .expect(200);
  const rolls = await firm.addTask({ ...day, ...near(4, 4), title: 'Rolls' });
  const buns = await firm.addTask({
    ...day,
    ...near(-3, -6),
    title: 'Buns',
    load: 20,
  });
  const { pickup, drop } = await addPair(firm, { ...day, priority: 'urgent' });
  const steps = [
    taskStep(rolls.id),
    RELOAD,
    ...[buns, pickup, drop].map(({ id }) => taskStep(id)),
  ];
  await firm.admin.post('/moves', { orders: [{ ...day, steps }] }).expect(200);

  const page = await openAs(driver, { ...PHONE, serviceWorkers: 'allow' });
  await expect(
    shownText(page, 'Drop from stop 3 · Mill Street')
  ).toBeAttached();
  await readyForOffline(page, 'Buns');
  await page.context().setOffline(true);
  await page.reload();
  await tapButtons(page, 'Start', 'Arrived', 'Complete');
  await expect(nextStop(page)).toContainText(
    /Reload at Bakery.*Load 20 crates for 1 stop.*Buns/
  );
  await expectAccessible(page);
  await tapButtons(page, 'Reloaded');
  await expect(nextStop(page)).toContainText(/^2Buns/);

  await act(firm.admin, tap(pickup, 'cancel'));
  await page.context().setOffline(false);
  await expect(
    shownText(page, /Nothing to deliver, as the pickup was not made/)
  ).toBeVisible();
  await expect
    .poll(async () => (await poll(firm.admin)).routes[0]!.steps)
    .toContainEqual({ ...RELOAD, doneAt: expect.any(String) });
});
