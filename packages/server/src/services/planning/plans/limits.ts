// The limits that a plan keeps beyond what people have set: an ordinary day, a margin, and real roads only.
import { driveSeconds, type Posed } from '../solving/problem';

const HOUR_S = 3600;
const ORDINARY_DAY_S = 10 * HOUR_S;
/** How much of a window that lies outside the ordinary day may be used. */
const STRETCH_S = 2 * HOUR_S;
/** Stops are planned this long before their windows close, so that a few seconds' drift makes none late. */
export const MARGIN_S = 60;

/** A driver without set hours works an ordinary day, which stretches only for a window outside it. `starts` are the vans' usual ones. */
export function keepOrdinaryDays({ problem }: Posed, starts: number[]) {
  const { stops, vehicles } = problem;
  const unbounded = vehicles.filter(van => van.hours.to === Infinity);
  if (unbounded.length === 0) return;
  for (const van of unbounded)
    van.hours.to = starts[vehicles.indexOf(van)]! + ORDINARY_DAY_S;

  const dawn = Math.min(...starts);
  const dusk = Math.max(...vehicles.map(van => van.hours.to));
  for (const {
    windows: [window],
  } of stops) {
    window.from = Math.max(window.from, Math.min(dawn, window.to - STRETCH_S));
    window.to = Math.min(window.to, Math.max(dusk, window.from + STRETCH_S));
  }
  const evening = stops.filter(
    ({ windows: [window] }) => window.from + STRETCH_S > dusk
  );
  for (const van of unbounded) {
    const homecomings = evening.map(
      ({ windows: [window], service, place }) =>
        window.to + service + driveSeconds(problem, van, place, van.end)
    );
    van.hours.to = Math.max(van.hours.to, ...homecomings);
  }
}

export function keepMargins({ problem }: Posed) {
  for (const {
    windows: [window],
  } of problem.stops)
    window.to = Math.max(window.from, window.to - MARGIN_S);
}

/**
 * No van is sent along a straight line to a stop off its roads, unless a dispatcher put it there
 * or the map lacks most of the day. Takes out the stops that no van can reach, and gives their places.
 */
export function keepToRoads({ problem, matrices }: Posed, staysPut: boolean[]) {
  const barred = matrices.map(({ size, seconds, offRoad }) => {
    if (offRoad.length * 2 > size) return new Set();
    const places = offRoad.filter(place => staysPut[place] === false);
    for (const place of places) {
      for (let other = 0; other < size; other++)
        seconds[other * size + place] = seconds[place * size + other] =
          Infinity;
    }
    return new Set(places);
  });
  const isRoadless = (place: number) =>
    barred.every(places => places.has(place));
  problem.stops = problem.stops.filter(stop => !isRoadless(stop.place));
  return [...staysPut.keys()].filter(isRoadless);
}
