// Reads what a row says beyond where and when. An empty cell clears a text or a need, and leaves any other field as it is.
import { t } from '@vanward/shared';
import { readItems } from '../cells/items';
import {
  readLoad,
  readMinutes,
  readWeight,
  type DecimalMark,
} from '../cells/numbers';
import { quote } from '../cells/text';
import {
  readCode,
  readPriority,
  readSkills,
  readTaskType,
  readYesOrNo,
  saysCancelled,
  statusCallingOff,
} from '../cells/words';
import { complain, readCell, setField, type SheetRow } from './sheetRow';

export interface NumberHabits {
  decimalMark?: DecimalMark;
  /** The minutes in each unit of the duration column. */
  durationUnit: number;
  readMoney: (text: string) => number | null;
  weightUnits: Parameters<typeof readWeight>[1];
}

const WHEN_EMPTY = {
  notes: '',
  skills: [],
  items: [],
  amountDue: null,
  priority: 'normal',
  clientName: null,
  clientPhone: null,
  clientEmail: null,
};

const oneLine = (text: string) => text.replace(/[\n\t]+/g, ' ');

export function readDetails(
  row: SheetRow,
  { decimalMark, durationUnit, readMoney }: NumberHabits
) {
  const readers = {
    reference: readCode,
    title: oneLine,
    type: readTaskType,
    durationMin: (text: string) => readMinutes(text, durationUnit, decimalMark),
    skills: readSkills,
    priority: readPriority,
    locked: readYesOrNo,
    signatureRequired: readYesOrNo,
    photoRequired: readYesOrNo,
    scanRequired: readYesOrNo,
    items: (text: string) => readItems(text, decimalMark),
    amountDue: readMoney,
    clientName: oneLine,
    clientPhone: readCode,
    clientEmail: String,
    notes: String,
  };
  const isPickup = readCell(row, 'isPickup', readYesOrNo);
  if (isPickup !== undefined)
    row.fields.type = isPickup ? 'pickup' : 'delivery';
  setField(
    row,
    'durationMin',
    readCell(row, 'durationSec', text =>
      readMinutes(text, 1 / 60, decimalMark)
    ),
    'durationSec'
  );
  for (const field of Object.keys(readers) as (keyof typeof readers)[])
    setField(row, field, readCell<unknown>(row, field, readers[field]), field);
  for (const field of Object.keys(WHEN_EMPTY) as (keyof typeof WHEN_EMPTY)[])
    if (row.cells[field] === '') setField(row, field, WHEN_EMPTY[field], field);
  if (saysCancelled(row.cells.cancelled))
    complain(row, 'cancelled', t('This order was cancelled.'));
  const status = statusCallingOff(row.cells.status);
  if (status)
    complain(
      row,
      'status',
      t(
        'This order is marked {status}. Clear its status to import it anyway.',
        { status: quote(status) }
      )
    );
}

/** An order's items are added up, as "2 + 1". */
const totalOf = (read: (item: string) => number) => (text: string) =>
  Number(
    text
      .split(' + ')
      .reduce((sum, item) => sum + read(item), 0)
      .toFixed(6)
  );

/** Reads the load and the weight. Gives whether the load had to be rounded up. */
export function readTotalLoad(
  row: SheetRow,
  { decimalMark, weightUnits }: NumberHabits
) {
  const weight = readCell(
    row,
    'weight',
    totalOf(item => readWeight(item, weightUnits, decimalMark))
  );
  setField(row, 'weight', weight, 'weight');
  const load = readCell(
    row,
    'load',
    totalOf(item => readLoad(item, decimalMark))
  );
  if (load === undefined) return false;
  setField(row, 'load', Math.ceil(load), 'load');
  return !Number.isInteger(load);
}
