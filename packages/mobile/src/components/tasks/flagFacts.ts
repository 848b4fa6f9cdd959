// What lies behind a flag that was raised at the door.
import {
  formatMoney,
  restOf,
  summariseItems,
  t,
  type Task,
  type TaskFlag,
} from '@vanward/shared';

/** Undefined where the outcome has nothing to add to the flag's own words. */
export function explainFlag(flag: TaskFlag, task: Task, currency: string) {
  const { amountCollected, skipped = {} } = task.outcome ?? {};
  const collected = formatMoney(amountCollected ?? 0, currency);
  const due = formatMoney(task.amountDue ?? 0, currency);
  const rest = summariseItems(restOf(task));
  const facts: Partial<Record<TaskFlag, string | false>> = {
    items_short: rest && t('Still owed: {items}', { items: rest }),
    amount_differs: t('Collected {collected} of {due}', { collected, due }),
    scan_missing:
      skipped.scan && t('Scan skipped: {reason}', { reason: skipped.scan }),
    photo_missing:
      skipped.photo && t('Photo skipped: {reason}', { reason: skipped.photo }),
    checklist_missing:
      skipped.checklist &&
      t('Checklist skipped: {reason}', { reason: skipped.checklist }),
    mistake:
      !!amountCollected &&
      t(
        'Marked as a mistake, with {collected} still counted and not asked for again',
        { collected }
      ),
  };
  return facts[flag] || undefined;
}
