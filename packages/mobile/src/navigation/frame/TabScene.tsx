// One tab's screen. A browser would let the keyboard wander into those behind it.
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import ScreenBoundary, { type ScreenBoundaryProps } from './ScreenBoundary';

export default function TabScene(props: ScreenBoundaryProps) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={hidden ? styles.hidden : styles.shown}>
      <ScreenBoundary {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
