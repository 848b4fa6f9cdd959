// Webhooks, against receivers that each test opens on this computer.
import { HOUR_MS, DAY_MS } from '@vanward/shared';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import type { Person } from '../../../../../../test/support/firm';
import { addTasks } from '../../../../../../test/support/planning';
import { openReceiver } from '../../../../../../test/support/receiver';
import { addShop } from '../../../../../../test/support/shop';
import {
  act,
  editTask,
  tap,
  wholeStop,
} from '../../../../../../test/support/work';
import { sweepOldDeliveries } from '../log';
import { claimDeliveries } from '../tries';

const test = testWithFirm();
const PHONE = '07700900123';

async function listen(
  admin: Person,
  answer?: Parameters<typeof openReceiver>[0],
  keyId?: string
) {
  const receiver = await openReceiver(answer);
  const { body } = await admin
    .post('/webhooks', { url: `${receiver.url}/hook`, keyId })
    .expect(201);
  const path = `/webhooks/${body.id}`;
  onTestFinished(async () => {
    await admin.delete(path);
    receiver.close();
  });
  return Object.assign(receiver, {
    path,
    id: body.id,
    secret: body.secret,
    types: () => receiver.calls.map(call => call.type),
    log: async (query = '') =>
      (await admin.get(`${path}/deliveries${query}`).expect(200)).body
        .deliveries,
    shown: async () =>
      (await admin.get('/webhooks')).body.webhooks.find(
        ({ id }) => id === body.id
      ),
  });
}

test('each change of a task is delivered once, signed, in order and without the phone number', async ({
  firm,
  admin,
  ana,
  ben,
  ago,
}) => {
  const hook = await listen(admin);
  const { id } = await firm.addTask({
    clientPhone: PHONE,
    metadata: { order: 7 },
  });
  await admin.patch(`/tasks/${id}`, { version: 9, title: 'Stale' }).expect(409);
  await editTask(admin, { id }, { title: 'Cake', clientPhone: `${PHONE}4` });
  await editTask(admin, { id }, { driverId: ben.id });
  await editTask(admin, { id }, { driverId: null });
  const task = await editTask(admin, { id }, { driverId: ana.id });
  await act(
    ana,
    tap(task, 'start', { at: ago(50) }),
    tap(task, 'put_back', { at: ago(40) }),
    ...wholeStop(task, ago)
  );

  await expect.poll(hook.types).toContain('task.completed');
  expect(hook.calls.map(({ type, data }) => `${type} ${data.state}`)).toEqual([
    'task.created unassigned',
    'task.updated unassigned',
    'task.assigned assigned',
    'task.unassigned unassigned',
    'task.assigned assigned',
    'task.started en_route',
    'task.put_back assigned',
    'task.started en_route',
    'task.arrived arrived',
    'task.loading loading',
    'task.completed completed',
  ]);
  expect(hook.calls.map(call => call.data.version)).toEqual(
    hook.calls.map((_, index) => index + 1)
  );
  expect(hook.calls[0].data).toMatchObject({
    title: 'Parcel',
    metadata: { order: 7 },
  });
  for (const { text, headers } of hook.calls) {
    expect(new Webhook(hook.secret).verify(text, headers)).toEqual({
      type: expect.any(String),
      timestamp: expect.any(String),
      data: expect.objectContaining({ id }),
    });
    expect(text).not.toContain(PHONE);
  }
  expect(JSON.stringify([await hook.log(), await hook.shown()])).not.toMatch(
    /whsec_|07700/
  );
});

