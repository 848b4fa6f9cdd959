// The editor's values, with times as the organisation's clocks show them, and the way to and from a task's fields.
import {
  DEFAULT_DURATION_MIN,
  taskFieldsSchema,
  type TaskFields,
} from '@vanward/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { pinnedAddressSchema } from '../../../../components/address/addressValue';
import { changedFields } from '../../../../helpers/differences';
import {
  endsAtEarlierTime,
  midnightsIn,
  SAME_DAY,
  toWindow,
  toWindowValues,
  windowValuesSchema,
} from './windowValues';

const editorFieldsSchema = taskFieldsSchema.omit({
  secondWindowStart: true,
  secondWindowEnd: true,
  readyAt: true,
  weight: true,
  skills: true,
  priority: true,
  pickupId: true,
  items: true,
  amountDue: true,
  photoRequired: true,
  scanRequired: true,
  checklistId: true,
  clientId: true,
  outsideHours: true,
});

const plainFieldsSchema = editorFieldsSchema.omit({
  address: true,
  lat: true,
  lng: true,
  pinSource: true,
  windowStart: true,
  windowEnd: true,
});

export const taskFormSchema = plainFieldsSchema
  .extend({
    place: pinnedAddressSchema,
    ...windowValuesSchema.shape,
    load: taskFieldsSchema.shape.load.nullable().transform(load => load ?? 0),
  })
  .refine(values => !endsAtEarlierTime(values) || midnightsIn(values) > 0, {
    path: ['windowEnd'],
    error: 'The window cannot end before it starts',
    // A fault in another field would otherwise hide this one.
    when: ({ value }) => windowValuesSchema.safeParse(value).success,
  });

export type TaskValues = z.input<typeof taskFormSchema>;
export type CheckedValues = z.output<typeof taskFormSchema>;
export type TaskControl = Control<TaskValues, unknown, CheckedValues>;

export type LabelledField = Exclude<keyof TaskValues, 'windowDays'>;

export const FIELD_LABELS: Record<LabelledField, string> = {
  title: 'Title',
  type: 'Type',
  place: 'Address',
  date: 'Date',
  windowStart: 'Window from',
  windowEnd: 'Window until',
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

export const isLabelled = (name: string): name is LabelledField =>
  name in FIELD_LABELS;

export const blankValues = (
  date: string,
  driverId: string | null,
  start: string | null
): TaskValues => ({
  title: '',
  type: 'delivery',
  place: { text: '', pin: null },
  date,
  windowStart: start,
  windowEnd: null,
  windowDays: SAME_DAY,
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
  const { address, lat, lng, pinSource } = task;
  return {
    ...plainFieldsSchema.parse(task),
    ...toWindowValues(task, timezone),
    place: { text: address, pin: { lat, lng, source: pinSource } },
  };
}

export function toFields(
  { place, windowStart, windowEnd, windowDays, ...plain }: CheckedValues,
  timezone: string
): z.infer<typeof editorFieldsSchema> {
  const { source, ...point } = place.pin;
  return {
    ...plain,
    ...point,
    ...toWindow(plain.date, { windowStart, windowEnd, windowDays }, timezone),
    address: place.text,
    pinSource: source,
  };
}

/** Only what differs from the saved task, so that the form's coarser times overwrite nothing. */
export const editedFields = (
  saved: TaskFields,
  values: CheckedValues,
  timezone: string
) =>
  changedFields(
    toFields(toValues(saved, timezone), timezone),
    toFields(values, timezone)
  );
