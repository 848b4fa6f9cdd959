// The tasks behind the totals, which the server sorts and pages.
import { useNavigation } from '@react-navigation/native';
import {
  analyticsApi,
  taskOrderSchema,
  type AnalyticsFilter,
} from '@vanward/shared';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  DataTable,
  ErrorState,
  LoadingState,
  PageControls,
} from '../../../../components/ui';
import { useOrganisation } from '../../../../hooks/useMembership';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import { useRoomFor } from '../../../../theme/textScale';
import { useFreshQuery } from '../useFreshQuery';
import { rowKey, taskColumns } from './taskColumns';
import TaskList, { type TaskListProps } from './TaskList';

interface TasksSectionProps {
  filter: AnalyticsFilter;
}

const PAGE_SIZE = 25;
const TABLE_FROM = 1100;

export default function TasksSection({ filter }: TasksSectionProps) {
  const navigation = useNavigation<DispatcherNavigation>();
  const roomy = useRoomFor(TABLE_FROM);
  const columns = taskColumns(useOrganisation());
  const [order, setOrder] = useState(() => taskOrderSchema.parse({}));

  // Another filter or order starts again from the first page.
  const listing = { ...filter, ...order };
  const [turned, setTurned] = useState({ listing, page: 1 });
  const page = shallowEqual(turned.listing, listing) ? turned.page : 1;
  const { data, error, refetch } = useFreshQuery(analyticsApi.tasks, {
    query: { ...listing, page, pageSize: PAGE_SIZE },
  });

  if (error)
    return (
      <ErrorState
        title="The tasks could not be loaded"
        error={error}
        onRetry={refetch}
      />
    );
  if (!data) return <LoadingState />;

  const table: TaskListProps = {
    columns,
    rows: data.tasks,
    sort: { key: order.sort, direction: order.direction },
    onSort: ({ key, direction }) =>
      setOrder(taskOrderSchema.parse({ sort: key, direction })),
    onRowPress: task => navigation.navigate('TaskDetail', { taskId: task.id }),
  };

  return (
    <ScreenSection
      title="Tasks"
      note="A task that was visited more than once has a row for each visit."
    >
      {roomy ? (
        <DataTable label="Tasks" rowKey={rowKey} {...table} />
      ) : (
        <TaskList {...table} />
      )}
      <PageControls
        page={page}
        pageSize={PAGE_SIZE}
        total={data.total}
        onChange={to => setTurned({ listing, page: to })}
      />
    </ScreenSection>
  );
}
