// The street map in the browser.
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStableHandler } from '../../../hooks/useStableHandler';
import { useAppSelector } from '../../../store/hooks';
import { selectMember } from '../../../store/session/sessionSlice';
import { MAP_COLOURS } from '../../../theme/mapColours';
import { useTheme } from '../../../theme/useTheme';
import { DepotMark, DriverMark } from '../../common/mapMarks';
import type { MapViewProps } from '../../types';
import { INHABITED_WORLD, zoomBy } from './camera';
import { pixelIn } from './coordinates';
import { useGround } from './layers/useGround';
import { useLayer } from './layers/useLayer';
import { dotLayer, lineLayer, MOST_BROAD_LINES } from './layers/workLayers';
import MapControls from './MapControls';
import DraggablePin from './marks/DraggablePin';
import MarkButton from './marks/MarkButton';
import {
  ALWAYS_IN_FULL,
  stackPins,
  stacksInFull,
  topPin,
} from './marks/pinStacks';
import StopPin from './marks/StopPin';
import StackCard from './StackCard';
import { useCamera } from './useCamera';
import { useMapFrame } from './useMapFrame';
import { usePointer } from './usePointer';

const NO_STREETS = 'No street map here yet.';
const HOW_TO_ADD =
  'To add this area, run “npm run region -- FILE.osm.pbf” on the server.';

export default function BrowserMap(props: MapViewProps) {
  const { pins, lines, drivers, selectedIds, hoveredId, insets, draggablePin } =
    props;
  const colours = MAP_COLOURS[useTheme().dark ? 'dark' : 'light'];
  const isAdmin = useAppSelector(
    state => selectMember(state)?.role === 'admin'
  );
  const { map, elementRef, size, view } = useMapFrame();
  const { known, areaExtent, unmapped } = useGround(map, colours, view);
  const stacks = useMemo(() => stackPins(pins ?? []), [pins]);
  const [noteBottom, setNoteBottom] = useState(0);
  const [openSpot, setOpenSpot] = useState<string>();

  const fine = (lines?.length ?? 0) > MOST_BROAD_LINES;
  const routes = useMemo(() => lineLayer(colours, fine), [colours, fine]);
  const dots = useMemo(() => dotLayer(colours), [colours]);
  const crowded = stacks.length > ALWAYS_IN_FULL;
  useLayer(map, routes.layer);
  useLayer(map, dots.layer);
  useEffect(() => routes.show(lines ?? []), [routes, lines]);
  useEffect(() => dots.show((crowded && pins) || []), [dots, crowded, pins]);

  const home = known ? (areaExtent ?? INHABITED_WORLD) : undefined;
  useCamera(map, size.width > 0 && size.height > 0, home, {
    ...props,
    insets: { ...insets, top: (insets?.top ?? 0) + noteBottom },
  });

  function handleChoose(id: string) {
    setOpenSpot(undefined);
    props.onPinPress?.(id);
  }
  const handlePinHover = useStableHandler((id: string | null) =>
    props.onPinHover?.(id)
  );
  const handlePinPress = useStableHandler((id: string) => {
    const stack = stacks.find(each => each.pins.some(pin => pin.id === id));
    if (stack && stack.pins.length > 1) setOpenSpot(stack.spot);
    else handleChoose(id);
  });
  const hoveredDot = usePointer(map, dots.layer, {
    onDotPress: handlePinPress,
    onGroundPress(point) {
      setOpenSpot(undefined);
      props.onMapPress?.(point);
    },
  });

  const raisedIds = new Set([...(selectedIds ?? []), hoveredId, hoveredDot]);
  const fullStacks = stacksInFull(stacks, {
    raisedIds,
    featuredIds: new Set(props.featuredIds),
    width: size.width,
    height: size.height - (insets?.bottom ?? 0),
    pixelOf: pin => view && pixelIn(view, size.width, pin),
  });
  const openStack = stacks.find(
    ({ spot, pins: here }) => spot === openSpot && here.length > 1
  );
  const note = isAdmin ? `${NO_STREETS} ${HOW_TO_ADD}` : NO_STREETS;

  return (
    <View
      role="region"
      aria-label={props.accessibilityLabel}
      style={[styles.map, { backgroundColor: colours.land }]}
    >
      <div
        ref={elementRef}
        role="group"
        aria-label="Arrow keys move the view; plus and minus zoom"
        tabIndex={0}
        style={{
          position: 'absolute',
          inset: 0,
          touchAction: 'none',
          userSelect: 'none',
        }}
      />
      {props.depots?.map(depot => (
        <MarkButton
          key={depot.id}
          map={map}
          point={depot}
          level="closed"
          title={depot.name}
          style={{ cursor: 'default' }}
        >
          <DepotMark />
        </MarkButton>
      ))}
      {fullStacks.map(stack => {
        const pin = topPin(stack, raisedIds);
        return (
          <StopPin
            key={stack.spot}
            {...pin}
            map={map}
            others={stack.pins.length - 1}
            raised={raisedIds.has(pin.id)}
            onPress={handlePinPress}
            onHover={handlePinHover}
          />
        );
      })}
      {drivers?.map(driver => (
        <MarkButton
          key={driver.id}
          map={map}
          point={driver}
          level="driver"
          title={driver.title}
          onClick={() => props.onDriverPress?.(driver.id)}
        >
          <DriverMark {...driver} />
        </MarkButton>
      ))}
      {draggablePin && (
        <DraggablePin
          map={map}
          pin={draggablePin}
          onDragEnd={props.onPinDragEnd}
        />
      )}
      <MapControls
        insets={insets}
        note={unmapped ? note : undefined}
        onNoteLayout={setNoteBottom}
        onZoom={steps => zoomBy(map, steps)}
      >
        {openStack && (
          <StackCard
            pins={openStack.pins}
            onChoose={handleChoose}
            onClose={() => setOpenSpot(undefined)}
          />
        )}
      </MapControls>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
