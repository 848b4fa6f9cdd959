// How a retry loop paces itself.
import { MINUTE_MS } from '@vanward/shared';
import { afterEach, expect, test, vi } from 'vitest';
import { createRetryLoop } from '../retryLoop';

afterEach(() => void vi.useRealTimers());

test('a failing loop slows to a try a minute, runs sooner only when told to run now, and ends with its session', async () => {
  vi.useFakeTimers();
  const lifetime = new AbortController();
  const work = vi.fn().mockRejectedValue(new Error('No answer'));
  const loop = createRetryLoop(lifetime.signal, work);
  loop.runNow();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(work.mock.calls.length).toBeGreaterThanOrEqual(15);
  expect(work.mock.calls.length).toBeLessThanOrEqual(20);

  work.mockClear();
  loop.runUnlessFailing();
  expect(work).toHaveBeenCalledTimes(0);
  loop.runNow();
  lifetime.abort();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(work).toHaveBeenCalledTimes(1);
});

test('a try that is lost just after a long time offline is repeated within a second', async () => {
  vi.useFakeTimers();
  const lifetime = new AbortController();
  const work = vi.fn().mockRejectedValue(new Error('No answer'));
  const loop = createRetryLoop(lifetime.signal, work);
  loop.runNow();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  work.mockClear();
  loop.startOver();
  await vi.advanceTimersByTimeAsync(1000);
  lifetime.abort();
  expect(work).toHaveBeenCalledTimes(2);
});
