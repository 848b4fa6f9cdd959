// A button that shows only an icon.
import { StyleSheet } from 'react-native';
import { radius, shadows, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon, { type IconShape } from '../content/AppIcon';
import { buttonColours, type ButtonVariant } from './buttonColours';
import PressArea, { type PressAreaProps } from './PressArea';

interface IconButtonProps extends Omit<PressAreaProps, 'onPress'> {
  icon: IconShape;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'quiet',
  style,
  ...rest
}: IconButtonProps) {
  const { fill, ink } = buttonColours(useTheme())[variant];
  return (
    <PressArea
      fill={fill}
      aria-label={label}
      dataSet={{ filled: fill }}
      onPress={() => onPress()}
      {...rest}
      style={[
        styles.button,
        variant === 'floating' && styles.floating,
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <AppIcon icon={icon} colour={ink} />
    </PressArea>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET,
    height: TARGET,
    borderRadius: radius.control,
  },
  floating: { ...shadows.floating, borderRadius: radius.round },
  disabled: { opacity: 0.35 },
});
