// Turns a row's cells into one text for each field, however many columns feed it.
import {
  IMPORT_FIELDS,
  IMPORT_JOINERS,
  type ImportCells,
  type ImportColumns,
  type ImportField,
} from '@vanward/shared';
import { isBlank } from '../cells/text';
import { isNamePart } from './guessColumns';
import { rankHeading } from './rankHeading';

const FREE_TEXT: ImportField[] = ['title', 'notes', 'clientName'];

/** Scripts that take these for numbers write 1001 as 1001.0. */
const CODES: ImportField[] = [
  'reference',
  'postcode',
  'houseNumber',
  'clientPhone',
];

/** A number format makes 69,115 of a postcode. */
const GROUPED_POSTCODE = /^(\d\d?)[.,'’ ](\d{3})$/;

function textFor(field: ImportField, cell = '') {
  const text = CODES.includes(field) ? cell.replace(/^(\d+)\.0$/, '$1') : cell;
  return field === 'postcode' ? text.replace(GROUPED_POSTCODE, '$1$2') : text;
}

export function cellGatherer(headings: string[], columns: ImportColumns) {
  const sources = IMPORT_FIELDS.flatMap(field => {
    const own = headings
      .flatMap((heading, index) =>
        columns[index] === field ? { heading, index } : []
      )
      .sort((a, b) => rankOf(a.heading, field) - rankOf(b.heading, field));
    return own[0]
      ? { field, own, heading: own[0].heading, joiner: joinerOf(field, own) }
      : [];
  });

  function gather(row: string[]) {
    const cells: ImportCells = {};
    for (const { field, own, joiner } of sources) {
      const texts = own
        .map(({ index }) => textFor(field, row[index]))
        .filter(text => (FREE_TEXT.includes(field) ? text : !isBlank(text)));
      cells[field] = joiner
        ? withoutRepeats(texts).join(joiner)
        : (texts[0] ?? '');
    }
    return cells;
  }

  const headingOf: ImportCells = Object.fromEntries(
    sources.map(({ field, heading }) => [field, heading])
  );
  return { gather, headingOf };
}

const rankOf = (heading: string, field: ImportField) =>
  field === 'clientName' && /first|vorname|pr.nom/i.test(heading)
    ? -Infinity
    : rankHeading(heading, field);

const joinerOf = (field: ImportField, own: { heading: string }[]) =>
  IMPORT_JOINERS.get(field) ??
  (own.some(({ heading }) => isNamePart(heading)) ? ' ' : null);

/** Drops a text that another column repeats, such as a first name beside the full name. */
const withoutRepeats = (texts: string[]) =>
  [...new Set(texts)].filter(
    text =>
      !texts.some(other => other !== text && ` ${other} `.includes(` ${text} `))
  );