test("a shop's webhook carries only what its key may read, and ends with the key", async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const [shop, rival] = [
    await addShop(server, firm),
    await addShop(server, firm),
  ];
  const hook = await listen(admin, undefined, shop.key.id);
  await firm.addTask();
  await rival.addTask();
  const task = await shop.addTask({ clientPhone: PHONE });
  await editTask(admin, task, { driverId: ana.id });
  await editTask(admin, task, { locked: true });
  await editTask(admin, task, { title: 'Roses' });

  await expect.poll(() => hook.calls.at(-1)?.data.title).toBe('Roses');
  expect(hook.types()).toEqual([
    'task.created',
    'task.assigned',
    'task.updated',
  ]);
  expect((await shop.get(`/tasks/${task.id}`)).body).toMatchObject(
    hook.calls[2].data
  );
  expect(hook.calls[2].text).not.toContain(PHONE);

  await admin.delete(`/api-keys/${shop.key.id}`).expect(204);
  expect(await hook.shown()).toBeUndefined();
});

test('a dead receiver is tried for a day, then paused with a mail, and resuming sends all that it missed', async ({
  server,
  firm,
  admin,
}) => {
  const hook = await listen(admin, () => 500);
  const startedAt = server.clock.now().getTime();
  const first = await firm.addTask();
  const delays = [];
  for (let tries = 1; ; tries++) {
    await expect
      .poll(hook.log, { interval: 10 })
      .toMatchObject([{ tries, status: 500, fault: 'refused' }]);
    const [{ dueAt, triedAt }] = await hook.log();
    if (!dueAt) break;
    delays.push(Date.parse(dueAt) - Date.parse(triedAt));
    server.clock.set(dueAt);
    server.context.changes.emit('deliveries', {
      id: hook.id,
      orgId: first.orgId,
    });
  }
  expect(delays[0]).toBeLessThan(120_000);
  expect(Math.floor((server.clock.now().getTime() - startedAt) / HOUR_MS)).toBe(
    24
  );
  expect(new Set(hook.calls.map(call => call.headers['webhook-id'])).size).toBe(
    1
  );
  await expect
    .poll(() =>
      server.mailbox.mails
        .filter(mail => mail.to === admin.email)
        .map(mail => mail.subject)
    )
    .toEqual([
      'The webhook to 127.0.0.1:' + new URL(hook.url).port + ' is paused',
    ]);

  hook.answer = () => 200;
  hook.calls.length = 0;
  const second = await firm.addTask();
  await admin.post(`${hook.path}/test`).expect(200);
  expect(await hook.shown()).toMatchObject({
    pausedAt: expect.any(String),
    undelivered: 2,
  });
  await admin.patch(hook.path, { paused: false }).expect(200);
  await expect
    .poll(hook.shown)
    .toMatchObject({ pausedAt: null, failingSince: null, undelivered: 0 });
  expect(
    hook.calls
      .slice(1)
      .map(call => call.data.id)
      .sort()
  ).toEqual([first.id, second.id].sort());
});

test('a receiver that refuses one delivery and accepts later ones is not paused', async ({
  server,
  firm,
  admin,
}) => {
  const hook = await listen(admin, ({ data }) =>
    data.title === 'Odd' ? 400 : 200
  );
  await firm.addTask({ title: 'Odd' });
  await firm.addTask();
  for (const tries of [1, 2, 3, 4]) {
    await expect
      .poll(async () => (await hook.log())[1].tries)
      .toBeGreaterThanOrEqual(tries);
    await expect
      .poll(hook.shown)
      .toMatchObject({ undelivered: 1, failingSince: null });
    server.clock.advance(DAY_MS);
  }
  expect(await hook.shown()).toMatchObject({ pausedAt: null });
});

test('a completion that was a mistake is taken back, and its shop hears of the task in its place', async ({
  server,
  firm,
  admin,
  ana,
  ago,
}) => {
  const shop = await addShop(server, firm);
  const task = await editTask(admin, await shop.addTask(), {
    driverId: ana.id,
  });
  await act(ana, ...wholeStop(task, ago));
  const hook = await listen(admin, undefined, shop.key.id);
  await act(ana, tap(task, 'mistake', { reason: 'Wrong door' }));
  await expect
    .poll(() => hook.types().sort())
    .toEqual(['task.created', 'task.mistake', 'task.updated']);
});

