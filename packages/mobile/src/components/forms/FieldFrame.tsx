// A field's label above it, and its hint or error below.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../ui';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** For the input's `aria-describedby`. */
  noteId?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export default function FieldFrame({
  label,
  hint,
  error,
  noteId,
  style,
  children,
}: FieldFrameProps) {
  return (
    <View style={[styles.frame, style]}>
      {!!label && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <AppText id={noteId} role="alert" variant="label" tone="trouble">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText id={noteId} variant="detail" tone="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 } });
