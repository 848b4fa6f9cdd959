// What an operator does with the production server: start, read the logs, back up, restore and stop.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { addDays } from '@vanward/shared';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { codeIn } from '../../dev/mailbox/mailbox';
import { runCommand } from '../support/release';
import { poll, readTask } from '../support/work';
import {
  ACCESS,
  CHANGES_THE_CALLER,
  usualCaller,
  usualStatus,
} from './support/accessTable';
import { send } from './support/calls';
import { filesOf } from './support/files';
import { commandsIn } from './support/manual';
import {
  inProduction,
  through,
  type ProductionServer,
} from './support/production';
import { CLIENT_PHONE, deliver, setScene, type Scene } from './support/scene';
import { validCall } from './support/validCalls';

const production = inProduction();
let server: ProductionServer;
let scene: Scene;
beforeAll(async () => {
  server = await production.start({ LOG_LEVEL: 'debug' });
  scene = await setScene(server);
});

test('every route works, and no secret or phone number reaches the log', async () => {
  const secrets = [
    CLIENT_PHONE,
    'a long password',
    ...Object.values(scene.tokens).filter(Boolean),
  ];
  async function callAsUsual(route: string) {
    const call = await validCall(scene, route);
    const { status, body } = await send(
      server.url,
      route,
      scene.tokens[usualCaller(route)],
      call
    );
    secrets.push(
      ...[call.params?.token, body?.token, body?.secret].filter(Boolean)
    );
    return status;
  }
  for (const route of Object.keys(ACCESS).filter(
    route => !CHANGES_THE_CALLER.includes(route)
  ))
    expect.soft(await callAsUsual(route), route).toBe(usualStatus(route));

  // PostgreSQL quotes the whole row when the first fails, and the value when the second does.
  for (const check of ['client_phone is null', 'client_phone::int > 0']) {
    await server.query(
      `alter table tasks add constraint broken check (${check}) not valid`
    );
    expect.soft(await callAsUsual('POST /tasks')).toBe(500);
    await server.query('alter table tasks drop constraint broken');
  }
  await expect
    .poll(() =>
      server.output.filter(line => JSON.parse(line).level === 'error')
    )
    .toHaveLength(2);

  const log = server.output
    .map(line => JSON.stringify({ ...JSON.parse(line), pid: 0 }))
    .join('\n');
  for (const mail of server.mailbox.mails.filter(codeIn)) {
    expect(log).not.toMatch(new RegExp(`\\b${codeIn(mail)}\\b`));
    secrets.push(/link=(\S+)/.exec(mail.text)![1]);
  }
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

test.skipIf(spawnSync('pg_dump', ['--version']).error)(
  "the manual's backup restores every task, signature and document, and clients reload",
  async () => {
    const { firm, admin, driver, date } = await setScene(server);
    const days = { from: date, to: addDays(date, 1) };
    await deliver(server, firm, driver);
    async function everythingOn(site: ProductionServer) {
      const reader = through(site, admin);
      const ids = (await poll(reader, days)).tasks.map(task => task.id).sort();
      const tasks = await Promise.all(ids.map(id => readTask(reader, { id })));
      return {
        tasks,
        files: await Promise.all(tasks.map(task => filesOf(reader, task))),
      };
    }
    const follow = (heading: string, settings: object) =>
      runCommand('bash', ['-euc', commandsIn('operations', heading)], {
        cwd: production.release.folder,
        env: { ...process.env, ...settings, HOME: production.release.folder },
      });
    const backedUp = await everythingOn(server);
    expect(backedUp.files.flat()).toHaveLength(6);
    const sinceBackup = { ...days, cursor: (await poll(admin, days)).cursor };
    await follow('Backup', server.environment);
    await firm.addTask({ title: 'After the backup' });

    const { environment } = await production.newSurroundings();
    await follow('Restore', environment);
    const restored = await production.start(environment);
    expect(await everythingOn(restored)).toEqual(backedUp);
    expect((await poll(admin, sinceBackup)).full).toBe(false);
    expect((await poll(through(restored, admin), sinceBackup)).full).toBe(true);
  }
);

test('npm start reads .env, and on SIGTERM finishes the requests under way', async () => {
  const file = join(production.release.folder, '.env');
  const settings = Object.entries({ ...server.environment, PORT: 'overruled' });
  await writeFile(
    file,
    settings.map(([name, value]) => `${name}="${value}"\n`).join('')
  );
  onTestFinished(() => rm(file));
  const started = await production.release.start(
    { PORT: '0', npm_config_update_notifier: 'false' },
    ['npm', 'start']
  );
  onTestFinished(() => started.stop());

  const halfSent = request(`${started.url}/api/api-keys`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${scene.admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(halfSent, 'continue');

  const exitCode = started.stop();
  await expect.poll(() => started.output.join()).toContain('Stopping');
  const [answer] = await once(halfSent.end('{"name":"Late"}'), 'response');
  expect([answer.resume().statusCode, await exitCode]).toEqual([201, 0]);
  expect(() => process.kill(started.pid, 0)).toThrow('ESRCH');
});

test('a database from a newer release is refused', async () => {
  await server.query(
    "insert into drizzle.__drizzle_migrations (hash, created_at) select 'newer', max(created_at) + 1 from drizzle.__drizzle_migrations"
  );
  await expect(production.start()).rejects.toThrow(
    /^This database belongs to a newer release/
  );
});
