// Says in words what dispatch has changed about a driver's route.
import {
  addDays,
  formatCount,
  formatDate,
  isActive,
  isOpen,
  plural,
  reloadsIn,
  type ActionResult,
  type Route,
  type Task,
  type TaskDocument,
} from '@vanward/shared';
import type { StepEntry } from '../outbox/entries';
import { describeEdit, type TaskEdit } from './visibleFields';

export const ROUTE_CHANGED = 'Your route changed';

export interface RouteChange {
  /** Names one thing about one stop or day. A later change with the same key replaces this one. */
  key: string;
  taskId?: string;
  text: string;
}

interface RouteView {
  /** By day, then in route order. */
  tasks: Task[];
  documents: TaskDocument[];
  today: string;
}

type NameOf = (task: Task) => string;

/** More than this are a new route, which the list itself shows better. */
const MOST_NAMED = 3;

const about = (taskId: string, topic: string, text: string): RouteChange => ({
  key: `${taskId} ${topic}`,
  taskId,
  text,
});

/** Stops that share a title are told apart by the address that the driver knew. */
function stopNames(before: RouteView, after: RouteView): NameOf {
  const all = [...before.tasks, ...after.tasks];
  return ({ id, title }) =>
    all.some(other => other.title === title && other.id !== id)
      ? `${title} (${all.find(known => known.id === id)?.address})`
      : title;
}

function describeState({ was, task: { state }, stop }: TaskEdit) {
  if (state === 'cancelled') return `Cancelled: ${stop}`;
  if (state === 'failed') return `Marked as failed: ${stop}`;
  if (state === 'completed') return `Marked as completed: ${stop}`;
  return isActive(was.state) && !isActive(state)
    ? `No longer under way: ${stop}`
    : null;
}

function describePickup({ was, task, stop }: TaskEdit) {
  const [wasMissed, isMissed] = [was, task].map(({ flags }) =>
    flags.includes('pickup_missed')
  );
  if (wasMissed === isMissed) return [];
  const text = isMissed
    ? `Nothing to deliver, as the pickup was not made: ${stop}`
    : `To be delivered after all: ${stop}`;
  return [about(task.id, 'pickupId', text)];
}

function describeDocuments(
  { task, stop }: TaskEdit,
  before: RouteView,
  after: RouteView
) {
  const onlyIn = (view: RouteView, other: RouteView) =>
    view.documents.filter(
      ({ id, taskId }) =>
        taskId === task.id && !other.documents.some(known => known.id === id)
    );
  return [
    ...onlyIn(before, after).map(({ id, fileName }) =>
      about(task.id, id, `Document removed from ${stop}: ${fileName}`)
    ),
    ...onlyIn(after, before).map(({ id, fileName }) =>
      about(task.id, id, `New document for ${stop}: ${fileName}`)
    ),
  ];
}

function describeTask(edit: TaskEdit, before: RouteView, after: RouteView) {
  const { id, state } = edit.task;
  const stateText = describeState(edit);
  const stateChange = stateText ? [about(id, 'state', stateText)] : [];
  if (!isOpen(state)) return stateChange;
  return [
    ...stateChange,
    ...describeEdit(edit).map(({ topic, text }) => about(id, topic, text)),
    ...describePickup(edit),
    ...describeDocuments(edit, before, after),
  ];
}

function describeAdded(added: Task[], today: string, nameOf: NameOf) {
  return [...new Set(added.map(({ date }) => date))].flatMap(date => {
    const tasks = added.filter(task => task.date === date);
    const [day, count] = [formatDate(date), formatCount(tasks.length)];
    if (tasks.length > MOST_NAMED)
      return {
        key: `${tasks[0]?.id} route`,
        text:
          date === today
            ? `Added: ${count} stops`
            : `Added for ${day}: ${count} stops`,
      };
    return tasks.map(task =>
      about(
        task.id,
        'state',
        date === today
          ? `Added: ${nameOf(task)}`
          : `Added for ${day}: ${nameOf(task)}`
      )
    );
  });
}

