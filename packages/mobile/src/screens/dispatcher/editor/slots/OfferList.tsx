// The cheapest few slots, or for urgent work the soonest, and then all of them by day.
import { formatDate, t, type BookingOffer } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import ScreenSection from '../../../../components/layout/ScreenSection';
import DriverMark from '../../../../components/tasks/DriverMark';
import { AppText, Card, ListRow } from '../../../../components/ui';
import { driverName } from '../../../../helpers/words/driverName';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import OfferTile from './OfferTile';
import { describeArrival, describeOffer } from './offerWords';

interface OfferListProps {
  /** The cheapest first. */
  offers: BookingOffer[];
  urgent: boolean;
  disabled: boolean;
  onBook: (offer: BookingOffer) => void;
}

const BEST_SHOWN = 3;

export default function OfferList({
  offers,
  urgent,
  disabled,
  onBook,
}: OfferListProps) {
  const { timezone } = useOrganisation();
  const members = useAppSelector(selectMembersById);
  const dates = [...new Set(offers.map(offer => offer.date))];
  const offersOn = (date: string) =>
    offers.filter(offer => offer.date === date);
  // Each is on a day of its own, to give the client a real choice.
  const cheapest = dates.slice(0, BEST_SHOWN).map(date => offersOn(date)[0]!);
  const soonest = [...offers]
    .sort((a, b) => a.arrivalAt.localeCompare(b.arrivalAt))
    .slice(0, BEST_SHOWN);
  return (
    <>
      <ScreenSection
        title={
          urgent
            ? t('Soonest', { context: 'slots' })
            : t('Cheapest', { context: 'slots that add the least driving' })
        }
      >
        <Card rows>
          {(urgent ? soonest : cheapest).map(offer => (
            <ListRow
              key={offer.windowStart}
              leading={<DriverMark driver={members[offer.driverId] ?? null} />}
              title={describeOffer(offer, timezone)}
              detail={describeArrival(
                offer,
                driverName(members[offer.driverId]),
                timezone
              )}
              trailing={null}
              aside={
                <AppText variant="row" tone="info">
                  {t('Book', { context: 'verb' })}
                </AppText>
              }
              disabled={disabled}
              onPress={() => onBook(offer)}
            />
          ))}
        </Card>
      </ScreenSection>
      {[...dates].sort().map(date => (
        <ScreenSection key={date} title={formatDate(date, 'full')}>
          <View style={styles.tiles}>
            {offersOn(date)
              .sort((a, b) => a.windowStart.localeCompare(b.windowStart))
              .map(offer => (
                <OfferTile
                  key={offer.windowStart}
                  offer={offer}
                  disabled={disabled}
                  onPress={() => onBook(offer)}
                />
              ))}
          </View>
        </ScreenSection>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
