// What the preview says about a sheet as a whole.
import { t, type ImportColumn } from '@vanward/shared';
import { quote } from './cells/text';

const listed = (texts: string[]) => texts.map(quote).join(', ');

export const NOTICES = {
  loadsRounded: () =>
    t('Loads are whole numbers, so fractions were rounded up.'),
  pairs: () =>
    t(
      'A row with both addresses is a linked pickup and drop. For goods that leave from your depot, leave the pickup’s columns out.'
    ),
  checkLetters: (words: string[]) =>
    t(
      'Check the letters in {words}. If they are wrong, choose another encoding.',
      { words: listed(words) }
    ),
  hiddenRows: (count: number) =>
    t(
      '{count, plural, one {# row is hidden in the spreadsheet, and was left out.} other {# rows are hidden in the spreadsheet, and were left out.}}',
      { count }
    ),
  importedBefore: (count: number) =>
    t(
      '{count, plural, one {# row has no reference, and is the same as one already imported for its day. It adds no task.} other {# rows have no reference, and are the same as rows already imported for their day. They add no tasks.}}',
      { count }
    ),
  pastDays: (count: number) =>
    t(
      '{count, plural, one {# new task is for a day that has passed.} other {# new tasks are for days that have passed.}}',
      { count }
    ),
};

const UNUSED = {
  dates: (headings: string) =>
    t('The dates under {headings} are not used.', { headings }),
  times: (headings: string) =>
    t('The times under {headings} are not used.', { headings }),
  addresses: (headings: string) =>
    t('The addresses under {headings} are not used.', { headings }),
};

export const unusedColumnNotices = (columns: ImportColumn[]) =>
  Object.entries(UNUSED).flatMap(([kind, sentence]) => {
    const headings = columns.flatMap(({ unused, heading }) =>
      unused === kind ? heading : []
    );
    return headings.length > 0 ? sentence(listed(headings)) : [];
  });
