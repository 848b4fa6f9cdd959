// How much of the phone's sheet lies below the screen while it is half open. Lists pad their end by it.
import { useWindowDimensions } from 'react-native';
import { SHEET_SHARES } from '../../../../components/layout/map/sheetStops';
import { useWide } from '../../../../hooks/useWide';

const [, HALF = 0, HIGH = 0] = SHEET_SHARES;

export function useHiddenHeight() {
  const { height } = useWindowDimensions();
  return useWide() ? 0 : (HIGH - HALF) * height;
}
