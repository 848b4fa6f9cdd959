// Two things at either end of a line. The second goes below when the first needs the room.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../../theme/tokens';

export default function SplitLine({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.line, style]} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
