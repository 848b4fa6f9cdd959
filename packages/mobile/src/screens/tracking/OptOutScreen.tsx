// Where a client stops a firm's messages. It takes a press, so that a mail scanner which opens it changes nothing.
import { messageApi, t } from '@vanward/shared';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState } from '../../components/ui';
import { useApiMutation } from '../../hooks/server/useApiMutation';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useAttempt } from '../../hooks/useAttempt';
import type { RootScreenProps } from '../../navigation/rootRoutes';
import { useTheme } from '../../theme/useTheme';
import TrackingColumn from './TrackingColumn';
import UnreadState from './UnreadState';
import { useFirmLocale } from './useFirmLocale';

export default function OptOutScreen({ route }: RootScreenProps<'OptOut'>) {
  const { colours } = useTheme();
  const attempt = useAttempt();
  const input = { params: { token: route.params.token } };
  const { data, error, refetch } = useApiQuery(messageApi.subscription, input);
  const ready = useFirmLocale(data?.locale);
  const [optOut] = useApiMutation(messageApi.optOut, messageApi.subscription);
  const [optIn] = useApiMutation(messageApi.optIn, messageApi.subscription);

  function renderContent() {
    if (!data || !ready) return <UnreadState error={error} onRetry={refetch} />;
    const firm = data.organisationName;
    if (data.optedOut)
      return (
        <EmptyState
          icon={BellOff}
          tone="success"
          title={t('The messages have stopped')}
          message={t(
            '{firm} will send you no more. Your visits go ahead as booked.',
            { firm }
          )}
        >
          <Button
            key="resume"
            variant="plain"
            label={t('Get messages again')}
            onPress={() => attempt(() => optIn(input))}
          />
        </EmptyState>
      );
    return (
      <EmptyState
        icon={Bell}
        title={t('Stop messages from {firm}?', { firm })}
        message={t(
          'You will no longer hear when a driver is coming. Your visits go ahead as booked.'
        )}
      >
        <Button
          key="stop"
          large
          variant="primary"
          label={t('Stop the messages')}
          onPress={() => attempt(() => optOut(input))}
        />
      </EmptyState>
    );
  }

  return (
    <View
      role="main"
      aria-live="polite"
      style={[styles.fill, { backgroundColor: colours.page }]}
    >
      <TrackingColumn>{renderContent()}</TrackingColumn>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
