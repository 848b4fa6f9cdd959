// The map of a build without a Google key: stops, routes and drivers to scale, with no streets.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useTheme } from '../../../theme/useTheme';
import type { MapViewProps } from '../../types';
import {
  clearArea,
  focused,
  framing,
  toPoint,
  WHOLE_WORLD,
  zoomed,
} from './camera';
import DraggablePin from './DraggablePin';
import MapTools from './MapTools';
import SketchGround from './SketchGround';
import SketchMarkers from './SketchMarkers';
import { useNativeCrowd } from './useNativeCrowd';
import { useFraming } from '../../common/useFraming';

export default function SketchMap(props: MapViewProps) {
  const { accessibilityLabel, lines, fit, focus, insets } = props;
  const { colours } = useTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [camera, setCamera] = useState(WHOLE_WORLD);
  const area = clearArea(size, insets);
  const crowd = useNativeCrowd(props, camera, size);

  useFraming({
    ready: size.width > 0,
    fit,
    focus,
    onFrame: points => setCamera(framing(points, area)),
    onCentre: point => setCamera(now => focused(now, point, area)),
  });

  const pan = usePanGesture({
    runOnJS: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setCamera(now => ({ ...now, x: now.x + changeX, y: now.y + changeY })),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setCamera(now => zoomed(now, scaleChange, { x: focalX, y: focalY })),
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    onActivate: ({ x, y }) => setCamera(now => zoomed(now, 2, { x, y })),
  });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x, y }) => crowd.pressGround(toPoint(camera, { x, y })),
  });
  const moves = useSimultaneousGestures(pan, pinch);
  const taps = useExclusiveGestures(doubleTap, tap);

  return (
    // Its own root, since a map may sit in a modal or on the public tracking page.
    <GestureHandlerRootView style={styles.map}>
      <GestureDetector gesture={moves}>
        <View
          aria-label={accessibilityLabel}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={[styles.map, { backgroundColor: colours.inset }]}
        >
          <GestureDetector gesture={taps}>
            <View style={StyleSheet.absoluteFill}>
              <SketchGround
                camera={camera}
                size={size}
                lines={lines}
                dots={crowd.dots}
              />
            </View>
          </GestureDetector>
          <SketchMarkers {...props} crowd={crowd} camera={camera} size={size} />
        </View>
      </GestureDetector>
      {/* Outside the map's gestures, so that dragging on these does not pan. */}
      <MapTools {...props} crowd={crowd} />
      {props.draggablePin && (
        <DraggablePin
          camera={camera}
          pin={props.draggablePin}
          onDragEnd={props.onPinDragEnd}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
