// Items, scans, checklists, photos and money, from the desk to the door and back.
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { replacementIdOf } from '@vanward/shared';
import { printPage } from '../../support/pdf';
import { drawPicture } from '../../support/pictures';
import { poll, readTask } from '../../support/work';
import {
  barcodePicture,
  putBeforeCamera,
  showToCamera,
} from '../support/camera';
import { CAMERA_FILE } from '../support/chromium';
import {
  chooseFile,
  openStop,
  readyForOffline,
  shownText,
  signPad,
  tapButtons,
} from '../support/driving';
import {
  expect,
  expectAccessible,
  openTab,
  PHONE,
  press,
  test,
} from '../support/fixtures';

const item = (name, quantity, barcode?) => ({
  id: randomUUID(),
  name,
  quantity,
  barcode,
});
const choose = (page, name) =>
  page.getByRole('radio', { name, exact: true }).click();
const takePhoto = async page =>
  chooseFile(page, 'Take photo', {
    name: 'door.png',
    mimeType: 'image/png',
    buffer: await drawPicture(5050),
  });

test.afterEach(() => rm(CAMERA_FILE, { force: true }));

test('with no connection, a van is loaded by camera and a stop is led through all that it needs', async ({
  server,
  firm,
  openAs,
}) => {
  test.slow();
  const { admin } = firm;
  const driver = firm.drivers[0]!;
  const questions = [
    { label: 'Assembled and tested', kind: 'tick', required: true },
    { label: 'Floors climbed', kind: 'number', required: true },
    {
      label: 'Left in',
      kind: 'choice',
      choices: ['Hall', 'Kitchen'],
      required: false,
    },
  ].map(question => ({ ...question, id: randomUUID() }));
  const checklist = { id: randomUUID(), name: 'Furniture', questions };
  await admin
    .patch('/organisation', { currency: 'EUR', checklists: [checklist] })
    .expect(200);
  const task = await firm.addTask({
    driverId: driver.id,
    title: 'Ada Park',
    clientName: 'Ada Park',
    items: [item('Chair', 4, '4006381333931'), item('Table', 1, 'TB 77')],
    amountDue: 30_000,
    checklistId: checklist.id,
    scanRequired: true,
    photoRequired: true,
    signatureRequired: true,
  });
  await firm.addTask({
    driverId: driver.id,
    title: 'Café Lune',
    items: [item('Stool', 2), item('Lamp', 1)],
  });
  const labels = await admin
    .get('/exports/labels')
    .query({ date: task.date, paper: 'roll' })
    .responseType('blob');
  const stoolLabel = await printPage(labels.body, 3);
  const chairCode = await barcodePicture('ean13', '4006381333931');

  const page = await openAs(driver, {
    ...PHONE,
    serviceWorkers: 'allow',
    permissions: ['camera'],
  });
  const elsewhere: string[] = [];
  page.context().on('request', request => {
    if (
      request.url().startsWith('http') &&
      !request.url().startsWith(server.url)
    )
      elsewhere.push(request.url());
  });
  await readyForOffline(page, 'Café Lune');
  await page.context().setOffline(true);
  await page.reload();

  await putBeforeCamera(stoolLabel);
  await tapButtons(page, /^Load the van/);
  await expect(page.getByRole('group', { name: /^Stop \d/ })).toHaveText([
    /Café Lune/,
    /Ada Park/,
  ]);
  await expect(page.getByRole('checkbox', { name: /Stool/ })).toBeChecked();
  await showToCamera(page, chairCode);
  await expect(page.getByRole('checkbox', { name: /Chair/ })).toBeChecked();
  await page.getByRole('button', { name: 'Finish loading' }).focus();
  await page.keyboard.type('TB 77\n');
  await expect(page.getByText('7 of 8 aboard')).toBeVisible();
  await expectAccessible(page);
  await tapButtons(page, 'Finish loading', 'Tell dispatch');

  await putBeforeCamera(stoolLabel);
  await tapButtons(page, 'Start', 'Arrived', 'Complete');
  await expect(page.getByText('This is for stop 2, Café Lune')).toBeVisible();
  await showToCamera(page, chairCode);
  await expect(page.getByText('Scanned: 4 × Chair')).toBeVisible();
  await tapButtons(page, 'Next');
  await expect(page.getByText('Scan every item, or say why')).toBeVisible();
  await tapButtons(page, 'I cannot scan it');
  await choose(page, 'Label damaged');
  await tapButtons(page, 'Next', 'One fewer: Chair', 'Take something back');
  await page.getByLabel('What was taken back').fill('Old sofa');
  await choose(page, 'Damaged');
  await expect(
    page.getByRole('button', { name: 'Confirm 4 of 5' })
  ).toBeEnabled();
  await expectAccessible(page);
  await tapButtons(page, 'Confirm 4 of 5');
  await page.getByRole('checkbox', { name: 'Assembled and tested' }).tap();
  await page.getByRole('textbox', { name: 'Floors climbed' }).fill('2,5');
  await tapButtons(page, 'Next');
  await takePhoto(page);
  await tapButtons(page, 'Next');
  await page.getByLabel('Amount collected').fill('240');
  await tapButtons(page, 'Collected €240.00');
  await expect(shownText(page, '3 of 4 × Chair (1 damaged)')).toBeVisible();
  await choose(page, 'Ada Park');
  await signPad(page);
  await tapButtons(page, 'Confirm');
  await expect(
    page.getByRole('button', { name: /^Collected €240.00/ })
  ).toBeAttached();
  expect(elsewhere).toEqual([]);

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await readTask(admin, task)).visits[0]?.proofIds)
    .toHaveLength(2);
  expect(await readTask(admin, task)).toMatchObject({
    flags: ['items_short', 'amount_differs', 'scan_missing'],
    outcome: {
      items: [
        { quantity: 3, reason: 'damaged', scanned: true },
        { quantity: 1, scanned: false },
      ],
      takenBack: [{ name: 'Old sofa', quantity: 1 }],
      answers: [{ value: true }, { value: 2.5 }],
      skipped: { scan: 'Label damaged' },
      amountCollected: 24_000,
    },
  });

  const desk = await openAs(admin);
  await press(desk, /Attention/);
  await expect(desk.getByText('Not in the van: 1 × Lamp')).toBeVisible();
  await expect(desk.getByText('Collected €240.00 of €300.00')).toBeVisible();
  await press(desk, 'Send the rest');
  await press(desk, 'Create the task');
  await expect
    .poll(async () =>
      (await poll(admin)).tasks.find(({ retryOfId }) => retryOfId)
    )
    .toMatchObject({
      items: [{ name: 'Chair', quantity: 1 }],
      amountDue: 6000,
    });
  await press(desk, 'Actions for the day');
  await desk.getByRole('menuitem', { name: 'Money collected' }).click();
  await press(
    desk.getByRole('dialog'),
    /Van 1.*Cash €240.00.*€60.00 still to collect/
  );
  await press(desk.getByRole('dialog'), /^Ada Park/);
  await expect(
    desk.getByRole('group', { name: 'Visit by Van 1' })
  ).toContainText(/1 × Old sofa.*Floors climbed: 2.5.*Scan: Label damaged/s);
});

