// A stop, break, reload or the route's end: a bar as long as it lasts, below its number or sign.
import Coffee from 'lucide-react-native/icons/coffee';
import Flag from 'lucide-react-native/icons/flag';
import Warehouse from 'lucide-react-native/icons/warehouse';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppIcon, AppText } from '../../../components/ui';
import { space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { pickMode } from '../../../components/tasks/dragging/pickMode';
import { describeBlock } from './blockWords';
import type { Block } from './lanes';
import { BAR_HEIGHT } from './laneShape';
import type { TimelineHandlers } from './timelineHandlers';
import { isTrouble, type PlacedBlock } from './timeScale';

interface BlockMarkProps extends Pick<TimelineHandlers, 'onPick'> {
  placed: PlacedBlock;
  colour: string;
  barTop: number;
  timezone: string;
  selected: boolean;
  faded: boolean;
  onPoint: (block: Block | null) => void;
}

const SIGNS = { break: Coffee, reload: Warehouse, end: Flag };
const LABEL_WIDTH = 40;
const TITLE_FROM = 48;

function signOf(block: Block) {
  if (block.kind !== 'task') return SIGNS[block.kind];
  return block.task.state === 'failed' ? X : null;
}

export default memo(function BlockMark({
  placed: { block, left, width, reach, labelled },
  colour,
  barTop,
  timezone,
  selected,
  faded,
  onPick,
  onPoint,
}: BlockMarkProps) {
  const { colours, tones } = useTheme();
  const { task, past } = block;
  const trouble = isTrouble(block);
  const tone = trouble ? 'trouble' : 'neutral';
  const sign = signOf(block);
  const ring = selected ? colours.link : trouble && !past && tones.trouble.text;
  const fill = trouble && past ? colours.danger : colour;
  const bar = {
    left: left - reach.left,
    top: barTop,
    width,
    backgroundColor: task ? fill : colours.icon,
    opacity: (past && !trouble && !selected) || !task ? 0.45 : 1,
    boxShadow: ring
      ? `0 0 0 1px ${colours.page}, 0 0 0 ${selected ? 3 : 2.5}px ${ring}`
      : undefined,
  };
  const label = { left: bar.left + (width - LABEL_WIDTH) / 2 };
  return (
    <Pressable
      role={task ? 'button' : 'img'}
      aria-label={describeBlock(block, timezone)}
      aria-pressed={task && selected}
      // The list beside the timeline is the way in by keyboard.
      tabIndex={-1}
      onPress={event =>
        task ? onPick(task, pickMode(event, 'only')) : onPoint(block)
      }
      onHoverIn={() => onPoint(block)}
      onHoverOut={() => onPoint(null)}
      style={({ pressed }) => [
        styles.reach,
        reach,
        selected && styles.selected,
        pressed && styles.pressed,
        faded && styles.faded,
      ]}
    >
      <View style={[styles.bar, bar]}>
        {task && !past && !faded && width >= TITLE_FROM && (
          <AppText
            variant="caption"
            weight={500}
            colour={colours.onPrimary}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.title}
          >
            {task.title}
          </AppText>
        )}
      </View>
      {labelled &&
        !faded &&
        (sign ? (
          <View style={[styles.label, styles.sign, label]}>
            <AppIcon icon={sign} size={13} tone={tone} />
          </View>
        ) : (
          <AppText
            variant="caption"
            weight={selected || trouble ? 700 : 500}
            tone={selected ? 'info' : tone}
            centred
            maxFontSizeMultiplier={TIGHT_GROWTH}
            style={[styles.label, label]}
          >
            {block.kind === 'task' && block.number}
          </AppText>
        ))}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  reach: { position: 'absolute', top: 0, bottom: 0 },
  selected: { zIndex: 1, touchAction: 'none' },
  pressed: { opacity: 0.65 },
  faded: { opacity: 0.2 },
  bar: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    height: BAR_HEIGHT,
    borderRadius: space.xs,
    pointerEvents: 'none',
  },
  title: { maxWidth: '100%', paddingHorizontal: space.xs },
  label: {
    position: 'absolute',
    top: 2,
    width: LABEL_WIDTH,
    pointerEvents: 'none',
  },
  sign: { alignItems: 'center' },
});
