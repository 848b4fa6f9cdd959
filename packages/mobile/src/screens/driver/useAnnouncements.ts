// Brings news to a driver wherever they are in the app, and opens the task of a pressed notice.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  useOverlayActions,
  type Toast,
} from '../../components/ui/overlays/overlayContext';
import { useDevice } from '../../device/DeviceProvider';
import type { DriverNavigation } from '../../navigation/driverRoutes';
import { NEWS_TITLE, summariseNews } from '../../store/driver/routeNews';
import { useAppSelector } from '../../store/hooks';
import { selectNews } from '../../store/shift/shiftSlice';

export function useAnnouncements(todayChosen: boolean) {
  const { notices } = useDevice();
  const navigation = useNavigation<DriverNavigation>();
  const { toast, dismissToast } = useOverlayActions();
  const news = useAppSelector(selectNews);
  const announced = useRef(news);
  // Today has a banner of its own.
  const onToday = useIsFocused() && todayChosen;

  useEffect(() => {
    const fresh = news !== announced.current && news.length > 0;
    announced.current = news;
    if (!fresh || onToday) return;
    const shown: Toast = {
      tone: 'info',
      message: NEWS_TITLE,
      detail: summariseNews(news),
    };
    toast(shown);
    return () => dismissToast(shown);
  }, [news, onToday, toast, dismissToast]);

  useEffect(
    () =>
      notices.onPress(taskId => navigation.navigate('DriverTask', { taskId })),
    [notices, navigation]
  );
}
