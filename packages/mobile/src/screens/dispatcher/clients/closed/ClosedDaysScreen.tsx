// The days on which the firm is closed, and what becomes of their standing orders.
import {
  closedDaysApi,
  t,
  type Closure,
  type ClosureRule,
} from '@vanward/shared';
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
import SidePanel from '../../../../components/layout/SidePanel';
import ClosedWeekdaysSheet from './ClosedWeekdaysSheet';
import ClosureSheet from './ClosureSheet';
import { useSetClosedDays } from './useSetClosedDays';

const ruleWords = (): Record<ClosureRule, string> => ({
  skip: t('Orders are skipped'),
  before: t('Orders move to the open day before'),
  after: t('Orders move to the open day after'),
});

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
    title: t('Closed days'),
    label: t('Closed days'),
    onClose: navigation.goBack,
  };

  if (!closed)
    return (
      <SidePanel {...panel}>
        {error ? (
          <ErrorState
            title={t('The closed days could not be loaded')}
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
        detail={ruleWords()[closure.orders]}
        trailing={
          <IconButton
            icon={X}
            label={t('Open again on {dates}', { dates: days })}
            onPress={reopen}
          />
        }
        style={styles.closure}
      />
    );
  };

  return (
    <SidePanel {...panel}>
      <ScreenSection title={t('Every week')}>
        <Card rows>
          <ListRow
            title={
              weekdays.length > 0
                ? t('Closed on {weekdays}', {
                    weekdays: formatWeekdays(weekdays),
                  })
                : t('Open on all seven days')
            }
            detail={
              weekdays.length > 0
                ? ruleWords()[weekdayOrders]
                : t('A holiday’s orders may move to any of them')
            }
            onPress={() => setSheet('weekdays')}
          />
        </Card>
      </ScreenSection>
      <ScreenSection
        title={t('Holidays')}
        note={t(
          'Standing orders, Find a slot and carried tasks pass over these days. A task that was entered or moved by hand stays on its day.'
        )}
      >
        <Card rows>
          {closures
            .filter(({ to }) => to >= today)
            .sort((a, b) => a.from.localeCompare(b.from))
            .map(renderClosure)}
          <ListRow
            icon={Plus}
            tone="info"
            title={t('Add closed days')}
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
