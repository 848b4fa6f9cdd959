// Keeps an open task's day live for its menu, along with the days of the screen beneath the panel.
import { daysBetween, isOpen, type Task } from '@vanward/shared';
import { useState } from 'react';
import { useLiveRange } from '../../../hooks/server/useLiveRange';
import { useToday } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';

/** Past this, loading every day between the two costs more than the screen beneath is worth. */
const MOST_DAYS = 14;

export function useTaskDay(task?: Task) {
  const today = useToday();
  const [beneath] = useState(
    useAppSelector(({ live }) => live.range) ?? { from: today, to: today }
  );
  const days = [
    beneath.from,
    beneath.to,
    ...(task && isOpen(task.state) ? [task.date] : []),
  ].sort();
  const [from = today, to = today] = [days[0], days.at(-1)];
  const apart = task && daysBetween(from, to) >= MOST_DAYS;
  useLiveRange(apart ? task.date : from, apart ? task.date : to);
}
