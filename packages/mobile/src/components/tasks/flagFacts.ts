// What lies behind a flag that was raised at the door.
import {
  formatMoney,
  restOf,
  summariseItems,
  type Task,
  type TaskFlag,
} from '@vanward/shared';

/** Undefined where the outcome has nothing to add to the flag's own words. */
export function explainFlag(flag: TaskFlag, task: Task, currency: string) {
  const { amountCollected, skipped = {} } = task.outcome ?? {};
  const [collected, due] = [amountCollected, task.amountDue].map(amount =>
    formatMoney(amount ?? 0, currency)
  );
  const rest = summariseItems(restOf(task));
  const facts: Partial<Record<TaskFlag, string | false>> = {
    items_short: rest && `Still owed: ${rest}`,
    amount_differs: `Collected ${collected} of ${due}`,
    scan_missing: skipped.scan && `Scan skipped: ${skipped.scan}`,
    photo_missing: skipped.photo && `Photo skipped: ${skipped.photo}`,
    checklist_missing:
      skipped.checklist && `Checklist skipped: ${skipped.checklist}`,
    mistake:
      !!amountCollected &&
      `Marked as a mistake, with ${collected} still counted and not asked for again`,
  };
  return facts[flag] || undefined;
}
