// The grip of the map's sheet, which can be pressed as well as dragged.
import { useBottomSheet } from '@gorhom/bottom-sheet';
import { t } from '@vanward/shared';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { SHEET_STOPS } from './sheetStops';

export const HANDLE_HEIGHT = space.xl;

export default function SheetHandle() {
  const { colours } = useTheme();
  const { animatedIndex, snapToIndex } = useBottomSheet();

  const handlePress = () => {
    const index = animatedIndex.get();
    // A mouse drag also ends in a click, which finds the sheet between stops.
    if (Number.isInteger(index)) snapToIndex((index + 1) % SHEET_STOPS.length);
  };
  return (
    <View style={styles.handle}>
      <Pressable
        role="button"
        aria-label={t('Resize the list')}
        onPress={handlePress}
        style={styles.button}
      >
        <View style={[styles.grip, { backgroundColor: colours.handle }]} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', height: HANDLE_HEIGHT },
  // It reaches above the sheet's edge, to be a full target without costing the list any room.
  button: {
    position: 'absolute',
    bottom: 0,
    justifyContent: 'center',
    height: TARGET,
    paddingTop: TARGET - HANDLE_HEIGHT,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  grip: { width: 56, height: 4, borderRadius: radius.round },
});
