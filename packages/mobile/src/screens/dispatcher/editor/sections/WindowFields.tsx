// The earliest and latest arrival, which may lie either side of midnight.
import { t } from '@vanward/shared';
import { useController, useWatch } from 'react-hook-form';
import { FieldRow, TimeField } from '../../../../components/forms';
import { CheckRow } from '../../../../components/ui';
import { endsAtEarlierTime } from '../../../../helpers/taskWindow';
import { fieldLabels, type Half, type TaskControl } from '../form/taskForm';
import { otherDayHint } from '../form/valueWords';
import { midnightsIn } from '../form/windowValues';

interface WindowFieldsProps {
  control: TaskControl;
  /** Which end of a job with two. */
  half?: Half;
}

const halfLabels = () => ({
  pickup: { windowStart: t('Pickup from'), windowEnd: t('Pickup until') },
  drop: { windowStart: t('Drop from'), windowEnd: t('Drop until') },
});

export default function WindowFields({ control, half }: WindowFieldsProps) {
  const labels = half ? halfLabels()[half] : fieldLabels();
  const prefix = half === 'pickup' ? 'pickup.' : '';
  const [date, windowStart, windowEnd] = useWatch({
    control,
    name: ['date', `${prefix}windowStart`, `${prefix}windowEnd`],
  });
  const { value: windowDays, onChange } = useController({
    control,
    name: `${prefix}windowDays`,
    rules: { deps: [`${prefix}windowEnd`] },
  }).field;
  const values = { windowStart, windowEnd, windowDays };
  const midnights = midnightsIn(values);
  const timeField = (name: 'windowStart' | 'windowEnd', day: number) => (
    <TimeField
      clearable
      control={control}
      name={`${prefix}${name}`}
      label={labels[name]}
      hint={values[name] ? otherDayHint(date, day) : undefined}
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
          label={t('The window ends after midnight')}
          value={midnights > 0}
          onChange={on => onChange({ ...windowDays, toEnd: Number(on) })}
        />
      )}
    </>
  );
}
