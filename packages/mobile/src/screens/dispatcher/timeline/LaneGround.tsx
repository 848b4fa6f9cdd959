// What lies behind a row's stops: the time outside working hours, the driving, the waits and the load.
import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { driverColour } from '../../../theme/driverColours';
import { useTheme } from '../../../theme/useTheme';
import type { Lane, Span } from './lanes';
import { BAR_HEIGHT, LOAD_HEIGHT } from './laneShape';
import { boxOf, type TimeScale } from './timeScale';

interface LaneGroundProps {
  lane: Lane;
  scale: TimeScale;
  barTop: number;
}

const DRIVE_HEIGHT = 3;
const WAIT_HEIGHT = 10;

/** Takes a colour as #RRGGBB. Hundreds of views with an opacity of their own would slow every frame of a drag. */
const faded = (colour: string, opacity: number) =>
  colour +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

function outsideHours({ driver, hours }: Lane): Span[] {
  if (driver.off) return [{ fromMs: -Infinity, toMs: Infinity }];
  if (!hours) return [];
  return [
    { fromMs: -Infinity, toMs: hours.fromMs },
    { fromMs: hours.toMs, toMs: Infinity },
  ];
}

export default memo(function LaneGround({
  lane,
  scale,
  barTop,
}: LaneGroundProps) {
  const { colours, tones, dark } = useTheme();
  const colour = driverColour(lane.driver.colourIndex);
  const centred = (height: number) => ({
    top: barTop + (BAR_HEIGHT - height) / 2,
    height,
  });
  const draw = <Part extends Span>(
    parts: Part[],
    lookOf: (part: Part) => ViewStyle
  ) =>
    parts.map((part, index) => {
      const box = boxOf(scale, part);
      return (
        box.width >= 1 && (
          <View key={index} style={[styles.part, box, lookOf(part)]} />
        )
      );
    });
  return (
    <View style={[StyleSheet.absoluteFill, styles.ground]}>
      {draw(outsideHours(lane), () => ({
        height: '100%',
        backgroundColor: colours.hover,
      }))}
      {draw(lane.loads, ({ share }) => ({
        bottom: 0,
        height: Math.ceil(Math.min(1, share) * LOAD_HEIGHT),
        backgroundColor: faded(
          share > 1 ? tones.trouble.text : colour,
          share > 1 || dark ? 0.5 : 0.22
        ),
      }))}
      {draw(lane.drives, ({ past }) => ({
        ...centred(DRIVE_HEIGHT),
        backgroundColor: faded(colour, past ? 0.4 : 0.85),
      }))}
      {draw(lane.waits, () => ({
        ...centred(WAIT_HEIGHT),
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colours.icon,
        borderRadius: 3,
      }))}
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { pointerEvents: 'none' },
  part: { position: 'absolute' },
});
