// Covers a map while a loop is drawn on it, and says which pins the loop encloses.
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import type { MapViewProps, Pixel } from '../types';
import { MARK_SIZE } from './mapMarks';
import { spotOf, type MapScene } from './pinStacks';

interface LassoProps extends MapScene, Pick<MapViewProps, 'pins' | 'onLasso'> {
  /** The pins that are not dots. A loop round the head of one takes it in, with the others at its address. */
  inFull: readonly { spot: string }[];
}

/** Counts the turns that the loop makes round the point, so going round twice still encloses it. */
function encloses(loop: readonly Pixel[], { x, y }: Pixel) {
  let turns = 0;
  loop.forEach((to, index) => {
    const from = loop.at(index - 1)!;
    if (from.y > y === to.y > y) return;
    const crossing =
      from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y);
    if (crossing > x) turns += Math.sign(to.y - from.y);
  });
  return turns !== 0;
}

export default function Lasso({
  pins = [],
  inFull,
  pixelOf,
  onLasso,
  width,
  height,
}: LassoProps) {
  const { colours } = useTheme();
  const corner = useRef<Pixel>({ x: 0, y: 0 });
  const loop = useRef<Pixel[]>([]);
  const [drawn, setDrawn] = useState('');

  function draw(points: Pixel[]) {
    loop.current = points;
    setDrawn(points.map(({ x, y }) => `${x},${y}`).join(' '));
  }
  function handleStart({ nativeEvent }: GestureResponderEvent) {
    const { pageX, pageY, locationX: x, locationY: y } = nativeEvent;
    corner.current = { x: pageX - x, y: pageY - y };
    draw([{ x, y }]);
  }
  function handleMove({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent) {
    const { x, y } = corner.current;
    draw([...loop.current, { x: pageX - x, y: pageY - y }]);
  }
  function handleRelease() {
    const spots = new Set(inFull.map(pin => pin.spot));
    const inside = pins.filter(pin => {
      const pixel = pixelOf(pin);
      if (!pixel) return false;
      const head = { x: pixel.x, y: pixel.y - MARK_SIZE / 2 };
      return (
        encloses(loop.current, pixel) ||
        (spots.has(spotOf(pin)) && encloses(loop.current, head))
      );
    });
    draw([]);
    onLasso?.(inside.map(pin => pin.id));
  }

  return (
    <View
      testID="lasso"
      dataSet={{ drawing: true }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleStart}
      onResponderMove={handleMove}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => draw([])}
      style={[StyleSheet.absoluteFill, styles.sheet]}
    >
      {!!drawn && (
        <Svg width={width} height={height}>
          <Polygon
            points={drawn}
            fill={colours.link}
            fillOpacity={0.12}
            stroke={colours.link}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { touchAction: 'none', pointerEvents: 'box-only' },
});
