// Fields side by side, which stack when there is no room.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTextScale } from '../../theme/textScale';
import { space } from '../../theme/tokens';

interface FieldRowProps {
  /** Of each field, at the usual text size. */
  leastWidth?: number;
  style?: ViewStyle;
  children: ReactNode;
}

export default function FieldRow({
  leastWidth = 140,
  style,
  children,
}: FieldRowProps) {
  const flexBasis = leastWidth * useTextScale();
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.field, { flexBasis }]}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.m,
    rowGap: space.l,
  },
  field: { flexGrow: 1, flexShrink: 1 },
});
