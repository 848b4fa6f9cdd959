// A form's fields for a day and for a time of day, in the device's own pickers.
import type { FieldValues } from 'react-hook-form';
import { useDevice } from '../../device/DeviceProvider';
import type { DatePickerProps } from '../../device/types';
import FieldFrame from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface PickerFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<DatePickerProps, 'min' | 'max' | 'clearable' | 'disabled'> {}

const fieldWith = (view: 'DatePicker' | 'TimePicker') =>
  function PickerField<Values extends FieldValues, Output>({
    control,
    name,
    label,
    hint,
    ...picker
  }: PickerFieldProps<Values, Output>) {
    const { [view]: Picker } = useDevice();
    const { ref, value, onChange, invalid, frame } = useField({
      control,
      name,
      label,
      hint,
    });
    return (
      <FieldFrame {...frame}>
        <Picker
          inputRef={ref}
          accessibilityLabel={label}
          value={value ?? null}
          invalid={invalid}
          onChange={onChange}
          {...picker}
        />
      </FieldFrame>
    );
  };

export const DateField = fieldWith('DatePicker');
export const TimeField = fieldWith('TimePicker');
