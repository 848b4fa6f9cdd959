// The sketch map's pins and drivers, each a button at its place on screen.
import { Pressable, StyleSheet } from 'react-native';
import type { MapPoint, MapViewProps } from '../../types';
import { toPixel, type Camera, type Pixel, type Size } from './camera';
import { DriverMark, MARK_SIZE, PinMark, tipAt } from '../../common/mapMarks';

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
  onPinPress,
  onDriverPress,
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
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute' },
  raised: { zIndex: 1 },
});
