// Anything that can be pressed, with feedback for finger, mouse and keyboard.
import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../../../theme/useTheme';

export interface PressAreaProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  ref?: Ref<View>;
  /** The background, which darkens under the mouse. */
  fill?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// The browser presses only buttons on Space, but people expect it of every control.
function handleSpace(event: KeyboardEvent) {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  (event.target as HTMLElement).click();
}

export default function PressArea({
  role = 'button',
  fill,
  style,
  ...rest
}: PressAreaProps) {
  const { colours } = useTheme();
  const hover = fill ? styles.darkened : { backgroundColor: colours.hover };
  return (
    <Pressable
      role={role}
      onKeyDown={role === 'button' ? undefined : handleSpace}
      {...rest}
      style={({ pressed, hovered }) => [
        { backgroundColor: fill },
        hovered && hover,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  darkened: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.65 },
});
