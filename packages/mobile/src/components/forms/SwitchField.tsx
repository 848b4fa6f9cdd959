// A form's field that is on or off.
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from '../ui';
import FieldFrame from './FieldFrame';
import { useField, type FieldProps } from './useField';

export default function SwitchField<Values extends FieldValues, Output>(
  field: FieldProps<Values, Output>
) {
  const { value, onChange, frame } = useField(field);
  return (
    <FieldFrame error={frame.error}>
      <SwitchRow
        flush
        label={field.label}
        detail={field.hint}
        value={Boolean(value)}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
