// What the list shows: the day's groups, the attention list, or why there is nothing.
import { useNavigation } from '@react-navigation/native';
import { MESSAGES, t } from '@vanward/shared';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView } from 'react-native';
import {
  searchLabel,
  useOpenSearch,
} from '../../../../components/search/searchContext';
import Skippable from '../../../../components/tasks/keys/Skippable';
import UnloadedState from '../../../../components/tasks/UnloadedState';
import { Button, EmptyState } from '../../../../components/ui';
import type { useLiveRange } from '../../../../hooks/server/useLiveRange';
import { useWide } from '../../../../hooks/useWide';
import type { DispatcherNavigation } from '../../../../navigation/dispatcherRoutes';
import AttentionList from '../attention/AttentionList';
import FilterBar from '../bars/FilterBar';
import type { Day } from '../day/buildDay';
import {
  applyFilters,
  concernsAmong,
  NO_FILTERS,
  tasksIn,
} from '../day/filters';
import type { BoardView } from '../view/useBoardView';
import BoardList from './BoardList';
import FirstSteps, { needsPlan } from './FirstSteps';

interface DayListProps {
  live: ReturnType<typeof useLiveRange>;
  day: Day;
  view: BoardView;
  date: string;
  nowMs: number;
  onSearchFocus: () => void;
}

export default function DayList({
  live: { loaded, ...reading },
  day,
  view,
  onSearchFocus,
  ...moment
}: DayListProps) {
  const { date } = moment;
  const navigation = useNavigation<DispatcherNavigation>();
  const wide = useWide();
  const openSearch = useOpenSearch();
  const searchButton = (
    <Button
      variant="plain"
      icon={CalendarSearch}
      label={searchLabel()}
      onPress={() => openSearch?.(view.filters.query)}
    />
  );
  const firstSteps = <FirstSteps day={day} {...moment} />;

  if (!loaded) {
    return (
      <ScrollView>
        <UnloadedState period="day" {...reading} />
      </ScrollView>
    );
  }
  if (day.tasks.length === 0) {
    return (
      <ScrollView>
        {day.concerns.length > 0 && (
          <AttentionList concerns={day.concerns} selected={[]} {...moment} />
        )}
        {/* A phone's sheet shows only its top. */}
        {!wide && firstSteps}
        <EmptyState
          icon={CalendarOff}
          title={MESSAGES.noTasks()}
          action={{
            label: t('New task'),
            icon: Plus,
            onPress: () => navigation.navigate('NewTask', { date }),
          }}
        >
          {!wide && searchButton}
        </EmptyState>
        {wide && firstSteps}
      </ScrollView>
    );
  }

  const showsAttention = view.filters.state === 'attention';
  // The first steps go above a long list, and below a short one.
  const stepsAboveList = needsPlan(view.tasks);
  function renderFooter() {
    if (showsAttention)
      return (
        <AttentionList
          concerns={concernsAmong(day, view.tasks)}
          selected={view.selection.tasks}
          {...moment}
        />
      );
    if (view.groups.length > 0) return !stepsAboveList && firstSteps;
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('No task matches')}
        action={{
          label: t('Show all tasks'),
          onPress: () => view.filter(NO_FILTERS),
        }}
      >
        {view.filters.query !== '' && searchButton}
      </EmptyState>
    );
  }
  function goToFirstMatch() {
    // The list may still be a letter behind the search.
    const [first] = tasksIn(applyFilters(day, view.filters));
    if (wide && first) view.reveal(first, 'keys');
  }
  const filterBar = (
    <FilterBar
      day={day}
      view={view}
      onSearchFocus={onSearchFocus}
      onSearchSubmit={goToFirstMatch}
    />
  );
  return (
    <>
      {wide && filterBar}
      <Skippable label={t('Skip the list')}>
        <BoardList
          view={view}
          groups={showsAttention ? [] : view.listed}
          header={
            <>
              {/* A phone's sheet has no room to keep it in view. */}
              {!wide && filterBar}
              {stepsAboveList && !showsAttention && firstSteps}
            </>
          }
          footer={renderFooter()}
          {...moment}
        />
      </Skippable>
    </>
  );
}
