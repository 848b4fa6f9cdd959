// Says in words what dispatch has changed about a driver's route.
import {
  addDays,
  formatDate,
  isActive,
  isOpen,
  reloadsIn,
  t,
  type Route,
  type Task,
  type TaskDocument,
} from '@vanward/shared';
import { describeEdit, type TaskEdit } from './visibleFields';

export const routeChangedTitle = () => t('Your route changed');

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

export const taskChange = (
  taskId: string,
  topic: string,
  text: string
): RouteChange => ({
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
  if (state === 'cancelled') return t('Cancelled: {task}', { task: stop });
  if (state === 'failed') return t('Marked as failed: {task}', { task: stop });
  if (state === 'completed')
    return t('Marked as completed: {task}', { task: stop });
  return isActive(was.state) && !isActive(state)
    ? t('No longer under way: {task}', { task: stop })
    : null;
}

function describePickup({ was, task, stop }: TaskEdit) {
  const [wasMissed, isMissed] = [was, task].map(({ flags }) =>
    flags.includes('pickup_missed')
  );
  if (wasMissed === isMissed) return [];
  const text = isMissed
    ? t('Nothing to deliver, as the pickup was not made: {task}', {
        task: stop,
      })
    : t('To be delivered after all: {task}', { task: stop });
  return [taskChange(task.id, 'pickupId', text)];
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
      taskChange(
        task.id,
        id,
        t('Document removed from {task}: {fileName}', { task: stop, fileName })
      )
    ),
    ...onlyIn(after, before).map(({ id, fileName }) =>
      taskChange(
        task.id,
        id,
        t('New document for {task}: {fileName}', { task: stop, fileName })
      )
    ),
  ];
}

function describeTask(edit: TaskEdit, before: RouteView, after: RouteView) {
  const { id, state } = edit.task;
  const stateText = describeState(edit);
  const stateChange = stateText ? [taskChange(id, 'state', stateText)] : [];
  if (!isOpen(state)) return stateChange;
  return [
    ...stateChange,
    ...describeEdit(edit).map(({ topic, text }) => taskChange(id, topic, text)),
    ...describePickup(edit),
    ...describeDocuments(edit, before, after),
  ];
}

function describeAdded(added: Task[], today: string, nameOf: NameOf) {
  return [...new Set(added.map(({ date }) => date))].flatMap(date => {
    const tasks = added.filter(task => task.date === date);
    const [day, count] = [formatDate(date), tasks.length];
    if (tasks.length > MOST_NAMED)
      return {
        key: `${tasks[0]?.id} route`,
        text:
          date === today
            ? t('{count, plural, one {Added: # stop} other {Added: # stops}}', {
                count,
              })
            : t(
                '{count, plural, one {Added for {date}: # stop} other {Added for {date}: # stops}}',
                { count, date: day }
              ),
      };
    return tasks.map(task =>
      taskChange(
        task.id,
        'state',
        date === today
          ? t('Added: {task}', { task: nameOf(task) })
          : t('Added for {date}: {task}', { date: day, task: nameOf(task) })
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
      text: t('New order: {task} now comes before {otherTask}', {
        task: nameOf(first),
        otherTask: nameOf(displaced),
        context: 'sequence',
      }),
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
      taskChange(
        task.id,
        'state',
        t('Taken off your route: {task}', { task: nameOf(task) })
      )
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
    const text =
      more > 0 ? t('A reload was added') : t('A reload was taken out');
    return [{ key: `${date} reloads`, text }];
  });

/** The latest change, and how many others there are. */
export function summariseChanges(changes: RouteChange[]) {
  const latest = changes.at(-1)?.text ?? '';
  const count = changes.length;
  return count === 1
    ? latest
    : `${t('{count, plural, one {# change} other {# changes}}', { count })} · ${latest}`;
}
