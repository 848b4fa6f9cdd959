// Narrows a day to the tasks that the dispatcher is looking for.
import {
  isDelivered,
  isOpen,
  type Concern,
  type Task,
  type TaskState,
} from '@vanward/shared';
import { searchFor } from '../../../../helpers/search';
import type { Day, Group } from './buildDay';

export type StateFilter = TaskState | 'to_do' | 'attention';

export interface Filters {
  state: StateFilter | null;
  query: string;
  /** Shows only this driver, beside Unassigned. */
  driverId?: string;
}

export const NO_FILTERS: Filters = {
  state: null,
  query: '',
  driverId: undefined,
};

export interface Stop {
  task: Task;
  /** Its place in the whole route, whatever is hidden. Null while unassigned. */
  number: number | null;
}

export interface ShownGroup {
  group: Group;
  stops: Stop[];
}

export const tasksIn = (groups: readonly ShownGroup[]) =>
  groups.flatMap(({ stops }) => stops.map(stop => stop.task));

/** The id of the task or driver that a concern is about, or its date. */
export function subjectOf(concern: Concern) {
  if (concern.kind === 'other_day') return concern.date;
  return 'task' in concern ? concern.task.id : concern.driverId;
}

/** Attention has one row for each task, driver or other day, in the place of its most pressing concern. */
export function bySubject(concerns: readonly Concern[]) {
  const groups = new Map<string, [Concern, ...Concern[]]>();
  for (const concern of concerns) {
    const group = groups.get(subjectOf(concern));
    if (group) group.push(concern);
    else groups.set(subjectOf(concern), [concern]);
  }
  return [...groups.values()];
}

export function inState(
  state: StateFilter | null,
  { concerns }: Day
): (task: Task) => boolean {
  if (state === 'to_do') return task => isOpen(task.state) && !!task.driverId;
  if (state === 'completed') return isDelivered;
  if (state !== 'attention') return task => !state || task.state === state;
  const concerned = new Set(concerns.map(subjectOf));
  return task =>
    concerned.has(task.id) ||
    (isOpen(task.state) && concerned.has(task.driverId ?? ''));
}

export function applyFilters(
  day: Day,
  { state, query, driverId }: Filters
): ShownGroup[] {
  const fitsState = inState(state, day);
  const searching = query.trim() !== '';
  const matches = searchFor(query);
  const fits = (task: Task, { driver }: Group) =>
    fitsState(task) &&
    (!searching ||
      matches(
        task.title,
        task.address,
        task.reference,
        task.clientName,
        driver?.name
      ));
  // Unassigned tasks are looked at in order to drop them on the drivers.
  const keepsEmpty = !searching && (!state || state === 'unassigned');
  return day.groups
    .filter(
      group => !driverId || !group.driverId || group.driverId === driverId
    )
    .map(group => ({
      group,
      stops: group.tasks
        .map((task, index) => ({ task, number: group.driver && index + 1 }))
        .filter(({ task }) => fits(task, group)),
    }))
    .filter(({ stops }) => keepsEmpty || stops.length > 0);
}

/** Their tasks need not be on the board, so no filter hides them. */
const OF_ANY_DAY: Concern['kind'][] = [
  'left_active',
  'poor_rating',
  'other_day',
];

export function concernsAmong({ concerns }: Day, shown: readonly Task[]) {
  const ids = new Set(shown.flatMap(task => [task.id, task.driverId]));
  return concerns.filter(
    concern => OF_ANY_DAY.includes(concern.kind) || ids.has(subjectOf(concern))
  );
}
