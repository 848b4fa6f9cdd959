// What the map frames, and when. It holds still through changes that others make.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import type { MapDriver, MapPoint } from '../../../../device/types';
import { depotAt } from '../../../../helpers/depots';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useStableHandler } from '../../../../hooks/useStableHandler';
import { tasksIn } from '../day/filters';
import type { BoardView } from './useBoardView';

export function useMapFit(
  view: BoardView,
  date: string,
  pins: readonly MapPoint[],
  vans: readonly MapDriver[]
) {
  const { groups, tasks, framing, onlyDriverId } = view;
  const navigation = useNavigation();
  const { depots } = useOrganisation();
  const frame = useStableHandler(view.frame);
  const hasPins = pins.length > 0;

  useEffect(() => frame(onlyDriverId), [frame, date, onlyDriverId, hasPins]);
  // Tasks that are added on another screen should be in view on coming back.
  useEffect(() => {
    if (!navigation.isFocused()) frame();
  }, [frame, navigation, tasks.length]);

  return useMemo(() => {
    const framed = groups.filter(
      ({ group }) => group.driverId === framing.driverId
    );
    const starts = (framed.length > 0 ? framed : groups)
      .filter(({ stops }) => stops.length > 0)
      .flatMap(({ group }) => depotAt(depots, group.driver?.startPlace) ?? []);
    const route = [
      ...tasksIn(framed),
      ...vans.filter(van => van.id === framing.driverId && !van.stale),
    ];
    const points = [route, pins].find(list => list.length > 0) ?? vans;
    return { key: String(framing.turn), points: [...points, ...starts] };
  }, [depots, framing, groups, pins, vans]);
}
