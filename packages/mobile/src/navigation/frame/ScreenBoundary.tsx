// Wraps a screen: names the page after it, and stands in while its code loads or if it fails.
import { useFocusEffect } from '@react-navigation/native';
import { Suspense, useCallback, type ReactNode } from 'react';
import { Platform } from 'react-native';
import ErrorBoundary from '../../components/layout/ErrorBoundary';
import { LoadingState } from '../../components/ui';
import { PRODUCT_NAME } from '../../helpers/words/productName';
import { screenFailed } from '../../store/events';
import { useAppDispatch } from '../../store/hooks';

export interface ScreenBoundaryProps {
  route: { name: string };
  /** A screen that only holds others has no title. */
  options: { title?: string };
  children: ReactNode;
}

export default function ScreenBoundary({
  options: { title },
  children,
}: ScreenBoundaryProps) {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web' && title)
        document.title = `${title} · ${PRODUCT_NAME}`;
    }, [title])
  );
  return (
    <ErrorBoundary onError={({ message }) => dispatch(screenFailed(message))}>
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
