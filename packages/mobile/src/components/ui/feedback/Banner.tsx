// A tinted notice that stays in the page for as long as it is true.
import { t } from '@vanward/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTextScale } from '../../../theme/textScale';
import type { Tone } from '../../../theme/themes';
import { radius, space, TIGHT_GROWTH, typography } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon, { type IconShape } from '../content/AppIcon';
import AppText from '../content/AppText';
import Button from '../controls/Button';
import type { UiAction } from '../controls/choices';
import IconButton from '../controls/IconButton';

interface BannerProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconShape;
  action?: UiAction;
  /** It does not scroll away, so large text must leave room for the rest. */
  pinned?: boolean;
  onDismiss?: () => void;
  /** In place of the tone's tint. */
  fill?: string;
  style?: StyleProp<ViewStyle>;
}

const ICONS: Record<Tone, IconShape> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  progress: TriangleAlert,
  trouble: CircleAlert,
};

/** With less room beside the action, the words go above it. */
const LEAST_WIDTH = { message: 150, withDetail: 170 };

export default function Banner({
  message,
  detail,
  tone = 'info',
  icon,
  action,
  pinned,
  onDismiss,
  fill,
  style,
}: BannerProps) {
  const { tones } = useTheme();
  const backgroundColor = fill ?? tones[tone].tint;
  const most = pinned ? TIGHT_GROWTH : undefined;
  const scale = Math.min(useTextScale(), most ?? Infinity);
  const leastWidth = LEAST_WIDTH[detail ? 'withDetail' : 'message'];
  return (
    <View
      role={tone === 'trouble' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, style]}
    >
      <View
        style={[styles.icon, { height: typography.row.lineHeight * scale }]}
      >
        <AppIcon icon={icon ?? ICONS[tone]} tone={tone} size={18} />
      </View>
      <View style={styles.body}>
        <View style={[styles.words, { flexBasis: leastWidth * scale }]}>
          <AppText variant="row" maxFontSizeMultiplier={most}>
            {message}
          </AppText>
          {!!detail && (
            <AppText
              variant="detail"
              tone="neutral"
              maxFontSizeMultiplier={most}
            >
              {detail}
            </AppText>
          )}
        </View>
        {/* With a fill it darkens under the mouse. Lightened, a dark tint would lose its contrast. */}
        {action && (
          <Button
            variant="plain"
            fill={backgroundColor}
            {...action}
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} label={t('Dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    paddingLeft: space.m,
    borderRadius: radius.control,
  },
  icon: { marginTop: space.m, justifyContent: 'center' },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: space.m,
    paddingHorizontal: 10,
  },
  action: { paddingHorizontal: 10 },
});
