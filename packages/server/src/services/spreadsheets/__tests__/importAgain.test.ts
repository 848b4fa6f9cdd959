// Importing a sheet again, on its day and on others, and undoing an import. There is no map area here.
import fc from 'fast-check';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import type { Person } from '../../../../../../test/support/firm';
import {
  importSheet,
  previewSheet,
  savePreview,
} from '../../../../../../test/support/spreadsheets';
import { act, poll, readTask, tap } from '../../../../../../test/support/work';

const test = testWithFirm();

const MONDAY = '2031-03-17';
const TUESDAY = '2031-03-18';

const tasksOn = async (person: Person, date: string) =>
  (await poll(person, { from: date })).tasks
    .filter(task => task.state !== 'cancelled')
    .sort((a, b) => a.title.localeCompare(b.title));

async function edit(person: Person, task: { id: string }, fields: object) {
  const { version } = await readTask(person, task);
  await person.patch(`/tasks/${task.id}`, { version, ...fields }).expect(200);
}

const orders = (...names: string[]) =>
  [
    'Order #,Name,Lat,Lng',
    ...names.map((name, index) => `${index + 1},${name},52.${name.length},-1`),
  ].join('\n');

test('references from another day are a question: new work, or moved', async ({
  admin,
}) => {
  await importSheet(admin, orders('Ada', 'Bo'), { date: MONDAY });
  const next = orders('Cleo', 'Dylan');
  const asked = await previewSheet(admin, next, { date: TUESDAY });
  expect(asked.referenceQuestion).toEqual({
    count: 2,
    reference: '1',
    date: MONDAY,
  });
  expect(asked.rows.map(row => row.problems[0]?.kind)).toEqual([
    'knownReferences',
    'knownReferences',
  ]);

  expect(
    await importSheet(admin, next, { date: TUESDAY, knownReferences: 'new' })
  ).toMatchObject({
    import: { days: [{ date: TUESDAY, created: 2, updated: 0 }] },
  });
  expect(await tasksOn(admin, MONDAY)).toMatchObject([
    { title: 'Ada' },
    { title: 'Bo' },
  ]);
  expect(await importSheet(admin, next, { date: TUESDAY })).toMatchObject({
    unchanged: 2,
  });

  await importSheet(admin, next, {
    date: '2031-03-19',
    knownReferences: 'moved',
  });
  expect(await tasksOn(admin, TUESDAY)).toEqual([]);
  expect(await tasksOn(admin, '2031-03-19')).toMatchObject([
    { title: 'Cleo' },
    { title: 'Dylan' },
  ]);
  expect(await tasksOn(admin, MONDAY)).toHaveLength(2);
});

test('a client number whose last task is closed is asked about, and may come on several days of a sheet', async ({
  admin,
  firm,
}) => {
  await act(admin, tap(await firm.addTask({ reference: 'C7' }), 'cancel'));
  const file = `Ref,Date,Lat,Lng\nC7,${MONDAY},52,-1\nC7,${TUESDAY},52,-1`;
  expect(
    (await previewSheet(admin, file)).rows.map(row => row.problems[0]?.kind)
  ).toContain('knownReferences');
  expect(
    await importSheet(admin, file, { knownReferences: 'new' })
  ).toMatchObject({ created: 2 });
  expect(await importSheet(admin, file)).toMatchObject({ unchanged: 2 });
});

test('only changed cells apply, each shown as old and new', async ({
  admin,
  ana,
  ben,
}) => {
  const file = `Ref,Client,Date,Window,Driver,Notes,Lat,Lng\nA1,Ada,${MONDAY},9-12,${ana.email},,52,-1\nA2,Bo,${MONDAY},9-12,${ana.email},Ring,52.1,-1`;
  await importSheet(admin, file);
  const [first, second] = await tasksOn(admin, MONDAY);
  const byHand = { driverId: ben.id, notes: 'Gate 4711', date: TUESDAY };
  await edit(admin, first, byHand);
  await edit(admin, second, { notes: 'Ring twice' });

  const preview = await previewSheet(
    admin,
    file.replace('Bo', 'Cy').replace('Ring', 'Knock').replace('9-12', '10-12')
  );
  expect(preview.rows.map(row => row.changes)).toMatchObject([
    [{ label: 'Time window', from: '09:00–12:00', to: '10:00–12:00' }],
    [
      { label: 'Title', from: 'Bo', to: 'Cy' },
      { label: 'Notes', from: 'Ring twice', to: 'Knock', replacesEdit: true },
      { label: 'Client name', from: 'Bo', to: 'Cy', replacesEdit: false },
    ],
  ]);
  await savePreview(admin, preview);
  expect(await readTask(admin, first)).toMatchObject({
    ...byHand,
    windowStart: `${TUESDAY}T10:00:00.000Z`,
  });
});

