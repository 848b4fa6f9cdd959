// What the timeline asks of the screen around it. None of it may change identity.
import type { BoardHandlers } from '../dispatch/boardContext';

export type TimelineHandlers = Pick<
  BoardHandlers,
  'drag' | 'hovered' | 'onPickUp' | 'onPick'
> & { onDriverPress: (driverId: string) => void };
