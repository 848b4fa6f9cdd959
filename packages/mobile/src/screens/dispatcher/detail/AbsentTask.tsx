// What stands in for a task that is on its way, could not be read, or does not exist.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, ErrorState, LoadingState } from '../../../components/ui';
import type { ApiError } from '../../../services/ApiError';

interface AbsentTaskProps {
  error?: ApiError;
  onRetry: () => unknown;
}

export default function AbsentTask({ error, onRetry }: AbsentTaskProps) {
  const navigation = useNavigation();
  if (!error) return <LoadingState />;
  // An id that was cut short is refused, and one that is unknown is not found.
  return error.status === 404 || 'id' in error.fields ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('There is no such task')}
      message={t('Check that the whole link was copied.')}
      action={{ label: t('Go back'), onPress: navigation.goBack }}
    />
  ) : (
    <ErrorState
      title={t('The task could not be loaded')}
      error={error}
      onRetry={onRetry}
    />
  );
}
