// A range's visits by driver, reason, rating, plan and client.
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { idSchema } from '../fields';
import {
  analyticsFilterSchema,
  delayBandSchema,
  totalsSchema,
} from './analytics';

const driverFiguresSchema = totalsSchema.omit({ tasks: true }).extend({
  driverId: idSchema,
  name: z.string(),
  /** Days with a visit. */
  days: z.int(),
  /** These four are averages over the visits that have them. */
  meanDriveSeconds: z.number().nullable(),
  meanDoorSeconds: z.number().nullable(),
  meanDelaySeconds: z.number().nullable(),
  meanStars: z.number().nullable(),
});
export type DriverFigures = z.infer<typeof driverFiguresSchema>;

const clientFiguresSchema = z.object({
  /** Null for one who is not in the list of clients, and is known by name. */
  clientId: idSchema.nullable(),
  name: z.string(),
  visits: z.int(),
  driveSeconds: z.int().nullable(),
  doorSeconds: z.int().nullable(),
});
export type ClientFigures = z.infer<typeof clientFiguresSchema>;

/** Sums over the visits that have both figures. */
const comparisonSchema = z.object({
  visits: z.int(),
  plannedSeconds: z.int(),
  actualSeconds: z.int(),
});
export type Comparison = z.infer<typeof comparisonSchema>;

const ofRange = {
  method: 'get',
  access: 'dispatcher',
  query: analyticsFilterSchema,
} as const;

export const breakdownApi = {
  drivers: endpoint({
    ...ofRange,
    path: '/analytics/drivers',
    summary: 'Compare the drivers who made visits',
    response: z.object({ drivers: z.array(driverFiguresSchema) }),
  }),
  failures: endpoint({
    ...ofRange,
    path: '/analytics/failures',
    summary: 'Count failed visits by their 100 most common reasons',
    response: z.object({
      reasons: z.array(z.object({ reason: z.string(), visits: z.int() })),
    }),
  }),
  ratings: endpoint({
    ...ofRange,
    path: '/analytics/ratings',
    summary: 'Count ratings by their stars',
    response: z.object({
      ratings: z.array(z.object({ stars: z.int(), visits: z.int() })),
    }),
  }),
  plan: endpoint({
    ...ofRange,
    path: '/analytics/plan',
    summary: 'Compare visits with what was planned when their van set out',
    response: z.object({
      arrivals: z.array(z.object({ delay: delayBandSchema, visits: z.int() })),
      drive: comparisonSchema,
      door: comparisonSchema,
    }),
  }),
  clients: endpoint({
    ...ofRange,
    path: '/analytics/clients',
    summary: 'List the 25 clients who took the most time',
    response: z.object({ clients: z.array(clientFiguresSchema) }),
  }),
};
