// Reads pasted cells as far as that is possible without a server.
import type { ImportChoices } from '@vanward/shared';
import { showRow } from '../importing/showRow';
import readSheet from '../reading/sheet.worker';

export const calendar = {
  timezone: 'Europe/London',
  today: '2031-03-04',
  defaultDate: '2031-03-04',
};

export async function read(source: string, choices: ImportChoices = {}) {
  const { reading } = await readSheet({
    locale: 'en-GB',
    source,
    choices,
    calendar,
    layouts: new Map(),
    weightUnit: 'kg',
    currency: 'EUR',
  });
  const rows = reading!.rows.map(row =>
    showRow(
      {
        ...row,
        id: '',
        digests: {},
        decided: new Set(),
        kept: [],
        matches: [],
      },
      { ...calendar, ...reading!, drivers: [] }
    )
  );
  return { ...reading!, rows };
}
