// Protects what the driver has in hand for a task: a signature, a form or a photo.
import { useLayoutEffect } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { holdTask } from '../../../store/outbox/taps';

/**
 * While this is mounted, every screen shows the task as it was, so none closes
 * under the driver, and a step is judged by what the phone knew at the start.
 */
export function useTaskInHand(taskId: string, inHand = true) {
  const dispatch = useAppDispatch();
  useLayoutEffect(
    () => (inHand ? dispatch(holdTask(taskId)) : undefined),
    [dispatch, inHand, taskId]
  );
}
