// One tab's screen. A browser would let the keyboard wander into those behind it.
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ScreenBoundary from './ScreenBoundary';

interface TabSceneProps {
  children: ReactNode;
}

export default function TabScene({ children }: TabSceneProps) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={hidden ? styles.hidden : styles.shown}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
