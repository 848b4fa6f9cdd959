// The earliest and latest arrival, which may lie either side of midnight.
import { addDays, dateSchema, formatDate } from '@vanward/shared';
import { useController, useWatch } from 'react-hook-form';
import { FieldRow, TimeField } from '../../../../components/forms';
import { CheckRow } from '../../../../components/ui';
import type { TaskControl } from '../form/taskForm';

interface WindowFieldsProps {
  control: TaskControl;
}

export default function WindowFields({ control }: WindowFieldsProps) {
  const [date, { start, end, startDay, endDay }] = useWatch({
    control,
    name: ['date', 'window'],
  });
  const { onChange } = useController({
    control,
    name: 'window.endDay',
    rules: { deps: ['window.end'] },
  }).field;
  const overnight = endDay > startDay;
  const hintFor = (time: string | null, day: number) =>
    time && day && dateSchema.safeParse(date).success
      ? `On ${formatDate(addDays(date, day))}`
      : undefined;
  return (
    <>
      <FieldRow>
        <TimeField
          clearable
          control={control}
          name="window.start"
          label="Window from"
          hint={hintFor(start, startDay)}
        />
        <TimeField
          clearable
          control={control}
          name="window.end"
          label="Window until"
          hint={hintFor(end, endDay)}
        />
      </FieldRow>
      {!!end && (overnight || end < (start ?? '')) && (
        <CheckRow
          flush
          label="The window ends after midnight"
          value={overnight}
          onChange={on => onChange(startDay + Number(on))}
        />
      )}
    </>
  );
}
