// Sends a write again until the server says what became of it. Its Idempotency-Key keeps it from being made twice.
import { MINUTE_MS } from '@vanward/shared';
import { v4 as uuid } from 'uuid';
import { backoffMs } from '../helpers/backoff';
import { isEqual } from '../helpers/differences';
import { ApiError, UnconfirmedError } from './ApiError';

interface Write<Answer> {
  /** Equal for a write that the user asks for a second time. */
  request: unknown;
  send: (key: string) => Promise<Answer>;
  retryForMs?: number;
  /** False once the caller has hung up or signed out. */
  isWanted: () => boolean;
}

const USUAL_RETRY_FOR_MS = 5000;
const FIRST_PAUSE_MS = 100;
const LONGEST_PAUSE_MS = 2000;
/** After this long, the same request is taken to be a new write and not another try. */
const KEY_REUSED_FOR_MS = 10 * MINUTE_MS;

const pause = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

export function createWriter() {
  let unconfirmed: { request: unknown; key: string; until: number } | undefined;

  /** Pressing Save again after an unconfirmed write asks about that write. */
  function keyFor(request: unknown) {
    const last = unconfirmed;
    unconfirmed = undefined;
    return last && Date.now() < last.until && isEqual(last.request, request)
      ? last.key
      : uuid();
  }

  return async function write<Answer>({
    request,
    send,
    retryForMs = USUAL_RETRY_FOR_MS,
    isWanted,
  }: Write<Answer>) {
    const key = keyFor(request);
    let silentSince: number | undefined;
    let failures = 0;
    do {
      try {
        return await send(key);
      } catch (error) {
        const code = error instanceof ApiError && error.code;
        if (code === 'in_progress') silentSince = undefined;
        else if (code === 'unreachable') silentSince ??= performance.now();
        else throw error;
      }
      if (silentSince && performance.now() - silentSince >= retryForMs) break;
      failures += 1;
      await pause(backoffMs(failures, LONGEST_PAUSE_MS, FIRST_PAUSE_MS));
    } while (isWanted());
    unconfirmed = { request, key, until: Date.now() + KEY_REUSED_FOR_MS };
    throw new UnconfirmedError();
  };
}
