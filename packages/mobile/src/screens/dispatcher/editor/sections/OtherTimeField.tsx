// An end of the second window, or the ready time, with its day if that is not the task's.
import { useWatch } from 'react-hook-form';
import { TimeField } from '../../../../components/forms';
import { dayOfTime, type OtherTime } from '../form/otherTimes';
import {
  fieldLabels,
  type TaskControl,
  type TaskValues,
} from '../form/taskForm';
import { otherDayHint } from '../form/valueWords';

interface OtherTimeFieldProps {
  control: TaskControl;
  name: OtherTime;
  hint?: string;
}

export default function OtherTimeField({
  control,
  name,
  hint,
}: OtherTimeFieldProps) {
  const dayHint = useWatch({
    control,
    compute: (values: TaskValues) =>
      (values[name] && otherDayHint(values.date, dayOfTime(values, name))) ??
      '',
  });
  return (
    <TimeField
      clearable
      control={control}
      name={name}
      label={fieldLabels()[name]}
      hint={dayHint || hint}
    />
  );
}
