// The choice of day or week, and New task.
import Plus from 'lucide-react-native/icons/plus';
import { Button, IconButton, PillGroup } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { useCalendar } from '../calendarContext';
import type { PeriodProps } from './DateControls';

const VIEWS = [
  { value: false, label: 'Day' },
  { value: true, label: 'Week' },
];

export default function ViewControls({
  date,
  week,
  onWeekChange,
}: PeriodProps) {
  const { onNewTask } = useCalendar();
  const NewTaskButton = useWide() ? Button : IconButton;

  return (
    <>
      <PillGroup
        label="View"
        options={VIEWS}
        value={week}
        onChange={onWeekChange}
      />
      <NewTaskButton
        variant="primary"
        icon={Plus}
        label="New task"
        onPress={() => onNewTask({ date })}
      />
    </>
  );
}
