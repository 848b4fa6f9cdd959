// One tab's screen. A browser would let the keyboard wander into those behind it, and forget its place.
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View, type FocusEvent } from 'react-native';
import { returnFocus } from '../../helpers/keys/returnFocus';
import ScreenBoundary, { type ScreenBoundaryProps } from './ScreenBoundary';

export default function TabScene(props: ScreenBoundaryProps) {
  const focused = useIsFocused();
  const chosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === props.route.name
  );
  const hidden = !chosen && Platform.OS === 'web';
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
      style={hidden ? styles.hidden : styles.shown}
    >
      <ScreenBoundary {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
