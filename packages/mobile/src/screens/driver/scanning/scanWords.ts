// What the driver is told about a scan.
import {
  formatDate,
  isOpen,
  scannedParcels,
  t,
  type Task,
} from '@vanward/shared';
import { stopNumberOf } from '../parts/stopNumberOf';

export interface ScanResult {
  kind: 'ticked' | 'repeated' | 'elsewhere' | 'unknown';
  message: string;
  detail?: string;
}

/** Says whose parcel it is. `tasks` are all of the driver's, in route order. */
export function describeStrayParcel(
  code: string,
  tasks: Task[],
  date: string
): ScanResult {
  const owners = tasks.filter(task => scannedParcels(task, [code]).length > 0);
  const open = owners.filter(({ state }) => isOpen(state));
  const owner =
    open.find(task => task.date === date) ?? open[0] ?? owners.at(-1);
  if (!owner)
    return {
      kind: 'unknown',
      message: t('This parcel is not on your route'),
      detail: code.slice(0, 60),
    };

  const number = stopNumberOf(owner, tasks);
  const { title } = owner;
  const result = { kind: 'elsewhere', detail: owner.address } as const;
  if (owner.date !== date)
    return {
      ...result,
      message: t('This is for stop {number}, {task}, on {date}', {
        number,
        task: title,
        date: formatDate(owner.date),
      }),
    };
  if (owner.state === 'cancelled')
    return {
      ...result,
      message: t('This was for stop {number}, {task}, which is cancelled', {
        number,
        task: title,
      }),
    };
  return {
    ...result,
    message: isOpen(owner.state)
      ? t('This is for stop {number}, {task}', { number, task: title })
      : t('This was for stop {number}, {task}, which is finished', {
          number,
          task: title,
        }),
  };
}
