// The page behind a tracking link, for a client with no account.
import { trackingApi } from '@vanward/shared';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import { useListWidth } from '../../components/layout/map/useListWidth';
import { EmptyState, ErrorState, LoadingState } from '../../components/ui';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useSideways, useWide } from '../../hooks/useWide';
import type { RootScreenProps } from '../../navigation/rootRoutes';
import { radius, shadows } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import TrackingColumn from './TrackingColumn';
import TrackingMap from './TrackingMap';
import TrackingPanel from './TrackingPanel';

const REFRESH_MS = 5000;
const UNDER_SHEET = { bottom: radius.sheet };

export default function TrackingScreen({ route }: RootScreenProps<'Tracking'>) {
  const { colours } = useTheme();
  const sideways = useSideways();
  const beside = useWide() || sideways;
  const width = useListWidth(sideways);
  const { data, error, refetch } = useApiQuery(
    trackingApi.read,
    { params: route.params },
    { everyMs: REFRESH_MS }
  );
  const expired = error?.status === 404 && !error.retryable;

  function renderWithoutTask() {
    if (!error) return <LoadingState />;
    return expired ? (
      <EmptyState
        icon={Unlink}
        tone="neutral"
        title={error.message}
        message="Ask the firm that sent it for a new one."
      />
    ) : (
      <ErrorState
        title="This page could not be loaded"
        error={error}
        onRetry={refetch}
      />
    );
  }

  function renderContent() {
    if (!data || expired)
      return <TrackingColumn>{renderWithoutTask()}</TrackingColumn>;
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
          <TrackingPanel tracking={data} outdated={!!error} />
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
    maxHeight: '64%',
    marginTop: -radius.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
