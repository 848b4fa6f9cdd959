// Items, requirements and money, from the driver's report to the desk.
import { randomUUID } from 'node:crypto';
import {
  addDays,
  labelCodeOf,
  missingFromVan,
  NO_REQUIREMENTS,
} from '@vanward/shared';
import { parse } from 'csv-parse/sync';
import { describe, expect } from 'vitest';
import { addOrder } from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { readPdf } from '../../../../../../test/support/pdf';
import {
  act,
  editTask,
  poll,
  readTask,
  tap,
} from '../../../../../../test/support/work';
import { currencyOfZone } from '../../rows/zoneCurrency';
import { addPhoto, item, paymentsOn, visit } from './door';

const test = testWithFirm();

const download = async (person, path, query = {}) =>
  readPdf(
    (await person.get(path).query(query).responseType('blob').expect(200)).body
  );

test('three of four chairs, the old sofa and the money reach the task, its proof and the exports', async ({
  firm,
  admin,
  ana,
}) => {
  await admin.patch('/organisation', { currency: 'eur' }).expect(200);
  const [chairs, table] = [item('Chair', 4), item('Table', 1, '0036000291452')];
  const task = await firm.addTask({
    driverId: ana.id,
    items: [chairs, table],
    amountDue: 30_000,
    load: 10,
  });
  const steps = visit(task, {
    items: [{ id: chairs.id, quantity: 3, reason: 'damaged' }],
    takenBack: [{ name: 'Old sofa', quantity: 1 }],
    scans: ['036000291452'],
    amountCollected: 24_000,
    note: '=Side door',
  });
  await act(ana, ...steps);
  await act(ana, ...steps);

  const done = await readTask(admin, task);
  expect(done).toMatchObject({
    state: 'completed',
    flags: ['items_short', 'amount_differs'],
    outcome: {
      items: [
        { id: chairs.id, quantity: 3, ordered: 4, scanned: false },
        { id: table.id, quantity: 1, reason: null, scanned: true },
      ],
      amountCollected: 24_000,
    },
  });
  expect(done.visits[0].outcome).toEqual(done.outcome);
  const payments = await paymentsOn(admin, task.date);
  expect(payments).toMatchObject([
    { driverId: ana.id, amount: 24_000, method: 'cash' },
  ]);
  expect((await poll(ana)).payments).toEqual(payments);

  const { body: rest } = await admin
    .post(`/tasks/${task.id}/retry`, {
      id: randomUUID(),
      date: addDays(task.date, 1),
    })
    .expect(201);
  expect(rest).toMatchObject({
    retryOfId: task.id,
    items: [{ name: 'Chair', quantity: 1 }],
    amountDue: 6000,
    load: 2,
    outcome: null,
  });
  await admin
    .post(`/tasks/${task.id}/retry`, { id: randomUUID(), date: task.date })
    .expect(409);

  await editTask(admin, task, { items: [item('Stool')], amountDue: 1 });
  const { text } = await download(admin, `/tasks/${task.id}/proof.pdf`);
  for (const fact of [
    '3 of 4 × Chair (1 damaged)',
    '1 × Old sofa',
    '€240.00',
    '€300.00 was due',
  ])
    expect(text).toContain(fact);
  const csv = await admin
    .get('/exports/visits')
    .query({ from: task.date, to: task.date });
  expect(parse(csv.text, { bom: true, columns: true })).toMatchObject([
    {
      'Handed over': '3 of 4 × Chair (1 damaged); 1 × Table',
      'Money received': '240',
      Reported: "'=Side door",
    },
  ]);
});

test('an order that grew unseen is recorded as the phone had it, and its rest can be sent', async ({
  firm,
  admin,
  ana,
}) => {
  const rolls = item('Roll', 10);
  const task = await firm.addTask({ driverId: ana.id, items: [rolls] });
  await editTask(admin, task, {
    items: [{ ...rolls, quantity: 12 }, item('Cake')],
  });
  await act(ana, ...visit(task, {}));
  expect(await readTask(admin, task)).toMatchObject({
    flags: ['items_short'],
    outcome: { items: [{ name: 'Roll', ordered: 10, quantity: 10 }] },
  });
  const { body } = await admin.post(`/tasks/${task.id}/retry`, {
    id: randomUUID(),
    date: task.date,
  });
  expect(body.items).toMatchObject([
    { name: 'Roll', quantity: 2 },
    { name: 'Cake', quantity: 1 },
  ]);
});

