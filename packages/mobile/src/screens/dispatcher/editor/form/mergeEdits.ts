// Joins what was typed with what someone else saved meanwhile.
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { FIELD_LABELS, type TaskValues } from './taskForm';

const NAMES = Object.keys(FIELD_LABELS) as (keyof TaskValues)[];

function differences(one: TaskValues, other: TaskValues) {
  const shared = copyWithStructuralSharing(one, other);
  return NAMES.filter(name => shared[name] !== one[name]);
}

const listed = (names: (keyof TaskValues)[]) =>
  names.map(name => FIELD_LABELS[name].toLowerCase()).join(', ');

/** What was typed wins. `summary` says which fields to look at. */
export function mergeEdits(
  opened: TaskValues,
  typed: TaskValues,
  theirs: TaskValues
) {
  const mine = differences(opened, typed);
  const changed = differences(opened, theirs);
  const taken = changed.filter(name => !mine.includes(name));
  const clashing = differences(typed, theirs).filter(
    name => mine.includes(name) && changed.includes(name)
  );
  const sentences = [
    taken.length > 0 && `Reloaded: ${listed(taken)}.`,
    ...clashing.map(name => {
      const value = theirs[name];
      const readable =
        name !== 'driverId' &&
        (typeof value === 'string' || typeof value === 'number');
      return `Saving replaces their ${listed([name])}${readable ? `, “${value}”` : ''}.`;
    }),
    'What you typed is still here.',
  ];
  return {
    values: {
      ...theirs,
      ...Object.fromEntries(mine.map(name => [name, typed[name]])),
    },
    summary: sentences.filter(Boolean).join(' '),
  };
}
