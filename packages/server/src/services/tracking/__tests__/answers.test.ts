import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { drawPicture } from '../../../../../../test/support/pictures';
import {
  act,
  poll,
  readTask,
  wholeStop,
} from '../../../../../../test/support/work';
import { deliver } from '../../../../../../test/system/support/scene';
import { ratings } from '../../../db/schema';
import { sweepOrphanedFiles } from '../../files/sweep';

const test = testWithFirm();

const pageOf = async (admin, { id }) =>
  `/tracking/${(await admin.post(`/tasks/${id}/tracking-link`)).body.token}`;

test("a client's note reaches the driver, and an edit that was open meanwhile loses nothing", async ({
  server,
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const page = await pageOf(admin, task);
  const { cursor } = await poll(ana);
  await server.nobody.put(`${page}/note`, { note: ' Side gate ' }).expect(204);
  expect((await poll(ana, { cursor })).tasks[0].clientNote).toBe('Side gate');

  await admin
    .patch(`/tasks/${task.id}`, { version: task.version, notes: 'Fragile' })
    .expect(200);
  const saved = await readTask(admin, task);
  expect(saved).toMatchObject({ notes: 'Fragile', clientNote: 'Side gate' });
  expect(saved.history[1]).toMatchObject({
    via: { kind: 'client' },
    changes: { clientNote: { to: 'Side gate' } },
  });

  await server.nobody.put(`${page}/rating`, { stars: 5 }).expect(409);
  await act(ana, ...wholeStop(task, ago));
  await server.nobody.put(`${page}/note`, { note: 'Too late' }).expect(409);
});

test('a poor rating is in Attention on later days too, until it is dismissed or raised', async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const task = await deliver(server, firm, ana);
  const page = await pageOf(admin, task);
  const rate = (stars: number) =>
    server.nobody.put(`${page}/rating`, { stars, comment: 'Cold' }).expect(204);
  const listed = async () =>
    (await admin.get('/attention/poor-ratings')).body.tasks.length;
  server.clock.advance(DAY_MS);
  await rate(2);
  expect(await listed()).toBe(1);
  expect((await readTask(admin, task)).rating).toMatchObject({
    stars: 2,
    comment: 'Cold',
  });

  await admin
    .put(`/tasks/${task.id}/review`, { version: task.version, reviewed: true })
    .expect(200);
  await rate(2);
  expect(await listed()).toBe(0);
  await rate(1);
  expect(await listed()).toBe(1);
  await rate(4);
  expect(await listed()).toBe(0);
  expect(await server.context.db.select().from(ratings)).toMatchObject([
    {
      taskId: task.id,
      visitNumber: 1,
      driverId: ana.id,
      date: task.date,
      stars: 4,
    },
  ]);
  server.clock.set(Date.now());
  expect((await readTask(ana, task)).rating).toBeNull();
});

test('items and photos show only if the firm allows it, and notes, money, signatures and documents never', async ({
  server,
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const task = await deliver(server, firm, ana);
  const page = await pageOf(admin, task);
  const keyOf = (kind: string) =>
    task.proofs.find(proof => proof.kind === kind).storageKey;
  const fetchFile = (key: string, from = page) =>
    server.nobody.get(`${from}/files/${key}`);
  expect((await server.nobody.get(page)).body.proof).toBeNull();
  await fetchFile(keyOf('photo')).expect(404);

  await admin.patch('/organisation', { showProofToClients: true });
  expect((await server.nobody.get(page)).body.proof.photoKeys).toEqual([
    keyOf('photo'),
  ]);
  await fetchFile(keyOf('photo')).expect(200);
  await fetchFile(keyOf('signature')).expect(404);
  await fetchFile(task.documents[0].storageKey).expect(404);

  const item = { id: randomUUID(), name: 'Rye', quantity: 3 };
  const order = await firm.addTask({
    driverId: ben.id,
    items: [item],
    amountDue: 98765,
    notes: 'Secret',
  });
  const steps = wholeStop(order, ago);
  steps.at(-1).outcome = { amountCollected: 98765, note: 'Secret' };
  await act(ben, ...steps);
  const otherPage = await pageOf(admin, order);
  const { body, text } = await server.nobody.get(otherPage);
  expect(body.proof).toEqual({
    items: ['3 × Rye'],
    takenBack: [],
    photoKeys: [],
  });
  expect(text).not.toMatch(/Secret|987\.?65/);
  await fetchFile(keyOf('photo'), otherPage).expect(404);
});

test("the firm's logo and phone are on the page, and the logo outlasts the sweep", async ({
  server,
  firm,
  admin,
}) => {
  const upload = (bytes: Buffer) =>
    admin.post('/organisation/logo').attach('file', bytes, 'logo.png');
  await upload(Buffer.from('<svg/>')).expect(415);
  const { logoStorageKey } = (await upload(await drawPicture(0)).expect(200))
    .body;
  await admin.patch('/organisation', { phone: '020 7946 0000' });
  const page = await pageOf(admin, await firm.addTask());
  server.clock.advance(1.5 * DAY_MS);
  await sweepOrphanedFiles(server.context);
  expect((await server.nobody.get(page)).body).toMatchObject({
    logoStorageKey,
    organisationPhone: '020 7946 0000',
  });
  await server.nobody.get(`${page}/files/${logoStorageKey}`).expect(200);
  await admin.delete('/organisation/logo').expect(200);
  await server.nobody.get(`${page}/files/${logoStorageKey}`).expect(404);
});
