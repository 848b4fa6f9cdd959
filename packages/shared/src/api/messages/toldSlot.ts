// The time that a task's client has been told.
import { z } from 'zod';
import { dateSchema, instantSchema, wholeNumber } from '../fields';

export const slotSchema = z.object({
  start: instantSchema,
  end: instantSchema,
});
export type Slot = z.infer<typeof slotSchema>;

export const slotWidthSchema = wholeNumber(15, 720);

export const toldSlotSchema = slotSchema.extend({
  /** The task's date at the time. */
  date: dateSchema,
  toldAt: instantSchema,
  /** The end of its last window, if the van was already expected after that. */
  missedEnd: instantSchema.nullable(),
  /** Its message bounced, or could not be sent. */
  undelivered: z.boolean().optional(),
});
export type ToldSlot = z.infer<typeof toldSlotSchema>;
