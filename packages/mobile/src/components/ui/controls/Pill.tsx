// A small rounded choice, inside a full-size target.
import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon, { type IconShape } from '../content/AppIcon';
import AppText from '../content/AppText';
import PressArea from './PressArea';

interface PillProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconShape;
  role?: 'radio' | 'checkbox';
  tabIndex?: 0 | -1;
  /** Takes an even share of its row, so that many short ones fit a phone. */
  even?: boolean;
}

export default function Pill({
  label,
  selected,
  icon,
  even,
  ...rest
}: PillProps) {
  const { colours } = useTheme();
  const ink = selected ? colours.onPrimary : colours.text;
  const backgroundColor = selected ? colours.primary : colours.inset;
  return (
    <PressArea
      role="checkbox"
      aria-checked={selected}
      fill="transparent"
      {...rest}
      style={[styles.target, even && styles.evenTarget]}
    >
      <View style={[styles.pill, even && styles.evenPill, { backgroundColor }]}>
        {icon && <AppIcon icon={icon} size={16} colour={ink} />}
        <AppText
          variant="label"
          colour={ink}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressArea>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: space.s,
    paddingHorizontal: 14,
    borderRadius: radius.round,
  },
  evenTarget: { flexGrow: 1 },
  evenPill: { marginHorizontal: 2, paddingHorizontal: space.xs },
  label: { flexShrink: 1, minWidth: 0 },
});
