// Finds the firm's next working day, so that Friday's leftovers are not offered a Saturday that nobody works.
import {
  closedDaysApi,
  MINUTE_MS,
  NEVER_CLOSED,
  staffedDayFrom,
  type Member,
} from '@vanward/shared';
import { useCallback } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectDrivers } from '../../store/live/liveSelectors';
import { useApiQuery } from './useApiQuery';

/** The poll does not bring a holiday that a colleague enters, and Dispatch stays open for days. */
const REFRESH_MS = MINUTE_MS;

/** Any other change to a driver, such as a shift's start, need not redraw every task's menu. */
const haveSameDays = (some: readonly Member[], others: readonly Member[]) =>
  some.length === others.length &&
  some.every(
    ({ weekdays, days }, index) =>
      weekdays === others[index]!.weekdays && days === others[index]!.days
  );

export function useWorkDayFrom() {
  const { data: closed = NEVER_CLOSED } = useApiQuery(
    closedDaysApi.get,
    {},
    { everyMs: REFRESH_MS }
  );
  const drivers = useAppSelector(selectDrivers, haveSameDays);
  return useCallback(
    (date: string) => staffedDayFrom(closed, drivers, date),
    [closed, drivers]
  );
}
