// How long a van is out, waiting included and its break left aside.
import type { Solution } from './solution';

export function spanOf({ model, timetable }: Solution, route: number) {
  const { head, tail } = model.vans[route]!;
  const { time } = timetable.earliest;
  return time[tail]! - time[head]!;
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
  for (; node < model.stopCount; node = next[node]!) {
    clock += model.service[node]!;
    if (clock <= time[node]!) return 0;
    clock += legTime[node]!;
  }
  return clock > time[node]! ? clock - time[node]! : 0;
}
