// Keeps every driver's stops current for a day or its week.
import { addDays, MINUTE_MS, startOfWeek } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { useLiveRange } from '../../../hooks/server/useLiveRange';
import { useOrganisation } from '../../../hooks/useMembership';
import { useNow } from '../../../hooks/useNow';
import { selectBoard } from '../../../store/board/boardSlice';
import { driversOn } from '../../../store/board/changes';
import { useAppSelector } from '../../../store/hooks';
import {
  selectDrivers,
  selectMembersById,
  selectPositionsByMember,
} from '../../../store/live/liveSelectors';
import { createDriverDays } from './layout/driverDays';

const weekOf = (date: string) =>
  Array.from({ length: 7 }, (_, day) => addDays(startOfWeek(date), day));

export function useDriverDays(date: string, week: boolean) {
  const { timezone } = useOrganisation();
  const board = useAppSelector(selectBoard);
  const drivers = useAppSelector(selectDrivers);
  const members = useAppSelector(selectMembersById);
  const positions = useAppSelector(selectPositionsByMember);
  const nowMs = useNow(MINUTE_MS);
  const [driverDaysOf] = useState(createDriverDays);
  const dates = useMemo(() => (week ? weekOf(date) : [date]), [date, week]);

  const driverDays = useMemo(
    () =>
      driverDaysOf(
        {
          board,
          drivers: driversOn(board, drivers, members, dates),
          positions,
          dates,
        },
        { nowMs, timezone }
      ),
    [board, dates, driverDaysOf, drivers, members, nowMs, positions, timezone]
  );

  return { driverDays, ...useLiveRange(dates[0] ?? date, dates.at(-1)) };
}
