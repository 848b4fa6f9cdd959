// The box of a form field, for inputs that a platform draws itself.
import { CONTROL_HEIGHT, radius } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export function useFieldBox({
  invalid,
  disabled,
}: {
  invalid?: boolean;
  disabled?: boolean;
}) {
  const { colours, tones } = useTheme();
  return {
    minHeight: CONTROL_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: invalid ? tones.trouble.text : colours.outline,
    backgroundColor: disabled ? colours.inset : colours.field,
  };
}
