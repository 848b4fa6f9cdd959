// Cards side by side, for as long as there is room.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../../theme/tokens';

export default function CardRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.l },
});
