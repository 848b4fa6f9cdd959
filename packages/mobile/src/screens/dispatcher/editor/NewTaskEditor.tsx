// The editor for one new task after another, each starting with the last one's day and driver.
import type { Task } from '@vanward/shared';
import { useState } from 'react';
import { useOrganisation } from '../../../hooks/useMembership';
import { useUsualType } from '../../../hooks/useUsualType';
import TaskEditor from './TaskEditor';
import { blankValues, type TaskValues } from './form/taskForm';

interface NewTaskEditorProps {
  initial: TaskValues;
}

export default function NewTaskEditor({ initial }: NewTaskEditorProps) {
  const [last, setLast] = useState<Task>();
  const { requirements } = useOrganisation();
  const values = last ? blankValues(last.date, last.driverId, null) : initial;
  const type = useUsualType() ?? values.type;
  return (
    <TaskEditor
      key={last?.id}
      task={null}
      initial={{ ...values, type, ...requirements[type] }}
      onAnother={setLast}
    />
  );
}
