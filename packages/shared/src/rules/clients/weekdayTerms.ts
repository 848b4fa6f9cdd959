// A standing order's window and load on one weekday.
import type {
  OrderTerms,
  WeekdayTerms,
} from '../../api/clients/standingOrders';
import type { Weekday } from '../../time';
import { oneWindow, WINDOW_FIELDS } from '../windows';

export const hasOwnWindow = (weekday: WeekdayTerms = {}) =>
  WINDOW_FIELDS.some(name => name in weekday);

export function termsOnWeekday(terms: OrderTerms, day: Weekday): OrderTerms {
  const own = terms.byWeekday[day];
  return { ...terms, ...(hasOwnWindow(own) && oneWindow(null, null)), ...own };
}
