// Keeps the on-shift notification up, and sounds an alert for what happens while the app is out of view.
import { t } from '@vanward/shared';
import type { Notice, ShiftNotice } from '../../device/types';
import { selectForeground } from '../connectionSlice';
import { selectMyTasks, serverToday } from '../driver/driverSelectors';
import { nextTask } from '../driver/nextTask';
import type { DriverSession } from '../driver/driverSession';
import { routeChangedTitle, summariseChanges } from '../driver/routeChanges';
import { selectLocale } from '../locale/localeSlice';
import type { RootState } from '../types';
import { selectSharing } from './sampling';
import {
  routeChanged,
  selectNoPosition,
  selectPaused,
  selectPermission,
  selectUnreadChanges,
} from './shiftSlice';

function noticeFor(state: RootState, pausedText: string): ShiftNotice {
  const next = nextTask(selectMyTasks(state), serverToday(state));
  const changes = selectUnreadChanges(state);
  const title = next ? t('Next: {task}', { task: next.title }) : t('On shift');
  if (changes.length > 0)
    return {
      title,
      body: t('Your route changed. {changes}', {
        changes: summariseChanges(changes),
      }),
    };
  if (selectNoPosition(state))
    return { title, body: t('Your location cannot be found') };
  if (selectPaused(state)) return { title, body: pausedText };
  return { title, body: next?.address ?? t('Sharing your location') };
}

export function showShiftNotice({
  device: { location, notices },
  getState,
  noteFault,
  onChange,
  onEvent,
  during,
}: DriverSession) {
  const fault = noteFault('show a notification');
  const pausedText = () =>
    location.runsWithoutWatch
      ? t('Location is paused until you have a task')
      : t('Location is paused. Open Vanward to check for new work.');

  function show() {
    if (selectSharing(getState()))
      location.keepRunning(noticeFor(getState(), pausedText())).catch(fault);
  }
  // It stays up while sampling is paused, or Android could not hear of new work.
  during(selectSharing, () => {
    show();
    return () => void location.stopRunning().catch(fault);
  });
  for (const select of [
    selectMyTasks,
    selectUnreadChanges,
    selectPaused,
    selectNoPosition,
    selectPermission,
    selectLocale,
  ])
    onChange<unknown>(select, show);

  // The on-shift notification is silent, as its text changes at every stop.
  function alert(notice: Notice) {
    if (!selectForeground(getState())) notices.show(notice).catch(fault);
  }
  onEvent(routeChanged, () =>
    alert({
      id: 'route-changed',
      title: routeChangedTitle(),
      body: summariseChanges(selectUnreadChanges(getState())),
    })
  );
  onChange(selectPaused, paused => {
    if (paused && !location.runsWithoutWatch)
      alert({
        id: 'paused',
        title: t('You have had no task for two hours'),
        body: pausedText(),
      });
  });
}