test('money taken on a second completion counts for its own driver, whose phone hears of it', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const task = await firm.addTask({ driverId: ana.id, amountDue: 500 });
  await act(
    ben,
    ...visit(await editTask(admin, task, { driverId: ben.id }), {
      amountCollected: 500,
    })
  );
  const { cursor } = await poll(ana);
  const late = tap(task, 'complete', {
    at: task.createdAt,
    outcome: { amountCollected: 400 },
  });
  expect(await act(ana, late)).toEqual(['recorded']);
  expect((await poll(ana, { cursor })).payments).toMatchObject([
    { amount: 400 },
  ]);
  expect(await paymentsOn(admin, task.date)).toHaveLength(2);
});

test('the currency starts as the zone’s, stays when the zone changes, and cannot change what amounts say', async ({
  firm,
  admin,
}) => {
  const { currency } = (await poll(admin)).organisation;
  expect(currency).toBe(currencyOfZone(firm.organisation.timezone));
  expect(
    ['Europe/Oslo', 'Europe/Berlin', 'Asia/Calcutta', 'UTC'].map(currencyOfZone)
  ).toEqual(['NOK', 'EUR', 'INR', 'USD']);
  const moved = await admin.patch('/organisation', { timezone: 'Asia/Tokyo' });
  expect(moved.body.currency).toBe(currency);
  await firm.addTask({ amountDue: 1050 });
  await admin.patch('/organisation', { currency: 'JPY' }).expect(422);
  await admin.patch('/organisation', { currency: 'ABC' }).expect(400);
  await admin.patch('/organisation', { currency: 'CHF' }).expect(200);
});

describe('what a stop requires', () => {
  const question = {
    id: randomUUID(),
    label: 'Fridge °C',
    kind: 'number',
    required: true,
  };
  const checklist = {
    id: randomUUID(),
    name: 'Cold chain',
    questions: [question],
  };
  const everything = {
    ...NO_REQUIREMENTS,
    photoRequired: true,
    scanRequired: true,
    checklistId: checklist.id,
  };
  const requireEverything = admin =>
    admin
      .patch('/organisation', {
        checklists: [checklist],
        requirements: { delivery: everything },
      })
      .expect(200);

  test('comes from its type, unless the task says otherwise', async ({
    firm,
    admin,
  }) => {
    await requireEverything(admin);
    expect(await firm.addTask({ type: 'delivery' })).toMatchObject(everything);
    expect(await firm.addTask({ type: 'pickup' })).toMatchObject(
      NO_REQUIREMENTS
    );
    expect(
      await firm.addTask({ type: 'delivery', ...NO_REQUIREMENTS })
    ).toMatchObject(NO_REQUIREMENTS);
  });

  test('is flagged, and never demanded, when it is skipped or unknown to the phone', async ({
    firm,
    admin,
    ana,
  }) => {
    await requireEverything(admin);
    async function flagsAfter(reportFor) {
      const task = await firm.addTask({
        type: 'delivery',
        driverId: ana.id,
        items: [item('Insulin')],
      });
      expect(await act(ana, ...visit(task, reportFor(task)))).toEqual([
        'applied',
        'applied',
        'applied',
      ]);
      return (await readTask(admin, task)).flags;
    }
    const whole = task => ({
      scans: [labelCodeOf(task, task.items[0])],
      answers: [{ ...question, value: 0 }],
      photoIds: [randomUUID()],
    });
    expect(await flagsAfter(whole)).toEqual([]);
    expect(
      await flagsAfter(task => ({
        ...whole(task),
        scans: ['other'],
        skipped: { scan: 'Torn' },
      }))
    ).toEqual(['scan_missing']);
    expect(await flagsAfter(() => undefined)).toEqual([
      'scan_missing',
      'checklist_missing',
      'photo_missing',
    ]);
  });

  test('a photo counts whether it comes before or after its Complete, until it is removed', async ({
    firm,
    admin,
    ana,
  }) => {
    const flagsOf = async task => (await readTask(admin, task)).flags;
    const early = await firm.addTask({ driverId: ana.id, photoRequired: true });
    await addPhoto(ana, early);
    await act(ana, ...visit(early));
    expect(await flagsOf(early)).toEqual([]);

    const late = await firm.addTask({ driverId: ana.id, photoRequired: true });
    await act(ana, ...visit(late));
    expect(await flagsOf(late)).toEqual(['photo_missing']);
    const photoId = await addPhoto(ana, late);
    expect(await flagsOf(late)).toEqual([]);
    await ana.delete(`/tasks/${late.id}/proofs/${photoId}`).expect(204);
    expect(await flagsOf(late)).toEqual(['photo_missing']);
  });
});

