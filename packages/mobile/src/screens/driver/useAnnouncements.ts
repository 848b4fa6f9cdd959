// Brings changes of route to a driver wherever they are in the app, and opens the task of a pressed notice.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useOverlayActions, type Toast } from '../../context/overlayContext';
import { useDevice } from '../../device/DeviceProvider';
import type { DriverNavigation } from '../../navigation/driverRoutes';
import { selectAnyInHand } from '../../store/driver/inHandSlice';
import {
  routeChangedTitle,
  summariseChanges,
} from '../../store/driver/routeChanges';
import { useAppSelector } from '../../store/hooks';
import { selectUnreadChanges } from '../../store/shift/shiftSlice';

export function useAnnouncements(todayChosen: boolean) {
  const { notices } = useDevice();
  const navigation = useNavigation<DriverNavigation>();
  const { toast, dismissToast } = useOverlayActions();
  const changes = useAppSelector(selectUnreadChanges);
  const announced = useRef(changes);
  // Today has a banner of its own.
  const onToday = useIsFocused() && todayChosen;
  // A client who is signing must not read about other stops.
  const inHand = useAppSelector(selectAnyInHand);

  useEffect(() => {
    if (inHand) return;
    const fresh = changes !== announced.current && changes.length > 0;
    announced.current = changes;
    if (!fresh || onToday) return;
    const shown: Toast = {
      tone: 'info',
      message: routeChangedTitle(),
      detail: summariseChanges(changes),
    };
    toast(shown);
    return () => dismissToast(shown);
  }, [changes, inHand, onToday, toast, dismissToast]);

  useEffect(
    () =>
      notices.onPress(taskId => navigation.navigate('DriverTask', { taskId })),
    [notices, navigation]
  );
}
