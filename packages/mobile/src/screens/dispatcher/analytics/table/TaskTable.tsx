// The tasks behind the totals, which the server sorts and pages.
import { useNavigation } from '@react-navigation/native';
import {
  analyticsApi,
  t,
  taskOrderSchema,
  type VisitSelection,
} from '@vanward/shared';
import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  DataTable,
  EmptyState,
  ErrorState,
  LoadingState,
  PageControls,
} from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { useRoomFor } from '../../../../theme/textScale';
import { space } from '../../../../theme/tokens';
import { useFreshQuery } from '../useFreshQuery';
import { presentationOf } from './selections';
import { rowKey, taskColumns, type ColumnName } from './taskColumns';
import TaskList, { type TaskListProps } from './TaskList';

interface TaskTableProps {
  selection: VisitSelection;
  /** In place of those that go with the selection. */
  columnNames?: ColumnName[];
}

const PAGE_SIZE = 25;
const TABLE_FROM = 1100;

export default function TaskTable({ selection, columnNames }: TaskTableProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const roomy = useRoomFor(TABLE_FROM);
  const shown = presentationOf(selection);
  const columns = taskColumns(useOrganisation(), columnNames ?? shown.columns);
  const [order, setOrder] = useState(() =>
    taskOrderSchema.parse({ ...shown.order })
  );

  // Another filter or order starts again from the first page.
  const listing = { ...selection, ...order };
  const [turned, setTurned] = useState({ listing, page: 1 });
  const page = shallowEqual(turned.listing, listing) ? turned.page : 1;
  const { data, error, refetch } = useFreshQuery(analyticsApi.tasks, {
    query: { ...listing, page, pageSize: PAGE_SIZE },
  });

  if (error)
    return (
      <ErrorState
        title={t('The tasks could not be loaded')}
        error={error}
        onRetry={refetch}
      />
    );
  if (!data) return <LoadingState />;
  if (data.total === 0)
    return (
      <EmptyState
        icon={ListX}
        title={t('No such tasks on these days')}
        message={t('Go back to choose other days or another figure.')}
      />
    );

  const table: TaskListProps = {
    columns,
    rows: data.tasks,
    sort: { key: order.sort, direction: order.direction },
    onSort: ({ key, direction }) =>
      setOrder(taskOrderSchema.parse({ sort: key, direction })),
    onRowPress: task => navigation.navigate('TaskDetail', { taskId: task.id }),
  };

  return (
    <View style={styles.parts}>
      {roomy ? (
        <DataTable label={t('Tasks')} rowKey={rowKey} {...table} />
      ) : (
        <TaskList {...table} />
      )}
      <PageControls
        page={page}
        pageSize={PAGE_SIZE}
        total={data.total}
        onChange={to => setTurned({ listing, page: to })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ parts: { gap: space.s } });
