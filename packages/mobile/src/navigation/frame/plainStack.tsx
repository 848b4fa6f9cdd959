// The props of a stack whose screens draw their own headers, each inside a boundary.
import type { ReactNode } from 'react';
import ScreenBoundary from './ScreenBoundary';

export const plainStack = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactNode }) => (
    <ScreenBoundary>{children}</ScreenBoundary>
  ),
};
