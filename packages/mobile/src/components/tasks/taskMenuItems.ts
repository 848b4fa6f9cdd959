// The changes that a menu offers for some tasks, each only where it applies.
import {
  plural,
  hasLabels,
  HELD_STATES,
  isActive,
  isDelivered,
  isOpen,
  STEPS,
  tracksParcels,
  type Task,
} from '@vanward/shared';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Eraser from 'lucide-react-native/icons/eraser';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tags from 'lucide-react-native/icons/tags';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { MenuItem } from '../ui';
import { carryTarget } from './carryWords';
import { nextTryWords } from './nextTryWords';
import type { TaskActions } from './taskActions';

/** Leaves a task that is under way with its day. */
export function carryItem(
  tasks: readonly Task[],
  { today, offline, carry }: TaskActions,
  which: 'chosen' | 'unfinished'
): MenuItem | false {
  const waiting = tasks.filter(
    ({ state }) => isOpen(state) && !isActive(state)
  );
  const [first] = waiting;
  return (
    !!first && {
      label: carryTarget(first.date, today).labels[which],
      detail:
        tasks.length > 1
          ? plural(waiting.length, {
              one: '1 task not yet started',
              other: count => `${count} tasks not yet started`,
            })
          : undefined,
      icon: CalendarArrowDown,
      disabled: offline,
      onPress: () => carry(waiting),
    }
  );
}

/** For one task, one driver's tasks or a whole day's. */
export const labelsItem = (
  tasks: readonly Task[],
  { offline, openSheet }: TaskActions
): MenuItem | false =>
  tasks.some(task => isOpen(task.state) && hasLabels(task)) && {
    label: 'Print labels…',
    icon: Tags,
    disabled: offline,
    onPress: () => openSheet('labels', tasks),
  };

export function changeItems(
  tasks: readonly Task[],
  only: Task | undefined,
  actions: TaskActions
): (MenuItem | false)[] {
  const { openSheet } = actions;
  const open = tasks.filter(task => isOpen(task.state));
  const waiting = tasks.filter(task => task.state === 'assigned');
  const [first] = waiting;
  const cancellable = tasks.filter(task =>
    STEPS.cancel.from.includes(task.state)
  );
  const onlyOpen = !!only && isOpen(only.state);
  const nextTry = only && !only.retriedAsId && nextTryWords(only);
  return [
    open.length > 0 && {
      label: 'Assign to…',
      icon: UserRound,
      onPress: () => openSheet('assign', open),
    },
    onlyOpen && {
      label: 'Best driver',
      icon: UserRoundSearch,
      onPress: () => openSheet('bestDriver', open),
    },
    !!first?.driverId &&
      waiting.every(task => task.driverId === first.driverId) && {
        label: 'Move within the route…',
        icon: ArrowUpDown,
        onPress: () => openSheet('reorder', waiting),
      },
    onlyOpen && {
      label: 'Change day or time…',
      icon: CalendarClock,
      onPress: () => openSheet('reschedule', open),
    },
    !only &&
      open.length > 0 && {
        label: 'Edit together…',
        detail: 'Date, window, duration, priority',
        icon: Pencil,
        onPress: () => openSheet('editTogether', open),
      },
    carryItem(tasks, actions, 'chosen'),
    !!only &&
      !only.standingOrderId && {
        label: 'Repeat…',
        icon: Repeat,
        onPress: () => openSheet('repeat', tasks),
      },
    onlyOpen &&
      !!only.driverId && {
        label: only.locked ? 'Unlock' : 'Lock to this driver',
        icon: only.locked ? LockOpen : Lock,
        onPress: () => actions.toggleLock(only),
      },
    !!only && tracksParcels(only) && labelsItem(tasks, actions),
    !!only &&
      HELD_STATES.includes(only.state) && {
        label: 'Record the outcome…',
        icon: ClipboardPen,
        onPress: () => openSheet('recordOutcome', tasks),
      },
    !!only &&
      isDelivered(only) && {
        label: 'Mark as a mistake…',
        icon: Eraser,
        onPress: () => openSheet('mistake', tasks),
      },
    !!nextTry && {
      label: nextTry.action,
      icon: RotateCcw,
      onPress: () => openSheet('retry', tasks),
    },
    cancellable.length > 0 && {
      label: only
        ? 'Cancel task'
        : plural(cancellable.length, {
            one: 'Cancel 1 task',
            other: count => `Cancel ${count} tasks`,
          }),
      icon: Ban,
      destructive: true,
      onPress: () => actions.cancel(cancellable),
    },
  ];
}
