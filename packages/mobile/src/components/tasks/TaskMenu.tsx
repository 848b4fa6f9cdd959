// The menu of everything that can be done to one task, or to several together.
import { useNavigation } from '@react-navigation/native';
import { t, type Task } from '@vanward/shared';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useInUse } from '../../hooks/useInUse';
import type { DispatcherNavigation } from '../../navigation/dispatcherRoutes';
import { MenuButton, type MenuItem } from '../ui';
import { useTaskActions } from './taskActions';
import { changeItems } from './taskMenuItems';

interface TaskMenuProps {
  tasks: readonly Task[];
  /** Leaves out Open and Edit, for a screen that has them already. */
  changesOnly?: boolean;
}

export default function TaskMenu({ tasks, changesOnly }: TaskMenuProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const actions = useTaskActions();
  const hasFleet = useInUse('fleet');
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const items: MenuItem[] = changeItems(tasks, only, actions, hasFleet)
    .filter(item => item !== false)
    .map(item => ({ ...item, disabled: actions.offline }));
  if (only)
    items.unshift({
      label: t('Duplicate', { context: 'verb' }),
      icon: Copy,
      disabled: actions.offline,
      onPress: () => navigation.navigate('NewTask', { copyOf: only.id }),
    });
  if (only && !changesOnly) {
    items.unshift(
      {
        label: t('Open', { context: 'verb' }),
        icon: FileText,
        onPress: () => actions.open(only.id),
      },
      {
        label: t('Edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditTask', { taskId: only.id }),
      }
    );
  }
  if (items.length === 0) return null;
  return (
    <MenuButton
      label={t(
        '{count, plural, =1 {Actions for {task}} other {Actions for # tasks}}',
        { count: tasks.length, task: only?.title ?? '' }
      )}
      items={items}
    />
  );
}
