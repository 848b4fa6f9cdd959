// The drivers to choose from for a day's work, each with how busy they are.
import { plural, isOpen } from '@vanward/shared';
import { selectBoard } from '../../store/board/boardSlice';
import { stopsOf } from '../../store/board/changes';
import { useAppSelector } from '../../store/hooks';
import { selectDrivers } from '../../store/live/liveSelectors';
import { driverOptions } from './driverOptions';
import { useDriverFacts } from './useDriverFacts';

export function useDriverChoices(date: string) {
  const board = useAppSelector(selectBoard);
  const factsOf = useDriverFacts(date);
  return driverOptions(useAppSelector(selectDrivers), driver => {
    const stops = stopsOf(board, { driverId: driver.id, date });
    const open = stops.filter(task => isOpen(task.state));
    return factsOf(
      driver,
      plural(open.length, {
        one: '1 open task',
        other: count => `${count} open tasks`,
      })
    );
  });
}
