// Takes the second half of a double tap, which would land on whatever replaced the button.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from '../../../hooks/useWide';
import { DOUBLE_TAP_MS } from './useDoubleTapGuard';

interface TapShieldProps {
  onDone: () => void;
}

export default function TapShield({ onDone }: TapShieldProps) {
  useEffect(() => {
    const timer = setTimeout(onDone, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [onDone]);
  return (
    !useWide() && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
