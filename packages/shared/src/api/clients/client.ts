// A client of the firm, whose details its tasks copy.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import {
  idSchema,
  instantSchema,
  requiredText,
  text,
  versionSchema,
} from '../fields';
import { taskFieldsSchema } from '../work/tasks';
import { openingHoursSchema } from './openingHours';

export const MAX_CLIENTS = 100_000;

const ofTask = taskFieldsSchema.shape;

export const clientFieldsSchema = taskFieldsSchema
  .pick({ address: true, lat: true, lng: true, pinSource: true })
  .extend({
    /** Unique in the firm, whatever its letter case. A new client without one gets the next. */
    number: requiredText(40, withError('Enter a number')),
    name: requiredText(200, withError('Enter a name')),
    phone: ofTask.clientPhone,
    email: ofTask.clientEmail,
    /** The standing note, such as a gate code. It is for the firm's own members only. */
    notes: text(2000),
    /** Null for a client who can be visited at any time. */
    openingHours: openingHoursSchema.nullable(),
    durationMin: ofTask.durationMin,
    /** Without one, plans prefer the driver of their recent tasks. */
    usualDriverId: idSchema.nullable(),
  });
export type ClientFields = z.infer<typeof clientFieldsSchema>;

export const clientSchema = clientFieldsSchema.extend({
  id: idSchema,
  version: versionSchema,
  createdAt: instantSchema,
});
export type Client = z.infer<typeof clientSchema>;
