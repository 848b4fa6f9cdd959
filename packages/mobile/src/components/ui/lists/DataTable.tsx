// Rows and columns on a card, which scrolls sideways when it is too narrow.
import { ScrollView, StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import AppText from '../content/AppText';
import Card from '../content/Card';
import PressArea from '../controls/PressArea';
import { cellStyle, type TableColumn, type TableSort } from './tableColumns';
import TableHeading from './TableHeading';

interface DataTableProps<Row> {
  label: string;
  columns: readonly TableColumn<Row>[];
  /** All are drawn, so page a long list. */
  rows: readonly Row[];
  rowKey: (row: Row) => string;
  minWidth?: number;
  sort?: TableSort;
  onSort?: (sort: TableSort) => void;
  onRowPress?: (row: Row) => void;
}

function renderCell<Row>(column: TableColumn<Row>, row: Row) {
  const content = column.render(row);
  const plain = typeof content === 'string' || typeof content === 'number';
  return (
    <View key={column.key} role="cell" style={cellStyle(column)}>
      {plain ? (
        <AppText tabular={column.numeric} numberOfLines={2}>
          {content}
        </AppText>
      ) : (
        content
      )}
    </View>
  );
}

export default function DataTable<Row>({
  label,
  columns,
  rows,
  rowKey,
  minWidth,
  sort,
  onSort,
  onRowPress,
}: DataTableProps<Row>) {
  const { colours } = useTheme();
  const rowStyle = [
    styles.row,
    styles.bodyRow,
    { borderColor: colours.divider },
  ];
  return (
    <Card rows>
      <ScrollView
        horizontal
        tabIndex={minWidth ? 0 : undefined}
        contentContainerStyle={[styles.full, { minWidth }]}
      >
        <View role="table" aria-label={label} style={styles.full}>
          <View role="row" style={styles.row}>
            {columns.map(column => (
              <TableHeading
                key={column.key}
                column={column}
                sort={sort}
                onSort={onSort}
              />
            ))}
          </View>
          {rows.map(row => {
            const cells = columns.map(column => renderCell(column, row));
            return onRowPress ? (
              <PressArea
                key={rowKey(row)}
                role="row"
                onPress={() => onRowPress(row)}
                style={rowStyle}
              >
                {cells}
              </PressArea>
            ) : (
              <View key={rowKey(row)} role="row" style={rowStyle}>
                {cells}
              </View>
            );
          })}
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  full: { width: '100%' },
  row: { flexDirection: 'row', minHeight: TARGET, paddingHorizontal: space.s },
  bodyRow: {
    minHeight: 52,
    paddingVertical: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
