// A form's field that is on or off.
import type { FieldValues } from 'react-hook-form';
import { Checkbox, SwitchRow } from '../ui';
import FieldFrame from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface SwitchFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  /** Drawn as a box to tick. */
  checkbox?: boolean;
  disabled?: boolean;
}

export default function SwitchField<Values extends FieldValues, Output>({
  checkbox,
  disabled,
  ...field
}: SwitchFieldProps<Values, Output>) {
  const { value, onChange, frame } = useField(field);
  const toggle = {
    label: field.label,
    value: Boolean(value),
    onChange,
    disabled,
  };
  return (
    <FieldFrame error={frame.error} hint={checkbox ? field.hint : undefined}>
      {checkbox ? (
        <Checkbox {...toggle} />
      ) : (
        <SwitchRow flush detail={field.hint} {...toggle} />
      )}
    </FieldFrame>
  );
}
