// The menu of everything that can be done to one task, or to several together.
import { useNavigation } from '@react-navigation/native';
import { countOf, isActive, isOpen, STEPS, type Task } from '@vanward/shared';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ban from 'lucide-react-native/icons/ban';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { DispatcherNavigation } from '../../navigation/dispatcherRoutes';
import { MenuButton, type MenuItem } from '../ui';
import { useTaskActions, type TaskActions } from './taskActions';
import { dayAfter, nameTasks } from './taskWords';

interface TaskMenuProps {
  tasks: readonly Task[];
  /** Leaves out Open and Edit, for a screen that has them already. */
  changesOnly?: boolean;
}

/** Open, and not yet started. */
export const isWaiting = ({ state }: Task) => isOpen(state) && !isActive(state);

function changeItems(
  tasks: readonly Task[],
  only: Task | undefined,
  actions: TaskActions
): (MenuItem | false)[] {
  const { today, openSheet } = actions;
  const open = tasks.filter(task => isOpen(task.state));
  const waiting = tasks.filter(isWaiting);
  const [first] = waiting;
  const cancellable = tasks.filter(task =>
    STEPS.cancel.from.includes(task.state)
  );
  const onlyOpen = !!only && isOpen(only.state);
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
    !!first && {
      label: `Carry to ${dayAfter(first.date, today).name}`,
      icon: CalendarArrowDown,
      onPress: () => actions.carry(waiting),
    },
    onlyOpen &&
      !!only.driverId && {
        label: only.locked ? 'Unlock' : 'Lock to this driver',
        icon: only.locked ? LockOpen : Lock,
        onPress: () => actions.toggleLock(only),
      },
    only?.state === 'failed' &&
      !only.retriedAsId && {
        label: 'Try again',
        icon: RotateCcw,
        onPress: () => openSheet('retry', tasks),
      },
    cancellable.length > 0 && {
      label: only
        ? 'Cancel task'
        : `Cancel ${countOf(cancellable.length, 'task')}`,
      icon: Ban,
      destructive: true,
      onPress: () => actions.cancel(cancellable),
    },
  ];
}

export default function TaskMenu({ tasks, changesOnly }: TaskMenuProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const actions = useTaskActions();
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const items: MenuItem[] = changeItems(tasks, only, actions)
    .filter(item => item !== false)
    .map(item => ({ ...item, disabled: actions.offline }));
  if (only && !changesOnly) {
    const params = { taskId: only.id };
    items.unshift(
      {
        label: 'Open',
        icon: FileText,
        onPress: () => navigation.navigate('TaskDetail', params),
      },
      {
        label: 'Edit',
        icon: Pencil,
        onPress: () => navigation.navigate('EditTask', params),
      }
    );
  }
  return (
    <MenuButton
      label={`Actions for ${only?.title ?? nameTasks(tasks)}`}
      items={items}
      disabled={items.length === 0}
    />
  );
}
