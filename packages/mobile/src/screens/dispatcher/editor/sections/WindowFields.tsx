// The earliest and latest arrival, which may lie either side of midnight.
import { addDays, dateSchema, formatDate } from '@vanward/shared';
import { useController, useWatch } from 'react-hook-form';
import { FieldRow, TimeField } from '../../../../components/forms';
import { CheckRow } from '../../../../components/ui';
import { FIELD_LABELS, type TaskControl } from '../form/taskForm';
import { endsAtEarlierTime, midnightsIn } from '../form/windowValues';

interface WindowFieldsProps {
  control: TaskControl;
}

export default function WindowFields({ control }: WindowFieldsProps) {
  const [date, windowStart, windowEnd] = useWatch({
    control,
    name: ['date', 'windowStart', 'windowEnd'],
  });
  const { value: windowDays, onChange } = useController({
    control,
    name: 'windowDays',
    rules: { deps: ['windowEnd'] },
  }).field;
  const values = { windowStart, windowEnd, windowDays };
  const midnights = midnightsIn(values);
  const timeField = (name: 'windowStart' | 'windowEnd', day: number) => (
    <TimeField
      clearable
      control={control}
      name={name}
      label={FIELD_LABELS[name]}
      hint={
        values[name] && day && dateSchema.safeParse(date).success
          ? `On ${formatDate(addDays(date, day))}`
          : undefined
      }
    />
  );
  return (
    <>
      <FieldRow>
        {timeField('windowStart', windowDays.toStart)}
        {timeField('windowEnd', windowDays.toStart + midnights)}
      </FieldRow>
      {!!windowEnd && (midnights > 0 || endsAtEarlierTime(values)) && (
        <CheckRow
          flush
          label="The window ends after midnight"
          value={midnights > 0}
          onChange={on => onChange({ ...windowDays, toEnd: Number(on) })}
        />
      )}
    </>
  );
}
