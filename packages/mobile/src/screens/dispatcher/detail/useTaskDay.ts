// Keeps an open task's day live for its menu, along with the days of the screen beneath the panel.
import { daysBetween, isOpen, type Task } from '@vanward/shared';
import { useState } from 'react';
import { useLiveRange } from '../../../hooks/server/useLiveRange';
import { useToday } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';

/** Past this, loading every day between the two costs more than the screen beneath is worth. */
const MOST_DAYS = 14;

export function useTaskDay({ date, state }: Task) {
  const today = useToday();
  const [beneath] = useState(
    useAppSelector(({ live }) => live.range) ?? { from: today, to: today }
  );
  const days = [
    beneath.from,
    beneath.to,
    ...(isOpen(state) ? [date] : []),
  ].sort();
  const [from = date, to = date] = [days[0], days.at(-1)];
  const near = daysBetween(from, to) < MOST_DAYS;
  useLiveRange(near ? from : date, near ? to : date);
}
