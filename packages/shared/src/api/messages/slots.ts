// Telling a day's clients their slots.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema } from '../fields';
import { mailStatusSchema } from '../people/mails';
import { taskSchema } from '../work/tasks';
import { allowanceSchema } from './messages';
import { slotSchema, slotWidthSchema } from './toldSlot';

const MAX_SLOTS = 10_000;

const slotOfferSchema = taskSchema
  .pick({
    title: true,
    clientName: true,
    address: true,
    reference: true,
    driverId: true,
    toldSlot: true,
  })
  .extend({
    taskId: idSchema,
    standing: z.enum([
      /** It has had no slot, its slot no longer holds, or the message did not go. */
      'to_tell',
      'told',
      /** Its address was refused. */
      'bounced',
      'opted_out',
      'no_contact',
      /** It has no driver, or its day is over. */
      'no_time',
    ]),
    recipient: z.string().nullable(),
    byText: z.boolean(),
    slot: slotSchema.nullable(),
    arrivalAt: instantSchema.nullable(),
    /** It is expected after its last window. */
    missesWindow: z.boolean(),
    /** Of the message that has already given this slot to this recipient. */
    mailStatus: mailStatusSchema.nullable(),
  });
export type SlotOffer = z.infer<typeof slotOfferSchema>;

export const slotApi = {
  preview: endpoint({
    method: 'get',
    path: '/slots',
    summary: "Preview the slot that each of a day's clients would be told",
    access: 'dispatcher',
    query: z.object({
      date: dateSchema,
      slotMin: z.coerce.number<number>().pipe(slotWidthSchema).optional(),
    }),
    response: z.object({
      offers: z.array(slotOfferSchema),
      allowance: allowanceSchema,
    }),
  }),
  tell: endpoint({
    method: 'post',
    path: '/slots',
    summary:
      "Tell a day's clients their slots; no one is told the same slot twice",
    access: 'dispatcher',
    body: z.object({
      date: dateSchema,
      /** From the preview. Without it, everyone who is to be told gets a slot of the usual width. */
      slots: z
        .array(slotSchema.extend({ taskId: idSchema }))
        .max(MAX_SLOTS)
        .optional(),
    }),
    response: z.object({
      told: z.int(),
      /** Not told, because their vans are no longer expected in the given slots. */
      movedIds: z.array(idSchema),
    }),
  }),
};
