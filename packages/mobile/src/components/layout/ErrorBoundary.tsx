// Catches a screen that fails to draw, so that the rest of the app carries on.
import { t } from '@vanward/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { EmptyState } from '../ui';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

export default class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  // A page never fetches again a part of the app that once failed to arrive.
  handleRetry = () =>
    Platform.OS === 'web'
      ? location.reload()
      : this.setState({ failed: false });

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="trouble"
        title={t('This screen could not be shown')}
        message={t('Everything that you saved is safe.')}
        action={{ label: t('Try again'), onPress: this.handleRetry }}
      />
    );
  }
}
