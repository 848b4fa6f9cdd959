// The client list through the API.
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  addClient,
  addOrder,
  CAFE,
} from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import {
  act,
  poll,
  readTask,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';

const test = testWithFirm();
const HOURS = { 1: [{ start: '08:00', end: '12:00' }] };
const MOVED = { address: '9 Quay Road', lat: 52.2, lng: -1.2 };

const taskFor = (firm, { id: clientId }, fields = {}) =>
  firm.addTask({
    clientId,
    address: undefined,
    lat: undefined,
    lng: undefined,
    ...fields,
  });
const namesIn = async (admin, path) =>
  (await admin.get(encodeURI(path)).expect(200)).body.clients.map(
    client => client.name
  );

test('open screens hear of the first client, and of the last one erased', async ({
  firm,
  admin,
}) => {
  const empty = await poll(admin);
  expect(empty.organisation.hasClients).toBe(false);
  const client = await addClient(firm);
  const listed = await poll(admin, { cursor: empty.cursor });
  expect(listed.organisation.hasClients).toBe(true);
  await admin.delete(`/clients/${client.id}`).expect(204);
  const erased = await poll(admin, { cursor: listed.cursor });
  expect(erased.organisation.hasClients).toBe(false);
});

test('a task that names a client takes their details, but another address never takes their pin', async ({
  firm,
  admin,
}) => {
  const client = await addClient(firm, {
    phone: '0123',
    durationMin: 12,
    openingHours: HOURS,
  });
  expect(await taskFor(firm, client)).toMatchObject({
    address: CAFE.address,
    lat: CAFE.lat,
    clientName: CAFE.name,
    clientPhone: '0123',
    durationMin: 12,
    notes: '',
    openingHours: { week: HOURS },
  });
  const draft = {
    id: randomUUID(),
    title: 'Box',
    type: 'delivery',
    date: firm.today(),
  };
  await admin
    .post('/tasks', { ...draft, clientId: client.id, address: 'Elsewhere' })
    .expect(422);
  await admin.post('/tasks', { ...draft, clientId: randomUUID() }).expect(422);
});

test('numbers count on from the highest, are unique, and are not given twice', async ({
  firm,
  admin,
}) => {
  await addClient(firm, { number: '41' });
  await addClient(firm, { number: 'K-7' });
  const next = await addClient(firm);
  expect(next.number).toBe('42');
  await admin.patch(`/clients/${next.id}`, { number: 'k-7' }).expect(422);
  await admin.delete(`/clients/${next.id}`).expect(204);
  expect((await addClient(firm)).number).toBe('43');
});

test('clients are found by name in any spelling, number, street or phone', async ({
  firm,
  admin,
}) => {
  await addClient(firm, { number: 'K-17', phone: '+44 7700 900123' });
  await addClient(firm, { name: 'Old Café', ...MOVED });
  for (const q of ['muller', 'MUELLER', 'k17', 'market st', '07700 900 123'])
    expect(await namesIn(admin, `/clients?q=${q}`)).toEqual([CAFE.name]);
  expect(await namesIn(admin, '/client-suggestions?q=cafe')).toEqual([
    CAFE.name,
    'Old Café',
  ]);
  expect(await namesIn(admin, '/client-suggestions?q=%')).toEqual([]);
});

test('an edit reaches unstarted tasks, except in fields changed by hand', async ({
  firm,
  admin,
  ana,
}) => {
  const client = await addClient(firm, { phone: '111' });
  const plain = await taskFor(firm, client, {
    title: CAFE.name,
    driverId: ana.id,
  });
  const byHand = await taskFor(firm, client, {
    clientPhone: '999',
    address: 'Their yard',
    lat: 53,
    lng: -2,
  });
  const started = await taskFor(firm, client, { driverId: ana.id });
  await act(ana, tap(started, 'start'));

  await admin
    .patch(`/clients/${client.id}`, {
      ...MOVED,
      name: 'Quay Café',
      phone: '222',
      openingHours: HOURS,
    })
    .expect(200);
  expect(await readTask(admin, plain)).toMatchObject({
    ...MOVED,
    title: 'Quay Café',
    clientPhone: '222',
    openingHours: { week: HOURS },
  });
  expect(await readTask(admin, byHand)).toMatchObject({
    address: 'Their yard',
    lat: 53,
    clientName: 'Quay Café',
    clientPhone: '999',
  });
  expect(await readTask(admin, started)).toMatchObject({
    address: CAFE.address,
    clientPhone: '111',
  });
});

test("the standing note reaches the task's driver, and nobody outside the firm", async ({
  server,
  firm,
  admin,
  ana,
  ben,
}) => {
  const client = await addClient(firm, { notes: 'Gate 4711' });
  const task = await taskFor(firm, client, { driverId: ana.id });
  const { tasks, cursor } = await poll(ana);
  expect(tasks[0].standingNote).toBe('Gate 4711');
  await admin
    .patch(`/clients/${client.id}`, { notes: 'Gate 0815' })
    .expect(200);
  expect((await poll(ana, { cursor })).tasks[0].standingNote).toBe('Gate 0815');

  const { body: link } = await admin.post(`/tasks/${task.id}/tracking-link`);
  const page = await server.nobody.get(`/tracking/${link.token}`).expect(200);
  expect(
    JSON.stringify([page.body, await poll(ben), await readTask(admin, task)])
  ).not.toContain('Gate');
});

test('a task is saved as a client once, with its visit', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({
    clientName: 'Mrs Patel',
    driverId: ana.id,
  });
  const again = await firm.addTask({ clientName: 'mrs patel' });
  await act(ana, ...wholeStop(task, ago));
  const { body: client } = await admin
    .post(`/tasks/${task.id}/client`)
    .expect(200);
  expect((await admin.post(`/tasks/${again.id}/client`)).body.id).toBe(
    client.id
  );
  expect((await admin.get(`/clients/${client.id}/visits`)).body).toMatchObject({
    total: 1,
    visits: [{ state: 'completed', driverName: 'Ana' }],
  });
  expect((await admin.get(`/clients/${client.id}`)).body).toMatchObject({
    recentDriverId: ana.id,
    openTaskCount: 1,
  });
});

