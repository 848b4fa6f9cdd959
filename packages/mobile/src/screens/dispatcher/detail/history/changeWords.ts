// One field's change in words. A field that is not listed here still shows, under its own name.
import {
  clockTimeIn,
  describeItem,
  describeNobody,
  formatCount,
  formatDate,
  formatDateTime,
  formatDuration,
  formatMoney,
  formatSlot,
  formatTime,
  idSchema,
  importFieldLabels,
  instantSchema,
  labelled,
  NO_DATA,
  t,
  totalQuantity,
  type HistoryEntry,
  type Item,
  type Loaded,
  type Slot,
  type TaskType,
} from '@vanward/shared';
import { typeLabels } from '../../../../helpers/words/taskTypes';

type Change = HistoryEntry['changes'][string];
type Sentence = (change: Change, timezone: string) => string;

const fieldLabels = (): Record<string, string> => ({
  ...importFieldLabels(),
  durationMin: t('Duration'),
  locked: t('Locked to the driver'),
  outsideHours: t('Allowed outside opening hours'),
});

const FORMATS: Record<string, (value: never) => string> = {
  type: (type: TaskType) => typeLabels()[type],
  priority: (priority: string) =>
    priority === 'urgent' ? t('Urgent') : t('Normal'),
  date: (date: string) => formatDate(date, 'mediumWithYear'),
  items: (items: Item[]) =>
    items
      .map(item => [describeItem(item), item.barcode].filter(Boolean).join(' '))
      .join(', ') || NO_DATA,
  durationMin: (minutes: number) => formatDuration(minutes * 60),
};

/** Changes that read better as a sentence than as two values. */
const SENTENCES: Record<string, Sentence> = {
  lat: () => t('The pin was moved'),
  lng: () => t('The pin was moved'),
  pinSource: () => t('The pin was moved'),
  durationTyped: ({ to }) =>
    to
      ? t('Its duration was set by hand')
      : t('Its duration is now the usual one'),
  metadata: () => t('Its metadata was changed'),
  dispatchObstacle: ({ to }) => describeNobody(String(to)),
  photo: () => t('Removed a photo'),
  document: ({ from, to }) =>
    to
      ? t('Attached {file}', { file: String(to) })
      : t('Removed {file}', { file: String(from) }),
  pickupId: ({ to }) =>
    to ? t('Linked to a pickup') : t('No longer linked to a pickup'),
  goodsWithId: ({ to }) =>
    to
      ? t('Its goods stayed with the driver who picked them up')
      : t('Its goods are with its driver'),
  clientId: ({ to }) =>
    to
      ? t('Linked to a client in the list')
      : t('No longer linked to a client in the list'),
  openingHours: ({ to }) =>
    to
      ? t('Took the client’s opening hours')
      : t('No longer has opening hours'),
  standingOrderId: ({ to }) =>
    to ? t('Made to repeat') : t('No longer part of a standing order'),
  checklistId: ({ to }) =>
    to ? t('Given another checklist') : t('Checklist removed'),
  loaded: ({ to }) =>
    t('Items aboard: {count, number}', {
      count: totalQuantity((to as Loaded).items),
    }),
  toldSlot: ({ to }, timezone) =>
    t('The client’s slot: {slot}', { slot: formatSlot(to as Slot, timezone) }),
  clientNote: ({ to }) =>
    to
      ? t('Note for the driver: “{note}”', { note: String(to) })
      : t('Removed the note for the driver'),
  reviewed: ({ to }) =>
    to ? t('Dismissed from Attention') : t('Brought back to Attention'),
  retriedAsId: ({ to }) =>
    to
      ? t('A new task was made to try again')
      : t('Its next try was called off'),
};

const labelOf = (field: string) =>
  fieldLabels()[field] ??
  field
    .replaceAll(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/^./, letter => letter.toUpperCase());

const isInstant = (value: unknown): value is string =>
  instantSchema.safeParse(value).success;

function formatValue(
  value: unknown,
  formatInstant: (at: string) => string
): string {
  if (value == null || value === '') return NO_DATA;
  if (typeof value === 'boolean') return value ? t('Yes') : t('No');
  if (typeof value === 'number') return formatCount(value);
  if (typeof value !== 'object')
    return isInstant(value) ? formatInstant(value) : String(value);
  const parts = Object.values(value)
    .filter(part => part != null && !idSchema.safeParse(part).success)
    .map(part => formatValue(part, formatInstant));
  return parts.join(Array.isArray(value) ? ', ' : ' ') || NO_DATA;
}

function describeChange(field: string, change: Change, timezone: string) {
  const sentence = SENTENCES[field];
  if (sentence) return sentence(change, timezone);
  const label = labelOf(field);
  const values = [change.from, change.to];
  if (
    values.some(value => idSchema.safeParse(value).success) &&
    !fieldLabels()[field]
  )
    return t('{field} changed', { field: label });
  const formatInstant = keepsClockTime(change, timezone)
    ? formatDateTime
    : formatTime;
  const format = (value: unknown) =>
    FORMATS[field]?.(value as never) ??
    formatValue(value, at => formatInstant(at, timezone));
  const [from, to] = [format(change.from), format(change.to)];
  if (from === NO_DATA) return labelled(label, to);
  if (to === NO_DATA)
    return t('{field} removed: {value}', { field: label, value: from });
  return labelled(label, `${from} → ${to}`);
}

const keepsClockTime = ({ from, to }: Change, timezone: string) =>
  isInstant(from) &&
  isInstant(to) &&
  clockTimeIn(from, timezone) === clockTimeIn(to, timezone);

/** Leaves out what only follows from another change: a new address's pin, a new date's window, and that a new duration was typed. */
export function describeChanges(
  stored: HistoryEntry['changes'],
  timezone: string,
  currency: string
) {
  const changes = { ...stored };
  const inMoney = (minor: unknown) =>
    typeof minor === 'number' ? formatMoney(minor, currency) : null;
  if (stored.amountDue)
    changes.amountDue = {
      from: inMoney(stored.amountDue.from),
      to: inMoney(stored.amountDue.to),
    };
  const follows = (field: string, change: Change) =>
    ('address' in changes && ['lat', 'lng', 'pinSource'].includes(field)) ||
    ('durationMin' in changes && field === 'durationTyped' && change.to) ||
    ('date' in changes && keepsClockTime(change, timezone));
  const lines = Object.entries(changes)
    .filter(([field, change]) => !follows(field, change))
    .map(([field, change]) => describeChange(field, change, timezone));
  return [...new Set(lines)];
}
