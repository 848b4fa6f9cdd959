// The grip of the map's sheet, which can be pressed as well as dragged.
import { useBottomSheet } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { SHEET_STOPS } from './sheetStops';

export default function SheetHandle() {
  const { colours } = useTheme();
  const { animatedIndex, snapToIndex } = useBottomSheet();

  const handlePress = () => {
    const index = animatedIndex.get();
    // A mouse drag also ends in a click, which finds the sheet between stops.
    if (Number.isInteger(index)) snapToIndex((index + 1) % SHEET_STOPS.length);
  };
  return (
    <Pressable
      role="button"
      aria-label="Resize the list"
      hitSlop={10}
      onPress={handlePress}
      style={styles.handle}
    >
      <View style={[styles.grip, { backgroundColor: colours.handle }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    height: space.xl,
    borderRadius: radius.sheet,
  },
  grip: { width: 56, height: 4, borderRadius: radius.round },
});
