// Wraps a screen: names the page after it, and stands in while its code loads or if it fails.
import { useFocusEffect } from '@react-navigation/native';
import { Suspense, useCallback, type ReactNode } from 'react';
import { Platform } from 'react-native';
import ErrorBoundary from '../../components/layout/ErrorBoundary';
import { LoadingState } from '../../components/ui';
import { screenFailed } from '../../store/events';
import { useAppDispatch } from '../../store/hooks';

export interface ScreenBoundaryProps {
  route: { name: string };
  options: { title?: string };
  children: ReactNode;
}

/** These only hold other screens, which name the page. */
const NAVIGATORS = ['Dispatcher', 'Driver', 'Tabs'];

export default function ScreenBoundary({
  route,
  options,
  children,
}: ScreenBoundaryProps) {
  const dispatch = useAppDispatch();
  const title = options.title ?? route.name;
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web' && !NAVIGATORS.includes(title))
        document.title = `${title} · Vanward`;
    }, [title])
  );
  return (
    <ErrorBoundary onError={({ message }) => dispatch(screenFailed(message))}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
