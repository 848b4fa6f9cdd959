// A setting that is on or off. The whole row is the switch.
import { useEffect, useState } from 'react';
import {
  Animated,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, shadows } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import type { IconShape } from '../content/AppIcon';
import ListRow from '../lists/ListRow';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  detail?: string;
  titleGrowth?: number;
  icon?: IconShape;
  disabled?: boolean;
  /** Drops the side padding, to line up with a form's fields. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TRAVEL = 18;

export default function SwitchRow({
  label,
  value,
  onChange,
  ...rest
}: SwitchRowProps) {
  const { colours } = useTheme();
  const toValue = value ? TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const slide = Animated.timing(translateX, {
      toValue,
      duration: 140,
      useNativeDriver,
    });
    slide.start();
    return () => slide.stop();
  }, [translateX, toValue]);

  return (
    <ListRow
      {...rest}
      role="switch"
      aria-checked={value}
      title={label}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            { backgroundColor: value ? colours.primary : colours.outline },
          ]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: colours.onPrimary,
                transform: [{ translateX }],
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 28 + TRAVEL, padding: 2, borderRadius: radius.round },
  thumb: {
    ...shadows.floating,
    width: 24,
    height: 24,
    borderRadius: radius.round,
  },
});
