// A task as a standing order would repeat it.
import {
  JOB_FIELDS,
  REPEATED_FIELDS,
  typedDuration,
  type RepeatedStop,
  type Task,
  type TaskFields,
} from '@vanward/shared';
import { pickFields } from '../tasks/followedChanges';
import type { ClientRow } from '../rows/clientRows';

const PLACE = ['address', 'lat', 'lng'] as const;
const NOT_OF_A_STOP: string[] = [...JOB_FIELDS, ...PLACE, 'type', 'date'];

/** Those fields of a task in clock times. Whatever it has from its client is left to the client, so that it goes on following them. */
export function stopOfTask(
  task: Task,
  client: ClientRow | undefined,
  names: (keyof TaskFields)[] = REPEATED_FIELDS
) {
  const stop: Partial<RepeatedStop> = pickFields(
    { ...task, durationMin: typedDuration(task) },
    names.filter(name => !NOT_OF_A_STOP.includes(name))
  );
  const fromClient = {
    clientName: client?.name,
    clientPhone: client?.phone,
    clientEmail: client?.email,
    durationMin: client?.durationMin,
  };
  for (const name of Object.keys(fromClient) as (keyof typeof fromClient)[])
    if (name in stop && stop[name] === fromClient[name]) stop[name] = null;

  const { address, lat, lng, pinSource } = task;
  if ([...PLACE, 'clientId' as const].some(name => names.includes(name)))
    stop.place = PLACE.every(name => task[name] === client?.[name])
      ? null
      : { address, lat, lng, pinSource };
  return stop;
}
