// The Google street map. Mounting it in a build without a key crashes the app.
import { haversineM } from '@vanward/shared';
import { useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, {
  Circle,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { MAP_COLOURS } from '../../../theme/mapColours';
import { useTheme } from '../../../theme/useTheme';
import type { MapPoint, MapViewProps } from '../../types';
import {
  clearArea,
  FRAME_MARGIN,
  showing,
  STREET_ZOOM,
  type Size,
} from './camera';
import GoogleMarker from './GoogleMarker';
import MapTools from './MapTools';
import { useNativeCrowd } from './useNativeCrowd';
import {
  DepotMark,
  dotLook,
  DriverMark,
  lineLook,
  PinMark,
} from '../../common/mapMarks';
import { useFraming } from '../../common/useFraming';

const CENTRE = { x: 0.5, y: 0.5 };

/** About 150 m, so that framing a lone stop still shows its streets. */
const SURROUNDINGS_DEGREES = 0.0015;

const edges = (size: number) => ({
  top: size,
  right: size,
  bottom: size,
  left: size,
});
const toLatLng = ({ lat, lng }: MapPoint) => ({
  latitude: lat,
  longitude: lng,
});
const fromLatLng = ({ latitude, longitude }: LatLng) => ({
  lat: latitude,
  lng: longitude,
});

const withSurroundings = ({ lat, lng }: MapPoint) =>
  [-SURROUNDINGS_DEGREES, SURROUNDINGS_DEGREES].map(offset =>
    toLatLng({ lat: lat + offset, lng })
  );

/** A town's width, until the map has said what it shows. */
const FIRST_WIDTH_M = 5000;
/** Shorter dashes would make tens of thousands of pieces of a long line. */
const LEAST_METRES_A_POINT = 2;

const widthInMetres = ({ latitude: lat, longitudeDelta }: Region) =>
  Math.abs(longitudeDelta) * haversineM({ lat, lng: 0 }, { lat, lng: 1 });

export default function GoogleMap(props: MapViewProps) {
  const { dark } = useTheme();
  const { halo } = MAP_COLOURS[dark ? 'dark' : 'light'];
  const { lines, draggablePin, insets } = props;
  const mapRef = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>(window);
  const [region, setRegion] = useState<Region>();
  const camera = useMemo(
    () =>
      region &&
      showing(
        fromLatLng(region),
        { lat: region.latitudeDelta, lng: region.longitudeDelta },
        clearArea(size, insets)
      ),
    [region, size, insets]
  );
  const crowd = useNativeCrowd(props, camera, size);
  const metresAPoint =
    (region ? widthInMetres(region) : FIRST_WIDTH_M) / size.width;
  // iOS reads a dash pattern in metres on the ground.
  const dashUnit =
    Platform.OS === 'ios' ? Math.max(LEAST_METRES_A_POINT, metresAPoint) : 1;

  useFraming({
    ready,
    fit: props.fit,
    focus: props.focus,
    onFrame: points =>
      mapRef.current?.fitToCoordinates(points.flatMap(withSurroundings), {
        edgePadding: edges(FRAME_MARGIN),
        animated: false,
      }),
    onCentre: point =>
      mapRef.current?.animateCamera({
        center: toLatLng(point),
        zoom: STREET_ZOOM,
      }),
  });

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press')
      crowd.pressGround(fromLatLng(nativeEvent.coordinate));
  }

  const map = (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={props.accessibilityLabel}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // Android throws if padding is set before the map exists.
      mapPadding={ready ? { ...edges(0), ...insets } : undefined}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setReady(true)}
      // The region is what lies inside the padding.
      onRegionChangeComplete={setRegion}
      onPress={handlePress}
      style={styles.map}
    >
      {lines?.map(line => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(toLatLng)}
          strokeColor={line.colour}
          strokeWidth={lineLook(line).width}
          lineDashPattern={lineLook(line).dashes?.map(dash => dash * dashUnit)}
        />
      ))}
      {props.depots?.map(depot => (
        <GoogleMarker
          key={[depot.id, dark].join()}
          coordinate={toLatLng(depot)}
          title={depot.name}
          anchor={CENTRE}
        >
          <DepotMark />
        </GoogleMarker>
      ))}
      {crowd.dots.map(dot => {
        const { radius, fill, edge, edgeWidth } = dotLook(dot, halo);
        return (
          <Circle
            key={dot.id}
            center={toLatLng(dot)}
            radius={radius * metresAPoint}
            fillColor={fill}
            strokeColor={edge}
            strokeWidth={edgeWidth}
            zIndex={1}
          />
        );
      })}
      {crowd.pins.map(pin => (
        <GoogleMarker
          key={[
            pin.id,
            pin.label,
            pin.colour,
            pin.look,
            pin.selected,
            pin.others,
          ].join()}
          coordinate={toLatLng(pin)}
          accessibilityLabel={pin.title}
          zIndex={pin.selected ? 2 : 0}
          onPress={() => crowd.press(pin.id)}
        >
          <PinMark {...pin} />
        </GoogleMarker>
      ))}
      {crowd.vans.map(driver => (
        <GoogleMarker
          key={[
            driver.id,
            driver.initials,
            driver.colour,
            driver.stale,
            driver.small,
          ].join()}
          coordinate={toLatLng(driver)}
          accessibilityLabel={driver.title}
          anchor={CENTRE}
          zIndex={driver.small ? 0 : 1}
          onPress={() => props.onDriverPress?.(driver.id)}
        >
          <DriverMark {...driver} />
        </GoogleMarker>
      ))}
      {draggablePin && (
        <GoogleMarker
          key={draggablePin.colour}
          draggable
          coordinate={toLatLng(draggablePin)}
          accessibilityLabel={draggablePin.title}
          zIndex={3}
          onDragEnd={({ nativeEvent }) =>
            props.onPinDragEnd?.(fromLatLng(nativeEvent.coordinate))
          }
        >
          <PinMark colour={draggablePin.colour} selected />
        </GoogleMarker>
      )}
    </MapView>
  );
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
      style={styles.map}
    >
      {map}
      <MapTools {...props} crowd={crowd} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
