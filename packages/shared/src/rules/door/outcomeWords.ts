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
import { labelled } from '../../i18n/lists';
import { t } from '../../i18n/translate';
import { formatMoney } from '../../money';
import { formatCount, formatExact } from '../../i18n/numbers';
import { amountDiffers } from './outcome';

export const paymentLabels = (): Record<PaymentMethod, string> => ({
  cash: t('Cash'),
  card: t('Card'),
  cheque: t('Cheque'),
  other: t('Other', { context: 'way of paying' }),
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
  return more > 0
    ? t('{items} and {count, number} more', { items: named, count: more })
    : named;
}

const SHORTFALLS: Record<ShortReason, (count: number) => string> = {
  short: count => t('{count, number} short', { count, context: 'items' }),
  refused: count => t('{count, number} refused', { count, context: 'items' }),
  damaged: count => t('{count, number} damaged', { count, context: 'items' }),
};

const SKIPS: Record<Skippable, (reason: string) => string> = {
  scan: reason => t('Scan: {reason}', { reason }),
  photo: reason => t('Photo: {reason}', { reason }),
  checklist: reason => t('Checklist: {reason}', { reason }),
};

function describeLine(line: Outcome['items'][number]) {
  const { name: item, ordered, quantity, reason } = line;
  if (quantity === ordered) return describeItem(line);
  if (!reason)
    return t('{quantity, number} × {item} ({ordered, number} ordered)', {
      quantity,
      item,
      ordered,
    });
  const handedOver = t('{quantity, number} of {ordered, number} × {item}', {
    quantity,
    ordered,
    item,
  });
  return `${handedOver} (${SHORTFALLS[reason](ordered - quantity)})`;
}

function describeValue(value: Answer['value']) {
  if (typeof value === 'boolean') return value ? t('Yes') : t('No');
  return typeof value === 'number' ? formatExact(value) : value;
}

const describeAnswer = ({ label, value }: Answer) =>
  labelled(label.replace(/\s?[:?]$/, ''), describeValue(value));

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
        ? t('{amount} was due', { amount: formatMoney(amountDue, currency) })
        : t('Nothing paid, though {amount} was due', {
            amount: formatMoney(amountDue, currency),
          })
    );
  return {
    items: outcome.items.map(describeLine),
    takenBack: outcome.takenBack.map(describeItem),
    collected,
    checklist: outcome.answers.map(describeAnswer),
    scanned: outcome.scans,
    skipped: SKIPPABLE.flatMap(kind =>
      skipped[kind] ? SKIPS[kind](skipped[kind]) : []
    ),
    note: note ? [note] : [],
  };
}

/** Those that have something to say. */
export function listOutcomeFacts(outcome: Outcome | null, currency: string) {
  if (!outcome) return [];
  const facts = describeOutcome(outcome, currency);
  return [
    { label: t('Items'), lines: facts.items },
    { label: t('Taken back'), lines: facts.takenBack },
    { label: t('Collected', { context: 'money' }), lines: facts.collected },
    { label: t('Checklist'), lines: facts.checklist },
    { label: t('Scanned'), lines: facts.scanned },
    { label: t('Skipped'), lines: facts.skipped },
    { label: t('Note'), lines: facts.note },
  ]
    .filter(({ lines }) => lines.length > 0)
    .map(({ label, lines }) => ({ label, value: lines.join('\n') }));
}
