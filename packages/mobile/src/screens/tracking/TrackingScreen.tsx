// The page behind a tracking link, for a client with no account.
import { trackingApi } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { useListWidth } from '../../components/layout/map/useListWidth';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useSideways, useWide } from '../../hooks/useWide';
import type { RootScreenProps } from '../../navigation/rootRoutes';
import { radius, shadows } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import OptOutButton from './OptOutButton';
import TrackingColumn from './TrackingColumn';
import TrackingMap from './TrackingMap';
import TrackingPanel from './TrackingPanel';
import UnreadState, { isExpired } from './UnreadState';
import { useFirmLocale } from './useFirmLocale';

const REFRESH_MS = 5000;
const UNDER_SHEET = { bottom: radius.sheet };

export default function TrackingScreen({ route }: RootScreenProps<'Tracking'>) {
  const { token } = route.params;
  const { colours } = useTheme();
  const sideways = useSideways();
  const beside = useWide() || sideways;
  const width = useListWidth(sideways);
  const { data, error, refetch } = useApiQuery(
    trackingApi.read,
    { params: { token } },
    { everyMs: REFRESH_MS }
  );
  const ready = useFirmLocale(data?.locale);

  function renderContent() {
    if (!data || !ready || isExpired(error))
      return (
        <TrackingColumn>
          <UnreadState error={error} onRetry={refetch} />
          {isExpired(error) && <OptOutButton token={token} />}
        </TrackingColumn>
      );
    return (
      <View style={[styles.fill, beside && styles.sideBySide]}>
        <View style={styles.fill}>
          <TrackingMap
            tracking={data}
            outdated={!!error}
            insets={beside ? undefined : UNDER_SHEET}
          />
        </View>
        <View
          style={[
            beside ? [styles.panel, { width }] : styles.sheet,
            { backgroundColor: colours.page, borderColor: colours.divider },
          ]}
        >
          <TrackingPanel token={token} tracking={data} outdated={!!error} />
        </View>
      </View>
    );
  }

  return (
    <View role="main" style={[styles.fill, { backgroundColor: colours.page }]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row-reverse' },
  panel: { borderRightWidth: StyleSheet.hairlineWidth },
  sheet: {
    ...shadows.sheet,
    maxHeight: '68%',
    marginTop: -radius.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
