// A task as a pin on a map.
import { stateLabels, type Task, type TaskState } from '@vanward/shared';
import type { MapPin } from '../device/types';

const LOOKS: Partial<Record<TaskState, MapPin['look']>> = {
  completed: 'done',
  failed: 'failed',
};

/** An unassigned task has no stop number. */
export const taskPin = (
  { id, lat, lng, title, state, pinSource }: Task,
  number: number | null,
  colour: string
): MapPin => ({
  id,
  lat,
  lng,
  colour,
  label: String(number ?? ''),
  title: `${number ? `${number}. ` : ''}${title}, ${stateLabels()[state]}`,
  look: LOOKS[state] ?? (pinSource === 'street' ? 'doubtful' : 'open'),
});
