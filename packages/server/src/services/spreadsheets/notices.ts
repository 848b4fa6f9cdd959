// What the preview says about a sheet as a whole.
import { plural, type ImportColumn } from '@vanward/shared';
import { quote } from './cells/text';

const listed = (texts: string[]) => texts.map(quote).join(', ');

export const NOTICES = {
  loadsRounded: 'Loads are whole numbers, so fractions were rounded up.',
  pairs:
    'A row with both addresses is a linked pickup and drop. For goods that leave from your depot, leave the pickup’s columns out.',
  checkLetters: (words: string[]) =>
    `Check the letters in ${listed(words)}. If they are wrong, choose another encoding.`,
  hiddenRows: (count: number) =>
    plural(count, {
      one: '1 row is hidden in the spreadsheet, and was left out.',
      other: rows =>
        `${rows} rows are hidden in the spreadsheet, and were left out.`,
    }),
  importedBefore: (count: number) =>
    plural(count, {
      one: '1 row has no reference, and is the same as one already imported for its day. It adds no task.',
      other: rows =>
        `${rows} rows have no reference, and are the same as rows already imported for their day. They add no tasks.`,
    }),
  pastDays: (count: number) =>
    plural(count, {
      one: '1 new task is for a day that has passed.',
      other: tasks => `${tasks} new tasks are for days that have passed.`,
    }),
};

const UNUSED = {
  dates: (headings: string) => `The dates under ${headings} are not used.`,
  times: (headings: string) => `The times under ${headings} are not used.`,
  addresses: (headings: string) =>
    `The addresses under ${headings} are not used.`,
};

export const unusedColumnNotices = (columns: ImportColumn[]) =>
  Object.entries(UNUSED).flatMap(([kind, sentence]) => {
    const headings = columns.flatMap(({ unused, heading }) =>
      unused === kind ? heading : []
    );
    return headings.length > 0 ? sentence(listed(headings)) : [];
  });
