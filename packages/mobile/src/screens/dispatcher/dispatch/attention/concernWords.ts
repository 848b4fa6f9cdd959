// What is wrong with a task, a driver or another day, in words.
import {
  describeFailReason,
  describeNobody,
  formatDate,
  formatDuration,
  missingFromVan,
  secondsPastDue,
  summariseItems,
  t,
  type Concern,
  type Member,
  type Moment,
  type AttentionDay,
  type Task,
} from '@vanward/shared';
import { explainFlag } from '../../../../components/tasks/flagFacts';
import { describePresence } from '../../../../components/tasks/presenceWords';
import {
  describeFlag,
  describeToldSlot,
} from '../../../../components/tasks/taskWords';
import { minutesLate } from '../../../../helpers/minutesLate';
import { driverName } from '../../../../helpers/words/driverName';
import type { Table } from '../../../../store/live/tables';

export type TaskConcern = Extract<Concern, { task: Task }>;

export function describeConcern(
  concern: TaskConcern,
  members: Table<Member>,
  { nowMs, timezone }: Moment,
  currency: string
) {
  if (concern.kind === 'left_active')
    return t('Left under way on {date}', {
      date: formatDate(concern.task.date),
    });
  if (concern.kind === 'unfinished') return t('Left unfinished');
  if (concern.kind === 'drop_cancelled') return t('Its drop was cancelled');
  if (concern.kind === 'goods_elsewhere')
    return t('{driver} holds the goods', {
      driver: driverName(members[concern.task.goodsWithId ?? '']),
    });
  if (concern.kind === 'not_loaded')
    return t('Not in the van: {items}', {
      items: summariseItems(missingFromVan(concern.task)),
    });
  if (concern.kind === 'not_dispatched')
    return describeNobody(concern.task.dispatchObstacle!);
  if (concern.kind === 'slot_untold')
    return describeToldSlot(concern.task.toldSlot!, timezone);
  if (concern.kind === 'failed')
    return t('Failed: {reason}', {
      reason: describeFailReason(concern.task.failReason),
    });
  if (concern.kind !== 'late')
    return (
      explainFlag(concern.kind, concern.task, currency) ??
      describeFlag(concern.kind)
    );
  const delay = formatDuration(minutesLate(concern.lateS) * 60);
  return concern.lateS > secondsPastDue(concern.task, nowMs)
    ? t('Will be {duration} late', { duration: delay })
    : t('Already {duration} late', { duration: delay });
}

export function describeAbsence(
  concern: Extract<Concern, { driverId: string }>,
  nowMs: number
) {
  if (concern.kind === 'day_off') return t('Day off');
  return concern.kind === 'invited'
    ? t('Has not signed in yet')
    : describePresence(concern, nowMs);
}

export function describeAttentionDay({ kinds }: AttentionDay) {
  const words = {
    unfinished: t('Work was left unfinished'),
    failed: t('Failed work has not been tried again'),
    day_off: t('A driver who is off has tasks'),
    slot_untold: t('A client must be told again'),
  };
  return kinds.map(kind => words[kind]).join('\n');
}
