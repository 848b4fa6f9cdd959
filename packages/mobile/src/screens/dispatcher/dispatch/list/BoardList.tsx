// The day's groups and stops. It draws only what is near the view, and the row being dragged, which FlatList would drop.
import type { Task } from '@vanward/shared';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useTextScale } from '../../../../theme/textScale';
import { useDropZone, useScroller } from '../../../../components/drag';
import { isStop } from '../../../../helpers/routeRows';
import { useStableHandler } from '../../../../hooks/useStableHandler';
import { useBoardHandlers } from '../boardContext';
import type { BoardView } from '../view/useBoardView';
import type { ListedGroup } from '../day/folding';
import GroupHeader from '../rows/GroupHeader';
import GroupRows from './GroupRows';
import { dropTargetAt, layOut } from './listLayout';
import { useCramped } from './useCramped';

interface BoardListProps {
  view: BoardView;
  date: string;
  nowMs: number;
  groups: readonly ListedGroup[];
  /** Scrolls away above the groups. */
  header: ReactNode;
  footer: ReactNode;
}

/** Rows are added and dropped once for each step of scrolling. */
const STEP = 108;
const OVERSCAN = 3 * STEP;

export default function BoardList({
  view,
  date,
  nowMs,
  groups,
  header,
  footer,
}: BoardListProps) {
  const { filters, selection } = view;
  const { drag, onPickUp } = useBoardHandlers();
  const window = useWindowDimensions();
  const textScale = useTextScale();
  const cramped = useCramped();
  const scroller = useScroller();
  const [step, setStep] = useState(0);
  const [height, setHeight] = useState(window.height);
  const [grabbedId, setGrabbedId] = useState<string | null>(null);
  const [start, setStart] = useState(0);
  const layout = useMemo(
    () => layOut(groups, { textScale, cramped, start }),
    [groups, textScale, cramped, start]
  );
  const { sections, rowHeight } = layout;
  // What is in view comes first.
  const overscan = useDeferredValue(OVERSCAN, 0);
  const drawn = {
    from: step * STEP - overscan,
    to: step * STEP + height + overscan,
  };

  const zone = useDropZone(drag, {
    targetAt: ({ y }, held) =>
      dropTargetAt(layout, y, scroller.offset().y, held),
    scrollBy: scroller.scrollBy,
  });
  const handleScroll: ScrollViewProps['onScroll'] = event => {
    scroller.props.onScroll(event);
    setStep(Math.round(scroller.offset().y / STEP));
  };
  const handlePickUp = useStableHandler((task: Task) => {
    setGrabbedId(task.id);
    return onPickUp(task);
  });

  const holdFolds = useStableHandler(view.holdFolds);
  useEffect(() => () => holdFolds(false), [date, holdFolds]);

  const scrollToTask = useStableHandler(({ id }: Task) => {
    for (const { rows, headerHeight, rowsTop } of sections) {
      const index = rows.findIndex(row => isStop(row) && row.task.id === id);
      if (index < 0) continue;
      const y = rowsTop + index * rowHeight - scroller.offset().y;
      const inView = Math.max(headerHeight, Math.min(y, height - rowHeight));
      scroller.scrollBy({ x: 0, y: y - inView });
    }
  });
  useEffect(
    () => scroller.scrollBy({ x: 0, y: -scroller.offset().y }),
    [date, filters, scroller]
  );
  const { cursor } = selection;
  // On a phone, selecting also shortens the list.
  useEffect(() => {
    if (cursor) scrollToTask(cursor.task);
  }, [cursor, height, scrollToTask]);

  const near = sections.filter(
    ({ stops, top, bottom }) =>
      (bottom > drawn.from && top < drawn.to) ||
      stops.some(stop => stop.task.id === grabbedId)
  );
  /** The room of the sections that are left out between a near one and that height. */
  const roomBefore = (index: number, top = start) =>
    top - (near[index - 1]?.bottom ?? start);
  // A sticky header must be the scroll view's own child.
  const blocks = near.flatMap((section, index) => {
    const { group, top, headerHeight, bottom, collapsed } = section;
    return [
      <View
        key={`room ${group.driverId}`}
        style={{ height: roomBefore(index, top) }}
      />,
      <View key={`header ${group.driverId}`} style={{ height: headerHeight }}>
        <GroupHeader
          group={group}
          date={date}
          nowMs={nowMs}
          collapsed={collapsed}
        />
      </View>,
      <View
        key={`rows ${group.driverId}`}
        style={{ height: bottom - top - headerHeight }}
      >
        <GroupRows
          section={section}
          rowHeight={rowHeight}
          drawn={drawn}
          grabbedId={grabbedId}
          selection={selection}
          onPickUp={handlePickUp}
        />
      </View>,
    ];
  });
  const paddingTop = roomBefore(near.length, sections.at(-1)?.bottom);

  return (
    <View
      {...zone}
      onPointerEnter={() => holdFolds(true)}
      onPointerLeave={() => holdFolds(false)}
      style={styles.zone}
    >
      <ScrollView
        {...scroller.props}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={near.map((_, index) => index * 3 + 2)}
        contentContainerStyle={{ paddingBottom: rowHeight }}
        // Keeps whatever takes the focus from under a sticky header.
        style={{ scrollPaddingTop: sections.at(-1)?.headerHeight }}
        onLayout={({ nativeEvent }) =>
          setHeight(nativeEvent.layout.height || height)
        }
        onScroll={handleScroll}
      >
        {[
          <View
            key="header"
            onLayout={({ nativeEvent: { layout: box } }) =>
              box.width > 0 && setStart(box.height)
            }
          >
            {header}
          </View>,
          ...blocks,
          <View key="footer" style={{ paddingTop }}>
            {footer}
          </View>,
        ]}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ zone: { flex: 1 } });
