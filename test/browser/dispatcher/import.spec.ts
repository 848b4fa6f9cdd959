// Importing a spreadsheet in the browser: a messy file on a desk, and pasted cells on a phone.
import type { Page } from '@playwright/test';
import { poll } from '../../support/work';
import { chooseFile } from '../support/driving';
import {
  expect,
  expectAccessible,
  PHONE,
  press,
  test,
} from '../support/fixtures';
import { doubleText, expectWholeWords } from '../support/legible';

const MESSY = `Deliveries, week 14

Order no.;Customer;Street;Town;Date;Slot;Boxes;Tel
A1;Café Müller;18 Albert Avenue;Sampleford;03/04/2031;9-12;2;07700900123

A2;Zoë Hart;1 York Avenue;Sampleford;03/04/2031;1-3pm;1;
A3;Sam Reed;7 Manor Street;Sampleford;03/04/2031;teatime;1;
A4;The Old Barn;Behind the mill;;03/04/2031;;3;
A5;Ivy Cole;999 York Avenue;Sampleford;03/04/2031;;1;
`;

async function drop(page: Page, text: string) {
  const dataTransfer = await page.evaluateHandle(content => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([content], 'orders.csv'));
    return transfer;
  }, text);
  await page
    .getByRole('button', { name: 'Choose a file' })
    .dispatchEvent('drop', { dataTransfer });
}

const rowOf = (page: Page, name: string) =>
  page.getByRole('group', { name: 'Rows' }).getByRole('button', { name });

test('good rows are imported while the rest are fixed in place', async ({
  town: _,
  dispatcherPage: page,
  firm,
}) => {
  await page.goto('/import');
  await chooseFile(page, 'Choose a file', {
    name: 'week 14.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(MESSY, 'latin1'),
  });

  await press(page, 'Use these columns');
  await page.getByRole('radio', { name: '3 April' }).click();
  await press(page, 'Import 2 tasks');
  await expect(rowOf(page, 'Café Müller')).toContainText('Imported');
  await expect(rowOf(page, 'Sam Reed')).toContainText(
    /Row\s*7.*Slot: “teatime” is not a time window/
  );
  await expectAccessible(page);

  const sheet = page.getByRole('dialog');
  await press(page, 'Check 3 rows');
  await sheet.getByRole('textbox', { name: 'Time window' }).fill('4-6');
  await press(sheet, 'Use this row');
  await expect(sheet).toContainText('could be morning or afternoon');
  await expectAccessible(page);
  await sheet.getByRole('textbox', { name: 'Time window' }).fill('4-6pm');
  await press(sheet, 'Use this row');

  await expect(sheet).toContainText('The Old Barn');
  await sheet.getByRole('region', { name: 'Map for placing the pin' }).click();
  await expect(sheet).toContainText('Drag the pin');
  await press(sheet, 'Use this row');

  await expect(sheet).toContainText('Ivy Cole');
  await press(sheet, 'Cancel');
  const check = page.getByRole('button', { name: 'Check 1 row' });
  await expect(check).toBeFocused();
  await rowOf(page, 'Ivy Cole').press('Tab');
  await expect(check).toBeFocused();
  await rowOf(page, 'Sam Reed').press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(sheet).toContainText('The pin is approximate');
  await press(sheet, 'Use this row');

  await press(page, 'Import 3 tasks');
  await press(page, 'Plan day');
  await expect(page).toHaveURL(/\/plan\?date=2031-04-03/);
  const { tasks } = await poll(firm.admin, { from: '2031-04-03' });
  expect(
    tasks.toSorted((a, b) => a.reference!.localeCompare(b.reference!))
  ).toMatchObject([
    {
      title: 'Café Müller',
      clientPhone: '07700900123',
      load: 2,
      pinSource: 'house',
    },
    { windowStart: '2031-04-03T12:00:00.000Z' },
    { windowStart: '2031-04-03T15:00:00.000Z' },
    { address: 'Behind the mill', pinSource: 'manual' },
    { pinSource: 'street' },
  ]);
});

