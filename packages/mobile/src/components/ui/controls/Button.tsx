// A labelled button.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRoomFor } from '../../../theme/textScale';
import {
  CONTROL_HEIGHT,
  MOST_GROWTH,
  radius,
  shadows,
  space,
  TARGET,
} from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon, { type IconShape } from '../content/AppIcon';
import AppText from '../content/AppText';
import { useDoubleTapGuard } from '../overlays/useDoubleTapGuard';
import { buttonColours, type ButtonVariant } from './buttonColours';
import PressArea, { type PressAreaProps } from './PressArea';

interface ButtonProps extends Omit<PressAreaProps, 'onPress'> {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconShape;
  /** For a screen's main action. */
  large?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

/** On a narrower screen, large buttons need their icons' room for their words. */
const ICONS_FROM = 340;

export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  large,
  busy,
  style,
  ...rest
}: ButtonProps) {
  const { fill, ink } = buttonColours(useTheme())[variant];
  const showsIcon = useRoomFor(ICONS_FROM) || !large;
  const guardDoubleTap = useDoubleTapGuard();
  function handlePress() {
    if (large) guardDoubleTap();
    if (!busy) onPress();
  }
  return (
    <PressArea
      fill={fill}
      aria-busy={busy}
      dataSet={{ filled: fill }}
      onPress={handlePress}
      {...rest}
      style={[
        styles.button,
        large && styles.large,
        variant === 'floating' && shadows.floating,
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={ink} />
      ) : (
        icon && showsIcon && <AppIcon icon={icon} size={18} colour={ink} />
      )}
      <AppText
        variant={large ? 'heading' : 'row'}
        weight={600}
        colour={ink}
        centred
        maxFontSizeMultiplier={MOST_GROWTH.title}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.l,
    borderRadius: radius.control,
  },
  large: { minHeight: CONTROL_HEIGHT + space.xs },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, minWidth: 0 },
});
