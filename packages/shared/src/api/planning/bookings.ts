// Find a slot: the cheapest windows for a task or pair, and booking one.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema, instantSchema, versionSchema } from '../fields';
import { slotWidthSchema } from '../messages/toldSlot';
import { ofKnownFields } from '../work/taskCalls';
import {
  halfSchema,
  taskFieldsSchema,
  taskRequestSchema,
  taskSchema,
} from '../work/tasks';

export const DAYS_OFFERED = 14;

const jobSchema = z
  .object({
    /** A new task. Any ready time, and its pickup's window, keep the clock times that they have on its `date`. */
    task: ofKnownFields(taskRequestSchema.partial({ date: true })),
    /** Makes the new task the drop of a pair. */
    pickup: ofKnownFields(halfSchema.partial({ date: true })),
    /** A stored task, with any fields to change. */
    edit: z.object({
      id: idSchema,
      version: versionSchema,
      fields: ofKnownFields(taskFieldsSchema.partial()).optional(),
    }),
  })
  .partial()
  .refine(({ task, pickup, edit }) => (edit ? !task && !pickup : task), {
    path: ['task'],
    ...withError('Give either a new task or an edit of a stored one'),
  });
export type JobRequest = z.infer<typeof jobSchema>;

/** The window goes on the task, or on a pair's drop. */
const placingSchema = z.object({
  date: dateSchema,
  windowStart: instantSchema,
  windowEnd: instantSchema,
  driverId: idSchema,
  routeVersion: versionSchema,
});

const bookingOfferSchema = placingSchema.extend({
  /** The driving that it adds. */
  addedS: z.int(),
  addedM: z.int(),
  /** How long the driver would stand idle before it, as their day now stands. */
  waitS: z.int(),
  arrivalAt: instantSchema,
});
export type BookingOffer = z.infer<typeof bookingOfferSchema>;

const bookingOffersSchema = z.object({
  /** One for each window, the cheapest first. */
  offers: z.array(bookingOfferSchema),
  /** Why there are none. */
  obstacle: z
    .enum(['no_drivers', 'skills_missing', 'no_room', 'no_time'])
    .nullable(),
  estimated: z.boolean(),
});
export type BookingOffers = z.infer<typeof bookingOffersSchema>;

export const bookingApi = {
  offers: endpoint({
    method: 'post',
    path: '/bookings/offers',
    readOnly: true,
    summary: `List the windows of ${DAYS_OFFERED} days in which a task or pair fits, the cheapest first`,
    access: 'dispatcher',
    body: jobSchema.safeExtend({
      /** Today, unless it is later. */
      from: dateSchema.optional(),
      /** The windows' width. Without it, that of the organisation's slots. */
      slotMin: slotWidthSchema.optional(),
      driverId: idSchema.optional(),
    }),
    response: bookingOffersSchema,
  }),
  book: endpoint({
    method: 'post',
    path: '/bookings',
    summary:
      "Save a task or pair with an offer's day, window and driver; an offer that no longer holds gets 409",
    access: 'dispatcher',
    body: jobSchema.safeExtend({ offer: placingSchema }),
    response: taskSchema,
    status: 201,
  }),
};
