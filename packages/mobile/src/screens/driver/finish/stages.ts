// The stages through which the completion sheet leads, and what each one's button says.
import {
  checklistOf,
  formatMoney,
  t,
  totalQuantity,
  type Checklist,
  type OutcomeReport,
  type Task,
} from '@vanward/shared';
import type { OutcomeDraft } from '../../../helpers/outcomeDraft';

const STAGES = ['scan', 'items', 'checklist', 'photo', 'payment'] as const;
export type Stage = (typeof STAGES)[number];

export const stageLabels = (): Record<Stage, string> => ({
  scan: t('Scan'),
  items: t('Items'),
  checklist: t('Checklist', { context: 'one of five tabs' }),
  photo: t('Photo'),
  payment: t('Payment'),
});

const stagesWhere = (wanted: Record<Stage, unknown>) =>
  STAGES.filter(stage => wanted[stage]);

/** None for a plain stop. `inFull` adds those that any stop may use. */
export const stagesOf = (
  task: Task,
  checklists: Checklist[],
  draft: OutcomeDraft,
  inFull = false
) =>
  stagesWhere({
    scan: task.scanRequired,
    items: inFull || task.items.length + draft.takenBack.length > 0,
    checklist: checklistOf(task, checklists),
    photo: task.photoRequired,
    payment: inFull || task.amountDue || draft.amount,
  });

function itemsLabel(
  task: Task,
  { items = [] }: OutcomeReport,
  completes: boolean
) {
  if (
    task.items.every(
      ({ quantity }, index) => items[index]?.quantity === quantity
    )
  )
    return completes ? t('Confirm all and complete') : t('Confirm all');
  const given = totalQuantity(items);
  const ordered = totalQuantity(task.items);
  return completes
    ? t('Complete with {given, number} of {ordered, number}', {
        given,
        ordered,
      })
    : t('Confirm {given, number} of {ordered, number}', { given, ordered });
}

function paymentLabel(amount: number, currency: string, completes: boolean) {
  if (amount === 0)
    return completes ? t('Complete unpaid') : t('Nothing collected');
  const money = formatMoney(amount, currency);
  return completes
    ? t('Complete with {amount}', { amount: money })
    : t('Collected {amount}', { amount: money });
}

/** It names what the driver is vouching for. */
export function confirmLabel(
  stage: Stage,
  {
    task,
    report,
    currency,
    isLast,
  }: { task: Task; report: OutcomeReport; currency: string; isLast: boolean }
) {
  const completes = isLast && !task.signatureRequired;
  if (stage === 'items' && task.items.length > 0)
    return itemsLabel(task, report, completes);
  if (stage === 'payment' && report.amountCollected != null)
    return paymentLabel(report.amountCollected, currency, completes);
  if (!isLast) return t('Next', { context: 'go on' });
  return completes
    ? t('Complete', { context: 'verb' })
    : t('Get the signature');
}
