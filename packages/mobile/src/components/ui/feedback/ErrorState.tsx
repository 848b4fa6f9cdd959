// What a screen says when its content could not be loaded.
import { t } from '@vanward/shared';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { errorMessage } from '../../../helpers/words/errorMessage';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  /** Such as "The team could not be loaded". */
  title: string;
  error: unknown;
  onRetry?: () => unknown;
}

export default function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon={CloudAlert}
      tone="trouble"
      title={title}
      message={errorMessage(error)}
      action={onRetry && { label: t('Try again'), onPress: onRetry }}
    />
  );
}