test("a merge moves a duplicate's work and keeps both notes", async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const kept = await addClient(firm, { notes: 'Ring twice' });
  const duplicate = await addClient(firm, {
    name: 'Cafe Mueller',
    phone: '0123',
    notes: 'Gate 4711',
  });
  await addClient(firm, MOVED);
  const done = await taskFor(firm, duplicate, { driverId: ana.id });
  await act(ana, ...wholeStop(done, ago));
  await addOrder(firm, { clientId: duplicate.id, weekdays: [3] });
  expect(await namesIn(admin, '/clients?show=duplicates')).toEqual([
    'Cafe Mueller',
    CAFE.name,
  ]);

  await admin
    .post(`/clients/${kept.id}/merge`, { duplicateId: duplicate.id })
    .expect(200);
  const { body: merged } = await admin.get(`/clients/${kept.id}`);
  expect(merged).toMatchObject({
    phone: '0123',
    notes: 'Ring twice\nGate 4711',
    formerNumbers: [duplicate.number],
    lookalikes: [],
  });
  expect(merged.standingOrders).toHaveLength(1);
  expect(new Set(merged.openTasks.map(task => task.clientName))).toEqual(
    new Set([CAFE.name])
  );
  expect(await readTask(admin, done)).toMatchObject({
    clientId: kept.id,
    clientName: 'Cafe Mueller',
    visits: [{ clientId: kept.id }],
  });
  expect(await namesIn(admin, '/clients?show=repeating')).toEqual([CAFE.name]);
});

test('among many names that start so, the client with that number is still suggested first', async ({
  firm,
  admin,
}) => {
  for (const letter of 'FEDCBA')
    await addClient(firm, { name: `Hôtel ${letter}` });
  await addClient(firm, { name: 'Zoo', number: 'HO' });
  const { body } = await admin.get('/client-suggestions?q=ho').expect(200);
  expect(body.clients.map(({ name }) => name)).toEqual([
    'Zoo',
    'Hôtel A',
    'Hôtel B',
    'Hôtel C',
    'Hôtel D',
  ]);
});
