// The places in one route at which a job may fit, found from the route's slack without timing each in full.
// None that fits is overlooked, but only the board's checks can say that one does.
import { isTask, RELOAD, timesOf, type RouteStop } from '@vanward/shared';
import {
  excess,
  lateFor,
  notBefore,
  serve,
  type Clock,
  type ItineraryStop,
} from '@vanward/shared/schedule';
import { sumOf } from '../../learning/estimate';
import type { Job } from '../solving/goods';
import type { Detours } from './Detours';
import type { Gaps } from './gaps';

export interface Harm {
  /** Added to the load past the van's limits. Goods that it left without count as one. */
  overload: number;
  /** Added to lateness, and to the time past the day's end. */
  delayS: number;
}

export interface Opening extends Harm {
  /** The gaps of the job's first task and of its last. */
  first: number;
  last: number;
  /** A new reload stands just before the job, or just after it. */
  reload: 'before' | 'after' | null;
  addedS: number;
  /** How many more times the van pulls up. A task beside another at its door adds none. */
  addedCalls: number;
  /** Between these seconds of the date, the van can reach the job's last task. */
  earliest: number;
  latest: number;
}

/** On its way through the job, with what it has added so far. */
interface Van extends Omit<Opening, 'last' | 'earliest' | 'latest'> {
  place: number;
  left: Clock;
}

export const leastHarmFirst = (a: Harm, b: Harm) =>
  a.overload - b.overload || a.delayS - b.delayS;

export const isHarmless = ({ overload, delayS }: Harm) =>
  overload + delayS === 0;

export const reloadSeconds = (
  { route }: Gaps,
  { reload }: Pick<Opening, 'reload'>
) => (reload ? route.day.driver.reloadMin! * 60 : 0);

/** The waiting stops, with the job among them. */
export function stopsWith(
  waiting: RouteStop[],
  job: Job,
  { first, last, reload }: Opening
) {
  if (first < last)
    return waiting.toSpliced(last, 0, job[1]!).toSpliced(first, 0, job[0]!);
  const before = reload === 'before' ? [RELOAD] : [];
  const after = reload === 'after' ? [RELOAD] : [];
  return waiting.toSpliced(first, 0, ...before, ...job, ...after);
}

class OpeningSearch {
  readonly promising: Opening[] = [];
  leastHarmful?: Opening;
  private readonly detours: Detours;
  private readonly places: number[];
  private readonly times: ItineraryStop[];
  private readonly serviceS: number;
  /** The latest end of a punctual visit to each of the job's tasks. */
  private readonly doneBy: number[];

  constructor(private readonly gaps: Gaps) {
    const { detours } = gaps.route;
    const times = gaps.job.map(timesOf);
    this.detours = detours;
    this.places = gaps.job.map(task => detours.placeOf(task));
    this.times = times;
    this.serviceS = sumOf(times, ({ service }) => service);
    this.doneBy = times.map(
      ({ windows, service }) => windows.at(-1)!.to + service
    );
  }

  /** The job in each gap of the trips that the route has. */
  tryTrips() {
    const { job, slack, tripStarts, overloads, loading, itinerary } = this.gaps;
    const { release } = this.times[0]!;
    const usual = slack.departures((ready, first) =>
      slack.withGoods(ready, first)
    );
    const leaves =
      release === undefined
        ? usual
        : slack.departures((_, first) =>
            this.withJobReady(usual[first]!, first)
          );
    for (let gap = 0; gap < leaves.length; gap++) {
      const trip = tripStarts[gap]!;
      if (!(trip === 0 ? loading.inThisTrip : loading.inLaterTrips)) continue;
      const van = this.setOut(
        gap,
        gap === 0 ? this.dawnFor(true) : leaves[gap]!,
        null
      );
      if (release !== undefined && trip < gap) {
        const heldUp = slack.arrive(leaves[trip]!, itinerary.drives[trip]!);
        van.delayS = lateFor(heldUp, slack.due[trip]!);
      }
      if (job.length > 1) this.tryDrops(van);
      else this.finish(van, gap, overloads.alone(gap));
    }
  }

  /** The job in each gap with a new reload on either side of it, where that leaves no trip empty. */
  tryReloads() {
    const { route, slack, places, tripStarts, overloads, loading } = this.gaps;
    const { waiting, driver } = route.day;
    const depot = this.detours.placeOf(driver.startPlace!);
    const reload = { service: driver.reloadMin! * 60 };
    // A trip that is split may no longer have to wait for its goods.
    const leaves = slack.departures(ready => ready);
    for (let gap = loading.firstReloadGap; gap < leaves.length; gap++) {
      const trip = tripStarts[gap]!;
      if (
        loading.inLaterTrips &&
        (trip < gap || (gap === 0 && loading.hasLeft))
      ) {
        const van = this.setOut(gap, leaves[gap]!, 'before');
        van.left = notBefore(
          serve(this.driveTo(van, depot), reload),
          this.times.at(-1)!.release
        );
        this.pickUp(van);
        this.finish(van, gap, overloads.afterReload(gap));
      }
      const next = waiting[gap];
      if (!next || !isTask(next)) continue;
      if (!(trip === 0 ? loading.inThisTrip : loading.inLaterTrips)) continue;
      const left =
        gap === 0 ? this.dawnFor(false) : this.withJobReady(leaves[gap]!, trip);
      const van = this.setOut(gap, left, 'after');
      const onward = this.detours.drive(depot, places[gap + 1]!);
      van.addedS += onward;
      van.addedCalls += Math.sign(onward);
      this.pickUp(van);
      const due = slack.dueAt(reload, onward, slack.due[gap]!);
      this.finish(van, gap, overloads.beforeReload(gap), depot, due);
    }
  }

