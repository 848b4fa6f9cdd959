// The client list from a spreadsheet, and back out as one.
import { z } from 'zod';
import { perLocale } from '../../i18n/currentLocale';
import { t } from '../../i18n/translate';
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
export const clientColumnLabels = perLocale(() => ({
  clientNumber: importFieldLabels().clientNumber,
  clientName: t('Name'),
  title: t('Company'),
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
  clientPhone: t('Phone'),
  clientEmail: t('E-mail'),
  notes: t('Standing note'),
  durationMin: t('Usual duration (min)'),
  driver: t('Usual driver'),
  hours: t('Opening hours'),
  hours1: t('Monday'),
  hours2: t('Tuesday'),
  hours3: t('Wednesday'),
  hours4: t('Thursday'),
  hours5: t('Friday'),
  hours6: t('Saturday'),
  hours7: t('Sunday'),
}));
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
