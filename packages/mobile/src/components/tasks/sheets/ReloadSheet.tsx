// Chooses where in a route the van goes back to reload, by the load that each place would leave.
import {
  driverOn,
  isTask,
  loadsOf,
  RELOAD,
  splitStops,
  stopsIn,
  t,
} from '@vanward/shared';
import { useMemo } from 'react';
import { useOrganisation } from '../../../hooks/useMembership';
import { selectBoard } from '../../../store/board/boardSlice';
import { stepsOf, stopsOf } from '../../../store/board/changes';
import { withReloadsBefore } from '../../../store/board/reloads';
import { useAppSelector } from '../../../store/hooks';
import { FormSheet, OptionList, type Option } from '../../ui';
import { describeLoad } from '../loadWords';
import type { TaskSheetProps } from '../taskActions';
import { useBoardChanges } from '../useBoardChanges';

export default function ReloadSheet({
  tasks: [first],
  onClose,
}: TaskSheetProps) {
  const { change } = useBoardChanges();
  const units = useOrganisation();
  const board = useAppSelector(selectBoard);
  const driver = board.drivers[first.driverId!]!;

  const places = useMemo(() => {
    const tasks = stopsOf(board, first);
    const { begun, waiting } = splitStops(
      stopsIn(stepsOf(board, first), tasks)
    );
    return [...waiting, null].flatMap<Option<string | null>>((stop, index) => {
      const before = waiting[index - 1] ?? begun.at(-1);
      if (!before || !isTask(before) || (stop && !isTask(stop))) return [];
      const reloading = [
        ...waiting.slice(0, index),
        RELOAD,
        ...waiting.slice(index),
      ];
      const { peakLoad } = loadsOf({ begun, waiting: reloading }, tasks);
      return {
        value: stop && stop.id,
        label: stop
          ? t('Before stop {number}, {task}', {
              number: tasks.indexOf(stop) + 1,
              task: stop.title,
            })
          : t('At the end, for tasks still to come'),
        detail: describeLoad(peakLoad, driverOn(driver, first.date), units),
      };
    });
  }, [board, driver, first, units]);

  const handleChange = (beforeTaskId: string | null) => {
    const day = { driverId: driver.id, date: first.date };
    onClose();
    void change(
      { orders: [withReloadsBefore(board, day, [beforeTaskId])] },
      t('Added a reload to {driver}’s route', { driver: driver.name })
    );
  };
  return (
    <FormSheet
      bare
      title={t('Add a reload')}
      subtitle={t('{driver} goes back to their start place', {
        driver: driver.name,
      })}
      onClose={onClose}
    >
      <OptionList
        label={t('Places', { context: 'positions in a route' })}
        options={places}
        value=""
        onChange={handleChange}
      />
    </FormSheet>
  );
}
