// Finds the firm's next working day, so that Friday's leftovers are not offered a Saturday that nobody works.
import {
  closedDaysApi,
  NEVER_CLOSED,
  openDayFrom,
  weekdaysOff,
  withClosedWeekdays,
} from '@vanward/shared';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectDrivers } from '../../store/live/liveSelectors';
import { useApiQuery } from './useApiQuery';

/** The function gives a working day as it is. */
export function useWorkDayFrom() {
  const { data: closed = NEVER_CLOSED } = useApiQuery(closedDaysApi.get, {});
  const idle = useAppSelector(
    state => weekdaysOff(selectDrivers(state)),
    shallowEqual
  );
  return useCallback(
    (date: string) => openDayFrom(withClosedWeekdays(closed, idle), date, 1),
    [closed, idle]
  );
}
