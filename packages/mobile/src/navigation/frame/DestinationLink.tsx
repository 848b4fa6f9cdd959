// One place to go, in the rail or the bottom tabs.
import type { Words } from '@vanward/shared';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  AppIcon,
  AppText,
  PressArea,
  type IconShape,
} from '../../components/ui';
import type { Extra } from '../../hooks/useInUse';
import { radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface Destination {
  screen: string;
  label: Words;
  icon: IconShape;
  extra?: Extra;
}

interface DestinationLinkProps {
  label: string;
  icon: IconShape;
  /** Left out for a button that only looks like a tab. */
  current?: boolean;
  /** The room that it has, which limits how far its label grows. */
  width: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Holds the longest label at the usual text size. */
const LABEL_WIDTH = 60;

export default function DestinationLink({
  label,
  icon,
  current,
  width,
  onPress,
  style,
}: DestinationLinkProps) {
  const { colours } = useTheme();
  const tone = current ? 'info' : 'neutral';
  return (
    <PressArea
      role={current === undefined ? 'button' : 'tab'}
      aria-selected={current}
      onPress={onPress}
      style={[styles.link, style]}
    >
      <View
        style={[styles.icon, current && { backgroundColor: colours.selected }]}
      >
        <AppIcon icon={icon} size={21} tone={tone} />
      </View>
      <AppText
        variant="caption"
        weight={500}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={Math.max(1, width / LABEL_WIDTH)}
      >
        {label}
      </AppText>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: 1,
    borderRadius: radius.control,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 52,
    height: 30,
    borderRadius: radius.round,
  },
});
