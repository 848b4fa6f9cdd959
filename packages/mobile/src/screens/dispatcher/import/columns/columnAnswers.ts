// What the dispatcher has said of each column so far.
import { dropFieldOf, IMPORT_JOINERS, type ImportField } from '@vanward/shared';

/** Null leaves the column out. Undefined is a question that has no answer yet. */
type ColumnAnswer<Field> = Field | null | undefined;

/** Of a sheet of tasks or of clients. */
interface Column<Field> {
  field: Field | null;
  question: { field: Field } | null;
}

export const firstAnswers = <Field>(
  columns: Column<Field>[]
): ColumnAnswer<Field>[] =>
  columns.map(({ field, question }) => (question ? undefined : field));

/** The sheet need not be read again with these answers. */
export const isAsRead = <Field>(
  columns: Column<Field>[],
  answers: ColumnAnswer<Field>[]
) =>
  columns.every(
    ({ field, question }, index) => !question && field === answers[index]
  );

/** Giving a field to one column takes it from its rivals, and from any other unless several can feed it. */
export const withAnswer = <Field extends string>(
  columns: Column<Field>[],
  answers: ColumnAnswer<Field>[],
  answered: number,
  field: Field | null
) =>
  answers.map((answer, index) => {
    if (index === answered) return field;
    if (!field) return answer;
    const wasAskedOf = (at: number) => columns[at]?.question?.field === field;
    if (wasAskedOf(index)) return (answer ?? field) === field ? null : answer;
    const isShared =
      IMPORT_JOINERS.has(dropFieldOf(field as ImportField)) &&
      !wasAskedOf(answered);
    return answer === field && !isShared ? null : answer;
  });
