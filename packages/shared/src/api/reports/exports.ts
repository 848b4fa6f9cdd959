// Files to hand on: proof, run sheets, labels and figures. None holds a client's phone number.
import { z } from 'zod';
import { analyticsFilterSchema } from './analytics';
import { endpoint } from '../endpoint';
import { dateSchema, idParams, idSchema, numeral } from '../fields';

/** Eight to an A4 sheet, or one to each 4 by 6 inch label of a roll. */
const LABEL_PAPERS = ['a4', 'roll'] as const;
export type LabelPaper = (typeof LABEL_PAPERS)[number];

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
  labels: endpoint({
    method: 'get',
    path: '/exports/labels',
    summary: "Download barcode labels for a day's open tasks",
    access: 'dispatcher',
    query: z.object({
      date: dateSchema,
      driverId: idSchema.optional(),
      taskId: idSchema.optional(),
      paper: z.enum(LABEL_PAPERS).default('a4'),
    }),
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
