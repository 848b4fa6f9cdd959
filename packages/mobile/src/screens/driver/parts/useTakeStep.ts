// Takes a step from a button, and says why if it cannot be taken.
import { useNavigation } from '@react-navigation/native';
import { formatDate, type ActionType, type Task } from '@vanward/shared';
import { useRef, useState } from 'react';
import { useConfirm } from '../../../components/ui';
import { DOUBLE_TAP_MS } from '../../../components/ui/overlays/useDoubleTapGuard';
import { useAttempt } from '../../../hooks/useAttempt';
import { useToday } from '../../../hooks/useNow';
import type { DriverNavigation } from '../../../navigation/driverRoutes';
import { useAppDispatch } from '../../../store/hooks';
import { takeStep } from '../../../store/outbox/taps';

const earlyStartQuestion = ({ title, date }: Task) => ({
  title: 'Start tomorrow’s stop?',
  message: `${title} is planned for ${formatDate(date)}. Dispatch and the client will see that you are on your way.`,
  confirmLabel: 'Start today',
});

export function useTakeStep() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<DriverNavigation>();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const today = useToday();
  const taking = useRef(false);
  const [settling, setSettling] = useState(false);

  const hold = (held: boolean) => {
    taking.current = held;
    setSettling(held);
  };

  async function take(task: Task, type: ActionType) {
    if (taking.current) return;
    if (type === 'complete' && task.signatureRequired)
      return navigation.navigate('Signature', { taskId: task.id });
    const early = type === 'start' && task.date > today;
    if (early && !(await confirm(earlyStartQuestion(task)))) return;
    hold(true);
    await attempt(() => dispatch(takeStep({ taskId: task.id, type })));
    // The next step's button appears under the thumb, so a double tap must not reach it.
    setTimeout(() => hold(false), DOUBLE_TAP_MS);
  }

  return { take, settling };
}

export type Stepper = ReturnType<typeof useTakeStep>;
