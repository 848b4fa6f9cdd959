// The switch that starts and ends a shift, and with it the sharing of location.
import { t } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { SwitchRow } from '../../../components/ui';
import { selectOnShift } from '../../../store/driver/driverSelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectSampling } from '../../../store/shift/sampling';
import {
  selectNoPosition,
  selectPaused,
} from '../../../store/shift/shiftSlice';
import type { RootState } from '../../../store/types';
import { useTextScale } from '../../../theme/textScale';
import { radius, shadows, space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useChangeShift } from './useChangeShift';

function selectSharingLabel(state: RootState) {
  if (selectNoPosition(state)) return t('Location not found');
  if (selectSampling(state)) return t('Sharing your location');
  return selectPaused(state) ? t('Location paused') : t('Location not shared');
}

export default function ShiftToggle() {
  const { colours } = useTheme();
  const changeShift = useChangeShift();
  const onShift = useAppSelector(selectOnShift);
  const sharing = useAppSelector(selectSharingLabel);
  // In larger text a second line would wrap until it covered the map.
  const roomy = useTextScale() < TIGHT_GROWTH;
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colours.card, borderColor: colours.divider },
      ]}
    >
      <SwitchRow
        label={onShift ? t('On shift') : t('Off shift')}
        detail={roomy ? sharing : undefined}
        titleGrowth={TIGHT_GROWTH}
        value={onShift}
        onChange={changeShift}
        style={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.card,
    ...shadows.floating,
  },
  row: { flexGrow: 1, paddingVertical: space.s - 1, borderRadius: radius.card },
});
