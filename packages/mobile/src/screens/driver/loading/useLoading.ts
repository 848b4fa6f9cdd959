// How far the loading of a day's next trip has got, and the way to it.
import { useNavigation } from '@react-navigation/native';
import type { DriverNavigation } from '../../../navigation/driverRoutes';
import { selectEntered } from '../../../store/door/doorSlice';
import { useAppSelector } from '../../../store/hooks';
import type { Day } from '../parts/useMyDay';
import { listTrips, tally } from './trips';

/** Null where there is nothing to load. */
export function useLoading(day: Day) {
  const navigation = useNavigation<DriverNavigation>();
  const entered = useAppSelector(selectEntered);
  const [trip] = listTrips(day);
  if (!trip) return null;
  const progress = tally(trip, entered);
  return {
    progress,
    /** Loading is the next thing to do. */
    isNext: trip.isDue && !progress.isReported,
    open: () => navigation.navigate('LoadVan', { date: day.date }),
  };
}
