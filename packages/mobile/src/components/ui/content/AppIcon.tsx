// A Lucide icon in the theme's colours, hidden from screen readers.
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../../theme/themes';
import { useTheme } from '../../../theme/useTheme';

export type IconShape = LucideIcon;

interface AppIconProps {
  icon: IconShape;
  size?: number;
  tone?: Tone;
  colour?: string;
}

export default memo(function AppIcon({
  icon: Shape,
  size = 20,
  tone = 'neutral',
  colour,
}: AppIconProps) {
  const { tones } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={colour ?? tones[tone].text} />
    </View>
  );
});
