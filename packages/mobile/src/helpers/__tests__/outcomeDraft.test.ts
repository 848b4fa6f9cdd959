import { outcomeReportSchema } from '@vanward/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_DRAFT, reportOf } from '../outcomeDraft';

test('whatever is typed at the door makes a report that the server takes', () => {
  const typed = fc
    .array(
      fc.constantFrom(
        'a',
        '9',
        '1e999',
        '-',
        ',',
        '.',
        ' ',
        '\0',
        '\ud83d',
        '😀'
      )
    )
    .map(parts => parts.join(''));
  const answer = fc.record({
    label: fc.constant('Question'),
    kind: fc.constantFrom('number', 'text'),
    typed,
  });
  const entered = fc.record({
    amount: fc.option(typed),
    note: typed,
    takenBack: fc.array(fc.record({ name: typed, quantity: fc.constant(1) })),
    answers: fc.dictionary(fc.uuid(), answer),
    skipped: fc.record({ photo: fc.option(typed, { nil: undefined }) }),
  });
  fc.assert(
    fc.property(entered, draft => {
      const report = reportOf(
        { items: [], amountDue: 500 },
        { ...BLANK_DRAFT, ...draft },
        'EUR'
      );
      expect(outcomeReportSchema.safeParse(report).error).toBeUndefined();
    }),
    { seed: 1 }
  );
});
