// A regular, from an imported list to a standing order with a change and a pause.
import { comingTasks } from '../../support/clients';
import { editTask } from '../../support/work';
import { chooseFile } from '../support/driving';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  press,
  test,
} from '../support/fixtures';

const LIST = `Customer no,Name,Address,Lat,Lng,Phone,Gate code
17,Café Müller,4 Market Street,52.01,-1.01,07700900123,Gate 4711
18,Hotel Alpina,9 Quay Road,52.02,-1.02,,`;

test('a regular is entered once, and their work follows by itself', async ({
  dispatcherPage: page,
  firm,
  openAs,
}) => {
  const sheet = page.getByRole('dialog').last();
  const field = (name: string) => page.getByLabel(name, { exact: true }).last();
  const loads = async () => (await comingTasks(firm)).map(task => task.load);
  const choose = (name: string | RegExp) =>
    page.getByRole('menuitem', { name }).click();

  await press(page, 'Actions for the day');
  await choose('Clients and standing orders');
  await press(page, 'Import clients');
  await chooseFile(page, 'Choose a file', {
    name: 'clients.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(LIST),
  });
  await press(page, 'Use these columns');
  await press(page, 'Import 2 clients');
  const row = page.getByRole('row', { name: /Café Müller/ });
  await expect(row).toBeVisible();

  // A search that fails does not pass off the last one's rows as its own.
  await page.route(/\/api\/clients\?q=caf/, route => route.abort());
  await field('Search the clients').fill('caf');
  await expect(page.getByText('The clients could not be loaded')).toBeVisible();
  await page.unrouteAll();
  await field('Search the clients').clear();
  await row.click();

  await press(page, 'Edit');
  await field('Standing note').fill('Gate 4711, then left');
  const [{ id }] = (await firm.admin.get('/clients?q=17')).body.clients;
  await firm.admin.patch(`/clients/${id}`, { notes: 'Gate 9' }).expect(200);
  await press(sheet, 'Save');
  await expect(sheet).toContainText('Standing note: “Gate 9”');
  await press(sheet, 'Replace');
  await expect(sheet).toBeHidden();

  await press(page, 'Add a standing order');
  // The weekdays take no focus, so their fault is repeated beside the button.
  await press(sheet, 'Save');
  await expect(sheet.getByText('Choose at least one weekday')).toHaveCount(2);
  for (const name of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'])
    await sheet.getByRole('checkbox', { name, exact: true }).click();
  await field('Load').fill('4');
  await expectAccessible(page);
  await press(sheet, 'Save');
  await expect.poll(loads).toEqual(Array(14).fill(4));

  await page
    .getByRole('button', { name: /Unassigned/ })
    .nth(2)
    .click();
  await press(page.getByRole('region', { name: 'Task detail' }), 'Edit');
  await field('Load').fill('9');
  await press(page, 'Save');
  await press(page, 'From now on');
  await expect.poll(loads).toEqual([4, 4, ...Array(12).fill(9)]);

  await press(page, /Standing order$/);
  await press(page, 'Change Café Müller');
  await choose('Pause or end…');
  await press(page, 'Add a pause');
  await press(sheet, 'Save');
  await expect(sheet).toContainText('7 tasks will be cancelled');
  await press(sheet, 'Go ahead');
  await expect.poll(loads).toHaveLength(7);
  await expect(sheet).toBeHidden();
  await expectAccessible(page);

  await openTab(page, 'Dispatch');
  await page.getByRole('button', { name: 'New task' }).first().click();
  await field('Title').fill('mull');
  await page.getByRole('option', { name: /Café Müller/ }).click();
  await expect(field('Client phone')).toHaveValue('07700900123');
  await expect(page.getByText('Café Müller, no. 17').last()).toBeVisible();
  for (const name of ['Hotel Alpina', 'Café Müller']) {
    await field('Client name').fill(name);
    await page.getByRole('option', { name }).click();
    await expect(field('Title')).toHaveValue(name);
    await expect(page.getByText(`${name}, no.`).last()).toBeVisible();
  }
  await press(page, 'Save');
  await expect.poll(loads).toHaveLength(8);

  const [today] = await comingTasks(firm);
  expect(today).toMatchObject({
    title: 'Café Müller',
    address: '4 Market Street',
  });
  await editTask(firm.admin, today, { driverId: firm.drivers[0].id });
  const phone = await openAs(firm.drivers[0], PHONE);
  await expect(phone.getByText('Gate 4711')).toBeVisible();
});
