// What a client's page says while its link is being read, or when it cannot be.
import { t } from '@vanward/shared';
import Unlink from 'lucide-react-native/icons/unlink';
import { EmptyState, ErrorState, LoadingState } from '../../components/ui';
import type { ApiError } from '../../services/ApiError';

interface UnreadStateProps {
  error?: ApiError;
  onRetry: () => unknown;
}

export const isExpired = (error?: ApiError) =>
  error?.status === 404 && !error.retryable;

export default function UnreadState({ error, onRetry }: UnreadStateProps) {
  if (!error) return <LoadingState />;
  return isExpired(error) ? (
    <EmptyState
      icon={Unlink}
      tone="neutral"
      title={error.message}
      message={t('Ask the firm that sent it for a new one.')}
    />
  ) : (
    <ErrorState
      title={t('This page could not be loaded')}
      error={error}
      onRetry={onRetry}
    />
  );
}
