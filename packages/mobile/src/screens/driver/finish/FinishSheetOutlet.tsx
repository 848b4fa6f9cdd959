// Shows the completion sheet from a screen's top, where no change of layout can close it.
import { STEPS } from '@vanward/shared';
import {
  finishingChanged,
  selectFinishing,
} from '../../../store/door/doorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useMyTask } from '../parts/useMyTask';
import FinishSheet from './FinishSheet';

export default function FinishSheetOutlet() {
  const dispatch = useAppDispatch();
  const { taskId = '', inFull = false } = useAppSelector(selectFinishing) ?? {};
  const task = useMyTask(taskId);
  if (!task || !STEPS.complete.from.includes(task.state)) return null;
  return (
    <FinishSheet
      key={task.id}
      task={task}
      inFull={inFull}
      onClose={() => dispatch(finishingChanged(null))}
    />
  );
}
