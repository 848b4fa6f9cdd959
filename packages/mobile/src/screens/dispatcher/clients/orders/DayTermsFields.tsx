// The window and load of a standing order, or of one of its weekdays.
import {
  formatClockSpan,
  formatWeekday,
  hasTwelveHourClock,
  t,
  unitNames,
} from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { FieldRow, NumberField, TimeField } from '../../../../components/forms';
import { endsAtEarlierTime } from '../../../../helpers/taskWindow';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useWide } from '../../../../hooks/useWide';
import type { OrderControl } from './orderForm';

interface DayTermsFieldsProps {
  control: OrderControl;
  /** From 1 for Monday. */
  weekday?: number;
}

export default function DayTermsFields({
  control,
  weekday,
}: DayTermsFieldsProps) {
  const { loadUnit } = useOrganisation();
  const wide = useWide();
  const name = weekday ? (`days.${weekday - 1}` as const) : 'usual';
  const { windowStart, windowEnd, secondWindowStart, secondWindowEnd } =
    useWatch({ control, name });
  const day = weekday && formatWeekday(weekday);
  const second = formatClockSpan(secondWindowStart, secondWindowEnd);
  const isOvernight = endsAtEarlierTime({ windowStart, windowEnd });
  return (
    <FieldRow leastWidth={wide || !weekday || hasTwelveHourClock() ? 140 : 96}>
      <TimeField
        clearable
        control={control}
        name={`${name}.windowStart`}
        label={day ? t('{weekday} from', { weekday: day }) : t('Window from')}
        hint={second ? t('Or {window}', { window: second }) : undefined}
      />
      <TimeField
        clearable
        control={control}
        name={`${name}.windowEnd`}
        label={day ? t('{weekday} until', { weekday: day }) : t('Window until')}
        hint={isOvernight ? t('On the next day') : undefined}
      />
      <NumberField
        control={control}
        name={`${name}.load`}
        label={day ? t('{weekday} load', { weekday: day }) : t('Load')}
        unit={wide ? unitNames(loadUnit).many : undefined}
      />
    </FieldRow>
  );
}
