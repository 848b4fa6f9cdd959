// Saving previews, importing again, and the round trip through our own export. There is no map area here.
import { randomUUID } from 'node:crypto';
import { NO_REQUIREMENTS } from '@vanward/shared';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm, type Person } from '../../../../../../test/support/firm';
import {
  importSheet,
  previewSheet,
  sampleSheet,
  savePreview,
} from '../../../../../../test/support/spreadsheets';
import { act, poll, readTask, tap } from '../../../../../../test/support/work';

const test = testWithFirm();

const exported = async (person: Person, query: string) =>
  (await person.get(`/exports/tasks?${query}`).expect(200)).text;

test('a preview saves nothing, and saving it twice adds each task once', async ({
  admin,
  firm,
}) => {
  const preview = await previewSheet(
    admin,
    'Name,Lat,Lng\nAda,52,-1\nBo,52,-1'
  );
  const tasks = async () => (await poll(admin, { from: firm.today() })).tasks;
  expect(await tasks()).toEqual([]);
  const outcomes = await Promise.all([
    savePreview(admin, preview),
    savePreview(admin, preview),
  ]);
  expect(outcomes.map(outcome => outcome.created).sort()).toEqual([0, 2]);
  expect(await tasks()).toHaveLength(2);
});

test('new rows without a type get the chosen one, with what it requires', async ({
  admin,
  firm,
}) => {
  const service = { ...NO_REQUIREMENTS, signatureRequired: true };
  await admin.patch('/organisation', { requirements: { service } }).expect(200);
  await firm.addTask({ reference: 'A1' });
  const sheet = 'Reference,Type,Lat,Lng\nA1,,52,-1\nA2,,52,-1\nA3,pickup,52,-1';
  await importSheet(admin, sheet, { type: 'service' });
  const { tasks } = await poll(admin, { from: firm.today() });
  expect(
    tasks
      .map(task => `${task.reference} ${task.type} ${task.signatureRequired}`)
      .sort()
  ).toEqual(['A1 delivery false', 'A2 service true', 'A3 pickup false']);
});

test('without a map area, a row keeps its values and says why it has no pin', async ({
  admin,
}) => {
  const [row] = (await previewSheet(admin, sampleSheet('shopify'))).rows;
  expect(row).toMatchObject({
    task: { reference: '#1001', load: 5 },
    problems: [{ message: expect.stringContaining('no map area') }],
  });
});

test('a reference updates its task, and what the sheet lacks stays', async ({
  admin,
  firm,
  ana,
}) => {
  const task = await firm.addTask({
    reference: 'A1',
    type: 'pickup',
    date: '2031-03-18',
    notes: 'Keep',
    clientName: 'Old',
    load: 4,
    driverId: ana.id,
  });
  expect(
    await importSheet(admin, 'Ref,Window,Customer,Driver\nA1,9-12,,')
  ).toMatchObject({ created: 0, updated: 1 });
  expect(await readTask(admin, task)).toMatchObject({
    ...task,
    clientName: null,
    windowStart: '2031-03-18T09:00:00.000Z',
    windowEnd: '2031-03-18T12:00:00.000Z',
    version: 2,
    updatedAt: expect.any(String),
  });
});

test('an unchanged address keeps its corrected pin, even one corrected after the preview', async ({
  admin,
  firm,
}) => {
  const task = await firm.addTask({ reference: 'A1' });
  const file = 'Ref,Address,Lat,Lng\nA1,1 Test Street,52.1,-1';
  const earlier = await previewSheet(admin, file);
  await admin
    .patch(`/tasks/${task.id}`, { version: 1, lat: 52.5, pinSource: 'manual' })
    .expect(200);
  await savePreview(admin, earlier);
  await importSheet(admin, file);
  expect(await readTask(admin, task)).toMatchObject({
    lat: 52.5,
    pinSource: 'manual',
  });
  await importSheet(admin, file.replace('1 Test', '2 Test'));
  expect(await readTask(admin, task)).toMatchObject({
    lat: 52.1,
    pinSource: null,
  });
});

