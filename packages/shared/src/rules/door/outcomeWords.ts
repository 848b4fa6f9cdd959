// Items and outcomes in words, alike on screens, in PDFs and in exports.
import type { Item } from '../../api/work/items';
import {
  SKIPPABLE,
  type Answer,
  type Outcome,
  type PaymentMethod,
  type ShortReason,
  type Skippable,
} from '../../api/work/outcomes';
import { formatMoney } from '../../money';
import { formatCount } from '../../i18n/numbers';
import { amountDiffers } from './outcome';

export const paymentLabels = (): Record<PaymentMethod, string> => ({
  cash: 'Cash',
  card: 'Card',
  cheque: 'Cheque',
  other: 'Other',
});

export const describeItem = ({
  name,
  quantity,
}: Pick<Item, 'name' | 'quantity'>) => `${formatCount(quantity)} × ${name}`;

const MOST_NAMED = 2;

/** For a line with room for only a few. */
export function summariseItems(items: Pick<Item, 'name' | 'quantity'>[]) {
  const named = items.slice(0, MOST_NAMED).map(describeItem).join(', ');
  const more = items.length - MOST_NAMED;
  return more > 0 ? `${named} and ${formatCount(more)} more` : named;
}

const SHORTFALLS: Record<ShortReason, (count: string) => string> = {
  short: count => `${count} short`,
  refused: count => `${count} refused`,
  damaged: count => `${count} damaged`,
};

const SKIPS: Record<Skippable, (reason: string) => string> = {
  scan: reason => `Scan: ${reason}`,
  photo: reason => `Photo: ${reason}`,
  checklist: reason => `Checklist: ${reason}`,
};

function describeLine(line: Outcome['items'][number]) {
  const { name, ordered, quantity, reason } = line;
  if (quantity === ordered) return describeItem(line);
  if (!reason)
    return `${formatCount(quantity)} × ${name} (${formatCount(ordered)} ordered)`;
  const shortfall = SHORTFALLS[reason](formatCount(ordered - quantity));
  return `${formatCount(quantity)} of ${formatCount(ordered)} × ${name} (${shortfall})`;
}

function describeAnswer({ label, value }: Answer) {
  const yesOrNo = value ? 'Yes' : 'No';
  return `${label.replace(/[:?]$/, '')}: ${typeof value === 'boolean' ? yesOrNo : value}`;
}

/** Each kind of fact with its lines, of which there may be none. */
export function describeOutcome(outcome: Outcome, currency: string) {
  const { amountDue, amountCollected, paymentMethod, skipped, note } = outcome;
  const collected =
    paymentMethod && amountCollected
      ? [
          `${formatMoney(amountCollected, currency)} · ${paymentLabels()[paymentMethod]}`,
        ]
      : [];
  if (amountDue && amountDiffers(amountDue, amountCollected))
    collected.push(
      amountCollected
        ? `${formatMoney(amountDue, currency)} was due`
        : `Nothing, though ${formatMoney(amountDue, currency)} was due`
    );
  return {
    Items: outcome.items.map(describeLine),
    'Taken back': outcome.takenBack.map(describeItem),
    Collected: collected,
    Checklist: outcome.answers.map(describeAnswer),
    Scanned: outcome.scans,
    Skipped: SKIPPABLE.flatMap(kind =>
      skipped[kind] ? SKIPS[kind](skipped[kind]) : []
    ),
    Note: note ? [note] : [],
  };
}

/** Those that have something to say. */
export const listOutcomeFacts = (outcome: Outcome | null, currency: string) =>
  Object.entries<string[]>(outcome ? describeOutcome(outcome, currency) : {})
    .filter(([, lines]) => lines.length > 0)
    .map(([label, lines]) => ({ label, value: lines.join('\n') }));
