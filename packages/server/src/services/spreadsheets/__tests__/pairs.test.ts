// Importing and exporting pairs, and what a task needs of its driver.
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm } from '../../../../../../test/support/firm';
import {
  importSheet,
  previewSheet,
  savePreview,
} from '../../../../../../test/support/spreadsheets';
import { editTask, poll } from '../../../../../../test/support/work';
import { importLayouts } from '../../../db/schema';

const test = testWithFirm();
const DAY = '2031-01-14';
const at = (time: string) => `${DAY}T${time}:00.000Z`;
const sheet = (...rows: string[]) =>
  [
    'Job no;Pickup address;Ready at;Delivery address;Delivery date;Time window;Recipient;Weight (g);Skills;Priority;Driver',
    ...rows,
  ].join('\n');
const job = (
  reference: string,
  { from = '52.0, -1.0', to = '52.1, -1.1', grams = 2500, driver = '' } = {}
) =>
  `${reference};${from};8:30;${to};${DAY};9-12, 14-16;Ada ${to};${grams};Cold, Lift;High;${driver}`;
const tasksOf = async person =>
  (await poll(person, { from: DAY, to: DAY })).tasks;
const actionsOf = preview => preview.rows.map(row => row.action);

test('a row with both addresses is a pickup and its drop', async ({
  admin,
  ana,
}) => {
  const preview = await previewSheet(
    admin,
    sheet(job('J1', { driver: 'Ana' }))
  );
  const shared = {
    reference: 'J1',
    date: DAY,
    weight: 2.5,
    skills: ['Cold', 'Lift'],
    priority: 'urgent',
    driverId: ana.id,
  };
  expect(preview.rows).toMatchObject([
    { row: 2, half: 'pickup', problems: [], task: shared },
    { row: 2, half: 'drop', problems: [], task: shared },
  ]);

  await savePreview(admin, preview);
  const tasks = (await tasksOf(admin)).sort(
    (a, b) => a.routeIndex - b.routeIndex
  );
  expect(tasks).toMatchObject([
    {
      ...shared,
      type: 'pickup',
      lat: 52,
      readyAt: at('08:30'),
      windowEnd: null,
      clientName: null,
    },
    {
      ...shared,
      pickupId: tasks[0].id,
      lat: 52.1,
      readyAt: null,
      windowEnd: at('12:00'),
      secondWindowStart: at('14:00'),
    },
  ]);
});

test('importing a pair again changes only what the sheet has, and can be undone', async ({
  admin,
}) => {
  await importSheet(admin, sheet(job('J1')));
  const [first] = await tasksOf(admin);
  await editTask(admin, first, { priority: 'normal' });
  expect(actionsOf(await previewSheet(admin, sheet(job('J1'))))).toEqual([
    'unchanged',
    'unchanged',
  ]);

  const outcome = await importSheet(admin, sheet(job('J1', { grams: 500 })));
  const both = fields => [fields, fields];
  expect(await tasksOf(admin)).toMatchObject(
    both({ weight: 0.5, priority: 'normal' })
  );
  await admin.post(`/imports/${outcome.import.id}/undo`).expect(200);
  expect(await tasksOf(admin)).toMatchObject(both({ weight: 2.5 }));
});

test('without references, a repeated job adds nothing and another to the same door is new', async ({
  admin,
}) => {
  await importSheet(admin, sheet(job('')));
  const preview = await previewSheet(
    admin,
    sheet(job('', { from: '52.2, -1.2' }), job(''))
  );
  expect(actionsOf(preview)).toEqual([
    'create',
    'create',
    'unchanged',
    'unchanged',
  ]);
});

