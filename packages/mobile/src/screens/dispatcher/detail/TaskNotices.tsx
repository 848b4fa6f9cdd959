// What went wrong with a task, and the way to its earlier or later try.
import {
  describeFailReason,
  describeNobody,
  t,
  type TaskDetail,
  type TaskFlag,
} from '@vanward/shared';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { explainFlag } from '../../../components/tasks/flagFacts';
import { nextTryWords } from '../../../components/tasks/nextTryWords';
import { useTaskActions } from '../../../components/tasks/taskActions';
import { describeFlag } from '../../../components/tasks/taskWords';
import { useSilence } from '../../../components/tasks/useSilence';
import { Banner } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';

interface TaskNoticesProps {
  task: TaskDetail;
}

const skipAdvice = () =>
  t(
    'No reason was given. The driver’s phone may not have heard that it was needed.'
  );

const flagAdvice = (): Record<TaskFlag, string> => ({
  completed_after_cancel: t(
    'The driver’s phone had not heard of the cancellation. Check with the client.'
  ),
  completed_after_reassign: t(
    'The first driver did the work before their phone heard of the change, so it is credited to them.'
  ),
  completed_after_fail: t(
    'The work was done after all. Cancel any second try.'
  ),
  signature_missing: t(
    'The office recorded it, or the driver’s phone had not heard that a signature was needed.'
  ),
  pickup_missed: t(
    'There is nothing to deliver. Try the pickup again, or cancel this task.'
  ),
  completed_before_pickup: t(
    'The driver had not recorded the pickup. Check that the goods were delivered.'
  ),
  cancelled_after_pickup: t('See that the goods go back to their sender.'),
  failed_after_reassign: t(
    'They gave it up before their phone heard of the change, so it is still open. The history has their reason.'
  ),
  items_short: t('The visit below says which, and why.'),
  amount_differs: t('The visit below says what was collected.'),
  scan_missing: skipAdvice(),
  checklist_missing: skipAdvice(),
  photo_missing: skipAdvice(),
  poor_rating: t('What they said is below. A call may put it right.'),
  mistake: t('It does not count as done.'),
  office_overruled: t(
    'Check what the client was told, and any task that followed from the office’s entry.'
  ),
});

export default function TaskNotices({ task }: TaskNoticesProps) {
  const { open: openTask, openSheet, offline } = useTaskActions();
  const { retryOfId, retriedAsId } = task;
  const linkTo = (taskId: string, label: string) => ({
    label,
    onPress: () => openTask(taskId),
  });
  const { currency } = useOrganisation();
  const silence = useSilence(task);
  const words = nextTryWords(task);
  const retry =
    words && !retriedAsId && !offline
      ? { label: words.action, onPress: () => openSheet('retry', [task]) }
      : undefined;

  function explain(flag: TaskFlag) {
    const facts = explainFlag(flag, task, currency) ?? flagAdvice()[flag];
    const reason =
      flag === 'mistake' &&
      task.visits.find(visit => visit.mistakeReason)?.mistakeReason;
    return reason ? `${t('“{text}”', { text: reason })}\n${facts}` : facts;
  }

  return (
    <>
      {!!silence && (
        <Banner
          tone="progress"
          message={silence}
          detail={t(
            'The driver may be further on. Whatever they have done shows here once their phone is back.'
          )}
        />
      )}
      {task.flags.map(flag => (
        <Banner
          key={flag}
          tone="progress"
          message={describeFlag(flag)}
          detail={explain(flag)}
          action={
            flag === 'items_short' || flag === 'mistake' ? retry : undefined
          }
        />
      ))}
      {!!task.dispatchObstacle && (
        <Banner
          tone="trouble"
          message={t('Automatic dispatch found no driver')}
          detail={describeNobody(task.dispatchObstacle)}
          action={
            offline
              ? undefined
              : {
                  label: t('Best driver'),
                  onPress: () => openSheet('bestDriver', [task]),
                }
          }
        />
      )}
      {task.state === 'failed' && (
        <Banner
          tone="trouble"
          message={t('This task failed')}
          detail={describeFailReason(task.failReason) || undefined}
          action={retry}
        />
      )}
      {retriedAsId && (
        <Banner
          tone="info"
          icon={RotateCcw}
          message={words?.made ?? t('A new task was made to try again')}
          action={linkTo(retriedAsId, t('Open next try'))}
        />
      )}
      {retryOfId && (
        <Banner
          tone="info"
          icon={RotateCcw}
          message={t('This is another try at an earlier task')}
          action={linkTo(retryOfId, t('Open last try'))}
        />
      )}
    </>
  );
}
