// What a task carries, and the money that changes hands for it.
import { z } from 'zod';
import { withError } from '../../i18n/translate';
import {
  dateSchema,
  hasOwnIds,
  idSchema,
  instantSchema,
  requiredText,
  text,
  wholeNumber,
} from '../fields';

export const MAX_ITEMS = 200;
export const MAX_ITEM_NAME_LENGTH = 200;
export const MAX_QUANTITY = 1_000_000;
const MAX_MONEY = 1_000_000_000_000;

/** Whole minor units of the firm's currency: 24050 is €240.50. */
export const moneySchema = z
  .int(withError('Give the amount in whole minor units, such as cents'))
  .min(0, withError('An amount cannot be negative'))
  .max(MAX_MONEY, withError('That amount is too large'));

export const barcodeSchema = text(200);

export const itemSchema = z.object({
  id: idSchema,
  name: requiredText(MAX_ITEM_NAME_LENGTH, withError('Name the item')),
  quantity: wholeNumber(1, MAX_QUANTITY),
  barcode: barcodeSchema.nullish(),
});
export type Item = z.infer<typeof itemSchema>;

/** A list with at most one line for each item. */
export const itemList = <Line extends z.ZodType<{ id: string }>>(line: Line) =>
  z
    .array(line, withError('Give a list of items'))
    .max(MAX_ITEMS, {
      ...withError('List at most {max} items', { max: MAX_ITEMS }),
      abort: true,
    })
    .refine(hasOwnIds, withError('Give each item an id of its own'));

export const itemCountSchema = z.object({
  id: idSchema,
  quantity: wholeNumber(0, MAX_QUANTITY),
});
export type ItemCount = z.infer<typeof itemCountSchema>;

/** What a driver found of a task's items when they loaded the van for that day. */
export const loadedSchema = z.object({
  driverId: idSchema,
  date: dateSchema,
  at: instantSchema,
  items: z.array(itemCountSchema),
});
export type Loaded = z.infer<typeof loadedSchema>;
