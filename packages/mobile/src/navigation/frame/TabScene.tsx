// One tab's screen. A browser would let the keyboard wander into those behind it.
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import ScreenBoundary, { type ScreenBoundaryProps } from './ScreenBoundary';

export default function TabScene(props: ScreenBoundaryProps) {
  const focused = useIsFocused();
  const chosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === props.route.name
  );
  const hidden = !chosen && Platform.OS === 'web';
  return (
    <View inert={!focused} style={hidden ? styles.hidden : styles.shown}>
      <ScreenBoundary {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
