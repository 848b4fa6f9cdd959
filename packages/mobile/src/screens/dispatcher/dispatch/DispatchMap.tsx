// The shown tasks as numbered pins, with each route's line and each van's last position.
import { lruMemoize } from '@reduxjs/toolkit';
import { isOpen, t } from '@vanward/shared';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../../../device/DeviceProvider';
import type { MapInsets, MapViewProps } from '../../../device/types';
import { useWatched } from '../../../helpers/watched';
import { useOrganisation } from '../../../hooks/useMembership';
import { space } from '../../../theme/tokens';
import TimelineButton from '../timeline/TimelineButton';
import LassoButton from './bars/LassoButton';
import { useBoardHandlers } from './boardContext';
import FloatingCard from './cards/FloatingCard';
import { linesOf, pinsOf, vansOf } from './day/mapMarks';
import { usePinDrag } from './moving/usePinDrag';
import WhileDragging from './moving/WhileDragging';
import type { BoardView } from './view/useBoardView';
import { useMapFit } from './view/useMapFit';

interface DispatchMapProps {
  view: BoardView;
  date: string;
  nowMs: number;
  /** The driver whose line alone is drawn. */
  spotlightId?: string | null;
  insets: MapInsets;
  /** Floats over the map. */
  card: ReactNode;
}

/** The map redraws whenever a list is a new one, so a list with the same members stays the old one. */
function useSameList<Item>(list: Item[]) {
  const [keep] = useState(() =>
    lruMemoize((items: Item[]) => items, shallowEqual)
  );
  return keep(list);
}

export default function DispatchMap({
  view,
  date,
  nowMs,
  spotlightId,
  insets,
  card,
}: DispatchMapProps) {
  const { MapView } = useDevice();
  const { depots } = useOrganisation();
  const { hovered, onShowOnly } = useBoardHandlers();
  const {
    groups,
    filters,
    selection: { cursor, tasks: selected },
  } = view;
  const [cardCorner, setCardCorner] = useState<MapViewProps['cardCorner']>();
  const [width, setWidth] = useState(Infinity);
  const [lassoChosen, setDrawing] = useState(false);
  const pinDrag = usePinDrag(view.tasks);
  const hoveredId = useWatched(hovered, id => id);
  const withCancelled = filters.state === 'cancelled';

  const pins = useSameList(
    useMemo(() => pinsOf(groups, withCancelled), [groups, withCancelled])
  );
  const routes = useSameList(groups.map(({ group }) => group));
  const lines = useSameList(
    linesOf(
      routes.filter(({ driverId }) => !spotlightId || driverId === spotlightId)
    )
  );
  const vans = useMemo(() => vansOf(routes, nowMs), [routes, nowMs]);
  const selectedIds = useSameList(selected.map(task => task.id));
  const featuredIds = view.tasks
    .filter(task => spotlightId && task.driverId === spotlightId)
    .map(task => task.id);
  const fit = useMapFit(view, date, pins, vans);

  const handlePinPress = (id: string) => {
    const task = view.tasks.find(found => found.id === id);
    if (task) view.reveal(task, 'map');
  };
  const selectable = view.tasks.filter(task => isOpen(task.state));
  const drawing = lassoChosen && selectable.length > 1;
  const handleLasso = (ids: string[]) => {
    const inside = new Set(ids);
    view.selection.select(selectable.filter(task => inside.has(task.id)));
    setDrawing(false);
  };
  // The list shows a change first, and the map follows.
  const map = useDeferredValue(
    <MapView
      accessibilityLabel={t('Map of the day’s tasks')}
      pins={pins}
      lines={lines}
      drivers={vans}
      depots={depots}
      selectedIds={selectedIds}
      featuredIds={featuredIds}
      hoveredId={hoveredId}
      fit={fit}
      focus={
        cursor && cursor.by !== 'map' && cursor.by !== 'tick'
          ? cursor.task
          : null
      }
      insets={insets}
      cardCorner={card && cursor?.by !== 'tick' ? cardCorner : undefined}
      pinDrag={pinDrag}
      onLasso={drawing ? handleLasso : undefined}
      onPinPress={handlePinPress}
      onPinHover={hovered.set}
      onDriverPress={onShowOnly}
    />
  );
  const floating = card && !drawing && (
    <FloatingCard
      mapWidth={width}
      buttonsHeight={insets.top ?? 0}
      onLayout={({
        nativeEvent: {
          layout: { x, y, width, height },
        },
      }) => setCardCorner({ x: x + width, y: y + height })}
    >
      {card}
    </FloatingCard>
  );
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      style={styles.fill}
    >
      {map}
      <View style={[styles.tools, { bottom: (insets.bottom ?? 0) + space.xl }]}>
        {!view.asTimeline &&
          routes.some(group => group.timed?.tasks.length) && (
            <TimelineButton onPress={() => view.showTimeline(true)} />
          )}
        {selectable.length > 1 && (
          <LassoButton drawing={drawing} onChange={setDrawing} />
        )}
      </View>
      <WhileDragging otherwise={floating} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tools: {
    position: 'absolute',
    left: space.m,
    right: space.m,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.s,
    pointerEvents: 'box-none',
  },
});
