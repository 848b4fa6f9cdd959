// Edits the days that a driver has off, or works other hours, every week.
import { formatWeekday, t, WEEKDAYS, weekdaysInOrder } from '@vanward/shared';
import { z } from 'zod';
import { SaveSheet, useZodForm } from '../../../../components/forms';
import { describeHours } from '../profile/profileWords';
import { useMemberUpdate, type DriverSheetProps } from '../useMemberUpdate';
import { dayHoursSchema, dayHoursValues } from './dayHours';
import DayHoursFields from './DayHoursFields';

const schema = z.record(z.string(), dayHoursSchema);

/** A form would take a bare number for a place in a list. */
const fieldOf = (weekday: string) => `day${weekday}`;

export default function WeekdaysSheet({ driver, onClose }: DriverSheetProps) {
  const update = useMemberUpdate(driver);
  const saving = useZodForm(
    schema,
    Object.fromEntries(
      WEEKDAYS.map(day => [
        fieldOf(day),
        dayHoursValues(driver.weekdays[day], driver.workHours),
      ])
    ),
    (_values, changes) => {
      const weekdays = { ...driver.weekdays };
      for (const day of WEEKDAYS)
        if (fieldOf(day) in changes) weekdays[day] = changes[fieldOf(day)];
      return update({ weekdays }).then(onClose);
    }
  );
  return (
    <SaveSheet
      title={t('Ordinary week')}
      subtitle={`${driver.name} · ${describeHours(driver)}`}
      saving={saving}
      onClose={onClose}
    >
      {weekdaysInOrder().map(day => (
        <DayHoursFields
          key={day}
          control={saving.control}
          name={fieldOf(day)}
          label={formatWeekday(day, 'longWeekday')}
        />
      ))}
    </SaveSheet>
  );
}
