// The rules that the phone's and the browser's adapters share.
import { afterEach, expect, it, vi } from 'vitest';
import { FileError } from '../../FileError';
import { readChosen } from '../picking';
import { inkOf } from '../signature';
import { supervise, toAnswer } from '../transfers';

afterEach(() => vi.useRealTimers());

const stroke = (...points) => ({ points: points.map(([x, y]) => ({ x, y })) });

it.each([
  ['none', []],
  ['dots', [stroke([50, 50])]],
  ['dots', [stroke([50, 50], [53, 54], [49, 52]), stroke([200, 90])]],
  ['signature', [stroke([50, 50]), stroke([10, 10], [30, 25], [10, 12])]],
])('tells ink that is %s', (ink, strokes) => expect(inkOf(strokes)).toBe(ink));

it('keeps the good files beside one that cannot be read, and names it', async () => {
  const read = name => {
    if (name === 'broken') throw new Error('No such picture');
    if (name === 'huge') throw new FileError('disk-full');
    return { fileName: name };
  };
  expect(await readChosen(['a', 'broken', 'b'], String, read)).toEqual({
    status: 'picked',
    files: [{ fileName: 'a' }, { fileName: 'b' }],
    leftOut: ['broken was left out: it could not be opened.'],
  });
  expect((await readChosen(['huge'], String, read)).message).toMatch(
    'out of storage'
  );
  expect(await readChosen([], String, read)).toEqual({ status: 'cancelled' });
});

it("keeps the status of a proxy's error page", () =>
  expect(toAnswer(502, '<html>')).toEqual({ status: 502, body: null }));

function endlessTransfer(signal?) {
  const transfer = { cancel: vi.fn() };
  transfer.fault = supervise({ signal }, report => {
    transfer.report = report;
    return { result: new Promise(() => undefined), cancel: transfer.cancel };
  }).catch(({ code }) => code);
  return transfer;
}

it('lets a slow transfer run, and ends one that stalls', async () => {
  vi.useFakeTimers();
  const { report, cancel, fault } = endlessTransfer();
  for (let sent = 1; sent < 20; sent += 1) {
    vi.advanceTimersByTime(50_000);
    report(sent, 100);
  }
  expect(cancel).not.toHaveBeenCalled();
  vi.advanceTimersByTime(60_000);
  expect(await fault).toBe('network');
  expect(cancel).toHaveBeenCalledOnce();
});

it('stops a transfer that is cancelled', async () => {
  vi.useFakeTimers();
  const controller = new AbortController();
  const { cancel, fault } = endlessTransfer(controller.signal);
  controller.abort();
  expect(await fault).toBe('cancelled');
  expect(cancel).toHaveBeenCalledOnce();
});
