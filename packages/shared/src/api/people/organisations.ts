// An organisation and its settings.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { isCurrency } from '../../money';
import { isTimeZone } from '../../time';
import { DISTANCE_UNITS } from '../../units';
import { endpoint } from '../endpoint';
import {
  hasOwnIds,
  idSchema,
  instantSchema,
  languageTagSchema,
  localeSchema,
  placeSchema,
  requiredText,
  text,
  wholeNumber,
} from '../fields';
import { clientSettingsSchema } from '../messages/settings';
import { paceSchema } from '../planning/learning';
import { MAX_FILE_BYTES } from '../work/files';
import {
  checklistSchema,
  failReasonChoiceSchema,
  MAX_FAIL_REASONS,
  requirementsSchema,
} from '../work/requirements';
import { TASK_TYPES } from '../work/tasks';
import { VEHICLES } from './team';

export const organisationDraftSchema = z.object({
  name: requiredText(120, withError('Enter a name')),
  timezone: text(64).refine(
    isTimeZone,
    withError('Choose a zone such as Europe/London')
  ),
  distanceUnit: z.enum(DISTANCE_UNITS, withError('Choose km or mi')),
  locale: languageTagSchema.nullish(),
});

const depotSchema = placeSchema.extend({
  id: idSchema,
  name: requiredText(120, withError('Enter a name')),
});
export type Depot = z.infer<typeof depotSchema>;

const MAX_UNIT_NAME = 20;
export const unitNameSchema = text(MAX_UNIT_NAME);

export const organisationSettingsSchema = organisationDraftSchema.extend({
  locationRetentionDays: wholeNumber(1, 3650),
  ...clientSettingsSchema.shape,
  /** Give each new task for today to the best driver on shift. */
  autoDispatch: z.boolean(),
  /** Learn times at the door, and the pace of driving, from the firm's own visits. */
  learnTimes: z.boolean(),
  /** Each holds until that vehicle's pace is learnt, or while learning is off. */
  paces: z.partialRecord(z.enum(VEHICLES), paceSchema),
  /** What a load counts, in the plural, such as "crates", or with its singular as "geese|goose". Empty for a bare number. */
  loadUnit: text(2 * MAX_UNIT_NAME + 1),
  weightUnit: requiredText(MAX_UNIT_NAME, withError('Enter a unit such as kg')),
  /** Drivers who start or end at a depot follow it when it moves. */
  depots: z
    .array(depotSchema)
    .max(100, withError('Name at most 100 depots'))
    .refine(hasOwnIds, withError('Give each depot an id of its own')),
  /** Its ISO 4217 code. At first, that of the time zone's country. */
  currency: text(3)
    .toUpperCase()
    .refine(isCurrency, withError('Choose a currency such as EUR')),
  /** What a new task of each type requires, unless it says otherwise. */
  requirements: z.partialRecord(z.enum(TASK_TYPES), requirementsSchema),
  checklists: z
    .array(checklistSchema)
    .max(50, withError('Keep at most 50 checklists'))
    .refine(hasOwnIds, withError('Give each checklist an id of its own')),
  /** Offered to a driver who fails a stop. With none, the usual ones are. */
  failReasons: z
    .array(failReasonChoiceSchema)
    .max(
      MAX_FAIL_REASONS,
      withError('Give at most {max} reasons', { max: MAX_FAIL_REASONS })
    ),
});

export const organisationSchema = organisationSettingsSchema.extend({
  id: idSchema,
  /** What its clients read. Null leaves that to each client's browser. */
  locale: localeSchema.nullable(),
  logoStorageKey: idSchema.nullable(),
  /** Its client list is not empty. */
  hasClients: z.boolean(),
  createdAt: instantSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationApi = {
  create: endpoint({
    method: 'post',
    path: '/organisations',
    summary: 'Create an organisation and become its admin',
    access: 'user',
    body: organisationDraftSchema,
    response: organisationSchema,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/organisation',
    summary: 'Change the settings of your organisation',
    access: 'admin',
    body: organisationSettingsSchema.partial(),
    response: organisationSchema,
  }),
  setLogo: endpoint({
    method: 'post',
    path: '/organisation/logo',
    summary: 'Set the logo that clients see, from a JPEG, PNG or WebP file',
    access: 'admin',
    upload: { maxBytes: MAX_FILE_BYTES },
    response: organisationSchema,
  }),
  removeLogo: endpoint({
    method: 'delete',
    path: '/organisation/logo',
    summary: 'Remove the logo',
    access: 'admin',
    response: organisationSchema,
  }),
  download: endpoint({
    method: 'get',
    path: '/exports/organisation',
    summary: "Download all of your organisation's data and files",
    access: 'admin',
    produces: 'application/zip',
  }),
  erase: endpoint({
    method: 'delete',
    path: '/organisation',
    summary: 'Delete your organisation, with all of its data and files',
    access: 'admin',
    /** The organisation's name, as proof that this is meant. */
    query: organisationDraftSchema.pick({ name: true }),
  }),
};

const plainName = (name: string) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s'‘’"“”]/g, '');

/** Whatever its case, spacing and kind of quotation marks, which keyboards change unasked. */
export const isNameOf = ({ name }: Organisation, typed: string) =>
  plainName(typed) === plainName(name);
