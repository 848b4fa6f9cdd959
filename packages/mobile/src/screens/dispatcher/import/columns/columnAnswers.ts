// What the dispatcher has said of each column so far.
import {
  dropFieldOf,
  IMPORT_JOINERS,
  type ImportColumn,
  type ImportField,
} from '@vanward/shared';

/** Null leaves the column out. Undefined is a question that has no answer yet. */
export type ColumnAnswer = ImportField | null | undefined;

export const firstAnswers = (columns: ImportColumn[]): ColumnAnswer[] =>
  columns.map(({ field, question }) => (question ? undefined : field));

/** Giving a field to one column takes it from its rivals, and from any other unless several can feed it. */
export const withAnswer = (
  columns: ImportColumn[],
  answers: ColumnAnswer[],
  answered: number,
  field: ImportField | null
) =>
  answers.map((answer, index) => {
    if (index === answered) return field;
    if (!field) return answer;
    const wasAskedOf = (at: number) => columns[at]?.question?.field === field;
    if (wasAskedOf(index)) return (answer ?? field) === field ? null : answer;
    const isShared =
      IMPORT_JOINERS.has(dropFieldOf(field)) && !wasAskedOf(answered);
    return answer === field && !isShared ? null : answer;
  });
