// One task in the list: its stop number, where it is, and when the driver will be there.
import { isOpen, t, type Task } from '@vanward/shared';
import Lock from 'lucide-react-native/icons/lock';
import Zap from 'lucide-react-native/icons/zap';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Draggable } from '../../../../components/drag';
import { useTaskActions } from '../../../../components/tasks/taskActions';
import TaskMenu from '../../../../components/tasks/TaskMenu';
import { AppIcon, AppText, PressArea } from '../../../../components/ui';
import { useWatched } from '../../../../helpers/watched';
import { radius, space } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import { useBoardHandlers } from '../boardContext';
import { useCramped } from '../list/useCramped';
import type { Cursor } from '../view/useSelection';
import { pickMode } from '../../../../components/tasks/dragging/pickMode';
import StopHandle from './StopHandle';
import TaskTiming, { type TaskTimingProps } from './TaskTiming';

interface TaskRowProps extends TaskTimingProps {
  number: number | null;
  colour: string;
  /** Says which half of a pair it is. */
  pair?: string;
  /** A limit that it breaks, which takes the place of its address. */
  warning?: string;
  selected: boolean;
  /** The key press that brings the focus here. */
  reachedBy: Cursor | null;
  onPickUp: (task: Task) => readonly Task[];
}

/** A row that is drawn again, after a search or a scroll, must not take the focus a second time. */
const followed = new WeakSet<Cursor>();

export default memo(function TaskRow({
  number,
  colour,
  pair,
  warning,
  selected,
  reachedBy,
  onPickUp,
  ...timing
}: TaskRowProps) {
  const { task } = timing;
  const { colours } = useTheme();
  const cramped = useCramped();
  const { offline } = useTaskActions();
  const { drag, hovered, onPick, onRowKey } = useBoardHandlers();
  const pointedAt = useWatched(hovered, id => id === task.id);
  const held = useWatched(
    drag.state,
    ({ item }) => !!item?.some(({ id }) => id === task.id)
  );
  const body = useRef<View>(null);
  useEffect(() => {
    if (!reachedBy || followed.has(reachedBy)) return;
    followed.add(reachedBy);
    body.current?.focus();
  }, [reachedBy]);

  // A row that unmounts under the pointer gets no pointer-leave event.
  useEffect(
    () => () => {
      if (hovered.get() === task.id) hovered.set(null);
    },
    [hovered, task.id]
  );

  const open = isOpen(task.state);
  const dragging = {
    drag,
    disabled: offline || !open,
    onPickUp: () => onPickUp(task),
  };
  return (
    <View
      onPointerEnter={() => hovered.set(task.id)}
      onPointerLeave={() => hovered.set(null)}
      style={[
        styles.row,
        pointedAt && { backgroundColor: colours.hover },
        selected && { backgroundColor: colours.selected },
        held && styles.held,
      ]}
    >
      <Draggable grip {...dragging}>
        <View collapsable={false}>
          <StopHandle
            task={task}
            number={number}
            colour={colour}
            selected={selected}
            movable={!dragging.disabled}
            onPress={event => onPick(task, pickMode(event, 'toggle'))}
          />
        </View>
      </Draggable>
      <Draggable {...dragging}>
        <View collapsable={false} style={styles.row}>
          <PressArea
            ref={body}
            fill="transparent"
            onPress={event => onPick(task, pickMode(event, 'only'))}
            onKeyDown={event => onRowKey(task, event)}
            style={styles.body}
          >
            <View style={styles.words}>
              <AppText
                variant="row"
                tone={open ? undefined : 'neutral'}
                numberOfLines={1}
              >
                {task.title}
              </AppText>
              <AppText
                variant="detail"
                tone={warning ? 'trouble' : 'neutral'}
                numberOfLines={1}
              >
                {warning ?? (pair ? `${pair} · ${task.address}` : task.address)}
              </AppText>
              {cramped && <TaskTiming inLine {...timing} />}
            </View>
            {task.priority === 'urgent' && open && (
              <View role="img" aria-label={t('Urgent')}>
                <AppIcon icon={Zap} tone="trouble" size={16} />
              </View>
            )}
            {task.locked && open && (
              <View role="img" aria-label={t('Locked')}>
                <AppIcon icon={Lock} size={14} />
              </View>
            )}
            {!cramped && <TaskTiming {...timing} />}
          </PressArea>
        </View>
      </Draggable>
      <View style={styles.menu}>
        <TaskMenu tasks={[task]} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  held: { opacity: 0.35 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
  words: { flex: 1 },
  menu: { justifyContent: 'center', paddingRight: space.xs },
});
