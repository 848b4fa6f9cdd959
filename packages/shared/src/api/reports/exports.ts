// Files to hand on: proof, run sheets and figures. None holds a client's phone number.
import { z } from 'zod';
import { analyticsFilterSchema } from './analytics';
import { endpoint } from '../endpoint';
import { dateSchema, idParams, idSchema } from '../fields';

export const exportApi = {
  proof: endpoint({
    method: 'get',
    path: '/tasks/:id/proof.pdf',
    summary: 'Download the proof of a completed or failed task',
    access: 'dispatcher',
    params: idParams,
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
  analytics: endpoint({
    method: 'get',
    path: '/exports/analytics',
    summary: "Download each day's figures as a CSV file",
    access: 'dispatcher',
    query: analyticsFilterSchema,
    produces: 'text/csv',
  }),
};
