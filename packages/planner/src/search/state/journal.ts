// Undo for a table of typed arrays, at the cost of the rows that changed.

export interface Journal {
  /** The rows changed since the last `keep` or `undo`. */
  rows: Int32Array;
  count: number;
  isNoted: Uint8Array;
  live: Columns;
  kept: Columns;
}

interface Columns {
  integers: Int32Array[];
  reals: Float64Array[];
}

export function openJournal(rowCount: number, live: Columns): Journal {
  return {
    rows: new Int32Array(rowCount),
    count: 0,
    isNoted: new Uint8Array(rowCount),
    live,
    kept: {
      integers: live.integers.map(column => column.slice()),
      reals: live.reals.map(column => column.slice()),
    },
  };
}

export function note(journal: Journal, row: number) {
  if (journal.isNoted[row]) return;
  journal.isNoted[row] = 1;
  journal.rows[journal.count++] = row;
}

function copyNotedRows(journal: Journal, from: Columns, to: Columns) {
  const { rows, count, isNoted } = journal;
  // One loop for each array type keeps both monomorphic.
  for (let column = 0; column < from.integers.length; column++) {
    const source = from.integers[column]!;
    const target = to.integers[column]!;
    for (let i = 0; i < count; i++) target[rows[i]!] = source[rows[i]!]!;
  }
  for (let column = 0; column < from.reals.length; column++) {
    const source = from.reals[column]!;
    const target = to.reals[column]!;
    for (let i = 0; i < count; i++) target[rows[i]!] = source[rows[i]!]!;
  }
  for (let i = 0; i < count; i++) isNoted[rows[i]!] = 0;
  journal.count = 0;
}

export function keep(journal: Journal) {
  copyNotedRows(journal, journal.live, journal.kept);
}

export function undo(journal: Journal) {
  copyNotedRows(journal, journal.kept, journal.live);
}
