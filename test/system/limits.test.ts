// Limits on size and rate, headers, a reverse proxy in front, and care for the data folder.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, symlink, utimes } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY_MS, MEGABYTE } from '@vanward/shared';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { linkIn } from '../../dev/mailbox/mailbox';
import { jobHandlers } from '../../packages/server/src/jobs/handlers';
import { makeFirm, uniqueEmail, type Firm } from '../support/firm';
import { startTestServer, type TestServer } from '../support/server';
import { readTask } from '../support/work';
import { usualCaller } from './support/accessTable';
import { ENDPOINTS, send } from './support/calls';
import { attach, download, somePdf } from './support/files';

const PUBLIC_URL = 'https://dispatch.example.com';

let server: TestServer;
let firm: Firm;
beforeAll(async () => {
  server = await startTestServer({
    settings: { PUBLIC_URL, PROXY_COUNT: '1' },
  });
  firm = await makeFirm(server);
});
afterAll(() => server.stop());

test('every route refuses a body past its limit, and names the limit', async () => {
  const megabytes = {
    'POST /imports': 20,
    'POST /client-imports': 20,
    'POST /imports/preview-pasted': 10,
  };
  for (const [route, { body, upload }] of Object.entries(ENDPOINTS)) {
    if (!body) continue;
    const limit = megabytes[route] ?? (upload ? 10 : 2);
    const filling = 'x'.repeat(limit * MEGABYTE + 1);
    const { token } =
      usualCaller(route) === 'driver' ? firm.drivers[0] : firm.admin;
    const answer = await send(server.url, route, token, {
      params: { id: randomUUID(), date: firm.today(), token: randomUUID() },
      ...(upload
        ? { file: { name: 'big', bytes: filling } }
        : { body: { filling } }),
    });
    expect([answer.status, answer.body.error.message], route).toEqual([
      413,
      expect.stringMatching(`${limit}\\sMB`),
    ]);
  }
});

test('a compressed body counts by its unpacked size', async () => {
  const { status } = await fetch(`${server.url}/api/auth/codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'content-encoding': 'gzip' },
    body: gzipSync(' '.repeat(3 * MEGABYTE)),
  });
  expect(status).toBe(413);
});

test("a key's 6,001st request in a minute gets 429, which stops nobody else", async () => {
  const { admin, drivers } = await makeFirm(server);
  const { body: key } = await admin.post('/api-keys', { name: 'Shop' });
  for (let count = 1; count < 6000; count++)
    await server.context.limits.requests.spend(key.id);
  expect((await send(server.url, 'GET /members', key.secret)).status).toBe(200);
  const { status, headers } = await send(
    server.url,
    'GET /members',
    key.secret
  );
  expect([status, headers.get('retry-after')]).toEqual([
    429,
    expect.stringMatching(/^\d+$/),
  ]);
  for (const person of [admin, ...drivers]) await person.get('/me').expect(200);
});

const askFrom = ({ nobody }: TestServer, forwardedFor: string) =>
  nobody
    .post('/auth/codes', { email: uniqueEmail() })
    .set('X-Forwarded-For', forwardedFor);

test('behind a proxy, limits follow the address that the proxy saw', async () => {
  await server.context.limits.signInsByNetwork.spend('192.0.2.1', 1000);
  await askFrom(server, '192.0.2.1').expect(429);
  await askFrom(server, '192.0.2.2, 192.0.2.1').expect(429);
  await askFrom(server, '192.0.2.2').expect(202);
});

test('with no proxy, a forwarded address is not believed', async () => {
  const direct = await startTestServer();
  onTestFinished(direct.stop);
  await direct.context.limits.signInsByNetwork.spend('127.0.0.1', 1000);
  await askFrom(direct, '192.0.2.2').expect(429);
});

test('mailed links lead to PUBLIC_URL, whichever host the request names', async () => {
  const email = uniqueEmail();
  await server.nobody
    .post('/auth/codes', { email })
    .set({ Host: 'other.example', 'X-Forwarded-Host': 'other.example' })
    .expect(202);
  expect(
    new URL(linkIn(server.mailbox.mails.find(mail => mail.to === email))).origin
  ).toBe(PUBLIC_URL);
});

test.each(['/api/health', '/api/members', '/nowhere'])(
  '%s has the security headers',
  async path => {
    const response = await fetch(server.url + path, {
      headers: { origin: 'https://other.example' },
    });
    const headers = Object.fromEntries(response.headers);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
    });
    expect(headers['content-security-policy']).not.toMatch(/https?:|\*/);
    expect(Object.keys(headers).join()).not.toMatch(
      /x-powered-by|access-control/
    );
  }
);

test.runIf(existsSync('/dev/full'))(
  'a full data folder refuses an upload plainly, and keeps no part of it',
  async () => {
    const { files } = server.context;
    const { put } = files;
    let refusedKey = '';
    vi.spyOn(files, 'put').mockImplementationOnce(async (key, bytes) => {
      refusedKey = key;
      await mkdir(dirname(files.pathOf(key)), { recursive: true });
      await symlink('/dev/full', `${files.pathOf(key)}.partial`);
      return put(key, bytes);
    });
    const [task, bytes] = [await firm.addTask(), somePdf()];
    const { body } = await attach(firm.admin, task, bytes).expect(507);
    expect(body.error.message).toContain('disk is full');
    expect((await readTask(firm.admin, task)).documents).toEqual([]);
    expect(await readdir(dirname(files.pathOf(refusedKey)))).toEqual([]);

    const stored = await attach(firm.admin, task, bytes).expect(201);
    expect(await download(firm.admin, stored.body)).toEqual(bytes);
  }
);

test('the hourly sweep spares the files of an earlier database', async () => {
  const { files } = server.context;
  const key = randomUUID();
  const lastWeek = new Date(Date.now() - 7 * DAY_MS);
  await files.put(key, somePdf());
  await utimes(files.pathOf(key), lastWeek, lastWeek);
  await jobHandlers(server.context).sweep({});
  expect(existsSync(files.pathOf(key))).toBe(true);
});
