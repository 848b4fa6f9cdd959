// A row on its way from cells to a task, and the way in which it gathers problems.
import {
  t,
  taskFieldsSchema,
  type ImportCells,
  type ImportField,
  type ImportFix,
  type ImportProblem,
  type TaskFields,
} from '@vanward/shared';
import { CellProblem, quote } from '../cells/text';

export interface SheetRow {
  number: number;
  /** For a row with both addresses, which of its two tasks this is. */
  half?: ImportFix['half'];
  cells: ImportCells;
  /** Only what the sheet gives. */
  fields: Partial<TaskFields>;
  /** Its own date or the sheet's, on which its window lies. */
  day: string;
  /** The dispatcher has seen the row, so nothing in it is doubted. */
  fix?: ImportFix;
  /** The row as the sheet has it, where it has a fix. */
  unfixed?: SheetRow;
  problems: Pick<ImportProblem, 'kind' | 'field' | 'message'>[];
}

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;

export function complain(
  row: SheetRow,
  field: ImportField,
  message: string,
  kind: ImportProblem['kind'] = 'cell'
) {
  row.problems.push({ kind, field, message });
}

/** A cell could not be read, as opposed to being read and doubted. */
export const isUnread = ({ kind }: Pick<ImportProblem, 'kind'>) =>
  kind === 'cell' || kind === 'dateOrder';

export const hasProblemIn = (row: SheetRow, ...fields: ImportField[]) =>
  row.problems.some(
    problem => isUnread(problem) && fields.includes(problem.field)
  );

export const hasUnreadDay = (row: SheetRow) =>
  hasProblemIn(row, 'date') ||
  row.problems.some(problem => problem.kind === 'dateOrder');

/** Undefined for an empty cell, and for one that cannot be read, which becomes a problem of the row. */
export function readCell<Value>(
  row: SheetRow,
  field: ImportField,
  read: (text: string) => Value
) {
  const text = row.cells[field];
  if (!text) return undefined;
  try {
    if (FORMULA_ERROR.test(text))
      throw new CellProblem(
        t('{cell} is an error left by a formula.', { cell: quote(text) })
      );
    return read(text);
  } catch (error) {
    if (!(error instanceof CellProblem)) throw error;
    complain(row, field, error.message, error.kind);
    return undefined;
  }
}

/** Sets a task's field if it passes the same rule as in the editor. */
export function setField(
  row: SheetRow,
  name: keyof TaskFields,
  value: unknown,
  column: ImportField
) {
  if (value === undefined) return;
  const { data, error } = taskFieldsSchema.shape[name].safeParse(value);
  if (error)
    complain(
      row,
      column,
      t('{cell} will not do. {reason}.', {
        cell: quote(row.cells[column] ?? ''),
        reason: error.issues[0]!.message,
      })
    );
  else Object.assign(row.fields, { [name]: data });
}
