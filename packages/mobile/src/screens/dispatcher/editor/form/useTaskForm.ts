// Saves a task and its documents, and recovers from a save that someone else's has overtaken.
import {
  isActive,
  isOpen,
  taskApi,
  type BookingOffer,
  type Task,
  type TaskDetail,
  type TaskState,
} from '@vanward/shared';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useAddressesBeforeSaving } from '../../../../components/address/useExactAddress';
import { useZodForm } from '../../../../components/forms';
import { underWayQuestion } from '../../../../components/tasks/taskWords';
import { useConfirm } from '../../../../components/ui';
import { useHttp } from '../../../../hooks/server/useHttp';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useSettled } from '../../../../hooks/useSettled';
import { ApiError } from '../../../../services/ApiError';
import { useAppDispatch } from '../../../../store/hooks';
import { recordsReceived } from '../../../../store/live/liveSlice';
import { refreshQueries } from '../../../../store/queryCache';
import { mergeEdits } from './mergeEdits';
import {
  editedFields,
  taskFormSchema,
  toValues,
  type CheckedValues,
  type TaskValues,
} from './taskForm';
import { useDocuments } from './useDocuments';
import { useTaskWrites } from './useTaskWrites';
import { useThisDayOrOnwards } from './useThisDayOrOnwards';

export interface Conflict extends ReturnType<typeof mergeEdits> {
  theirs: TaskValues;
  /** Null if the state is as it was. */
  newState: TaskState | null;
  keepTheirs: (name: keyof TaskValues) => void;
}

/** Save is off for this long after a conflict shows, so that a double press cannot pass it unread. */
const REVIEW_MS = 1500;

const isStale = (error: unknown) =>
  error instanceof ApiError && error.code === 'stale';

export function useTaskForm(
  opened: TaskDetail | null,
  initial: TaskValues,
  onSaved: (task: Task, booked: boolean) => void
) {
  const http = useHttp();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const thisDayOrOnwards = useThisDayOrOnwards();
  const { timezone } = useOrganisation();
  const documents = useDocuments(opened?.documents ?? []);
  const [id] = useState(() => opened?.id ?? uuid());
  const [saved, setSaved] = useState<Task | null>(opened);
  const { create, change, jobOf, book, mayExist } = useTaskWrites(id);
  const [conflict, setConflict] = useState<Conflict | null>(null);
  const reviewed = useSettled(conflict, REVIEW_MS);
  const [documentsUnsent, setDocumentsUnsent] = useState(false);

  const findAddresses = useAddressesBeforeSaving('place', 'pickup.place');
  const [seekingFor, setSeekingFor] = useState<CheckedValues | null>(null);

  /** Gives null if the dispatcher would rather leave the task with the driver who has started it. */
  async function update(task: Task, values: CheckedValues) {
    const changed = editedFields(task, values, timezone);
    const interrupts =
      isActive(task.state) && ('driverId' in changed || 'date' in changed);
    if (interrupts && !(await confirm(underWayQuestion([task])))) return null;
    return thisDayOrOnwards(task, changed, () => change(task, changed, values));
  }

  async function reload(before: Task) {
    const fresh = await http.call(taskApi.get, { params: { id } });
    const theirs = toValues(fresh, timezone);
    const merged = mergeEdits(
      { opened: toValues(before, timezone), typed: form.getValues(), theirs },
      !isOpen(fresh.state)
    );
    function keepTheirs(name: keyof TaskValues) {
      form.setValue(name, theirs[name], { shouldDirty: true });
      if (name === 'windowEnd') keepTheirs('windowDays');
    }
    form.reset(theirs);
    form.reset(merged.values, { keepDefaultValues: true });
    documents.reload(fresh.documents);
    setSaved(fresh);
    const newState = fresh.state === before.state ? null : fresh.state;
    setConflict({ ...merged, theirs, newState, keepTheirs });
  }

  async function finish(task: Task, booked: boolean) {
    setSaved(task);
    setConflict(null);
    dispatch(recordsReceived({ tasks: [task] }));
    const whole = await documents.save(id);
    dispatch(refreshQueries([taskApi.get]));
    if (whole) onSaved(task, booked);
    else setDocumentsUnsent(true);
  }

  async function save(values: CheckedValues): Promise<void> {
    setDocumentsUnsent(false);
    const before = saved ?? (await create(values));
    try {
      const task = await update(before, values);
      if (task) await finish(task, false);
    } catch (error) {
      if (isStale(error)) await reload(before);
      else throw error;
    }
  }

  async function findSlot() {
    await findAddresses(form);
    await form.handleSubmit(values => setSeekingFor(values))();
  }

  async function backToReview() {
    if (saved) await reload(saved);
    setSeekingFor(null);
  }

  async function saveInSlot(values: CheckedValues, offer: BookingOffer) {
    try {
      const task = await book(jobOf(saved, values), offer);
      setSeekingFor(null);
      // The form stays open if a document is refused, and must not undo the booking.
      form.reset(toValues(task, timezone));
      await finish(task, true);
    } catch (error) {
      if (isStale(error)) await backToReview();
      else throw error;
    }
  }

  const { form, dirty, ...state } = useZodForm(
    taskFormSchema,
    initial,
    save,
    findAddresses
  );
  return {
    ...state,
    form,
    dirty: dirty || documents.dirty,
    saved,
    /** Nothing has been created yet, so it can still become a pair or stop being one. */
    isNew: !saved && !mayExist,
    conflict,
    /** A conflict has only just been shown. */
    reviewing: !!conflict && conflict !== reviewed,
    documentsUnsent,
    documents,
    findSlot,
    /** For the sheet of Find a slot, while it is open. */
    slotSearch: seekingFor && {
      job: jobOf(saved, seekingFor),
      date: seekingFor.date,
      driverId: seekingFor.driverId,
      locked: seekingFor.locked,
      urgent: seekingFor.priority === 'urgent',
      onBook: (offer: BookingOffer) => saveInSlot(seekingFor, offer),
      onStale: backToReview,
      onClose: () => setSeekingFor(null),
    },
  };
}
