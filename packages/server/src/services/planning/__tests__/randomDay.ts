// A seeded day with every rule mixed in, which can be taken on to its middle.
import { MINUTE_MS, toIso, toMillis, weekdayOf } from '@vanward/shared';
import fc from 'fast-check';
import { vi } from 'vitest';
import { at, pair, placeAt, TODAY, type Day } from './inTown';

const after = (clockTime: string, minutes: number) =>
  toIso(toMillis(at(clockTime)) + minutes * MINUTE_MS);

export function randomDay(day: Day, seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat(1e6)), { numRuns: 3000, seed });
  const below = (count: number) => draws.pop() % count;
  const pick = <Item>(...items: Item[]) => items[below(items.length)];
  const oneIn = (count: number) => below(count) === 0;
  const house = () => day.houses[below(day.houses.length)];
  const [depot, door] = [placeAt(house()), house()];
  /** Figures can be compared to the second only while the clock stands still. */
  const stopClockAt = (instant: string) =>
    vi
      .spyOn(day.server.clock, 'now')
      .mockImplementation(() => new Date(instant));

  const profile = () => ({
    vehicle: pick('car', 'car', 'bicycle'),
    startPlace: pick(depot, depot, placeAt(house()), null),
    endPlace: pick(depot, null),
    workHours: pick(
      { start: '07:00', end: '13:00' },
      { start: '08:00', end: '15:00' },
      null
    ),
    workBreak: pick({ earliest: '10:00', latest: '11:30', minutes: 30 }, null),
    capacity: pick(12, 20, null),
    maxWeight: pick(60.5, null),
    skills: pick([], ['gas'], ['Gas', 'cold']),
    reloadMin: pick(10, null),
    maxDayMin: pick(240, null, null),
    weekdays: {
      [weekdayOf(TODAY)]: pick(
        {},
        {},
        {},
        {},
        {},
        { off: true },
        { workHours: { start: '09:00', end: '12:30' } }
      ),
    },
  });

  function stop(from: string) {
    const opens = 15 * below(20);
    const [windowStart, windowEnd] = [
      after(from, opens),
      after(from, opens + pick(20, 60, 180)),
    ];
    return {
      ...(oneIn(6) ? door : house()),
      durationMin: pick(5, 15, 40),
      ...pick(
        {},
        {},
        {},
        { windowEnd },
        { windowStart, windowEnd },
        {
          windowStart,
          windowEnd,
          secondWindowStart: after(from, opens + 240),
          secondWindowEnd: after(from, opens + 300),
        }
      ),
    };
  }

  function job(from: string) {
    const goods = {
      load: pick(0, 2, 5, 9),
      weight: pick(0, 0, 12.3, 30.1),
      skills: pick([], [], [], [], ['gas'], ['COLD']),
      priority: oneIn(8) ? 'urgent' : 'normal',
    };
    const first = {
      ...stop(from),
      ...goods,
      readyAt: oneIn(7) ? after('07:00', 15 * below(24)) : null,
    };
    return oneIn(4)
      ? pair(first, { ...stop(from), ...goods })
      : [{ ...first, type: pick('delivery', 'delivery', 'pickup', 'service') }];
  }

  const addJobs = (count: number, from = '06:30') =>
    day.add(Array.from({ length: count }, () => job(from)).flat());

  return {
    pick,
    addJobs,
    async open(jobCount: number) {
      stopClockAt(at('06:00'));
      for (const driver of day.drivers) await day.equip(driver, profile());
      return addJobs(jobCount);
    },
    /** Each driver makes their first stop, and some set off for the next or report where they are. */
    async workUntilTen() {
      const lists = await day.lists();
      stopClockAt(at('09:00'));
      for (const [index, [id]] of lists.entries())
        if (id)
          await day.work(
            day.drivers[index],
            { id },
            'start',
            'arrive',
            'complete'
          );
      stopClockAt(at('10:00'));
      for (const [index, [, id]] of lists.entries()) {
        const driver = day.drivers[index];
        if (id && oneIn(3)) await day.work(driver, { id }, 'start');
        else if (oneIn(2)) await day.report(driver, house());
      }
    },
  };
}
