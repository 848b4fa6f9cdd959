// One tab's screen. A browser would let the keyboard wander into those behind it, and forget its place.
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type FocusEvent } from 'react-native';
import { returnFocus } from '../../helpers/keys/returnFocus';
import ScreenBoundary, { type ScreenBoundaryProps } from './ScreenBoundary';

export default function TabScene(props: ScreenBoundaryProps) {
  const focused = useIsFocused();
  const chosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === props.route.name
  );
  const hidden = !chosen && Platform.OS === 'web';
  // A screen that was opened by its address may cover the tab, which then waits until it is seen.
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  const lastControl = useRef<HTMLElement>(null);
  useEffect(() => {
    if (focused) returnFocus(lastControl.current);
  }, [focused]);

  function handleFocus({ target }: FocusEvent) {
    if (Platform.OS !== 'web') return;
    const control = target as unknown as HTMLElement;
    if (!control.closest('[aria-modal]')) lastControl.current = control;
  }
  return (
    <View
      inert={!focused}
      onFocus={handleFocus}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setSeen(true)
      }
      style={hidden ? styles.hidden : styles.shown}
    >
      {seen && <ScreenBoundary {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