test('work that has started is left alone, even if it starts after the preview', async ({
  admin,
  firm,
  ana,
}) => {
  const task = await firm.addTask({ reference: 'A1', driverId: ana.id });
  const file = 'Ref,Notes\nA1,Changed';
  const preview = await previewSheet(admin, file);
  await act(ana, tap(task, 'start'));
  expect(await savePreview(admin, preview)).toMatchObject({
    updated: 0,
    skipped: 1,
  });
  expect((await previewSheet(admin, file)).rows[0]!.action).toBe('skip');
  expect((await readTask(admin, task)).notes).toBe('');
});

test('good rows are saved beside duplicates and rows that no longer fit', async ({
  admin,
  ana,
  ben,
}) => {
  const preview = await previewSheet(
    admin,
    `Ref,Lat,Lng,Driver\nA1,52,-1,ana\nA2,52,-1,${ben.email}\nA1,52.1,-1,\nA3,52,-1,Zed`
  );
  expect(
    preview.rows.map(row => row.task.driverId ?? row.problems[0]!.message)
  ).toEqual([
    ana.id,
    ben.id,
    expect.stringContaining('Row 2 has the same'),
    expect.stringContaining('not a driver'),
  ]);
  await admin.patch(`/members/${ben.id}`, { active: false }).expect(200);
  expect(await savePreview(admin, preview)).toMatchObject({
    created: 1,
    refused: [{ index: 1, field: 'driver' }],
  });
});

test('chosen columns are remembered for that organisation alone', async ({
  admin,
  server,
}) => {
  const file = 'Who,Spot\nAda,"52.1, -1.2"';
  const columns = ['clientName', 'coordinates'];
  const preview = await previewSheet(admin, file, {
    columns: JSON.stringify(columns),
  });
  await savePreview(admin, preview, {
    layout: { key: preview.layoutKey, columns },
  });
  const taskFor = async (person: Person) =>
    (await previewSheet(person, file.replace('Who', 'WHO'))).rows[0]!.task;
  expect(await taskFor(admin)).toMatchObject({ clientName: 'Ada', lat: 52.1 });
  expect(await taskFor((await makeFirm(server)).admin)).not.toHaveProperty(
    'lat'
  );
});

test('a column that was empty when the columns were chosen is asked about once it is filled', async ({
  admin,
}) => {
  const file = 'Address,Delivery address\n"52.1, -1.2",';
  const preview = await previewSheet(admin, file);
  const layout = {
    key: preview.layoutKey,
    columns: ['address', null],
    emptyColumns: [1],
  };
  await savePreview(admin, preview, { layout });
  expect(await previewSheet(admin, `${file}1 Mill Lane`)).toMatchObject({
    layoutKnown: true,
    columns: [{ question: null }, { question: { code: 'newlyFilled' } }],
  });
});

test('references that look like numbers survive the export, whose distances are in the firm’s unit', async ({
  server,
  admin,
}) => {
  const firm = await makeFirm(server, { drivers: 0 });
  await firm.admin.patch('/organisation', { distanceUnit: 'mi' }).expect(200);
  for (const reference of ['12.0', '1E+5']) await firm.addTask({ reference });
  const csv = await exported(
    firm.admin,
    `from=${firm.today()}&to=${firm.today()}`
  );
  expect(csv).toContain('Distance (mi)');
  expect((await previewSheet(admin, csv)).rows).toMatchObject([
    { task: { reference: '12.0' }, problems: [] },
    { task: { reference: '1E+5' }, problems: [] },
  ]);
});

test('the template imports as it stands', async ({ admin }) => {
  const { text } = await admin.get('/imports/template').expect(200);
  expect(await importSheet(admin, text)).toMatchObject({ created: 1 });
});

