// What the calendar's parts can do. It keeps its identity, so it redraws none of them.
import { createContext, useContext, type KeyboardEvent } from 'react';
import type { DragController } from '../../../components/drag';
import type { Placement } from '../../../components/tasks/useReschedule';
import type { Watched } from '../../../helpers/watched';
import type { DispatcherStackParams } from '../../../navigation/dispatcherRoutes';
import type { Held } from './moving/placements';

/** Some of a driver's stops, which the tray lists in place of the unscheduled ones. */
export interface Listing {
  driverId: string;
  /** All of them, without this. */
  taskIds?: readonly string[];
}

export interface CalendarHandlers {
  drag: DragController<Held, Placement>;
  /** The part that the keyboard has reached, or the task that it is moving. It takes the focus wherever it is drawn. */
  followedId: Watched<string | null>;
  onOpen: (taskId: string) => void;
  onKey: (held: Held, event: KeyboardEvent) => void;
  onList: (listing: Listing | null) => void;
  onNewTask: (params: DispatcherStackParams['NewTask']) => void;
  onShowDay: (date: string) => void;
}

export const CalendarContext = createContext<CalendarHandlers | null>(null);

export function useCalendar() {
  const handlers = useContext(CalendarContext);
  if (!handlers) throw new Error('This part belongs inside the calendar.');
  return handlers;
}
