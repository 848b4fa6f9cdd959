// The hours and the present moment: named above the rows, and ruled through them.
import { clockTimeIn, formatAxisTime } from '@vanward/shared';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui';
import { clamp } from '../../../helpers/clamp';
import { useOrganisation } from '../../../hooks/useMembership';
import { usePanelWidth } from '../../../theme/textScale';
import { radius, TIGHT_GROWTH } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { ticksOf, xAt, type TimeScale } from './timeScale';

interface HourMarksProps {
  scale: TimeScale;
  nowMs: number;
}

function useMarks({ scale, nowMs }: HourMarksProps) {
  const width = usePanelWidth(12 + 6 * formatAxisTime('22:00').length);
  const marks = ticksOf(scale, 1.3 * width).map(ms => ({ ms, isNow: false }));
  if (nowMs >= scale.fromMs && nowMs <= scale.toMs)
    marks.push({ ms: nowMs, isNow: true });
  return {
    width,
    marks: marks.map(mark => ({ ...mark, x: xAt(scale, mark.ms) })),
  };
}

export function HourNames(props: HourMarksProps) {
  const { colours } = useTheme();
  const { timezone } = useOrganisation();
  const { marks, width } = useMarks(props);
  const nowX = marks.find(mark => mark.isNow)?.x ?? Infinity;
  return marks
    .filter(({ x, isNow }) => isNow || Math.abs(x - nowX) >= width)
    .map(({ ms, x, isNow }) => (
      <AppText
        key={isNow ? 'now' : ms}
        variant="caption"
        weight={isNow ? 600 : 500}
        colour={isNow ? colours.onPrimary : colours.secondaryText}
        tabular
        centred
        maxFontSizeMultiplier={TIGHT_GROWTH}
        style={[
          styles.name,
          { left: clamp(x - width / 2, 0, props.scale.width - width), width },
          isNow && { backgroundColor: colours.primary },
        ]}
      >
        {formatAxisTime(clockTimeIn(ms, timezone))}
      </AppText>
    ));
}

export function HourLines(props: HourMarksProps) {
  const { colours } = useTheme();
  return useMarks(props).marks.map(({ ms, x, isNow }) => (
    <View
      key={isNow ? 'now' : ms}
      style={[
        styles.line,
        isNow && styles.now,
        { left: x, backgroundColor: isNow ? colours.link : colours.divider },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  name: {
    position: 'absolute',
    bottom: 2,
    paddingVertical: 1,
    overflow: 'hidden',
    borderRadius: radius.small,
  },
  line: {
    position: 'absolute',
    height: '100%',
    width: StyleSheet.hairlineWidth,
    opacity: 0.6,
    pointerEvents: 'none',
  },
  now: { zIndex: 1, width: 1.5, marginLeft: -0.75, opacity: 1 },
});
