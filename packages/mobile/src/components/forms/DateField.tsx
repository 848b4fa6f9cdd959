// A form's field for a day, in the device's own picker.
import type { FieldValues } from 'react-hook-form';
import { useDevice } from '../../device/DeviceProvider';
import type { DatePickerProps } from '../../device/types';
import FieldFrame from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface DateFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<DatePickerProps, 'min' | 'max' | 'clearable' | 'disabled'> {}

export default function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...picker
}: DateFieldProps<Values, Output>) {
  const { DatePicker } = useDevice();
  const { value, onChange, invalid, frame } = useField({
    control,
    name,
    label,
    hint,
  });
  return (
    <FieldFrame {...frame}>
      <DatePicker
        accessibilityLabel={label}
        value={value ?? null}
        invalid={invalid}
        onChange={onChange}
        {...picker}
      />
    </FieldFrame>
  );
}
