// A day or a week of the calendar: its bars, grid and tray, and the drag between them.
import { t } from '@vanward/shared';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragSurface } from '../../../components/drag';
import OfflineBanner from '../../../components/layout/OfflineBanner';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import Skippable from '../../../components/tasks/keys/Skippable';
import UnloadedState from '../../../components/tasks/UnloadedState';
import { useSideways, useWide } from '../../../hooks/useWide';
import { space } from '../../../theme/tokens';
import DateControls, { type PeriodProps } from './bars/DateControls';
import ViewControls from './bars/ViewControls';
import { CalendarContext, type Listing } from './calendarContext';
import CalendarGrid from './grid/CalendarGrid';
import NoDriversState from './grid/NoDriversState';
import PlacementGhost from './moving/PlacementGhost';
import TaskTray from './tray/TaskTray';
import { useCalendarHandlers } from './useCalendarHandlers';
import { useDriverDays } from './useDriverDays';
import { useRowHeight } from './useRowHeight';

export default function CalendarBoard(period: PeriodProps) {
  const { date, week } = period;
  const sideways = useSideways();
  const beside = useWide() || sideways;
  const rowHeight = useRowHeight();
  const [listing, setListing] = useState<Listing | null>(null);
  // A block's stops belong to its day, while a driver's list goes on to the next.
  useEffect(() => setListing(open => (open?.taskIds ? null : open)), [date]);
  const handlers = useCalendarHandlers(week, setListing);
  const { driverDays, loaded, ...reading } = useDriverDays(date, week);
  const dateControls = <DateControls inHeader={beside} {...period} />;

  function renderGrid() {
    if (!loaded)
      return <UnloadedState period={week ? 'week' : 'day'} {...reading} />;
    return driverDays.some(driverDay => driverDay.driver) ? (
      <Skippable label={t('Skip the schedule')}>
        <CalendarGrid key={`${week} ${rowHeight}`} driverDays={driverDays} />
      </Skippable>
    ) : (
      <NoDriversState />
    );
  }

  return (
    <CalendarContext value={handlers}>
      <DragSurface
        drag={handlers.drag}
        renderGhost={({ task }, target) => (
          <PlacementGhost task={task} target={target} />
        )}
      >
        <ScreenFrame
          bare
          title={t('Calendar')}
          actions={
            <>
              {beside && dateControls}
              <ViewControls {...period} />
            </>
          }
        >
          {!beside && <View style={styles.bar}>{dateControls}</View>}
          {loaded && <OfflineBanner style={styles.bar} />}
          <View style={[styles.fill, beside && styles.beside]}>
            <View style={styles.fill}>{renderGrid()}</View>
            {loaded && (
              <TaskTray
                docked={beside}
                driverDays={driverDays}
                listing={listing}
                week={week}
              />
            )}
          </View>
        </ScreenFrame>
      </DragSurface>
    </CalendarContext>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: space.s, marginHorizontal: space.m },
  fill: { flex: 1, justifyContent: 'center' },
  beside: { flexDirection: 'row' },
});
