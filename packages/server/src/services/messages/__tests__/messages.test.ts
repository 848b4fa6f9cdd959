import { randomUUID } from 'node:crypto';
import {
  addDays,
  formatDue,
  instantAt,
  listConcerns,
  MINUTE_MS,
} from '@vanward/shared';
import { expect } from 'vitest';
import { testWithFirm } from '../../../../../../test/support/eachFirm';
import { uniqueEmail } from '../../../../../../test/support/firm';
import { lastMailTo, tokenIn } from '../../../../../../test/support/mail';
import { measuredRoutes } from '../../../../../../test/support/planning';
import {
  act,
  editTask,
  readTask,
  tap,
} from '../../../../../../test/support/work';
import { tablesOf } from '../../organisationData/tables';
import { warnLateClients } from '../runningLate';

const test = testWithFirm({ texts: true }).extend({
  /** Tomorrow, on which Ana works from 08:00. */
  async day({ firm, admin, ana }, use) {
    const date = addDays(firm.today(), 1);
    const at = (time: string) =>
      instantAt(date, time, firm.organisation.timezone);
    await admin
      .patch(`/members/${ana.id}`, {
        workHours: { start: '08:00', end: '18:00' },
        startPlace: { address: 'Depot', lat: 52, lng: -1 },
      })
      .expect(200);
    const mailsOf = async ({ id }) =>
      (await admin.get(`/tasks/${id}/mails`)).body.mails;
    await use({
      date,
      at,
      mailsOf,
      kindsOf: async task => (await mailsOf(task)).map(mail => mail.kind),
      addStop: fields =>
        firm.addTask({
          date,
          driverId: ana.id,
          clientEmail: uniqueEmail(),
          ...fields,
        }),
      offers: async (query = {}) =>
        (
          await admin
            .get('/slots')
            .query({ date, ...query })
            .expect(200)
        ).body.offers,
      tell: async slots =>
        (await admin.post('/slots', { date, slots }).expect(200)).body,
      step: (task, type, time, rest) =>
        tap(task, type, { at: at(time), ...rest }),
    });
  },
});

const standings = async day =>
  (await day.offers()).map(offer => offer.standing);

test('each client is told once, by mail or else by text, and a bounce shows until it is mended', async ({
  server,
  firm,
  admin,
  day,
}) => {
  const wording = {
    slot: { subject: 'Bread {date}', text: 'Hello {client}, <b>{slot}</b>' },
  };
  await admin.patch('/organisation', { wording }).expect(200);
  await admin.patch('/organisation', { wording: { done: null } }).expect(200);
  const mailed = await day.addStop({
    clientName: 'Zoë',
    clientPhone: '07700 900111',
  });
  await day.addStop({
    clientEmail: null,
    clientPhone: '+44 (0)7700 900222 after 9am',
  });
  const mistyped = await day.addStop();
  await day.addStop({ clientEmail: null });
  await day.addStop({ driverId: null });
  server.mailbox.refusals.set(mistyped.clientEmail, '550 No such user');

  const answers = await Promise.all([day.tell(), day.tell()]);
  expect(answers.map(({ told }) => told).sort()).toEqual([0, 3]);
  const mail = await lastMailTo(server, mailed.clientEmail);
  expect(mail.text).toMatch('Hello Zoë, <b>08:00–10:00</b>');
  expect(mail.html).not.toMatch(/<b>|900111/);
  expect(mail.headers).toContain('From: Test Couriers <dispatch@vanward.test>');
  expect((await lastMailTo(server, '+447700900222')).text).toMatch(
    '08:00-10:00'
  );
  await expect
    .poll(() => standings(day))
    .toEqual(['told', 'told', 'bounced', 'no_contact', 'no_time']);
  expect(await readTask(admin, mailed)).toMatchObject({
    version: mailed.version,
    toldSlot: { start: day.at('08:00'), end: day.at('10:00') },
  });

  async function onTheBoard() {
    const task = await readTask(admin, mistyped);
    const concerns = listConcerns({
      nowMs: 0,
      tasks: [task],
      arrivals: new Map(),
      presences: new Map(),
    });
    return [
      formatDue(task, firm.organisation.timezone),
      ...concerns.map(({ kind }) => kind),
    ];
  }
  await expect
    .poll(onTheBoard)
    .toEqual(['Not told 08:00–10:00', 'slot_untold']);

  const { clientEmail } = await editTask(admin, mistyped, {
    clientEmail: uniqueEmail(),
  });
  expect((await day.tell()).told).toBe(1);
  expect((await lastMailTo(server, clientEmail)).text).toMatch('08:00–10:00');
  await expect.poll(onTheBoard).toEqual(['Told 08:00–10:00']);
});

