// One field's change in words. A field that is not listed here still shows, under its own name.
import {
  clockTimeIn,
  describeItem,
  formatCount,
  formatDate,
  formatDateTime,
  formatDuration,
  formatMoney,
  formatSlot,
  idSchema,
  importFieldLabels,
  instantSchema,
  NO_DATA,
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

const LABELS: Record<string, string> = {
  ...importFieldLabels(),
  durationMin: 'Duration',
  locked: 'Locked to the driver',
  outsideHours: 'Allowed outside opening hours',
};

const FORMATS: Record<string, (value: never) => string> = {
  type: (type: TaskType) => typeLabels()[type],
  priority: (priority: string) => (priority === 'urgent' ? 'Urgent' : 'Normal'),
  date: (date: string) => formatDate(date, 'mediumWithYear'),
  items: (items: Item[]) =>
    items
      .map(item => [describeItem(item), item.barcode].filter(Boolean).join(' '))
      .join(', ') || NO_DATA,
  durationMin: (minutes: number) => formatDuration(minutes * 60),
};

/** Changes that read better as a sentence than as two values. */
const SENTENCES: Record<string, Sentence> = {
  lat: () => 'The pin was moved',
  lng: () => 'The pin was moved',
  pinSource: () => 'The pin was moved',
  durationTyped: ({ to }) =>
    to ? 'Its duration was set by hand' : 'Its duration is now the usual one',
  metadata: () => 'Its metadata was changed',
  dispatchObstacle: ({ to }) => String(to),
  photo: () => 'Removed a photo',
  document: ({ from, to }) => (to ? `Attached ${to}` : `Removed ${from}`),
  pickupId: ({ to }) =>
    to ? 'Linked to a pickup' : 'No longer linked to a pickup',
  goodsWithId: ({ to }) =>
    to
      ? 'Its goods stayed with the driver who picked them up'
      : 'Its goods are with its driver',
  clientId: ({ to }) =>
    to
      ? 'Linked to a client in the list'
      : 'No longer linked to a client in the list',
  openingHours: ({ to }) =>
    to ? "Took the client's opening hours" : 'No longer has opening hours',
  standingOrderId: ({ to }) =>
    to ? 'Made to repeat' : 'No longer part of a standing order',
  checklistId: ({ to }) =>
    to ? 'Given another checklist' : 'Checklist removed',
  loaded: ({ to }) =>
    `Items aboard: ${formatCount(totalQuantity((to as Loaded).items))}`,
  toldSlot: ({ to }, timezone) =>
    `The client’s slot: ${formatSlot(to as Slot, timezone)}`,
  clientNote: ({ to }) =>
    to ? `Note for the driver: “${to}”` : 'Removed the note for the driver',
  reviewed: ({ to }) =>
    to ? 'Dismissed from Attention' : 'Brought back to Attention',
  retriedAsId: ({ to }) =>
    to ? 'A new task was made to try again' : 'Its next try was called off',
};

const labelOf = (field: string) =>
  LABELS[field] ??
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
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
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
  if (values.some(value => idSchema.safeParse(value).success) && !LABELS[field])
    return `${label} changed`;
  const formatTime = keepsClockTime(change, timezone)
    ? formatDateTime
    : clockTimeIn;
  const [from, to] = values.map(
    value =>
      FORMATS[field]?.(value as never) ??
      formatValue(value, at => formatTime(at, timezone))
  );
  if (from === NO_DATA) return `${label}: ${to}`;
  if (to === NO_DATA) return `${label} removed: ${from}`;
  return `${label}: ${from} → ${to}`;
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
