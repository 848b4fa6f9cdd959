// The choice of day or week, New task, and the keys that do the same.
import { t } from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useDayKeys } from '../../../../components/tasks/keys/useDayKeys';
import { Button, IconButton, PillGroup } from '../../../../components/ui';
import { useWide } from '../../../../hooks/useWide';
import { useCalendar } from '../calendarContext';
import { calendarKeys } from '../useCalendarHandlers';
import type { PeriodProps } from './DateControls';

const viewOptions = () => [
  { value: false, label: t('Day') },
  { value: true, label: t('Week') },
];

export default function ViewControls({ onWeekChange, ...period }: PeriodProps) {
  const { date, week } = period;
  const { onNewTask } = useCalendar();
  const { showKeys, keysSheet } = useDayKeys({
    ...period,
    listed: calendarKeys(week),
  });
  const wide = useWide();
  const NewTaskButton = wide ? Button : IconButton;

  return (
    <>
      <PillGroup
        label={t('View', { context: 'of the calendar' })}
        options={viewOptions()}
        value={week}
        onChange={onWeekChange}
      />
      <NewTaskButton
        variant="primary"
        icon={Plus}
        label={t('New task')}
        onPress={() => onNewTask({ date })}
      />
      {wide && <IconButton {...showKeys} />}
      {keysSheet}
    </>
  );
}
