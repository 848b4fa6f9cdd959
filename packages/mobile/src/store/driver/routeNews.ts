// Says in words what dispatch has changed about a driver's route.
import {
  addDays,
  countOf,
  formatDate,
  formatWindow,
  isActive,
  isOpen,
  type Task,
} from '@vanward/shared';

export const NEWS_TITLE = 'Your route changed';

interface RouteView {
  /** By day, then in route order. */
  tasks: Task[];
  today: string;
}

/** More than this are a new route, which the list itself shows better. */
const MOST_NAMED = 3;

function describeAdded(tasks: Task[], today: string) {
  return [...new Set(tasks.map(({ date }) => date))].flatMap(date => {
    const titles = tasks
      .filter(task => task.date === date)
      .map(({ title }) => title);
    const added = date === today ? 'Added' : `Added for ${formatDate(date)}`;
    const named =
      titles.length > MOST_NAMED ? [countOf(titles.length, 'stop')] : titles;
    return named.map(name => `${added}: ${name}`);
  });
}

function describeEdits(was: Task, task: Task, zone: string) {
  const { title, state } = task;
  if (state === 'cancelled') return [`Cancelled: ${title}`];
  if (!isOpen(state)) return [`Marked as ${state}: ${title}`];
  const window = formatWindow(task, zone);
  const moved =
    task.address !== was.address ||
    task.lat !== was.lat ||
    task.lng !== was.lng;
  return [
    isActive(was.state) && !isActive(state) && `No longer under way: ${title}`,
    task.date !== was.date && `Moved to ${formatDate(task.date)}: ${title}`,
    moved && `New address for ${title}: ${task.address}`,
    window !== formatWindow(was, zone) &&
      `New time for ${title}: ${window ?? 'any time'}`,
    task.notes !== was.notes && `Notes changed: ${title}`,
    task.signatureRequired &&
      !was.signatureRequired &&
      `Now needs a signature: ${title}`,
  ].filter(line => line !== false);
}

function describeOrder(before: RouteView, after: RouteView) {
  const stayedIn = (view: RouteView, other: RouteView) => {
    const days = new Map(
      other.tasks
        .filter(({ state }) => isOpen(state))
        .map(({ id, date }) => [id, date])
    );
    return view.tasks.filter(
      ({ id, date, state }) => isOpen(state) && days.get(id) === date
    );
  };
  const was = stayedIn(before, after);
  const now = stayedIn(after, before);
  const place = now.findIndex(({ id }, index) => id !== was[index]?.id);
  const [first, displaced] = [now[place], was[place]];
  return first && displaced
    ? [`New order: ${first.title} now comes before ${displaced.title}`]
    : [];
}

/** Tasks that come into view or drop out of it at midnight are no news. */
export function describeRouteChange(
  before: RouteView,
  after: RouteView,
  zone: string
) {
  const known = new Map(before.tasks.map(task => [task.id, task]));
  const keptIds = new Set(after.tasks.map(({ id }) => id));
  const changed = after.tasks.flatMap(task => {
    const was = known.get(task.id);
    return was && isOpen(was.state) ? describeEdits(was, task, zone) : [];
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
    .map(({ title }) => `Taken off your route: ${title}`);
  return [
    ...describeOrder(before, after),
    ...changed,
    ...describeAdded(added, after.today),
    ...removed,
  ];
}

export const summariseNews = (news: string[]) =>
  news.length > 1
    ? `${news.at(-1)}, and ${news.length - 1} more`
    : news.join('');
