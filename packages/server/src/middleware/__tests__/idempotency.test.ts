import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../test/support/eachFirm';
import { readTask } from '../../../../../test/support/work';
import { idempotentWrites } from '../../db/schema';
import { sweepIdempotentWrites, writeOnce } from '../../services/idempotency';

const test = testWithFirm();
const edit = (person, { id, version }, key: string, title = 'Crate') =>
  person.patch(`/tasks/${id}`, { version, title }).set('Idempotency-Key', key);

async function isStoredWithAnswer({ context }, taskId: string) {
  const { rowCount } = await context.db.$client.query(
    'select from tasks join idempotent_writes kept on kept.xmin = tasks.xmin where tasks.id = $1',
    [taskId]
  );
  return rowCount === 1;
}

test('an edit sent five times at once is made once, and a later repeat gets its answer', async ({
  firm,
  admin,
}) => {
  const task = await firm.addTask();
  const key = randomUUID();
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => edit(admin, task, key))
  );
  for (const { body } of answers)
    expect(body).toMatchObject({ title: 'Crate', version: 2 });

  await edit(admin, { ...task, version: 2 }, randomUUID(), 'Box').expect(200);
  const { body } = await edit(admin, task, key).expect(200);
  expect(body).toMatchObject({ title: 'Crate', version: 2 });
  expect(await readTask(admin, task)).toMatchObject({
    title: 'Box',
    version: 3,
  });
});

test('an edit and its answer are stored by one transaction', async ({
  server,
  firm,
  admin,
}) => {
  const task = await firm.addTask();
  await edit(admin, task, 'key').expect(200);
  expect(await isStoredWithAnswer(server, task.id)).toBe(true);
});

test('a new task is stored with its answer, which a repeat gets after the task has moved', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const { title, type, address, lat, lng, date } = await firm.addTask();
  const [id, driverId] = [randomUUID(), ana.id];
  const create = () =>
    admin
      .post('/tasks', { id, title, type, address, lat, lng, date, driverId })
      .set('Idempotency-Key', 'key');
  const { body } = await create().expect(201);
  expect(await isStoredWithAnswer(server, id)).toBe(true);
  await admin.patch(`/tasks/${id}`, { version: 1, driverId: null }).expect(200);
  await create().expect(201, { ...body, driverId, routeIndex: 0 });
});

test('a late repeat that nothing would refuse changes nothing', async ({
  admin,
}) => {
  const id = randomUUID();
  await admin
    .post('/clients', {
      id,
      name: 'Bakery',
      address: '1 Mill Lane',
      lat: 52,
      lng: -1,
    })
    .expect(201);
  const rename = (name: string) =>
    admin.patch(`/clients/${id}`, { name }).set('Idempotency-Key', name);
  const { body } = await rename('Mill').expect(200);
  await rename('Granary').expect(200);
  await rename('Mill').expect(200, body);
  expect((await admin.get(`/clients/${id}`)).text).toContain(
    '"name":"Granary"'
  );
});

test('a key answers neither another caller nor another request', async ({
  firm,
  admin,
}) => {
  const task = await firm.addTask();
  await edit(admin, task, 'key').expect(200);
  await edit(await firm.addMember('dispatcher'), task, 'key').expect(409);
  await edit(admin, task, 'key', 'Box').expect(409);
});

test('a refused write stays refused when a late copy of it would succeed', async ({
  firm,
  admin,
}) => {
  const task = await firm.addTask();
  const early = () => edit(admin, { ...task, version: 2 }, 'early', 'Box');
  const { body } = await early().expect(409);
  await edit(admin, task, 'other').expect(200);
  await early().expect(409, body);
});

test('a new API key is given again, is unreadable in the database, and is swept after a day', async ({
  server,
  admin,
}) => {
  const create = () =>
    admin.post('/api-keys', { name: 'Shop' }).set('Idempotency-Key', 'key');
  const { body, status } = await create();
  await create().expect(status, body);

  const stored = () => server.context.db.select().from(idempotentWrites);
  const decoded = (await stored()).flatMap(({ outcome }) =>
    outcome.split('.').map(part => Buffer.from(part, 'base64').toString())
  );
  expect(decoded.join()).not.toContain(body.secret);
  server.clock.set(Date.now() + DAY_MS + MINUTE_MS);
  await sweepIdempotentWrites(server.context);
  expect(await stored()).toEqual([]);
});

test('a write that hit a fault, or died with its process, gets another try', async ({
  server,
}) => {
  const once = writeOnce.bind(null, server.context, randomBytes(32));
  await expect(once(() => Promise.reject(new Error('Down')))).rejects.toThrow();
  await new Promise(begun => void once(() => new Promise(() => begun(true))));
  await expect(once(() => 'made')).rejects.toMatchObject({
    code: 'in_progress',
  });
  server.clock.set(Date.now() + 3 * MINUTE_MS);
  expect(await once(() => 'made')).toBe('made');
});
