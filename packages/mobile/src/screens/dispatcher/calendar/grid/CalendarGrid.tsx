// The grid, which scrolls both ways under its drivers' names and beside its hours.
import { t } from '@vanward/shared';
import { useMemo, useState, type KeyboardEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDropZone } from '../../../../components/drag';
import { useWatched } from '../../../../helpers/watched';
import { useTextScale } from '../../../../theme/textScale';
import { useCalendar } from '../calendarContext';
import type { DriverDay } from '../layout/driverDays';
import { layOutGrid, type Cell } from '../layout/grid';
import { neighbourOf, partsOf } from '../layout/neighbours';
import DropOutline from '../moving/DropOutline';
import { columnAt, placementAt } from '../moving/placements';
import { useRowHeight } from '../useRowHeight';
import DriverCell from './DriverCell';
import DriverHeading, { headingHeight } from './DriverHeading';
import EdgeButtons from './EdgeButtons';
import EmptyNote from './EmptyNote';
import HourGutter from './HourGutter';
import HourLines from './HourLines';
import NowLine from './NowLine';
import { useGridScroll } from './useGridScroll';
import { useOpeningScroll } from './useOpeningScroll';
import WeekStrip from './WeekStrip';

interface CalendarGridProps {
  driverDays: readonly DriverDay[];
}

/** The share of the view that an arrow scrolls by. The rest stays, to keep one's place. */
const PAGE = 0.8;

export default function CalendarGrid({ driverDays }: CalendarGridProps) {
  const { drag, followedId } = useCalendar();
  const rowHeight = useRowHeight();
  const [view, setView] = useState({ width: 0, height: 0 });
  const viewWidth = view.width;
  const grid = useMemo(
    () => layOutGrid(driverDays, rowHeight, viewWidth),
    [driverDays, rowHeight, viewWidth]
  );
  const scroll = useGridScroll(view);
  const handleContentSize = useOpeningScroll(grid, scroll, viewWidth > 0);

  // What is being moved or has the focus stays drawn however far the grid scrolls from it.
  const heldId = useWatched(drag.state, ({ item }) => item?.task.id);
  const movingId = useWatched(followedId, id => heldId ?? id);
  const columns = grid.columns.filter(
    column =>
      scroll.isNear(column) ||
      (movingId && partsOf(column).some(({ id }) => id === movingId))
  );
  const drawnBlocks = ({ band, blocks }: Cell) =>
    blocks.filter(
      ({ key, top }) =>
        !band.listed || key === movingId || scroll.isNearHeight(band.top + top)
    );

  const headings = useDropZone(drag, {
    targetAt(spot, { task }) {
      const driver = columnAt(grid, scroll.inContent(spot).x)?.driver;
      return driver
        ? { driverId: driver.id, date: task.date, minute: null }
        : null;
    },
    scrollBy: ({ x }) => scroll.scrollBy({ x, y: 0 }),
  });
  const hours = useDropZone(drag, {
    targetAt: (spot, held, grip) =>
      placementAt(grid, scroll.inContent(spot), held, grip),
    scrollBy: scroll.scrollBy,
  });

  function scrollToDriver(id: string | null) {
    const column = grid.columns.find(({ driver }) => driver.id === id);
    if (column)
      scroll.scrollBy({ x: column.left - scroll.scrolledX.get(), y: 0 });
  }

  function handleArrow(fromId: string, event: KeyboardEvent) {
    const next = !event.altKey && neighbourOf(grid, fromId, event.key);
    if (!next) return;
    event.preventDefault();
    followedId.set(next);
  }

  const top = headingHeight(useTextScale());
  const empty = grid.columns.every(({ cells }) =>
    cells.every(cell => cell.blocks.length === 0)
  );

  const schedule = (
    <View
      role="region"
      aria-label={t('Schedule', { context: 'the calendar’s grid' })}
      style={styles.grid}
    >
      <HourGutter bands={grid.bands} top={top} lift={scroll.lift} />
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setView(layout)
        }
        style={styles.fill}
      >
        <View {...headings} style={[styles.zone, { top: 0, height: top }]} />
        <View {...hours} style={[styles.zone, { top, bottom: 0 }]} />
        <ScrollView horizontal bounces={false} {...scroll.acrossProps}>
          <View style={{ width: grid.width }}>
            <View style={[styles.headings, { height: top }]}>
              {grid.columns.map(column => (
                <DriverHeading
                  key={column.driver.id}
                  column={column}
                  onArrow={handleArrow}
                />
              ))}
            </View>
            <ScrollView
              nestedScrollEnabled
              role="group"
              aria-label={t('Hours', { context: 'of the day' })}
              tabIndex={0}
              showsVerticalScrollIndicator={false}
              onContentSizeChange={handleContentSize}
              style={styles.fill}
              {...scroll.downProps}
            >
              <View style={{ height: grid.height }}>
                <HourLines bands={grid.bands} />
                {columns.flatMap(column =>
                  column.cells.map(cell => (
                    <DriverCell
                      key={`${column.driver.id} ${cell.band.date}`}
                      column={column}
                      cell={cell}
                      blocks={drawnBlocks(cell)}
                      onArrow={handleArrow}
                    />
                  ))
                )}
                <NowLine bands={grid.bands} />
                <DropOutline grid={grid} />
              </View>
            </ScrollView>
          </View>
        </ScrollView>
        {empty && !heldId && <EmptyNote top={top} />}
      </View>
      <EdgeButtons
        scrolledX={scroll.scrolledX}
        overflow={viewWidth && grid.width - viewWidth}
        height={top}
        drivers={grid.columns.map(column => column.driver)}
        onFind={scrollToDriver}
        onPage={way => scroll.scrollBy({ x: way * viewWidth * PAGE, y: 0 })}
      />
    </View>
  );
  return (
    <>
      {grid.bands.some(band => band.listed) && (
        <WeekStrip
          bands={grid.bands}
          driverDays={driverDays}
          scrolledY={scroll.scrolledY}
          viewHeight={view.height - top}
          onScrollTo={scroll.scrollDownTo}
        />
      )}
      {schedule}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  zone: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  headings: { flexDirection: 'row' },
});
