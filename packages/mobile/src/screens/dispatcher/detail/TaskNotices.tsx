// What went wrong with a task, and the way to its earlier or later try.
import { type Task, type TaskFlag } from '@vanward/shared';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { explainFlag } from '../../../components/tasks/flagFacts';
import { nextTryWords } from '../../../components/tasks/nextTryWords';
import { useTaskActions } from '../../../components/tasks/taskActions';
import { describeFlag } from '../../../components/tasks/taskWords';
import { Banner } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';

interface TaskNoticesProps {
  task: Task;
}

const SKIP_ADVICE =
  'No reason was given. The driver’s phone may not have heard that it was needed.';

const FLAG_ADVICE: Record<TaskFlag, string> = {
  completed_after_cancel:
    'The driver’s phone had not heard of the cancellation. Check with the client.',
  completed_after_reassign:
    'The first driver did the work before their phone heard of the change, so it is credited to them.',
  completed_after_fail: 'The work was done after all. Cancel any second try.',
  signature_missing:
    'The office recorded it, or the driver’s phone had not heard that a signature was needed.',
  pickup_missed:
    'There is nothing to deliver. Try the pickup again, or cancel this task.',
  completed_before_pickup:
    'The driver had not recorded the pickup. Check that the goods were delivered.',
  failed_after_reassign:
    'They gave it up before their phone heard of the change, so it is still open. The history has their reason.',
  items_short: 'The visit below says which, and why.',
  amount_differs: 'The visit below says what was collected.',
  scan_missing: SKIP_ADVICE,
  checklist_missing: SKIP_ADVICE,
  photo_missing: SKIP_ADVICE,
  poor_rating: 'What they said is below. A call may put it right.',
  mistake: 'It does not count as done.',
  office_overruled:
    'Check what the client was told, and any task that followed from the office’s entry.',
};

export default function TaskNotices({ task }: TaskNoticesProps) {
  const { open: openTask, openSheet, offline } = useTaskActions();
  const { retryOfId, retriedAsId } = task;
  const linkTo = (taskId: string, label: string) => ({
    label,
    onPress: () => openTask(taskId),
  });
  const { currency } = useOrganisation();
  const words = nextTryWords(task);
  const retry =
    words && !retriedAsId && !offline
      ? { label: words.action, onPress: () => openSheet('retry', [task]) }
      : undefined;

  return (
    <>
      {task.flags.map(flag => (
        <Banner
          key={flag}
          tone="progress"
          message={describeFlag(flag)}
          detail={explainFlag(flag, task, currency) ?? FLAG_ADVICE[flag]}
          action={
            flag === 'items_short' || flag === 'mistake' ? retry : undefined
          }
        />
      ))}
      {!!task.dispatchObstacle && (
        <Banner
          tone="trouble"
          message="Automatic dispatch found no driver"
          detail={task.dispatchObstacle}
          action={
            offline
              ? undefined
              : {
                  label: 'Best driver',
                  onPress: () => openSheet('bestDriver', [task]),
                }
          }
        />
      )}
      {task.state === 'failed' && (
        <Banner
          tone="trouble"
          message="This task failed"
          detail={task.failReason ?? undefined}
          action={retry}
        />
      )}
      {retriedAsId && (
        <Banner
          tone="info"
          icon={RotateCcw}
          message={words?.made ?? 'A new task was made to try again'}
          action={linkTo(retriedAsId, 'Open next try')}
        />
      )}
      {retryOfId && (
        <Banner
          tone="info"
          icon={RotateCcw}
          message="This is another try at an earlier task"
          action={linkTo(retryOfId, 'Open last try')}
        />
      )}
    </>
  );
}