test('a firm sets what stops require, and mistakes and a dead phone are put right', async ({
  firm,
  dispatcherPage: desk,
  newDriverPage: page,
}) => {
  const { admin } = firm;
  const driverId = firm.drivers[0]!.id;
  await admin.patch('/organisation', { currency: 'EUR' }).expect(200);
  const dialog = desk.getByRole('dialog');
  async function save() {
    await press(dialog, 'Save');
    await expect(dialog).toBeHidden();
  }
  await openTab(desk, 'Settings');
  await press(desk, /^More settings/);
  await press(desk, 'Add a checklist');
  await dialog.getByLabel('Name').fill('Medicines');
  await dialog.getByRole('textbox', { name: 'Question 1' }).fill('Given to');
  await choose(dialog, 'Choice');
  await press(dialog, 'Save');
  await expect(dialog).toContainText('Give at least two choices');
  await dialog.getByLabel('Choices').fill('Patient\nCarer');
  await save();
  await press(desk, /^What stops require/);
  await dialog.getByRole('tab', { name: 'Service' }).click();
  await dialog.getByRole('switch', { name: /^Photo/ }).click();
  await save();
  await press(desk, /^Reasons for failing/);
  await dialog.getByRole('checkbox').first().click();
  await save();

  const plain = await firm.addTask({ driverId, title: 'Flour' });
  await tapButtons(page, 'Start', 'Arrived', 'Complete');
  await page.context().setOffline(true);
  await openStop(page, 'Flour Completed');
  await tapButtons(page, /^Mark as a mistake/);
  await choose(page, 'Wrong stop');
  await tapButtons(page, 'Mark as a mistake', 'Back to your route');
  await openStop(page, 'Flour Next');
  await tapButtons(page, 'Add a note');
  await page.getByLabel('Your note').fill('Rang twice');
  await tapButtons(page, /^Fail task/);
  await choose(page, 'Nobody there');
  await tapButtons(page, 'I cannot take a photo');
  await choose(page, 'Too dark');
  await tapButtons(page, 'Mark as failed');
  await page.context().setOffline(false);
  await expect
    .poll(
      async () => (await admin.get(`/tasks/${replacementIdOf(plain.id)}`)).body
    )
    .toMatchObject({
      state: 'failed',
      flags: ['photo_missing'],
      outcome: { note: 'Rang twice' },
    });

  const boiler = await firm.addTask({
    driverId,
    title: 'Boiler',
    type: 'service',
  });
  await desk.goto(`/tasks/${boiler.id}`);
  await press(desk, 'Edit');
  await expect(
    desk.getByRole('switch', { name: /^Photo required/ })
  ).toBeChecked();
  await press(desk, 'Add an item');
  await desk.getByLabel('Item', { exact: true }).fill('Valve');
  await desk.getByLabel('Quantity').fill('2');
  await desk.getByLabel('Barcode').pressSequentially('V-1\n');
  await desk.getByLabel('Amount due').fill('89,5');
  await press(desk, 'Save');
  await expect(shownText(desk, '€89.50').first()).toBeVisible();
  await desk.getByRole('button', { name: 'Actions for Boiler' }).last().click();
  await desk.getByRole('menuitem', { name: 'Record the outcome…' }).click();
  await choose(dialog, 'Phone is dead');
  await press(dialog, 'Record as completed');
  await expect(
    desk.getByRole('group', { name: 'Visit by Van 1' })
  ).toContainText(/The office entered this.*2 × Valve.*€89.50/s);
});
