// A form's field for a week of opening hours, folded behind a switch.
import {
  formatWeekday,
  t,
  WEEKDAYS,
  weekdaysInOrder,
  type OpeningHours,
} from '@vanward/shared';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  FieldFrame,
  useField,
  type FieldProps,
} from '../../../../components/forms';
import { Button, SwitchRow } from '../../../../components/ui';
import { isEqual } from '../../../../helpers/differences';
import DayHoursRow from './DayHoursRow';

const USUAL_DAY = [{ start: '09:00', end: '17:00' }];
const USUAL_WEEK: OpeningHours = Object.fromEntries(
  WEEKDAYS.slice(0, 5).map(day => [day, USUAL_DAY])
);

export default function OpeningHoursField<Values extends FieldValues, Output>(
  field: FieldProps<Values, Output>
) {
  const { value, onChange, frame } = useField(field);
  const week = value as OpeningHours | null;
  const [putAway, setPutAway] = useState(USUAL_WEEK);
  const openDays = weekdaysInOrder().filter(day => week?.[day]?.length);
  const [first] = openDays;
  const model = (first && week?.[first]) ?? USUAL_DAY;

  const handleSwitch = (on: boolean) => {
    if (week) setPutAway(week);
    onChange(on ? putAway : null);
  };
  return (
    <FieldFrame error={frame.error}>
      <SwitchRow
        flush
        label={field.label}
        detail={field.hint}
        value={!!week}
        onChange={handleSwitch}
      />
      {week &&
        weekdaysInOrder().map(day => (
          <DayHoursRow
            key={day}
            day={day}
            spans={week[day] ?? []}
            model={model}
            onChange={spans => onChange({ ...week, [day]: spans })}
          />
        ))}
      {first && openDays.some(day => !isEqual(week?.[day], model)) && (
        <Button
          variant="plain"
          icon={Copy}
          label={t('Use {weekday}’s hours on all open days', {
            weekday: formatWeekday(first, 'longWeekday'),
          })}
          onPress={() =>
            onChange(Object.fromEntries(openDays.map(day => [day, model])))
          }
        />
      )}
    </FieldFrame>
  );
}