test('a delivery that a dead process had claimed is sent within two minutes', async ({
  server,
  firm,
  admin,
}) => {
  const hook = await listen(admin);
  await admin.patch(hook.path, { paused: true }).expect(200);
  await firm.addTask();
  const { db } = server.context;
  expect(await claimDeliveries(db, hook.id, server.clock.now())).toHaveLength(
    1
  );
  await db.$client.query('update webhooks set paused_at = null where id = $1', [
    hook.id,
  ]);
  server.clock.advance(60_000);
  await expect.poll(hook.types).toEqual(['task.created']);
});

test('a receiver that never answers delays no other, and the log comes in pages', async ({
  server,
  firm,
  admin,
}) => {
  const silent = await listen(admin, () => undefined);
  const prompt = await listen(admin);
  await addTasks(server, firm, Array(60).fill({ lat: 52, lng: -1 }));
  await expect.poll(prompt.shown).toMatchObject({ undelivered: 0 });
  expect(prompt.calls).toHaveLength(60);
  expect(await silent.shown()).toMatchObject({ undelivered: 60 });

  const newest = await prompt.log();
  const rest = await prompt.log(`?before=${newest.at(-1).id}`);
  expect([newest[0].data.title, rest.length, rest.at(-1).data.title]).toEqual([
    'Parcel 60',
    10,
    'Parcel 1',
  ]);
  expect(await prompt.log('?only=undelivered')).toEqual([]);

  server.clock.advance(8 * DAY_MS);
  await sweepOldDeliveries(server.context);
  expect(await prompt.log()).toEqual([]);
  expect(await silent.shown()).toMatchObject({ undelivered: 60 });
});

test('a test says how it went, follows no redirect, and can be sent again', async ({
  admin,
}) => {
  const hook = await listen(
    admin,
    (_call, response) =>
      void response.writeHead(307, { location: '/elsewhere' }).end()
  );
  const { body: tested } = await admin.post(`${hook.path}/test`).expect(200);
  expect(tested).toMatchObject({
    type: 'webhook.test',
    delivered: false,
    status: 307,
    dueAt: null,
  });

  hook.answer = () => 200;
  const again = await admin
    .post(`${hook.path}/deliveries/${tested.id}/resend`)
    .expect(200);
  expect(again.body).toMatchObject({ delivered: true, fault: null, tries: 2 });
  expect(
    hook.calls.map(call => [call.path, call.headers['webhook-id']])
  ).toEqual(Array(2).fill(['/hook', tested.id]));
  expect(await hook.log()).toEqual([again.body]);

  hook.answer = (_call, response) => void response.destroy();
  expect((await admin.post(`${hook.path}/test`)).body).toMatchObject({
    fault: 'unreachable',
    status: null,
  });
});

test('a private address is refused when it is set, and again at each connection', async ({
  server,
  admin,
}) => {
  const hook = await listen(admin);
  const { settings } = server.context;
  const allowed = settings.WEBHOOK_ALLOW;
  onTestFinished(() => void (settings.WEBHOOK_ALLOW = allowed));
  const byName = hook.url.replace('127.0.0.1', 'localhost');

  settings.WEBHOOK_ALLOW = [];
  for (const url of [hook.url, byName].flatMap(url => [
    url,
    url.replace('http', 'https'),
  ])) {
    await admin.patch(hook.path, { url }).expect(422);
    expect(
      (await admin.post('/webhooks', { url }).expect(422)).body.error.fields
    ).toHaveProperty('url');
  }
  expect((await admin.post(`${hook.path}/test`)).body.fault).toBe(
    'forbidden_address'
  );
  expect(hook.calls).toEqual([]);

  settings.WEBHOOK_ALLOW = ['localhost'];
  await admin.patch(hook.path, { url: byName }).expect(200);
  expect((await admin.post(`${hook.path}/test`)).body.delivered).toBe(true);
});
