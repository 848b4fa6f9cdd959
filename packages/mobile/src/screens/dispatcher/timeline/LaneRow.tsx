// One driver's row. A mouse drags any waiting stop; a finger drags one that is selected or, in the app, held.
import { isOpen, t, type Task } from '@vanward/shared';
import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Draggable } from '../../../components/drag';
import { useWatched } from '../../../helpers/watched';
import { useOrganisation } from '../../../hooks/useMembership';
import { useStableHandler } from '../../../hooks/useStableHandler';
import { driverColour } from '../../../theme/driverColours';
import { radius } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import BlockMark from './BlockMark';
import LaneGround from './LaneGround';
import type { Block, Lane } from './lanes';
import { useLaneShape } from './laneShape';
import PointedBlock from './PointedBlock';
import type { TimelineHandlers } from './timelineHandlers';
import { placeBlocks, taskAt, xOfPlace, type TimeScale } from './timeScale';

export interface LaneRowProps {
  lane: Lane;
  top: number;
  scale: TimeScale;
  handlers: TimelineHandlers;
  selectedIds: ReadonlySet<string>;
  /** The tasks that pass the screen's filters, if it has any. The others fade. */
  shownIds?: ReadonlySet<string>;
  /** Nothing can be dragged. */
  frozen: boolean;
  /** The point of the row that is in the middle of the view. */
  middle: () => number;
  onGrab: (driverId: string) => void;
}

const LINE_WIDTH = 3;

export default memo(function LaneRow({
  lane,
  top,
  scale,
  handlers: { drag, hovered, onPickUp, onPick },
  selectedIds,
  shownIds,
  frozen,
  middle,
  onGrab,
}: LaneRowProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const { height, barTop, labelWidth } = useLaneShape();
  const { driver } = lane;
  const placed = useMemo(
    () => placeBlocks(lane, scale, labelWidth),
    [lane, scale, labelWidth]
  );
  const ids = useMemo(() => new Set(lane.tasks.map(({ id }) => id)), [lane]);

  const [ownPointed, setOwnPointed] = useState<Block | null>(null);
  const handlePoint = useStableHandler((block: Block | null) =>
    setOwnPointed(drag.state.get().item ? null : block)
  );
  const ownId = ownPointed?.task?.id;
  useEffect(() => {
    if (!ownId) return;
    hovered.set(ownId);
    return () => {
      if (hovered.get() === ownId) hovered.set(null);
    };
  }, [hovered, ownId]);
  const hoveredId = useWatched(hovered, id => (id && ids.has(id) ? id : null));
  const pointed = placed.find(({ block }) =>
    block.task ? block.task.id === hoveredId : block === ownPointed
  );

  const held = useWatched(drag.state, ({ item }) =>
    item?.some(({ id }) => ids.has(id)) ? item : null
  );
  const target = useWatched(drag.state, state =>
    state.target?.driverId === driver.id && state.target.gap !== null
      ? state.target
      : null
  );
  const isFaded = ({ id }: Task) =>
    shownIds?.has(id) === false || !!held?.some(task => task.id === id);

  function handlePickUp({ x }: { x: number }) {
    const task = taskAt(placed, x);
    if (!task || !isOpen(task.state)) return null;
    setOwnPointed(null);
    onGrab(driver.id);
    return onPickUp(task);
  }

  return (
    <Draggable
      drag={drag}
      disabled={frozen}
      isGripAt={({ x }) => selectedIds.has(taskAt(placed, x)?.id ?? '')}
      onPickUp={handlePickUp}
    >
      <View
        collapsable={false}
        role="group"
        aria-label={t('{driver}’s day', { driver: driver.name })}
        style={[
          styles.row,
          { top, height, width: scale.width, borderColor: colours.divider },
          target && { backgroundColor: colours.hover },
        ]}
      >
        <LaneGround lane={lane} scale={scale} barTop={barTop} />
        {placed.map((bar, index) => {
          const { task } = bar.block;
          return (
            <BlockMark
              key={task?.id ?? index}
              placed={bar}
              colour={driverColour(driver.colourIndex)}
              barTop={barTop}
              timezone={timezone}
              selected={!!task && selectedIds.has(task.id)}
              faded={!!task && isFaded(task)}
              onPick={onPick}
              onPoint={handlePoint}
            />
          );
        })}
        {pointed && !held && !target && (
          <PointedBlock
            placed={pointed}
            scale={scale}
            timezone={timezone}
            towards={middle()}
          />
        )}
        {target && (
          <View
            style={[
              styles.line,
              {
                left: xOfPlace(placed, target) - LINE_WIDTH / 2,
                backgroundColor: colours.link,
              },
            ]}
          />
        )}
      </View>
    </Draggable>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', borderBottomWidth: StyleSheet.hairlineWidth },
  line: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    zIndex: 2,
    width: LINE_WIDTH,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
});
