// The Task editor: addresses, pins, documents, and saves that are refused.
import type { Page } from '@playwright/test';
import {
  addDays,
  formatDate,
  instantAt,
  MEGABYTE,
  MESSAGES,
} from '@vanward/shared';
import type { Firm } from '../../support/firm';
import { act, poll, readTask, tap } from '../../support/work';
import { expectStops } from '../support/board';
import { chooseFile } from '../support/driving';
import {
  expect,
  expectAccessible,
  PHONE,
  press,
  test,
} from '../support/fixtures';

const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });

async function onlyTask(firm: Firm) {
  const { tasks } = await poll(firm.admin);
  expect(tasks).toHaveLength(1);
  return readTask(firm.admin, tasks[0]!);
}

const pdf = (name: string, size = 100, start = '%PDF-1.4\n') => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(start.padEnd(size)),
});

test('check 2: a task with a valid address gets a pin and sits under Unassigned', async ({
  town,
  firm,
  dispatcherPage: page,
}) => {
  const house = town.addresses.find(
    ({ street, name }) => street === 'Mill Lane' && !name
  )!;
  await press(page, 'New task');
  await field(page, 'Title').fill('Apples');
  await field(page, 'Address').fill(`${house.number} mill lane`);
  await expect(page.getByRole('option').first()).toContainText(
    `${house.number} Mill Lane`
  );
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await field(page, 'Window from').fill('09:00');
  await field(page, 'Client phone').fill('07700 900123');
  await page.getByRole('switch', { name: 'Signature required' }).click();
  await press(page, 'Save');

  await expectStops(page, 'Unassigned', ['Apples']);
  await expect(
    page.getByRole('button', { name: 'Apples, Unassigned' })
  ).toBeInViewport();
  expect(await onlyTask(firm)).toMatchObject({
    lat: expect.closeTo(house.lat, 3),
    lng: expect.closeTo(house.lng, 3),
    pinSource: 'house',
    windowStart: instantAt(firm.today(), '09:00', firm.organisation.timezone),
    clientPhone: '07700 900123',
    signatureRequired: true,
  });
});

test('by keyboard alone, Save and add another keeps the day and the driver and nothing else', async ({
  town,
  firm,
  dispatcherPage: page,
}) => {
  const { keyboard } = page;
  const button = (name: string) =>
    page.getByRole('button', { name, exact: true });
  const date = addDays(firm.today(), 8);
  async function keys(...names: string[]) {
    for (const name of names) await keyboard.press(name);
  }
  async function describe(title: string, ...typeKeys: string[]) {
    await expect(field(page, 'Title')).toBeFocused();
    await keyboard.insertText(title);
    await keys('Tab', ...typeKeys, 'Tab');
    await keyboard.insertText(town.depot.label);
    await expect(page.getByRole('listbox')).toBeVisible();
    await keys('Enter');
    await expect(page.getByRole('listbox')).toBeHidden();
  }

  await button('New task').press('Enter');
  await describe('Apples', 'ArrowRight');
  await keys('Tab');
  await keyboard.insertText('3/14');
  await keys('Enter');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a day such as 14 Mar'
  );
  await field(page, 'Date').fill('tomorrow');
  await keys('Tab', 'Enter');
  await expect(page.getByRole('button', { pressed: true })).toBeFocused();
  await expectAccessible(page);
  await keys('ArrowDown', 'Enter');
  await expect(button('Choose from a calendar')).toBeFocused();
  await keys('Tab', 'Tab', 'Tab', 'Tab');
  await keys('Enter');
  await expect(page.getByRole('option', { selected: true })).toBeFocused();
  await keys('ArrowDown', 'Enter');
  await expect(button('Driver: Van 1')).toBeFocused();
  await button('Save and add another').press('Enter');

  const toast = page.getByRole('status').filter({ hasText: 'Saved “Apples”' });
  const toastBox = (await toast.boundingBox())!;
  const buttonBox = (await button('Save and add another').boundingBox())!;
  expect(toastBox.x).toBeGreaterThan(buttonBox.x + buttonBox.width);
  await expect(field(page, 'Date')).toHaveValue(
    formatDate(date, 'shortWithYear')
  );
  await describe('Pears');
  await field(page, 'Title').press('Enter');

  await expect(page).toHaveURL('/dispatch');
  const { tasks } = await poll(firm.admin, { from: date });
  const kept = { date, driverId: firm.drivers[0]!.id };
  expect(
    tasks.toSorted((a, b) => a.title.localeCompare(b.title))
  ).toMatchObject([
    { ...kept, title: 'Apples', type: 'pickup' },
    { ...kept, title: 'Pears', type: 'delivery' },
  ]);
});

