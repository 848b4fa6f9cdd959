// The rules of a standing order that span its fields. One that passes them can make a task on any date.
import { t, type OrderTerms, type WeekdayTerms } from '@vanward/shared';
import type { Queryable } from '../../db/database';
import { invalidField } from '../errors';
import { loadClients } from '../rows/clientRows';
import { checkChecklists } from '../tasks/checklists';

function checkSecondWindow({
  windowEnd,
  secondWindowStart,
  secondWindowEnd,
}: WeekdayTerms) {
  if (!secondWindowStart && !secondWindowEnd) return;
  if (!windowEnd || !secondWindowStart || secondWindowStart < windowEnd)
    throw invalidField('secondWindowStart', () =>
      t('The second window must start after the first has ended')
    );
}

function checkPickup({ pickup, type }: OrderTerms, before?: OrderTerms) {
  if (before && !before.pickup !== !pickup)
    throw invalidField('pickup', () =>
      t(
        'A pickup cannot be added or removed. End this standing order and make another.'
      )
    );
  if (!pickup) return;
  if (type !== 'delivery')
    throw invalidField('type', () =>
      t('An order with a pickup must be a delivery')
    );
  if (!pickup.clientId && !pickup.place)
    throw invalidField('pickup.place', () =>
      t('Give the pickup a client or a place')
    );
}

export async function checkTerms(
  db: Queryable,
  orgId: string,
  terms: OrderTerms,
  before?: OrderTerms
) {
  const { rhythm, weekdays, from, until, pickup, byWeekday, clientId } = terms;
  if (rhythm.kind !== 'month_day' && weekdays.length === 0)
    throw invalidField('weekdays', () => t('Choose at least one weekday'));
  // An order that exists may be ended before it has begun.
  if (!before && until && until < from)
    throw invalidField('until', () => t('It cannot end before it starts'));
  [terms, pickup ?? {}, ...Object.values(byWeekday)].forEach(checkSecondWindow);
  checkPickup(terms, before);
  await checkChecklists({ tx: db, orgId }, [terms, pickup]);

  const clients = await loadClients(db, orgId, [clientId, pickup?.clientId]);
  if (!clients.has(clientId))
    throw invalidField('clientId', () => t('That client is not in your list'));
  if (pickup?.clientId && !clients.has(pickup.clientId))
    throw invalidField('pickup.clientId', () =>
      t('That client is not in your list')
    );
}
