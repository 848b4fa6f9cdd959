// A row in the parts that are compared between imports. Each is one field of the task, except those listed here.
import { hash } from 'node:crypto';
import {
  clockTimeIn,
  dateIn,
  daysBetween,
  PLACE_FIELDS,
  taskFieldsSchema,
  WINDOW_FIELDS,
  type ImportField,
  type TaskFields,
} from '@vanward/shared';
import type { RowDigests } from '../../../db/schema';
import { writeItems } from '../cells/items';
import { isUnread, type SheetRow } from '../rows/sheetRow';

export type Part = keyof RowDigests;

/** Fields and columns that change together, or whose names differ. */
const PARTS: Partial<Record<ImportField | keyof TaskFields, Part>> = {
  ...Object.fromEntries(PLACE_FIELDS.map(field => [field, 'place'])),
  pinSource: 'place',
  window: 'window',
  windowStart: 'window',
  windowEnd: 'window',
  secondWindow: 'window',
  secondWindowStart: 'window',
  secondWindowEnd: 'window',
  isPickup: 'type',
  durationSec: 'durationMin',
  driver: 'driverId',
  status: 'status',
  cancelled: 'status',
};

/** Undefined for a column that sets nothing on its task. */
export const partOf = (name: ImportField | keyof TaskFields) =>
  PARTS[name] ?? (name in taskFieldsSchema.shape ? (name as Part) : undefined);

export const digestOf = (value: unknown) =>
  hash('sha256', JSON.stringify(value ?? ''), 'base64url').slice(0, 8);
export const EMPTY_DIGEST = digestOf('');

export const keysOf = <Keyed extends object>(keyed: Keyed) =>
  Object.keys(keyed) as (keyof Keyed)[];

/** A pin counts only if the sheet gave it, and a window by its clock times, so that it is the same on another day. */
export function digestsOfFields(
  fields: Partial<TaskFields>,
  day: string,
  timezone: string
) {
  const { address, lat, lng, pinSource, windowStart, windowEnd } = fields;
  const onClock = (end?: string | null) =>
    end &&
    `${daysBetween(day, dateIn(end, timezone))} ${clockTimeIn(end, timezone)}`;
  function valueOf(part: Part) {
    if (part === 'place')
      return pinSource || lat === undefined ? address : [address, lat, lng];
    if (part === 'window')
      return (
        (windowStart ?? windowEnd ?? fields.secondWindowStart) &&
        WINDOW_FIELDS.map(name => onClock(fields[name]))
      );
    if (part === 'items') return writeItems(fields.items ?? []);
    if (part === 'readyAt') return onClock(fields.readyAt);
    return fields[part as keyof TaskFields];
  }
  const digests: RowDigests = {};
  for (const name of keysOf(fields)) {
    const part = partOf(name)!;
    digests[part] ??= digestOf(valueOf(part));
  }
  return digests;
}

/** A row that names neither a place nor a client in the list can only change tasks that exist. */
export const canMakeTask = ({ cells, fields }: SheetRow) =>
  !!fields.clientId || PLACE_FIELDS.some(field => field in cells);

/** What the sheet says, before any fix. A part that cannot be read stands for its text. */
export function digestsOfRow(fixed: SheetRow, timezone: string): RowDigests {
  const row = fixed.unfixed ?? fixed;
  const digests = digestsOfFields(row.fields, row.day, timezone);
  if (row.fields.clientId) digests.place = digests.clientId;
  if (canMakeTask(row)) digests.date = digestOf(row.day);
  const columns = keysOf(row.cells);
  for (const part of columns.map(partOf))
    if (part) digests[part] ??= EMPTY_DIGEST;
  for (const { field } of row.problems.filter(isUnread)) {
    const part = partOf(field);
    const texts = columns
      .filter(column => partOf(column) === part)
      .map(column => row.cells[column]);
    if (part) digests[part] = digestOf(texts);
  }
  return digests;
}
