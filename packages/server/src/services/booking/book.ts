// Books an offer if it still holds: the task is saved and put in its place, or nothing is.
import {
  oneWindow,
  secondsInto,
  t,
  TIME_FIELDS,
  toMillis,
  type bookingApi,
  type ParsedInput,
  type Task,
} from '@vanward/shared';
import type { ServerContext } from '../../context';
import { changeOrg } from '../../db/changeOrg';
import { onlyRow, type Queryable } from '../../db/database';
import { inSnapshot } from '../../db/snapshot';
import type { Actor } from '../actor';
import { pickFields } from '../tasks/followedChanges';
import { conflict, invalidField } from '../errors';
import { momentOf } from '../planning/driverDays';
import { readOrganisation } from '../rows/organisationRows';
import { loadRoutes } from '../rows/routeRows';
import { loadTasks, showTasks } from '../rows/taskRows';
import { createTasks } from '../tasks/createTasks';
import { applyBoardChange } from '../tasks/moves';
import { updateTasks } from '../tasks/updateTasks';
import { findDayOffers } from './dayOffers';
import { draftsOf, jobOn, loadJob, updateOf } from './job';
import { loadBookingDays } from './loadDays';

type Booking = ParsedInput<typeof bookingApi.book>['body'];

const offerGone = () =>
  conflict('offer_gone', () =>
    t(
      'That driver’s day has just changed, so nothing was booked. Choose a time again.'
    )
  );

/** The route's steps with the job among them. Hours, days off and windows can change without the route's version. */
async function stepsFor(
  context: ServerContext,
  actor: Actor,
  job: Task[],
  offer: Booking['offer']
) {
  const { date, driverId, windowStart, windowEnd } = offer;
  const next = await inSnapshot(context.db, db =>
    loadBookingDays(db, actor, job, [date]).next()
  );
  const moment = momentOf(context, actor);
  if (next.done || toMillis(windowEnd) <= moment.nowMs) throw offerGone();
  const windows = [
    { from: secondsInto(date, windowStart), to: secondsInto(date, windowEnd) },
  ];
  const [found] = await findDayOffers(
    context.roads,
    next.value,
    { windows, driverId },
    moment
  );
  if (found?.offer.routeVersion !== offer.routeVersion) throw offerGone();
  return found.steps;
}

const readStored = async (db: Queryable, orgId: string, ids: string[]) =>
  showTasks(db, [...(await loadTasks(db, orgId, ids)).values()]);

/** A new task that exists already is given as it is. */
export async function bookOffer(
  context: ServerContext,
  actor: Actor,
  booking: Booking
) {
  const { orgId, timezone } = actor;
  const { offer, task, pickup, edit } = booking;
  const { id } = (task ?? edit)!;
  if (pickup?.id === id)
    throw invalidField('pickup.id', () =>
      t('Give the pickup an id of its own')
    );
  const [repeated] = task ? await readStored(context.db, orgId, [id]) : [];
  if (repeated) return repeated;

  const firm = await readOrganisation(context.db, orgId);
  const job = jobOn(
    await loadJob(context, actor, firm, booking),
    offer.date,
    timezone
  );
  const steps = await stepsFor(context, actor, job, offer);
  const drafts = await draftsOf(context, actor, booking);
  const update = edit && (await updateOf(context, actor, edit));
  const { driverId, date } = offer;
  const placings = job.map(half => ({
    ...(half.id === id && update),
    ...pickFields(half, TIME_FIELDS),
    ...(half.id === id && oneWindow(offer.windowStart, offer.windowEnd)),
    id: half.id,
    driverId,
    date,
  }));

  return changeOrg(context, orgId, async change => {
    const [route] = await loadRoutes(change.tx, [offer]);
    if ((route?.version ?? 0) !== offer.routeVersion) throw offerGone();
    await (edit
      ? updateTasks(change, actor, placings)
      : createTasks(
          change,
          actor,
          drafts.map((draft, index) => ({ ...draft, ...placings[index] }))
        ));
    await applyBoardChange(change, actor, {
      orders: [{ driverId, date, steps }],
    });
    return onlyRow(await readStored(change.tx, orgId, [id]));
  });
}
