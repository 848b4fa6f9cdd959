// The line between two of a driver's rows where the dragged tasks would land.
import { StyleSheet, View } from 'react-native';
import { useWatched } from '../../../../helpers/watched';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useBoardHandlers } from '../boardContext';

interface DropLineProps {
  driverId: string | null;
  rowHeight: number;
  rowCount: number;
}

const THICKNESS = 3;

export default function DropLine({
  driverId,
  rowHeight,
  rowCount,
}: DropLineProps) {
  const { colours } = useTheme();
  const { drag } = useBoardHandlers();
  const gap = useWatched(drag.state, ({ target }) =>
    target?.driverId === driverId ? target.gap : null
  );
  if (gap === null || rowCount === 0) return null;
  // The first and last lines stay clear of the headers around them.
  const top = gap * (rowHeight - THICKNESS / rowCount);
  return (
    <View
      testID="drop-line"
      style={[styles.line, { top, backgroundColor: colours.link }]}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    height: THICKNESS,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
