// An action bar's buttons side by side, which stack when their words need the room.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

interface ButtonRowProps {
  children: ReactNode;
}

export default function ButtonRow({ children }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.button}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1, maxWidth: '100%' },
});
