// Chooses the driver for some tasks.
import { t } from '@vanward/shared';
import { FormSheet, OptionList } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { forTasks } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';
import { useDriverChoices } from '../useDriverChoices';

export default function AssignSheet({ tasks, onClose }: TaskSheetProps) {
  const [{ date, driverId }] = tasks;
  const { move } = useBoardChanges();
  const options = useDriverChoices(date, tasks);
  const together = tasks.every(task => task.driverId === driverId);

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
      title={t('Choose a driver')}
      subtitle={forTasks(tasks)}
      onClose={onClose}
    >
      <OptionList
        label={t('Drivers')}
        options={options}
        value={together ? driverId : ''}
        onChange={handleChange}
      />
    </FormSheet>
  );
}
