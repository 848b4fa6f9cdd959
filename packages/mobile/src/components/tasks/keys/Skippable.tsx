// Lets the Tab key jump over a long list, by a link that shows only while it has the focus.
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from '../../../theme/tokens';
import { Button } from '../../ui';

interface SkippableProps {
  label: string;
  children: ReactNode;
}

export default function Skippable({ label, children }: SkippableProps) {
  const end = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  if (Platform.OS !== 'web') return children;
  return (
    <View style={styles.fill}>
      <Button
        label={label}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onPress={() => end.current?.focus()}
        style={[styles.link, !focused && styles.unseen]}
      />
      {children}
      <View ref={end} tabIndex={-1} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  link: { position: 'absolute', top: space.s, left: space.s, zIndex: 1 },
  unseen: { zIndex: -1, opacity: 0, pointerEvents: 'none' },
});
