// The editor's values, with times as the organisation's clocks show them, and the way to and from a task's fields.
import {
  moneySchema,
  NO_REQUIREMENTS,
  t,
  taskFieldsSchema,
  typedDuration,
  withError,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  pinnedAddressSchema,
  placeFieldsOf,
} from '../../../../components/address/addressValue';
import { changedFields } from '../../../../helpers/differences';
import { fromOtherTimes, otherTimesSchema, toOtherTimes } from './otherTimes';
import {
  fromPickupValues,
  NO_PICKUP,
  pickupValuesSchema,
} from './pickupValues';
import {
  SAME_DAY,
  toWindow,
  toWindowValues,
  windowOrderCheck,
  windowValuesSchema,
} from './windowValues';

const editorFieldsSchema = taskFieldsSchema.omit({
  metadata: true,
  pickupId: true,
});

const plainFieldsSchema = editorFieldsSchema.omit({
  address: true,
  lat: true,
  lng: true,
  pinSource: true,
  windowStart: true,
  windowEnd: true,
  secondWindowStart: true,
  secondWindowEnd: true,
  readyAt: true,
});

const zeroIfEmpty = (amount: z.ZodNumber) =>
  amount.nullable().transform(value => value ?? 0);

export const taskFormSchema = plainFieldsSchema
  .extend({
    place: pinnedAddressSchema,
    ...windowValuesSchema.shape,
    ...otherTimesSchema.shape,
    load: zeroIfEmpty(taskFieldsSchema.shape.load),
    weight: zeroIfEmpty(taskFieldsSchema.shape.weight),
    amountDue: z
      .number(
        withError(
          'Enter an amount, with no more decimals than the currency has'
        )
      )
      .pipe(moneySchema)
      .nullable(),
    pickup: pickupValuesSchema,
  })
  .check(windowOrderCheck);

export type TaskValues = z.input<typeof taskFormSchema>;
export type CheckedValues = z.output<typeof taskFormSchema>;
export type TaskControl = Control<TaskValues, unknown, CheckedValues>;

/** Where the form holds the address of each end of a job. A plain task's is where a drop's is. */
export const PLACE_NAMES = { pickup: 'pickup.place', drop: 'place' } as const;
export type Half = keyof typeof PLACE_NAMES;

export type LabelledField = Exclude<
  keyof TaskValues,
  'windowDays' | 'storedDays' | 'pickup'
>;

export const fieldLabels = (): Record<LabelledField, string> => ({
  title: t('Title'),
  type: t('Type'),
  place: t('Address'),
  date: t('Date'),
  windowStart: t('Window from'),
  windowEnd: t('Window until'),
  secondWindowStart: t('Second window from'),
  secondWindowEnd: t('Second window until'),
  readyAt: t('Goods ready from'),
  durationMin: t('Duration'),
  driverId: t('Driver'),
  locked: t('Lock to this driver'),
  clientId: t('Client in the list'),
  outsideHours: t('Allow outside opening hours'),
  clientName: t('Client name'),
  clientPhone: t('Client phone'),
  clientEmail: t('Client e-mail'),
  reference: t('Reference'),
  load: t('Load'),
  weight: t('Weight'),
  skills: t('Skills needed'),
  priority: t('Urgent'),
  notes: t('Notes'),
  signatureRequired: t('Signature required'),
  items: t('Items'),
  amountDue: t('Amount due'),
  scanRequired: t('Scan required'),
  photoRequired: t('Photo required'),
  checklistId: t('Checklist'),
});

export const isLabelled = (name: string): name is LabelledField =>
  name in fieldLabels();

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
  secondWindowStart: null,
  secondWindowEnd: null,
  readyAt: null,
  storedDays: {},
  pickup: NO_PICKUP,
  durationMin: null,
  driverId,
  locked: false,
  clientId: null,
  outsideHours: false,
  clientName: null,
  clientPhone: null,
  clientEmail: null,
  reference: null,
  load: 0,
  weight: 0,
  skills: [],
  priority: 'normal',
  notes: '',
  items: [],
  amountDue: null,
  ...NO_REQUIREMENTS,
});

export function toValues(task: Task, timezone: string): CheckedValues {
  const { address, lat, lng, pinSource } = task;
  return {
    ...plainFieldsSchema.parse(task),
    durationMin: typedDuration(task),
    ...toWindowValues(task, timezone),
    ...toOtherTimes(task, timezone),
    pickup: NO_PICKUP,
    place: { text: address, pin: { lat, lng, source: pinSource } },
  };
}

export const toFields = (
  values: CheckedValues,
  timezone: string
): z.infer<typeof editorFieldsSchema> => ({
  ...plainFieldsSchema.parse(values),
  ...placeFieldsOf(values.place),
  ...toWindow(values.date, values, timezone),
  ...fromOtherTimes(values.date, values, timezone),
  // A job's goods are ready at its pickup.
  ...(values.pickup.wanted && { readyAt: null }),
});

/** The server gives the pickup its drop's load, weight, skills and urgency. */
export function toPickupFields(values: CheckedValues, timezone: string) {
  const { title, reference, driverId, locked, date, pickup } = values;
  return {
    title,
    reference,
    driverId,
    locked,
    readyAt: fromOtherTimes(date, values, timezone).readyAt,
    ...fromPickupValues(date, pickup, timezone),
  };
}

/** A changed address goes with its pin, and a new client with their details, which the server would otherwise fill in. */
export function fieldsToSend(
  before: Partial<TaskFields>,
  after: Partial<TaskFields>
) {
  const changed = changedFields(before, after);
  const {
    address,
    lat,
    lng,
    clientName,
    clientPhone,
    clientEmail,
    durationMin,
  } = after;
  if (changed.clientId)
    return {
      ...changed,
      address,
      lat,
      lng,
      clientName,
      clientPhone,
      clientEmail,
      durationMin,
    };
  return changed.address ? { ...changed, lat, lng } : changed;
}

/** Only what differs from the saved task, so that the form's coarser times overwrite nothing. */
export const editedFields = (
  saved: Task,
  values: CheckedValues,
  timezone: string
) =>
  fieldsToSend(
    toFields(toValues(saved, timezone), timezone),
    toFields(values, timezone)
  );
