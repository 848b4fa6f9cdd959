// Gives several tasks one date, window, duration or priority.
import { dateSchema, driverOn, isOpen, t } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { endsAtEarlierTime } from '../../../helpers/taskWindow';
import { useOrganisation } from '../../../hooks/useMembership';
import { useAppSelector } from '../../../store/hooks';
import { selectDrivers } from '../../../store/live/liveSelectors';
import {
  DateField,
  FieldRow,
  NumberField,
  SaveSheet,
  SelectField,
  SwitchField,
  TimeField,
  useZodForm,
} from '../../forms';
import { Banner } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { firstTitle, forTasks } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';
import { changeTogether, togetherSchema, UNCHANGED } from './changeTogether';

const keepOption = () => ({
  value: null,
  label: t('Keep', { context: 'leave unchanged' }),
});
const windowOptions = () => [
  keepOption(),
  { value: 'set', label: t('New window') },
  { value: 'none', label: t('Any time') },
];
const priorityOptions = () => [
  keepOption(),
  { value: 'normal', label: t('Normal') },
  { value: 'urgent', label: t('Urgent') },
];
const keptIfEmpty = () => t('Leave empty to keep.');

export default function EditTogetherSheet({ tasks, onClose }: TaskSheetProps) {
  const { timezone } = useOrganisation();
  const { boardNow, change } = useBoardChanges();
  const { control, ...saving } = useZodForm(
    togetherSchema,
    UNCHANGED,
    async values => {
      // Drivers carry on while the sheet is open.
      const held = boardNow().tasks;
      const latest = tasks
        .map(task => held[task.id] ?? task)
        .filter(task => isOpen(task.state));
      const message = t(
        '{count, plural, =1 {Changed “{task}”} other {Changed # tasks}}',
        { count: latest.length, task: firstTitle(latest) }
      );
      if (await change(changeTogether(latest, values, timezone), message))
        onClose();
    }
  );
  const values = useWatch({ control });
  const date = dateSchema.safeParse(values.date).data;
  const off = useAppSelector(selectDrivers)
    .filter(driver => date && driverOn(driver, date).off)
    .filter(driver => tasks.some(task => task.driverId === driver.id));

  return (
    <SaveSheet
      title={t('Edit together')}
      subtitle={forTasks(tasks)}
      saving={saving}
      onClose={onClose}
    >
      <FieldRow>
        <DateField
          clearable
          control={control}
          name="date"
          label={t('Date')}
          hint={keptIfEmpty()}
        />
        <NumberField
          control={control}
          name="durationMin"
          label={t('Duration')}
          unit={t('min')}
          hint={keptIfEmpty()}
        />
      </FieldRow>
      {off[0] && (
        <Banner
          tone="progress"
          message={t(
            '{count, plural, =1 {{driver} is off that day} other {# of their drivers are off that day}}',
            { count: off.length, driver: off[0].name }
          )}
        />
      )}
      <SelectField
        pills
        control={control}
        name="window"
        label={t('Window', { context: 'time' })}
        options={windowOptions()}
      />
      {values.window === 'set' && (
        <FieldRow>
          <TimeField
            clearable
            control={control}
            name="windowStart"
            label={t('Window from')}
          />
          <TimeField
            clearable
            control={control}
            name="windowEnd"
            label={t('Window until')}
          />
        </FieldRow>
      )}
      {values.window === 'set' && endsAtEarlierTime(values) && (
        <SwitchField
          control={control}
          name="overnight"
          label={t('The window ends after midnight')}
        />
      )}
      <SelectField
        pills
        control={control}
        name="priority"
        label={t('Priority')}
        options={priorityOptions()}
      />
    </SaveSheet>
  );
}
