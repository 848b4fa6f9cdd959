// Starts or ends a shift. Before the first, it explains what is shared and what that costs the battery.
import { t } from '@vanward/shared';
import { useConfirm } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { useOrganisation } from '../../../hooks/useMembership';
import { selectOnShift } from '../../../store/driver/driverSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { SAMPLE_M, SAMPLE_MS } from '../../../store/shift/sampling';
import {
  batteryExplained,
  selectBatteryExplained,
} from '../../../store/shift/shiftSlice';
import { askForLocation, setShift } from '../../../store/shift/shiftThunks';

export function useChangeShift() {
  const { location } = useDevice();
  const { name: firm } = useOrganisation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const explained = useAppSelector(selectBatteryExplained);
  const begunElsewhere = useAppSelector(selectOnShift);

  const seconds = SAMPLE_MS / 1000;
  const explanation = {
    title: t('Share your location on shift?'),
    message: location.worksInBackground
      ? t(
          '{firm} sees where you are every {seconds, number} seconds or {metres, number} metres, even while the app is in the background. Sharing stops when you end your shift, sign out, or have had no open task for two hours.',
          { firm, seconds, metres: SAMPLE_M }
        )
      : t(
          '{firm} sees where you are every {seconds, number} seconds or {metres, number} metres, while Vanward is on screen. Sharing stops when you end your shift, sign out, or have had no open task for two hours.',
          { firm, seconds, metres: SAMPLE_M }
        ),
    warning: t(
      'GPS can drain the battery heavily. Keep your phone on a charger while you drive.'
    ),
    confirmLabel: begunElsewhere ? t('Share location') : t('Start shift'),
    cancelLabel: t('Not now'),
  };

  async function start() {
    if (!explained && !(await confirm(explanation))) return;
    await dispatch(setShift(true));
    dispatch(batteryExplained());
    await dispatch(askForLocation({ background: !explained }));
  }

  return (onShift: boolean) =>
    attempt(onShift ? start : () => dispatch(setShift(false)));
}
