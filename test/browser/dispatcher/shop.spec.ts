// A courier takes on a shop: its key, its webhook, its first orders and its bill.
import { readFile } from 'node:fs/promises';
import { Webhook } from 'standardwebhooks';
import { apiClient } from '../../support/apiClient';
import { openReceiver } from '../../support/receiver';
import { addShop } from '../../support/shop';
import {
  expect,
  expectAccessible,
  openTab,
  press,
  test,
} from '../support/fixtures';

test('a shop gets a key and a webhook, and an order that nobody can take comes to Attention', async ({
  server,
  firm,
  dispatcherPage: page,
}) => {
  const rival = await addShop(server, firm, { name: 'Baker' });
  await rival.addTask({ title: 'Bread' });
  const receiver = await openReceiver();
  const sheet = page.getByRole('dialog').last();
  const shownSecret = (name: string) =>
    page.getByRole('textbox', { name }).inputValue();

  await openTab(page, 'Settings');
  await press(page, /^More settings/);
  await page.getByRole('switch', { name: 'Automatic dispatch' }).click();
  await press(page, 'New API key');
  await page.getByLabel('What it is for').fill('Florist');
  await page.getByRole('radio', { name: 'Its own tasks' }).click();
  await press(page, 'Create key');
  const shop = apiClient(server.url, await shownSecret('API key'));
  await shop.get('/members').expect(403);
  await press(sheet, 'Close');

  await press(page, 'New webhook');
  await page.getByLabel('Address to call').fill('not an address');
  await press(page, 'Add webhook');
  await expect(sheet).toContainText('Choose whose tasks it carries');
  await sheet.getByText('Choose whose tasks', { exact: true }).click();
  await page.getByRole('option', { name: /Florist/ }).click();
  await press(page, 'Add webhook');
  await expect(sheet).toContainText('starts with https://');
  await page.getByLabel('Address to call').fill(receiver.url);
  await press(page, 'Add webhook');
  const webhook = new Webhook(await shownSecret('Signing secret'));
  await press(sheet, 'Close');

  await press(sheet, 'Send a test');
  await expect(
    sheet.getByRole('button', { name: /webhook\.test.*Delivered/s })
  ).toBeVisible();
  const [{ text, headers }] = receiver.calls;
  expect(webhook.verify(text, headers)).toMatchObject({ type: 'webhook.test' });

  await press(sheet, 'More for this webhook');
  await page.getByRole('menuitem', { name: 'Pause' }).click();
  await expect(sheet.getByRole('button', { name: 'Resume' })).toBeVisible();
  await shop
    .post(
      '/tasks',
      rival.order({ title: 'Roses', metadata: { order: 'R-17' } })
    )
    .expect(201);
  const roses = page.getByRole('button', { name: /^Roses.*task\.created/s });
  await expect(roses).toContainText('Waiting');
  await expectAccessible(page);
  await press(sheet, 'Resume');
  await expect(roses).toContainText('Delivered');
  await roses.click();
  await expect(sheet).toContainText('"order": "R-17"');
  await expectAccessible(page);
  await press(sheet, 'Send again');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  expect(receiver.calls.map(call => call.data.title)).toEqual([
    undefined,
    'Roses',
    'Roses',
  ]);
  receiver.close();
  await press(sheet, 'Close');

  await openTab(page, 'Analytics');
  await press(page, 'Export');
  await page.getByRole('menuitem', { name: /one sender/ }).click();
  const saved = page.waitForEvent('download');
  await press(sheet, 'Florist');
  const bill = await readFile(await (await saved).path(), 'utf8');
  expect(bill).toContain('Roses');
  expect(bill).not.toContain('Bread');

  await openTab(page, 'Dispatch');
  await press(page, /Attention/);
  await expect(
    page.getByRole('button', { name: /Roses.*No driver was on shift/s })
  ).toBeVisible();
});
