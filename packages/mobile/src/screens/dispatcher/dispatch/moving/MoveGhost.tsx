// What the ghost says: which tasks are held, where they would go, at what price, and what that would break.
import {
  MAX_PRICED_TASKS,
  optimiseApi,
  t,
  type Board,
  type BrokenLimit,
  type EndpointOutput,
  type Task,
} from '@vanward/shared';
import type { DropTarget } from '../../../../components/tasks/dragging/taskDrag';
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

function describeFollowers(followers: Task[]) {
  if (followers.length > 1)
    return t(
      '{count, plural, one {# linked stop goes too} other {# linked stops go too}}',
      { count: followers.length }
    );
  return followers[0]?.pickupId
    ? t('The drop goes too')
    : t('The pickup goes too');
}

function describeTarget(
  board: Board,
  target: DropTarget | null,
  stopNumber: number
) {
  if (!target) return t('Drop on a driver, or between stops');
  const name = board.drivers[target.driverId ?? '']?.name;
  return name
    ? t('To {driver}, stop {number}', { driver: name, number: stopNumber })
    : t('To Unassigned');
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
        {tasks.length === 1
          ? tasks[0]?.title
          : t('{count, plural, one {# task} other {# tasks}}', {
              count: tasks.length,
            })}
      </AppText>
      <AppText variant="detail" tone="neutral" numberOfLines={2}>
        {refusal ? t('Not here') : describeTarget(board, target, number)}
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
          {cost && data?.estimated
            ? t('{addedTime} (estimated)', { addedTime: cost })
            : cost}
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
