// The production server under faults: nothing confirmed is lost, and it recovers by itself.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays } from '@vanward/shared';
import pg from 'pg';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { codeIn, openMailbox } from '../../dev/mailbox/mailbox';
import { sampleTown } from '../../dev/town';
import { AreaFormat } from '../../packages/server/src/services/region/areas';
import { makeFirm, uniqueEmail, type Firm } from '../support/firm';
import { someOf } from '../support/planning';
import { poll, readTask, tap } from '../support/work';
import { send, type Call } from './support/calls';
import { filesOf, somePdf } from './support/files';
import {
  inProduction,
  through,
  type ProductionServer,
} from './support/production';

const production = inProduction('town');
let server: ProductionServer;
beforeAll(async () => {
  const client = new pg.Client(
    production.surroundings.environment.DATABASE_URL
  );
  await client.connect();
  // The town waits for the test that needs it.
  await client.query('update areas set current = false');
  await client.end();
  server = await production.start();
});

/** Four clients create tasks, attach a file to each and cancel it, sending a call again until it is confirmed. */
function keepWriting({ admin, drivers, today }: Firm) {
  const date = today();
  const confirmed: { id: string; bytes: Buffer }[] = [];
  const refusals = new Set<string>();
  let stopping = false;

  async function insist(route: string, call: Call) {
    await expect
      .poll(async () => {
        const { status, body } = await send(
          server.url,
          route,
          admin.token,
          call
        );
        if (status >= 400) refusals.add(`${status} ${body.error.message}`);
        return status;
      })
      .toBeLessThan(400);
  }

  const writers = Array.from({ length: 4 }, async () => {
    while (!stopping) {
      const [id, bytes] = [randomUUID(), somePdf(300_000)];
      await insist('POST /tasks', {
        body: {
          id,
          title: 'Box',
          type: 'delivery',
          address: 'Mill Lane',
          lat: 52,
          lng: -1,
          date,
          driverId: drivers[0].id,
        },
      });
      await insist('POST /tasks/:id/documents', {
        params: { id },
        body: { id: randomUUID() },
        file: { name: 'note.pdf', bytes },
      });
      await insist('POST /actions', {
        body: { actions: [tap({ id, version: 1 }, 'cancel')] },
      });
      confirmed.push({ id, bytes });
    }
  });

  return {
    refusals,
    someMore: () =>
      expect.poll(() => confirmed.length).toBeGreaterThan(confirmed.length + 3),
    async expectNothingLostOrDoubled() {
      stopping = true;
      await Promise.all(writers);
      const reader = through(server, admin);
      const { routes } = await poll(reader, { from: date });
      expect(routes[0].taskIds.sort()).toEqual(
        confirmed.map(({ id }) => id).sort()
      );
      for (const { id, bytes } of confirmed) {
        const task = await readTask(reader, { id });
        expect(task.events.map(event => event.toState)).toEqual([
          'assigned',
          'cancelled',
        ]);
        expect(
          (await filesOf(reader, task)).map(file => file.equals(bytes))
        ).toEqual([true]);
      }
    },
  };
}

test('killed amid writes and uploads', async () => {
  const writing = keepWriting(await makeFirm(server));
  for (let round = 0; round < 2; round++) {
    await writing.someMore();
    await server.stop('SIGKILL');
    server = await production.start();
  }
  await writing.expectNothingLostOrDoubled();
  expect([...writing.refusals]).toEqual([]);
});

test('database connections cut amid writes and uploads', async () => {
  const writing = keepWriting(await makeFirm(server));
  // A cut may fall between statements, and fail none.
  for (let round = 0; round < 6 || writing.refusals.size === 0; round++) {
    await server.cutConnections();
    await writing.someMore();
  }
  await writing.expectNothingLostOrDoubled();
  expect([...writing.refusals]).toEqual([
    '503 The server cannot reach its database. Try again in a moment.',
  ]);
});

test.runIf(process.platform === 'linux')(
  'the road engine killed',
  async ({ skip }) => {
    // Only an area with no index is left to an engine in a process of its own.
    await server.query('update areas set current = true, format = $1', [
      AreaFormat.graphOnly,
    ]);
    const { admin, drivers, addTask, today } = await makeFirm(server);
    async function optimiseWithMore(seed: number) {
      for (const { lat, lng } of someOf(sampleTown().addresses, 3, seed))
        await addTask({ lat, lng, driverId: drivers[0].id });
      return (
        await admin
          .post('/routes/optimise', { driverId: drivers[0].id, date: today() })
          .expect(200)
      ).body;
    }
    skip(
      (await optimiseWithMore(1)).estimated,
      'The road engine does not run on this platform'
    );

    const children = await readFile(
      `/proc/${server.pid}/task/${server.pid}/children`,
      'utf8'
    );
    const engines = children.match(/\d+/g)?.map(Number) ?? [];
    expect(engines).not.toHaveLength(0);
    for (const pid of engines) process.kill(pid, 'SIGKILL');
    const { estimated, taskIds } = await optimiseWithMore(2);
    expect([estimated, taskIds.length]).toEqual([false, 6]);
  }
);

test('planner threads killed, at work and as they start', async () => {
  const killer = new URL('./support/killThreads.js', import.meta.url);
  const victim = await production.start({
    NODE_OPTIONS: `--import ${killer.href}`,
  });
  onTestFinished(() => victim.stop());
  const { admin, drivers, addTask, today } = await makeFirm(victim);
  const date = addDays(today(), 1);
  const ids: string[] = [];
  for (const { lat, lng } of someOf(sampleTown().addresses, 5))
    ids.push((await addTask({ lat, lng, date })).id);
  const plan = () => admin.post('/plans', { date, driverIds: [drivers[0].id] });
  const interrupted = {
    status: 503,
    body: {
      error: { message: 'The server was interrupted. Try again in a moment.' },
    },
  };

  await expect.poll(() => victim.output).toContain('Warming up');
  for (const moment of ['at work', 'as it starts']) {
    expect(await plan(), moment).toMatchObject(interrupted);
    await expect.poll(() => victim.output).toContain(`Killed ${moment}`);
  }
  const { body } = await plan().expect(200);
  expect(body.routes[0].taskIds.sort()).toEqual(ids.sort());
});

test('the mail server stopped, and back after a restart of ours', async () => {
  const { admin } = await makeFirm(server, { drivers: 0 });
  const [invited, signingIn] = [uniqueEmail(), uniqueEmail()];
  await server.mailbox.close();
  await admin.post('/invites', { email: invited, role: 'driver' }).expect(201);
  await server.nobody
    .post('/auth/codes', { email: signingIn })
    .expect(202, { delayed: true });
  await expect
    .poll(() => server.output.join())
    .toContain('A background job failed');
  await server.stop();

  const mailbox = await openMailbox(Number(new URL(server.mailbox.url).port));
  onTestFinished(mailbox.close);
  server = await production.start();
  const mailsTo = (email: string) =>
    mailbox.mails.filter(mail => mail.to === email);
  await expect
    .poll(() => [mailsTo(invited).length, mailsTo(signingIn).length])
    .toEqual([1, 1]);
  await server.nobody
    .post('/auth/sessions', {
      email: signingIn,
      code: codeIn(mailsTo(signingIn)[0]),
    })
    .expect(200);
});
