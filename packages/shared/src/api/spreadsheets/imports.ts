// Tasks from a spreadsheet, previewed and then saved, and tasks back out as one.
import { z } from 'zod';
import { MEGABYTE } from '../../units';
import { endpoint } from '../endpoint';
import { dateSchema, idSchema, text } from '../fields';
import { geocodeResultSchema } from '../map/geocode';
import { IMPORT_FIELDS } from './importFields';
import { taskDraftSchema, taskFieldsSchema } from '../work/tasks';

export const IMPORT_LIMITS = {
  bytes: 10 * MEGABYTE,
  unpackedBytes: 50 * MEGABYTE,
  rows: 10_000,
  columns: 200,
};

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const fieldSchema = z.enum(IMPORT_FIELDS);
const cellsSchema = z.partialRecord(fieldSchema, z.string());
const rowsOf = <Row extends z.ZodType>(row: Row) =>
  z.array(row).max(IMPORT_LIMITS.rows);

/** What each column holds, from left to right; null leaves it out. */
const columnsSchema = z
  .array(fieldSchema.nullable())
  .max(IMPORT_LIMITS.columns);
export type ImportColumns = z.infer<typeof columnsSchema>;

/** Replaces some of a row's cells. A `place` replaces its whole address, and is not doubted. */
const fixSchema = z.object({
  row: z.int(),
  cells: z.partialRecord(fieldSchema, text(5000)).optional(),
  place: taskFieldsSchema
    .pick({ address: true, lat: true, lng: true, pinSource: true })
    .optional(),
});
export type ImportFix = z.infer<typeof fixSchema>;

/** A form's fields are text, so a list travels as JSON. */
const asJson = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .string()
    .transform((json, check): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        check.addIssue('Send this field as JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);

const choicesSchema = z
  .object({
    /** Previews that share it give each row the same task id, so that none is saved twice. */
    importId: idSchema,
    progressId: idSchema,
    sheet: z.string().max(200),
    columns: asJson(columnsSchema),
    /** For rows without one. Today by default. */
    date: dateSchema,
    dateOrder: z.enum(DATE_ORDERS),
    fixes: asJson(rowsOf(fixSchema)),
    /** Answers with this row alone, as after a fix. */
    onlyRow: z.coerce.number<number>().int(),
  })
  .partial();
export type ImportChoices = z.output<typeof choicesSchema>;

const problemSchema = z.object({
  /** `pin` is a doubt about a pin that may be right, and `dateOrder` awaits that choice. */
  kind: z.enum(['cell', 'pin', 'dateOrder']),
  row: z.int(),
  /** The sheet's own heading, where it has that column. */
  column: z.string(),
  field: fieldSchema,
  message: z.string(),
});
export type ImportProblem = z.infer<typeof problemSchema>;

/** Fields of the task that the sheet did not give, and that therefore change no stored task. */
const assumedSchema = z.array(taskFieldsSchema.keyof()).max(20);

const previewRowSchema = z.object({
  /** As the spreadsheet numbers it. */
  row: z.int(),
  /** Whole, unless there are problems. */
  task: taskDraftSchema.partial().required({ id: true, title: true }),
  assumed: assumedSchema,
  /** `skip` is for a task that is under way or closed. */
  action: z.enum(['create', 'update', 'unchanged', 'skip']),
  problems: z.array(problemSchema),
  cells: cellsSchema,
  /** The places that a doubtful address may mean. */
  matches: z.array(geocodeResultSchema),
});
export type ImportRow = z.infer<typeof previewRowSchema>;

const previewSchema = z.object({
  rows: z.array(previewRowSchema),
  columns: z.array(
    z.object({
      heading: z.string(),
      example: z.string(),
      field: fieldSchema.nullable(),
    })
  ),
  /** Stands for these headings when the choice of columns is saved. Null without headings. */
  layoutKey: z.string().nullable(),
  /** A workbook's sheets, and the one that was read. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  /** A date that reads both ways, when no other date in the sheet shows the order. */
  dateQuestion: z
    .object({ text: z.string(), dayFirst: dateSchema, monthFirst: dateSchema })
    .nullable(),
  /** What was assumed about the sheet as a whole. */
  notices: z.array(z.string()),
});
export type ImportPreview = z.infer<typeof previewSchema>;

const savedRowSchema = z.object({
  task: taskDraftSchema,
  assumed: assumedSchema.default([]),
});
export type ImportedRow = z.infer<typeof savedRowSchema>;

const outcomeSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Under way or closed. */
  skipped: z.int(),
  /** Rows that no longer fit, by their place in the request. */
  refused: z.array(
    z.object({ index: z.int(), field: fieldSchema, message: z.string() })
  ),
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
    body: choicesSchema,
    response: previewSchema,
  }),
  previewPasted: endpoint({
    method: 'post',
    path: '/imports/preview-pasted',
    readOnly: true,
    summary: 'Read cells copied from a spreadsheet as tasks, changing nothing',
    access: 'dispatcher',
    maxBodyBytes: IMPORT_LIMITS.bytes,
    body: choicesSchema.extend({ text: z.string() }),
    response: previewSchema,
  }),
  save: endpoint({
    method: 'post',
    path: '/imports',
    summary: 'Save previewed rows; sending them again changes nothing',
    access: 'dispatcher',
    maxBodyBytes: 2 * IMPORT_LIMITS.bytes,
    body: z.object({
      rows: rowsOf(savedRowSchema),
      /** Remembered for the next sheet with the same headings. */
      layout: z.object({ key: text(100), columns: columnsSchema }).optional(),
    }),
    response: outcomeSchema,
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
      })
      .refine(({ from, to }) => from <= to, {
        path: ['to'],
        error: 'The range cannot end before it starts',
      }),
    produces: 'text/csv',
  }),
};