test('opting out of texts covers every spelling of that number, and no other number', async ({
  server,
  day,
}) => {
  const addTexted = clientPhone =>
    day.addStop({ clientEmail: null, clientPhone });
  await addTexted('07700 900444');
  await addTexted('+44 7700 900444');
  await day.tell();
  const optOutOf = async number =>
    `/messages/${tokenIn(await lastMailTo(server, number))}/opt-out`;
  const [national, international] = [
    await optOutOf('07700900444'),
    await optOutOf('+447700900444'),
  ];
  await server.nobody.post(national).expect(200);
  for (const number of ['0044 (0)7700-900444', '+447700900444', '07701 900444'])
    await addTexted(number);
  expect((await standings(day)).slice(2)).toEqual([
    'opted_out',
    'opted_out',
    'to_tell',
  ]);

  await server.nobody.delete(international).expect(200);
  expect(await standings(day)).not.toContain('opted_out');
});

test('a client is told again only when the van leaves their slot, and never a slot that has just gone stale', async ({
  server,
  admin,
  day,
}) => {
  const first = await day.addStop({ clientEmail: null });
  const mine = await day.addStop();
  const previewed = async () =>
    (await day.offers({ slotMin: 60 })).map(({ taskId, slot }) => ({
      taskId,
      ...slot,
    }));
  const early = await previewed();
  await day.tell(early);
  await lastMailTo(server, mine.clientEmail);

  await editTask(admin, first, { durationMin: 50 });
  expect((await day.tell()).told).toBe(0);
  await editTask(admin, first, { durationMin: 200 });
  expect(await day.tell(early)).toEqual({ told: 0, movedIds: [mine.id] });
  await day.tell(await previewed());
  expect((await lastMailTo(server, mine.clientEmail, 2)).text).toMatch(
    '11:00–12:00'
  );

  await editTask(admin, first, { durationMin: 5 });
  await editTask(admin, mine, { windowEnd: day.at('09:00') });
  await day.tell();
  expect((await lastMailTo(server, mine.clientEmail, 3)).text).toMatch(
    '08:00–09:00'
  );
});

test('plans and Optimise keep told slots, and a promised stop stays planned when it will be late', async ({
  server,
  admin,
  ana,
  day,
}) => {
  await admin.patch('/organisation', { slotMin: 30 });
  const stops = [];
  for (const lat of [52.09, 52.01, 52.08, 52.02])
    stops.push(await day.addStop({ lat, durationMin: 45 }));
  const ids = stops.map(({ id }) => id);
  const { date } = day;
  await measuredRoutes(admin, date);
  const plan = async () =>
    (await admin.post('/plans', { date, driverIds: [ana.id], scope: 'open' }))
      .body;
  expect((await plan()).routes[0].taskIds).not.toEqual(ids);

  await day.tell();
  expect((await plan()).routes[0].taskIds).toEqual(ids);
  await admin.post('/routes/optimise', { date, driverId: ana.id }).expect(200);
  expect((await measuredRoutes(admin, date))[0].taskIds).toEqual(ids);

  await day.addStop({ driverId: null, windowEnd: day.at('09:00') });
  server.clock.set(day.at('09:30'));
  expect((await plan()).routes[0].taskIds.toSorted()).toEqual(ids.toSorted());
});

test('a scanner that follows every link opts nobody out, and one click does, also after the link has lapsed', async ({
  server,
  admin,
  day,
}) => {
  const task = await day.addStop();
  await day.tell();
  const mail = await lastMailTo(server, task.clientEmail);
  expect(mail.headers).toContain(
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click'
  );
  const [, url] = /List-Unsubscribe: <(\S+)>/.exec(mail.headers.join('\n'));
  for (const link of [url, ...mail.text.match(/http\S+/g)]) await fetch(link);
  await day.addStop({ clientEmail: task.clientEmail });
  expect(await standings(day)).toEqual(['told', 'to_tell']);

  await admin.delete(`/tasks/${task.id}/tracking-link`);
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  });
  expect(await standings(day)).toEqual(['told', 'opted_out']);
  await admin.patch('/organisation', { tellMissed: true });
  await act(admin, tap(task, 'fail', { reason: 'Shut' }));
  await expect
    .poll(async () => (await day.mailsOf(task))[1]?.status)
    .toBe('opted_out');

  await server.nobody.delete(`/messages/${tokenIn(mail)}/opt-out`).expect(200);
  expect(await standings(day)).toEqual(['to_tell']);
});

