// Saves a task and its documents, and recovers from a save that someone else's has overtaken.
import { MESSAGES, taskApi, type Task, type TaskDetail } from '@vanward/shared';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useZodForm } from '../../../../components/forms';
import { useHttp } from '../../../../hooks/server/useHttp';
import { useOrganisation } from '../../../../hooks/useMembership';
import { ApiError } from '../../../../services/ApiError';
import { useAppDispatch } from '../../../../store/hooks';
import { recordsReceived } from '../../../../store/live/liveSlice';
import { refreshQueries } from '../../../../store/queryCache';
import { mergeEdits } from './mergeEdits';
import {
  changedFields,
  taskFormSchema,
  toFields,
  toValues,
  type CheckedValues,
  type TaskValues,
} from './taskForm';
import { useDocuments } from './useDocuments';

const DOCUMENTS_UNSENT = {
  message: 'The task is saved, but not all of its documents',
  detail: 'Remove those marked below, or save again to retry.',
};

export function useTaskForm(
  opened: TaskDetail | null,
  initial: TaskValues,
  onSaved: (task: Task) => void
) {
  const http = useHttp();
  const dispatch = useAppDispatch();
  const { timezone } = useOrganisation();
  const documents = useDocuments(opened?.documents ?? []);
  const [id] = useState(() => opened?.id ?? uuid());
  const [saved, setSaved] = useState<Task | null>(opened);
  const unanswered = useRef<CheckedValues | null>(null);
  const [notice, setNotice] = useState<{
    message: string;
    detail: string;
  } | null>(null);

  // An unanswered creation is repeated exactly, which gives its first version back.
  // Later edits then follow as a change, which cannot overwrite someone else's.
  async function create(values: CheckedValues) {
    const sent = unanswered.current ?? values;
    unanswered.current = sent;
    try {
      const task = await http.call(taskApi.create, {
        body: { id, ...toFields(sent, timezone) },
      });
      setSaved(task);
      return task;
    } catch (error) {
      if (error instanceof ApiError && !error.retryable)
        unanswered.current = null;
      throw error;
    }
  }

  async function update(task: Task, values: CheckedValues) {
    const changed = changedFields(task, values, timezone);
    if (Object.keys(changed).length === 0) return task;
    return http.call(taskApi.update, {
      params: { id },
      body: { ...changed, version: task.version },
    });
  }

  async function reload(before: Task) {
    const fresh = await http.call(taskApi.get, { params: { id } });
    const theirs = toValues(fresh, timezone);
    const { values, summary } = mergeEdits(
      toValues(before, timezone),
      form.getValues(),
      theirs
    );
    form.reset(theirs);
    form.reset(values, { keepDefaultValues: true });
    documents.reload(fresh.documents);
    setSaved(fresh);
    setNotice({ message: MESSAGES.taskChanged, detail: summary });
  }

  async function save(values: CheckedValues): Promise<void> {
    setNotice(null);
    const before = saved ?? (await create(values));
    try {
      const task = await update(before, values);
      setSaved(task);
      dispatch(recordsReceived({ tasks: [task] }));
      const whole = await documents.save(id);
      dispatch(refreshQueries([taskApi.get]));
      if (whole) onSaved(task);
      else setNotice(DOCUMENTS_UNSENT);
    } catch (error) {
      if (error instanceof ApiError && error.status === 409)
        await reload(before);
      else throw error;
    }
  }

  const { form, dirty, ...state } = useZodForm(taskFormSchema, initial, save);
  return {
    ...state,
    dirty: dirty || documents.dirty,
    saved,
    notice,
    documents,
  };
}
