// The pickup of a job that is entered with both of its ends. The form's other values describe the drop.
import { taskFieldsSchema } from '@vanward/shared';
import { z } from 'zod';
import {
  pinnedAddressSchema,
  placeFieldsOf,
} from '../../../../components/address/addressValue';
import {
  SAME_DAY,
  toWindow,
  windowOrderCheck,
  windowValuesSchema,
} from './windowValues';

const pickupSchema = taskFieldsSchema
  .pick({
    clientId: true,
    durationMin: true,
    clientName: true,
    clientPhone: true,
    notes: true,
  })
  .extend({ place: pinnedAddressSchema, ...windowValuesSchema.shape })
  .check(windowOrderCheck);

type PickupValues = z.input<typeof pickupSchema> & { wanted: boolean };

/** What was typed for a pickup that is no longer wanted is kept, unchecked. */
export const pickupValuesSchema = z
  .custom<PickupValues>()
  .superRefine((pickup, context) => {
    if (!pickup.wanted) return;
    for (const { path, message } of pickupSchema.safeParse(pickup).error
      ?.issues ?? [])
      context.addIssue({ code: 'custom', path, message });
  });

export const NO_PICKUP: PickupValues = {
  wanted: false,
  place: { text: '', pin: null },
  windowStart: null,
  windowEnd: null,
  windowDays: SAME_DAY,
  durationMin: null,
  clientId: null,
  clientName: null,
  clientPhone: null,
  notes: '',
};

export function fromPickupValues(
  date: string,
  values: PickupValues,
  timezone: string
) {
  const {
    place,
    durationMin,
    clientId,
    clientName,
    clientPhone,
    notes,
    ...window
  } = pickupSchema.parse(values);
  return {
    durationMin,
    clientId,
    clientName,
    clientPhone,
    notes,
    ...placeFieldsOf(place),
    ...toWindow(date, window, timezone),
  };
}
