// The time at a stop. Left empty, it shows the one that the task will get.
import { t } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { NumberField } from '../../../../components/forms';
import {
  describeDurationSource,
  useUsualDuration,
} from '../../../../components/learning/useUsualDuration';
import { fieldLabels, type Half, type TaskControl } from '../form/taskForm';

interface DurationFieldProps {
  control: TaskControl;
  half?: Half;
}

const halfLabels = () => ({
  pickup: t('Time at the pickup'),
  drop: t('Time at the drop'),
});

export default function DurationField({ control, half }: DurationFieldProps) {
  const prefix = half === 'pickup' ? 'pickup.' : '';
  const name = `${prefix}durationMin` as const;
  const [typed, type, clientId] = useWatch({
    control,
    name: [name, 'type', `${prefix}clientId`],
  });
  const usual = useUsualDuration({ type: prefix ? 'pickup' : type, clientId });
  return (
    <NumberField
      control={control}
      name={name}
      label={half ? halfLabels()[half] : fieldLabels().durationMin}
      placeholder={usual?.durationMin.toString()}
      hint={
        usual && typed === null
          ? describeDurationSource(usual)
          : t('Time spent at the stop')
      }
      unit={t('min')}
    />
  );
}
