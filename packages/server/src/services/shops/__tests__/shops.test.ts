// What a shop can do with its own tasks. The access test proves that it finds nothing else.
import { randomUUID } from 'node:crypto';
import { addDays, haversineM } from '@vanward/shared';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import { addClient } from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { readPdf } from '../../../../../../test/support/pdf';
import { addShop } from '../../../../../../test/support/shop';
import {
  act,
  editTask,
  readTask,
  tap,
} from '../../../../../../test/support/work';
import { attach, somePdf } from '../../../../../../test/system/support/files';

const test = testWithFirm();
const depot = { address: 'Depot', lat: 52.1, lng: -1 };

test('no answer about its own task names a member or says where one was', async ({
  server,
  firm,
  admin,
  ago,
}) => {
  const driver = await firm.addMember('driver', 'Private driver');
  const shop = await addShop(server, firm);
  const created = await shop.addTask({
    metadata: { order: { lines: [1, 2] } },
  });
  const path = `/tasks/${created.id}`;
  const task = await editTask(admin, created, { driverId: driver.id });
  const van = { lat: 52.04321, lng: -1.04321 };
  await driver.put('/shift', { onShift: true, at: ago(9) });
  await act(driver, tap(task, 'start', { ...van, at: ago(2) }));
  await driver
    .post('/locations', {
      points: [{ id: randomUUID(), ...van, accuracyM: 5, at: ago(0) }],
    })
    .expect(204);

  const pageBy = async caller =>
    server.nobody
      .get(
        `/tracking/${(await caller.post(`${path}/tracking-link`)).body.token}`
      )
      .expect(200);
  expect((await pageBy(admin)).body.van).toMatchObject(van);
  const enRoute = await shop.get(path).expect(200);
  expect(Date.parse(enRoute.body.expectedAt)).toBeGreaterThan(Date.now());
  const answers = [
    enRoute,
    await pageBy(shop),
    await shop.post('/tasks', shop.order({ id: task.id })).expect(201),
    await shop.patch(path, { ...enRoute.body, notes: 'Ring' }).expect(200),
    await attach(shop, task, somePdf()).expect(201),
    await shop.post('/actions', { actions: [tap(task, 'cancel')] }).expect(200),
  ];
  await act(driver, tap(task, 'arrive', van), tap(task, 'complete', van));
  answers.push(await shop.get(path).expect(200));
  expect(answers.at(-1).body).toMatchObject({
    state: 'completed',
    expectedAt: null,
    senderName: 'Florist',
    metadata: { order: { lines: [1, 2] } },
  });
  const proof = await readPdf(
    (await shop.get(`${path}/proof.pdf`).responseType('blob').expect(200)).body
  );
  expect(proof.text).toContain('Bouquet');

  for (const { text } of [...answers, proof])
    for (const secret of [
      'Private driver',
      '.04321',
      'paths',
      driver.id,
      admin.id,
    ])
      expect(text).not.toContain(secret);
  expect(
    (await readTask(admin, task)).history.slice(0, 2).map(entry => entry.via)
  ).toEqual([{ kind: 'key', name: 'Florist' }, null]);
});

test("it cannot set a driver, a lock or a client, nor reach another's task by its id", async ({
  server,
  firm,
  ana,
}) => {
  const [shop, rival] = [
    await addShop(server, firm),
    await addShop(server, firm),
  ];
  const own = await shop.addTask({ driverId: null, locked: false });
  for (const fields of [
    { driverId: ana.id },
    { locked: true },
    { clientId: randomUUID() },
  ]) {
    const { body } = await shop.post('/tasks', shop.order(fields)).expect(403);
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(fields));
    await shop
      .post('/tasks/pairs', { pickup: shop.order(), drop: shop.order(fields) })
      .expect(403);
    await shop.patch(`/tasks/${own.id}`, { version: 1, ...fields }).expect(403);
  }
  const secret = { type: 'pickup', title: 'Private' } as const;
  for (const { id } of [
    await rival.addTask(secret),
    await firm.addTask(secret),
  ]) {
    const answers = [
      await shop.get(`/tasks/${id}`).expect(404),
      await shop.post('/tasks', shop.order({ id })).expect(409),
      await shop
        .post('/tasks/pairs', {
          pickup: shop.order({ id }),
          drop: shop.order(),
        })
        .expect(409),
      await shop.post('/tasks', shop.order({ pickupId: id })).expect(422),
      await shop
        .patch(`/tasks/${own.id}`, { version: 1, pickupId: id })
        .expect(422),
    ];
    expect(answers.map(answer => answer.text).join()).not.toContain('Private');
    expect(await act(shop, tap({ id, version: 1 }, 'cancel'))).toEqual([
      'refused',
    ]);
  }
});