test('steps are told only while they are news', async ({
  server,
  admin,
  ana,
  day,
}) => {
  const { step } = day;
  const [unasked, prompt, offline, stale, failed, tidied] = await Promise.all(
    Array.from({ length: 6 }, () => day.addStop())
  );
  const whole = (task, time) =>
    ['start', 'arrive', 'complete'].map(type => step(task, type, time));
  server.clock.set(day.at('14:00'));
  await act(ana, ...whole(unasked, '08:00'));
  await admin.patch('/organisation', {
    mailTrackingLinks: true,
    tellDone: true,
    tellMissed: true,
  });

  for (const action of whole(stale, '09:00')) await act(ana, action);
  await act(ana, ...whole(offline, '13:30'));
  for (const action of whole(prompt, '13:59')) await act(ana, action);
  await act(ana, step(failed, 'fail', '14:00', { reason: 'Rude client' }));
  expect((await lastMailTo(server, offline.clientEmail)).text).toMatch(
    'at 13:30'
  );
  expect((await lastMailTo(server, failed.clientEmail)).text).not.toMatch(
    'Rude'
  );
  server.clock.advance(24 * 60 * MINUTE_MS);
  await act(
    admin,
    tap(tidied, 'fail', { reason: 'Never done', at: server.clock.now() })
  );

  expect(
    await Promise.all(
      [unasked, prompt, offline, stale, failed, tidied].map(day.kindsOf)
    )
  ).toEqual([[], ['on_the_way', 'done'], ['done'], [], ['missed'], []]);
});

test("a late van's client is warned once, and not on the strength of a silent phone", async ({
  server,
  admin,
  ana,
  day,
}) => {
  await admin.patch('/organisation', { tellRunningLate: true });
  const first = await day.addStop({ clientEmail: null, durationMin: 30 });
  const mine = await day.addStop();
  await day.tell();
  const token = tokenIn(await lastMailTo(server, mine.clientEmail));
  server.clock.set(day.at('10:00'));
  await act(ana, day.step(first, 'start', '08:00'));
  await warnLateClients(server.context);
  expect(await day.kindsOf(mine)).toEqual(['slot']);

  await act(ana, day.step(first, 'arrive', '09:55'));
  await warnLateClients(server.context);
  expect((await lastMailTo(server, mine.clientEmail, 2)).text).toMatch(
    'about 10:25'
  );
  await warnLateClients(server.context);
  expect(await day.kindsOf(mine)).toEqual(['slot', 'running_late']);
  expect((await server.nobody.get(`/tracking/${token}`)).body).toMatchObject({
    runningLate: true,
    expected: { start: day.at('10:20'), end: day.at('10:30') },
  });
});

test('erasing a client leaves nothing of their number, note, comment or opt-out', async ({
  server,
  firm,
  admin,
  ana,
  day,
}) => {
  const client = {
    id: randomUUID(),
    name: 'Zoë',
    address: '2 Mill Lane',
    lat: 52,
    lng: -1,
    phone: '07700900333',
  };
  await admin.post('/clients', client).expect(201);
  const task = await day.addStop({
    clientId: client.id,
    clientEmail: undefined,
  });
  await day.tell();
  const token = tokenIn(await lastMailTo(server, client.phone));
  const page = `/tracking/${token}`;
  await server.nobody.put(`${page}/note`, { note: 'Personal' }).expect(204);
  server.clock.set(day.at('09:00'));
  await act(
    ana,
    ...['start', 'arrive', 'complete'].map(type =>
      day.step(task, type, '08:30')
    )
  );
  await server.nobody
    .put(`${page}/rating`, { stars: 4, comment: 'Personal' })
    .expect(204);
  await server.nobody.post(`/messages/${token}/opt-out`).expect(200);

  await admin.delete(`/clients/${client.id}`).expect(204);
  for (const { table, where } of tablesOf(firm.organisation.id)) {
    const rows = await server.context.db.select().from(table).where(where);
    expect(JSON.stringify(rows)).not.toMatch(/07700900333|Personal/);
  }
  expect((await readTask(admin, task)).rating.stars).toBe(4);
  await server.nobody.get(page).expect(404);
});

test('a told task that moves to another day is pointed to from today', async ({
  admin,
  day,
}) => {
  const date = addDays(day.date, 2);
  await day.addStop({ date });
  const told = await day.addStop();
  await day.tell();
  const listed = async () => (await admin.get('/attention/days')).body.days;
  expect(await listed()).toEqual([]);
  await editTask(admin, told, { date });
  expect(await listed()).toEqual([{ date, kinds: ['slot_untold'] }]);
});

test('so is one whose new window leaves its slot, among others that keep theirs', async ({
  admin,
  day,
}) => {
  const told = [await day.addStop(), await day.addStop(), await day.addStop()];
  await day.tell();
  for (const task of told) {
    await editTask(admin, task, { windowStart: day.at('15:00') });
    expect((await admin.get('/attention/days')).body.days).toEqual([
      { date: day.date, kinds: ['slot_untold'] },
    ]);
    await editTask(admin, task, { windowStart: null });
  }
  expect((await admin.get('/attention/days')).body.days).toEqual([]);
});
