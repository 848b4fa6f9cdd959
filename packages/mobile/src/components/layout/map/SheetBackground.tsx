// The surface of the map's sheet. The library's own announces itself as a slider.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { radius, shadows } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export default function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colours } = useTheme();
  return (
    <View style={[style, styles.surface, { backgroundColor: colours.page }]} />
  );
}

const styles = StyleSheet.create({
  surface: {
    ...shadows.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
});
