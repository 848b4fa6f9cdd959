// Wraps a screen: names the page after it, mounts it anew in a new locale, and stands in if it fails.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { Platform } from 'react-native';
import ErrorBoundary from '../../components/layout/ErrorBoundary';
import { PRODUCT_NAME } from '../../helpers/words/productName';
import { useLocale } from '../../hooks/useLocale';
import { screenFailed } from '../../store/events';
import { useAppDispatch } from '../../store/hooks';

export interface ScreenBoundaryProps {
  route: { name: string };
  /** A screen that only holds others has no title, and keeps its place in a new locale. */
  options: { title?: string };
  children: ReactNode;
}

export default function ScreenBoundary({
  options: { title },
  children,
}: ScreenBoundaryProps) {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web' && title)
        document.title = `${title} · ${PRODUCT_NAME}`;
    }, [title])
  );
  return (
    <ErrorBoundary
      key={title && locale}
      onError={({ message }) => dispatch(screenFailed(message))}
    >
      {children}
    </ErrorBoundary>
  );
}
