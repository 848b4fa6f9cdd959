// What can be done with the whole day. A phone has room for them only in the menu.
import { useNavigation } from '@react-navigation/native';
import { t } from '@vanward/shared';
import Banknote from 'lucide-react-native/icons/banknote';
import Copy from 'lucide-react-native/icons/copy';
import FileUp from 'lucide-react-native/icons/file-up';
import RouteIcon from 'lucide-react-native/icons/route';
import Scan from 'lucide-react-native/icons/scan';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { useOpenClients } from '../../../../components/clients/useOpenClients';
import { useExportItems } from '../../../../components/exports/useExportItems';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import {
  carryItem,
  labelsItem,
} from '../../../../components/tasks/taskMenuItems';
import { useBoardChanges } from '../../../../components/tasks/useBoardChanges';
import {
  Button,
  IconButton,
  MenuButton,
  type UiAction,
} from '../../../../components/ui';
import { useInUse } from '../../../../hooks/useInUse';
import { useWide } from '../../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { selectNextUndoStep } from '../../../../store/board/boardSlice';
import { useAppSelector } from '../../../../store/hooks';
import { useRoomFor } from '../../../../theme/textScale';
import { space } from '../../../../theme/tokens';
import type { Day } from '../day/buildDay';
import type { BoardView } from '../view/useBoardView';

interface DayActionsProps {
  day: Day;
  view: BoardView;
  date: string;
  showKeys: UiAction;
}

const BUTTONS_FROM = 720;

export default function DayActions({
  day,
  view,
  date,
  showKeys,
}: DayActionsProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const actions = useTaskActions();
  const { undo } = useBoardChanges();
  const lastStep = useAppSelector(selectNextUndoStep);
  const exportItems = useExportItems();
  const openClients = useOpenClients();
  const hasClients = useInUse('clients');
  const wide = useWide();
  const asButtons = useRoomFor(BUTTONS_FROM) && wide;
  const fitMap = day.tasks.length > 0 && {
    label: t('Fit the map to the tasks'),
    icon: Scan,
    onPress: () => view.frame(),
  };
  const screens = [
    {
      label: t('Import', { context: 'verb' }),
      icon: FileUp,
      onPress: () => navigation.navigate('Import', { date }),
    },
    {
      label: t('Plan day'),
      icon: RouteIcon,
      onPress: () => navigation.navigate('PlanDay', { date }),
    },
  ];
  const items = [
    ...(asButtons ? [] : [...screens, fitMap]),
    {
      label: t('Undo the last change'),
      detail: lastStep?.summary,
      icon: Undo2,
      disabled: actions.offline || !lastStep,
      onPress: () => undo(),
    },
    day.tasks.some(task => task.state === 'assigned') && {
      label: t('Tell clients'),
      icon: Send,
      onPress: () => navigation.navigate('TellClients', { date }),
    },
    carryItem(day.tasks, actions, 'unfinished'),
    day.tasks.some(task => task.driverId && task.state !== 'cancelled') && {
      label: t('Copy routes to…'),
      icon: Copy,
      disabled: actions.offline,
      onPress: () => actions.openSheet('copyRoutes', day.tasks),
    },
    day.groups.some(group => group.driver && group.tasks.length > 0) &&
      exportItems.runSheets({ date }),
    labelsItem(day.tasks, actions),
    day.tasks.some(task => task.amountDue || task.outcome?.amountCollected) && {
      label: t('Money collected'),
      icon: Banknote,
      onPress: () => actions.openSheet('payments', day.tasks),
    },
    day.tasks.length > 0 && exportItems.tasks({ from: date, to: date }),
    !hasClients && openClients,
    wide && showKeys,
  ];
  return (
    <View style={styles.actions}>
      {asButtons &&
        screens.map(screen => (
          <Button key={screen.label} variant="floating" {...screen} />
        ))}
      {asButtons && fitMap && <IconButton variant="floating" {...fitMap} />}
      <MenuButton
        label={t('Actions for the day')}
        variant="floating"
        items={items}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignSelf: 'flex-end', gap: space.s },
});
