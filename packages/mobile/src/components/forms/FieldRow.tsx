// Fields side by side, which stack when there is no room.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

interface FieldRowProps {
  /** The least width of each field. */
  minWidth?: number;
  children: ReactNode;
}

export default function FieldRow({ minWidth = 140, children }: FieldRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.field, { flexBasis: minWidth }]}>{child}</View>
          )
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
