// An offered slot, and why there may be none, in words.
import {
  formatDate,
  formatDuration,
  formatTime,
  formatWindow,
  t,
  type BookingOffer,
  type BookingOffers,
  type Task,
} from '@vanward/shared';
import { formatAddedTime } from '../../../../components/tasks/priceWords';

/** A shorter wait is not worth a mention. */
const LONG_WAIT_S = 15 * 60;

export const hasLongWait = (offer: BookingOffer) => offer.waitS >= LONG_WAIT_S;

/** "Tue 12 Jan 09:00–11:00". */
export const describeSlot = (
  slot: Pick<Task, 'date' | 'windowStart' | 'windowEnd'>,
  timezone: string
) => `${formatDate(slot.date)} ${formatWindow(slot, timezone)}`;

export const describeOffer = (offer: BookingOffer, timezone: string) =>
  `${describeSlot(offer, timezone)}, ${formatAddedTime(offer.addedS)}`;

export function describeArrival(
  offer: BookingOffer,
  driver: string,
  timezone: string
) {
  const time = formatTime(offer.arrivalAt, timezone);
  return hasLongWait(offer)
    ? t('{driver} at about {time}, after waiting {duration}', {
        driver,
        time,
        duration: formatDuration(offer.waitS),
      })
    : t('{driver} at about {time}', { driver, time });
}

export const obstacleWords = (): Record<
  NonNullable<BookingOffers['obstacle']>,
  string
> => ({
  no_drivers: t('No driver is at work on these days.'),
  skills_missing: t('No driver at work has the skills that it needs.'),
  no_room: t('Its load or weight is more than any van takes.'),
  no_time: t(
    'No route has time or room for it while the client is open. Try a wider slot, or later days.'
  ),
});
