// A client is told their slot, leaves a note, rates the visit and opts out.
import { randomUUID } from 'node:crypto';
import { addDays } from '@vanward/shared';
import { linkIn } from '../../dev/mailbox/mailbox';
import { uniqueEmail } from '../support/firm';
import { lastMailTo } from '../support/mail';
import { drawPicture } from '../support/pictures';
import { act, editTask, minutesBefore, wholeStop } from '../support/work';
import { choose } from './support/board';
import { chooseFile } from './support/driving';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  press,
  test,
} from './support/fixtures';

test('a client is told a slot, leaves a note, rates the visit and opts out', async ({
  dispatcherPage: desk,
  driverPage: phone,
  firm,
  server,
  browser,
}) => {
  const [driver] = firm.drivers;
  const date = addDays(firm.today(), 1);
  const task = await firm.addTask({
    date,
    title: 'Bread order',
    clientName: 'Café Müller',
    clientEmail: uniqueEmail(),
    items: [{ id: randomUUID(), name: 'Rye loaf', quantity: 6 }],
  });

  await openTab(desk, 'Settings');
  await press(desk, /^Messages and tracking/);
  await chooseFile(desk, /^Logo/, {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await drawPicture(0),
  });
  await expect(
    desk.getByRole('button', { name: 'Remove the logo' })
  ).toBeVisible();
  await desk.getByRole('switch', { name: 'Show items and photos' }).click();
  await press(desk, /^Done/);
  await desk.getByRole('switch', { name: 'Send this message' }).click();
  await desk.getByRole('textbox', { name: 'Subject' }).fill('Enjoy, {client}');
  await press(desk, 'Save');
  await expect(desk.getByRole('button', { name: /^Done.*On$/ })).toBeVisible();

  await desk.goto(`/plan?date=${date}`);
  for (const name of [/^Plan \d task/, 'Apply plan', 'Tell clients'])
    await press(desk, name);
  await desk.getByRole('radio', { name: /^1\sh/ }).click();
  await expect(
    desk.getByRole('checkbox', { name: /Café Müller/ })
  ).toBeChecked();
  await expectAccessible(desk);
  await press(desk, /^Tell \d client/);
  const mail = await lastMailTo(server, task.clientEmail);

  await press(desk, 'Go to Dispatch');
  await choose(desk, 'Actions for Bread order', 'Cancel task');
  await expect(desk.getByText('1 client was told a slot')).toBeVisible();
  await press(desk, 'Keep');

  const client = await (await browser.newContext(PHONE)).newPage();
  await client.goto(linkIn(mail));
  await expect(
    client.getByText(mail.subject.slice(-11), { exact: true })
  ).toBeVisible();
  await press(client, 'Leave a note for the driver');
  await client
    .getByRole('textbox', { name: 'Your note' })
    .fill('Use the side gate');
  await press(client, 'Save note');
  await expect(
    phone.getByText('Note from the client: Bread order')
  ).toBeVisible();

  const moved = await editTask(firm.admin, task, { date: firm.today() });
  await act(driver, ...wholeStop(moved, minutesBefore(server.clock.now())));
  expect((await lastMailTo(server, task.clientEmail, 2)).subject).toBe(
    'Enjoy, Café Müller'
  );
  await client.getByRole('radio', { name: '2 of 5 stars' }).click();
  await press(client, 'Tell us what went wrong');
  await client
    .getByRole('textbox', { name: 'Your comment' })
    .fill('Two were squashed');
  await press(client, 'Send');
  await expect(
    client.getByRole('button', { name: 'Change your comment' })
  ).toBeVisible();
  await expect(client.getByText('6 × Rye loaf')).toBeVisible();
  await expectAccessible(client);

  await desk.goto(`/dispatch?date=${date}`);
  await expect(
    desk.getByRole('region', { name: 'Needs attention' })
  ).toContainText('The client gave a poor rating');
  await press(desk, 'Review');
  await expect(desk.getByText('Two were squashed')).toBeVisible();

  await press(client, 'Stop these messages');
  await press(client, 'Stop the messages');
  await expect(client.getByText('The messages have stopped')).toBeVisible();
  await client.context().close();
});
