// Turns a row's cells into one text for each field, however many columns feed it.
import {
  dropFieldOf,
  IMPORT_FIELDS,
  IMPORT_JOINERS,
  type ImportCells,
  type ImportColumns,
  type ImportField,
} from '@vanward/shared';
import { isBlank } from '../cells/text';
import type { RuledField } from './fieldRules';
import type { Table } from './findTable';
import { bySureness, readHeading } from './readHeading';

const FREE_TEXT: ImportField[] = ['title', 'notes', 'clientName'];

/** Scripts that take these for numbers write 1001 as 1001.0. */
const CODES: ImportField[] = [
  'reference',
  'postcode',
  'houseNumber',
  'barcode',
  'clientNumber',
  'clientPhone',
];

/** A number format makes 69,115 of a postcode. */
const GROUPED_POSTCODE = /^(\d\d?)[.,'’ ](\d{3})$/;
/** CoopCycle gives a task's driver and day in one cell. */
const DRIVER_AND_DATE = /^(.+):(\d{1,4}[-/.]\d\d?[-/.]\d{1,4})$/;

/** Reads one column's cells. Beside 12.1, or in our own export, 12.0 is a code as it stands. */
function cellReader(
  { rows }: Table,
  index: number,
  field: RuledField,
  isOurs: boolean
) {
  const dropsPointZero =
    !isOurs &&
    CODES.includes(field) &&
    !rows.some(row => /^\d+\.[1-9]$/.test(row.cells[index] ?? ''));
  return (line: string[]) => {
    const cell = line[index] ?? '';
    const text = dropsPointZero ? cell.replace(/^(\d+)\.0$/, '$1') : cell;
    if (!isOurs && !FREE_TEXT.includes(field) && isBlank(text)) return '';
    return field === 'postcode' ? text.replace(GROUPED_POSTCODE, '$1$2') : text;
  };
}

const NO_MATCH = { tier: Number.MAX_SAFE_INTEGER, rank: 0, vague: false };

/** A name is joined first name first. Notes go by their wording alone, and other columns by how surely their headings name the field. */
function compareHeadings(a: string, b: string, field: RuledField) {
  const [first, second] = [readHeading(a), readHeading(b)];
  const placeInName = ({ words }: typeof first) =>
    Number(words.has('surname')) - Number(words.has('givenName'));
  if (field === 'clientName') return placeInName(first) - placeInName(second);
  const [one = NO_MATCH, other = NO_MATCH] = [first, second].map(
    ({ matches }) => matches.get(field)
  );
  return field === 'notes' ? one.rank - other.rank : bySureness(one, other);
}

/** Drops a text that another column repeats, such as a first name beside the full name. */
const withoutRepeats = (texts: string[]) =>
  [...new Set(texts)].filter(
    text =>
      !texts.some(other => other !== text && ` ${other} `.includes(` ${text} `))
  );

export function cellGatherer(table: Table, columns: ImportColumns) {
  const isOurs = columns.includes('id');
  const sources = IMPORT_FIELDS.flatMap(field => {
    const kind = dropFieldOf(field);
    const own = table.headings
      .flatMap((heading, index) =>
        columns[index] === field ? { heading, index } : []
      )
      .sort((a, b) => compareHeadings(a.heading, b.heading, kind));
    if (!own[0]) return [];
    return {
      field,
      heading: own[0].heading,
      joiner: IMPORT_JOINERS.get(kind),
      readers: own.map(({ index }) => cellReader(table, index, kind, isOurs)),
    };
  });

  function gather(line: string[]) {
    const cells: ImportCells = {};
    for (const { field, readers, joiner } of sources) {
      const texts = readers.map(read => read(line)).filter(Boolean);
      cells[field] = joiner
        ? withoutRepeats(texts).join(joiner)
        : (texts[0] ?? '');
    }
    const [, driver, date] = DRIVER_AND_DATE.exec(cells.driver ?? '') ?? [];
    return driver ? { ...cells, driver, date: cells.date || date } : cells;
  }

  const headingOf: ImportCells = Object.fromEntries(
    sources.map(({ field, heading }) => [field, heading])
  );
  return { gather, headingOf };
}
