// A day's stops: the next one first, then those to come, then those that are finished.
import {
  driverOn,
  formatDate,
  formatDistance,
  formatDuration,
  MESSAGES,
  t,
  type DistanceUnit,
} from '@vanward/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapScrollView from '../../../../components/layout/map/MapScrollView';
import ScreenSection from '../../../../components/layout/ScreenSection';
import { AppText, Card, EmptyState } from '../../../../components/ui';
import { isStop, keyOfStep } from '../../../../helpers/routeRows';
import { useMember, useOrganisation } from '../../../../hooks/useMembership';
import { useAppSelector } from '../../../../store/hooks';
import { selectSyncedAt } from '../../../../store/live/liveSelectors';
import { GUTTER, space } from '../../../../theme/tokens';
import LoadVanCard from '../../loading/LoadVanCard';
import FirstLoadState from '../../parts/FirstLoadState';
import CollectedCard from '../CollectedCard';
import NextReloadCard from '../reloads/NextReloadCard';
import ReloadOrBreakRow from '../reloads/ReloadOrBreakRow';
import DayDoneCard from './DayDoneCard';
import DayProgress from './DayProgress';
import { listRows, type Row } from './listRows';
import NextStopCard from './NextStopCard';
import StopRow from './StopRow';
import { useForecast, type Day } from '../../parts/useMyDay';

interface StopListProps {
  day: Day;
  /** Shown inside the next stop's card. */
  nextStep: ReactNode;
  onOpen: (taskId: string) => void;
}

function summarise({ date, stops, route }: Day, unit: DistanceUnit) {
  const parts = [
    formatDate(date),
    t('{count, plural, one {# stop} other {# stops}}', { count: stops.length }),
  ];
  if (route?.measured && route.distanceM > 0) {
    const distance = formatDistance(route.distanceM, unit);
    const duration = formatDuration(route.durationS);
    parts.push(
      route.estimated
        ? t('{distance}, {duration} of driving (straight-line estimate)', {
            distance,
            duration,
          })
        : t('{distance}, {duration} of driving', { distance, duration })
    );
  }
  return parts.join(' · ');
}

export default function StopList({ day, nextStep, onOpen }: StopListProps) {
  const { distanceUnit } = useOrganisation();
  const { off } = driverOn(useMember(), day.date);
  const loaded = useAppSelector(state => selectSyncedAt(state) !== null);
  const { stops, next } = day;
  const forecast = useForecast(day);
  const { arrivals } = forecast;
  const { reload, later, finished } = listRows(day, forecast);

  const renderRow = (row: Row) =>
    isStop(row) ? (
      <StopRow
        key={row.task.id}
        stop={row}
        arrival={arrivals.get(row.task.id)}
        onOpen={onOpen}
      />
    ) : (
      <ReloadOrBreakRow key={keyOfStep(row)} step={row} stops={stops} />
    );

  function section(title: string, rows: Row[]) {
    const count = rows.filter(isStop).length;
    return (
      rows.length > 0 && (
        <ScreenSection title={count > 0 ? `${title} · ${count}` : title}>
          <Card rows>{rows.map(renderRow)}</Card>
        </ScreenSection>
      )
    );
  }

  function renderLead() {
    if (!loaded) return <FirstLoadState />;
    if (reload)
      return (
        <NextReloadCard reload={reload} stops={stops}>
          {nextStep}
        </NextReloadCard>
      );
    if (next)
      return (
        <NextStopCard
          stop={next}
          arrival={arrivals.get(next.task.id)}
          onOpen={onOpen}
        >
          {nextStep}
        </NextStopCard>
      );
    if (stops.length === 0)
      return (
        <EmptyState
          icon={Coffee}
          title={MESSAGES.noTasks()}
          message={
            off
              ? t('You have this day off.')
              : t('New work appears here as soon as dispatch assigns it.')
          }
        />
      );
    return <DayDoneCard day={day} />;
  }

  return (
    <MapScrollView contentContainerStyle={styles.list}>
      {renderLead()}
      <LoadVanCard day={day} />
      {later.length + finished.length > 0 && next && (
        <DayProgress day={day} arrivals={arrivals} />
      )}
      <CollectedCard date={day.date} />
      {section(t('Later'), later)}
      {section(t('Finished'), finished)}
      {stops.length > 0 && (
        <AppText variant="detail" tone="neutral" centred>
          {summarise(day, distanceUnit)}
        </AppText>
      )}
    </MapScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: space.l,
    paddingTop: space.l,
    paddingHorizontal: GUTTER,
    paddingBottom: space.xxl,
  },
});
