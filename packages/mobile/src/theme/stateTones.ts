// The tone in which each state of a task or visit is shown.
import type { TaskState, VisitState } from '@vanward/shared';
import type { Tone } from './themes';

export const STATE_TONES: Record<TaskState | VisitState, Tone> = {
  unassigned: 'neutral',
  assigned: 'info',
  en_route: 'progress',
  arrived: 'progress',
  loading: 'progress',
  completed: 'success',
  failed: 'trouble',
  cancelled: 'neutral',
  put_back: 'neutral',
  unfinished: 'neutral',
};
