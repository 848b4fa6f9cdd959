// What a dispatcher should look into on one day, the most pressing first.
import type { Task, TaskFlag } from '../api/work/tasks';
import { secondsLate, type Arrival } from './forecast';
import type { Presence } from './presence';
import { isOpen, type TaskState } from './taskStates';

type Watched = Pick<
  Task,
  | 'id'
  | 'driverId'
  | 'state'
  | 'windowEnd'
  | 'flags'
  | 'retriedAsId'
  | 'reviewed'
>;

export type Concern<T = Task> =
  | { kind: 'no_contact' | 'invited'; driverId: string; sinceMs: number | null }
  | { kind: 'late'; task: T; lateS: number }
  | { kind: 'failed' | TaskFlag; task: T };

interface AttentionInput<T> {
  nowMs: number;
  tasks: readonly T[];
  arrivals: ReadonlyMap<string, Arrival>;
  /** By driver. Empty for any day but today. */
  presences: ReadonlyMap<string, Presence>;
}

const NOT_REACHED: readonly TaskState[] = [
  'unassigned',
  'assigned',
  'en_route',
];

export function listConcerns<T extends Watched>({
  nowMs,
  tasks,
  arrivals,
  presences,
}: AttentionInput<T>): Concern<T>[] {
  // A phone with no work left stops reporting by design.
  const busy = new Set(
    tasks.filter(task => isOpen(task.state)).map(task => task.driverId)
  );
  const silent = [...presences].flatMap(([driverId, { kind, sinceMs }]) =>
    (kind === 'no_contact' || kind === 'invited') && busy.has(driverId)
      ? { kind, driverId, sinceMs }
      : []
  );
  const unreviewed = tasks.filter(task => !task.reviewed);
  const failed = unreviewed
    .filter(task => task.state === 'failed' && !task.retriedAsId)
    .map(task => ({ kind: 'failed' as const, task }));
  const flagged = unreviewed.flatMap(task =>
    task.flags.map(kind => ({ kind, task }))
  );
  const late = tasks
    .filter(task => NOT_REACHED.includes(task.state))
    .map(task => ({
      kind: 'late' as const,
      task,
      lateS: arrivals.get(task.id)?.lateS ?? secondsLate(task, nowMs),
    }))
    .filter(({ lateS }) => lateS > 0)
    .sort((a, b) => b.lateS - a.lateS);
  return [...silent, ...failed, ...flagged, ...late];
}