  /** A van that has left waits for no goods on the trip that it is on. */
  private withJobReady(ready: Clock, trip: number) {
    return trip === 0 && this.gaps.loading.hasLeft
      ? ready
      : notBefore(ready, this.times[0]!.release);
  }

  /** When the van can leave if the job is its first stop, with or without the rest of the first trip. */
  private dawnFor(withTrip: boolean) {
    const { job, slack, places, departureFor } = this.gaps;
    const driveS = this.detours.drive(places[0]!, this.places[0]!);
    const ready = this.withJobReady(
      slack.setOut(departureFor(job[0], driveS)),
      0
    );
    return withTrip ? slack.withGoods(ready, 0) : ready;
  }

  private setOut(first: number, left: Clock, reload: Opening['reload']): Van {
    const place = this.gaps.places[first]!;
    return {
      first,
      reload,
      place,
      left,
      addedS: 0,
      addedCalls: 0,
      overload: 0,
      delayS: 0,
    };
  }

  /** Gives the van's arrival. `insteadOfS` is the leg of the route that this completes a detour around. */
  private driveTo(van: Van, place: number, insteadOfS = 0) {
    const driveS = this.detours.drive(van.place, place);
    van.place = place;
    van.addedS += driveS - insteadOfS;
    van.addedCalls += Math.sign(driveS) - Math.sign(insteadOfS);
    return this.gaps.slack.arrive(van.left, driveS);
  }

  private pickUp(van: Van) {
    if (this.places.length === 1) return;
    van.left = serve(this.driveTo(van, this.places[0]!), this.times[0]!);
    van.delayS = Math.max(van.delayS, van.left.unrested - this.doneBy[0]!);
  }

  /** Drives on from the pickup, and tries the drop in each gap on the way. */
  private tryDrops(van: Van) {
    const { slack, places, directS, overloads, itinerary } = this.gaps;
    this.pickUp(van);
    for (let gap = van.first; ; gap++) {
      van.overload = Math.max(van.overload, overloads.through(gap));
      if (this.leastHarmful && leastHarmFirst(van, this.leastHarmful) > 0)
        return;
      this.finish(van, gap, van.overload);
      const stop = itinerary.stops[gap];
      if (!stop) return;
      const arrival = this.driveTo(van, places[gap + 1]!, directS[gap]);
      van.delayS = Math.max(van.delayS, lateFor(arrival, slack.due[gap]!));
      van.left = serve(arrival, stop);
      if (stop.reload) van.left = slack.withGoods(van.left, gap + 1);
    }
  }

  /** Makes the job's last task in that gap, and drives on to where the van is due next. */
  private finish(
    van: Van,
    gap: number,
    overload: number,
    next = this.gaps.places[gap + 1]!,
    due = this.gaps.slack.due[gap]!
  ) {
    const { slack, directS, tripStarts, loading } = this.gaps;
    const last = this.places.length - 1;
    const times = this.times[last]!;
    const there = this.detours.drive(van.place, this.places[last]!);
    const onward = this.detours.drive(this.places[last]!, next);
    const arrival = slack.arrive(van.left, there);
    const leaveBy = slack.leaveBy(due, onward);
    const delayS = lateFor(serve(arrival, times), {
      unrested: Math.min(leaveBy.unrested, this.doneBy[last]!),
      rested: Math.min(leaveBy.rested, this.doneBy[last]!),
    });
    const addedS = van.addedS + there + onward - directS[gap]!;
    const tooLongS =
      addedS + this.serviceS + reloadSeconds(this.gaps, van) - slack.spareWork;
    const isOnThisTrip = tripStarts[gap] === 0 && van.reload !== 'before';
    const fitsBeforeBreak =
      arrival.unrested + times.service <= leaveBy.unrested;
    const fitsAfterBreak = arrival.rested + times.service <= leaveBy.rested;
    this.keep({
      first: van.first,
      last: gap,
      reload: van.reload,
      addedS,
      addedCalls:
        van.addedCalls +
        Math.sign(there) +
        Math.sign(onward) -
        Math.sign(directS[gap]!),
      earliest: fitsBeforeBreak ? arrival.unrested : arrival.rested,
      latest:
        (fitsAfterBreak ? leaveBy.rested : leaveBy.unrested) - times.service,
      overload: overload + (isOnThisTrip ? loading.notReady.length : 0),
      delayS: excess(Math.max(van.delayS, delayS, tooLongS), 0),
    });
  }

  private keep(opening: Opening) {
    const rival = this.leastHarmful;
    if (isHarmless(opening)) this.promising.push(opening);
    else if (
      !rival ||
      (leastHarmFirst(opening, rival) || opening.addedS - rival.addedS) < 0
    )
      this.leastHarmful = opening;
  }
}

/** Every route has at least one place, of the one kind or the other. */
export function findOpenings(
  gaps: Gaps
): Pick<OpeningSearch, 'promising' | 'leastHarmful'> {
  const search = new OpeningSearch(gaps);
  search.tryTrips();
  if (gaps.loading.firstReloadGap < Infinity) search.tryReloads();
  return search;
}
