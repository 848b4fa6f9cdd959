// Any field's value as a person would read it.
import {
  addDays,
  checklistOf,
  dateSchema,
  describeItem,
  formatClockTime,
  formatCount,
  formatDate,
  formatMoney,
  t,
  type Member,
  type Organisation,
} from '@vanward/shared';
import { driverName } from '../../../../helpers/words/driverName';
import { typeLabels } from '../../../../helpers/words/taskTypes';
import type { LabelledField, TaskValues } from './taskForm';

interface Lookups {
  members: Record<string, Member>;
  organisation: Organisation;
}

type PlainValue = string | number | boolean | null | undefined | string[];
type Formatters = {
  [Name in LabelledField]: (
    value: TaskValues[Name],
    lookups: Lookups
  ) => string;
};
/** An id or an object cannot be shown as it is, so the compiler asks for its formatter. */
type OpaqueField = {
  [Name in LabelledField]: Name extends `${string}Id`
    ? Name
    : TaskValues[Name] extends PlainValue
      ? never
      : Name;
}[LabelledField];

const formatTimeField = (time: string | null) =>
  time ? formatClockTime(time) : '';

const FORMATTERS: Partial<Formatters> & Pick<Formatters, OpaqueField> = {
  type: type => typeLabels()[type],
  priority: priority =>
    priority === 'urgent'
      ? t('On', { context: 'switch' })
      : t('Off', { context: 'switch' }),
  place: ({ text }) => text,
  date: date => formatDate(date),
  windowStart: formatTimeField,
  windowEnd: formatTimeField,
  secondWindowStart: formatTimeField,
  secondWindowEnd: formatTimeField,
  readyAt: formatTimeField,
  clientId: id => (id ? t('Linked') : ''),
  driverId: (id, { members }) => driverName(members[id ?? '']),
  items: items => items.map(describeItem).join(', '),
  amountDue: (amount, { organisation }) =>
    amount ? formatMoney(amount, organisation.currency) : '',
  checklistId: (checklistId, { organisation }) =>
    checklistOf({ checklistId }, organisation.checklists)?.name ?? '',
};

function formatPlain(value: PlainValue) {
  if (typeof value === 'boolean')
    return value
      ? t('On', { context: 'switch' })
      : t('Off', { context: 'switch' });
  if (typeof value === 'number') return formatCount(value);
  return [value].flat().join(', ');
}

/** An empty field gives an empty text. */
export function formatValue<Name extends LabelledField>(
  name: Name,
  value: TaskValues[Name],
  lookups: Lookups
) {
  const format = (FORMATTERS as Partial<Formatters>)[name];
  return format ? format(value, lookups) : formatPlain(value as PlainValue);
}

/** For a time that lies that many days after the typed date. */
export const otherDayHint = (date: string, days: number) =>
  days && dateSchema.safeParse(date).success
    ? t('On {date}', { date: formatDate(addDays(date, days)) })
    : undefined;