test('half of a pair is never saved alone, nor a pair twice', async ({
  admin,
}) => {
  const faulty = await previewSheet(
    admin,
    sheet(job('J1', { from: 'Nowhere 1' }))
  );
  expect(faulty.rows.map(row => row.problems)).toMatchObject([
    [{ column: 'Pickup address' }],
    [{ kind: 'pair' }],
  ]);
  const alone = await admin
    .post('/imports', { rows: [faulty.rows[1]] })
    .expect(200);
  expect(alone.body).toMatchObject({
    created: 0,
    refused: [{ field: 'pair' }],
  });

  const mine = await previewSheet(admin, sheet(job('J1')));
  await importSheet(admin, sheet(job('J1')));
  expect(await savePreview(admin, mine)).toMatchObject({
    created: 0,
    unchanged: 2,
  });
});

test('a delivery whose row gains a pickup is linked to it', async ({
  admin,
  ana,
}) => {
  await importSheet(admin, sheet(job('J1', { from: '', driver: 'Ana' })));
  expect(
    await importSheet(admin, sheet(job('J1', { driver: 'Ana' })))
  ).toMatchObject({ created: 1, updated: 1 });
  const tasks = (await tasksOf(admin)).sort(
    (a, b) => a.routeIndex - b.routeIndex
  );
  expect(tasks).toMatchObject([
    { type: 'pickup', driverId: ana.id, weight: 2.5 },
    { pickupId: tasks[0].id },
  ]);
});

test('an export is in stop order, imports back unchanged, and makes the same pairs elsewhere', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  await importSheet(admin, sheet(job('J2', { driver: 'Ana' }), job('J1')));
  await firm.addTask({
    date: DAY,
    driverId: ana.id,
    reference: 'A',
    skills: ['Gas, domestic'],
  });
  const { text } = await admin
    .get('/exports/tasks')
    .query({ from: DAY, to: DAY })
    .expect(200);
  expect(text).toMatch(
    /\nJ2,[^\n]*pickup[^\n]*\.com,1,[^\n]*\nJ2,[^\n]*\.com,2,[^\n]*\nA,[^\n]*\.com,3,/
  );
  const again = await previewSheet(admin, text);
  expect(again.rows).toMatchObject(
    Array(5).fill({ action: 'unchanged', problems: [] })
  );

  const other = await makeFirm(server, { drivers: 0 });
  await importSheet(other.admin, text.replaceAll(`Ana,${ana.email}`, ','));
  const jobsOf = async person =>
    (await tasksOf(person))
      .filter(task => task.reference !== 'A')
      .map(
        ({
          id,
          pickupId,
          weight,
          skills,
          priority,
          readyAt,
          secondWindowEnd,
        }) => [id, pickupId, weight, skills, priority, readyAt, secondWindowEnd]
      )
      .sort();
  expect(await jobsOf(other.admin)).toEqual(await jobsOf(admin));
});

test('columns that were chosen under an earlier release are shown again, without their billing address', async ({
  server,
  firm,
  admin,
}) => {
  const text =
    'Billing address;Shipping address;Zq\n52.0, -1.0;52.1, -1.1;Ring twice';
  const { layoutKey: key } = await previewSheet(admin, text);
  await server.context.db.insert(importLayouts).values({
    orgId: firm.organisation.id,
    key,
    columns: ['address', null, 'notes'],
  });
  const preview = await previewSheet(admin, text);
  expect(preview).toMatchObject({
    layoutKnown: false,
    columns: [
      { field: null },
      { field: 'address' },
      { field: 'notes', guessed: true },
    ],
  });

  await savePreview(admin, preview, {
    layout: { key, columns: [null, 'address', 'notes'] },
  });
  expect((await previewSheet(admin, text)).layoutKnown).toBe(true);
});

test.for(['Ready,Due', 'Ready time,Due time'])(
  'under %s, a job’s goods are ready at one time and must arrive by the other',
  async (headings, { admin }) => {
    const file = `Origin,Destination,${headings}\n1 Mill Lane,9 Bank Street,09:00,11:00`;
    const { rows } = await previewSheet(admin, file, { date: '2031-03-18' });
    expect(
      rows.map(({ task }) =>
        [task.readyAt, task.windowStart, task.windowEnd].map(time =>
          time?.slice(11, 16)
        )
      )
    ).toEqual([
      ['09:00', undefined, undefined],
      [undefined, undefined, '11:00'],
    ]);
  }
);
