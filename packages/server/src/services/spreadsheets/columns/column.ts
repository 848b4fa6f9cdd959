// A column while its field is being worked out, and the way in which one is chosen among several.
import type { ImportField } from '@vanward/shared';
import { isBlank } from '../cells/text';
import { ruleOf, type RuledField } from './fieldRules';
import type { Table } from './findTable';
import {
  bySureness,
  readHeading,
  TIER,
  type HeadingMatch,
  type HeadingReading,
} from './readHeading';
import { looksLikeAddress, mostly } from './values';
import type { Word } from './vocabulary';

/** Why a column's field is not certain. All but a `guess` are questions. */
type ColumnDoubt =
  | {
      code:
        'guess' | 'unfit' | 'billing' | 'seconds' | 'byCells' | 'newlyFilled';
    }
  | { code: 'rival'; field: ImportField; heading: string };

export interface Column extends HeadingReading {
  heading: string;
  /** Cells from all down the sheet, of the same rows in every column. */
  sample: string[];
  /** The first cells that are filled. */
  values: string[];
  field: ImportField | null;
  doubt?: ColumnDoubt;
}

export type Candidate = HeadingMatch & { column: Column };

const SAMPLE_SIZE = 100;

export function columnsOf({ headings, rows }: Table) {
  const stride = Math.ceil(rows.length / SAMPLE_SIZE);
  return headings.map((heading, index): Column => {
    const cells = rows.map(row => row.cells[index] ?? '');
    return {
      ...readHeading(heading),
      heading,
      sample: cells.filter((_, row) => row % stride === 0),
      values: cells.filter(cell => !isBlank(cell)).slice(0, SAMPLE_SIZE),
      field: null,
    };
  });
}

export const isFilled = (column: Column) => column.values.length > 0;

/** The heading is this one word. */
export const isNamed = ({ words, unknown }: Column, word: Word) =>
  !unknown && words.size === 1 && words.has(word);

function fits({ values }: Column, field: RuledField) {
  const { fits: test = Boolean } = ruleOf(field);
  return !mostly(values, value => !test(value));
}

function bearsOut(column: Column, field: RuledField) {
  // With no cells to go by, a heading must have just one meaning.
  if (!isFilled(column))
    return field !== 'address' && !column.unknown && column.matches.size === 1;
  const { shownBy, fits: test = Boolean } = ruleOf(field);
  return shownBy ? shownBy(column.values) : mostly(column.values, test);
}

/** The free columns that may hold a field: filled before empty, fitting before unfit, then by heading. */
export const candidatesFor = (columns: Column[], field: RuledField) =>
  columns
    .flatMap((column): Candidate | [] => {
      const match = column.matches.get(field);
      return match &&
        !column.field &&
        !column.doubt &&
        (!match.vague || bearsOut(column, field))
        ? { ...match, column }
        : [];
    })
    .sort(
      (a, b) =>
        Number(isFilled(b.column)) - Number(isFilled(a.column)) ||
        Number(fits(b.column, field)) - Number(fits(a.column, field)) ||
        bySureness(a, b)
    );

/** "12 High St" beside "12 High St, Flat 2" is the same thing twice. */
const disagree = (one: Column, other: Column, field: RuledField) =>
  one.sample.some((cell, row) => {
    const [a, b] = [cell.toLowerCase(), other.sample[row]!.toLowerCase()];
    if (!a || !b) return false;
    return field === 'address' ? !a.includes(b) && !b.includes(a) : a !== b;
  });

/** A wrong address or day costs the most, so there a likelier wording alone settles nothing. */
function isEqualTo(best: Candidate, other: Candidate, field: RuledField) {
  if (field === 'address')
    return (
      (best.side === other.side || best.vague) &&
      (other.rank === best.rank ||
        mostly(other.column.values, looksLikeAddress))
    );
  if (field === 'date')
    return (
      best.tier === other.tier ||
      (best.tier === TIER.shipping && other.tier === TIER.bare)
    );
  return bySureness(best, other) === 0;
}

/** Gives the field, or its twin on the pickup's side, to the best of the candidates. */
export function choose(
  [best, ...others]: Candidate[],
  field: RuledField,
  as: ImportField = field
) {
  if (!best) return;
  const { column } = best;
  column.field = as;
  if (best.vague && column.matches.size + column.unknown.length > 1)
    column.doubt = { code: 'guess' };
  if (!fits(column, field)) column.doubt = { code: 'unfit' };
  for (const other of others.filter(each => fits(each.column, field))) {
    if (ruleOf(field).repeats) {
      if (!other.vague) other.column.field = as;
    } else if (
      isEqualTo(best, other, field) &&
      disagree(column, other.column, field)
    ) {
      column.doubt = {
        code: 'rival',
        field: as,
        heading: other.column.heading,
      };
      other.column.doubt = {
        code: 'rival',
        field: as,
        heading: column.heading,
      };
    }
  }
}
