// The changes that a menu offers for some tasks, each only where it applies.
import {
  hasLabels,
  HELD_STATES,
  isDelivered,
  isOpen,
  isUnstarted,
  STEPS,
  t,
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
  { offline, carry, ...calendar }: TaskActions,
  which: 'chosen' | 'unfinished'
): MenuItem | false {
  const waiting = tasks.filter(isUnstarted);
  const [first] = waiting;
  return (
    !!first && {
      label: carryTarget(first.date, calendar).labels[which],
      detail:
        tasks.length > 1
          ? t(
              '{count, plural, one {# task not yet started} other {# tasks not yet started}}',
              { count: waiting.length }
            )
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
    label: t('Print labels…'),
    icon: Tags,
    disabled: offline,
    onPress: () => openSheet('labels', tasks),
  };

export function changeItems(
  tasks: readonly Task[],
  only: Task | undefined,
  actions: TaskActions,
  hasFleet: boolean
): (MenuItem | false)[] {
  const { openSheet } = actions;
  const open = tasks.filter(task => isOpen(task.state));
  const waiting = tasks.filter(task => task.state === 'assigned');
  const [first] = waiting;
  const cancellable = tasks.filter(task =>
    STEPS.cancel.from.includes(task.state)
  );
  const repeatable = tasks.filter(task => !task.standingOrderId);
  const onlyOpen = !!only && isOpen(only.state);
  const nextTry = only && !only.retriedAsId && nextTryWords(only);
  return [
    open.length > 0 && {
      label: t('Assign to…'),
      icon: UserRound,
      onPress: () => openSheet('assign', open),
    },
    onlyOpen &&
      hasFleet && {
        label: t('Best driver'),
        icon: UserRoundSearch,
        onPress: () => openSheet('bestDriver', open),
      },
    !!first?.driverId &&
      waiting.every(task => task.driverId === first.driverId) && {
        label: t('Move within the route…'),
        icon: ArrowUpDown,
        onPress: () => openSheet('reorder', waiting),
      },
    onlyOpen && {
      label: t('Change day or time…'),
      icon: CalendarClock,
      onPress: () => openSheet('reschedule', open),
    },
    !only &&
      open.length > 0 && {
        label: t('Edit together…'),
        detail: t('Date, window, duration, priority'),
        icon: Pencil,
        onPress: () => openSheet('editTogether', open),
      },
    carryItem(tasks, actions, 'chosen'),
    repeatable.length > 0 && {
      label: t('Repeat…'),
      icon: Repeat,
      onPress: () => openSheet('repeat', repeatable),
    },
    onlyOpen &&
      !!only.driverId &&
      (hasFleet || only.locked) && {
        label: only.locked ? t('Unlock') : t('Lock to this driver'),
        icon: only.locked ? LockOpen : Lock,
        onPress: () => actions.toggleLock(only),
      },
    !!only && tracksParcels(only) && labelsItem(tasks, actions),
    !!only &&
      HELD_STATES.includes(only.state) && {
        label: t('Record the outcome…'),
        icon: ClipboardPen,
        onPress: () => openSheet('recordOutcome', tasks),
      },
    !!only &&
      isDelivered(only) && {
        label: t('Mark as a mistake…'),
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
        ? t('Cancel task')
        : t('{count, plural, one {Cancel # task} other {Cancel # tasks}}', {
            count: cancellable.length,
          }),
      icon: Ban,
      destructive: true,
      onPress: () => actions.cancel(cancellable),
    },
  ];
}
