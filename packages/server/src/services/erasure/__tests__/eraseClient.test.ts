// Erasing a client, checked against every row of every table.
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import {
  addClient,
  addOrder,
  comingTasks,
} from '../../../../../../test/support/clients';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { openReceiver } from '../../../../../../test/support/receiver';
import {
  act,
  editTask,
  readTask,
  tap,
} from '../../../../../../test/support/work';
import { attach, somePdf } from '../../../../../../test/system/support/files';
import { completeWithProof } from '../../../../../../test/system/support/scene';

const test = testWithFirm();
const PLACE = { address: '7 Quillon Row', lat: 52.31337, lng: -1.31337 };
const PERSON = {
  name: 'Zoë Private',
  phone: '07700900777',
  email: 'zprivate@example.com',
};
const TRACE = /Private|Quillon|07700900777|\.31337/i;

async function tablesWithTraces({ context }) {
  const query = async text => (await context.db.$client.query(text)).rows;
  const found: string[] = [];
  for (const { name } of await query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')`
  ))
    if (TRACE.test(JSON.stringify(await query(`select * from ${name}`))))
      found.push(name);
  return found;
}

test('nothing is left of an erased client but the figures of their visits', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  await admin.patch('/organisation', { mailTrackingLinks: true }).expect(200);
  const receiver = await openReceiver();
  onTestFinished(receiver.close);
  await admin.post('/webhooks', { url: receiver.url }).expect(201);
  const earlier = await firm.addTask({ ...PLACE, clientName: PERSON.name });
  const client = await addClient(firm, {
    ...PERSON,
    ...PLACE,
    notes: 'Private gate',
  });
  const lodging = { ...PLACE, address: '9 Quillon Yard' };
  await admin.post('/pins', lodging).expect(200);
  for (const place of [lodging, PLACE])
    await admin.patch(`/clients/${client.id}`, place).expect(200);
  const other = await addClient(firm);
  const details = {
    ...PLACE,
    clientId: client.id,
    title: 'For Ms Private',
    notes: 'Private lift',
  };
  const done = await firm.addTask({ ...details, driverId: ana.id });
  await attach(admin, done, somePdf()).expect(201);
  await completeWithProof(
    server,
    ana,
    await editTask(admin, done, { clientName: 'Z. Private' })
  );
  const mistaken = await firm.addTask({ ...PLACE, clientId: client.id });
  await editTask(admin, mistaken, { clientId: other.id });
  await addOrder(firm, {
    clientId: client.id,
    weekdays: [2, 5],
    title: 'Private pills',
  });
  await admin.post('/pins', PLACE).expect(200);
  const pickup = await firm.addTask({ title: details.title, type: 'pickup' });
  await firm.addTask({ ...details, pickupId: pickup.id });
  const rated = await firm.addTask({
    ...details,
    driverId: ana.id,
    metadata: { buyer: PERSON.name },
  });
  const page = `/tracking/${(await admin.post(`/tasks/${rated.id}/tracking-link`)).body.token}`;
  await server.nobody
    .put(`${page}/note`, { note: 'Private porch' })
    .expect(204);
  await act(
    ana,
    tap(rated, 'start'),
    tap(rated, 'arrive'),
    tap(rated, 'complete', { outcome: { note: 'Mr Private took it' } })
  );
  await server.nobody
    .put(`${page}/rating`, { stars: 2, comment: 'Regards, Z. Private' })
    .expect(204);
  await act(ana, tap(rated, 'mistake', { reason: 'Not Ms Private’s' }));
  const draft = {
    ...details,
    id: randomUUID(),
    type: 'delivery',
    date: firm.today(),
  };
  const send = () =>
    admin.post('/tasks', draft).set('Idempotency-Key', draft.id);
  await send().expect(201);
  await admin
    .post('/imports', { rows: [{ task: { ...draft, title: 'Renamed' } }] })
    .expect(200);
  const { signatureKey, metrics } = await readTask(admin, done);
  expect((await tablesWithTraces(server)).length).toBeGreaterThan(5);

  await admin.delete(`/clients/${client.id}`).expect(204);
  expect(await tablesWithTraces(server)).toEqual([]);
  expect(await readTask(admin, done)).toMatchObject({
    state: 'completed',
    metrics,
    proofs: [],
    documents: [],
  });
  await admin.get(`/files/${signatureKey}`).expect(404);
  await admin.get(`/tasks/${done.id}/proof.pdf`).expect(200);
  await send().expect(410);
  expect((await readTask(admin, earlier)).state).toBe('cancelled');
  expect((await comingTasks(firm)).map(task => task.id).sort()).toEqual(
    [done.id, mistaken.id, rated.id].sort()
  );
});

test('a client is not erased while a driver is on the way to them', async ({
  firm,
  admin,
  ana,
}) => {
  const client = await addClient(firm);
  await act(
    ana,
    tap(await firm.addTask({ clientId: client.id, driverId: ana.id }), 'start')
  );
  await admin.delete(`/clients/${client.id}`).expect(409);
  await admin.get(`/clients/${client.id}`).expect(200);
});
