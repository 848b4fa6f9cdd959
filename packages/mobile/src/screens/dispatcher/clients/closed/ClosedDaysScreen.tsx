// The days on which the firm is closed, and what becomes of their standing orders.
import { closedDaysApi, type Closure, type ClosureRule } from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  formatPeriod,
  formatWeekdays,
} from '../../../../components/clients/orderWords';
import ScreenSection from '../../../../components/layout/ScreenSection';
import {
  Card,
  ErrorState,
  IconButton,
  ListRow,
  LoadingState,
} from '../../../../components/ui';
import { useFocusedQuery } from '../../../../hooks/server/useFocusedQuery';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useToday } from '../../../../hooks/useNow';
import type { DispatcherScreenProps } from '../../../../navigation/dispatcherRoutes';
import SidePanel from '../../detail/SidePanel';
import ClosedWeekdaysSheet from './ClosedWeekdaysSheet';
import ClosureSheet from './ClosureSheet';
import { useSetClosedDays } from './useSetClosedDays';

const RULE_WORDS: Record<ClosureRule, string> = {
  skip: 'Orders are skipped',
  before: 'Orders move to the open day before',
  after: 'Orders move to the open day after',
};

export default function ClosedDaysScreen({
  navigation,
}: DispatcherScreenProps<'ClosedDays'>) {
  const today = useToday();
  const attempt = useAttempt();
  const setClosedDays = useSetClosedDays();
  const {
    data: closed,
    error,
    refetch,
  } = useFocusedQuery(closedDaysApi.get, {});
  const [sheet, setSheet] = useState<'weekdays' | 'closure'>();
  const closeSheet = () => setSheet(undefined);
  const panel = {
    title: 'Closed days',
    label: 'Closed days',
    onClose: navigation.goBack,
  };

  if (!closed)
    return (
      <SidePanel {...panel}>
        {error ? (
          <ErrorState
            title="The closed days could not be loaded"
            error={error}
            onRetry={refetch}
          />
        ) : (
          <LoadingState />
        )}
      </SidePanel>
    );

  const { weekdays, weekdayOrders, closures } = closed;
  const renderClosure = (closure: Closure, index: number) => {
    const days = formatPeriod(closure, today);
    const reopen = () =>
      attempt(() =>
        setClosedDays({
          ...closed,
          closures: closures.filter(other => other !== closure),
        })
      );
    return (
      <ListRow
        key={index}
        title={closure.name ? `${closure.name} · ${days}` : days}
        detail={RULE_WORDS[closure.orders]}
        trailing={
          <IconButton
            icon={X}
            label={`Open again on ${days}`}
            onPress={reopen}
          />
        }
        style={styles.closure}
      />
    );
  };

  return (
    <SidePanel {...panel}>
      <ScreenSection title="Every week">
        <Card rows>
          <ListRow
            title={
              weekdays.length > 0
                ? `Closed on ${formatWeekdays(weekdays)}`
                : 'Open on all seven days'
            }
            detail={
              weekdays.length > 0
                ? RULE_WORDS[weekdayOrders]
                : 'A holiday’s orders may move to any of them'
            }
            onPress={() => setSheet('weekdays')}
          />
        </Card>
      </ScreenSection>
      <ScreenSection
        title="Holidays"
        note="Only standing orders follow these. A task that was entered or moved by hand stays on its day."
      >
        <Card rows>
          {closures
            .filter(({ to }) => to >= today)
            .sort((a, b) => a.from.localeCompare(b.from))
            .map(renderClosure)}
          <ListRow
            icon={Plus}
            tone="info"
            title="Add closed days"
            trailing={null}
            onPress={() => setSheet('closure')}
          />
        </Card>
      </ScreenSection>
      {sheet === 'weekdays' && (
        <ClosedWeekdaysSheet closed={closed} onClose={closeSheet} />
      )}
      {sheet === 'closure' && (
        <ClosureSheet closed={closed} onClose={closeSheet} />
      )}
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  closure: { paddingVertical: 6, paddingRight: 6 },
});
