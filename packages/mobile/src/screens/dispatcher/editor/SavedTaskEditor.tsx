// Reads a task afresh, then opens it or its duplicate in the editor.
import { useNavigation } from '@react-navigation/native';
import { t, taskApi, type TaskDetail } from '@vanward/shared';
import { useState } from 'react';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import { selectTasksById } from '../../../store/live/liveSelectors';
import AbsentTask from '../detail/AbsentTask';
import DuplicateTaskEditor from './DuplicateTaskEditor';
import TaskEditor from './TaskEditor';
import { toValues } from './form/taskForm';

interface SavedTaskEditorProps {
  id: string;
  duplicating?: boolean;
}

export default function SavedTaskEditor({
  id,
  duplicating,
}: SavedTaskEditorProps) {
  const navigation = useNavigation();
  const { timezone } = useOrganisation();
  const { data, error, fetching, refetch } = useApiQuery(taskApi.get, {
    params: { id },
  });
  // The cache may answer first, with a version that is known to be old.
  const [leastVersion] = useState(
    useAppSelector(state => selectTasksById(state)[id]?.version ?? 0)
  );
  const [task, setTask] = useState<TaskDetail>();
  if (!task && data && !fetching && data.version >= leastVersion) setTask(data);

  if (task && duplicating) return <DuplicateTaskEditor original={task} />;
  if (task)
    return <TaskEditor task={task} initial={toValues(task, timezone)} />;
  return (
    <ScreenFrame
      title={duplicating ? t('New task') : t('Edit task')}
      onBack={navigation.goBack}
    >
      <AbsentTask error={fetching ? undefined : error} onRetry={refetch} />
    </ScreenFrame>
  );
}
