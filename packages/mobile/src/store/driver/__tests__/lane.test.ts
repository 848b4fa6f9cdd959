// How a lane paces itself.
import { MINUTE_MS } from '@vanward/shared';
import { afterEach, expect, test, vi } from 'vitest';
import { openLane } from '../lane';

afterEach(() => void vi.useRealTimers());

test('a failing lane slows to a try a minute, heeds a wake but no nudge, and ends with its session', async () => {
  vi.useFakeTimers();
  const session = new AbortController();
  const work = vi.fn().mockRejectedValue(new Error('No answer'));
  const lane = openLane(session.signal, work);
  lane.wake();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(work.mock.calls.length).toBeGreaterThanOrEqual(15);
  expect(work.mock.calls.length).toBeLessThanOrEqual(20);

  work.mockClear();
  lane.nudge();
  expect(work).toHaveBeenCalledTimes(0);
  lane.wake();
  session.abort();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(work).toHaveBeenCalledTimes(1);
});