test('the export holds no formula or phone, and imports to the same tasks here or elsewhere', async ({
  admin,
  firm,
  server,
}) => {
  const fields = {
    reference: '007',
    title: '=1+1',
    type: 'service',
    address: '@Zoë’s,  "The Barn"',
    lat: -33.123456789,
    lng: -0.5,
    date: '2031-10-26',
    windowStart: '2031-10-26T01:30:00.000Z',
    windowEnd: '2031-10-27T02:00:00.000Z',
    durationMin: 0,
    load: 1200,
    notes: '-Ring;=2+2\n李 +1',
    clientName: "'=Ada",
    clientEmail: 'ada@example.com',
    signatureRequired: true,
  } as const;
  const task = await firm.addTask({ ...fields, clientPhone: '07700900123' });
  await firm.addTask({
    date: '2031-10-27',
    windowEnd: '2031-10-27T02:00:00.000Z',
  });
  const csv = await exported(admin, 'from=2031-10-26&to=2031-10-27');

  expect(csv).toMatch(/^\ufeffReference,.*\r\n/);
  expect(csv).not.toContain('7700900123');
  const cells: string[] = parse(csv, { bom: true }).flat();
  expect(cells.filter(cell => /^[=+\-@]/.test(cell))).toEqual([
    '-33.123456789',
    '-0.5',
    '-1',
  ]);
  expect(await importSheet(admin, csv)).toMatchObject({ unchanged: 2 });

  const other = (await makeFirm(server)).admin;
  expect(await importSheet(other, csv)).toMatchObject({ created: 2 });
  expect(await readTask(other, task)).toMatchObject(fields);
  expect(await exported(other, 'from=2031-10-26&to=2031-10-27')).toBe(csv);
});

test('the export keeps to its days and driver, and a second try in it is no duplicate', async ({
  admin,
  firm,
  ana,
  ben,
}) => {
  const date = firm.today();
  const failed = await firm.addTask({ reference: 'A1', driverId: ana.id });
  await act(
    ana,
    tap(failed, 'start'),
    tap(failed, 'fail', { reason: 'Nobody in' })
  );
  await admin
    .post(`/tasks/${failed.id}/retry`, {
      id: crypto.randomUUID(),
      date,
      driverId: ana.id,
    })
    .expect(201);
  await firm.addTask({ driverId: ben.id });
  await firm.addTask({ driverId: ana.id, date: '2031-01-01' });
  const csv = await exported(
    admin,
    `from=${date}&to=${date}&driverId=${ana.id}`
  );
  expect(await importSheet(admin, csv)).toEqual({
    created: 0,
    updated: 0,
    unchanged: 1,
    skipped: 1,
    refused: [],
  });
});

test('items and amounts import back unchanged, and a new quantity keeps its item', async ({
  admin,
  firm,
}) => {
  await admin.patch('/organisation', { currency: 'EUR' }).expect(200);
  const items = [
    { id: randomUUID(), name: 'Chair, oak', quantity: 4, barcode: '007' },
    { id: randomUUID(), name: 'Mat', quantity: 1, barcode: null },
  ];
  const task = await firm.addTask({ items, amountDue: 124_050 });
  const file = await exported(admin, `from=${task.date}&to=${task.date}`);
  const preview = await previewSheet(admin, file);
  expect(preview).toMatchObject({
    rows: [{ action: 'unchanged', problems: [] }],
    notices: [],
  });

  await importSheet(admin, file.replace('4 × Chair', '6 × Chair'));
  expect(await readTask(admin, task)).toMatchObject({
    items: [{ ...items[0], quantity: 6 }, { id: items[1].id }],
    amountDue: 124_050,
  });
});

test('an export leaves a learnt duration to learning, and an imported one is typed', async ({
  admin,
  firm,
}) => {
  const date = '2031-03-18';
  const task = await firm.addTask({ reference: 'A1', date });
  await firm.addTask({ reference: 'A2', date, durationMin: 12 });
  const csv = await exported(admin, `from=${date}&to=${date}`);
  expect(
    parse(csv, { columns: true, bom: true }).map(row => row['Duration (min)'])
  ).toEqual(['', '12']);
  await importSheet(admin, csv);
  expect(await readTask(admin, task)).toMatchObject({
    durationTyped: false,
    version: task.version,
  });

  await importSheet(admin, `Ref,Date,Duration (min)\nA1,${date},5`);
  expect(await readTask(admin, task)).toMatchObject({
    durationMin: 5,
    durationTyped: true,
  });
});
