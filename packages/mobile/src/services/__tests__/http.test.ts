import { once } from 'node:events';
import { createServer } from 'node:http';
import { accountApi, locationApi, taskApi } from '@vanward/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createHttp } from '../http';

const refusal = (code: string, fields?: object) =>
  JSON.stringify({ error: { code, message: 'No', fields } });

async function answeredWith(status: number, body: string) {
  const server = createServer((_, response) =>
    response.writeHead(status).end(body)
  );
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