test('it can move or cancel a task that waits, but not rewrite one that is closed', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const shop = await addShop(server, firm);
  const date = addDays(firm.today(), 1);
  const assigned = async () =>
    editTask(admin, await shop.addTask(), { driverId: ana.id });
  const patch = async (task, fields) =>
    (
      await shop.patch(`/tasks/${task.id}`, {
        ...(await readTask(shop, task)),
        ...fields,
      })
    ).body.error?.code;

  const moved = await editTask(shop, await assigned(), { date });
  expect(moved).toMatchObject({ date, state: 'unassigned' });
  expect(
    await act(
      shop,
      tap(moved, 'fail', { reason: 'Shut' }),
      tap(moved, 'cancel')
    )
  ).toEqual(['refused', 'applied']);
  expect(await patch(moved, { lat: 53 })).toBe('task_closed');
  expect(await patch(moved, { metadata: { refunded: true } })).toBeUndefined();

  const started = await assigned();
  await act(ana, tap(started, 'start'));
  expect(await patch(started, { date })).toBe('task_started');

  const pickup = await shop.addTask({ type: 'pickup' });
  await firm.addTask({ pickupId: pickup.id });
  expect(await patch(pickup, { date })).toBe('task_paired');
  expect(await patch(pickup, { load: 9 })).toBe('task_paired');
});

test('it sees nothing of a client to whom the office links its task', async ({
  server,
  firm,
  admin,
}) => {
  const shop = await addShop(server, firm);
  const client = {
    id: randomUUID(),
    name: 'Private client',
    phone: '07700900123',
    email: 'private@example.com',
    notes: 'Private gate code',
    ...depot,
  };
  await admin.post('/clients', client).expect(201);
  const task = await editTask(admin, await shop.addTask(), {
    clientId: client.id,
  });
  expect(task.clientPhone).toBe(client.phone);
  const { text } = await shop.get(`/tasks/${task.id}`).expect(200);
  expect(text).not.toMatch(
    new RegExp(`private|${client.phone}|${client.id}`, 'i')
  );
});

test('each shop has references of its own, which a new key takes on with its tasks', async ({
  server,
  firm,
  admin,
}) => {
  const [shop, rival] = [
    await addShop(server, firm),
    await addShop(server, firm),
  ];
  const reference = '1001';
  const task = await shop.addTask({ reference });
  await rival.addTask({ reference });
  const { body: preview } = await admin
    .post('/imports/preview-pasted', {
      date: firm.today(),
      text: 'Reference,Title,Address,Latitude,Longitude\n1001,Box,2 Mill Lane,52.2,-1',
    })
    .expect(200);
  await admin.post('/imports', { rows: preview.rows }).expect(200);
  expect((await readTask(admin, preview.rows[0].task)).senderId).toBeNull();
  const ownSoftware = await addShop(server, firm, { scope: 'all' });
  await ownSoftware.post('/tasks', shop.order({ reference })).expect(422);

  await admin.delete(`/api-keys/${shop.key.id}`).expect(204);
  const { senderId } = shop.key;
  await admin.post('/api-keys', { name: 'Wider', senderId }).expect(422);
  const renewed = await addShop(server, firm, { senderId });
  expect(await readTask(renewed, task)).toMatchObject({ title: 'Bouquet' });
  await renewed.post('/tasks', shop.order({ reference })).expect(422);
});

test('a task or a pair needs no pin where its address is certain', async ({
  server,
  firm,
  admin,
}) => {
  const shop = await addShop(server, firm);
  await admin
    .post('/pins', { address: 'Old Barn', lat: 52.5, lng: -1.5 })
    .expect(200);
  const at = (address: string) =>
    shop.order({ address, lat: undefined, lng: undefined });

  const order = at('Old Barn');
  const { body: task } = await shop.post('/tasks', order).expect(201);
  expect(task).toMatchObject({ lat: 52.5, lng: -1.5 });
  expect((await shop.post('/tasks', order).expect(201)).body).toEqual(task);
  await shop.post('/tasks', at('Nowhere')).expect(422);
  await shop.post('/tasks', { ...at('Old Barn'), lat: 52 }).expect(422);

  const pickup = at('Old Barn');
  const refusal = await shop
    .post('/tasks/pairs', { pickup, drop: at('Nowhere') })
    .expect(422);
  expect(Object.keys(refusal.body.error.fields)).toEqual(['drop.address']);
  await shop.get(`/tasks/${pickup.id}`).expect(404);
  const { body: pair } = await shop
    .post('/tasks/pairs', { pickup, drop: shop.order() })
    .expect(201);
  expect(pair).toMatchObject({
    pickup: { lat: 52.5 },
    drop: { pickupId: pickup.id },
  });
});

