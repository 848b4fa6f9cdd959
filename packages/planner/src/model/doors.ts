// Which stops at one place could share a visit.
import type { Problem } from '../types';
import { windowsOf } from './problem';

/** A visit this long takes no more stops, so that vans may share a whole day's work at one place. */
const LONG_VISIT = 2 * 3600;

/** The windows of a visit's stops meet, so that no van is paid to wait at a door for a later window. */
export function groupIntoVisits({ stops }: Problem, atPlace: number[]) {
  const calls = atPlace
    .map(stop => {
      const { service } = stops[stop]!;
      const windows = windowsOf(stops[stop]!);
      const opens = windows[0]?.from ?? -Infinity;
      const endsBy = (windows.at(-1)?.to ?? Number.MAX_VALUE) + service;
      return { stop, service, opens, endsBy };
    })
    .sort((a, b) => a.endsBy - b.endsBy);

  const visits: { stops: number[]; service: number; endsBy: number }[] = [];
  for (const { stop, service, opens, endsBy } of calls) {
    let visit = visits.find(
      earlier => opens <= earlier.endsBy && earlier.service < LONG_VISIT
    );
    if (!visit) visits.push((visit = { stops: [], service: 0, endsBy }));
    visit.stops.push(stop);
    visit.service += service;
  }
  return visits.map(visit => visit.stops);
}
