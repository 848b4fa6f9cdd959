// Gives several tasks one date, window, duration or priority.
import { dateSchema, driverOn, isOpen, plural } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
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
import { aboutTasks, forTasks } from '../taskWords';
import { useBoardChanges } from '../useBoardChanges';
import {
  changeTogether,
  endsEarlier,
  togetherSchema,
  UNCHANGED,
} from './changeTogether';

const KEEP = { value: null, label: 'Keep' };
const WINDOWS = [
  KEEP,
  { value: 'set', label: 'New window' },
  { value: 'none', label: 'Any time' },
];
const PRIORITIES = [
  KEEP,
  { value: 'normal', label: 'Normal' },
  { value: 'urgent', label: 'Urgent' },
];
const KEPT_IF_EMPTY = 'Leave empty to keep.';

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
      const message = aboutTasks(latest, {
        one: title => `Changed “${title}”`,
        other: count => `Changed ${count} tasks`,
      });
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
      title="Edit together"
      subtitle={forTasks(tasks)}
      saving={saving}
      onClose={onClose}
    >
      <FieldRow>
        <DateField
          clearable
          control={control}
          name="date"
          label="Date"
          hint={KEPT_IF_EMPTY}
        />
        <NumberField
          control={control}
          name="durationMin"
          label="Duration"
          unit="min"
          hint={KEPT_IF_EMPTY}
        />
      </FieldRow>
      {off[0] && (
        <Banner
          tone="progress"
          message={plural(off.length, {
            one: `${off[0].name} is off that day`,
            other: count => `${count} of their drivers are off that day`,
          })}
        />
      )}
      <SelectField
        pills
        control={control}
        name="window"
        label="Window"
        options={WINDOWS}
      />
      {values.window === 'set' && (
        <FieldRow>
          <TimeField
            clearable
            control={control}
            name="windowStart"
            label="Window from"
          />
          <TimeField
            clearable
            control={control}
            name="windowEnd"
            label="Window until"
          />
        </FieldRow>
      )}
      {values.window === 'set' && endsEarlier(values) && (
        <SwitchField
          control={control}
          name="overnight"
          label="The window ends after midnight"
        />
      )}
      <SelectField
        pills
        control={control}
        name="priority"
        label="Priority"
        options={PRIORITIES}
      />
    </SaveSheet>
  );
}