test('a doubtful column is asked about, and importing again keeps the dispatcher’s work', async ({
  town: _,
  dispatcherPage: page,
  firm,
}) => {
  const monday = `Order #,Client,Home address,Site address,Date,Notes
1,Ada Stone,1 York Avenue,7 Manor Street,2031-03-17,
2,Bo Lind,1 York Avenue,Nowhere Close,2031-03-17,Ring`;
  const tasksOn = async (from: string) =>
    (await poll(firm.admin, { from })).tasks.sort((a, b) =>
      a.title.localeCompare(b.title)
    );
  const dropAgain = async (text: string) => {
    await press(page, 'Start over');
    await drop(page, text);
  };
  await page.goto('/import');
  await drop(page, monday);
  await expect(
    page.getByRole('button', { name: '2 columns need an answer' })
  ).toBeDisabled();
  await expectAccessible(page);
  await page
    .getByRole('radiogroup', { name: 'Site address' })
    .getByRole('radio', { name: 'Address' })
    .click();
  await press(page, 'Use these columns');
  await press(page, 'Check 1 row');
  await page
    .getByRole('combobox', { name: 'Address' })
    .fill('18 Albert Avenue, Sampleford');
  await press(page, 'Use this row');
  await press(page, 'Import 2 tasks');
  await expect(rowOf(page, 'Bo Lind')).toContainText('Imported');

  const [ada] = await tasksOn('2031-03-17');
  await firm.admin
    .patch(`/tasks/${ada!.id}`, { version: 1, notes: 'Gate 4711' })
    .expect(200);
  await dropAgain(monday.replace('Ring', 'Knock'));
  await expect(rowOf(page, 'Ada Stone')).toContainText('No change');
  await expect(rowOf(page, 'Bo Lind')).toContainText('Notes: Ring → Knock');
  await press(page, 'Update 1 task');
  await expect(rowOf(page, 'Bo Lind')).toContainText('Imported');

  await dropAgain(monday.replaceAll('03-17', '03-18'));
  await page.getByRole('radio', { name: 'New work' }).click();
  await press(page, 'Import 1 task');
  await press(page, 'Undo');
  await press(page, 'Undo the import');
  await expect(rowOf(page, 'Ada Stone')).toContainText('New');
  expect(await tasksOn('2031-03-18')).toMatchObject([{ state: 'cancelled' }]);
  expect(await tasksOn('2031-03-17')).toMatchObject([
    { address: '7 Manor Street', notes: 'Gate 4711' },
    { address: expect.stringContaining('18 Albert Avenue'), notes: 'Knock' },
  ]);
});

test('on a phone, pasted cells get their columns chosen once', async ({
  town: _,
  openAs,
  firm,
}) => {
  const page = await openAs(firm.admin, PHONE);
  await page.goto('/import?date=2031-04-03');
  async function paste(name: string) {
    await press(page, /Paste cells/);
    await page
      .getByRole('textbox', { name: 'Cells' })
      .fill(`For whom\tAddress\n${name}\t1 York Avenue`);
  }
  await paste('Ada Stone');
  await expectAccessible(page);
  await press(page, 'Preview');
  await press(page, 'For whom: Leave out');
  await expectAccessible(page);
  await page.getByRole('option', { name: 'Client name' }).click();
  await expectAccessible(page);
  await press(page, 'Use these columns');
  await expect(rowOf(page, 'Ada Stone')).toContainText('3 Apr 2031');
  await press(page, 'Import 1 task');
  await expect(page.getByText('1 task added')).toBeVisible();

  await firm.admin
    .patch(`/members/${firm.drivers[0].id}`, { skills: ['Gas'] })
    .expect(200);
  await press(page, 'Start over');
  await paste('Bo Lind');
  await press(page, 'Preview');
  await expect(rowOf(page, 'Bo Lind')).toContainText('New');
  await page.getByRole('radio', { name: 'Service' }).click();
  await expect(rowOf(page, 'Bo Lind')).toContainText('Service');
  await doubleText(page);
  await expectWholeWords(page);
});

test('a dropped file is refused with its cause, or listed a screenful at a time', async ({
  dispatcherPage: page,
}) => {
  await page.goto('/import');
  const downloading = page.waitForEvent('download');
  await press(page, /Download the template/);
  expect((await downloading).suggestedFilename()).toBe('vanward-template.csv');

  await drop(page, 'Address,Notes\n');
  await expect(page.getByRole('alert')).toContainText(
    'no rows below its headings'
  );
  await expectAccessible(page);

  const rows = Array.from(
    { length: 5000 },
    (_, index) =>
      `Parcel ${index},${52.6 + (index % 70) / 2000},${-0.9 + index / 100_000}`
  );
  await drop(page, ['Title,Lat,Lng', ...rows].join('\n'));
  await press(page, 'Use these columns');
  await expect(
    page.getByRole('button', { name: 'Import 5,000 tasks' })
  ).toBeVisible();
  expect(await rowOf(page, 'Parcel').count()).toBeLessThan(200);
});