test('a report of loading says what is missing, until a later one or another driver replaces it', async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const boxes = item('Box', 3);
  const task = await firm.addTask({ driverId: ana.id, items: [boxes] });
  async function missingAfter(driver, at, quantity) {
    const tasks = [{ taskId: task.id, items: [{ id: boxes.id, quantity }] }];
    await driver.post('/van-loads', { date: task.date, at, tasks }).expect(204);
    return missingFromVan(await readTask(admin, task)).map(
      line => line.quantity
    );
  }
  expect(await missingAfter(ben, ago(9), 0)).toEqual([]);
  expect(await missingAfter(ana, ago(8), 1)).toEqual([2]);
  expect(await missingAfter(ana, ago(7), 2)).toEqual([1]);
  expect(await missingAfter(ana, ago(8), 1)).toEqual([1]);
  expect((await readTask(admin, task)).version).toBe(task.version);
  expect(
    missingFromVan(await editTask(admin, task, { driverId: ben.id }))
  ).toEqual([]);
});

test('labels come in route order with their stop numbers, and hold no phone number', async ({
  firm,
  admin,
  ana,
}) => {
  const stop = {
    type: 'delivery',
    driverId: ana.id,
    clientPhone: '07700 900123',
  };
  const plain = await firm.addTask({ ...stop, title: 'Zoë' });
  await firm.addTask({
    ...stop,
    title: 'Abe',
    items: [item('Chair', 4, 'CH-1'), item('棚', 1, '棚'.repeat(200))],
  });
  await firm.addTask({ ...stop, type: 'service' });
  const { date } = plain;
  const { pages, text } = await download(admin, '/exports/labels', {
    date,
    paper: 'roll',
  });
  expect(pages).toEqual([
    expect.stringMatching(/AnaZoë.*1V\d{10}$/),
    expect.stringMatching(/Abe.*2Item 1 of 24 × ChairCH-1$/),
    expect.stringContaining('1 × 棚'),
  ]);
  expect(text).not.toContain('900123');
  expect(
    (await download(admin, '/exports/labels', { date })).pages
  ).toHaveLength(1);
  await admin
    .get('/exports/labels')
    .query({ date: addDays(date, 1) })
    .expect(404);
});

test('a pickup and its drop share their items, unless each had its own', async ({
  firm,
  admin,
}) => {
  const namesOn = async task =>
    (await readTask(admin, task)).items.map(({ name }) => name);
  const pickup = await firm.addTask({ type: 'pickup' });
  const drop = await firm.addTask({
    pickupId: pickup.id,
    items: [item('Sofa')],
  });
  expect(await namesOn(pickup)).toEqual(['Sofa']);
  await editTask(admin, pickup, { items: [item('Bed')] });
  expect(await namesOn(drop)).toEqual(['Bed']);

  const parts = await firm.addTask({ type: 'pickup', items: [item('Parts')] });
  await firm.addTask({ pickupId: parts.id, items: [item('Boiler')] });
  expect(await namesOn(parts)).toEqual(['Parts']);
});

test('a checklist that the firm never had is refused, and one that it has deleted is not', async ({
  firm,
  admin,
}) => {
  const checklistId = randomUUID();
  const task = await firm.addTask();
  const order = await addOrder(firm, { weekdays: [1] });
  const requirements = { service: { ...NO_REQUIREMENTS, checklistId } };
  const statuses = async () =>
    (
      await Promise.all([
        admin.post('/tasks', { ...task, id: randomUUID(), checklistId }),
        admin.patch(`/tasks/${task.id}`, { version: 1, checklistId }),
        admin.patch(`/standing-orders/${order.id}`, {
          version: 1,
          checklistId,
        }),
        admin.patch('/organisation', { requirements }),
      ])
    ).map(({ status }) => status);
  expect(await statuses()).toEqual([422, 422, 422, 422]);

  const questions = [
    { id: randomUUID(), label: 'Tested', kind: 'tick', required: true },
  ];
  for (const checklists of [
    [{ id: checklistId, name: 'Boiler', questions }],
    [],
  ])
    await admin.patch('/organisation', { checklists }).expect(200);
  expect(await statuses()).toEqual([201, 200, 200, 200]);
});
