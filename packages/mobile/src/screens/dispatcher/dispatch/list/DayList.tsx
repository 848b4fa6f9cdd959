// What the list shows: the day's groups, the attention list, or why there is nothing.
import { useNavigation } from '@react-navigation/native';
import { MESSAGES } from '@vanward/shared';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView } from 'react-native';
import { EmptyState, LoadingState } from '../../../../components/ui';
import { useLiveRange } from '../../../../hooks/server/useLiveRange';
import { useWide } from '../../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import FilterBar from '../bars/FilterBar';
import type { Day } from '../day/buildDay';
import { concernsAmong, NO_FILTERS } from '../day/filters';
import type { BoardView } from '../view/useBoardView';
import AttentionList from '../attention/AttentionList';
import BoardList from './BoardList';
import FirstSteps from './FirstSteps';
import { useHiddenHeight } from './useHiddenHeight';

interface DayListProps {
  day: Day;
  view: BoardView;
  date: string;
  nowMs: number;
  onSearchFocus: () => void;
}

export default function DayList({
  day,
  view,
  onSearchFocus,
  ...moment
}: DayListProps) {
  const { date } = moment;
  const navigation = useNavigation<DispatcherNavigation>();
  const { loaded, offline, reload } = useLiveRange(date);
  const wide = useWide();
  const paddingBottom = useHiddenHeight();
  const firstSteps = <FirstSteps day={day} {...moment} />;

  if (!loaded || day.tasks.length === 0) {
    return (
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        {!loaded && !offline && <LoadingState />}
        {!loaded && offline && (
          <EmptyState
            icon={CloudOff}
            tone="progress"
            title="This day could not be loaded"
            message="It will appear when the connection returns."
            action={{ label: 'Try again', onPress: reload }}
          />
        )}
        {loaded && (
          <EmptyState
            icon={CalendarOff}
            title={MESSAGES.noTasks}
            action={{
              label: 'New task',
              icon: Plus,
              onPress: () => navigation.navigate('NewTask', { date }),
            }}
          />
        )}
        {loaded && firstSteps}
      </ScrollView>
    );
  }

  const noMatch = (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No task matches"
      action={{
        label: 'Show all tasks',
        onPress: () => view.filter(NO_FILTERS),
      }}
    />
  );
  return (
    <>
      <FilterBar
        day={day}
        filters={view.filters}
        onChange={view.filter}
        onSearchFocus={onSearchFocus}
        onSearchSubmit={() =>
          wide && view.tasks[0] && view.reveal(view.tasks[0], 'keys')
        }
      />
      {view.filters.state === 'attention' ? (
        <AttentionList
          concerns={concernsAmong(day, view.tasks)}
          selected={view.selection.tasks}
          {...moment}
        />
      ) : (
        <BoardList
          view={view}
          footer={view.groups.length > 0 ? firstSteps : noMatch}
          {...moment}
        />
      )}
    </>
  );
}
