// What the driver is told about a stop's linked pickup or drop.
import {
  formatDate,
  isMissed,
  isOpen,
  pairLabel,
  t,
  type Task,
} from '@vanward/shared';
import {
  selectMyTasks,
  selectOtherHalves,
} from '../../../store/driver/driverSelectors';
import { hasNoGoods } from '../../../store/driver/nextTask';
import { useAppSelector } from '../../../store/hooks';
import type { Tone } from '../../../theme/themes';
import { stopNumberOf } from './stopNumberOf';

function warningFor(task: Task, other?: Task) {
  if (!task.pickupId)
    return other && isMissed(other)
      ? t('Its drop was called off. Ask dispatch.')
      : null;
  if (hasNoGoods(task, other))
    return t('Nothing to deliver: its pickup was not made');
  return task.goodsWithId && task.goodsWithId !== task.driverId
    ? t('Another driver picked the goods up. Ask dispatch.')
    : null;
}

export function usePairNote(task: Task): { label: string; tone?: Tone } | null {
  const tasks = useAppSelector(selectMyTasks);
  const other = useAppSelector(selectOtherHalves).get(task.id);
  const warning = isOpen(task.state) && warningFor(task, other);
  if (warning) return { label: warning, tone: 'trouble' };
  if (!other) return null;

  if (other.date !== task.date) {
    const day = formatDate(other.date);
    return {
      label: task.pickupId
        ? t('Pickup on {date}: {address}', {
            date: day,
            address: other.address,
          })
        : t('Drop on {date}: {address}', { date: day, address: other.address }),
    };
  }
  const number = stopNumberOf(other, tasks);
  return { label: `${pairLabel(task, number)} · ${other.address}` };
}
