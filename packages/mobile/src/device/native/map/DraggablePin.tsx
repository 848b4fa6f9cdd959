// The pin that a dispatcher places by hand on the sketch map.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { MapMarker, MapPoint } from '../../types';
import { toPixel, toPoint, type Camera } from './camera';
import { PinMark, tipAt } from '../../common/mapMarks';

const AT_REST = { x: 0, y: 0 };

interface DraggablePinProps {
  camera: Camera;
  pin: MapMarker;
  onDragEnd?: (point: MapPoint) => void;
}

export default function DraggablePin({
  camera,
  pin,
  onDragEnd,
}: DraggablePinProps) {
  const [drag, setDrag] = useState(AT_REST);
  const { x, y } = toPixel(camera, pin);
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onUpdate: ({ translationX, translationY }) =>
      setDrag({ x: translationX, y: translationY }),
    onDeactivate: ({ translationX, translationY, canceled }) => {
      setDrag(AT_REST);
      if (!canceled)
        onDragEnd?.(
          toPoint(camera, { x: x + translationX, y: y + translationY })
        );
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={pin.title}
        style={[styles.pin, tipAt({ x: x + drag.x, y: y + drag.y })]}
      >
        <PinMark colour={pin.colour} selected />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
});
