// One line of the notices over the map. Pressing it tells more.
import { t } from '@vanward/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import {
  AppIcon,
  AppText,
  IconButton,
  PressArea,
  type IconShape,
} from '../../../../components/ui';
import type { Tone } from '../../../../theme/themes';
import { radius, space, TARGET, TIGHT_GROWTH } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';

interface BannerRowProps {
  icon: IconShape;
  tone: Tone;
  message: string;
  detail?: string;
  onPress: () => void;
  /** A row that can be dismissed shows its detail whole. */
  onDismiss?: () => void;
}

export default function BannerRow({
  icon,
  tone,
  message,
  detail,
  onPress,
  onDismiss,
}: BannerRowProps) {
  const { colours, tones } = useTheme();
  return (
    <View
      role={tone === 'trouble' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.row, { backgroundColor: tones[tone].tint }]}
    >
      <PressArea fill="transparent" onPress={onPress} style={styles.button}>
        <AppIcon icon={icon} tone={tone} size={18} />
        <View style={styles.words}>
          <AppText variant="label" maxFontSizeMultiplier={TIGHT_GROWTH}>
            {message}
          </AppText>
          {!!detail && (
            <AppText
              variant="detail"
              tone="neutral"
              numberOfLines={onDismiss ? undefined : 1}
              maxFontSizeMultiplier={TIGHT_GROWTH}
            >
              {detail}
            </AppText>
          )}
        </View>
        {!onDismiss && (
          <AppIcon icon={ChevronRight} size={18} colour={colours.icon} />
        )}
      </PressArea>
      {onDismiss && (
        <IconButton icon={X} label={t('Dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TARGET,
    paddingVertical: space.s - 2,
    paddingHorizontal: space.m,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
});
