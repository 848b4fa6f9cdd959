// The Google street map. Mounting it in a build without a key crashes the app.
import { haversineM } from '@vanward/shared';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import MapView, {
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { useTheme } from '../../../theme/useTheme';
import type { MapPoint, MapViewProps } from '../../types';
import { FRAME_MARGIN, STREET_ZOOM } from './camera';
import GoogleMarker from './GoogleMarker';
import {
  DepotMark,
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
  const { pins, drivers, lines, selectedIds, draggablePin, insets } = props;
  const mapRef = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [widthM, setWidthM] = useState(FIRST_WIDTH_M);
  const { width } = useWindowDimensions();
  // iOS reads a dash pattern in metres on the ground.
  const dashUnit =
    Platform.OS === 'ios' ? Math.max(LEAST_METRES_A_POINT, widthM / width) : 1;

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
      props.onMapPress?.(fromLatLng(nativeEvent.coordinate));
  }

  return (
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
      onRegionChangeComplete={region => setWidthM(widthInMetres(region))}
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
      {pins?.map(pin => {
        const selected = selectedIds?.includes(pin.id);
        return (
          <GoogleMarker
            key={[pin.id, pin.label, pin.colour, pin.look, selected].join()}
            coordinate={toLatLng(pin)}
            accessibilityLabel={pin.title}
            zIndex={selected ? 2 : 0}
            onPress={() => props.onPinPress?.(pin.id)}
          >
            <PinMark {...pin} selected={selected} />
          </GoogleMarker>
        );
      })}
      {drivers?.map(driver => (
        <GoogleMarker
          key={[driver.id, driver.initials, driver.colour, driver.stale].join()}
          coordinate={toLatLng(driver)}
          accessibilityLabel={driver.title}
          anchor={CENTRE}
          zIndex={1}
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
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
