import { once } from 'node:events';
import { createServer } from 'node:http';
import { accountApi, locationApi, taskApi } from '@vanward/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttp } from '../http';

const refusal = (code: string, fields?: object) =>
  JSON.stringify({ error: { code, message: 'No', fields } });

const answeredWith = (status: number, body: string) =>
  connectTo(
    createServer((_, response) => response.writeHead(status).end(body))
  );

async function connectTo(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const session = {
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'first',
  };
  const onUnauthorised = vi.fn();
  return {
    session,
    onUnauthorised,
    ...createHttp({ readSession: () => session, onUnauthorised }),
  };
}

test("a refusal keeps the server's words and fields", async () => {
  const { call } = await answeredWith(
    422,
    refusal('invalid', { name: 'Enter a name' })
  );
  await expect(call(accountApi.get, {})).rejects.toMatchObject({
    message: 'No',
    fields: { name: 'Enter a name' },
    retryable: false,
  });
});

test("the server's 401 ends the session that it answers, and no later one", async () => {
  const { call, session, onUnauthorised } = await answeredWith(
    401,
    refusal('unauthorised')
  );
  const late = call(accountApi.get, {});
  session.token = 'second';
  await expect(late).rejects.toThrow();
  expect(onUnauthorised).not.toHaveBeenCalled();
  await expect(call(accountApi.get, {})).rejects.toThrow();
  expect(onUnauthorised).toHaveBeenCalledOnce();
});

test.each([200, 401, 404])(
  "a Wi-Fi login page's %i is neither success nor sign-out",
  async status => {
    const { call, onUnauthorised } = await answeredWith(
      status,
      '<h1>Log in</h1>'
    );
    await expect(call(accountApi.get, {})).rejects.toMatchObject({
      retryable: true,
    });
    await expect(
      call(locationApi.send, { body: { points: [] } })
    ).rejects.toMatchObject({ retryable: true });
    expect(onUnauthorised).not.toHaveBeenCalled();
  }
);

test('a parameter stays inside its part of the path', () => {
  const { locate } = createHttp({
    readSession: () => ({ serverUrl: '', token: null }),
  });
  expect(locate(taskApi.get, { params: { id: 'a/b?c' } }).url).toBe(
    '/api/tasks/a%2Fb%3Fc'
  );
});

/** A server that hangs up on each request until it is given an answer. */
async function silentServer() {
  const heard = { keys: [], answers: [] };
  const server = createServer((request, response) => {
    heard.keys.push(request.headers['idempotency-key']);
    const [status, body] = heard.answers.shift() ?? [];
    if (status) response.writeHead(status).end(body);
    else response.destroy();
  });
  return { ...heard, ...(await connectTo(server)) };
}
const rename = { params: { id: 'a' }, body: { version: 1, title: 'Crate' } };

test('a write whose answer is lost is sent under one key until its outcome is known', async () => {
  const { call, keys, answers } = await silentServer();
  answers.push([], [409, refusal('in_progress')], [200, '{"version":2}']);
  expect(await call(taskApi.update, rename)).toEqual({ version: 2 });
  expect(keys).toEqual(Array(3).fill(expect.stringContaining(keys[0])));
});

test('an unconfirmed write keeps its key for the next try, and no longer', async () => {
  const { call, keys, answers } = await silentServer();
  await expect(call(taskApi.update, rename, { retryForMs: 1 })).rejects.toThrow(
    'not confirmed'
  );
  answers.push([200, '{}'], [200, '{}']);
  await call(taskApi.update, rename);
  expect(new Set(keys).size).toBe(1);
  await call(taskApi.update, rename);
  expect(new Set(keys).size).toBe(2);
});

test('signing out ends the asking, and a read is tried once', async () => {
  const { call, keys, session } = await silentServer();
  const asking = call(taskApi.update, rename, { retryForMs: Infinity });
  session.token = null;
  await expect(asking).rejects.toThrow();
  await expect(call(accountApi.get, {})).rejects.toThrow();
  expect(keys).toEqual([expect.any(String), undefined]);
});
