// The rules that the phone's and the browser's adapters share.
import { afterEach, expect, it, vi } from 'vitest';
import { telephoneUrl } from '../linkUrls';
import { supervise, toAnswer } from '../transfers';

afterEach(() => vi.useRealTimers());

it.each([
  ['020 7946 0000', 'tel:02079460000'],
  ['+44 (0)20 7946-0000', 'tel:+442079460000'],
  ['(202) 555-0100 ext. 12', 'tel:2025550100,12'],
])('dials %s', (phone, url) => expect(telephoneUrl(phone)).toBe(url));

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
