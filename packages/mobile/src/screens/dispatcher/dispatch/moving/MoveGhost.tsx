// What the ghost says: which tasks are held, where they would go, at what price, and what that would break.
import {
  MAX_PRICED_TASKS,
  optimiseApi,
  plural,
  type Board,
  type BrokenLimit,
  type EndpointOutput,
  type Task,
} from '@vanward/shared';
import {
  describeBrokenLimits,
  describePrice,
} from '../../../../components/tasks/priceWords';
import { AppText } from '../../../../components/ui';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useSettled } from '../../../../hooks/useSettled';
import { selectBoard } from '../../../../store/board/boardSlice';
import { orderOf } from '../../../../store/board/changes';
import { useAppSelector } from '../../../../store/hooks';
import type { DropTarget } from '../list/listLayout';
import { useLanding } from './useLanding';

interface MoveGhostProps {
  tasks: readonly Task[];
  target: DropTarget | null;
  date: string;
  /** The proposal within which they move, if not on the live board. */
  plan?: { id: string; board: Board };
}

/** Passing over a driver on the way to another asks for no price. */
const LINGER_MS = 100;

const MOST_WARNINGS = 6;

/** These come with the price. The others are known at once. */
const needsRoadTimes = ({ code }: BrokenLimit) =>
  code === 'overtime' || code === 'day_too_long';

const priceAt = (
  { prices, unplaced }: EndpointOutput<typeof optimiseApi.price>,
  { gap, beforeTaskId, beforeReload }: DropTarget
) =>
  gap === null
    ? unplaced
    : prices.find(
        price =>
          price.beforeTaskId === beforeTaskId &&
          price.beforeReload === !!beforeReload
      );

const describeFollowers = (followers: Task[]) =>
  plural(followers.length, {
    one: followers[0]?.pickupId ? 'The drop goes too' : 'The pickup goes too',
    other: count => `${count} linked stops go too`,
  });

function describeTarget(
  board: Board,
  target: DropTarget | null,
  stopNumber: number
) {
  if (!target) return 'Drop on a driver, or between stops';
  const name = board.drivers[target.driverId ?? '']?.name;
  return name ? `To ${name}, stop ${stopNumber}` : 'To Unassigned';
}

export default function MoveGhost({
  tasks,
  target,
  date,
  plan,
}: MoveGhostProps) {
  const board = useAppSelector(state => plan?.board ?? selectBoard(state));
  const taskIds = tasks.map(task => task.id);
  const driverId = useSettled(target?.driverId, LINGER_MS);
  const priced = driverId && taskIds.length <= MAX_PRICED_TASKS;
  const { data, fetching } = useApiQuery(
    optimiseApi.price,
    priced ? { body: { driverId, date, taskIds, planId: plan?.id } } : null
  );
  const organisation = useOrganisation();
  const { number, followers, brokenLimits, refusal } = useLanding(
    board,
    tasks,
    target,
    date
  );
  const current = priced && !fetching && driverId === target?.driverId;
  const price = current && data ? priceAt(data, target) : null;
  const limits = [
    ...brokenLimits.filter(limit => !needsRoadTimes(limit)),
    ...(price?.brokenLimits.filter(needsRoadTimes) ?? []),
  ];
  const warnings = refusal
    ? [refusal]
    : describeBrokenLimits(limits, organisation);

  const order = orderOf(board, { driverId: target?.driverId ?? null, date });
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
        {refusal ? 'Not here' : describeTarget(board, target, number)}
      </AppText>
      {followers.length > 0 && (
        <AppText variant="detail" tone="neutral">
          {describeFollowers(followers)}
        </AppText>
      )}
      {price && (
        <AppText
          variant="label"
          tone={price.lateTaskIds.length > 0 ? 'trouble' : 'info'}
        >
          {data?.estimated ? `${cost} (estimated)` : cost}
        </AppText>
      )}
      {warnings.slice(0, MOST_WARNINGS).map(warning => (
        <AppText key={warning} variant="label" tone="trouble" numberOfLines={3}>
          {warning}
        </AppText>
      ))}
    </>
  );
}
