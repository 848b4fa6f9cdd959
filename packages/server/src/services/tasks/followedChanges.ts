// How a change to a client or a standing order reaches a task: in every field that was not changed by hand.
import { isDeepStrictEqual } from 'node:util';
import { WINDOW_FIELDS, type TaskFields } from '@vanward/shared';

type Fields = Partial<TaskFields>;
type Name = keyof TaskFields;

const PIN: Name[] = ['lat', 'lng'];
const PLACE: Name[] = ['address', ...PIN, 'pinSource'];

export const pickFields = (fields: Fields, names: readonly Name[]): Fields =>
  Object.fromEntries(names.map(name => [name, fields[name]]));

const agree = (one: Fields, other: Fields, names: readonly Name[]) =>
  names.every(name => isDeepStrictEqual(one[name], other[name]));

/** The times of a window change together, as do the parts of a place. */
const groupOf = (name: Name) =>
  [WINDOW_FIELDS as readonly Name[], PLACE].find(group =>
    group.includes(name)
  ) ?? [name];

/** The fields that differ, with those that belong to them. */
export const changedNames = (was: Fields, now: Fields) =>
  (Object.keys(now) as Name[]).filter(name => !agree(was, now, groupOf(name)));

/** A pin that was corrected on the task stands, unless the whole place has moved. */
function followedPlace(task: Fields, given: Fields, now: Fields): Name[] {
  if (task.address !== given.address) return [];
  const hasMoved = now.address !== given.address && !agree(given, now, PIN);
  return hasMoved || agree(task, given, PIN) ? PLACE : ['address'];
}

/** Of the `changed` fields, those that the task still has as they were `given`, with their values `now`. */
export function followedChanges(
  task: Fields,
  given: Fields,
  now: Fields,
  changed = changedNames(given, now)
) {
  const place = followedPlace(task, given, now);
  return pickFields(
    now,
    changed.filter(name =>
      PLACE.includes(name)
        ? place.includes(name)
        : agree(task, given, groupOf(name))
    )
  );
}
