// A box to tick, with or without its label showing.
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { StyleSheet, View } from 'react-native';
import { radius, space, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon from '../content/AppIcon';
import AppText from '../content/AppText';
import PressArea from './PressArea';

interface CheckboxProps {
  label: string;
  value: boolean | 'mixed';
  onChange: (value: boolean) => void;
  hideLabel?: boolean;
  disabled?: boolean;
}

export default function Checkbox({
  label,
  value,
  onChange,
  hideLabel,
  disabled,
}: CheckboxProps) {
  const { colours } = useTheme();
  const look = value
    ? { backgroundColor: colours.primary, borderColor: colours.primary }
    : { backgroundColor: colours.field, borderColor: colours.outline };
  return (
    <PressArea
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      fill="transparent"
      onPress={() => onChange(value !== true)}
      style={[
        styles.target,
        hideLabel && styles.alone,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.box, look]}>
        {value && (
          <AppIcon
            icon={value === 'mixed' ? Minus : Check}
            size={16}
            colour={colours.onPrimary}
          />
        )}
      </View>
      {!hideLabel && (
        <AppText variant="row" style={styles.label}>
          {label}
        </AppText>
      )}
    </PressArea>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET,
    borderRadius: radius.small,
  },
  alone: { width: TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.45 },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: 6,
  },
  label: { flexShrink: 1 },
});
