// Which stops at one place could share a visit.
import type { Problem } from '../types';
import { windowsOf } from './problem';

/** Parts stops into the fewest groups whose windows meet, so that no van is paid to wait at a door for a later window. */
export function groupIntoVisits({ stops }: Problem, atPlace: number[]) {
  const spans = atPlace.map(stop => {
    const windows = windowsOf(stops[stop]!);
    const opens = windows[0]?.from ?? -Infinity;
    const leaves = (windows.at(-1)?.to ?? Infinity) + stops[stop]!.service;
    return { stop, opens, leaves };
  });
  const visits: { leaves: number; stops: number[] }[] = [];
  for (const { stop, opens, leaves } of spans.sort(
    (a, b) => a.leaves - b.leaves || 0
  )) {
    const visit = visits.find(earlier => opens <= earlier.leaves);
    if (visit) visit.stops.push(stop);
    else visits.push({ leaves, stops: [stop] });
  }
  return visits.map(visit => visit.stops);
}
