// The days that a poll covers.
import { dateIn, daysBetween, MAX_POLL_DAYS, t } from '@vanward/shared';
import type { Actor } from '../actor';
import { invalidField } from '../errors';
import { daysAround } from '../rows/taskRows';
import type { Days } from './changeSet';

export function daysFor(actor: Actor, asked: Partial<Days>, now: Date): Days {
  const today = dateIn(now, actor.timezone);
  if (actor.role === 'driver') return daysAround(today);
  const from = asked.from ?? asked.to ?? today;
  const to = asked.to ?? from;
  if (to < from)
    throw invalidField('to', () =>
      t('The last day cannot come before the first')
    );
  if (daysBetween(from, to) >= MAX_POLL_DAYS)
    throw invalidField('to', () =>
      t('Ask for at most {max} days at a time', { max: MAX_POLL_DAYS })
    );
  return { from, to };
}
