// Chooses the driver for some tasks.
import { countOf, isOpen, type Member } from '@vanward/shared';
import { selectBoard } from '../../store/board/boardSlice';
import { stopsOf } from '../../store/board/changes';
import { useAppSelector } from '../../store/hooks';
import { selectDrivers } from '../../store/live/liveSelectors';
import { FormSheet, OptionList } from '../ui';
import { driverOptions } from './driverOptions';
import type { TaskSheetProps } from './taskActions';
import { nameTasks } from './taskWords';
import { useBoardChanges } from './useBoardChanges';

export default function AssignSheet({ tasks, onClose }: TaskSheetProps) {
  const { move } = useBoardChanges();
  const drivers = useAppSelector(selectDrivers);
  const board = useAppSelector(selectBoard);
  const [{ date, driverId }] = tasks;
  const together = tasks.every(task => task.driverId === driverId);

  const describe = ({ id, onShift }: Member) => {
    const open = stopsOf(board, { driverId: id, date }).filter(task =>
      isOpen(task.state)
    );
    return `${countOf(open.length, 'open task')} · ${onShift ? 'On shift' : 'Off shift'}`;
  };
  const handleChange = (chosen: string | null) => {
    onClose();
    void move(
      tasks.filter(task => task.driverId !== chosen),
      { driverId: chosen }
    );
  };
  return (
    <FormSheet
      bare
      title="Choose a driver"
      subtitle={`For ${nameTasks(tasks)}`}
      onClose={onClose}
    >
      <OptionList
        label="Drivers"
        options={driverOptions(drivers, describe)}
        value={together ? driverId : ''}
        onChange={handleChange}
      />
    </FormSheet>
  );
}
