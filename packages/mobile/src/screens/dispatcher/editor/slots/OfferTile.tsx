// One window of a day, with what it adds. A press books it.
import {
  formatDuration,
  formatWindow,
  hasTwelveHourClock,
  t,
  type BookingOffer,
} from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { formatAddedTime } from '../../../../components/tasks/priceWords';
import { AppText, PressArea } from '../../../../components/ui';
import { driverName } from '../../../../helpers/words/driverName';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectMembersById } from '../../../../store/live/liveSelectors';
import { usePanelWidth } from '../../../../theme/textScale';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { describeArrival, describeOffer, hasLongWait } from './offerWords';

interface OfferTileProps {
  offer: BookingOffer;
  disabled: boolean;
  onPress: () => void;
}

/** Three fit across a small phone, or two that say AM and PM. */
const leastWidth = () => (hasTwelveHourClock() ? 156 : 102);

export default function OfferTile({ offer, ...press }: OfferTileProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const driver = driverName(useAppSelector(selectMembersById)[offer.driverId]);
  const width = usePanelWidth(leastWidth());
  return (
    <PressArea
      role="button"
      aria-label={`${describeOffer(offer, timezone)}. ${describeArrival(offer, driver, timezone)}`}
      fill={colours.inset}
      style={[styles.tile, { minWidth: width }]}
      {...press}
    >
      <AppText variant="label" tone="info" tabular>
        {formatWindow(offer, timezone)}
      </AppText>
      <View style={{ maxWidth: width - 2 * space.s }}>
        <AppText variant="detail">{formatAddedTime(offer.addedS)}</AppText>
        <AppText variant="detail" tone="neutral" numberOfLines={1}>
          {driver}
        </AppText>
        {hasLongWait(offer) && (
          <AppText variant="detail" tone="progress">
            {t('Idle {duration}', { duration: formatDuration(offer.waitS) })}
          </AppText>
        )}
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.s, borderRadius: radius.control },
});
