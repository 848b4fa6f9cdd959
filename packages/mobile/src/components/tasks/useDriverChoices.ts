// The drivers to choose from for a day's work, each with how busy they are and the skills that they lack for it.
import {
  distinctSkills,
  driverOn,
  isOpen,
  missingSkills,
  t,
  type Task,
} from '@vanward/shared';
import { selectBoard } from '../../store/board/boardSlice';
import { stopsOf } from '../../store/board/changes';
import { useAppSelector } from '../../store/hooks';
import { selectDrivers } from '../../store/live/liveSelectors';
import { driverOptions } from './driverOptions';
import { useDriverFacts } from './useDriverFacts';

export function useDriverChoices(date: string, tasks: readonly Task[]) {
  const board = useAppSelector(selectBoard);
  const factsOf = useDriverFacts(date);
  const skills = distinctSkills([
    ...new Set(tasks.flatMap(task => task.skills)),
  ]);
  return driverOptions(useAppSelector(selectDrivers), driver => {
    const stops = stopsOf(board, { driverId: driver.id, date });
    const open = stops.filter(task => isOpen(task.state));
    const lacking = missingSkills({ skills }, driverOn(driver, date));
    return factsOf(
      driver,
      t('{count, plural, one {# open task} other {# open tasks}}', {
        count: open.length,
      }),
      lacking.length > 0 && t('Lacks {skills}', { skills: lacking.join(', ') })
    );
  });
}
