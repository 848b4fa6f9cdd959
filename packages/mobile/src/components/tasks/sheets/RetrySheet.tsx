// Tries a task again, or sends its rest, as a new one on a chosen day and with a chosen driver.
import {
  addDays,
  amountStillDue,
  dateSchema,
  describeFailReason,
  describeItem,
  driverOn,
  formatDate,
  formatMoney,
  formatWindow,
  onDate,
  presenceOf,
  t,
  taskFieldsSchema,
  windowsToCome,
  type Moment,
  type Task,
} from '@vanward/shared';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { useOrganisation } from '../../../hooks/useMembership';
import { useNow, useToday } from '../../../hooks/useNow';
import { retryTask } from '../../../store/board/taskThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectDrivers,
  selectPositionsByMember,
} from '../../../store/live/liveSelectors';
import { DateField, SelectField, useZodForm } from '../../forms';
import { AppText, Banner, FormSheet, useToast } from '../../ui';
import { nextTryWords } from '../nextTryWords';
import { useTaskActions, type TaskSheetProps } from '../taskActions';
import { useDriverChoices } from '../useDriverChoices';

const retrySchema = taskFieldsSchema.pick({ date: true, driverId: true });

function describeWindow(task: Task, date: string, { nowMs, timezone }: Moment) {
  const booked = formatWindow(task, timezone);
  const kept = formatWindow(
    windowsToCome(onDate(task, date, timezone), nowMs),
    timezone
  );
  if (kept) return t('It keeps its window: {window}', { window: kept });
  return (
    booked &&
    t('The copy has no window, because this one has passed: {window}', {
      window: booked,
    })
  );
}

/** Gives the driver who tried it, for a date on which they work and can be reached. */
function useSameDriver(task: Task) {
  const driver = useAppSelector(selectDrivers).find(
    ({ id }) => id === task.driverId
  );
  const positions = useAppSelector(selectPositionsByMember);
  const nowMs = useNow();
  const today = useToday();
  return (date: string) => {
    if (!driver || driverOn(driver, date).off) return null;
    const { kind } = presenceOf(driver, positions[driver.id], nowMs);
    return date === today && kind === 'no_contact' ? null : driver.id;
  };
}

export default function RetrySheet({ tasks: [task], onClose }: TaskSheetProps) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const today = useToday();
  const { timezone, currency } = useOrganisation();
  const moment = { nowMs: useNow(), timezone };
  const words = nextTryWords(task)!;
  const unpaid = amountStillDue(task);
  const owed = words.items.map(describeItem);
  if (unpaid)
    owed.push(
      t('{amount} still to collect', { amount: formatMoney(unpaid, currency) })
    );
  const tomorrow = addDays(today, 1);
  const nextDay = useTaskActions().workDayFrom(tomorrow);
  const days = [
    { value: today, label: t('Today') },
    {
      value: nextDay,
      label: nextDay === tomorrow ? t('Tomorrow') : formatDate(nextDay),
    },
  ];
  const sameDriverOn = useSameDriver(task);
  // After a lost answer, a second press finds the task that the first one made.
  const [id] = useState(() => uuid());
  const { control, submit, busy, failure, form } = useZodForm(
    retrySchema,
    { date: today, driverId: sameDriverOn(today) },
    async place => {
      const made = await dispatch(retryTask(task, { id, ...place }));
      onClose();
      toast({
        message: words.done,
        detail: t('On {date}', { date: formatDate(made.date) }),
      });
    }
  );
  const date = dateSchema
    .catch(today)
    .parse(useWatch({ control, name: 'date' }));
  const drivers = useDriverChoices(date, [task]);
  const window = describeWindow(task, date, moment);

  const suggestedId = sameDriverOn(date);
  useEffect(() => {
    if (!form.getFieldState('driverId').isDirty)
      form.resetField('driverId', { defaultValue: suggestedId });
  }, [form, suggestedId]);

  return (
    <FormSheet
      title={words.action}
      subtitle={words.subtitle}
      action={{ label: t('Create the task'), onPress: submit, busy }}
      failure={failure}
      onClose={onClose}
    >
      {words.items.length > 0 && (
        <Banner
          tone="neutral"
          message={t('Still owed')}
          detail={owed.join('\n')}
        />
      )}
      {!!task.failReason && (
        <Banner
          tone="neutral"
          message={t('Why it failed')}
          detail={describeFailReason(task.failReason)}
        />
      )}
      <SelectField
        pills
        control={control}
        name="date"
        label={t('When')}
        options={days}
      />
      <DateField control={control} name="date" label={t('Date')} />
      {window && (
        <AppText variant="detail" tone="neutral" aria-live="polite">
          {window}
        </AppText>
      )}
      <SelectField
        control={control}
        name="driverId"
        label={t('Driver')}
        options={drivers}
      />
    </FormSheet>
  );
}
