// Finding a task on any day, however its details are spelt.
import { randomUUID } from 'node:crypto';
import {
  addDays,
  labelCodeOf,
  parcelsOf,
  replacementIdOf,
} from '@vanward/shared';
import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { addClient } from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { makeFirm } from '../../../../../../test/support/firm';
import { addShop } from '../../../../../../test/support/shop';
import {
  act,
  editTask,
  readTask,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';
import { searchEntries } from '../../../db/schema';

const test = testWithFirm();

const find = async (caller, q: string, limit?: number) =>
  (await caller.get('/tasks').query({ q, limit }).expect(200)).body.tasks;
const titles = async (caller, q: string) =>
  (await find(caller, q)).map(task => task.title);
const ids = async (caller, q: string, limit?: number) =>
  (await find(caller, q, limit)).map(task => task.id);

test('each detail finds it, in any spelling and from its first letters', async ({
  server,
  firm,
  admin,
}) => {
  const task = await firm.addTask({
    title: 'Cake',
    date: addDays(firm.today(), -400),
    clientName: 'Zoë O’Brien-Müller 王小明',
    address: '12a Große Straße, Łódź SW1A 1AA',
    reference: 'ORD-004321',
    items: [
      { id: randomUUID(), name: 'Tier', quantity: 1, barcode: '0012345678905' },
      { id: randomUUID(), name: 'Stand', quantity: 1 },
    ],
  });
  await firm.addTask();
  const label = labelCodeOf(task, parcelsOf(task)[1]);
  const typed = `z|ZOE|zoe\u0308|obrien|o'brien|brien|müller|muller|mueller|Mme Müller|Frau Dr. Müller|mül ca|小明|12 grosse strasse|lodz|sw1a1aa|SW1A 1|ord-004321|ord004321|ORD 0043|#4321|012345678905|00123 45678|${label}`;
  for (const q of typed.split('|'))
    expect.soft(await titles(admin, q), q).toEqual(['Cake']);
  for (const q of ['', '%', '_', '\\', "';--", 'cakes', 'cake parcel'])
    expect.soft(await titles(admin, q), q).toEqual([]);
  expect(
    await titles((await makeFirm(server, { drivers: 0 })).admin, 'cake')
  ).toEqual([]);
});

test('every spelling of a phone number finds every other, and no other number', async ({
  firm,
  admin,
}) => {
  const numbers = [
    [
      '07700 900123',
      '+44 7700 900123',
      '0044 (0)7700-900123',
      '+44 (0)7700900123',
    ],
    ['(212) 555-0187', '+1 212 555 0187', '1.212.555.0187'],
    ['+1 312 555 0187'],
    ['234 56 78', '+423 234 56 78'],
    ['06 6982 1144', '+39 06 6982 1144'],
    ['030/901820', '+49 30 901820'],
  ];
  for (const clientPhone of numbers.flat()) await firm.addTask({ clientPhone });
  const phones = async (q: string) =>
    (await find(admin, q)).map(task => task.clientPhone).sort();
  for (const spellings of numbers)
    for (const q of spellings)
      expect.soft(await phones(q), q).toEqual(spellings.toSorted());
  for (const q of [
    '0123',
    '00123',
    '900 123',
    '07700 9',
    '+44 7700 90',
    '447700900123',
  ])
    expect.soft(await phones(q), q).toEqual(numbers[0].toSorted());

  await firm.addTask({
    title: 'Two',
    clientPhone: '0161 496 0000 or 07911 654987',
  });
  expect(await titles(admin, '+447911654987')).toEqual(['Two']);
});

test('a whole reference comes first, then whole words, then their starts', async ({
  firm,
  admin,
}) => {
  const daysAgo = (days: number) => addDays(firm.today(), -days);
  await firm.addTask({ title: 'Leeds' });
  await firm.addTask({ title: 'Lee', date: daysAgo(3) });
  await firm.addTask({ title: 'Coded', reference: 'lee', date: daysAgo(90) });
  expect(await titles(admin, 'lee')).toEqual(['Coded', 'Lee', 'Leeds']);
});

test('equal matches come nearest to today first, whatever the limit', async ({
  firm,
  admin,
}) => {
  const dates = [0, 1, -1, 2, -4, 5, 28, -28, -29, 300, -900].map(days =>
    addDays(firm.today(), days)
  );
  for (const date of dates.toSorted()) await firm.addTask({ date });
  for (let limit = 1; limit <= dates.length; limit++)
    expect((await find(admin, 'par', limit)).map(task => task.date)).toEqual(
      dates.slice(0, limit)
    );
});

test('a mistake comes after what replaced it, whatever the day and the limit', async ({
  firm,
  admin,
  ana,
  ago,
}) => {
  const replace = async task => {
    await act(
      ana,
      ...wholeStop(task, ago),
      tap(task, 'mistake', { reason: 'Wrong stop' })
    );
    return readTask(admin, { id: replacementIdOf(task.id) });
  };
  const first = await firm.addTask({ driverId: ana.id });
  const second = await replace(first);
  const third = await replace(second);
  const latestFirst = [third.id, second.id, first.id];
  expect(await ids(admin, 'parcel')).toEqual(latestFirst);

  await editTask(admin, third, { date: addDays(firm.today(), 9) });
  for (const limit of [1, 2, 3])
    expect(await ids(admin, 'parcel', limit)).toEqual(
      latestFirst.slice(0, limit)
    );
});

test('of two tries on one day, the later comes first', async ({
  firm,
  admin,
  ana,
}) => {
  const [id, nextId] = [randomUUID(), randomUUID()].sort();
  const task = await firm.addTask({ id, driverId: ana.id });
  await act(admin, tap(task, 'fail', { reason: 'Shut' }));
  await admin.post(`/tasks/${id}/retry`, { id: nextId, date: task.date });
  expect(await ids(admin, 'parcel')).toEqual([nextId, id]);
});

test('an edit is found at once, and steps and assignments write no entry', async ({
  server,
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ title: 'Sofa' });
  await editTask(admin, task, { title: 'Piano' });
  expect(await titles(admin, 'sofa')).toEqual([]);
  const rowVersion = () =>
    server.context.db
      .select({ xmin: sql`xmin` })
      .from(searchEntries)
      .where(eq(searchEntries.taskId, task.id));
  const written = await rowVersion();
  const times = async () =>
    (await admin.post('/expected-times', { taskIds: [task.id] }).expect(200))
      .body.times;
  const assigned = await editTask(admin, task, { driverId: ana.id });
  expect(await times()).toEqual([
    { taskId: task.id, expectedAt: expect.any(String), late: false },
  ]);
  await act(ana, ...wholeStop(assigned, ago));
  expect(await rowVersion()).toEqual(written);
  expect(await find(admin, 'piano')).toMatchObject([{ state: 'completed' }]);
  expect(await times()).toEqual([]);
});

