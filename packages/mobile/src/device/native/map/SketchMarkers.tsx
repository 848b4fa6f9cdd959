// The sketch map's pins and drivers, each a button at its place on screen.
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { MapMarker, MapPoint, MapViewProps } from '../../types';
import { toPixel, toPoint, type Camera, type Pixel, type Size } from './camera';
import { DriverMark, MARK_SIZE, PinMark } from './marks';

const AT_REST = { x: 0, y: 0 };

const tipAt = ({ x, y }: Pixel) => ({
  left: x - MARK_SIZE / 2,
  top: y - MARK_SIZE,
});
const centreAt = ({ x, y }: Pixel) => tipAt({ x, y: y + MARK_SIZE / 2 });

interface SketchMarkersProps extends MapViewProps {
  camera: Camera;
  size: Size;
}

export default function SketchMarkers({
  camera,
  size,
  pins,
  drivers,
  selectedIds,
  draggablePin,
  onPinPress,
  onDriverPress,
  onPinDragEnd,
}: SketchMarkersProps) {
  function isInView(point: MapPoint) {
    const { x, y } = toPixel(camera, point);
    return Math.min(x, y, size.width - x, size.height - y) > -MARK_SIZE;
  }

  return (
    <>
      {pins?.filter(isInView).map(pin => {
        const selected = selectedIds?.includes(pin.id);
        return (
          <Pressable
            key={pin.id}
            role="button"
            aria-label={pin.title}
            onPress={() => onPinPress?.(pin.id)}
            style={[
              styles.mark,
              selected && styles.raised,
              tipAt(toPixel(camera, pin)),
            ]}
          >
            <PinMark {...pin} selected={selected} />
          </Pressable>
        );
      })}
      {drivers?.filter(isInView).map(driver => (
        <Pressable
          key={driver.id}
          role="button"
          aria-label={driver.title}
          onPress={() => onDriverPress?.(driver.id)}
          style={[styles.mark, centreAt(toPixel(camera, driver))]}
        >
          <DriverMark {...driver} />
        </Pressable>
      ))}
      {draggablePin && (
        <DraggablePin
          camera={camera}
          pin={draggablePin}
          onDragEnd={onPinDragEnd}
        />
      )}
    </>
  );
}

interface DraggablePinProps {
  camera: Camera;
  pin: MapMarker;
  onDragEnd?: (point: MapPoint) => void;
}

function DraggablePin({ camera, pin, onDragEnd }: DraggablePinProps) {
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
        style={[
          styles.mark,
          styles.raised,
          tipAt({ x: x + drag.x, y: y + drag.y }),
        ]}
      >
        <PinMark colour={pin.colour} selected />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute' },
  raised: { zIndex: 1 },
});
