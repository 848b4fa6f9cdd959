// A row on its way from cells to a task, and the way in which it gathers problems.
import {
  taskFieldsSchema,
  type ImportCells,
  type ImportField,
  type ImportProblem,
  type TaskFields,
} from '@vanward/shared';
import { CellProblem, quote } from '../cells/text';

/** A wall-clock time is on `date`, or else on the task's day, which a stored task may decide. */
export type WindowEnd =
  { instant: string } | { minutes: number; date?: string };

export interface SheetRow {
  number: number;
  cells: ImportCells;
  /** Only what the sheet gives. */
  fields: Partial<TaskFields>;
  window: { windowStart?: WindowEnd | null; windowEnd?: WindowEnd | null };
  /** The dispatcher has seen and settled its pin. */
  pinSettled: boolean;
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

export const hasProblemIn = (row: SheetRow, ...fields: ImportField[]) =>
  row.problems.some(problem => fields.includes(problem.field));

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
      throw new CellProblem(text, 'is an error left by a formula.');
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
      `${quote(row.cells[column] ?? '')} will not do. ${error.issues[0]?.message}.`
    );
  else Object.assign(row.fields, { [name]: data });
}
