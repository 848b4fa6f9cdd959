// Rows and columns on a card.
import { StyleSheet, View } from 'react-native';
import { ARROW_STEPS } from '../../../helpers/keys/arrowSteps';
import { moveFocus } from '../../../helpers/keys/moveFocus';
import { useTextScale } from '../../../theme/textScale';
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
  sort?: TableSort;
  onSort?: (sort: TableSort) => void;
  onRowPress: (row: Row) => void;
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
  columns: usualColumns,
  rows,
  rowKey,
  sort,
  onSort,
  onRowPress,
}: DataTableProps<Row>) {
  const { colours } = useTheme();
  const scale = useTextScale();
  const columns = usualColumns.map(column => ({
    ...column,
    width: column.width && column.width * scale,
  }));
  return (
    <Card rows>
      <View role="table" aria-label={label}>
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
        <View
          role="rowgroup"
          onKeyDownCapture={event =>
            moveFocus(event, '[role=row]', ARROW_STEPS)
          }
        >
          {rows.map(row => (
            <PressArea
              key={rowKey(row)}
              role="row"
              onPress={() => onRowPress(row)}
              style={[
                styles.row,
                styles.bodyRow,
                { borderColor: colours.divider },
              ]}
            >
              {columns.map(column => renderCell(column, row))}
            </PressArea>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: TARGET, paddingHorizontal: space.s },
  bodyRow: {
    minHeight: 52,
    paddingVertical: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
