// Wraps a screen while its code loads, and if it fails.
import { Suspense, type ReactNode } from 'react';
import ErrorBoundary from '../../components/layout/ErrorBoundary';
import { LoadingState } from '../../components/ui';
import { screenFailed } from '../../store/events';
import { useAppDispatch } from '../../store/hooks';

interface ScreenBoundaryProps {
  children: ReactNode;
}

export default function ScreenBoundary({ children }: ScreenBoundaryProps) {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary onError={({ message }) => dispatch(screenFailed(message))}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
