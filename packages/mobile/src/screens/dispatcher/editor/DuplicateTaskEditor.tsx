// The editor for a new task that starts with another's details.
import { t, type TaskDetail } from '@vanward/shared';
import Copy from 'lucide-react-native/icons/copy';
import { shortTitle } from '../../../components/tasks/taskWords';
import { Banner } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { selectDrivers } from '../../../store/live/liveSelectors';
import TaskEditor from './TaskEditor';
import { duplicateValues } from './form/duplicateValues';

interface DuplicateTaskEditorProps {
  original: TaskDetail;
}

export default function DuplicateTaskEditor({
  original,
}: DuplicateTaskEditorProps) {
  const { timezone } = useOrganisation();
  const today = useToday();
  const drivers = useAppSelector(selectDrivers);
  const { reference, documents, otherHalf, date, clientEdits = {} } = original;
  const differences = [
    Object.keys(clientEdits).length > 0 &&
      t('It has the client’s present details, which have changed since.'),
    reference && t('The reference is not copied.'),
    documents.length > 0 && t('Documents are not copied.'),
    otherHalf &&
      otherHalf.date !== date &&
      t('Its pickup and drop are on one day until you move either.'),
  ];
  return (
    <TaskEditor
      task={null}
      initial={duplicateValues(original, drivers, today, timezone)}
      notice={
        <Banner
          tone="neutral"
          icon={Copy}
          message={t('A duplicate of “{task}”', { task: shortTitle(original) })}
          detail={differences.filter(Boolean).join(' ')}
        />
      }
    />
  );
}
