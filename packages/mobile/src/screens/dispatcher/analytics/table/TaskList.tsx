// The task table as a phone has room for it: rows, with the sort chosen above them.
import { formatDate, t, type TaskFigures } from '@vanward/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  PressArea,
  SelectBox,
  SplitLine,
  StateBadge,
  type TableSort,
} from '../../../../components/ui';
import { space } from '../../../../theme/tokens';
import { rowKey, type TaskColumn } from './taskColumns';

export interface TaskListProps {
  columns: readonly TaskColumn[];
  rows: readonly TaskFigures[];
  sort: TableSort;
  onSort: (sort: TableSort) => void;
  onRowPress: (task: TaskFigures) => void;
}

export default function TaskList({
  columns,
  rows,
  sort,
  onSort,
  onRowPress,
}: TaskListProps) {
  const ascending = sort.direction === 'ascending';
  const direction = ascending ? 'descending' : 'ascending';

  function renderFigures(task: TaskFigures) {
    const figures = columns.flatMap(({ describe }) => describe?.(task) || []);
    return (
      figures.length > 0 && (
        <AppText variant="detail" tabular>
          {figures.join(' · ')}
        </AppText>
      )
    );
  }

  return (
    <>
      <View style={styles.line}>
        <View style={styles.fill}>
          <SelectBox
            quiet
            label={t('Sort')}
            options={columns.flatMap(({ key, sortLabel }) =>
              sortLabel ? { value: key, label: sortLabel } : []
            )}
            value={sort.key}
            onChange={key => onSort({ ...sort, key })}
          />
        </View>
        <IconButton
          variant="secondary"
          icon={ascending ? ArrowUp : ArrowDown}
          label={ascending ? t('Sort descending') : t('Sort ascending')}
          onPress={() => onSort({ ...sort, direction })}
        />
      </View>
      <Card rows>
        {rows.map(task => (
          <PressArea
            key={rowKey(task)}
            onPress={() => onRowPress(task)}
            style={styles.task}
          >
            <SplitLine>
              <AppText variant="row">{task.title}</AppText>
              <StateBadge state={task.state} />
            </SplitLine>
            <AppText variant="detail" tone="neutral">
              {[
                formatDate(task.date),
                task.driverName,
                task.onTime === false && t('Arrived late'),
                task.recorded && t('Not counted'),
              ]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
            {renderFigures(task)}
          </PressArea>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.s },
  fill: { flex: 1 },
  task: { gap: 2, paddingVertical: space.m, paddingHorizontal: space.l },
});
