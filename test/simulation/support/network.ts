// The network between a simulated phone and the test's server: it counts what passes, and misbehaves on demand.
import { once } from 'node:events';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';

export const MISHAPS = [
  'request-lost',
  'answer-lost',
  'repeated',
  'overloaded',
  'throttled',
  'login-page',
] as const;
export type Mishap = (typeof MISHAPS)[number];

const FALSE_ANSWERS: Partial<Record<Mishap, number>> = {
  overloaded: 503,
  throttled: 429,
  'login-page': 200,
};

/** Headers and body as sent, without TLS and TCP. */
const sizeOf = ({ rawHeaders, url = '' }: IncomingMessage, body: Buffer) =>
  url.length + rawHeaders.join(': ').length + body.length;

export async function openNetwork(serverUrl: string) {
  const calls: { path: string; bytesUp: number; bytesDown: number }[] = [];
  let underWay = 0;
  let decide: (path: string) => Mishap | null | Promise<Mishap | null> = () =>
    null;

  async function forward(
    { url, method, headers }: IncomingMessage,
    body: Buffer
  ) {
    const [answer] = (await once(
      request(`${serverUrl}${url}`, { method, headers }).end(body),
      'response'
    )) as [IncomingMessage];
    return { answer, content: await buffer(answer) };
  }

  const relay = createServer((incoming, outgoing) => {
    const carry = async () => {
      const path = new URL(incoming.url ?? '', serverUrl).pathname.replace(
        '/api',
        ''
      );
      const body = await buffer(incoming);
      const mishap = await decide(path);
      if (mishap === 'request-lost') return outgoing.destroy();
      const falseStatus = mishap && FALSE_ANSWERS[mishap];
      if (falseStatus)
        return outgoing
          .writeHead(falseStatus, { 'content-type': 'text/html' })
          .end('<h1>Not the server</h1>');
      const [{ answer, content }] = await Promise.all([
        forward(incoming, body),
        mishap === 'repeated' && forward(incoming, body),
      ]);
      calls.push({
        path,
        bytesUp: sizeOf(incoming, body),
        bytesDown: sizeOf(answer, content),
      });
      if (mishap === 'answer-lost') return outgoing.destroy();
      return outgoing
        .writeHead(answer.statusCode ?? 502, answer.headers)
        .end(content);
    };
    underWay += 1;
    void carry()
      .catch(() => outgoing.destroy())
      .finally(() => (underWay -= 1));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    /** Those that reached the server. */
    calls,
    behave: (next: typeof decide) => void (decide = next),
    cut: () => void (decide = () => 'request-lost'),
    mend: () => void (decide = () => null),
    async quiet() {
      do await pause(1);
      while (underWay > 0);
    },
    close: () => relay.close().closeAllConnections(),
  };
}
