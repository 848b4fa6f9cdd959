// A board's changes are sent one at a time, since each names the versions that the one before it leaves.
import type { CallOptions, Http } from '../../services/http';

/** The board goes on showing a change while the connection is down, and learns its outcome when that returns. */
export const UNTIL_ANSWERED: CallOptions = { retryForMs: Infinity };

const lastSent = new WeakMap<Http, Promise<unknown>>();

export function inTurn<Result>(http: Http, send: () => Promise<Result>) {
  const sent = (lastSent.get(http) ?? Promise.resolve()).then(send, send);
  lastSent.set(http, sent);
  return sent;
}
