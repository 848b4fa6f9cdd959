// Works through one queue at its own pace, backing off while it fails.
import { MINUTE_MS } from '@vanward/shared';
import { backoffMs } from '../../helpers/backoff';

/** `workNext` answers whether it found anything to do, and rejects if that should be tried again later. */
export function createRetryLoop(
  signal: AbortSignal,
  workNext: () => Promise<boolean>
) {
  let running = false;
  let wanted = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retry));

  async function run() {
    running = true;
    while (wanted && !signal.aborted) {
      wanted = false;
      try {
        if (await workNext()) wanted = true;
        failures = 0;
      } catch {
        failures += 1;
      }
    }
    running = false;
    if (failures > 0 && !signal.aborted)
      retry = setTimeout(runNow, backoffMs(failures, MINUTE_MS));
  }

  /** Tries now, cutting short any wait. */
  function runNow() {
    clearTimeout(retry);
    wanted = true;
    if (!running) void run();
  }

  /** Tries now, unless the loop is waiting after a failure. */
  function runUnlessFailing() {
    if (failures === 0) runNow();
  }

  /** Tries now, and forgets the failures so far: a signal that has just come back often drops a first try. */
  function startOver() {
    failures = 0;
    runNow();
  }

  return { runNow, runUnlessFailing, startOver };
}

/** Works on each item in turn. One that fails holds up no other, and the first failure is thrown at the end. */
export async function tryEach<Item>(
  items: Item[],
  signal: AbortSignal,
  work: (item: Item) => Promise<unknown>
) {
  const failures: unknown[] = [];
  for (const item of items) {
    if (!signal.aborted)
      await work(item).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
