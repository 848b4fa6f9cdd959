// Takes a step from a button, and says why if it cannot be taken.
import { useNavigation } from '@react-navigation/native';
import type { ActionType, Task } from '@vanward/shared';
import { useRef, useState } from 'react';
import { useConfirm } from '../../../components/ui';
import { DOUBLE_TAP_MS } from '../../../components/ui/overlays/useDoubleTapGuard';
import { useAttempt } from '../../../hooks/useAttempt';
import { useToday } from '../../../hooks/useNow';
import type { DriverNavigation } from '../../../navigation/driverRoutes';
import { completeStop } from '../../../store/door/finishStop';
import {
  selectMyRoutes,
  selectMyTasks,
} from '../../../store/driver/driverSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { takeStep } from '../../../store/outbox/taps';
import { openFinishSheet } from '../finish/openFinishSheet';
import { startQuestion } from './startQuestions';

export function useTakeStep() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<DriverNavigation>();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const today = useToday();
  const tasks = useAppSelector(selectMyTasks);
  const routes = useAppSelector(selectMyRoutes);
  const taking = useRef(false);
  const [settling, setSettling] = useState(false);

  const hold = (held: boolean) => {
    taking.current = held;
    setSettling(held);
  };

  async function take(task: Task, type: ActionType) {
    if (taking.current) return;
    if (type === 'complete' && dispatch(openFinishSheet(task))) return;
    if (type === 'complete' && task.signatureRequired)
      return navigation.navigate('Signature', { taskId: task.id });
    const question =
      type === 'start' && startQuestion(task, tasks, routes, today);
    if (question && !(await confirm(question))) return;
    hold(true);
    await attempt(() =>
      type === 'complete'
        ? dispatch(completeStop(task))
        : dispatch(takeStep({ taskId: task.id, type }))
    );
    // The next step's button appears under the thumb, so a double tap must not reach it.
    setTimeout(() => hold(false), DOUBLE_TAP_MS);
  }

  return { take, settling };
}

export type Stepper = ReturnType<typeof useTakeStep>;
