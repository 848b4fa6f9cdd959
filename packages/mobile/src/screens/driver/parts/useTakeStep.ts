// Takes a step from a button, and says why if it cannot be taken.
import { useNavigation } from '@react-navigation/native';
import type { ActionType, Task } from '@vanward/shared';
import { useRef, useState } from 'react';
import { useAttempt } from '../../../hooks/useAttempt';
import type { DriverNavigation } from '../../../navigation/driverRoutes';
import { useAppDispatch } from '../../../store/hooks';
import { takeStep } from '../../../store/outbox/taps';

/** The next step's button appears under the thumb, so a double tap must not reach it. */
const SETTLE_MS = 400;

export function useTakeStep(onTaken?: (type: ActionType) => void) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<DriverNavigation>();
  const attempt = useAttempt();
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
    hold(true);
    await attempt(async () => {
      await dispatch(takeStep({ taskId: task.id, type }));
      onTaken?.(type);
    });
    setTimeout(() => hold(false), SETTLE_MS);
  }

  return { take, settling };
}

export type Stepper = ReturnType<typeof useTakeStep>;
