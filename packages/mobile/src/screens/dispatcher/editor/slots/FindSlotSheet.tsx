// The times that can be offered to a client on the phone. One press books one.
import {
  addDays,
  bookingApi,
  DAYS_OFFERED,
  daysBetween,
  formatDate,
  formatDuration,
  t,
  type BookingOffer,
  type JobRequest,
} from '@vanward/shared';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  EmptyState,
  ErrorState,
  FormSheet,
  IconButton,
  LoadingState,
  Pill,
  PillGroup,
} from '../../../../components/ui';
import { driverName } from '../../../../helpers/words/driverName';
import { errorMessage } from '../../../../helpers/words/errorMessage';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useToday } from '../../../../hooks/useNow';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { space } from '../../../../theme/tokens';
import OfferList from './OfferList';
import { obstacleWords } from './offerWords';

interface FindSlotSheetProps {
  job: JobRequest;
  /** The date that the form names. The first offers are for the weeks that hold it. */
  date: string;
  /** The driver that the form names. The offers keep to them at first if the task is locked. */
  driverId: string | null;
  locked: boolean;
  urgent: boolean;
  onBook: (offer: BookingOffer) => Promise<void>;
  /** Someone else has changed the task. */
  onStale: () => unknown;
  onClose: () => void;
}

const USUAL_WIDTHS_MIN = [60, 120, 240];

export default function FindSlotSheet({
  job,
  date,
  driverId,
  locked,
  urgent,
  onBook,
  onStale,
  onClose,
}: FindSlotSheetProps) {
  const organisation = useOrganisation();
  const members = useAppSelector(selectMembersById);
  const today = useToday();
  const [from, setFrom] = useState(() => {
    const daysAhead = Math.max(0, daysBetween(today, date));
    return addDays(today, daysAhead - (daysAhead % DAYS_OFFERED));
  });
  const [slotMin, setSlotMin] = useState(organisation.slotMin);
  const [oneDriver, setOneDriver] = useState(locked);
  const [booking, setBooking] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { data, error, fetching, refetch } = useApiQuery(
    bookingApi.offers,
    {
      body: {
        ...job,
        from,
        slotMin,
        driverId: (oneDriver && driverId) || undefined,
      },
    },
    { keepPrevious: true }
  );

  async function handleBook(offer: BookingOffer) {
    setFailure(undefined);
    setBooking(true);
    try {
      await onBook(offer);
    } catch (refusal) {
      setFailure(errorMessage(refusal));
      void refetch();
    }
    setBooking(false);
  }

  function renderOffers() {
    if (error)
      return (
        <ErrorState
          title={t('The free times could not be found')}
          error={error}
          onRetry={error.code === 'stale' ? onStale : refetch}
        />
      );
    if (!data) return <LoadingState />;
    if (data.obstacle)
      return (
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title={t('No slot in these two weeks')}
          message={obstacleWords()[data.obstacle]}
        />
      );
    return (
      <OfferList
        offers={data.offers}
        urgent={urgent}
        disabled={booking || fetching}
        onBook={offer => void handleBook(offer)}
      />
    );
  }

  const widths = [...new Set([...USUAL_WIDTHS_MIN, organisation.slotMin])].sort(
    (a, b) => a - b
  );
  const until = addDays(from, DAYS_OFFERED - 1);
  return (
    <FormSheet
      title={t('Find a slot')}
      subtitle={
        data?.estimated
          ? t(
              'Each shows the driving that it adds, as a straight-line estimate. One press books it.'
            )
          : t('Each shows the driving that it adds. One press books it.')
      }
      width={684}
      failure={failure}
      onClose={onClose}
    >
      <View style={styles.controls}>
        <PillGroup
          label={t('Width of the slot')}
          options={widths.map(value => ({
            value,
            label: formatDuration(value * 60),
          }))}
          value={slotMin}
          onChange={setSlotMin}
        />
        {!!driverId && (
          <Pill
            label={t('Only {driver}', {
              driver: driverName(members[driverId]),
            })}
            selected={oneDriver}
            onPress={() => setOneDriver(!oneDriver)}
          />
        )}
        <View style={styles.days}>
          <IconButton
            icon={ChevronLeft}
            label={t('Earlier days')}
            disabled={from <= today}
            onPress={() => setFrom(addDays(from, -DAYS_OFFERED))}
          />
          <AppText variant="label" tabular>
            {`${formatDate(from, 'short')} – ${formatDate(until, 'short')}`}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={t('Later days')}
            onPress={() => setFrom(addDays(from, DAYS_OFFERED))}
          />
        </View>
      </View>
      {renderOffers()}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  days: { flexDirection: 'row', alignItems: 'center' },
});
