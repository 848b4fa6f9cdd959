// Copying a day's routes to another day.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema } from '../fields';

export const MAX_COPIED_TASKS = 2500;

const requestSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  /** Left out, every driver's. */
  driverIds: z.array(idSchema).max(2000).optional(),
});
export type RouteCopyRequest = z.infer<typeof requestSchema>;

/** What becomes of one route's tasks, in counts. */
const routeCopySchema = z.object({
  driverId: idSchema,
  driverName: z.string(),
  /** Unless the driver is `working` that day, the copies are unassigned. */
  driver: z.enum(['working', 'off', 'gone']),
  copied: z.int(),
  /** That day has them already, and they take their places in the route. */
  placed: z.int(),
  /** That day has them already, or had, and they stay as they are. */
  kept: z.int(),
  /** Their standing orders have made no task for that day. */
  skipped: z.int(),
  /** Copies whose client now has another address in the list. */
  atOtherAddress: z.int(),
});
export type RouteCopy = z.infer<typeof routeCopySchema>;

const ofCopy = {
  method: 'post',
  access: 'dispatcher',
  body: requestSchema,
  response: z.object({
    routes: z.array(routeCopySchema),
    /** It is one of the firm's closed days. */
    closed: z.boolean(),
  }),
} as const;

export const routeCopyApi = {
  preview: endpoint({
    ...ofCopy,
    path: '/route-copies/preview',
    summary: "Say what copying a day's routes to another day would do",
    readOnly: true,
  }),
  copy: endpoint({
    ...ofCopy,
    path: '/route-copies',
    summary:
      "Copy a day's routes to another day; no task is copied there twice",
  }),
};
