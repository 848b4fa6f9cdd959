// Time that moves only when told to. The process's clock is the phone's, which may be wrong; the server's is true.
import type { TestServer } from '../../support/server';

/** Starts early on a working day, so that no test meets midnight by chance. */
export function takeOverTime({ clock }: TestServer) {
  const realNow = Date.now;
  let now = new Date().setUTCHours(7, 0, 0, 0);
  let phoneAheadMs = 0;
  Date.now = () => now + phoneAheadMs;
  clock.set(now);
  return {
    now: () => now,
    pass: (ms: number) => void (now += ms),
    setPhoneAhead(ms: number) {
      phoneAheadMs = ms;
      clock.set(now);
    },
    release() {
      Date.now = realNow;
      clock.set(realNow());
    },
  };
}
