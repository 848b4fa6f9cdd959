// An organisation's settings for what its clients are sent and shown.
import { z } from 'zod';
import { t, withError } from '../../i18n/translate';
import {
  PLACEHOLDERS,
  placeholdersIn,
  type MessageKind,
} from '../../rules/messages/wording';
import { requiredText, text } from '../fields';
import { slotWidthSchema } from './toldSlot';

const template = (kind: MessageKind, field: z.ZodString) =>
  field.superRefine((value, context) => {
    const unknown = placeholdersIn(value).find(
      name => !PLACEHOLDERS[kind].includes(name)
    );
    if (unknown !== undefined)
      context.addIssue(
        t('This message cannot fill in {placeholder}', {
          placeholder: `{${unknown}}`,
        })
      );
  });

export const wordingSchema = (kind: MessageKind) =>
  z.object({
    subject: template(kind, requiredText(150, withError('Enter a subject'))),
    text: template(
      kind,
      requiredText(1000, withError('Enter the message'))
    ).refine(
      value => kind !== 'slot' || placeholdersIn(value).includes('slot'),
      withError(
        'Put {placeholder} in the message, or the client is not told the time',
        { placeholder: '{slot}' }
      )
    ),
  });

export const clientSettingsSchema = z.object({
  /** The firm's own number, for its clients to ring. */
  phone: text(40).nullable(),
  /** The width of the slots that clients are told. */
  slotMin: slotWidthSchema,
  /** Send the client "on the way", with a tracking link, when the driver starts. */
  mailTrackingLinks: z.boolean(),
  tellRunningLate: z.boolean(),
  tellDone: z.boolean(),
  tellMissed: z.boolean(),
  /** Null stands for the standard words. A change leaves the kinds that it does not name as they are. */
  wording: z
    .object({
      slot: wordingSchema('slot').nullable(),
      on_the_way: wordingSchema('on_the_way').nullable(),
      running_late: wordingSchema('running_late').nullable(),
      done: wordingSchema('done').nullable(),
      missed: wordingSchema('missed').nullable(),
    })
    .partial(),
  /** After a visit, the client's page shows its items and photos. */
  showProofToClients: z.boolean(),
});
