// How the linked task that can follow a closed one is named.
import { isMistake, restOf, t, type Task } from '@vanward/shared';
import { shortTitle } from './taskWords';

/** Null where nothing is left to do. */
export function nextTryWords(task: Task) {
  const title = shortTitle(task);
  const again = {
    action: t('Try again', { context: 'task' }),
    subtitle: t('As a copy of “{task}”', { task: title }),
    done: t('“{task}” will be tried again', { task: title }),
    made: t('A new task was made to try again'),
    items: [],
  };
  if (task.state === 'failed') return again;
  if (isMistake(task))
    return { ...again, made: t('A new task takes its place') };
  const items = restOf(task);
  if (items.length === 0) return null;
  return {
    action: t('Send the rest'),
    subtitle: t('As a new task that finishes “{task}”', { task: title }),
    done: t('The rest of “{task}” will be sent', { task: title }),
    made: t('A new task was made to send the rest'),
    items,
  };
}