test('a field always holds whichever changed last, its cell or the task', async ({
  admin,
}) => {
  const steps = fc.array(
    fc.record({
      bySheet: fc.boolean(),
      notes: fc.constantFrom('', 'Ring', 'Knock'),
    }),
    { minLength: 4, maxLength: 6 }
  );
  let run = 0;
  await fc.assert(
    fc.asyncProperty(steps, async changes => {
      const sheet = (notes: string) =>
        `Ref,Lat,Lng,Notes\nR${run},52,-1,${notes}`;
      run++;
      const preview = await previewSheet(admin, sheet(''));
      await savePreview(admin, preview);
      const { task } = preview.rows[0]!;
      let [cell, expected] = ['', ''];
      for (const { bySheet, notes } of changes) {
        await (bySheet
          ? importSheet(admin, sheet(notes))
          : edit(admin, task, { notes }));
        if (!bySheet || notes !== cell) expected = notes;
        if (bySheet) cell = notes;
        expect((await readTask(admin, task)).notes).toBe(expected);
      }
    }),
    { seed: 16, numRuns: 6 }
  );
});

test('a colleague’s older preview of the same sheet undoes nothing', async ({
  admin,
  ana,
  ben,
}) => {
  const file = `Ref,Date,Driver,Lat,Lng\nA1,${MONDAY},${ana.email},52,-1`;
  const older = await previewSheet(admin, file);
  await importSheet(admin, file);
  await edit(admin, (await tasksOn(admin, MONDAY))[0], { driverId: ben.id });
  expect(await savePreview(admin, older)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 1,
  });
});

test.for(['A1', ''])(
  'a row with the reference "%s" keeps its fixes while the sheet says the same',
  async (reference, { admin }) => {
    const file = `Ref,Address,Date,Slot,Qty\n${reference},Behind the mill,Monday,teatime,1`;
    const place = {
      address: 'The Old Barn',
      lat: 52.6,
      lng: -0.8,
      pinSource: 'manual',
    };
    const fixes = JSON.stringify([
      { row: 2, cells: { date: MONDAY, window: '4-6pm' }, place },
    ]);
    await importSheet(admin, file, { fixes });
    expect((await previewSheet(admin, file)).rows).toMatchObject([
      { action: 'unchanged', problems: [], task: { ...place, date: MONDAY } },
    ]);
    const moved = await previewSheet(admin, file.replace('mill', 'church'));
    expect(moved.rows[0]!.task.lat).toBeUndefined();
  }
);

test('coordinates left beside a changed address do not place it', async ({
  admin,
}) => {
  const file = 'Ref,Address,Lat,Lng\nA1,1 Mill Lane,52,-1';
  await importSheet(admin, file);
  const [row] = (await previewSheet(admin, file.replace('1 Mill', '9 Bank')))
    .rows;
  expect(row!.task.lat).toBeUndefined();
  expect(row!.problems).toMatchObject([{ field: 'address' }]);
});

test('an order entered twice is held, and one called off later points to its open task', async ({
  admin,
}) => {
  const file = 'Ref,Status,Lat,Lng,Qty,Notes\nA1,paid,52,-1,2,Ring';
  expect(
    (await previewSheet(admin, `${file}\nA1,paid,52,-1,2,Knock`)).rows
  ).toMatchObject([
    { task: { load: 2 }, problems: [] },
    { problems: [{ message: expect.stringContaining('Row 2 has the same') }] },
  ]);
  await importSheet(admin, file);
  const { rows } = await previewSheet(admin, file.replace('paid', 'refunded'));
  expect(rows[0]!.problems[0]!.message).toContain('its task is still open');
});

test('a sheet without references does not double its day', async ({
  admin,
}) => {
  const file = 'Name,Notes,Lat,Lng\nAda,,52,-1\nBo,Ring,52.1,-1';
  await importSheet(admin, file);
  const again = `${file.replace('Ring', 'Knock')}\nCy,,52,-1`;
  expect(await previewSheet(admin, again)).toMatchObject({
    lookalikes: 2,
    notices: [expect.stringContaining('already imported')],
    rows: [
      { action: 'unchanged' },
      {
        problems: [
          { kind: 'lookalikes', message: expect.stringContaining('“Bo”') },
        ],
      },
      { action: 'create', problems: [] },
    ],
  });
  expect(await importSheet(admin, file, { date: TUESDAY })).toMatchObject({
    created: 2,
  });
  expect(await importSheet(admin, again, { lookalikes: 'add' })).toMatchObject({
    created: 3,
  });
});

