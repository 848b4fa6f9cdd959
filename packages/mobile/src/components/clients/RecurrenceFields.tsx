// The fields that say when a standing order repeats, and the first days that this gives.
import {
  closedDaysApi,
  MAX_WEEKS_APART,
  NEVER_CLOSED,
  nextTaskDays,
  t,
  type Period,
} from '@vanward/shared';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useWatch, type Control } from 'react-hook-form';
import { formatDay } from '../../helpers/words/formatDay';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useToday } from '../../hooks/useNow';
import { DateField, FieldRow, NumberField, SelectField } from '../forms';
import { Banner } from '../ui';
import {
  recurrenceValuesSchema,
  type RecurrenceValues,
} from './recurrenceValues';
import WeekdaysField from './WeekdaysField';

interface RecurrenceFieldsProps<Values extends RecurrenceValues, Output> {
  control: Control<Values, unknown, Output>;
  pauses?: Period[];
}

const kindOptions = () => [
  { value: 'weeks', label: t('By the week') },
  { value: 'month_week', label: t('Monthly, on a weekday') },
  { value: 'month_day', label: t('Monthly, on a date') },
];
const intervalOptions = () =>
  Array.from({ length: MAX_WEEKS_APART }, (_, index) => ({
    value: index + 1,
    label: t('{count, plural, one {Every week} other {Every # weeks}}', {
      count: index + 1,
    }),
  }));
const weekOptions = () =>
  [
    t('The first', { context: 'weekday of a month' }),
    t('The second', { context: 'weekday of a month' }),
    t('The third', { context: 'weekday of a month' }),
    t('The fourth', { context: 'weekday of a month' }),
    t('The last', { context: 'weekday of a month' }),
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
          label={t('Repeats')}
          options={kindOptions()}
        />
        {kind === 'weeks' && (
          <SelectField
            control={control}
            name="rhythm.every"
            label={t('How often')}
            options={intervalOptions()}
          />
        )}
        {kind === 'month_week' && (
          <SelectField
            control={control}
            name="rhythm.week"
            label={t('Which in the month')}
            options={weekOptions()}
          />
        )}
        {kind === 'month_day' && (
          <NumberField
            control={control}
            name="rhythm.day"
            label={t('Day of the month')}
            hint={t('31 is always the last day.')}
          />
        )}
      </FieldRow>
      {kind !== 'month_day' && (
        <WeekdaysField
          control={control}
          name="weekdays"
          label={t('Weekdays')}
        />
      )}
      <FieldRow>
        <DateField control={control} name="from" label={t('First day')} />
        <DateField
          clearable
          control={control}
          name="until"
          label={t('Last day')}
          hint={t('Empty for no end.')}
        />
      </FieldRow>
      {days.length > 0 && (
        <Banner
          tone="neutral"
          icon={CalendarCheck}
          message={t('Next: {dates}', {
            dates: days.map(day => formatDay(day, today)).join(' · '),
          })}
        />
      )}
    </>
  );
}
