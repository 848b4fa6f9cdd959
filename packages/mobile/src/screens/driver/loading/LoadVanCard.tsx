// The way to Load the van, with how far loading has got.
import { useNavigation } from '@react-navigation/native';
import { t, totalQuantity } from '@vanward/shared';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { Card, IconTile, ListRow } from '../../../components/ui';
import type { DriverNavigation } from '../../../navigation/driverRoutes';
import { selectEntered } from '../../../store/door/doorSlice';
import { useAppSelector } from '../../../store/hooks';
import type { Day } from '../parts/useMyDay';
import { listTrips, tally } from './trips';

interface LoadVanCardProps {
  day: Day;
  /** It shows `first` while loading is the next thing to do, and `later` otherwise. */
  place: 'first' | 'later';
}

function describe({ missing, isReported }: ReturnType<typeof tally>) {
  const count = totalQuantity(missing);
  if (count === 0)
    return isReported
      ? ({ tone: 'success', detail: t('Everything is aboard') } as const)
      : ({
          tone: 'info',
          detail: t('Everything is ticked. Finish to tell dispatch.'),
        } as const);
  return isReported
    ? {
        tone: 'progress' as const,
        detail: t(
          '{count, plural, one {# item is missing} other {# items are missing}}',
          { count }
        ),
      }
    : {
        tone: 'info' as const,
        detail: t(
          '{count, plural, one {# item to load} other {# items to load}}',
          { count }
        ),
      };
}

export default function LoadVanCard({ day, place }: LoadVanCardProps) {
  const navigation = useNavigation<DriverNavigation>();
  const entered = useAppSelector(selectEntered);
  const [trip] = listTrips(day);
  if (!trip) return null;
  const progress = tally(trip, entered);
  if (place !== (trip.isDue && !progress.isReported ? 'first' : 'later'))
    return null;

  const { tone, detail } = describe(progress);
  return (
    <Card rows>
      <ListRow
        leading={<IconTile icon={PackageCheck} tone={tone} />}
        title={t('Load the van')}
        detail={detail}
        onPress={() => navigation.navigate('LoadVan', { date: day.date })}
      />
    </Card>
  );
}
