// A box that shows the chosen option and opens the others, without a visible label.
import { t } from '@vanward/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, radius, space, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppIcon from '../content/AppIcon';
import AppText from '../content/AppText';
import type { ChoiceProps } from '../controls/choices';
import PressArea from '../controls/PressArea';
import { useAnchor } from '../overlays/useAnchor';
import OptionList from './OptionList';
import PickerSurface from './PickerSurface';

interface SelectBoxProps<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
  /** Filled rather than outlined, as for a filter. */
  quiet?: boolean;
}

export default function SelectBox<Value>({
  placeholder = t('Choose'),
  invalid,
  disabled,
  quiet,
  onChange,
  ...choice
}: SelectBoxProps<Value>) {
  const { colours, tones } = useTheme();
  const { ref, anchor, open, close } = useAnchor();
  const chosen = choice.options.find(option => option.value === choice.value);
  const shown = chosen?.label ?? placeholder;
  const borderColor = invalid ? tones.trouble.text : colours.outline;

  const handleChange = (value: Value) => {
    close();
    onChange(value);
  };
  return (
    <>
      <PressArea
        ref={ref}
        aria-label={`${choice.label}: ${shown}`}
        aria-haspopup="listbox"
        aria-expanded={!!anchor}
        disabled={disabled}
        fill={quiet || disabled ? colours.inset : colours.field}
        onPress={open}
        style={[styles.box, !quiet && [styles.outlined, { borderColor }]]}
      >
        {chosen?.leading ??
          (chosen?.icon && <AppIcon icon={chosen.icon} size={18} />)}
        <AppText
          variant={quiet ? 'row' : 'input'}
          tone={chosen ? undefined : 'neutral'}
          numberOfLines={2}
          style={styles.value}
        >
          {shown}
        </AppText>
        <AppIcon icon={ChevronDown} size={18} />
      </PressArea>
      {anchor && (
        <PickerSurface label={choice.label} anchor={anchor} onClose={close}>
          <OptionList {...choice} onChange={handleChange} />
        </PickerSurface>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    minHeight: TARGET,
    paddingVertical: space.xs,
    paddingLeft: 14,
    paddingRight: space.m,
    borderRadius: radius.control,
  },
  outlined: { minHeight: CONTROL_HEIGHT, borderWidth: 1 },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
