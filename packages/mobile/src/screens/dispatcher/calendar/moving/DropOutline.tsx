// The outline of where the held task would land.
import { StyleSheet, View } from 'react-native';
import { windowAt } from '../../../../helpers/taskWindow';
import { useWatched } from '../../../../helpers/watched';
import { useOrganisation } from '../../../../hooks/useMembership';
import { radius } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useCalendar } from '../calendarContext';
import { boxOf, spanOf } from '../layout/bands';
import type { Grid } from '../layout/grid';

interface DropOutlineProps {
  grid: Grid;
}

export default function DropOutline({ grid }: DropOutlineProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const { item, target } = useWatched(useCalendar().drag.state, state => state);
  const column = grid.columns.find(
    ({ driver }) => driver.id === target?.driverId
  );
  const band = grid.bands.find(({ date }) => date === target?.date);
  if (!item || !target || !column || !band) return null;

  const window =
    target.minute === null
      ? item.task
      : windowAt(item.task, target.date, target.minute, timezone);
  const span =
    spanOf(window, timezone) ??
    (target.beforeTaskId !== undefined && grid.bands.length === 1 && item.span
      ? item.span
      : band);
  const { top, bottom } = boxOf(
    band,
    band.listed ? band : span,
    grid.rowHeight
  );

  return (
    <View
      style={[
        styles.outline,
        {
          left: column.left,
          width: column.width,
          top: band.top + top,
          height: bottom - top,
          borderColor: colours.link,
          backgroundColor: colours.hover,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radius.small,
    pointerEvents: 'none',
  },
});
