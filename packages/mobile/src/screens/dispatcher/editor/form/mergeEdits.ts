// Joins what was typed with what someone else saved meanwhile. It works on whatever fields the form has.
import { changedFields } from '../../../../helpers/differences';
import type { TaskValues } from './taskForm';

type FieldName = keyof TaskValues;

const KEPT_BY_CLOSED_TASK: FieldName[] = ['driverId', 'date', 'locked'];

const differingFields = (one: TaskValues, other: TaskValues) =>
  Object.keys(changedFields(one, other)) as FieldName[];

/** What was typed wins, except in the fields that a closed task keeps. */
export function mergeEdits(
  { opened, typed, theirs }: Record<'opened' | 'typed' | 'theirs', TaskValues>,
  isClosed: boolean
) {
  const unlike = differingFields(theirs, typed);
  const mine = differingFields(opened, typed).filter(name =>
    unlike.includes(name)
  );
  const dropped = mine.filter(
    name => isClosed && KEPT_BY_CLOSED_TASK.includes(name)
  );
  const kept = mine.filter(name => !dropped.includes(name));
  const changed = differingFields(opened, theirs);
  const clashing = changed.filter(name => kept.includes(name));
  return {
    values: {
      ...theirs,
      ...Object.fromEntries(kept.map(name => [name, typed[name]])),
    },
    /** The fields that the other person changed, beginning with those that saving would replace. */
    changed: [...new Set([...clashing, ...changed])],
    /** The typed fields that can no longer be saved. */
    dropped,
  };
}
