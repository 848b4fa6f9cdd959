// What a client sees through a tracking link: their own stop, and nothing of anyone else's.
import { isMistake, slotOf, type Locale, type Tracking } from '@vanward/shared';
import type { ServerContext } from '../../context';
import { loadRating } from '../rows/ratingRows';
import { showTask } from '../rows/taskRows';
import { expectedSlot, readApproach } from './approach';
import { openLink } from './openLink';
import { readProof } from './proof';

export async function readTracking(
  context: ServerContext,
  token: string,
  askedLocale: Locale
): Promise<Tracking> {
  const { db } = context;
  const { link, row, organisation, moment, takesAnswers } = await openLink(
    context,
    token
  );
  const task = showTask(row);
  const { outlook, ...approach } = await readApproach(db, task, moment);
  return {
    organisationName: organisation.name,
    organisationPhone: organisation.phone,
    logoStorageKey: organisation.logoStorageKey,
    timezone: organisation.timezone,
    locale: organisation.locale,
    type: task.type,
    // Its replacement has been cancelled, or the link would have led there.
    state: isMistake(task) ? 'cancelled' : task.state,
    stateAt: task.stateAt,
    date: task.date,
    address: task.address,
    lat: task.lat,
    lng: task.lng,
    windowStart: task.windowStart,
    windowEnd: task.windowEnd,
    secondWindowStart: task.secondWindowStart,
    secondWindowEnd: task.secondWindowEnd,
    secondTry: task.retryOfId !== null,
    slot: slotOf(task),
    ...approach,
    ...expectedSlot(task, outlook, organisation.slotMin, moment.nowMs),
    ...(link.byShop && { van: null }),
    takesAnswers,
    clientNote: takesAnswers ? task.clientNote : null,
    rating: takesAnswers ? await loadRating(db, row) : null,
    proof: await readProof(
      db,
      organisation,
      row,
      organisation.locale ?? askedLocale
    ),
  };
}
