// An outcome while it is being entered, with numbers as they were typed, and the report that it makes.
import {
  MAX_ITEMS,
  MAX_QUESTIONS,
  storableText,
  type Answer,
  type Item,
  type OutcomeReport,
  type PaymentMethod,
  type Question,
  type ShortReason,
  type Skippable,
  type Task,
} from '@vanward/shared';
import { readTypedMoney } from './typedMoney';
import { readTypedDecimal } from './typedNumber';

export interface TypedAnswer extends Pick<Question, 'label' | 'kind'> {
  typed: string | boolean;
}

export interface OutcomeDraft {
  /** By item. One that is not here changed hands in full. */
  counts: Record<string, { quantity: number; reason: ShortReason }>;
  takenBack: Item[];
  scans: string[];
  /** By question. */
  answers: Record<string, TypedAnswer>;
  /** Null stands for the amount due. */
  amount: string | null;
  method: PaymentMethod | 'unpaid';
  note: string;
  skipped: Partial<Record<Skippable, string>>;
}

/** What each part of the form is given. */
export interface DraftProps {
  task: Task;
  draft: OutcomeDraft;
  onChange: (changes: Partial<OutcomeDraft>) => void;
}

export const BLANK_DRAFT: OutcomeDraft = {
  counts: {},
  takenBack: [],
  scans: [],
  answers: {},
  amount: null,
  method: 'cash',
  note: '',
  skipped: {},
};

/** NaN while what is typed is no amount. */
export function amountOf(
  { amountDue }: Task,
  { amount, method }: OutcomeDraft,
  currency: string
) {
  if (method === 'unpaid') return 0;
  if (amount === null) return amountDue;
  return readTypedMoney(amount, currency) ?? (amountDue ? NaN : null);
}

/** Empty for no answer, and NaN for what should be a number and is not. */
export function answerOf({ kind, typed }: TypedAnswer) {
  if (typeof typed === 'boolean') return typed;
  if (kind !== 'number') return storableText(typed);
  const number = readTypedDecimal(typed) ?? '';
  return number === '' || Number.isFinite(number) ? number : NaN;
}

const listAnswers = ({ answers }: OutcomeDraft): Answer[] =>
  Object.entries(answers)
    .map(([id, answer]) => ({
      id,
      label: answer.label,
      value: answerOf(answer),
    }))
    .filter(({ value }) => value !== '' && !Number.isNaN(value));

/** Always one that the server takes, as a refusal would cost the completion. */
export function reportOf(
  task: Task,
  draft: OutcomeDraft,
  currency: string
): OutcomeReport {
  const { counts, method, scans } = draft;
  const amount = amountOf(task, draft, currency);
  return {
    items: task.items.map(({ id, quantity }) => ({
      id,
      quantity,
      ...counts[id],
    })),
    takenBack: draft.takenBack
      .map(({ name, quantity }) => ({ name: storableText(name), quantity }))
      .filter(({ name }) => name !== ''),
    scans: scans.slice(-MAX_ITEMS),
    answers: listAnswers(draft).slice(-MAX_QUESTIONS),
    amountCollected: Number.isNaN(amount) ? null : amount,
    paymentMethod: method === 'unpaid' ? null : method,
    note: storableText(draft.note),
    skipped: Object.fromEntries(
      Object.entries(draft.skipped)
        .map(([kind, reason = '']) => [kind, storableText(reason)])
        .filter(([, reason]) => reason)
    ),
  };
}
