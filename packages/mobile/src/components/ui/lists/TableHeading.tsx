// The title of a table's column, which may sort by it.
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../../theme/tokens';
import AppIcon from '../content/AppIcon';
import AppText from '../content/AppText';
import PressArea from '../controls/PressArea';
import { cellStyle, type ColumnHead, type TableSort } from './tableColumns';

interface TableHeadingProps {
  column: ColumnHead;
  sort?: TableSort;
  onSort?: (sort: TableSort) => void;
}

export default function TableHeading({
  column,
  sort,
  onSort,
}: TableHeadingProps) {
  const { key, title, sortable, numeric } = column;
  const direction = sort?.key === key ? sort.direction : undefined;
  const ascending = direction === 'ascending';
  // Figures start with the largest.
  const descendNext = direction ? ascending : numeric;
  const words = (
    <AppText variant="detail" weight={600} tone="neutral">
      {title}
    </AppText>
  );
  return (
    <View
      role="columnheader"
      aria-label={title}
      aria-sort={direction}
      style={cellStyle(column)}
    >
      {sortable ? (
        <PressArea
          fill="transparent"
          onPress={() =>
            onSort?.({
              key,
              direction: descendNext ? 'descending' : 'ascending',
            })
          }
          style={[styles.sorter, numeric && styles.figures]}
        >
          {words}
          {direction && (
            <AppIcon icon={ascending ? ArrowUp : ArrowDown} size={14} />
          )}
        </PressArea>
      ) : (
        words
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sorter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TARGET,
    minWidth: TARGET,
  },
  // The title stays above its figures when the arrow appears.
  figures: { flexDirection: 'row-reverse' },
});
