// A spreadsheet to fill in, with an example row that imports as it stands.
/* eslint-disable words/untranslated -- CSV is one format, whoever asks. */
import { type ImportField } from '@vanward/shared';
import type { Queryable } from '../../../db/database';
import { centreOfWork } from '../../addresses/scope';
import { HEADINGS, writeCsv } from './csv';

const GREENWICH = { lat: 51.4779, lng: -0.0015 };

export async function writeTemplate(db: Queryable, orgId: string) {
  const { lat, lng } = (await centreOfWork(db, orgId)) ?? GREENWICH;
  const example = {
    reference: 'EXAMPLE-1',
    title: 'Example: replace this row',
    type: 'delivery',
    // In a column of their own, they would be left behind when the address is typed over.
    address: `${lat.toFixed(4)}, ${lng.toFixed(4)}`,
    date: '',
    windowStart: '09:00',
    windowEnd: '12:00',
    durationMin: 5,
    load: 1,
    driver: '',
    signatureRequired: false,
    clientName: 'Sample Client',
    clientPhone: '07700 900123',
    clientEmail: '',
    notes:
      'Only the address is needed: a street, number and town, or coordinates.',
  };
  const columns = Object.entries(example).map(
    ([field, cell]) => [HEADINGS[field as ImportField], () => cell] as const
  );
  return writeCsv(Object.fromEntries(columns), [[example]]);
}
