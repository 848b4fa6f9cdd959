// How long after its hours begin a van finishes, waiting included and its break left aside.
import type { Solution } from './solution';

export function spanOf({ model, timetable }: Solution, route: number) {
  const { freeFrom, tail } = model.vans[route]!;
  return timetable.earliest.time[tail]! - freeFrom;
}

/** How much later the van finishes if it reaches `first` only at `arrival`. Each wait on the way absorbs some. */
export function addedSpan(
  { model, next, legTime, timetable }: Solution,
  first: number,
  arrival: number
) {
  const { time } = timetable.earliest;
  let node = first;
  let clock = arrival;
  for (; node < model.firstEnd; node = next[node]!) {
    clock += model.service[node]!;
    if (clock <= time[node]!) return 0;
    clock += legTime[node]!;
  }
  return clock > time[node]! ? clock - time[node]! : 0;
}
