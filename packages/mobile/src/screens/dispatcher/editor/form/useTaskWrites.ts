// The editor's calls: a task, or a pickup and its drop, is created once and changed from then on.
import {
  bookingApi,
  routeApi,
  taskApi,
  type BookingOffer,
  type JobRequest,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import { useRef, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useHttp } from '../../../../hooks/server/useHttp';
import { useOrganisation } from '../../../../hooks/useMembership';
import { createOnce } from '../../../../services/createOnce';
import {
  editedFields,
  fieldsToSend,
  toFields,
  toPickupFields,
  type CheckedValues,
} from './taskForm';

export function useTaskWrites(id: string) {
  const http = useHttp();
  const { timezone } = useOrganisation();
  const [pickupId] = useState(() => uuid());
  const [mayExist, setMayExist] = useState(false);
  const [sendOnce] = useState(() => createOnce<CheckedValues>(setMayExist));
  const savedPickup = useRef<Partial<TaskFields>>(null);

  async function send(values: CheckedValues) {
    const { type, ...task } = { id, ...toFields(values, timezone) };
    if (!values.pickup.wanted)
      return http.call(taskApi.create, { body: { ...task, type } });
    const pickup = toPickupFields(values, timezone);
    const { drop } = await http.call(taskApi.createPair, {
      body: { pickup: { ...pickup, id: pickupId }, drop: task },
    });
    savedPickup.current = pickup;
    return drop;
  }

  const create = async (values: CheckedValues) =>
    (await sendOnce(values, send)).created;

  async function change(
    task: Task,
    fields: Partial<TaskFields>,
    values: CheckedValues
  ) {
    const { version } = task;
    const pickup = savedPickup.current && toPickupFields(values, timezone);
    const pickupFields = fieldsToSend(savedPickup.current ?? {}, pickup ?? {});
    if (Object.keys(pickupFields).length > 0) {
      const other = await http.call(taskApi.get, { params: { id: pickupId } });
      const edits = [
        { id, version, fields },
        { id: pickupId, version: other.version, fields: pickupFields },
      ];
      const { tasks } = await http.call(routeApi.move, { body: { edits } });
      savedPickup.current = pickup;
      return tasks.find(saved => saved.id === id)!;
    }
    if (Object.keys(fields).length === 0) return task;
    return http.call(taskApi.update, {
      params: { id },
      body: { ...fields, version },
    });
  }

  /** What Find a slot asks about, and books. */
  function jobOf(saved: Task | null, values: CheckedValues): JobRequest {
    if (saved) {
      const fields = editedFields(saved, values, timezone);
      return { edit: { id, version: saved.version, fields } };
    }
    const task = { id, ...toFields(values, timezone) };
    if (!values.pickup.wanted) return { task };
    return {
      task: { ...task, type: 'delivery' },
      pickup: { id: pickupId, ...toPickupFields(values, timezone) },
    };
  }

  async function book(job: JobRequest, offer: BookingOffer) {
    const task = await http.call(bookingApi.book, { body: { ...job, offer } });
    const { version, windowStart, windowEnd } = task;
    if (windowStart === offer.windowStart && windowEnd === offer.windowEnd)
      return task;
    // An earlier press, whose answer was lost, booked it at another time.
    return http.call(bookingApi.book, {
      body: { edit: { id, version }, offer },
    });
  }

  return { create, change, jobOf, book, mayExist };
}