test('check 12: the second of two saves reports the change, reloads and keeps what was typed', async ({
  firm,
  dispatcherPage: desk,
  openAs,
}) => {
  const task = await firm.addTask();
  const phone = await openAs(firm.admin, PHONE);
  for (const page of [desk, phone]) await page.goto(`/tasks/${task.id}/edit`);
  await field(phone, 'Notes').fill('Ring twice');
  await field(desk, 'Title').fill('Crate');
  await press(desk, 'Save');
  await expectStops(desk, 'Unassigned', ['Crate']);

  await press(phone, 'Save');
  await expect(phone.getByText(MESSAGES.taskChanged())).toBeInViewport();
  await expect(field(phone, 'Title')).toHaveValue('Crate');
  await expect(field(phone, 'Notes')).toHaveValue('Ring twice');
  expect((await onlyTask(firm)).notes).toBe('');

  const { version } = await onlyTask(firm);
  await firm.admin
    .patch(`/tasks/${task.id}`, {
      version,
      notes: 'Use the side door. '.repeat(100),
    })
    .expect(200);
  const save = phone.getByRole('button', { name: 'Save', exact: true });
  await save.dblclick({ delay: 150 });
  await expect(
    phone.getByText('Saving replaces theirs: “Use the side door.')
  ).toBeVisible();
  await expect(save).toBeInViewport();
  expect((await onlyTask(firm)).notes).toContain('side door');

  await press(phone, 'Back');
  await press(phone, 'Keep editing');
  await press(phone, 'Save');
  await expectStops(phone, 'Unassigned', ['Crate']);
  expect(await onlyTask(firm)).toMatchObject({
    title: 'Crate',
    notes: 'Ring twice',
  });
});

test('a task that moves on under the editor: it asks before a new date, and still saves once completed', async ({
  firm,
  dispatcherPage: page,
}) => {
  const [driver] = firm.drivers;
  const at = (time: string) =>
    instantAt(firm.today(), time, firm.organisation.timezone);
  const task = await firm.addTask({
    driverId: driver!.id,
    windowStart: at('09:00'),
    windowEnd: at('12:00'),
  });
  await page.goto(`/tasks/${task.id}/edit`);
  await field(page, 'Date').fill('tomorrow');
  await field(page, 'Window until').fill('13:00');
  await field(page, 'Notes').fill('Mine');
  await firm.admin
    .patch(`/tasks/${task.id}`, {
      version: task.version,
      windowStart: at('10:00'),
      notes: 'Theirs',
    })
    .expect(200);
  await act(driver!, tap(task, 'start'));

  await press(page, 'Save');
  await expect(page.getByText('Its state is now “En route”.')).toBeVisible();
  await expect(page.getByText('Changed to “10:00”')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Keep theirs');
  await expect(field(page, 'Notes')).toHaveValue('Theirs');

  await press(page, 'Save');
  await expect(page.getByText('Move work that is under way?')).toBeVisible();
  await act(driver!, tap(task, 'arrive'), tap(task, 'complete'));
  await press(page, 'Move');
  await expect(
    page.getByText('The task has been completed. It keeps its driver and date.')
  ).toBeVisible();

  await page.route(
    `**/api/tasks/${task.id}`,
    route => route.fetch().then(() => route.abort()),
    { times: 1 }
  );
  await press(page, 'Save');
  await expect(page.getByText('Saved “Parcel”')).toBeVisible();
  expect(await onlyTask(firm)).toMatchObject({
    windowStart: at('10:00'),
    windowEnd: at('13:00'),
    notes: 'Theirs',
  });
});

test('bad input is named beside its field, an unknown address gets a pin by hand, and nothing is lost', async ({
  town,
  firm,
  dispatcherPage: page,
}) => {
  await press(page, 'New task');
  await field(page, 'Address').fill('Zzyzx Farm');
  await expect(page.getByText('No address matches')).toBeVisible();
  await field(page, 'Window from').fill('22:00');
  await field(page, 'Window until').fill('02:00');
  await field(page, 'Client e-mail').fill('nobody');
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    /title/,
    /place the pin/,
    /cannot end before/,
    /name@example.com/,
  ]);

  await field(page, 'Title').fill('Hay');
  await field(page, 'Client e-mail').clear();
  await page
    .getByRole('checkbox', { name: 'The window ends after midnight' })
    .click();
  await page
    .getByRole('region', { name: 'Map for placing the pin' })
    .click({ position: { x: 430, y: 330 } });
  await expect(
    page.getByRole('status').filter({ hasText: 'nearest to the pin' })
  ).toContainText(town.name);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await test.step('a lost answer, then a colleague’s edit', async () => {
    await page.route('**/api/tasks', async route => {
      await route.fetch();
      await route.abort();
    });
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText('not confirmed');
    await page.unroute('**/api/tasks');
    const { id, version } = await onlyTask(firm);
    await firm.admin
      .patch(`/tasks/${id}`, { version, notes: 'Top barn' })
      .expect(200);
    await field(page, 'Title').fill('Straw');
    await press(page, 'Save');
    await expect(page.getByText(MESSAGES.taskChanged())).toBeVisible();
    await expect(field(page, 'Notes')).toHaveValue('Top barn');
  });

  await test.step('documents', async () => {
    const notes = Array.from({ length: 10 }, (_, n) =>
      pdf(`note ${n + 1}.pdf`)
    );
    await chooseFile(page, 'Attach files', [
      pdf('big.pdf', 10 * MEGABYTE + 1),
      pdf('fake.pdf', 100, 'plain text'),
      ...notes,
    ]);
    await expect(page.getByRole('alert')).toHaveText(
      /big.pdf is larger than the limit of 10 MB.\s+note 10.pdf .* at most 10 documents/
    );
    await press(page, 'Save');
    await expect(
      page.getByText('The task is saved, but not all of its documents')
    ).toBeVisible();
    await press(page, 'Remove fake.pdf');
    await press(page, 'Remove note 1.pdf');
    await press(page, 'Save');
  });

  await expectStops(page, 'Unassigned', ['Straw']);
  const { documents, ...task } = await onlyTask(firm);
  expect(task).toMatchObject({ address: 'Zzyzx Farm', pinSource: 'manual' });
  expect(documents).toHaveLength(8);
});
