// What happened at the door: as a driver reports it, and as it is kept.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import { idSchema, requiredText, text } from '../fields';
import { MAX_PHOTOS } from './files';
import {
  barcodeSchema,
  itemCountSchema,
  itemList,
  itemSchema,
  MAX_ITEMS,
  moneySchema,
} from './items';
import { MAX_QUESTIONS, questionSchema } from './requirements';

const SHORT_REASONS = ['short', 'refused', 'damaged'] as const;
export type ShortReason = (typeof SHORT_REASONS)[number];

export const PAYMENT_METHODS = ['cash', 'card', 'cheque', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** What a driver may leave out by giving a reason. A signature is not among them. */
export const SKIPPABLE = ['scan', 'photo', 'checklist'] as const;
export type Skippable = (typeof SKIPPABLE)[number];

export const MAX_NOTE_LENGTH = 2000;
export const MAX_ANSWER_LENGTH = 500;

/** It carries its question's words, which the firm may change later. */
const answerSchema = z.object({
  id: idSchema,
  label: questionSchema.shape.label,
  value: z.union([z.boolean(), z.number(), text(MAX_ANSWER_LENGTH)]),
});
export type Answer = z.infer<typeof answerSchema>;

const reportedSchema = z.object({
  /** Goods that left with the driver, such as empties or an old sofa. */
  takenBack: z
    .array(itemSchema.pick({ name: true, quantity: true }))
    .max(MAX_ITEMS),
  /** The barcodes that were read. */
  scans: z.array(barcodeSchema).max(MAX_ITEMS),
  /** Photos travel as proof uploads with these ids, so they never hold the step up. */
  photoIds: z.array(idSchema).max(MAX_PHOTOS),
  answers: z.array(answerSchema).max(MAX_QUESTIONS),
  amountCollected: moneySchema.nullable(),
  /** Cash, unless it says otherwise. */
  paymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  note: text(MAX_NOTE_LENGTH),
  /** The reason for each requirement that was left out. */
  skipped: z.partialRecord(
    z.enum(SKIPPABLE),
    requiredText(MAX_ANSWER_LENGTH, withError('Give a reason'))
  ),
});

export const outcomeReportSchema = reportedSchema
  .extend({
    /** How many changed hands. An item that is not listed did so in full. */
    items: itemList(
      itemCountSchema.extend({ reason: z.enum(SHORT_REASONS).nullish() })
    ),
  })
  .partial();
export type OutcomeReport = z.infer<typeof outcomeReportSchema>;

export const outcomeSchema = reportedSchema.extend({
  /** Every item, with its name and the quantity `ordered` as the sender had them. */
  items: z.array(
    itemCountSchema.extend({
      name: z.string(),
      ordered: z.int(),
      reason: z.enum(SHORT_REASONS).nullable(),
      scanned: z.boolean(),
    })
  ),
  amountDue: moneySchema.nullable(),
  /** Why a dispatcher recorded it for the driver. Null for the driver's own. */
  officeReason: z.string().nullable(),
});
export type Outcome = z.infer<typeof outcomeSchema>;
