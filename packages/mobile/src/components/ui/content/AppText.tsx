// Text in one of the theme's sizes and colours.
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useScaledType } from '../../../theme/textScale';
import type { Tone } from '../../../theme/themes';
import {
  font,
  MOST_GROWTH,
  typography,
  type FontWeight,
  type TextVariant,
} from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `neutral` is secondary text and `info` is the link blue. */
  tone?: Tone;
  colour?: string;
  weight?: FontWeight;
  /** For figures that are compared. */
  tabular?: boolean;
  centred?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export default function AppText({
  variant = 'body',
  tone,
  colour,
  weight,
  tabular,
  centred,
  level,
  maxFontSizeMultiplier = MOST_GROWTH[variant],
  style,
  ...rest
}: AppTextProps) {
  const { colours, tones } = useTheme();
  const scaled = useScaledType(
    [typography[variant], style],
    rest.allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? undefined)
  );
  return (
    <Text
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...rest}
      style={[
        styles[variant],
        { color: colour ?? (tone ? tones[tone].text : colours.text) },
        weight && font(weight),
        tabular && styles.tabular,
        centred && styles.centred,
        style,
        scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
