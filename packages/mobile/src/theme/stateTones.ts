// The tone in which each task state is shown.
import type { TaskState } from '@vanward/shared';
import type { Tone } from './themes';

export const STATE_TONES: Record<TaskState, Tone> = {
  unassigned: 'neutral',
  assigned: 'info',
  en_route: 'progress',
  arrived: 'progress',
  loading: 'progress',
  completed: 'success',
  failed: 'trouble',
  cancelled: 'neutral',
};
