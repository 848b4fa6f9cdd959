// A form's fields for one day: as usual, other hours, or off.
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import {
  FieldRow,
  SelectField,
  TimeField,
  type FieldProps,
} from '../../../../components/forms';

const OPTIONS = [
  { value: 'usual', label: 'As usual' },
  { value: 'hours', label: 'Other hours' },
  { value: 'off', label: 'Day off' },
];

export default function DayHoursFields<Values extends FieldValues, Output>({
  name,
  ...field
}: FieldProps<Values, Output>) {
  const { control } = field;
  const { kind, workHours } = useWatch({ control, name });
  const part = (path: string) => `${name}.${path}` as Path<Values>;
  return (
    <>
      <SelectField pills {...field} name={part('kind')} options={OPTIONS} />
      {kind === 'hours' && (
        <FieldRow>
          <TimeField
            control={control}
            name={part('workHours.start')}
            label="From"
          />
          <TimeField
            control={control}
            name={part('workHours.end')}
            label="Until"
            hint={
              workHours.end <= workHours.start ? 'On the next day' : undefined
            }
          />
        </FieldRow>
      )}
    </>
  );
}
