// The strip that keeps a screen's main action in reach, clear of the home bar.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { GUTTER, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface ActionBarProps {
  maxWidth?: number;
  children: ReactNode;
}

export default function ActionBar({ maxWidth, children }: ActionBarProps) {
  const { colours } = useTheme();
  const paddingBottom = useBottomInset();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom,
          backgroundColor: colours.page,
          borderColor: colours.divider,
        },
      ]}
    >
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    width: '100%',
    gap: space.s,
    paddingVertical: space.m,
    paddingHorizontal: GUTTER,
  },
});
