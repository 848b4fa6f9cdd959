// A client's number means something only to a firm that keeps a client list.
import type { ImportColumn } from '@vanward/shared';
import { readHeading } from './readHeading';

const isAboutNumber = ({ field, question }: ImportColumn) =>
  (field ?? question?.field) === 'clientNumber';

/** A bare "Customer" is left over when its cells are not names. */
function isLeftOverClient({ field, heading, example }: ImportColumn) {
  const { words, unknown } = readHeading(heading);
  return (
    !field && !unknown && !!example && words.size === 1 && words.has('client')
  );
}

export function guessClientNumber(
  columns: ImportColumn[],
  hasClients: boolean
) {
  const numbers = columns.filter(isAboutNumber);
  const leftOver = columns.find(isLeftOverClient);
  if (!hasClients)
    for (const column of numbers)
      Object.assign(column, { field: null, guessed: false, question: null });
  else if (leftOver && numbers.length === 0)
    Object.assign(leftOver, { field: 'clientNumber', guessed: true });
}
