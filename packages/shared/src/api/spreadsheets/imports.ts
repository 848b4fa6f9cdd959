// Tasks from a spreadsheet, previewed, saved and undone, and tasks back out as one.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { endpoint } from '../endpoint';
import { dateSchema, idParams, idSchema, instantSchema, text } from '../fields';
import {
  assumedFieldsSchema,
  IMPORT_LIMITS,
  importChoicesSchema,
  importColumnsSchema,
  importedTaskSchema,
  importFieldSchema,
  importPreviewSchema,
  MAX_IMPORTED_TASKS,
} from './importPreview';
import { ofKnownFields } from '../work/taskCalls';

const savedRowSchema = z.object({
  task: ofKnownFields(importedTaskSchema),
  assumed: assumedFieldsSchema.default([]),
});
export type ImportedRow = z.infer<typeof savedRowSchema>;

const layoutSchema = z.object({
  key: text(100),
  columns: importColumnsSchema,
  /** The places of the columns that had no cells to judge by. They are asked about once they have. */
  emptyColumns: z
    .array(z.int().min(0).max(IMPORT_LIMITS.columns))
    .max(IMPORT_LIMITS.columns)
    .default([]),
});
export type ImportLayout = z.infer<typeof layoutSchema>;

export const IMPORT_UNDO_DAYS = 7;

/** All that was saved under one `importId`. */
const summarySchema = z.object({
  id: idSchema,
  /** Of its file. */
  name: z.string().nullable(),
  savedAt: instantSchema,
  undone: z.boolean(),
  days: z.array(
    z.object({ date: dateSchema, created: z.int(), updated: z.int() })
  ),
});
export type ImportSummary = z.infer<typeof summarySchema>;

const outcomeSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Under way or closed. */
  skipped: z.int(),
  /** Rows that no longer fit, by their place in the request. */
  refused: z.array(
    z.object({ index: z.int(), field: importFieldSchema, message: z.string() })
  ),
  /** Left out while the import has changed nothing. */
  import: summarySchema.optional(),
});
export type ImportOutcome = z.infer<typeof outcomeSchema>;

export const importApi = {
  preview: endpoint({
    method: 'post',
    path: '/imports/preview',
    readOnly: true,
    summary: 'Read a spreadsheet as tasks, changing nothing',
    access: 'dispatcher',
    upload: { maxBytes: IMPORT_LIMITS.bytes },
    body: importChoicesSchema,
    response: importPreviewSchema,
  }),
  previewPasted: endpoint({
    method: 'post',
    path: '/imports/preview-pasted',
    readOnly: true,
    summary: 'Read cells copied from a spreadsheet as tasks, changing nothing',
    access: 'dispatcher',
    maxBodyBytes: IMPORT_LIMITS.bytes,
    body: importChoicesSchema.extend({ text: z.string() }),
    response: importPreviewSchema,
  }),
  save: endpoint({
    method: 'post',
    path: '/imports',
    summary: 'Save previewed rows; sending them again changes nothing',
    access: 'dispatcher',
    maxBodyBytes: 2 * IMPORT_LIMITS.bytes,
    body: z.object({
      rows: z.array(savedRowSchema).max(MAX_IMPORTED_TASKS),
      /** Saves that share it are undone together. */
      importId: idSchema.optional(),
      name: text(255).optional(),
      /** Remembered for the next sheet with the same headings. */
      layout: layoutSchema.optional(),
    }),
    response: outcomeSchema,
  }),
  list: endpoint({
    method: 'get',
    path: '/imports',
    summary: 'List the latest imports of the last seven days',
    access: 'dispatcher',
    response: z.object({ imports: z.array(summarySchema) }),
  }),
  undo: endpoint({
    method: 'post',
    path: '/imports/:id/undo',
    summary: 'Undo a whole import; 409 once any of its tasks has changed',
    access: 'dispatcher',
    params: idParams,
    response: summarySchema,
  }),
  template: endpoint({
    method: 'get',
    path: '/imports/template',
    summary: 'Download a spreadsheet to fill in',
    access: 'dispatcher',
    produces: 'text/csv',
  }),
  exportTasks: endpoint({
    method: 'get',
    path: '/exports/tasks',
    summary: 'Download tasks as a CSV file that can be imported again',
    access: 'dispatcher',
    query: z
      .object({
        from: dateSchema,
        to: dateSchema,
        driverId: idSchema.optional(),
        senderId: idSchema.optional(),
      })
      .refine(({ from, to }) => from <= to, {
        path: ['to'],
        ...withError('The range cannot end before it starts'),
      }),
    produces: 'text/csv',
  }),
};
