// Two things at either end of a line. The second goes below when the first needs the room.
import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../../theme/tokens';

export default function SplitLine({ style, children }: ViewProps) {
  return (
    <View style={[styles.line, style]}>
      {Children.map(children, child => (
        <View style={styles.end}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
  end: { maxWidth: '100%' },
});
