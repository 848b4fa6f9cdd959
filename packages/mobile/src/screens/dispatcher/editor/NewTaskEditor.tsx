// The editor for one new task after another, each starting with the last one's day and driver.
import type { Task } from '@vanward/shared';
import { useEffect, useState } from 'react';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTasks } from '../../../store/live/liveSelectors';
import {
  selectUsualType,
  usualTypeSeen,
} from '../../../store/preferencesSlice';
import TaskEditor from './TaskEditor';
import { blankValues, type TaskValues } from './form/taskForm';
import { usualType } from './form/usualType';

interface NewTaskEditorProps {
  initial: TaskValues;
}

export default function NewTaskEditor({ initial }: NewTaskEditorProps) {
  const [last, setLast] = useState<Task>();
  const { requirements } = useOrganisation();
  const values = last ? blankValues(last.date, last.driverId, null) : initial;
  const dispatch = useAppDispatch();
  const seenType = usualType(useAppSelector(selectTasks));
  const keptType = useAppSelector(selectUsualType);
  useEffect(() => {
    if (seenType) dispatch(usualTypeSeen(seenType));
  }, [dispatch, seenType]);
  const type = seenType ?? keptType ?? values.type;
  return (
    <TaskEditor
      key={last?.id}
      task={null}
      initial={{ ...values, type, ...requirements[type] }}
      onAnother={setLast}
    />
  );
}
