// Shifts, the points taken during them, and each driver's last position.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import {
  dateSchema,
  deviceInstantSchema,
  idSchema,
  instantSchema,
  pointSchema,
} from '../fields';
import { memberSchema } from '../people/team';

export const MAX_POINTS = 5000;

const locationPointSchema = pointSchema.extend({
  id: idSchema,
  accuracyM: z.number().min(0).max(10_000_000),
  speedMps: z.number().min(0).max(10_000).nullish(),
  at: deviceInstantSchema,
});
export type LocationPoint = z.infer<typeof locationPointSchema>;

export const positionSchema = pointSchema.extend({
  memberId: idSchema,
  /** The time of the last fix. */
  at: instantSchema,
  /** Since when the fixes have stayed at this spot, which tells parked from moving. */
  stillSince: instantSchema,
});
export type Position = z.infer<typeof positionSchema>;

export const locationApi = {
  setShift: endpoint({
    method: 'put',
    path: '/shift',
    summary: 'Start or end your shift',
    access: 'driver',
    formerDrivers: true,
    body: z.object({ onShift: z.boolean(), at: deviceInstantSchema }),
    response: memberSchema,
  }),
  send: endpoint({
    method: 'post',
    path: '/locations',
    summary: 'Send location points; those taken off shift are dropped',
    access: 'driver',
    formerDrivers: true,
    body: z.object({ points: z.array(locationPointSchema).max(MAX_POINTS) }),
  }),
  trail: endpoint({
    method: 'get',
    path: '/me/trail',
    summary: 'Read your own trail for a day, and when it will be deleted',
    access: 'driver',
    query: z.object({ date: dateSchema }),
    response: z.object({
      /** One encoded polyline for each shift. */
      paths: z.array(z.string()),
      pointCount: z.int(),
      deletedOn: dateSchema,
    }),
  }),
};
