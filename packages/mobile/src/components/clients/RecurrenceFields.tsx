// The fields that say when a standing order repeats, and the first days that this gives.
import {
  closedDaysApi,
  NEVER_CLOSED,
  nextTaskDays,
  type Period,
} from '@vanward/shared';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useWatch, type Control } from 'react-hook-form';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useToday } from '../../hooks/useNow';
import { DateField, FieldRow, NumberField, SelectField } from '../forms';
import { Banner } from '../ui';
import { formatDay } from './orderWords';
import {
  recurrenceValuesSchema,
  type RecurrenceValues,
} from './recurrenceValues';
import WeekdaysField from './WeekdaysField';

interface RecurrenceFieldsProps<Values extends RecurrenceValues, Output> {
  control: Control<Values, unknown, Output>;
  pauses?: Period[];
}

const KINDS = [
  { value: 'weeks', label: 'By the week' },
  { value: 'month_week', label: 'Monthly, on a weekday' },
  { value: 'month_day', label: 'Monthly, on a date' },
];
const WEEKS = [
  'The first',
  'The second',
  'The third',
  'The fourth',
  'The last',
].map((label, index) => ({ value: index + 1, label }));
const DAYS_SHOWN = 4;

export default function RecurrenceFields<
  Values extends RecurrenceValues,
  Output,
>({ pauses = [], ...form }: RecurrenceFieldsProps<Values, Output>) {
  const control = form.control as unknown as Control<RecurrenceValues>;
  const today = useToday();
  const closed = useApiQuery(closedDaysApi.get, {}).data ?? NEVER_CLOSED;
  const values = useWatch({ control });
  const kind = values.rhythm?.kind;
  const { data: recurrence } = recurrenceValuesSchema.safeParse(values);
  const days = recurrence
    ? nextTaskDays({ ...recurrence, pauses }, closed, today, DAYS_SHOWN)
    : [];

  return (
    <>
      <FieldRow leastWidth={190}>
        <SelectField
          control={control}
          name="rhythm.kind"
          label="Repeats"
          options={KINDS}
        />
        {kind === 'weeks' && (
          <NumberField
            control={control}
            name="rhythm.every"
            label="Every"
            unit={values.rhythm?.every === 1 ? 'week' : 'weeks'}
          />
        )}
        {kind === 'month_week' && (
          <SelectField
            control={control}
            name="rhythm.week"
            label="Which in the month"
            options={WEEKS}
          />
        )}
        {kind === 'month_day' && (
          <NumberField
            control={control}
            name="rhythm.day"
            label="Day of the month"
            hint="31 is always the last day."
          />
        )}
      </FieldRow>
      {kind !== 'month_day' && (
        <WeekdaysField control={control} name="weekdays" label="Weekdays" />
      )}
      <FieldRow>
        <DateField control={control} name="from" label="First day" />
        <DateField
          clearable
          control={control}
          name="until"
          label="Last day"
          hint="Empty for no end."
        />
      </FieldRow>
      {days.length > 0 && (
        <Banner
          tone="neutral"
          icon={CalendarCheck}
          message={`Next: ${days.map(day => formatDay(day, today)).join(', ')}`}
        />
      )}
    </>
  );
}
