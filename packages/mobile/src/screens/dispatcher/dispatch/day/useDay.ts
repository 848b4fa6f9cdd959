// Keeps one day of the board current.
import { useMemo, useState } from 'react';
import { useOrganisation } from '../../../../hooks/useMembership';
import { selectBoard } from '../../../../store/board/boardSlice';
import { useAppSelector } from '../../../../store/hooks';
import {
  selectDrivers,
  selectMembersById,
  selectPositionsByMember,
  selectRoutes,
} from '../../../../store/live/liveSelectors';
import { useLeftActive } from '../attention/useLeftActive';
import { useAttentionDays } from '../attention/useAttentionDays';
import { usePoorlyRated } from '../attention/usePoorlyRated';
import { createDayBuilder } from './buildDay';

export function useDay(date: string, nowMs: number) {
  const { timezone } = useOrganisation();
  const board = useAppSelector(selectBoard);
  const drivers = useAppSelector(selectDrivers);
  const members = useAppSelector(selectMembersById);
  const routes = useAppSelector(selectRoutes);
  const positions = useAppSelector(selectPositionsByMember);
  const leftActive = useLeftActive();
  const poorlyRated = usePoorlyRated(date);
  const otherDays = useAttentionDays(date);
  const [buildDay] = useState(createDayBuilder);
  return useMemo(
    () =>
      buildDay(
        { date, timezone, nowMs },
        {
          board,
          drivers,
          members,
          routes,
          positions,
          leftActive,
          poorlyRated,
          otherDays,
        }
      ),
    [
      buildDay,
      date,
      timezone,
      nowMs,
      board,
      drivers,
      members,
      routes,
      positions,
      leftActive,
      poorlyRated,
      otherDays,
    ]
  );
}
