import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceDrivenM, wasOnTime } from '../metrics';

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;
const fix = (seconds: number, metresNorth: number, accuracyM = 10) => ({
  at: seconds * 1000,
  lat: metresNorth / METRES_PER_DEGREE,
  lng: 0,
  accuracyM,
});

describe('distance', () => {
  test('keeps an accuracy of 50 m and ignores worse', () => {
    expect(distanceDrivenM([fix(0, 0), fix(30, 900, 50), fix(60, 600)])).toBe(
      1200
    );
    expect(distanceDrivenM([fix(0, 0), fix(30, 900, 50.1), fix(60, 600)])).toBe(
      600
    );
  });

  test('keeps 59 m/s and ignores 61 m/s', () => {
    expect(distanceDrivenM([fix(0, 0), fix(10, 100), fix(20, 690)])).toBe(690);
    expect(distanceDrivenM([fix(0, 0), fix(10, 100), fix(20, 710)])).toBe(100);
  });

  test('drops a bad first fix even where a later fix could be reached from it', () => {
    expect(
      distanceDrivenM([fix(0, -2000), fix(30, 0), fix(60, 300), fix(90, 600)])
    ).toBe(600);
  });

  test('is unknown without two fixes, and 0 when parked', () => {
    expect(distanceDrivenM([])).toBeNull();
    expect(distanceDrivenM([fix(0, 0)])).toBeNull();
    expect(distanceDrivenM([fix(0, 0), fix(30, 0)])).toBe(0);
  });

  test('is unchanged by wild fixes, wherever they fall', () => {
    const hops = fc.array(fc.integer({ min: 0, max: 900 }), {
      minLength: 5,
      maxLength: 40,
    });
    const wild = fc.array(
      fc.record({
        after: fc.integer({ min: -1, max: 40 }),
        metres: fc.integer({ min: 2e5, max: 5e6 }),
      }),
      { maxLength: 4 }
    );
    fc.assert(
      fc.property(hops, wild, (lengths, strays) => {
        let total = 0;
        const good = [0, ...lengths].map((length, index) =>
          fix(index * 30, (total += length))
        );
        const all = [
          ...good,
          ...strays.map(({ after, metres }) => fix(after * 30 + 15, metres)),
        ];
        expect(distanceDrivenM(all.sort((a, b) => a.at - b.at))).toBe(total);
      }),
      { seed: 1 }
    );
  });

  const folder = process.env.PUBLIC_DATA_DIR;
  test.runIf(folder)('of a real drive is its known length', () => {
    const gpx = readFileSync(
      join(folder!, 'traces/around-visnjan-with-car.gpx'),
      'utf8'
    );
    const fixes = [
      ...gpx.matchAll(/<trkpt lat="(.+?)" lon="(.+?)".*?<time>(.+?)</gs),
    ].map(([, lat, lng, at]) => ({
      lat: Number(lat),
      lng: Number(lng),
      at: at!,
      accuracyM: 5,
    }));
    expect(fixes).toHaveLength(104);
    expect(distanceDrivenM(fixes)).toBe(2733);
  });
});

describe('time', () => {
  test("an arrival is on time up to the window's end", () => {
    expect([
      wasOnTime(5, 5),
      wasOnTime(6, 5),
      wasOnTime(null, 5),
      wasOnTime(5, null),
    ]).toEqual([true, false, null, null]);
  });
});
