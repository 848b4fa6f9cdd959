// Optimise, and the menu of what else can be done with a whole group.
import { useNavigation } from '@react-navigation/native';
import {
  driverOn,
  isOpen,
  OPTIMISE_MAX_TASKS,
  OPTIMISE_MIN_TASKS,
  t,
} from '@vanward/shared';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Focus from 'lucide-react-native/icons/focus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import RouteIcon from 'lucide-react-native/icons/route';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useExportItems } from '../../../../components/exports/useExportItems';
import CallButton from '../../../../components/door/CallButton';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import {
  carryItem,
  labelsItem,
} from '../../../../components/tasks/taskMenuItems';
import { Button, MenuButton } from '../../../../components/ui';
import { useInUse } from '../../../../hooks/useInUse';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { space } from '../../../../theme/tokens';
import { useBoardHandlers } from '../boardContext';
import type { Group } from '../day/buildDay';
import { isOverload } from '../day/limitLines';
import { useCramped } from '../list/useCramped';

interface GroupActionsProps {
  group: Group;
  date: string;
}

export default function GroupActions({
  group: { driver, tasks, brokenLimits },
  date,
}: GroupActionsProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const actions = useTaskActions();
  const { onOptimise, onSelect, onShowOnly } = useBoardHandlers();
  const exportItems = useExportItems();
  const hasFleet = useInUse('fleet');
  const cramped = useCramped();
  const [optimising, setOptimising] = useState(false);
  const open = tasks.filter(task => isOpen(task.state));
  const mayReload =
    !!driver?.startPlace &&
    (driverOn(driver, date).reloadMin !== null ||
      brokenLimits.some(isOverload));

  const handleOptimise = async (driverId: string) => {
    setOptimising(true);
    await onOptimise(driverId);
    setOptimising(false);
  };
  const optimise = !!driver &&
    open.length >= OPTIMISE_MIN_TASKS && {
      label: open.length > OPTIMISE_MAX_TASKS ? t('Plan route') : t('Optimise'),
      disabled: actions.offline,
      onPress: () => handleOptimise(driver.id),
    };
  return (
    <>
      {optimise && !cramped && (
        <Button
          variant="plain"
          busy={optimising}
          {...optimise}
          style={styles.optimise}
        />
      )}
      {!!driver?.phone && !cramped && (
        <CallButton
          phone={driver.phone}
          label={t('Call {driver}', { driver: driver.name })}
        />
      )}
      <MenuButton
        label={
          driver
            ? t('Actions for {driver}’s route', { driver: driver.name })
            : t('Actions for unassigned tasks')
        }
        items={[
          cramped && optimise && { ...optimise, icon: RouteIcon },
          !!driver &&
            hasFleet && {
              label: t('Show only this route'),
              icon: Focus,
              onPress: () => onShowOnly(driver.id),
            },
          open.length > 0 && {
            label: t('Select the open tasks'),
            icon: ListChecks,
            onPress: () => onSelect(open),
          },
          driver?.active !== false && {
            label: t('Add a task'),
            icon: Plus,
            onPress: () =>
              navigation.navigate('NewTask', {
                date,
                ...(driver && { driverId: driver.id }),
              }),
          },
          mayReload &&
            open.length > 0 && {
              label: t('Add a reload…'),
              icon: Warehouse,
              disabled: actions.offline,
              onPress: () => actions.openSheet('reload', open),
            },
          !!driver &&
            hasFleet &&
            open.length > 0 && {
              label: t('Hand over the rest…'),
              icon: ArrowRightLeft,
              disabled: actions.offline,
              onPress: () => actions.openSheet('handOver', open),
            },
          carryItem(tasks, actions, 'unfinished'),
          !!driver &&
            tasks.length > 0 &&
            exportItems.runSheets({ date, driverId: driver.id }),
          !!driver && labelsItem(tasks, actions),
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ optimise: { paddingHorizontal: space.s } });
