// A webhook receiver on this computer, which keeps what it is sent.
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Task } from '@vanward/shared';

export interface Received {
  path: string;
  headers: Record<string, string>;
  text: string;
  type: string;
  data: Task;
  /** By `performance.now()`. */
  at: number;
}

/** Gives a status, or undefined to leave the response to the caller. */
type Answer = (call: Received, response: ServerResponse) => number | undefined;

export async function openReceiver(answer: Answer = () => 204) {
  const server = createServer((request, response) => {
    let text = '';
    request.setEncoding('utf8').on('data', (part: string) => (text += part));
    request.on('end', () => {
      const call = {
        ...(JSON.parse(text) as Pick<Received, 'type' | 'data'>),
        path: request.url!,
        headers: request.headers as Received['headers'],
        text,
        at: performance.now(),
      };
      receiver.calls.push(call);
      const status = receiver.answer(call, response);
      if (status) response.writeHead(status).end();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const receiver = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls: [] as Received[],
    answer,
    close() {
      server.close().closeAllConnections();
    },
  };
  return receiver;
}