test('Undo takes back every save of an import, after which the sheet imports afresh', async ({
  admin,
}) => {
  await importSheet(admin, orders('Ada'), { date: MONDAY });
  const importId = crypto.randomUUID();
  const file = orders('Eve', 'Bo', 'Cleo');
  for (const part of [orders('Eve', 'Bo'), file])
    await savePreview(
      admin,
      await previewSheet(admin, part, { importId, date: MONDAY }),
      { importId, name: 'monday.csv' }
    );
  expect((await admin.get('/imports')).body.imports[0]).toMatchObject({
    name: 'monday.csv',
    days: [{ date: MONDAY, created: 2, updated: 1 }],
  });

  for (let time = 0; time < 2; time++)
    await admin.post(`/imports/${importId}/undo`).expect(200);
  expect(await tasksOn(admin, MONDAY)).toMatchObject([
    { title: 'Ada', clientName: 'Ada' },
  ]);
  expect(await importSheet(admin, file, { date: MONDAY })).toMatchObject({
    created: 2,
    updated: 1,
  });
});

test('Undo is refused whole once a task is touched, even if the import saves it again', async ({
  admin,
  ana,
}) => {
  const importId = crypto.randomUUID();
  const save = async (file: string) =>
    savePreview(admin, await previewSheet(admin, file, { date: MONDAY }), {
      importId,
    });
  await save(orders('Ada', 'Bo'));
  await edit(admin, (await tasksOn(admin, MONDAY))[0], { driverId: ana.id });
  await save(orders('Eve', 'Bo'));
  const { body } = await admin.post(`/imports/${importId}/undo`).expect(409);
  expect(body.error.message).toContain('“Eve” has been planned');
  expect(await tasksOn(admin, MONDAY)).toHaveLength(2);
});

async function importAwayFromRoute(admin: Person, from: Person, to: Person) {
  const file = (second: Person) =>
    `Ref,Name,Driver,Lat,Lng\n1,A,${from.email},52.1,-1\n2,B,${second.email},52.2,-1\n3,C,${from.email},52.3,-1`;
  await importSheet(admin, file(from), { date: MONDAY });
  const saved = await importSheet(admin, file(to), { date: MONDAY });
  return {
    tasks: await tasksOn(admin, MONDAY),
    async undo() {
      await admin.post(`/imports/${saved.import.id}/undo`).expect(200);
      return (await tasksOn(admin, MONDAY)).map(task => task.routeIndex);
    },
  };
}

test('Undo gives a task its place in its route back', async ({
  admin,
  ana,
  ben,
}) => {
  const { undo } = await importAwayFromRoute(admin, ana, ben);
  expect(await undo()).toEqual([0, 1, 2]);
});

test('Undo keeps an order that someone has set since', async ({
  admin,
  ana,
  ben,
}) => {
  const { tasks, undo } = await importAwayFromRoute(admin, ana, ben);
  const moves = [{ tasks: [tasks[0]], driverId: ana.id, beforeTaskId: null }];
  await admin.post('/moves', { moves }).expect(200);
  expect(await undo()).toEqual([1, 2, 0]);
});

test('Undo leaves a task unassigned if its driver has gone', async ({
  admin,
  ana,
  ben,
}) => {
  const { undo } = await importAwayFromRoute(admin, ana, ben);
  await admin.patch(`/members/${ana.id}`, { active: false }).expect(200);
  expect(await undo()).toEqual([null, null, null]);
});

test('a drop’s row cannot take its pickup from a driver who has set off', async ({
  firm,
  admin,
  ana,
  ben,
}) => {
  const pickup = await firm.addTask({ type: 'pickup', driverId: ana.id });
  const drop = await firm.addTask({ pickupId: pickup.id });
  await act(ana, tap(pickup, 'start'));
  expect(
    await importSheet(admin, `Vanward ID,Driver\n${drop.id},${ben.email}`)
  ).toMatchObject({
    updated: 0,
    refused: [{ field: 'driver' }],
  });
  expect((await readTask(admin, pickup)).state).toBe('en_route');
});
