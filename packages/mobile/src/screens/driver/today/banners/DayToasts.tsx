// Keeps toasts off the banners, which stand where a toast would.
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useListWidth } from '../../../../components/layout/map/useListWidth';
import OverlayOutlet from '../../../../components/ui/overlays/OverlayOutlet';
import { useSideways } from '../../../../hooks/useWide';
import { space } from '../../../../theme/tokens';

interface DayToastsProps {
  bannersHeight: number;
}

export default function DayToasts({ bannersHeight }: DayToastsProps) {
  const sideways = useSideways();
  const beside = { width: useListWidth(sideways) };
  const below = { top: bannersHeight + space.l };
  if (!useIsFocused()) return null;
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.area, sideways ? beside : below]}
    >
      <OverlayOutlet />
    </View>
  );
}

const styles = StyleSheet.create({ area: { pointerEvents: 'box-none' } });
