// The fields that a visit keeps of its task.
import { bookingColumns, tasks } from '../../db/schema';
import type { NewEvent } from '../rows/eventRows';
import type { TaskRow } from '../rows/taskRows';

type BookingField = keyof ReturnType<typeof bookingColumns>;
export type Booking = Pick<TaskRow, BookingField>;

const BOOKING_FIELDS = Object.keys(bookingColumns()) as BookingField[];

/** The booking as it stood before `laterEvents`, which are in order. */
export function bookingOf(task: TaskRow, laterEvents: NewEvent[] = []) {
  function valueOf(field: BookingField) {
    const change = laterEvents.find(event => field in event.changes)?.changes[
      field
    ];
    if (!change) return task[field];
    const { from } = change;
    return typeof from === 'string' && tasks[field].dataType === 'date'
      ? new Date(from)
      : from;
  }
  return Object.fromEntries(
    BOOKING_FIELDS.map(field => [field, valueOf(field)])
  ) as Booking;
}
