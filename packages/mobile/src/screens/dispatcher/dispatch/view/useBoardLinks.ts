// Follows a link to one task or one driver, then takes it out of the address.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { DispatcherTabProps } from '../../../../navigation/dispatcherRoutes';
import type { Day } from '../day/buildDay';
import { NO_FILTERS } from '../day/filters';
import type { BoardView } from './useBoardView';

type ScreenProps = DispatcherTabProps<'Dispatch'>;

export function useBoardLinks(day: Day, view: BoardView) {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { params } = useRoute<ScreenProps['route']>();
  const task = day.tasks.find(({ id }) => id === params?.taskId);
  const driver = day.groups.find(
    ({ driverId }) => driverId === params?.driverId
  )?.driver;
  const linkedId = (task ?? driver)?.id;

  const follow = useEffectEvent(() => {
    view.filter({ ...NO_FILTERS, driverId: driver?.id });
    if (task) view.reveal(task, 'list');
    navigation.setParams({ taskId: undefined, driverId: undefined });
  });
  useEffect(() => {
    if (linkedId) follow();
  }, [linkedId]);
}
