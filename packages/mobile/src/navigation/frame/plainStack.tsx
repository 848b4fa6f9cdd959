// The props of a stack whose screens draw their own headers, each inside a boundary.
import ScreenBoundary, { type ScreenBoundaryProps } from './ScreenBoundary';

export const plainStack = {
  screenOptions: { headerShown: false },
  screenLayout: (props: ScreenBoundaryProps) => <ScreenBoundary {...props} />,
};
