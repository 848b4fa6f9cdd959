// The editor's values, with times as the organisation's clocks show them, and the way to and from a task's fields.
import {
  addDays,
  clockTimeIn,
  clockTimeSchema,
  dateIn,
  daysBetween,
  DEFAULT_DURATION_MIN,
  instantAt,
  taskFieldsSchema,
  type TaskFields,
} from '@vanward/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { pinnedAddressSchema } from '../../../../components/address/addressValue';

const windowSchema = z
  .object({
    start: clockTimeSchema.nullable(),
    end: clockTimeSchema.nullable(),
    /** In days after the task's date, for work at night. */
    startDay: z.int(),
    endDay: z.int(),
  })
  .refine(
    ({ start, end, startDay, endDay }) =>
      !start || !end || endDay > startDay || start <= end,
    {
      path: ['end'],
      error: 'The window cannot end before it starts',
    }
  );

const plainFieldsSchema = taskFieldsSchema.omit({
  address: true,
  lat: true,
  lng: true,
  pinSource: true,
  windowStart: true,
  windowEnd: true,
});

export const taskFormSchema = plainFieldsSchema.extend({
  place: pinnedAddressSchema,
  window: windowSchema,
  load: taskFieldsSchema.shape.load.nullable().transform(load => load ?? 0),
});

export type TaskValues = z.input<typeof taskFormSchema>;
export type CheckedValues = z.output<typeof taskFormSchema>;
export type TaskControl = Control<TaskValues, unknown, CheckedValues>;

export const FIELD_LABELS: Record<keyof TaskValues, string> = {
  title: 'Title',
  type: 'Type',
  place: 'Address',
  date: 'Date',
  window: 'Time window',
  durationMin: 'Duration',
  driverId: 'Driver',
  locked: 'Lock to this driver',
  clientName: 'Client name',
  clientPhone: 'Client phone',
  clientEmail: 'Client e-mail',
  reference: 'Reference',
  load: 'Load',
  notes: 'Notes',
  signatureRequired: 'Signature required',
};

export const blankValues = (
  date: string,
  driverId: string | null,
  start: string | null
): TaskValues => ({
  title: '',
  type: 'delivery',
  place: { text: '', pin: null },
  date,
  window: { start, end: null, startDay: 0, endDay: 0 },
  durationMin: DEFAULT_DURATION_MIN,
  driverId,
  locked: false,
  clientName: null,
  clientPhone: null,
  clientEmail: null,
  reference: null,
  load: 0,
  notes: '',
  signatureRequired: false,
});

export function toValues(task: TaskFields, timezone: string): CheckedValues {
  const { address, lat, lng, pinSource, windowStart, windowEnd } = task;
  const dayOf = (instant: string | null) =>
    instant ? daysBetween(task.date, dateIn(instant, timezone)) : 0;
  return {
    ...plainFieldsSchema.parse(task),
    place: { text: address, pin: { lat, lng, source: pinSource } },
    window: {
      start: windowStart && clockTimeIn(windowStart, timezone),
      end: windowEnd && clockTimeIn(windowEnd, timezone),
      startDay: dayOf(windowStart),
      endDay: dayOf(windowEnd ?? windowStart),
    },
  };
}

export function toFields(
  { place, window, ...plain }: CheckedValues,
  timezone: string
): TaskFields {
  const { source, ...point } = place.pin;
  const at = (time: string | null, day: number) =>
    time && instantAt(addDays(plain.date, day), time, timezone);
  return {
    ...plain,
    ...point,
    address: place.text,
    pinSource: source,
    windowStart: at(window.start, window.startDay),
    windowEnd: at(window.end, window.endDay),
  };
}

/** Only what differs from the saved task, so that the form's coarser times overwrite nothing. */
export function changedFields(
  saved: TaskFields,
  values: CheckedValues,
  timezone: string
): Partial<TaskFields> {
  const before = new Map(
    Object.entries(toFields(toValues(saved, timezone), timezone))
  );
  return Object.fromEntries(
    Object.entries(toFields(values, timezone)).filter(
      ([name, value]) => before.get(name) !== value
    )
  );
}
