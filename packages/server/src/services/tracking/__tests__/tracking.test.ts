import { randomUUID } from 'node:crypto';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  instantAt,
  MINUTE_MS,
} from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { measuredRoutes } from '../../../../../../test/support/planning';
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

const report = (server, driver, lat: number) =>
  driver.post('/locations', {
    points: [
      { id: randomUUID(), lat, lng: -1, accuracyM: 5, at: server.clock.now() },
    ],
  });

test('the van shows only once it has left the door before, and its time outlasts a silent phone', async ({
  server,
  firm,
  admin,
  ana,
  ago,
}) => {
  const first = await firm.addTask({ driverId: ana.id, lat: 52, lng: -1 });
  const mine = await firm.addTask({ driverId: ana.id, lat: 52.2, lng: -1 });
  const open = await linkTo(server, admin, mine);
  await ana.put('/shift', { onShift: true, at: ago(60) });
  await act(ana, ...wholeStop(first, ago), tap(mine, 'start', { at: ago(1) }));
  await measuredRoutes(admin, mine.date);
  await report(server, ana, 52.0005);
  expect((await open()).body).toMatchObject({ state: 'en_route', van: null });

  server.clock.advance(MINUTE_MS);
  await report(server, ana, 52.005);
  await expect.poll(async () => (await open()).body.van?.lat).toBe(52.005);
  const { arrivalAt } = (await open()).body;
  server.clock.advance(6 * MINUTE_MS);
  expect((await open()).body).toMatchObject({ arrivalAt, van: null });
  server.clock.advance(1.5 * HOUR_MS);
  expect((await open()).body.arrivalAt).toBeNull();
});

test("a visit that no one made is called missed, and its link lapses at the firm's midnight", async ({
  server,
  firm,
  admin,
  ana,
}) => {
  const timezone = 'Pacific/Honolulu';
  await admin.patch('/organisation', { timezone }).expect(200);
  const date = addDays(firm.today(), 1);
  const open = await linkTo(
    server,
    admin,
    await firm.addTask({ driverId: ana.id, date })
  );
  server.clock.set(instantAt(addDays(date, 2), '23:50', timezone));
  expect((await open().expect(200)).body).toMatchObject({
    missed: true,
    stopsBefore: null,
    arrivalAt: null,
  });
  server.clock.advance(20 * MINUTE_MS);
  await open().expect(404);
});

test('a link follows Try again, also with a full stop after it, until either task revokes it', async ({
  server,
  firm,
  admin,
}) => {
  const task = await firm.addTask();
  const { token } = (await admin.post(`/tasks/${task.id}/tracking-link`)).body;
  await act(admin, tap(task, 'fail', { reason: 'Shut' }));
  const again = { id: randomUUID(), date: addDays(task.date, 5) };
  await admin.post(`/tasks/${task.id}/retry`, again).expect(201);

  server.clock.advance(3 * DAY_MS);
  const open = () => server.nobody.get(`/tracking/${token}.`);
  expect((await open().expect(200)).body).toMatchObject({
    state: 'unassigned',
    date: again.date,
    secondTry: true,
  });
  await admin.delete(`/tasks/${again.id}/tracking-link`).expect(204);
  await open().expect(404);
});
