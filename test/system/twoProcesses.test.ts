// Two production processes, started at once on an empty database, behave as one server.
import { POLL_HOLD_MS } from '@vanward/shared';
import { beforeAll, expect, test } from 'vitest';
import { makeFirm, uniqueEmail } from '../support/firm';
import { askForCode } from '../support/mail';
import { poll } from '../support/work';
import { attach, download, somePdf } from './support/files';
import {
  inProduction,
  through,
  type ProductionServer,
} from './support/production';

const production = inProduction('blank');
let first: ProductionServer;
let second: ProductionServer;
beforeAll(async () => {
  [first, second] = await Promise.all([production.start(), production.start()]);
});

/** Without a notice between the processes, the poll would last its whole hold. */
async function isWokenAcross() {
  const firm = await makeFirm(first, { drivers: 0 });
  const watcher = through(second, firm.admin);
  const { cursor } = await poll(watcher);
  const startedAt = performance.now();
  const held = poll(watcher, { cursor, hold: true });
  expect(await poll(watcher, { cursor })).toMatchObject({
    full: false,
    tasks: [],
  });
  const { id } = await firm.addTask();
  expect(await held).toMatchObject({ full: false, tasks: [{ id }] });
  return performance.now() - startedAt < POLL_HOLD_MS;
}

test('a change in one wakes a poll held by the other', async () => {
  await expect.poll(isWokenAcross).toBe(true);
});

test('a code from one signs in on the other, once', async () => {
  const email = uniqueEmail();
  const { code } = await askForCode(first, email);
  const answers = await Promise.all(
    [first, second].map(({ nobody }) =>
      nobody.post('/auth/sessions', { email, code })
    )
  );
  expect(answers.map(answer => answer.status).sort()).toEqual([200, 401]);
});

test('files, and the limit on them, are shared', async () => {
  const { admin, addTask } = await makeFirm(first, { drivers: 0 });
  const [task, bytes, elsewhere] = [
    await addTask(),
    somePdf(),
    through(second, admin),
  ];
  const answers = await Promise.all(
    Array.from({ length: 14 }, (_, turn) =>
      attach(turn % 2 ? admin : elsewhere, task, bytes)
    )
  );
  const stored = answers.filter(answer => answer.ok);
  expect(stored).toHaveLength(10);
  for (const { body } of stored)
    expect(await download(elsewhere, body)).toEqual(bytes);
});

test('a rate limit counts the calls to both', async () => {
  const guess = { email: uniqueEmail(), code: '000000' };
  const statuses = [];
  for (let turn = 0; turn < 22; turn++)
    statuses.push(
      (await (turn % 2 ? first : second).nobody.post('/auth/sessions', guess))
        .status
    );
  expect(statuses).toEqual([...Array(20).fill(401), 429, 429]);
});

test('each job runs once', async () => {
  const { admin } = await makeFirm(first, { drivers: 0 });
  const emails = Array.from({ length: 30 }, () => uniqueEmail('invited'));
  await Promise.all(
    emails.map((email, turn) =>
      through(turn % 2 ? first : second, admin)
        .post('/invites', { email, role: 'driver' })
        .expect(201)
    )
  );
  await expect
    .poll(() =>
      first.query("select state from pgboss.job where name = 'send-mail'")
    )
    .toEqual(emails.map(() => ({ state: 'completed' })));
  const recipients = first.mailbox.mails
    .map(mail => mail.to)
    .filter(to => to.startsWith('invited'));
  expect(recipients.sort()).toEqual(emails.sort());
  expect(
    await first.query('select name from pgboss.schedule order by name')
  ).toEqual([{ name: 'sweep' }, { name: 'warn-late-clients' }]);
});

test('live updates resume after their database connections are cut', async () => {
  await first.cutConnections();
  await expect.poll(isWokenAcross).toBe(true);
});
