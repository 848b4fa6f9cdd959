import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@vanward/shared';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { apiClient } from '../../../../../../test/support/apiClient';
import {
  makeFirm,
  signedIn,
  uniqueEmail,
} from '../../../../../../test/support/firm';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import { invites, members } from '../../../db/schema';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const draft = { name: 'Firm', timezone: 'Asia/Kolkata', distanceUnit: 'mi' };
const now = () => server.clock.now().toISOString();
const invite = async (firm, email: string) =>
  (await firm.admin.post('/invites', { email, role: 'driver' }).expect(201))
    .body;
const memberOf = async (firm, id: string) =>
  (await firm.admin.get('/members')).body.members.find(
    member => member.id === id
  );

describe('an organisation', () => {
  test('is made once, however many requests race, and the token goes on working', async () => {
    const person = await signedIn(server);
    const answers = await Promise.all(
      [1, 2, 3].map(() => person.post('/organisations', draft))
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
    expect((await person.get('/me')).body).toMatchObject({
      member: { role: 'admin' },
      organisation: { ...draft, locationRetentionDays: 90 },
    });
  });

  test('needs a real zone, and says so beside the field', async () => {
    const person = await signedIn(server);
    const { body } = await person
      .post('/organisations', { ...draft, timezone: 'Mars/Olympus' })
      .expect(400);
    expect(Object.keys(body.error.fields)).toEqual(['timezone']);
  });
});

describe('an invite', () => {
  test('is mailed with names kept as text, and accepted at sign-in', async () => {
    const firm = await makeFirm(server, { drivers: 0, name: 'Vans <b>& Co' });
    const email = uniqueEmail();
    await invite(firm, email.toUpperCase());
    await expect
      .poll(() => server.mailbox.mails.find(mail => mail.to === email)?.html, {
        timeout: 30_000,
      })
      .toContain('Vans &lt;b&gt;&amp; Co');
    const { body } = await (await signedIn(server, email)).get('/me');
    expect(body).toMatchObject({
      member: { role: 'driver' },
      organisation: { name: 'Vans <b>& Co' },
      welcomeFrom: 'Admin',
    });
  });

  test('is one of a choice when there are several, and only its addressee may take it', async () => {
    const firms = [
      await makeFirm(server, { drivers: 0 }),
      await makeFirm(server, { drivers: 0 }),
    ];
    const email = uniqueEmail();
    const offers = [
      await invite(firms[0], email),
      await invite(firms[1], email),
    ];
    const person = await signedIn(server, email);
    expect((await person.get('/me')).body).toMatchObject({
      member: null,
      invites: [{}, {}],
    });
    await (
      await signedIn(server)
    )
      .post(`/invites/${offers[1].id}/accept`)
      .expect(404);
    const { body } = await person
      .post(`/invites/${offers[1].id}/accept`)
      .expect(200);
    expect(body.organisation.id).toBe(firms[1].organisation.id);
    await person.post(`/invites/${offers[0].id}/accept`).expect(409);
  });

  test('gives nothing once revoked or expired, until it is renewed', async () => {
    const firm = await makeFirm(server, { drivers: 0 });
    const [revoked, expired] = [
      await invite(firm, uniqueEmail()),
      await invite(firm, uniqueEmail()),
    ];
    await firm.admin.delete(`/invites/${revoked.id}`).expect(204);
    expect((await signedIn(server, revoked.email)).id).toBe('');
    server.clock.advance(15 * DAY_MS);
    expect((await signedIn(server, expired.email)).id).toBe('');
    expect((await invite(firm, expired.email)).id).toBe(expired.id);
    expect((await signedIn(server, expired.email)).id).not.toBe('');
  });
});

describe('an invited driver', () => {
  async function invitedWithTask() {
    const firm = await makeFirm(server, { drivers: 0 });
    const { id: inviteId, email } = await invite(firm, uniqueEmail());
    const { id } = (await firm.admin.get('/members')).body.members.find(
      member => member.email === email
    );
    const task = await firm.addTask({ driverId: id });
    return { firm, inviteId, email, id, task };
  }

  test('finds the route and the hours that were set before they signed in', async () => {
    const { firm, email, id, task } = await invitedWithTask();
    await firm.admin
      .patch(`/members/${id}`, { name: 'Blue van', capacity: 40 })
      .expect(200);
    await invite(firm, email);
    const driver = await signedIn(server, email);
    expect((await driver.get('/changes')).body).toMatchObject({
      members: [{ id, name: 'Blue van', capacity: 40 }],
      tasks: [{ id: task.id, state: 'assigned' }],
    });
    expect((await firm.admin.get('/members')).body.members).toHaveLength(2);
  });

  test.each(
    Object.entries({
      revoked: ({ firm, inviteId }) =>
        firm.admin.delete(`/invites/${inviteId}`).expect(204),
      deactivated: ({ firm, id }) =>
        firm.admin.patch(`/members/${id}`, { active: false }).expect(200),
    })
  )('leaves the team and their tasks once %s', async (_, withdraw) => {
    const invited = await invitedWithTask();
    const { firm, email, id, task } = invited;
    await withdraw(invited);
    expect(await memberOf(firm, id)).toBeUndefined();
    expect((await firm.admin.get(`/tasks/${task.id}`)).body.state).toBe(
      'unassigned'
    );
    await firm.admin.patch(`/members/${id}`, { active: true }).expect(409);
    expect((await signedIn(server, email)).id).toBe('');
    await invite(firm, email);
    expect((await signedIn(server, email)).id).toBe(id);
  });

  test('changes role only by a new invite, so they never count as an admin', async () => {
    const { firm, email, id, task } = await invitedWithTask();
    const { admin } = firm;
    await admin.patch(`/members/${id}`, { role: 'admin' }).expect(409);
    await admin
      .post('/invites', { email, role: 'admin', name: 'Office' })
      .expect(201);
    expect((await admin.get(`/tasks/${task.id}`)).body.driverId).toBeNull();
    await admin.patch(`/members/${admin.id}`, { role: 'driver' }).expect(409);
    await signedIn(server, email);
    expect(await memberOf(firm, id)).toMatchObject({
      name: 'Office',
      role: 'admin',
      active: true,
    });
  });

  test('who deletes their account is erased there too', async () => {
    const [driver] = (await makeFirm(server)).drivers;
    const firm = await makeFirm(server, { drivers: 0 });
    await invite(firm, driver.email);
    await driver.delete('/me').expect(204);
    expect((await firm.admin.get('/members')).body.members).toHaveLength(1);
    expect(
      await server.context.db.$count(members, eq(members.email, driver.email))
    ).toBe(0);
  });

  test('keeps the name of an invite that was stored without a member', async () => {
    const firm = await makeFirm(server, { drivers: 0 });
    const email = uniqueEmail();
    await server.context.db.insert(invites).values({
      orgId: firm.organisation.id,
      email,
      name: 'Blue van',
      role: 'driver',
      invitedBy: firm.admin.id,
      createdAt: server.clock.now(),
      expiresAt: server.clock.now(),
    });
    await invite(firm, email);
    const { id } = await signedIn(server, email);
    expect((await memberOf(firm, id)).name).toBe('Blue van');
  });
});

describe('a membership', () => {
  test('of the last admin cannot be demoted, deactivated, left or erased', async () => {
    const { admin } = await makeFirm(server, { drivers: 0 });
    await admin.patch(`/members/${admin.id}`, { role: 'driver' }).expect(409);
    await admin.patch(`/members/${admin.id}`, { active: false }).expect(409);
    await admin.delete('/me/membership').expect(409);
    await admin.delete('/me').expect(409);
  });

  test('of one admin survives when two leave at once', async () => {
    const firm = await makeFirm(server, { drivers: 0 });
    const admins = [firm.admin, await firm.addMember('admin')];
    const answers = await Promise.all(
      admins.map(admin => admin.delete('/me/membership'))
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('when deactivated loses access, shift and open tasks, and keeps its id when reactivated', async () => {
    const firm = await makeFirm(server);
    const [driver] = firm.drivers;
    const task = await firm.addTask({ driverId: driver.id });
    await driver.put('/shift', { onShift: true, at: now() }).expect(200);
    expect(await memberOf(firm, driver.id)).toMatchObject({
      openTaskCount: 1,
      mayHoldUnsentWork: true,
    });

    const { body } = await firm.admin
      .patch(`/members/${driver.id}`, { active: false })
      .expect(200);
    expect(body).toMatchObject({ active: false, onShift: false });
    await driver.get('/changes').expect(401);
    expect((await firm.admin.get(`/tasks/${task.id}`)).body).toMatchObject({
      state: 'unassigned',
      driverId: null,
    });

    await firm.admin
      .patch(`/members/${driver.id}`, { active: true })
      .expect(200);
    expect((await signedIn(server, driver.email)).id).toBe(driver.id);
  });

  test('once deactivated is not let back in by an invite from before, and is told why', async () => {
    const firm = await makeFirm(server);
    const [{ id, email }] = firm.drivers;
    const setActive = (active: boolean) =>
      firm.admin.patch(`/members/${id}`, { active }).expect(200);
    await setActive(false);
    await invite(firm, email);
    await setActive(true);
    await setActive(false);
    expect(
      (await (await signedIn(server, email)).get('/me')).body
    ).toMatchObject({
      member: null,
      invites: [],
      shutOut: { reason: 'deactivated', organisationName: 'Test Couriers' },
    });
  });

  test('that was left cannot be forced back, but a new invite restores it', async () => {
    const firm = await makeFirm(server);
    const [driver] = firm.drivers;
    expect((await driver.delete('/me/membership')).body.member).toBeNull();
    await firm.admin
      .patch(`/members/${driver.id}`, { active: true })
      .expect(409);
    await invite(firm, driver.email);
    expect((await signedIn(server, driver.email)).id).toBe(driver.id);
  });

  test("when erased loses its details and locations, and keeps the firm's history", async () => {
    const firm = await makeFirm(server);
    const [driver] = firm.drivers;
    const task = await firm.addTask({ driverId: driver.id });
    await driver.put('/shift', { onShift: true, at: now() });
    await driver.post('/locations', {
      points: [{ id: randomUUID(), lat: 52, lng: -1, accuracyM: 5, at: now() }],
    });
    const actions = ['start', 'arrive', 'complete'].map(type => ({
      id: randomUUID(),
      taskId: task.id,
      version: task.version,
      type,
      at: now(),
    }));
    await driver.post('/actions', { actions });
    expect((await memberOf(firm, driver.id)).lastLat).toBe(52);

    await driver.delete('/me').expect(204);
    await driver.get('/me').expect(401);
    expect(await memberOf(firm, driver.id)).toMatchObject({
      name: 'Former member',
      email: '',
      authUserId: null,
      lastLat: null,
    });
    const { body } = await firm.admin.get(`/tasks/${task.id}`);
    expect(body.events.at(-1)).toMatchObject({
      toState: 'completed',
      memberName: 'Former member',
    });
  });
});

test('diagnostics reach Team, and a repeated report doubles no error', async () => {
  const firm = await makeFirm(server);
  const [driver] = firm.drivers;
  const errors = [{ at: now(), message: 'Storage is full' }];
  const report = {
    appVersion: '1.0.0',
    device: 'Test phone',
    locationPermission: 'denied',
    batteryLevel: 0.1,
    unsentCount: 3,
    errors,
  };
  for (const sent of [report, report, { ...report, errors: [] }])
    await driver.put('/diagnostics', sent).expect(204);
  expect(await memberOf(firm, driver.id)).toMatchObject({
    diagnostics: report,
    mayHoldUnsentWork: true,
  });
});

test('an API key acts as a dispatcher until it is revoked or its maker is demoted', async () => {
  const firm = await makeFirm(server, { drivers: 0 });
  const maker = await firm.addMember('admin');
  const makeKey = async () =>
    (await maker.post('/api-keys', { name: 'Shop' }).expect(201)).body;
  const keys = [await makeKey(), await makeKey()];
  const [first, second] = keys.map(key => apiClient(server.url, key.secret));
  await first.get('/members').expect(200);
  await first.get('/api-keys').expect(403);
  expect((await maker.get('/api-keys')).text).not.toContain(keys[0].secret);

  await maker.delete(`/api-keys/${keys[0].id}`).expect(204);
  await first.get('/members').expect(401);
  await second.get('/members').expect(200);
  await firm.admin
    .patch(`/members/${maker.id}`, { role: 'driver' })
    .expect(200);
  await second.get('/members').expect(401);
});

test('parallel requests make no more than 100 keys, and each names its maker', async () => {
  const firm = await makeFirm(server, { drivers: 0 });
  await Promise.all(
    Array.from({ length: 120 }, () =>
      firm.admin.post('/api-keys', { name: 'Shop' })
    )
  );
  const { keys } = (await firm.admin.get('/api-keys')).body;
  expect(keys.map(key => key.madeBy)).toEqual(Array(100).fill('Admin'));
  expect((await memberOf(firm, firm.admin.id)).apiKeyCount).toBe(100);
});

test('a break must fit within the working hours, whichever of their parts changes', async () => {
  const { admin, drivers } = await makeFirm(server);
  const change = (body: object) =>
    admin.patch(`/members/${drivers[0].id}`, body);
  for (const [hours, window, status] of [
    ['08:00-12:00', '13:00-14:00', 422],
    ['08:00-12:00', '11:31-14:00', 422],
    ['08:00-12:00', '06:00-07:59', 422],
    ['08:00-12:00', '11:30-14:00', 200],
    ['22:00-06:00', '12:00-13:00', 422],
    ['22:00-06:00', '23:00-23:45', 200],
    ['22:00-06:00', '02:00-03:00', 200],
  ]) {
    const [[start, end], [earliest, latest]] = [hours, window].map(span =>
      span.split('-')
    );
    await change({
      workHours: { start, end },
      workBreak: { earliest, latest, minutes: 30 },
    }).expect(status);
  }
  await change({ workHours: { start: '08:00', end: '17:00' } }).expect(422);

  await change({ workHours: { start: '21:00' } }).expect(200);
  await change({ workBreak: { latest: '01:00' } }).expect(422);
  const parts = { workHours: { end: '05:00' }, workBreak: { minutes: 45 } };
  expect((await change(parts).expect(200)).body).toMatchObject({
    workHours: { start: '21:00', end: '05:00' },
    workBreak: { earliest: '02:00', latest: '03:00', minutes: 45 },
  });
  await change({ workHours: null }).expect(200);
  await change(parts).expect(422);
});
