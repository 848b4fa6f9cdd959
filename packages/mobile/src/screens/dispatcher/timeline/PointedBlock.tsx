// Names the block that is pointed at, and shows when its work may start.
import { millisAt, timesOf } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { shadows, space, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { describeBlock } from './blockWords';
import type { Block } from './lanes';
import { boxOf, type PlacedBlock, type TimeScale } from './timeScale';

interface PointedBlockProps {
  placed: PlacedBlock;
  scale: TimeScale;
  timezone: string;
  /** The words run towards this point of the row, so that they stay in view. */
  towards: number;
}

const windowsOf = ({ task, past }: Block) =>
  task && !past
    ? timesOf(task)
        .windows.filter(({ from, to }) => [from, to].some(Number.isFinite))
        .map(({ from, to }) => ({
          fromMs: millisAt(task.date, from),
          toMs: millisAt(task.date, to),
        }))
    : [];

export default function PointedBlock({
  placed: { block, left, width },
  scale,
  timezone,
  towards,
}: PointedBlockProps) {
  const { colours } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {windowsOf(block).map(span => (
        <View
          key={span.fromMs}
          style={[
            styles.window,
            boxOf(scale, span),
            { backgroundColor: colours.link },
          ]}
        />
      ))}
      <AppText
        variant="caption"
        weight={500}
        colour={colours.page}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_GROWTH}
        style={[
          styles.words,
          left < towards ? { left } : { right: scale.width - left - width },
          { backgroundColor: colours.text },
        ]}
      >
        {describeBlock(block, timezone)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { zIndex: 2, pointerEvents: 'none' },
  window: { position: 'absolute', height: '100%', opacity: 0.12 },
  words: {
    ...shadows.floating,
    position: 'absolute',
    top: 1,
    maxWidth: 340,
    paddingHorizontal: 6,
    borderRadius: space.xs,
  },
});
