// How the linked task that can follow a closed one is named.
import { isMistake, restOf, type Task } from '@vanward/shared';
import { shortTitle } from './taskWords';

/** Null where nothing is left to do. */
export function nextTryWords(task: Task) {
  const title = shortTitle(task);
  const again = {
    action: 'Try again',
    subtitle: `As a copy of “${title}”`,
    done: `“${title}” will be tried again`,
    made: 'A new task was made to try again',
    items: [],
  };
  if (task.state === 'failed') return again;
  if (isMistake(task)) return { ...again, made: 'A new task takes its place' };
  const items = restOf(task);
  if (items.length === 0) return null;
  return {
    action: 'Send the rest',
    subtitle: `As a new task that finishes “${title}”`,
    done: `The rest of “${title}” will be sent`,
    made: 'A new task was made to send the rest',
    items,
  };
}
