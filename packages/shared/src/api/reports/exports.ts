// Files to hand on: proof, run sheets and figures. None holds a client's phone number.
import { z } from 'zod';
import { analyticsFilterSchema } from './analytics';
import { endpoint } from '../endpoint';
import { dateSchema, idParams, idSchema, numeral } from '../fields';

export const exportApi = {
  proof: endpoint({
    method: 'get',
    path: '/tasks/:id/proof.pdf',
    summary:
      'Download the proof of a completed or failed task, or of one of its visits',
    access: 'dispatcher',
    params: idParams,
    query: z.object({ visit: numeral(1_000_000).optional() }),
    produces: 'application/pdf',
  }),
  runSheets: endpoint({
    method: 'get',
    path: '/exports/run-sheets',
    summary: "Download a day's routes to print, each driver on their own pages",
    access: 'dispatcher',
    query: z.object({ date: dateSchema, driverId: idSchema.optional() }),
    produces: 'application/pdf',
  }),
  visits: endpoint({
    method: 'get',
    path: '/exports/visits',
    summary: 'Download every visit, with its driver and figures, as a CSV file',
    access: 'dispatcher',
    query: analyticsFilterSchema,
    produces: 'text/csv',
  }),
  analytics: endpoint({
    method: 'get',
    path: '/exports/analytics',
    summary: "Download each day's figures as a CSV file",
    access: 'dispatcher',
    query: analyticsFilterSchema,
    produces: 'text/csv',
  }),
};
