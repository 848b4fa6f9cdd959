import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { act, tap, wholeStop } from '../../../../../../test/support/work';

const test = testWithFirm();

async function linkTo(server, admin, task) {
  const { body } = await admin
    .post(`/tasks/${task.id}/tracking-link`)
    .expect(201);
  expect(body.url).toBe(`${server.url}/track/${body.token}`);
  return () => server.nobody.get(`/tracking/${body.token}`);
}

test('counts the stops that come first, and shows the van only while it is en route to this one', async ({
  server,
  firm,
  admin,
  ana,
  ago,
}) => {
  const first = await firm.addTask({
    driverId: ana.id,
    address: 'Secret Street',
  });
  const mine = await firm.addTask({
    driverId: ana.id,
    lat: 52.01,
    notes: 'Secret gate code',
    clientPhone: '07700 900123',
  });
  await ana.put('/shift', { onShift: true, at: ago(60) });
  await ana.post('/locations', {
    points: [
      { id: randomUUID(), lat: 52.005, lng: -1, accuracyM: 5, at: ago(0) },
    ],
  });
  const open = await linkTo(server, admin, mine);

  const [start, ...rest] = wholeStop(first, ago);
  await act(ana, start);
  const waiting = await open().expect(200);
  expect(waiting.body).toMatchObject({
    state: 'assigned',
    stopsBefore: 1,
    van: null,
    arrivalAt: expect.any(String),
  });
  expect(waiting.text).not.toMatch(/Secret|900123/);

  await act(ana, ...rest, tap(mine, 'start'));
  expect((await open()).body).toMatchObject({
    state: 'en_route',
    stopsBefore: 0,
    van: { lat: 52.005 },
  });
  await act(ana, tap(mine, 'arrive'));
  expect((await open()).body).toMatchObject({
    state: 'arrived',
    van: null,
    arrivalAt: null,
  });
});

test('revoking ends every link of the task', async ({
  server,
  firm,
  admin,
}) => {
  const task = await firm.addTask();
  const links = [
    await linkTo(server, admin, task),
    await linkTo(server, admin, task),
  ];
  await links[0]().expect(200);
  await admin.delete(`/tasks/${task.id}/tracking-link`).expect(204);
  for (const open of links) await open().expect(404);
});

test('a link lapses two days after the visit', async ({
  server,
  firm,
  admin,
  ana,
  ago,
}) => {
  const task = await firm.addTask({ driverId: ana.id });
  const open = await linkTo(server, admin, task);
  await act(ana, ...wholeStop(task, ago));
  server.clock.advance(1.9 * DAY_MS);
  await open().expect(200);
  server.clock.advance(0.2 * DAY_MS);
  await open().expect(404);
});
