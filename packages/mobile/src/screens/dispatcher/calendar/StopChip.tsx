// One task in a block or in the tray: press it to open it, or drag it to move it.
import {
  formatWindow,
  isOpen,
  stateLabels,
  t,
  type Task,
} from '@vanward/shared';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Draggable } from '../../../components/drag';
import StopDisc from '../../../components/tasks/StopDisc';
import { useTaskActions } from '../../../components/tasks/taskActions';
import { AppIcon, AppText, PressArea } from '../../../components/ui';
import { anchorOf } from '../../../helpers/taskWindow';
import { useWatched } from '../../../helpers/watched';
import { useOrganisation } from '../../../hooks/useMembership';
import { STATE_TONES } from '../../../theme/stateTones';
import { radius, space, TARGET } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { useCalendar } from './calendarContext';
import { spanOf } from './layout/bands';
import type { StopTime } from './layout/stopTimes';
import { snapped } from './moving/placements';
import { useFollowed } from './useFollowed';
import { useRowHeight } from './useRowHeight';

interface StopChipProps {
  task: Task;
  number: number | null;
  colour: string;
  time?: StopTime;
  /** From the top of its day. Null in the tray. */
  top: number | null;
  height: number;
}

export default memo(function StopChip({
  task,
  number,
  colour,
  time,
  top,
  height,
}: StopChipProps) {
  const { id, title, state } = task;
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const { offline } = useTaskActions();
  const { drag, onOpen, onKey } = useCalendar();
  const held = useWatched(drag.state, ({ item }) => item?.task.id === id);

  const rowHeight = useRowHeight();
  const followed = useFollowed(id);

  const open = isOpen(state);
  const inTray = top === null;
  const window = formatWindow(task, timezone);
  const ownTime = window ? undefined : time;
  const rows = Math.floor(height / rowHeight);
  // A single row has no third line on which to say so.
  const late = !inTray && rows < 2 && time?.late && time.words;
  const urgent = open && task.priority === 'urgent' && t('Urgent');
  const hold = () => ({
    task,
    top,
    anchor: ownTime ? snapped(ownTime.from) : anchorOf(task, timezone),
    span: ownTime ?? spanOf(task, timezone),
  });
  const dragging = { drag, disabled: offline || !open, onPickUp: hold };
  const progress =
    state !== 'assigned' && state !== 'unassigned' && stateLabels()[state];
  const stateTone = progress ? STATE_TONES[state] : 'neutral';

  return (
    <View style={[styles.chip, { height }, held && styles.held]}>
      <Draggable grip {...dragging}>
        <View collapsable={false} style={!inTray && styles.overTitle}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID={`grip-${id}`}
            onPress={() => onOpen(id)}
            style={[
              styles.grip,
              { height: rowHeight },
              inTray && styles.centred,
            ]}
          >
            {number ? (
              <StopDisc number={number} colour={colour} open={open} size={20} />
            ) : (
              open && (
                <AppIcon icon={GripVertical} size={16} colour={colours.icon} />
              )
            )}
          </Pressable>
        </View>
      </Draggable>
      <Draggable {...dragging}>
        <View collapsable={false} style={styles.fill}>
          <PressArea
            {...followed}
            // The usual shade under the mouse, on top of a block's tint, would be too dark for its words.
            fill={inTray ? undefined : 'transparent'}
            aria-label={[
              number ? `${number}. ${title}` : title,
              window,
              ownTime?.words ?? (late || progress),
              urgent,
            ]
              .filter(Boolean)
              .join(', ')}
            onPress={() => onOpen(id)}
            onKeyDown={event => onKey(hold(), event)}
            style={[
              styles.body,
              { paddingLeft: (space.xs * rowHeight) / TARGET },
            ]}
          >
            <View style={styles.titleLine}>
              <AppText
                variant="label"
                tone={open ? undefined : 'neutral'}
                numberOfLines={Math.min(3, rows)}
                style={styles.title}
              >
                {title}
              </AppText>
              {urgent && <AppIcon icon={Zap} size={14} tone="trouble" />}
            </View>
            <AppText
              variant="detail"
              tone={late ? 'trouble' : stateTone}
              numberOfLines={1}
            >
              {inTray
                ? [progress, window, task.address].filter(Boolean).join(' · ')
                : (ownTime?.words ?? (late || progress || window))}
            </AppText>
            {!!window && state === 'assigned' && rows > 1 && (
              <AppText
                variant="detail"
                tone={time?.late ? 'trouble' : 'neutral'}
                numberOfLines={1}
              >
                {time?.words}
              </AppText>
            )}
          </PressArea>
        </View>
      </Draggable>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: { flexDirection: 'row' },
  held: { opacity: 0.35 },
  fill: { flex: 1 },
  grip: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    width: TARGET,
    paddingLeft: space.xs,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
  centred: { alignItems: 'center' },
  // A finger needs more than the disc to take hold of, and a column has no width to spare.
  overTitle: { zIndex: 1, marginRight: -space.l },
  body: {
    flex: 1,
    paddingTop: space.xs,
    paddingRight: 2,
    borderRadius: radius.small,
  },
});
