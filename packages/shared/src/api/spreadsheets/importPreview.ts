// What a spreadsheet's preview is asked, and what it answers.
import { z } from 'zod';
import { MEGABYTE } from '../../units';
import { dateSchema, idSchema, text } from '../fields';
import { geocodeResultSchema } from '../map/geocode';
import { TEXT_ENCODINGS } from './encodings';
import { IMPORT_FIELDS } from './importFields';
import { taskDraftSchema, taskFieldsSchema } from '../work/tasks';
import { t } from '../../i18n/translate';

export const IMPORT_LIMITS = {
  bytes: 10 * MEGABYTE,
  unpackedBytes: 50 * MEGABYTE,
  rows: 10_000,
  columns: 200,
};

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const importFieldSchema = z.enum(IMPORT_FIELDS);
const cellsSchema = z.partialRecord(importFieldSchema, z.string());

/** A row with both addresses makes two tasks. */
export const MAX_IMPORTED_TASKS = 2 * IMPORT_LIMITS.rows;

/** Which of its two tasks is meant, for a row with both addresses. */
const halfSchema = z.enum(['pickup', 'drop']).optional();

/** What each column holds, from left to right; null leaves it out. */
export const importColumnsSchema = z
  .array(importFieldSchema.nullable())
  .max(IMPORT_LIMITS.columns);
export type ImportColumns = z.infer<typeof importColumnsSchema>;

/** Replaces some of a row's cells. A `place` replaces its whole address, and is not doubted. */
const fixSchema = z.object({
  row: z.int(),
  half: halfSchema,
  cells: z.partialRecord(importFieldSchema, text(5000)).optional(),
  place: taskFieldsSchema
    .pick({ address: true, lat: true, lng: true, pinSource: true })
    .optional(),
});
export type ImportFix = z.infer<typeof fixSchema>;

/** A form's fields are text, so a list travels as JSON. */
export const asJson = <Schema extends z.ZodType>(schema: Schema) =>
  z
    .string()
    .transform((json, check): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        check.addIssue(t('Send this field as JSON'));
        return z.NEVER;
      }
    })
    .pipe(schema);

export const importChoicesSchema = z
  .object({
    /** Previews that share it give each row the same task id, so that none is saved twice. */
    importId: idSchema,
    progressId: idSchema,
    sheet: z.string().max(200),
    columns: asJson(importColumnsSchema),
    /** For rows without one. Today by default. */
    date: dateSchema,
    /** For rows without one, unless the sheet has only pickup addresses. Delivery by default. */
    type: taskFieldsSchema.shape.type,
    dateOrder: z.enum(DATE_ORDERS),
    /** Of a text file. It is detected by default. */
    encoding: z.string().toLowerCase().pipe(z.enum(TEXT_ENCODINGS)),
    /** What a reference means that is known only from another day: new work, or that task moved. */
    knownReferences: z.enum(['new', 'moved']),
    /** Rows that look like tasks of their day are held by default. */
    lookalikes: z.enum(['hold', 'add']),
    /** Rows that a workbook hides are left out by default. */
    hiddenRows: z.enum(['omit', 'include']),
    fixes: asJson(z.array(fixSchema).max(MAX_IMPORTED_TASKS)),
    /** Answers with this row alone, as after a fix. */
    onlyRow: z.coerce.number<number>().int(),
  })
  .partial();
export type ImportChoices = z.output<typeof importChoicesSchema>;

const problemSchema = z.object({
  /**
   * A `cell` cannot be read. `pin`, `oddDate` and `lookalikes` are doubts about a row that may be right, which a fix of that row ends.
   * A `pair` waits for the problems of its other half. The others await the choice of that name.
   */
  kind: z.enum([
    'cell',
    'pin',
    'oddDate',
    'lookalikes',
    'pair',
    'dateOrder',
    'columns',
    'knownReferences',
  ]),
  row: z.int(),
  /** The sheet's own heading, where it has that column. */
  column: z.string(),
  field: importFieldSchema,
  message: z.string(),
});
export type ImportProblem = z.infer<typeof problemSchema>;

/** Fields of the task that the sheet did not give, and that therefore change no stored task. */
export const assumedFieldsSchema = z.array(taskFieldsSchema.keyof()).max(100);

export const importedTaskSchema = taskDraftSchema.extend({
  /** Stands for what the sheet says where the task does not show it, as after a fix. Send it back as it came. */
  sheetDigests: z
    .partialRecord(
      z.enum([
        ...taskFieldsSchema.keyof().options,
        'place',
        'window',
        'status',
      ]),
      text(20)
    )
    .optional(),
});

const changeSchema = z.object({
  /** A field of the task, or `place` or `window`. */
  field: z.string(),
  label: z.string(),
  /** As people read them. Null is empty. */
  from: z.string().nullable(),
  to: z.string().nullable(),
  /** The old value was set in Vanward since the last import. */
  replacesEdit: z.boolean(),
});
export type ImportChange = z.infer<typeof changeSchema>;

const previewRowSchema = z.object({
  /** As the spreadsheet numbers it. */
  row: z.int(),
  half: halfSchema,
  /** The task of the row that it is paired with. */
  otherHalfId: idSchema.optional(),
  /** Whole, unless there are problems. */
  task: importedTaskSchema.partial().required({ id: true, title: true }),
  assumed: assumedFieldsSchema,
  /** `skip` is for a task that is under way or closed. */
  action: z.enum(['create', 'update', 'unchanged', 'skip']),
  /** What an `update` does to its task. */
  changes: z.array(changeSchema),
  problems: z.array(problemSchema),
  cells: cellsSchema,
  /** The places that a doubtful address may mean. */
  matches: z.array(geocodeResultSchema),
});
export type ImportRow = z.infer<typeof previewRowSchema>;

export const importColumnSchema = z.object({
  heading: z.string(),
  /** The first of `examples`. */
  example: z.string(),
  examples: z.array(z.string()),
  field: importFieldSchema.nullable(),
  /** Its heading alone did not settle its field. */
  guessed: z.boolean(),
  /** Holds the rows that it bears on until `columns` is given. */
  question: z
    .object({
      code: z.enum([
        'rival',
        'unfit',
        'billing',
        'seconds',
        'byCells',
        'newlyFilled',
      ]),
      field: importFieldSchema,
      message: z.string(),
    })
    .nullable(),
  /** What it holds, if it is left out and that may be a mistake. */
  unused: z.enum(['dates', 'times', 'addresses']).nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

export const importPreviewSchema = z.object({
  rows: z.array(previewRowSchema),
  columns: z.array(importColumnSchema),
  /** Stands for these headings when the choice of columns is saved. Null without headings. */
  layoutKey: z.string().nullable(),
  /** Columns were chosen for these headings before. */
  layoutKnown: z.boolean(),
  /** In which a text file was read, unless the file itself left no doubt. */
  encoding: z.enum(TEXT_ENCODINGS).nullable(),
  /** How many rows the workbook hides. */
  hiddenRows: z.int(),
  /** How many rows look like tasks that their day has already. */
  lookalikes: z.int(),
  /** How many references are known only from another day, and the first of them. */
  referenceQuestion: z
    .object({ count: z.int(), reference: z.string(), date: dateSchema })
    .nullable(),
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
export type ImportPreview = z.infer<typeof importPreviewSchema>;
