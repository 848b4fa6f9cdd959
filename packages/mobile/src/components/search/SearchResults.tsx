// The tasks that a search found, or what to type, or why there are none.
import {
  MAX_FOUND_TASKS,
  t,
  USUAL_FOUND_TASKS,
  type Task,
} from '@vanward/shared';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useNow';
import { space } from '../../theme/tokens';
import {
  AppText,
  Button,
  EmptyState,
  ErrorState,
  LISTBOX_ROLE,
  LoadingState,
} from '../ui';
import FoundTaskRow from './FoundTaskRow';
import type { useTaskSearch } from './useTaskSearch';

interface SearchResultsProps {
  /** A row's id is this and its index. */
  id: string;
  search: ReturnType<typeof useTaskSearch>;
  typed: boolean;
  activeIndex: number;
  onChoose: (task: Task) => void;
}

export default function SearchResults({
  id,
  search: { tasks, times, error, refetch, showMore },
  typed,
  activeIndex,
  onChoose,
}: SearchResultsProps) {
  const today = useToday();

  function renderContent() {
    if (!typed)
      return (
        <EmptyState
          icon={CalendarSearch}
          title={t('Find a task on any day')}
          message={t(
            'Type a client, phone number, reference, address, title or barcode.'
          )}
        />
      );
    if (error)
      return (
        <ErrorState
          title={t('The search could not be made')}
          error={error}
          onRetry={refetch}
        />
      );
    if (!tasks) return <LoadingState />;
    if (tasks.length === 0)
      return (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('No task matches on any day')}
          message={t(
            'Try fewer words, or the last digits of their phone number.'
          )}
        />
      );
    return (
      <>
        <View id={id} role={LISTBOX_ROLE} aria-label={t('Tasks found')}>
          {tasks.map((task, index) => (
            <FoundTaskRow
              key={task.id}
              id={`${id}${index}`}
              task={task}
              expected={times.find(time => time.taskId === task.id)}
              today={today}
              active={index === activeIndex}
              onPress={() => onChoose(task)}
            />
          ))}
        </View>
        {tasks.length === USUAL_FOUND_TASKS && (
          <Button variant="plain" label={t('Show more')} onPress={showMore} />
        )}
        {tasks.length === MAX_FOUND_TASKS && (
          <AppText tone="neutral" centred style={styles.more}>
            {t('There may be more. Add a word to narrow the search.')}
          </AppText>
        )}
      </>
    );
  }

  return (
    <ScrollView
      role="region"
      aria-label={t('Results')}
      tabIndex={0}
      dataSet={{ ringless: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {renderContent()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.s },
  more: { padding: space.m },
});
