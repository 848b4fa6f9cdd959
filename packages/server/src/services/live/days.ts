// The days that a poll covers.
import { dateIn, daysBetween, MAX_POLL_DAYS, MINUTE_MS } from '@vanward/shared';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../actor';
import { invalidField } from '../errors';
import { daysAround } from '../tasks/taskRows';
import type { Days } from './news';

/** Asking a time zone is dearer than all the rest of a quiet poll, and no date changes within a minute. */
const calendars = new LRUCache<
  string,
  { minute: number; today: string; around: Days }
>({ max: 1000 });

function calendarAt(now: Date, timezone: string) {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  let calendar = calendars.get(timezone);
  if (calendar?.minute !== minute) {
    const today = dateIn(now, timezone);
    calendar = { minute, today, around: daysAround(today) };
    calendars.set(timezone, calendar);
  }
  return calendar;
}

export function daysFor(actor: Actor, asked: Partial<Days>, now: Date): Days {
  const { today, around } = calendarAt(now, actor.timezone);
  if (actor.role === 'driver') return around;
  const from = asked.from ?? asked.to ?? today;
  const to = asked.to ?? from;
  if (to < from)
    throw invalidField('to', 'The last day cannot come before the first');
  if (daysBetween(from, to) >= MAX_POLL_DAYS)
    throw invalidField('to', `Ask for at most ${MAX_POLL_DAYS} days at a time`);
  return { from, to };
}
