// The room that a screen must leave for the home bar.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from './useWide';

/** Zero above the bottom tabs, which leave that room themselves. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return inTabs && !wide ? 0 : bottom;
}