test('a field that tasks do not have is refused by name, and a whole task can be sent back', async ({
  firm,
  admin,
}) => {
  const task = await readTask(admin, await firm.addTask());
  const { id, version } = task;
  const copy = () => ({ ...task, id: randomUUID() });
  const odd = { colour: 'red' };
  const faultsOf = async request =>
    (await request.expect(400)).body.error.fields;
  const unknown = 'Tasks have no such field';

  expect(
    await faultsOf(admin.post('/tasks', { ...copy(), ...odd, phone: '1' }))
  ).toEqual({ colour: unknown, phone: unknown });
  expect(
    await faultsOf(admin.patch(`/tasks/${id}`, { version, ...odd }))
  ).toEqual({ colour: unknown });
  expect(
    await faultsOf(
      admin.post('/tasks/pairs', {
        pickup: copy(),
        drop: { ...copy(), ...odd },
      })
    )
  ).toEqual({ 'drop.colour': unknown });
  expect(
    await faultsOf(
      admin.post('/moves', { edits: [{ id, version, fields: odd }] })
    )
  ).toEqual({ 'edits.0.fields.colour': unknown });
  for (const metadata of [
    [],
    { a: 'x'.repeat(4000) },
    { '\0': 1 },
    { a: [[[[[1]]]]] },
  ])
    expect(
      await faultsOf(admin.patch(`/tasks/${id}`, { version, metadata }))
    ).toHaveProperty('metadata');

  await admin.post('/tasks', copy()).expect(201);
  expect(
    (await admin.patch(`/tasks/${id}`, { ...task, title: 'Cake' }).expect(200))
      .body.title
  ).toBe('Cake');
});

test("the export gives one sender's jobs with their distances, and imports again unchanged", async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const [shop, rival] = [
    await addShop(server, firm),
    await addShop(server, firm, { name: 'Baker' }),
  ];
  await addShop(server, firm, { name: 'Idle' });
  await admin.patch(`/members/${ana.id}`, { startPlace: depot }).expect(200);
  await rival.addTask();
  await firm.addTask();
  const single = await shop.addTask({ title: 'Single', metadata: { po: 7 } });
  await editTask(admin, single, { driverId: ana.id });
  const { body: pair } = await shop
    .post('/tasks/pairs', {
      pickup: shop.order({ title: 'Pickup' }),
      drop: shop.order({ title: 'Drop', lat: 52.2 }),
    })
    .expect(201);
  await editTask(admin, pair.pickup, { driverId: ana.id });

  expect(
    (await admin.get('/senders')).body.senders.map(({ name }) => name)
  ).toEqual(['Baker', 'Florist']);
  const date = firm.today();
  const { text } = await admin
    .get('/exports/tasks')
    .query({ from: date, to: date, senderId: shop.key.senderId })
    .expect(200);
  const { Single, Pickup, Drop, ...others } = Object.fromEntries(
    parse(text, { columns: true, bom: true }).map(row => [row.Title, row])
  );
  expect(others).toEqual({});
  expect(Single).toMatchObject({
    'Sender (API key)': 'Florist',
    Metadata: '{"po":7}',
    'Distance method': 'Straight-line estimate from the depot',
  });
  const km = row => row['Road distance (km)'];
  expect(km(Pickup)).toBe('');
  expect(km(Single) * 1000).toBeGreaterThan(haversineM(depot, single) - 10);
  expect(km(Drop) / km(Single)).toBeCloseTo(2, 2);

  const { body: preview } = await admin
    .post('/imports/preview-pasted', { date, text })
    .expect(200);
  expect(preview.columns.slice(-6, -2).map(column => column.field)).toEqual([
    null,
    null,
    null,
    null,
  ]);
  expect(preview.rows.flatMap(row => row.changes)).toEqual([]);
});

test("its proof has neither a listed client's name nor the office's reasons", async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const shop = await addShop(server, firm);
  const { id: clientId } = await addClient(firm, { name: 'Private client' });
  const task = await editTask(admin, await shop.addTask(), {
    clientId,
    driverId: ana.id,
  });
  for (const type of ['complete', 'mistake'])
    await act(
      admin,
      tap(await readTask(admin, task), type, { reason: 'Private reason' })
    );
  const proof = await shop
    .get(`/tasks/${task.id}/proof.pdf`)
    .responseType('blob')
    .expect(200);
  const { text } = await readPdf(proof.body);
  expect(text).toContain('Completed by mistake');
  expect(text).not.toContain('Private');
});
