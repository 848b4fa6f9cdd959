// How much of a desk's height the timeline takes.
import { Dimensions } from 'react-native';
import { useWide, useWindowFact } from '../../../hooks/useWide';
import { useAppSelector } from '../../../store/hooks';
import { selectTimelineSize } from '../../../store/preferencesSlice';
import { TARGET } from '../../../theme/tokens';
import { useLaneShape } from './laneShape';

const SHARES = { hidden: 0, usual: 0.42, tall: 0.72 };
/** The buttons, and a hairline on either side of them. */
const HEADER = TARGET + 2;

const windowHeight = () => Dimensions.get('window').height;

export function useDeskHeight(laneCount: number) {
  const size = useAppSelector(selectTimelineSize);
  const room = useWindowFact(windowHeight);
  const whole = HEADER + laneCount * useLaneShape().height;
  const height = Math.max(HEADER, Math.min(whole, room * SHARES[size]));
  return {
    size,
    height: useWide() && laneCount > 0 ? Math.round(height) : 0,
    canGrow: whole > room * SHARES.usual,
  };
}
