// What the driver has entered for a stop so far, and the way to change it.
import type { Task } from '@vanward/shared';
import type { DraftProps } from '../../../helpers/outcomeDraft';
import { draftChanged, selectDraft } from '../../../store/door/doorSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function useDraft(task: Task): DraftProps {
  const dispatch = useAppDispatch();
  return {
    task,
    draft: useAppSelector(state => selectDraft(state, task)),
    onChange: changes => dispatch(draftChanged({ task, changes })),
  };
}
