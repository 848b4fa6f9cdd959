// The page behind a tracking link, for a client with no account.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { trackingApi } from '@vanward/shared';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, LoadingState } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useWide } from '../../hooks/useWide';
import type { RootParams } from '../../navigation/rootRoutes';
import { useTheme } from '../../theme/useTheme';
import TrackingMap from './TrackingMap';
import TrackingPanel from './TrackingPanel';

const REFRESH_MS = 5000;

export default function TrackingScreen({
  route,
}: NativeStackScreenProps<RootParams, 'Tracking'>) {
  const { colours } = useTheme();
  const wide = useWide();
  const { data, error, refetch } = useApiQuery(
    trackingApi.read,
    { params: route.params },
    { everyMs: REFRESH_MS }
  );

  function renderContent() {
    if (error?.status === 404) {
      return (
        <EmptyState
          icon={Unlink}
          tone="neutral"
          title={error.message}
          message="Ask the firm that sent it for a new one."
        />
      );
    }
    if (!data) {
      return error ? (
        <ErrorState
          title="This page could not be loaded"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <LoadingState />
      );
    }
    return (
      <View style={[styles.fill, wide && styles.sideBySide]}>
        <View style={wide ? styles.fill : styles.mapAbove}>
          <TrackingMap tracking={data} />
        </View>
        <View style={wide ? styles.panelBeside : styles.fill}>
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
  mapAbove: { height: '40%' },
  panelBeside: { width: 400 },
});
