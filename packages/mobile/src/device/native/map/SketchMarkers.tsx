// The sketch map's depots, pins and drivers, each at its place on screen.
import { Pressable, StyleSheet, View } from 'react-native';
import type { MapPoint, MapViewProps } from '../../types';
import { toPixel, type Camera, type Pixel, type Size } from './camera';
import {
  DepotMark,
  DriverMark,
  MARK_SIZE,
  PinMark,
  tipAt,
} from '../../common/mapMarks';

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
  depots,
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
      {depots?.filter(isInView).map(depot => (
        <View
          key={depot.id}
          accessible
          role="img"
          aria-label={depot.name}
          style={[styles.mark, centreAt(toPixel(camera, depot))]}
        >
          <DepotMark />
        </View>
      ))}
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
