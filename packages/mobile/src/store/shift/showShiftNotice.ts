// Keeps the on-shift notification up, naming the next stop and any change to the route.
import type { ShiftNotice } from '../../device/types';
import {
  nextTask,
  selectMyTasks,
  selectOnShift,
  serverToday,
} from '../driver/driverSelectors';
import type { DriverSession } from '../driver/driverSession';
import { NEWS_TITLE, summariseNews } from '../driver/routeNews';
import type { RootState } from '../types';
import { selectNews, selectPermission, selectResting } from './shiftSlice';

function noticeFor(state: RootState): ShiftNotice {
  const next = nextTask(selectMyTasks(state), serverToday(state));
  const news = selectNews(state);
  const sharing = selectResting(state)
    ? 'Location is paused until you have a task'
    : 'Sharing your location';
  return {
    title: next ? `Next: ${next.title}` : 'On shift',
    body:
      news.length > 0
        ? `${NEWS_TITLE}. ${summariseNews(news)}`
        : (next?.address ?? sharing),
  };
}

export function showShiftNotice({
  device: { location },
  getState,
  noteFault,
  onChange,
  during,
}: DriverSession) {
  const fault = noteFault('change the on-shift notification');
  function show() {
    if (selectOnShift(getState()))
      location.keepRunning(noticeFor(getState())).catch(fault);
  }
  // It stays up while sampling rests, or the app could not hear of new work.
  during(selectOnShift, () => {
    show();
    return () => void location.stopRunning().catch(fault);
  });
  for (const select of [
    selectMyTasks,
    selectNews,
    selectResting,
    selectPermission,
  ])
    onChange<unknown>(select, show);
}
