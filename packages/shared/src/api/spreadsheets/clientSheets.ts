// The client list from a spreadsheet, and back out as one.
import { z } from 'zod';
import { clientFieldsSchema } from '../clients/client';
import { endpoint } from '../endpoint';
import { idSchema } from '../fields';
import { importFieldLabels } from './importFields';
import {
  asJson,
  IMPORT_LIMITS,
  importChoicesSchema,
  importColumnSchema,
  importPreviewSchema,
} from './importPreview';

/** Those that a sheet of tasks has too go by the same names. */
export const clientColumnLabels = () =>
  ({
    clientNumber: importFieldLabels().clientNumber,
    clientName: 'Name',
    title: 'Company',
    address: importFieldLabels().address,
    houseNumber: importFieldLabels().houseNumber,
    addressExtra: importFieldLabels().addressExtra,
    town: importFieldLabels().town,
    region: importFieldLabels().region,
    postcode: importFieldLabels().postcode,
    country: importFieldLabels().country,
    lat: importFieldLabels().lat,
    lng: importFieldLabels().lng,
    coordinates: importFieldLabels().coordinates,
    clientPhone: 'Phone',
    clientEmail: 'E-mail',
    notes: 'Standing note',
    durationMin: 'Usual duration (min)',
    driver: 'Usual driver',
    hours: 'Opening hours',
    hours1: 'Monday',
    hours2: 'Tuesday',
    hours3: 'Wednesday',
    hours4: 'Thursday',
    hours5: 'Friday',
    hours6: 'Saturday',
    hours7: 'Sunday',
  }) as const;
export type ClientColumn = keyof ReturnType<typeof clientColumnLabels>;

const fieldSchema = z.enum(Object.keys(clientColumnLabels()) as ClientColumn[]);

const choicesSchema = importChoicesSchema
  .pick({ progressId: true, sheet: true, encoding: true })
  .extend({
    columns: asJson(
      z.array(fieldSchema.nullable()).max(IMPORT_LIMITS.columns)
    ).optional(),
  });
export type ClientSheetChoices = z.output<typeof choicesSchema>;

/** A new client whole, or the id of a stored one with what differs. */
const importedClientSchema = clientFieldsSchema
  .partial()
  .extend({ id: idSchema });
export type ImportedClient = z.infer<typeof importedClientSchema>;

const rowSchema = z.object({
  /** As the spreadsheet numbers it. */
  row: z.int(),
  name: z.string(),
  address: z.string(),
  client: importedClientSchema,
  action: z.enum(['create', 'update', 'unchanged']),
  changes: z.array(
    z.object({ label: z.string(), from: z.string(), to: z.string() })
  ),
  problems: z.array(z.string()),
  /** Its only problem is a pin that may be wrong. */
  onlyPinInDoubt: z.boolean(),
});
export type ClientSheetRow = z.infer<typeof rowSchema>;

const { question } = importColumnSchema.shape;

const previewSchema = importPreviewSchema
  .pick({ sheets: true, sheet: true, encoding: true, notices: true })
  .extend({
    columns: z.array(
      importColumnSchema.extend({
        field: fieldSchema.nullable(),
        question: question.unwrap().extend({ field: fieldSchema }).nullable(),
      })
    ),
    rows: z.array(rowSchema),
  });
export type ClientSheetPreview = z.infer<typeof previewSchema>;

export const clientSheetApi = {
  preview: endpoint({
    method: 'post',
    path: '/client-imports/preview',
    readOnly: true,
    summary: 'Read a spreadsheet as clients, changing nothing',
    access: 'dispatcher',
    upload: { maxBytes: IMPORT_LIMITS.bytes },
    body: choicesSchema,
    response: previewSchema,
  }),
  save: endpoint({
    method: 'post',
    path: '/client-imports',
    summary: 'Save previewed clients; sending them again changes nothing',
    access: 'dispatcher',
    maxBodyBytes: 2 * IMPORT_LIMITS.bytes,
    body: z.object({
      clients: z.array(importedClientSchema).max(IMPORT_LIMITS.rows),
    }),
    response: z.object({ created: z.int(), updated: z.int() }),
  }),
  download: endpoint({
    method: 'get',
    path: '/exports/clients',
    summary:
      'Download the client list as a CSV file that can be imported again; only admins get phone numbers',
    access: 'dispatcher',
    produces: 'text/csv',
  }),
};
