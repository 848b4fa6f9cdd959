import { MINUTE_MS } from '@vanward/shared';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { linkIn } from '../../../../../../dev/mailbox/mailbox';
import { makeFirm, uniqueEmail } from '../../../../../../test/support/firm';
import { askForCode } from '../../../../../../test/support/mail';
import {
  startTestServer,
  type TestServer,
} from '../../../../../../test/support/server';
import { act, tap } from '../../../../../../test/support/work';
import { jobHandlers } from '../../../jobs/handlers';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    settings: { MAILS_PER_DAY: '3', LOG_LEVEL: 'silent' },
  });
});
afterEach(() => server.clock.set(Date.now()));
afterAll(() => server.stop());

const mailsTo = (email: string) =>
  server.mailbox.mails.filter(mail => mail.to === email);

function refusedAddress(answer: string) {
  const email = uniqueEmail();
  server.mailbox.refusals.set(email, answer);
  return email;
}

async function invite(admin, email: string) {
  const { body } = await admin.post('/invites', { email, role: 'driver' });
  expect(body.mailStatus).toBe('waiting');
  return async () =>
    (await admin.get('/members')).body.members.find(
      member => member.email === email
    ).inviteMailStatus;
}

async function taskFor(clientEmail: string, mailTrackingLinks = true) {
  const { admin, drivers, addTask } = await makeFirm(server);
  await admin.patch('/organisation', { mailTrackingLinks });
  const task = await addTask({ driverId: drivers[0].id, clientEmail });
  const records = async () =>
    (await admin.get(`/tasks/${task.id}/mails`)).body.mails;
  return {
    records,
    take: (...steps) => act(drivers[0], ...steps.map(step => tap(task, step))),
    statuses: async () => (await records()).map(mail => mail.status),
    linkCount: async () =>
      (await admin.get(`/tasks/${task.id}/tracking-link`)).body.count,
  };
}

test.each([
  ['550 5.1.1 No such user', 'address_refused'],
  ['554 5.7.1 Relay access denied', 'server_refused'],
  ['451 4.3.0 Try later', 'delayed'],
])('an invite answered "%s" shows as %s', async (answer, status) => {
  const { admin } = await makeFirm(server, { drivers: 0 });
  const email = refusedAddress(answer);
  await expect.poll(await invite(admin, email)).toBe(status);

  server.mailbox.refusals.delete(email);
  await expect.poll(await invite(admin, email)).toBe('sent');
});

test('a client is mailed once, however often the driver starts, and only if the firm wants it', async () => {
  const unmailed = await taskFor(uniqueEmail(), false);
  await unmailed.take('start');
  expect(await unmailed.statuses()).toEqual([]);

  const email = uniqueEmail();
  const task = await taskFor(email);
  await task.take('start', 'put_back');
  await task.take('start');
  await expect.poll(task.statuses).toEqual(['sent']);
  await task.take('put_back', 'start');
  expect(await task.statuses()).toEqual(['sent']);
  expect(mailsTo(email)).toHaveLength(1);
  const token = linkIn(mailsTo(email)[0]).split('/').at(-1);
  await server.nobody.get(`/tracking/${token}`).expect(200);
});

test('a delayed mail is sent later, and leaves one link', async () => {
  const email = refusedAddress('451 Try later');
  const task = await taskFor(email);
  await task.take('start');
  await expect.poll(task.statuses).toEqual(['delayed']);
  server.mailbox.refusals.delete(email);
  await expect.poll(task.statuses).toEqual(['sent']);
  expect([mailsTo(email).length, await task.linkCount()]).toEqual([1, 1]);
});

test.each([
  ['address_refused', '550 No such user', () => undefined],
  ['outdated', '451 Try later', task => task.take('arrive', 'complete')],
  ['outdated', '451 Try later', () => server.clock.advance(61 * MINUTE_MS)],
])(
  'a mail that ends as %s is not tried again',
  async (status, answer, meanwhile) => {
    const email = refusedAddress(answer);
    const task = await taskFor(email);
    await task.take('start');
    await expect.poll(task.statuses).not.toEqual(['waiting']);
    const [{ id: mailId }] = await task.records();
    const retry = () => jobHandlers(server.context)['send-mail']({ mailId });
    await meanwhile(task);
    await retry();
    server.mailbox.refusals.delete(email);
    await retry();
    expect(await task.statuses()).toEqual([status]);
    expect([mailsTo(email).length, await task.linkCount()]).toEqual([0, 0]);
  }
);

test('a mail that is held up for hours is given up', async () => {
  const { admin, drivers, addTask } = await makeFirm(server);
  const [date, clientEmail] = ['2099-01-01', refusedAddress('451 Try later')];
  const { id } = await addTask({ date, clientEmail, driverId: drivers[0].id });
  await admin.post('/slots', { date });
  const record = async () =>
    (await admin.get(`/tasks/${id}/mails`)).body.mails[0];
  server.clock.advance(540 * MINUTE_MS);
  await jobHandlers(server.context)['send-mail']({
    mailId: (await record()).id,
  });
  expect((await record()).status).toBe('gave_up');
});

test('a day that the budget does not cover is refused whole, and promises nothing', async () => {
  const { admin, drivers, addTask } = await makeFirm(server);
  const date = '2099-01-01';
  for (let count = 0; count < 4; count++)
    await addTask({
      date,
      clientEmail: uniqueEmail(),
      driverId: drivers[0].id,
    });
  const { body } = await admin.post('/slots', { date }).expect(422);
  expect(body.error.message).toMatch('this needs 4 messages');
  const { offers, allowance } = (await admin.get(`/slots?date=${date}`)).body;
  expect(allowance).toMatchObject({ perDay: 3, canText: false });
  expect(offers.map(offer => offer.toldSlot)).toEqual(Array(4).fill(null));
});

test("a firm's budget stops its own mail, and not another's or its members' codes", async () => {
  const { admin } = await makeFirm(server, { drivers: 0 });
  for (const status of ['sent', 'sent', 'sent', 'over_budget'])
    await expect.poll(await invite(admin, uniqueEmail())).toBe(status);
  const other = await makeFirm(server, { drivers: 0 });
  await expect.poll(await invite(other.admin, uniqueEmail())).toBe('sent');
  expect((await askForCode(server, admin.email)).code).toMatch(/^\d{6}$/);
});

test('a refused code is not called sent, and the one before it still works', async () => {
  const email = uniqueEmail();
  const { code } = await askForCode(server, email);
  const ask = () => server.nobody.post('/auth/codes', { email });
  server.mailbox.refusals.set(email, '550 No such user');
  expect((await ask().expect(422)).body.error.fields.email).toMatch('refused');
  server.mailbox.refusals.set(email, '530 Sign in first');
  expect((await ask().expect(502)).body.error.code).toBe('mail_refused');
  await server.nobody.post('/auth/sessions', { email, code }).expect(200);
});
