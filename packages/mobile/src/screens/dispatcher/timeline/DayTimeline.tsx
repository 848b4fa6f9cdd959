// A day as a row for each driver. It draws only the rows near the view, and the one that a drag began in.
import { t } from '@vanward/shared';
import {
  startTransition,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDropZone, useScroller } from '../../../components/drag';
import {
  onDriver,
  type RoutePlace,
} from '../../../components/tasks/dragging/taskDrag';
import { clamp } from '../../../helpers/clamp';
import { useOrganisation } from '../../../hooks/useMembership';
import { useStableHandler } from '../../../hooks/useStableHandler';
import { usePanelWidth } from '../../../theme/textScale';
import { useTheme } from '../../../theme/useTheme';
import { HourLines } from './HourMarks';
import LaneName from './LaneName';
import LaneRow, { type LaneRowProps } from './LaneRow';
import type { Lane } from './lanes';
import { useLaneShape } from './laneShape';
import TimelineHeader from './TimelineHeader';
import { hoursAround, placeAt, placeBlocks } from './timeScale';
import { useTimeScroll } from './useTimeScroll';

export interface DayTimelineProps extends Pick<
  LaneRowProps,
  'handlers' | 'selectedIds' | 'shownIds' | 'frozen'
> {
  lanes: readonly Lane[];
  date: string;
  nowMs: number;
  /** The task to bring into view. */
  focusId?: string;
  /** The driver whom the screen shows alone. */
  onlyDriverId?: string;
  /** Which gap of the screen's list a place is, where that list draws a drop line too. */
  gapAt?: (driverId: string, place: RoutePlace) => number;
  /** The first buttons of its header. */
  tools: ReactNode;
  /** Shows the drivers by their initials. */
  narrow: boolean;
}

const NAMES_WIDTH = { full: 184, brief: 52 };
const ROWS_BEYOND_VIEW = 3;
/** Less than half a row, so that aiming at the first or last row in view does not scroll it away. */
const SCROLL_EDGE = 20;

export default function DayTimeline({
  lanes,
  date,
  nowMs,
  focusId,
  onlyDriverId,
  gapAt,
  tools,
  narrow,
  ...rows
}: DayTimelineProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const { height: rowHeight, labelWidth } = useLaneShape();
  const fullWidth = usePanelWidth(NAMES_WIDTH.full);
  const namesWidth = narrow ? NAMES_WIDTH.brief : fullWidth;
  const [viewWidth, setViewWidth] = useState(0);
  const [viewHeight, setViewHeight] = useState(0);
  const [scrolledTo, setScrolledTo] = useState<number>();
  const [grabbedId, setGrabbedId] = useState<string>();

  const focusRow = lanes.findIndex(
    ({ tasks }) => focusId && tasks.some(task => task.id === focusId)
  );
  const focusMs = lanes[focusRow]?.blocks.find(
    block => block.task?.id === focusId
  )?.fromMs;
  const span = useMemo(
    () => hoursAround(lanes, date, timezone),
    [lanes, date, timezone]
  );
  const time = useTimeScroll(
    span,
    viewWidth,
    focusMs ?? (nowMs < span.toMs ? nowMs : span.fromMs)
  );
  const { scale } = time;
  const down = useScroller();

  const reveal = useStableHandler(() => {
    if (focusRow < 0) return;
    const y = focusRow * rowHeight - down.offset().y;
    down.scrollBy({ x: 0, y: y - clamp(y, 0, viewHeight - rowHeight) });
    if (focusMs) time.reveal(focusMs);
  });
  useEffect(reveal, [focusId, viewHeight, reveal]);

  const laneAt = (y: number) =>
    lanes[Math.floor((y + down.offset().y) / rowHeight)];
  const namesZone = useDropZone(rows.handlers.drag, {
    edge: SCROLL_EDGE,
    scrollBy: ({ y }) => down.scrollBy({ x: 0, y }),
    targetAt({ y }) {
      const lane = laneAt(y);
      return lane ? onDriver(lane.driver.id) : null;
    },
  });
  const rowsZone = useDropZone(rows.handlers.drag, {
    edge: SCROLL_EDGE,
    scrollBy({ x, y }) {
      time.scrollBy({ x, y: 0 });
      down.scrollBy({ x: 0, y });
    },
    targetAt(spot, held) {
      const lane = laneAt(spot.y);
      if (!lane) return null;
      const driverId = lane.driver.id;
      const placed = placeBlocks(lane, scale, labelWidth);
      const place = placeAt(placed, time.inContent(spot).x, held);
      return { driverId, ...place, gap: gapAt?.(driverId, place) ?? 0 };
    },
  });

  const firstRow = scrolledTo ?? 0;
  // A row is dear to draw, so there are none to spare until it is first scrolled.
  const spare = scrolledTo === undefined ? 0 : ROWS_BEYOND_VIEW;
  const lastRow = firstRow + Math.ceil(viewHeight / rowHeight);
  const drawn = lanes.flatMap((lane, index) =>
    (index >= firstRow - spare && index <= lastRow + spare) ||
    lane.driver.id === grabbedId
      ? { lane, top: index * rowHeight }
      : []
  );
  const height = lanes.length * rowHeight;

  return (
    <View role="region" aria-label={t('Timeline')} style={styles.fill}>
      <TimelineHeader
        time={time}
        nowMs={nowMs}
        namesWidth={namesWidth}
        stacked={narrow}
        tools={tools}
      />
      <View style={styles.fill}>
        <ScrollView
          {...down.props}
          contentContainerStyle={styles.columns}
          // A screen that is covered by another measures as nothing.
          onLayout={({ nativeEvent }) =>
            setViewHeight(nativeEvent.layout.height || viewHeight)
          }
          onScroll={event => {
            down.props.onScroll(event);
            // New rows are drawn between frames, so that scrolling never waits for them.
            startTransition(() =>
              setScrolledTo(Math.floor(down.offset().y / rowHeight))
            );
          }}
        >
          <View
            style={[
              styles.names,
              { width: namesWidth, height, borderColor: colours.divider },
            ]}
          >
            {drawn.map(row => (
              <LaneName
                key={row.lane.driver.id}
                {...row}
                handlers={rows.handlers}
                brief={narrow}
                chosen={row.lane.driver.id === onlyDriverId}
              />
            ))}
          </View>
          <ScrollView
            {...time.props}
            horizontal
            role="group"
            aria-label={t('Hours of the day')}
            tabIndex={time.zoomOut ? 0 : -1}
            showsHorizontalScrollIndicator={false}
            onLayout={({ nativeEvent }) =>
              setViewWidth(Math.floor(nativeEvent.layout.width) || viewWidth)
            }
            style={styles.fill}
          >
            {viewWidth > 0 && (
              <View style={[styles.rows, { width: scale.width, height }]}>
                <HourLines scale={scale} nowMs={nowMs} />
                {drawn.map(row => (
                  <LaneRow
                    key={row.lane.driver.id}
                    {...row}
                    {...rows}
                    scale={scale}
                    middle={time.middle}
                    onGrab={setGrabbedId}
                  />
                ))}
              </View>
            )}
          </ScrollView>
        </ScrollView>
        <View style={[StyleSheet.absoluteFill, styles.zones]}>
          <View {...namesZone} style={{ width: namesWidth }} />
          <View {...rowsZone} style={styles.fill} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  names: { borderRightWidth: StyleSheet.hairlineWidth },
  rows: { overflow: 'hidden' },
  zones: { flexDirection: 'row', pointerEvents: 'none' },
});
