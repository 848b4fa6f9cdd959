// Stat tiles side by side, which go on to another line when large text needs the room.
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../../theme/tokens';

export default function StatRow({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
});
