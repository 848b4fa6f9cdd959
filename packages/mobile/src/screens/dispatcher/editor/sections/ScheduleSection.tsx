// When the task is done, and by whom.
import {
  dateSchema,
  formatDate,
  isActive,
  isOpen,
  type Task,
} from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FieldRow,
  NumberField,
  SelectField,
  SwitchField,
} from '../../../../components/forms';
import { driverOptions } from '../../../../components/tasks/driverOptions';
import { zoneCity } from '../../../../helpers/words/zoneCity';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import FormSection from './FormSection';
import { FIELD_LABELS, type TaskControl } from '../form/taskForm';
import WindowFields from './WindowFields';

interface ScheduleSectionProps {
  control: TaskControl;
  saved: Task | null;
}

function driverHint({ state }: Task) {
  if (isActive(state))
    return 'The task is under way. With another driver or date, it must be started again.';
  return isOpen(state)
    ? undefined
    : 'A task that is closed keeps its driver and date.';
}

export default function ScheduleSection({
  control,
  saved,
}: ScheduleSectionProps) {
  const { timezone } = useOrganisation();
  const drivers = useAppSelector(selectDrivers);
  const [date, driverId] = useWatch({ control, name: ['date', 'driverId'] });
  const dayName = dateSchema.safeParse(date).success
    ? formatDate(date, 'cccc d LLLL')
    : undefined;
  const closed = !!saved && !isOpen(saved.state);
  return (
    <FormSection title="Schedule" aside={`${zoneCity(timezone)} time`}>
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label={FIELD_LABELS.date}
          hint={dayName}
          disabled={closed}
        />
        <NumberField
          control={control}
          name="durationMin"
          label={FIELD_LABELS.durationMin}
          hint="Time spent at the stop."
          unit="min"
        />
      </FieldRow>
      <WindowFields control={control} />
      <SelectField
        control={control}
        name="driverId"
        label={FIELD_LABELS.driverId}
        options={driverOptions(drivers)}
        placeholder="A former driver"
        disabled={closed}
        hint={saved ? driverHint(saved) : undefined}
      />
      {!!driverId && !closed && (
        <SwitchField
          control={control}
          name="locked"
          label={FIELD_LABELS.locked}
          hint="Plan day will not give it to anyone else."
        />
      )}
    </FormSection>
  );
}
