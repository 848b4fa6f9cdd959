// A form's fields for one day: as usual, other hours, or off.
import { isOvernight, t } from '@vanward/shared';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import {
  FieldRow,
  SelectField,
  TimeField,
  type FieldProps,
} from '../../../../components/forms';

const kindOptions = () => [
  { value: 'usual', label: t('As usual') },
  { value: 'hours', label: t('Other hours') },
  { value: 'off', label: t('Day off') },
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
      <SelectField
        pills
        {...field}
        name={part('kind')}
        options={kindOptions()}
      />
      {kind === 'hours' && (
        <FieldRow>
          <TimeField
            control={control}
            name={part('workHours.start')}
            label={t('From', { context: 'time' })}
          />
          <TimeField
            control={control}
            name={part('workHours.end')}
            label={t('Until')}
            hint={isOvernight(workHours) ? t('On the next day') : undefined}
          />
        </FieldRow>
      )}
    </>
  );
}
