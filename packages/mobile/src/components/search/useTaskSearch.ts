// The tasks that match what has been typed so far. Their expected times follow a moment later.
import {
  isOpen,
  MAX_FOUND_TASKS,
  POLL_HOLD_MS,
  searchApi,
  USUAL_FOUND_TASKS,
  type Task,
} from '@vanward/shared';
import { useState } from 'react';
import { useApiQuery } from '../../hooks/server/useApiQuery';
import { useSettled } from '../../hooks/useSettled';

const TYPING_PAUSE_MS = 60;
/** Times take whole routes to work out, so they wait for a longer pause. */
const READING_PAUSE_MS = 200;

export function useTaskSearch(text: string) {
  const typed = text.trim();
  const q = useSettled(typed, TYPING_PAUSE_MS);
  const [widenedFor, setWidenedFor] = useState('');
  const limit = widenedFor === q ? MAX_FOUND_TASKS : USUAL_FOUND_TASKS;
  const { data, error, refetch } = useApiQuery(
    searchApi.find,
    q ? { query: { q, limit } } : null,
    { everyMs: POLL_HOLD_MS }
  );

  // The last answer stays in view until the next one is in.
  const [answer, setAnswer] = useState<{ q: string; tasks: Task[] }>();
  if (!typed && answer) setAnswer(undefined);
  if (typed && typed === q && data && data.tasks !== answer?.tasks)
    setAnswer({ q, tasks: data.tasks });
  const isCurrent = answer?.q === typed;

  const taskIds = (answer?.tasks ?? [])
    .filter(task => task.driverId && isOpen(task.state))
    .map(task => task.id);
  const isRead = useSettled(typed, READING_PAUSE_MS) === typed && isCurrent;
  const expected = useApiQuery(
    searchApi.expectedTimes,
    isRead && taskIds.length > 0 ? { body: { taskIds } } : null,
    { everyMs: POLL_HOLD_MS, keepPrevious: true }
  );

  return {
    /** Undefined until the first answer. */
    tasks: answer?.tasks,
    /** They are for the whole of what is typed. */
    isCurrent,
    times: (!expected.error && expected.data?.times) || [],
    error: typed ? error : undefined,
    refetch,
    showMore: () => setWidenedFor(q),
  };
}
