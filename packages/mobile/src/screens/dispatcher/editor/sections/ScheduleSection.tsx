// When the task is done, and by whom.
import {
  dateSchema,
  describeLimit,
  formatDate,
  isActive,
  isOpen,
  t,
  type Task,
} from '@vanward/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FieldRow,
  FormSection,
  SelectField,
  SwitchField,
} from '../../../../components/forms';
import { driverLimit } from '../../../../components/tasks/driverLimit';
import { driverOptions } from '../../../../components/tasks/driverOptions';
import { Banner } from '../../../../components/ui';
import { zoneCity } from '../../../../helpers/words/zoneCity';
import { useInUse } from '../../../../hooks/useInUse';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import DurationField from './DurationField';
import { fieldLabels, type TaskControl } from '../form/taskForm';
import SecondWindowFields from './SecondWindowFields';
import WindowFields from './WindowFields';

interface ScheduleSectionProps {
  control: TaskControl;
  saved: Task | null;
  /** Below the windows. */
  children?: ReactNode;
}

function driverHint({ state }: Task) {
  if (isActive(state))
    return t(
      'The task is under way. With another driver or date, it must be started again.'
    );
  return isOpen(state)
    ? undefined
    : t('A task that is closed keeps its driver and date.');
}

export default function ScheduleSection({
  control,
  saved,
  children,
}: ScheduleSectionProps) {
  const organisation = useOrganisation();
  const drivers = useAppSelector(selectDrivers);
  const lockable = useInUse('fleet') || saved?.locked;
  const [date, driverId, skills, paired] = useWatch({
    control,
    name: ['date', 'driverId', 'skills', 'pickup.wanted'],
  });
  const dayName = dateSchema.safeParse(date).success
    ? formatDate(date, 'full')
    : undefined;
  const closed = !!saved && !isOpen(saved.state);
  const driver = drivers.find(({ id }) => id === driverId);
  const limit =
    driver && !!dayName && !closed && driverLimit(driver, date, skills);
  return (
    <FormSection
      title={t('Schedule')}
      aside={t('{city} time', { city: zoneCity(organisation.timezone) })}
    >
      <FieldRow>
        <DateField
          control={control}
          name="date"
          label={fieldLabels().date}
          hint={dayName}
          disabled={closed}
        />
        <DurationField control={control} half={paired ? 'drop' : undefined} />
      </FieldRow>
      {paired && <WindowFields control={control} half="pickup" />}
      <WindowFields control={control} half={paired ? 'drop' : undefined} />
      <SecondWindowFields control={control} />
      {children}
      <SelectField
        control={control}
        name="driverId"
        label={fieldLabels().driverId}
        options={driverOptions(drivers)}
        placeholder={t('A former driver')}
        disabled={closed}
        hint={saved ? driverHint(saved) : undefined}
      />
      {limit && (
        <Banner tone="progress" message={describeLimit(limit, organisation)} />
      )}
      {lockable && !!driverId && !closed && (
        <SwitchField
          control={control}
          name="locked"
          label={fieldLabels().locked}
          hint={t('Plan day will not give it to anyone else.')}
        />
      )}
    </FormSection>
  );
}
