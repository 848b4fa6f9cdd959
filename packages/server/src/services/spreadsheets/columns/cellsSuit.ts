// Checks a heading that can mean several things, such as "Contact" or "To", against the cells below it.
import type { ImportField } from '@vanward/shared';
import { isYesOrNo, taskTypeOf } from '../cells/words';

const VAGUE =
  /^(id|order|job|task|stop|service|number|st|to|from|deliverto|shipto|(customer|client|site)?contact|.*packages)$/;

export const mostly = (values: string[], test: (value: string) => unknown) =>
  values.filter(test).length > values.length / 2;

export const looksLikeAddress = (value: string) =>
  /\d/.test(value) && /\p{L}{3}[.,]? /u.test(value) && !/\d:\d\d/.test(value);

const isPhone = (value: string) => /^[+(]?\d[\d ()./-]{6,}$/.test(value);

const LOOKS: Partial<Record<ImportField, (value: string) => unknown>> = {
  reference: value => /\d/.test(value) && !/\s\p{L}/u.test(value),
  address: looksLikeAddress,
  region: value => /^[A-Z]{2,3}$/.test(value),
  windowStart: value => !looksLikeAddress(value),
  windowEnd: value => !looksLikeAddress(value),
  durationMin: value => /^\d+ ?(min\w*)?$/i.test(value),
  load: value => /^\d/.test(value),
  type: taskTypeOf,
  clientName: value => !isPhone(value) && !value.includes('@'),
  clientPhone: isPhone,
  clientEmail: value => value.includes('@'),
};

const countsRows = (values: string[]) =>
  values.every((value, index) => value === String(index + 1));

export function cellsSuit(
  { key, values }: { key: string; values: string[] },
  field: ImportField
) {
  if (values.length === 0) return field !== 'address' || !VAGUE.test(key);
  if (field === 'isPickup' || field === 'signatureRequired')
    return values.some(isYesOrNo);
  if (!VAGUE.test(key)) return field !== 'type' || values.some(taskTypeOf);
  // Tomorrow's rows 1, 2, 3 would otherwise overwrite today's.
  if (['reference', 'title'].includes(field) && countsRows(values))
    return false;
  return mostly(values, LOOKS[field] ?? Boolean);
}
