// A form's fields for a day and for a time of day, in the device's own pickers.
import {
  clockTimeSchema,
  dateSchema,
  formatClockTime,
  formatDate,
  t,
} from '@vanward/shared';
import type { FieldValues } from 'react-hook-form';
import { useDevice } from '../../device/DeviceProvider';
import type { TimePickerProps } from '../../device/types';
import FieldFrame from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface PickerFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<TimePickerProps, 'clearable' | 'disabled'> {}

/** The schemas' own messages name the API's formats, which nobody has to type. */
const PICKERS = {
  DatePicker: {
    schema: dateSchema,
    advice: () =>
      t('Enter a day such as {date}', {
        date: formatDate('2000-03-14', 'short'),
      }),
  },
  TimePicker: {
    schema: clockTimeSchema,
    advice: () =>
      t('Enter a time such as {time}', { time: formatClockTime('09:30') }),
  },
};

const fieldWith = (view: keyof typeof PICKERS) =>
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
    const { schema, advice } = PICKERS[view];
    const unread = invalid && !schema.nullable().safeParse(value).success;
    return (
      <FieldFrame {...frame} error={unread ? advice() : frame.error}>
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
