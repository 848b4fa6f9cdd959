// What a row would change on its task, as old and new.
import { isDeepStrictEqual } from 'node:util';
import {
  formatCount,
  formatDate,
  formatMoney,
  formatTime,
  formatWindow,
  importFieldLabels,
  perLocale,
  t,
  type ImportChange,
  type TaskFields,
} from '@vanward/shared';
import type { RowDigests } from '../../../db/schema';
import { writeItems } from '../cells/items';
import { digestsOfFields, keysOf, partOf, type Part } from './digests';
import type { Driver } from './drivers';

interface Wording {
  timezone: string;
  currency: string;
  drivers: Driver[];
}

const partLabels = perLocale((): Partial<Record<Part, string>> => ({
  ...importFieldLabels(),
  place: importFieldLabels().address,
  pickupId: importFieldLabels().pair,
  driverId: importFieldLabels().driver,
}));

export const changedFields = (before: TaskFields, after: TaskFields) =>
  keysOf(before).filter(name => !isDeepStrictEqual(before[name], after[name]));

function inWords(
  part: Part,
  task: TaskFields,
  { timezone, currency, drivers }: Wording
) {
  if (part === 'place') return task.address;
  if (part === 'window') return formatWindow(task, timezone);
  if (part === 'date') return formatDate(task.date, 'mediumWithYear');
  if (part === 'readyAt')
    return task.readyAt && formatTime(task.readyAt, timezone);
  if (part === 'type')
    return t(
      '{type, select, pickup {pickup} service {service} other {delivery}}',
      { type: task.type }
    );
  if (part === 'priority')
    return t('{priority, select, urgent {urgent} other {normal}}', {
      priority: task.priority,
    });
  if (part === 'skills') return task.skills.join(', ') || null;
  if (part === 'items')
    return writeItems(task.items).replaceAll('\n', ', ') || null;
  if (part === 'amountDue')
    return task.amountDue ? formatMoney(task.amountDue, currency) : null;
  if (part === 'pickupId') return task.pickupId && t('Linked to its pickup');
  if (part === 'driverId')
    return drivers.find(({ id }) => id === task.driverId)?.name ?? null;
  const value = task[part as keyof TaskFields];
  if (typeof value === 'boolean') return value ? t('Yes') : t('No');
  if (typeof value === 'number') return formatCount(value);
  return String(value ?? '') || null;
}

const pinInWords = ({ lat, lng }: TaskFields) =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export function describeChanges(
  before: TaskFields,
  after: TaskFields,
  lastImport: RowDigests | null | undefined,
  wording: Wording
): ImportChange[] {
  const asStored = digestsOfFields(before, before.date, wording.timezone);
  const wasEdited = (part: Part) => {
    if (part === 'place' && (before.pinSource ?? 'manual') === 'manual')
      return before.pinSource === 'manual';
    // A driver that no sheet named was given by a plan or by hand.
    if (!lastImport?.[part])
      return part === 'driverId' && !!lastImport && !!before.driverId;
    return lastImport[part] !== asStored[part];
  };
  const parts = new Set(
    changedFields(before, after)
      // Another client shows in the name and address that come with them.
      .filter(name => name !== 'clientId')
      .map(name => partOf(name)!)
  );
  return (
    [...parts]
      .map(part => {
        const isPin = part === 'place' && before.address === after.address;
        const [from = null, to = null] = [before, after].map(task =>
          isPin ? pinInWords(task) : inWords(part, task, wording)
        );
        const label = isPin ? t('Pin') : (partLabels()[part] ?? part);
        return { field: part, label, from, to, replacesEdit: wasEdited(part) };
      })
      // A window that only follows its task to another day reads the same.
      .filter(({ from, to }) => from !== to)
  );
}
