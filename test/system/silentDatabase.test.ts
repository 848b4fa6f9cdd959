// A failover as the server meets it: its open database sockets go silent, while new ones work.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { makeFirm } from '../support/firm';
import { inProduction } from './support/production';

const production = inProduction();

/** Passes connections on to the test's own database. */
async function openRelay(databaseUrl: string) {
  const { host, port } = new pg.Client({ connectionString: databaseUrl });
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const sockets: Socket[] = [];
  const relay = createServer({ allowHalfOpen: true }, near => {
    const far = connect(target);
    near.pipe(far).pipe(near);
    for (const socket of [near, far])
      sockets.push(socket.on('error', () => undefined));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return {
    url: url.href,
    silence: () => sockets.forEach(socket => socket.unpipe()),
  };
}

test('service returns within the time limit, a lock left behind is freed, and SIGTERM still ends the process', async () => {
  const { DATABASE_URL } = production.surroundings.environment;
  const relay = await openRelay(DATABASE_URL);
  const server = await production.start({
    DATABASE_URL: relay.url,
    DATABASE_TIMEOUT_S: '3',
  });
  const { admin } = await makeFirm(server, { drivers: 0 });
  const rename = (name: string) => admin.patch('/organisation', { name });
  const health = () => server.nobody.get('/health');
  await Promise.all(Array.from({ length: 20 }, health));

  // A write is made to wait, so that it gets the firm's lock just as its socket dies.
  const direct = new pg.Client({ connectionString: DATABASE_URL });
  await direct.connect();
  await direct.query('begin; select from change_counters for update');
  const cutOff = rename('Lost').then(({ status }) => status);
  await expect
    .poll(
      async () =>
        (
          await direct.query(
            'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))'
          )
        ).rowCount
    )
    .toBe(1);
  relay.silence();
  await direct.end();

  await health();
  expect(await cutOff).toBe(503);
  const statuses = await Promise.all(Array.from({ length: 20 }, health));
  expect(statuses.map(({ status }) => status)).toEqual(Array(20).fill(200));
  await rename('Back').expect(200);

  relay.silence();
  expect(await server.stop()).toBe(0);
});
