// A form's field for one choice: a box that opens a list, or pills for a few options.
import type { FieldValues } from 'react-hook-form';
import { PillGroup, SelectBox, type Option } from '../ui';
import FieldFrame from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
  pills?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

export default function SelectField<Values extends FieldValues, Output>({
  options,
  pills,
  placeholder,
  disabled,
  ...field
}: SelectFieldProps<Values, Output>) {
  const { value, onChange, invalid, frame } = useField(field);
  const choice = { label: field.label, options, value, onChange };
  return (
    <FieldFrame {...frame}>
      {pills ? (
        <PillGroup {...choice} />
      ) : (
        <SelectBox
          {...choice}
          placeholder={placeholder}
          invalid={invalid}
          disabled={disabled}
        />
      )}
    </FieldFrame>
  );
}
