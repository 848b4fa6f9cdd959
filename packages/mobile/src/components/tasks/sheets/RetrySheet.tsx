// Tries a failed task again as a new one, on a chosen day and with a chosen driver.
import { addDays, formatDate, taskFieldsSchema } from '@vanward/shared';
import { useToday } from '../../../hooks/useNow';
import { retryTask } from '../../../store/board/boardThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDrivers } from '../../../store/live/liveSelectors';
import { DateField, FailureBanner, SelectField, useZodForm } from '../../forms';
import { Banner, FormSheet, useToast } from '../../ui';
import { driverOptions } from '../driverOptions';
import type { TaskSheetProps } from '../taskActions';
import { nameTasks } from '../taskWords';

const retrySchema = taskFieldsSchema.pick({ date: true, driverId: true });

export default function RetrySheet({ tasks, onClose }: TaskSheetProps) {
  const [task] = tasks;
  const dispatch = useAppDispatch();
  const toast = useToast();
  const today = useToday();
  const days = [
    { value: today, label: 'Today' },
    { value: addDays(today, 1), label: 'Tomorrow' },
  ];
  const drivers = useAppSelector(selectDrivers);
  const driverId = drivers.find(({ id }) => id === task.driverId)?.id ?? null;
  const { control, submit, busy, failure } = useZodForm(
    retrySchema,
    { date: today, driverId },
    async place => {
      await dispatch(retryTask(task, place));
      onClose();
      toast({
        message: `${nameTasks(tasks)} will be tried again`,
        detail: `On ${formatDate(place.date)}`,
      });
    }
  );

  return (
    <FormSheet
      title="Try again"
      subtitle={`As a copy of ${nameTasks(tasks)}`}
      action={{ label: 'Create the task', onPress: submit, busy }}
      onClose={onClose}
    >
      {!!task.failReason && (
        <Banner
          tone="neutral"
          message="Why it failed"
          detail={task.failReason}
        />
      )}
      <SelectField
        pills
        control={control}
        name="date"
        label="When"
        options={days}
      />
      <DateField control={control} name="date" label="Date" />
      <SelectField
        control={control}
        name="driverId"
        label="Driver"
        options={driverOptions(drivers)}
      />
      <FailureBanner failure={failure} />
    </FormSheet>
  );
}
