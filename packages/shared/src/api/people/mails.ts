// What became of each mail that an organisation sent to someone outside it.
import { z } from 'zod';
import { MESSAGE_KINDS } from '../../rules/messages/wording';
import { endpoint } from '../endpoint';
import { idParams, idSchema, instantSchema } from '../fields';

export const MAIL_KINDS = [
  'invite',
  'webhook_paused',
  ...MESSAGE_KINDS,
] as const;
export type MailKind = (typeof MAIL_KINDS)[number];

export const MAIL_STATUSES = [
  /** Not tried yet. */
  'waiting',
  /** Tried, and to be tried again. */
  'delayed',
  /** The mail server took it. */
  'sent',
  'address_refused',
  /** For a reason that the operator must mend, such as a wrong password. */
  'server_refused',
  /** The organisation had used up its mails for the day. */
  'over_budget',
  /** It was delayed for too long. */
  'gave_up',
  /** What it would have said no longer held when its turn came. */
  'outdated',
  /** Its recipient has asked for no more. */
  'opted_out',
] as const;
export type MailStatus = (typeof MAIL_STATUSES)[number];
export const mailStatusSchema = z.enum(MAIL_STATUSES);

const mailRecordSchema = z.object({
  id: idSchema,
  kind: z.enum(MAIL_KINDS),
  recipient: z.string(),
  byText: z.boolean(),
  status: mailStatusSchema,
  statusAt: instantSchema,
});

export const mailApi = {
  listForTask: endpoint({
    method: 'get',
    path: '/tasks/:id/mails',
    summary:
      "List the mails and texts to a task's client, with what became of each",
    access: 'dispatcher',
    params: idParams,
    response: z.object({ mails: z.array(mailRecordSchema) }),
  }),
};
