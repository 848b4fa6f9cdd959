// What a driver found, and did not find, when loading the van.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { dateSchema, deviceInstantSchema, idSchema } from '../fields';
import { itemCountSchema, itemList } from '../work/items';
import { MAX_ROUTE_STOPS } from '../work/routes';

const vanLoadSchema = z.object({
  /** The day of the route. */
  date: dateSchema,
  at: deviceInstantSchema,
  /** A task that lists no items is one parcel, with the task's own id. */
  tasks: z
    .array(z.object({ taskId: idSchema, items: itemList(itemCountSchema) }))
    .max(MAX_ROUTE_STOPS),
});
export type VanLoad = z.infer<typeof vanLoadSchema>;

export const vanLoadApi = {
  report: endpoint({
    method: 'post',
    path: '/van-loads',
    summary: 'Say how many of each item are aboard; the latest report stands',
    access: 'driver',
    formerDrivers: true,
    body: vanLoadSchema,
  }),
};
