// The stages through which the completion sheet leads, and what each one's button says.
import {
  checklistOf,
  formatCount,
  formatMoney,
  totalQuantity,
  type Checklist,
  type OutcomeReport,
  type Task,
} from '@vanward/shared';
import type { OutcomeDraft } from '../../../helpers/outcomeDraft';

export const STAGE_LABELS = {
  scan: 'Scan',
  items: 'Items',
  checklist: 'Checklist',
  photo: 'Photo',
  payment: 'Payment',
};
export type Stage = keyof typeof STAGE_LABELS;

const stagesWhere = (wanted: Record<Stage, unknown>) =>
  (Object.keys(STAGE_LABELS) as Stage[]).filter(stage => wanted[stage]);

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
    return completes ? 'Confirm all and complete' : 'Confirm all';
  const [given, ordered] = [items, task.items]
    .map(totalQuantity)
    .map(formatCount);
  return completes
    ? `Complete with ${given} of ${ordered}`
    : `Confirm ${given} of ${ordered}`;
}

function paymentLabel(amount: number, currency: string, completes: boolean) {
  if (amount === 0) return completes ? 'Complete unpaid' : 'Nothing collected';
  const money = formatMoney(amount, currency);
  return completes ? `Complete with ${money}` : `Collected ${money}`;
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
  if (!isLast) return 'Next';
  return completes ? 'Complete' : 'Get the signature';
}
