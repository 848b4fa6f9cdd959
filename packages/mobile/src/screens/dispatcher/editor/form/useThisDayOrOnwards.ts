// Asks whether a change to a standing order's task is for this day, or from now on.
import {
  isOpen,
  REPEATED_FIELDS,
  standingOrderApi,
  t,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import { useClientWrites } from '../../../../components/clients/useClientWrites';
import { shortTitle } from '../../../../components/tasks/taskWords';
import { useConfirm } from '../../../../components/ui';
import { useAttempt } from '../../../../hooks/useAttempt';

export function useThisDayOrOnwards() {
  const confirm = useConfirm();
  const attempt = useAttempt();
  const write = useClientWrites();

  /** Gives null, without saving, if the dispatcher goes back. */
  return async (
    task: Task,
    changed: Partial<TaskFields>,
    save: () => Promise<Task>
  ) => {
    const fields = REPEATED_FIELDS.filter(name => name in changed);
    if (!task.standingOrderId || !isOpen(task.state) || fields.length === 0)
      return save();

    let onwards = false;
    const agreed = await confirm({
      title: t('This day, or from now on?'),
      message: t(
        '“{task}” repeats. From now on also changes its standing order and the tasks after this one.',
        { task: shortTitle(task) }
      ),
      warning:
        changed.date &&
        t(
          'From now on, its later tasks on the old day are cancelled, and made again for the new one.'
        ),
      confirmLabel: t('This day'),
      cancelLabel: t('Go back'),
      alternative: { label: t('From now on'), onPress: () => (onwards = true) },
    });
    if (!agreed) return null;
    const saved = await save();
    if (onwards)
      await attempt(
        () =>
          write(standingOrderApi.keepFromNowOn, {
            params: { id: task.id },
            body: { fields },
          }),
        t('Its standing order has changed too')
      );
    return saved;
  };
}
