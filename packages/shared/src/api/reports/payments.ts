// The money that drivers have collected.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema } from '../fields';
import { moneySchema } from '../work/items';
import { PAYMENT_METHODS } from '../work/outcomes';

/** It counts for the driver and day of its visit. */
export const paymentSchema = z.object({
  /** The id of the step that reported it. */
  id: idSchema,
  taskId: idSchema,
  title: z.string(),
  driverId: idSchema.nullable(),
  date: dateSchema,
  amount: moneySchema,
  method: z.enum(PAYMENT_METHODS),
  /** Its completion was marked as a mistake. The money still counts. */
  mistake: z.boolean(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentApi = {
  list: endpoint({
    method: 'get',
    path: '/payments',
    summary: 'List what drivers collected on a day',
    access: 'dispatcher',
    query: z.object({ date: dateSchema }),
    response: z.object({
      currency: z.string(),
      payments: z.array(paymentSchema),
    }),
  }),
};
