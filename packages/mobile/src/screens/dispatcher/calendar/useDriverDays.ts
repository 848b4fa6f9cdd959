// Keeps every driver's stops current for a day or its week.
import { addDays, startOfWeek } from '@vanward/shared';
import { useMemo } from 'react';
import { useLiveRange } from '../../../hooks/server/useLiveRange';
import { useOrganisation } from '../../../hooks/useMembership';
import { selectBoard } from '../../../store/board/boardSlice';
import { driversOn } from '../../../store/board/changes';
import { useAppSelector } from '../../../store/hooks';
import {
  selectDrivers,
  selectMembersById,
} from '../../../store/live/liveSelectors';
import { driverDaysOf } from './layout/grid';

const weekOf = (date: string) =>
  Array.from({ length: 7 }, (_, day) => addDays(startOfWeek(date), day));

export function useDriverDays(date: string, week: boolean) {
  const { timezone } = useOrganisation();
  const board = useAppSelector(selectBoard);
  const drivers = useAppSelector(selectDrivers);
  const members = useAppSelector(selectMembersById);
  const dates = useMemo(() => (week ? weekOf(date) : [date]), [date, week]);

  const driverDays = useMemo(
    () =>
      driverDaysOf(
        board,
        driversOn(board, drivers, members, dates),
        dates,
        timezone
      ),
    [board, dates, drivers, members, timezone]
  );

  return { driverDays, ...useLiveRange(dates[0] ?? date, dates.at(-1)) };
}
