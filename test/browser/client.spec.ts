// From the firm's spreadsheet to what its client gets: a live tracking page and a proof.
import { readFile } from 'node:fs/promises';
import { readPdf } from '../support/pdf';
import { act, poll, tap } from '../support/work';
import { chooseFile, nextStop, signPad, tapButtons } from './support/driving';
import {
  expect,
  expectAccessible,
  PHONE,
  press,
  test,
} from './support/fixtures';
import { doubleText, expectWholeWords } from './support/legible';

const ORDERS = `Today's orders;;;;

Order no.;CUSTOMER;Address_Line1;Signature;Tel
A1;Café Müller; 18 albert ave ;yes;07700900123

A2;Zoë Hart;York Avenue 1;yes;07700900123
`;

test('a messy spreadsheet becomes a planned day and a proof PDF', async ({
  town: _,
  dispatcherPage: desk,
  driverPage: phone,
  firm,
}) => {
  await press(desk, 'Import');
  await chooseFile(desk, 'Choose a file', {
    name: 'orders.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(ORDERS, 'latin1'),
  });
  for (const name of [
    'Use these columns',
    'Import 2 tasks',
    'Plan day',
    'Plan 2 tasks',
    'Apply plan',
  ])
    await press(desk, name);

  await expect(nextStop(phone)).toBeVisible();
  const [first] = (await poll(firm.admin)).tasks;
  await tapButtons(phone, 'Start', 'Arrived', 'Complete');
  await phone.getByRole('textbox', { name: 'Client name' }).fill('Łukasz Żółć');
  await signPad(phone);
  await tapButtons(phone, 'Confirm');

  await desk.goto(`/tasks/${first.id}`);
  await expect(
    desk.getByLabel('Signature of Łukasz Żółć').first()
  ).toBeVisible();
  const downloading = desk.waitForEvent('download');
  await press(desk, /Download the proof/);
  const { text, imageCount } = await readPdf(
    await readFile(await (await downloading).path())
  );
  expect(text).toContain(first.clientName);
  expect(text).toContain('Łukasz Żółć');
  expect(text).not.toContain('900123');
  expect(imageCount).toBe(1);
});

test('a client follows their stop until the link is revoked', async ({
  dispatcherPage: desk,
  firm,
  browser,
}) => {
  const [driver] = firm.drivers;
  await firm.addTask({ driverId: driver.id });
  const task = await firm.addTask({ driverId: driver.id, lat: 52.01 });
  await desk.goto(`/tasks/${task.id}`);
  await press(desk, /Copy a tracking link/);

  const client = await (await browser.newContext(PHONE)).newPage();
  // As at the end of a sentence.
  await client.goto(`${await desk.getByText('/track/').innerText()}.`);
  await expect(client.getByText('1 stop before yours.')).toBeVisible();
  await expectAccessible(client);
  await act(driver, tap(task, 'start'));
  await expect(client.getByText('Your driver is on the way.')).toBeVisible();
  await doubleText(client);
  await expectWholeWords(client);

  await press(desk, 'Revoke 1 link');
  await expect(
    client.getByText('This link has expired or was withdrawn')
  ).toBeVisible();
  await expectAccessible(client);
  await client.context().close();
});