/** Names the first place at which each day's order differs. */
function describeOrder(before: RouteView, after: RouteView, nameOf: NameOf) {
  return [...new Set(after.tasks.map(({ date }) => date))].flatMap(date => {
    const openIn = ({ tasks }: RouteView) =>
      tasks.filter(task => task.date === date && isOpen(task.state));
    const stayedIn = (view: RouteView, other: RouteView) => {
      const ids = new Set(openIn(other).map(({ id }) => id));
      return openIn(view).filter(({ id }) => ids.has(id));
    };
    const [was, now] = [stayedIn(before, after), stayedIn(after, before)];
    const place = now.findIndex(({ id }, index) => id !== was[index]?.id);
    const [first, displaced] = [now[place], was[place]];
    if (!first || !displaced) return [];
    return {
      key: `${date} order`,
      text: `New order: ${nameOf(first)} now comes before ${nameOf(displaced)}`,
    };
  });
}

/** Tasks that come into view or drop out of it at midnight are no change. */
export function describeRouteChanges(
  before: RouteView,
  after: RouteView,
  zone: string
): RouteChange[] {
  const nameOf = stopNames(before, after);
  const known = new Map(before.tasks.map(task => [task.id, task]));
  const keptIds = new Set(after.tasks.map(({ id }) => id));
  const edited = after.tasks.flatMap(task => {
    const was = known.get(task.id);
    return was && isOpen(was.state)
      ? describeTask({ was, task, stop: nameOf(task), zone }, before, after)
      : [];
  });
  const added = after.tasks.filter(
    ({ id, state, date }) =>
      !known.has(id) && isOpen(state) && date <= addDays(before.today, 1)
  );
  const removed = before.tasks
    .filter(({ id, state }) => !keptIds.has(id) && isOpen(state))
    .filter(
      ({ state, date }) => isActive(state) || date >= addDays(after.today, -1)
    )
    .map(task =>
      about(task.id, 'state', `Taken off your route: ${nameOf(task)}`)
    );
  return [
    ...describeOrder(before, after, nameOf),
    ...edited,
    ...describeAdded(added, after.today, nameOf),
    ...removed,
  ];
}

/** A route that is new or emptied has its stops announced instead. */
export const describeReloads = (
  before: Route[],
  after: Route[],
  today: string
) =>
  after.flatMap(({ date, steps }): RouteChange[] => {
    const known = before.find(route => route.date === date)?.steps ?? [];
    const more = reloadsIn(steps).length - reloadsIn(known).length;
    if (date !== today || !more || !known.length || !steps.length) return [];
    const text = more > 0 ? 'A reload was added' : 'A reload was taken out';
    return [{ key: `${date} reloads`, text }];
  });

function overruledSentence(stop: string, { flags }: Task) {
  if (flags.includes('completed_after_cancel'))
    return `${stop} had been cancelled. Your completion stands, and dispatch has been told.`;
  if (flags.includes('completed_after_fail'))
    return `${stop} had been marked as failed. Your completion stands, and dispatch has been told.`;
  if (flags.includes('completed_after_reassign'))
    return `${stop} had been taken off your route. Your completion stands, and dispatch has been told.`;
  return null;
}

function recordedSentence(stop: string, task?: Task) {
  if (task?.state === 'cancelled')
    return `${stop} had been cancelled. What you recorded is in its history.`;
  if (task?.state === 'failed')
    return `${stop} had been marked as failed. What you recorded is in its history.`;
  if (task?.state === 'completed')
    return `${stop} had already been completed. What you recorded is in its history.`;
  return `${stop} had been taken off your route. What you recorded is in its history.`;
}

/** What had become of a stop before its Complete or Fail arrived. `task` is absent once it is no longer theirs. */
export function describeOvertakenStep(
  { action, taskId, taskTitle }: StepEntry,
  { status }: ActionResult,
  task?: Task
): RouteChange[] {
  const endsStop = action.type === 'complete' || action.type === 'fail';
  if (!endsStop || status === 'refused') return [];
  const text =
    status === 'recorded'
      ? recordedSentence(taskTitle, task)
      : task && overruledSentence(taskTitle, task);
  return text ? [about(taskId, 'state', text)] : [];
}

/** The latest change, and how many others there are. */
export function summariseChanges(changes: RouteChange[]) {
  const latest = changes.at(-1)?.text ?? '';
  return plural(changes.length, {
    one: latest,
    other: count => `${count} changes · ${latest}`,
  });
}
