// The columns as this preview reads them: as chosen now, as remembered for these headings, or as guessed.
import {
  importFieldLabels,
  isPickupField,
  PLACE_FIELDS,
  t,
  type ImportColumn,
  type ImportColumns,
  type ImportLayout,
} from '@vanward/shared';
import { quote, shorten } from '../cells/text';
import { columnsOf, isFilled, type Column } from './column';
import { shownHeading, type Table } from './findTable';
import { guessColumns } from './guessColumns';
import {
  looksLikeAddress,
  looksLikeDate,
  looksLikeTime,
  mostly,
  namesHouse,
} from './values';

export type RememberedLayout = Omit<ImportLayout, 'key'> & {
  confirmed: boolean;
};

const EXAMPLES = 3;
const EXAMPLE_LENGTH = 60;

function questionAbout({ heading, field, doubt, values }: Column) {
  const asked = doubt?.code === 'rival' ? doubt.field : field;
  if (!doubt || doubt.code === 'guess' || !asked) return null;
  const column = quote(shownHeading(heading));
  const label = quote(importFieldLabels()[asked]);
  const example = quote(values[0] ?? '');
  const messages = {
    rival: t('{column} and {otherColumn} could both be {field}. Choose one.', {
      column,
      otherColumn: quote('heading' in doubt ? shownHeading(doubt.heading) : ''),
      field: label,
    }),
    unfit:
      /window/i.test(asked) && /^\d{5}$/.test(values[0] ?? '')
        ? t(
            '{column} holds numbers such as {example}. Are they seconds since midnight?',
            { column, example }
          )
        : t(
            '{column} holds cells such as {example}, which do not look like {field}. Say what it is.',
            { column, example, field: label }
          ),
    billing: t(
      '{column} is a billing address, and the sheet has no other. Is that where the driver should go?',
      { column }
    ),
    seconds: t(
      '{column} holds numbers such as {example}. Is that a duration in seconds?',
      { column, example }
    ),
    byCells: t(
      '{column} looks like {field}, but its heading does not say so. Is it?',
      { column, field: label }
    ),
    newlyFilled: t(
      '{column} was empty when these columns were chosen. Is it {field}?',
      { column, field: label }
    ),
  };
  return { code: doubt.code, field: asked, message: messages[doubt.code] };
}

/** What an unused column holds, if that is worth pointing out. */
function unusedKind({
  field,
  values,
  matches,
}: Column): ImportColumn['unused'] {
  if (field) return null;
  if (mostly(values, looksLikeDate)) return 'dates';
  if (mostly(values, looksLikeTime)) return 'times';
  return mostly(values, matches.has('address') ? looksLikeAddress : namesHouse)
    ? 'addresses'
    : null;
}

const describe = (column: Column): ImportColumn => {
  const examples = [...new Set(column.values)]
    .slice(0, EXAMPLES)
    .map(value => shorten(value, EXAMPLE_LENGTH));
  return {
    heading: shorten(shownHeading(column.heading), EXAMPLE_LENGTH),
    example: examples[0] ?? '',
    examples,
    field: column.field,
    guessed: !!column.field && !!column.doubt,
    question: questionAbout(column),
    unused: unusedKind(column),
  };
};

/** Choices that are not trusted become guesses, and never decide a place whose heading we know. */
function guessFromEarlierChoices(columns: Column[], choices: ImportColumns) {
  const taken = new Set(columns.map(column => column.field));
  columns.forEach((column, index) => {
    const field = choices[index];
    if (!field || taken.has(field) || column.doubt) return;
    if (column.field && isPickupField(column.field)) return;
    if (PLACE_FIELDS.includes(field) && column.matches.size > 0) return;
    Object.assign(column, { field, doubt: { code: 'guess' } });
  });
}

export function settleColumns(
  table: Table,
  today: string,
  chosen?: ImportColumns,
  remembered?: RememberedLayout
) {
  const columns = columnsOf(table);
  if (!chosen) guessColumns(columns, today);
  const given = chosen ?? remembered?.columns;
  if (!chosen && remembered?.confirmed === false)
    guessFromEarlierChoices(columns, remembered.columns);
  else if (given)
    columns.forEach((column, index) => {
      const field = given[index] ?? null;
      // Nobody could judge a column that was empty, so what was said of it is not held to.
      const isNews =
        !!column.field &&
        column.field !== field &&
        isFilled(column) &&
        !!remembered?.emptyColumns.includes(index);
      if (isNews) column.doubt = { code: 'newlyFilled' };
      else Object.assign(column, { field, doubt: undefined });
    });
  return columns.map(describe);
}
