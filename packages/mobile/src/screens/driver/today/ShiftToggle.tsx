// The switch that starts and ends a shift, and with it the sharing of location.
import { StyleSheet, View } from 'react-native';
import { SwitchRow, useConfirm } from '../../../components/ui';
import { useDevice } from '../../../device/DeviceProvider';
import { useAttempt } from '../../../hooks/useAttempt';
import { useOrganisation } from '../../../hooks/useMembership';
import { selectOnShift } from '../../../store/driver/driverSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  SAMPLE_M,
  SAMPLE_MS,
  selectSampling,
} from '../../../store/shift/sampling';
import {
  batteryExplained,
  selectBatteryExplained,
  selectResting,
} from '../../../store/shift/shiftSlice';
import { askForLocation, setShift } from '../../../store/shift/shiftThunks';
import type { RootState } from '../../../store/types';
import { radius, shadows, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

function selectSharing(state: RootState) {
  if (selectSampling(state)) return 'Sharing your location';
  return selectResting(state)
    ? 'Location paused until you have a task'
    : 'Location not shared';
}

export default function ShiftToggle() {
  const { colours } = useTheme();
  const { location } = useDevice();
  const { name } = useOrganisation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const onShift = useAppSelector(selectOnShift);
  const sharing = useAppSelector(selectSharing);
  const explained = useAppSelector(selectBatteryExplained);

  const when = location.worksInBackground
    ? 'even while the app is in the background'
    : 'while Vanward is on screen';
  const explanation = {
    title: 'Share your location on shift?',
    message: `${name} sees where you are every ${SAMPLE_MS / 1000} seconds or ${SAMPLE_M} metres, ${when}. Sharing stops when you end your shift, sign out, or have had no open task for two hours.`,
    warning:
      'GPS can drain the battery heavily. Keep your phone on a charger while you drive.',
    confirmLabel: 'Start shift',
    cancelLabel: 'Not now',
  };

  async function start() {
    if (!explained && !(await confirm(explanation))) return;
    await dispatch(setShift(true));
    dispatch(batteryExplained());
    await dispatch(askForLocation({ background: !explained }));
  }

  return (
    <View style={[styles.card, { backgroundColor: colours.card }]}>
      <SwitchRow
        label={onShift ? 'On shift' : 'Off shift'}
        detail={sharing}
        value={onShift}
        onChange={on => attempt(on ? start : () => dispatch(setShift(false)))}
        style={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, borderRadius: radius.card, ...shadows.floating },
  row: { flexGrow: 1, paddingVertical: space.s, borderRadius: radius.card },
});
