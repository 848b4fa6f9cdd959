// A word or two on a tint.
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../../theme/themes';
import { radius, space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon, { type IconShape } from './AppIcon';
import AppText from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}

export default function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        {icon && <AppIcon icon={icon} tone={tone} size={12} />}
        <AppText
          variant="caption"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={TIGHT_GROWTH}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', alignItems: 'center' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 3,
    paddingHorizontal: space.s,
    borderRadius: radius.round,
  },
});