test('an erased client is no longer found, or kept', async ({
  server,
  firm,
  admin,
}) => {
  const client = await addClient(firm, { phone: '07700 900456' });
  const task = await firm.addTask({
    title: client.name,
    clientId: client.id,
    reference: 'R7',
  });
  expect(await titles(admin, '900456')).toEqual([client.name]);
  await admin.delete(`/clients/${client.id}`).expect(204);
  for (const q of ['muller', '900456', 'test street'])
    expect(await titles(admin, q)).toEqual([]);
  expect(await titles(admin, 'r7')).toEqual(['Erased client']);
  const [entry] = await server.context.db
    .select()
    .from(searchEntries)
    .where(eq(searchEntries.taskId, task.id));
  expect(entry.words).not.toMatch(/ller|900456/);
});

test('a shop finds only its own tasks, and only by what it may see', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const shop = await addShop(server, firm);
  const rival = await addShop(server, firm, { name: 'Rival' });
  const own = await shop.addTask({ date: addDays(firm.today(), 9) });
  await rival.addTask();
  await firm.addTask({ title: 'Bouquet' });
  const client = await addClient(firm, { phone: '07700 900456' });
  await editTask(admin, own, { driverId: ana.id, clientId: client.id });

  const found = await find(shop, 'bouquet', 1);
  expect(found).toMatchObject([{ id: own.id }]);
  expect(found[0]).not.toHaveProperty('driverId');
  for (const q of ['muller', '900456']) {
    expect(await titles(admin, q)).toEqual(['Bouquet']);
    expect(await titles(shop, q)).toEqual([]);
  }
  await ana.get('/tasks').query({ q: 'bouquet' }).expect(403);
});
