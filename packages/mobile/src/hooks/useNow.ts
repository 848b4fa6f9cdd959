// The time by the server's clock, and today in the organisation's zone.
import { dateIn } from '@vanward/shared';
import { useEffect, useState } from 'react';
import { selectClockOffset } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';
import { useOrganisation } from './useMembership';

/** In milliseconds, renewed at the given interval. */
export function useNow(everyMs = 30_000) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now + useAppSelector(selectClockOffset);
}

export const useToday = () => dateIn(useNow(), useOrganisation().timezone);
