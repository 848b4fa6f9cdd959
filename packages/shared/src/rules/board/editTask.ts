// What a new or edited task looks like. The app shows this at once, and the server stores it.
import { NO_REQUIREMENTS } from '../../api/work/requirements';
import {
  DEFAULT_DURATION_MIN,
  type Task,
  type TaskDraft,
  type TaskFields,
} from '../../api/work/tasks';
import { t, type Words } from '../../i18n/translate';
import { daysBetween, shiftDays, toIso } from '../../time';
import type { Moment } from '../forecast/situation';
import { isActive, isOpen, stateWithDriver } from '../taskStates';
import { TIME_FIELDS, WINDOW_FIELDS } from '../windows';
import { invalid } from './ChangeRefusal';

export type TaskChanges = Partial<TaskFields & Pick<Task, 'reviewed'>>;
type Times = Pick<TaskFields, (typeof TIME_FIELDS)[number]>;

const OPTIONAL_TEXTS = [
  'reference',
  'clientName',
  'clientPhone',
  'clientEmail',
] as const;

/** What a task has where its draft says nothing. */
export const UNSET_FIELDS = {
  pinSource: null,
  windowStart: null,
  windowEnd: null,
  secondWindowStart: null,
  secondWindowEnd: null,
  readyAt: null,
  durationMin: DEFAULT_DURATION_MIN,
  durationTyped: false,
  load: 0,
  weight: 0,
  skills: [],
  priority: 'normal',
  pickupId: null,
  notes: '',
  reference: null,
  clientId: null,
  outsideHours: false,
  clientName: null,
  clientPhone: null,
  clientEmail: null,
  driverId: null,
  locked: false,
  items: [],
  amountDue: null,
  ...NO_REQUIREMENTS,
  metadata: {},
} satisfies Partial<Task>;

/** The duration as a copy or an edit of the task should give it: null unless someone typed it. */
export const typedDuration = (
  task: Pick<Task, 'durationMin' | 'durationTyped'>
) => (task.durationTyped ? task.durationMin : null);

const STAYS_PUT: Partial<Record<Task['state'], Words>> = {
  completed: () => t('A completed task keeps its driver and date'),
  failed: () => t('A failed task keeps its driver and date'),
  cancelled: () => t('A cancelled task keeps its driver and date'),
};

/** The given fields in their stored form, in which times can be compared as text. */
function tidied({ durationMin, ...fields }: TaskChanges) {
  const given: Partial<Task> = Object.fromEntries(
    Object.entries<unknown>(fields).filter(([, value]) => value !== undefined)
  );
  // The server replaces a duration that is no longer typed.
  if (durationMin !== undefined) given.durationTyped = durationMin !== null;
  if (typeof durationMin === 'number') given.durationMin = durationMin;
  for (const name of OPTIONAL_TEXTS) if (given[name] === '') given[name] = null;
  for (const name of TIME_FIELDS)
    if (given[name]) given[name] = toIso(given[name]);
  return given;
}

function checkWindows<Checked extends Times>(task: Checked) {
  const { windowStart, windowEnd, secondWindowStart, secondWindowEnd } = task;
  if (windowStart && windowEnd && windowEnd < windowStart)
    throw invalid('windowEnd', () =>
      t('The window cannot end before it starts')
    );
  if (!secondWindowStart && !secondWindowEnd) return task;
  if (!windowEnd || !secondWindowStart || secondWindowStart < windowEnd) {
    throw invalid('secondWindowStart', () =>
      t('The second window must start after the first has ended')
    );
  }
  if (secondWindowEnd && secondWindowEnd < secondWindowStart)
    throw invalid('secondWindowEnd', () =>
      t('The window cannot end before it starts')
    );
  return task;
}

export function fieldsOfDraft(
  draft: TaskDraft
): Pick<Task, keyof TaskFields | 'id' | 'durationTyped'> {
  // Spread first, the draft would make this object twenty times slower to build.
  const { id, title, type, address, lat, lng, date } = draft;
  return checkWindows({
    id,
    title,
    type,
    address,
    lat,
    lng,
    date,
    ...UNSET_FIELDS,
    ...tidied(draft),
  });
}

/** Each of the task's times, converted. The windows' ends keep their order. */
export function convertTimes(task: Times, convert: (time: string) => string) {
  const times = { readyAt: task.readyAt && convert(task.readyAt) } as Times;
  let latest = '';
  for (const name of WINDOW_FIELDS) {
    const time = task[name] && convert(task[name]);
    // A time within the hour that the clocks skip lands an hour later, perhaps past the next.
    if (time && time > latest) latest = time;
    times[name] = time && latest;
  }
  return times;
}

/** Its times keep their wall-clock times. */
export function onDate(task: Task, date: string, timezone: string): Task {
  if (date === task.date) return task;
  const days = daysBetween(task.date, date);
  const times = convertTimes(task, time => shiftDays(time, days, timezone));
  return { ...task, ...times, date };
}

export const isSameValue = (a: unknown, b: unknown) =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** The fields in which `task` differs from `other`, with its own values. */
export const differencesFrom = (other: Task, task: Task): Partial<Task> =>
  Object.fromEntries(
    Object.entries(task).filter(
      ([name, value]) => !isSameValue(value, other[name as keyof Task])
    )
  );

/**
 * The task with those fields changed, at its present version, or the same
 * object if none differs. One that is under way goes back to assigned when it
 * gets another driver or day.
 */
export function editTask(task: Task, changes: TaskChanges, moment: Moment) {
  const fields = tidied(changes);
  const isUnchanged = Object.entries(fields).every(([name, value]) =>
    isSameValue(value, task[name as keyof Task])
  );
  if (isUnchanged) return task;

  const { date = task.date, driverId = task.driverId } = fields;
  const redated = date !== task.date;
  const reassigned = driverId !== task.driverId;
  if ((redated || reassigned) && !isOpen(task.state))
    throw invalid(redated ? 'date' : 'driverId', STAYS_PUT[task.state]!);
  return checkWindows<Task>({
    ...onDate(task, date, moment.timezone),
    ...((reassigned || (redated && isActive(task.state))) && {
      state: stateWithDriver(driverId),
      stateAt: toIso(moment.nowMs),
    }),
    ...fields,
  });
}
