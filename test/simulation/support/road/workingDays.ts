// A driver and a dispatcher at work on a bad network, with a record of all that the phone confirmed.
import { setTimeout as pause } from 'node:timers/promises';
import { DAY_MS } from '@vanward/shared';
import { selectMyPayments } from '../../../../packages/mobile/src/store/door/doorSelectors';
import { sendingRequested } from '../../../../packages/mobile/src/store/driver/driverEvents';
import { serverNow } from '../../../../packages/mobile/src/store/serverNow';
import { selectMember } from '../../../../packages/mobile/src/store/session/sessionSlice';
import { TapError } from '../../../../packages/mobile/src/store/outbox/TapError';
import {
  below,
  fraction,
  seededRandom,
} from '../../../../packages/planner/src/search/random';
import type { Phone } from '../eachPhone';
import { MISHAPS } from '../network';
import { launchApp } from '../phone';
import { beginDay } from './day';
import { driverOn } from './driver';
import { officeOn } from './office';

export async function simulateWork(
  phone: Phone,
  { seed, stepCount }: { seed: number; stepCount: number }
) {
  const day = await beginDay(phone, seed);
  const { driver, network, hardware, time, random, record, pick, count } = day;
  const networkRandom = seededRandom(-seed);
  const office = officeOn(day);
  const taps = driverOn(day, office);

  /** For what only a driver's screens offer, and not from behind an open pad. */
  const onToday = (run: () => unknown) => () =>
    !day.pad && selectMember(day.app.getState())?.role === 'driver' && run();

  const flaky = () =>
    network.behave(() =>
      fraction(networkRandom) < 0.35 ? pick(MISHAPS, networkRandom) : null
    );

  async function restart() {
    day.pad = null;
    day.app.crash();
    day.app = await launchApp(hardware, network.url, driver);
  }

  /** The phone hears from the server once afterwards, as it cannot otherwise know. */
  async function wrongClock() {
    hardware.diskFull = false;
    time.setPhoneAhead(
      pick([0, 90_000, -7_200_000, 3 * DAY_MS, -400 * DAY_MS])
    );
    network.mend();
    do await day.app.poll();
    while (serverNow(day.app.getState()) !== time.now());
  }

  const happenings = {
    step: [40, taps.tapMainButton],
    drive: [20, taps.drive],
    poll: [12, () => day.app.poll()],
    wait: [10, () => pause(5, day.app.dispatch(sendingRequested()))],
    meddle: [5, office.meddle],
    signal: [
      6,
      () => pick([flaky, flaky, network.cut, network.cut, network.mend])(),
    ],
    photo: [3, onToday(taps.photo)],
    dropPhoto: [1, onToday(taps.dropPhoto)],
    reload: [2, onToday(taps.reload)],
    mistake: [2, onToday(taps.markMistake)],
    loadVan: [2, onToday(taps.loadVan)],
    replanReloads: [1, office.replanReloads],
    changeRole: [1, office.changeRole],
    restart: [3, restart],
    disk: [4, () => (hardware.diskFull = fraction(random) < 0.1)],
    shift: [4, onToday(taps.changeShift)],
    wrongClock: [1, wrongClock],
  } as const;
  const lots = Object.entries(happenings).flatMap(([name, [weight, run]]) =>
    Array.from({ length: weight }, () => ({ name, run }))
  );

  while (record.steps.length < stepCount) {
    time.pass(1000 + below(random, 120_000));
    const { name, run } = pick(lots);
    count(name);
    try {
      await run();
    } catch (error) {
      if (!(error instanceof TapError && hardware.diskFull)) throw error;
    }
    await taps.readRefusals();
  }

  hardware.diskFull = false;
  network.mend();
  await restart();
  await day.app.sendAll();
  await network.quiet();
  await taps.readRefusals();
  await day.app.poll();
  const shown = day.app.tasks();
  const shownPayments = selectMyPayments(day.app.getState());
  day.app.crash();
  return { ...record, shown, shownPayments };
}
