// An icon on a tinted, rounded square.
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../theme/themes';
import { useTheme } from '../../../theme/useTheme';
import AppIcon, { type IconShape } from './AppIcon';

interface IconTileProps {
  icon: IconShape;
  tone?: Tone;
  size?: number;
}

export default function IconTile({
  icon,
  tone = 'info',
  size = 36,
}: IconTileProps) {
  const { tones } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      <AppIcon icon={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
