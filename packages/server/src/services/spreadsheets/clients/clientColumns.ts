// The columns of a sheet of clients: those that a sheet of tasks has too, and a few of its own.
import {
  clientColumnLabels,
  type ClientColumn,
  type ClientSheetPreview,
  type ImportColumn,
} from '@vanward/shared';
import type { Table } from '../columns/findTable';
import { headingKey } from '../columns/headingWords';
import { settleColumns } from '../columns/settleColumns';
import { dayIndexOf } from './readHours';

type Column = ClientSheetPreview['columns'][number];

const HOURS =
  /(opening|open|business|delivery|receiving)?(hours|times)|offnungszeiten|oeffnungszeiten|horaires?(douverture)?|horarios?/;
const OWN_HEADINGS: [RegExp, ClientColumn][] = [
  [/^(usual|regular|default|preferred)driver$|^stammfahrer$/, 'driver'],
  [/^usualduration/, 'durationMin'],
  [/^standingnotes?$|^(gate|door|access)code$/, 'notes'],
];
const NUMBER = /^(number|no|nr|nummer|numero|id|code|account)$/;

const isClientColumn = (field?: string | null): field is ClientColumn =>
  !!field && field in clientColumnLabels();

function ownFieldOf({
  heading,
  field,
}: ImportColumn): ClientColumn | undefined {
  const key = headingKey(heading);
  const day = dayIndexOf(key.replace(HOURS, ''));
  if (day >= 0) return `hours${day + 1}` as ClientColumn;
  if (key && !key.replace(HOURS, '')) return 'hours';
  if (field === 'reference' || (!field && NUMBER.test(key)))
    return 'clientNumber';
  return OWN_HEADINGS.find(([pattern]) => pattern.test(key))?.[1];
}

export function settleClientColumns(
  table: Table,
  today: string,
  chosen?: (ClientColumn | null)[]
) {
  const guesses = settleColumns(table, today);
  const hasNumber = guesses.some(({ field }) => field === 'clientNumber');
  return guesses.map((column, index): Column => {
    const certain = { ...column, guessed: false, question: null, unused: null };
    if (chosen) return { ...certain, field: chosen[index] ?? null };
    const own = ownFieldOf(column);
    if (own && !(own === 'clientNumber' && hasNumber))
      return { ...certain, field: own };
    const { field, question } = column;
    return {
      ...column,
      field: isClientColumn(field) ? field : null,
      guessed: column.guessed && isClientColumn(field),
      question:
        question && isClientColumn(question.field)
          ? { ...question, field: question.field }
          : null,
    };
  });
}
