// What the editor starts with for a duplicate of a task, or of the pair that it is half of.
import {
  driverOn,
  typedDuration,
  type Member,
  type Task,
  type TaskDetail,
} from '@vanward/shared';
import { toValues, type TaskValues } from './taskForm';
import { toWindowValues } from './windowValues';

function pickupValuesOf(pickup: Task, timezone: string): TaskValues['pickup'] {
  const { place, clientId, clientName, clientPhone, notes } = toValues(
    pickup,
    timezone
  );
  return {
    ...toWindowValues(pickup, timezone),
    wanted: true,
    durationMin: typedDuration(pickup),
    place,
    clientId,
    clientName,
    clientPhone,
    notes,
  };
}

export function duplicateValues(
  original: TaskDetail,
  drivers: readonly Member[],
  today: string,
  timezone: string
): TaskValues {
  const upToDate = (half: Task): Task => ({
    ...half,
    ...original.clientEdits?.[half.id],
  });
  const own = upToDate(original);
  const otherHalf = original.otherHalf && upToDate(original.otherHalf);
  const [task, pickup] =
    otherHalf && original.type === 'pickup'
      ? [otherHalf, own]
      : [own, otherHalf];
  const date = original.date < today ? today : original.date;
  const driver = drivers.find(
    one => one.id === original.driverId && !driverOn(one, date).off
  );
  return {
    ...toValues(task, timezone),
    ...(pickup && {
      pickup: pickupValuesOf(pickup, timezone),
      readyAt: toValues(pickup, timezone).readyAt,
    }),
    date,
    driverId: driver?.id ?? null,
    locked: task.locked && !!driver,
    reference: null,
  };
}
