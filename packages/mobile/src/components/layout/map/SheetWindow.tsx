// Keeps a sheet's content to the part that is on screen, so that a list in it can scroll to its very end.
import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { HANDLE_HEIGHT } from './SheetHandle';

interface SheetWindowProps {
  /** How far below the top of the map the content must end. */
  bottom: number;
  children: ReactNode;
}

export default function SheetWindow({ bottom, children }: SheetWindowProps) {
  const { animatedPosition } = useBottomSheet();
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, bottom - HANDLE_HEIGHT - animatedPosition.get()),
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
