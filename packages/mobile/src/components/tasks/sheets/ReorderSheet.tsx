// Chooses a new place for some stops within their route, without dragging.
import { reloadsAndBreak, t, type Move, type Task } from '@vanward/shared';
import { isMadeReload } from '../../../helpers/routeRows';
import { selectBoard } from '../../../store/board/boardSlice';
import { stepsOf, stopsOf } from '../../../store/board/changes';
import { useAppSelector } from '../../../store/hooks';
import { FormSheet, OptionList, type Option } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { firstTitle } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';

type RoutePlace = Pick<Move, 'beforeTaskId' | 'beforeReload'>;

export default function ReorderSheet({ tasks, onClose }: TaskSheetProps) {
  const { move } = useBoardChanges();
  const board = useAppSelector(selectBoard);
  const [first] = tasks;
  const isHeld = (stop: Task) => tasks.some(({ id }) => id === stop.id);
  const stops = stopsOf(board, first);
  const reloads = reloadsAndBreak(
    stepsOf(board, first),
    stops.filter(stop => !isHeld(stop))
  ).filter(step => !isMadeReload(step));

  function placesBefore(stop: Task | null): Option<RoutePlace>[] {
    const value = { beforeTaskId: stop && stop.id };
    const own = stop
      ? {
          value,
          label: t('Before stop {number}, {task}', {
            number: stops.indexOf(stop) + 1,
            task: stop.title,
          }),
          detail: stop.address,
        }
      : { value, label: t('At the end') };
    return reloads.some(reload => reload.beforeTaskId === value.beforeTaskId)
      ? [
          {
            value: { ...value, beforeReload: true },
            label: t('Before the reload'),
          },
          own,
        ]
      : [own];
  }
  const waiting = stops.filter(
    stop => stop.state === 'assigned' && !isHeld(stop)
  );
  const places = [...waiting, null].flatMap(placesBefore);

  const handleChange = (index: number) => {
    onClose();
    void move(tasks, { driverId: first.driverId, ...places[index]?.value });
  };
  return (
    <FormSheet
      bare
      title={t('Move within the route')}
      subtitle={t(
        '{count, plural, =1 {A new place for “{task}”} other {A new place for # tasks}}',
        { count: tasks.length, task: firstTitle(tasks) }
      )}
      onClose={onClose}
    >
      <OptionList
        label={t('Places', { context: 'positions in a route' })}
        options={places.map((place, value) => ({ ...place, value }))}
        value={-1}
        onChange={handleChange}
      />
    </FormSheet>
  );
}
