// Chooses a new place for some stops within their route, without dragging.
import { selectBoard } from '../../../store/board/boardSlice';
import { stopsOf } from '../../../store/board/changes';
import { useAppSelector } from '../../../store/hooks';
import { FormSheet, OptionList, type Option } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { aboutTasks } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';

export default function ReorderSheet({ tasks, onClose }: TaskSheetProps) {
  const { move } = useBoardChanges();
  const board = useAppSelector(selectBoard);
  const [first] = tasks;
  const places = stopsOf(board, first).flatMap<Option<string | null>>(
    (stop, index) =>
      stop.state === 'assigned' && !tasks.some(({ id }) => id === stop.id)
        ? {
            value: stop.id,
            label: `Before stop ${index + 1}, ${stop.title}`,
            detail: stop.address,
          }
        : []
  );

  const handleChange = (beforeTaskId: string | null) => {
    onClose();
    void move(tasks, { driverId: first.driverId, beforeTaskId });
  };
  return (
    <FormSheet
      bare
      title="Move within the route"
      subtitle={aboutTasks(tasks, {
        one: title => `A new place for “${title}”`,
        other: count => `A new place for ${count} tasks`,
      })}
      onClose={onClose}
    >
      <OptionList
        label="Places"
        options={[...places, { value: null, label: 'At the end' }]}
        value=""
        onChange={handleChange}
      />
    </FormSheet>
  );
}
