// A form's field for a time of day, in the device's own picker.
import type { FieldValues } from 'react-hook-form';
import { useDevice } from '../../device/DeviceProvider';
import type { TimePickerProps } from '../../device/types';
import FieldFrame from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface TimeFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<TimePickerProps, 'clearable' | 'disabled'> {}

export default function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...picker
}: TimeFieldProps<Values, Output>) {
  const { TimePicker } = useDevice();
  const { value, onChange, invalid, frame } = useField({
    control,
    name,
    label,
    hint,
  });
  return (
    <FieldFrame {...frame}>
      <TimePicker
        accessibilityLabel={label}
        value={value ?? null}
        invalid={invalid}
        onChange={onChange}
        {...picker}
      />
    </FieldFrame>
  );
}
