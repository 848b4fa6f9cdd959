// What the ghost says: which tasks are held, where they would go, and at what price.
import {
  MAX_PRICED_TASKS,
  optimiseApi,
  plural,
  type Task,
} from '@vanward/shared';
import { describePrice } from '../../../../components/tasks/priceWords';
import { AppText } from '../../../../components/ui';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useSettled } from '../../../../hooks/useSettled';
import type { Day, Group } from '../day/buildDay';
import type { DropTarget } from '../list/listLayout';
import { useLanding } from './useLanding';

interface MoveGhostProps {
  tasks: readonly Task[];
  target: DropTarget | null;
  day: Day;
  date: string;
}

/** Passing over a driver on the way to another asks for no price. */
const LINGER_MS = 100;

function describeTarget(group: Group | undefined, stopNumber: number) {
  if (!group) return 'Drop on a driver, or between stops';
  const name = group.driver?.name;
  return name ? `To ${name}, stop ${stopNumber}` : 'To Unassigned';
}

export default function MoveGhost({
  tasks,
  target,
  day,
  date,
}: MoveGhostProps) {
  const taskIds = tasks.map(task => task.id);
  const driverId = useSettled(target?.driverId, LINGER_MS);
  const priced = driverId && taskIds.length <= MAX_PRICED_TASKS;
  const { data, fetching } = useApiQuery(
    optimiseApi.price,
    priced ? { body: { driverId, date, taskIds } } : null
  );
  const { number, beforeTaskId } = useLanding(tasks, target, date);
  const current = priced && !fetching && driverId === target?.driverId;
  const price = current
    ? data?.prices.find(found => found.beforeTaskId === beforeTaskId)
    : undefined;

  const group = day.groups.find(found => found.driverId === target?.driverId);
  const order = group?.tasks.map(task => task.id) ?? [];
  const cost = price && describePrice(price, order, taskIds);
  return (
    <>
      <AppText variant="row" weight={600} numberOfLines={1}>
        {plural(tasks.length, {
          one: tasks[0]?.title ?? '',
          other: count => `${count} tasks`,
        })}
      </AppText>
      <AppText variant="detail" tone="neutral" numberOfLines={2}>
        {describeTarget(group, number)}
      </AppText>
      {price && (
        <AppText
          variant="label"
          tone={price.lateTaskIds.length > 0 ? 'trouble' : 'info'}
        >
          {data?.estimated ? `${cost} (estimated)` : cost}
        </AppText>
      )}
    </>
  );
}
