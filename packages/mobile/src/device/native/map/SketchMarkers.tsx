// The sketch map's depots, pins and drivers, each at its place on screen.
import { Pressable, StyleSheet, View } from 'react-native';
import type { MapPoint, MapViewProps, Pixel } from '../../types';
import { toPixel, type Camera, type Size } from './camera';
import {
  DepotMark,
  DriverMark,
  MARK_SIZE,
  PinMark,
  tipAt,
} from '../../common/mapMarks';
import type { NativeCrowd } from './useNativeCrowd';

const centreAt = ({ x, y }: Pixel) => tipAt({ x, y: y + MARK_SIZE / 2 });

interface SketchMarkersProps extends MapViewProps {
  crowd: NativeCrowd;
  camera: Camera;
  size: Size;
}

export default function SketchMarkers({
  camera,
  size,
  crowd,
  depots,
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
      {crowd.pins.filter(isInView).map(pin => (
        <Pressable
          key={pin.spot}
          role="button"
          aria-label={pin.title}
          onPress={() => crowd.press(pin.id)}
          style={[
            styles.mark,
            pin.selected && styles.raised,
            tipAt(toPixel(camera, pin)),
          ]}
        >
          <PinMark {...pin} />
        </Pressable>
      ))}
      {crowd.vans.filter(isInView).map(driver => (
        <Pressable
          key={driver.id}
          role="button"
          aria-label={driver.title}
          onPress={() => onDriverPress?.(driver.id)}
          style={[
            styles.mark,
            !driver.small && styles.van,
            centreAt(toPixel(camera, driver)),
          ]}
        >
          <DriverMark {...driver} />
        </Pressable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute' },
  van: { zIndex: 1 },
  raised: { zIndex: 2 },
});
