// The fields that a visit keeps of its task.
import { bookingColumns, tasks } from '../../db/schema';
import type { NewEvent } from '../rows/eventRows';
import type { TaskRow } from '../rows/taskRows';

type BookingField = keyof ReturnType<typeof bookingColumns>;
export type Booking = Pick<TaskRow, BookingField>;

const BOOKING_FIELDS = Object.keys(bookingColumns()) as BookingField[];

/** A field as it stood before `laterEvents`, which are in order. */
export function valueBefore<Field extends keyof TaskRow>(
  task: TaskRow,
  laterEvents: NewEvent[],
  field: Field
) {
  const change = laterEvents.find(event => field in event.changes)?.changes[
    field
  ];
  if (!change) return task[field];
  const { from } = change;
  const isTime = typeof from === 'string' && tasks[field].dataType === 'date';
  return (isTime ? new Date(from) : from) as TaskRow[Field];
}

export function bookingOf(task: TaskRow, laterEvents: NewEvent[] = []) {
  return Object.fromEntries(
    BOOKING_FIELDS.map(field => [field, valueBefore(task, laterEvents, field)])
  ) as Booking;
}
