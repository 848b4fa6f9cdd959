// Fields side by side, which stack when there is no room.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../theme/textScale';
import { space } from '../../theme/tokens';

interface FieldRowProps {
  children: ReactNode;
}

const LEAST_WIDTH = 140;

export default function FieldRow({ children }: FieldRowProps) {
  const flexBasis = LEAST_WIDTH * useTextScale();
  return (
    <View style={styles.row}>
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
