// The street map in the browser.
import { t } from '@vanward/shared';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStableHandler } from '../../../hooks/useStableHandler';
import { useAppSelector } from '../../../store/hooks';
import { selectMember } from '../../../store/session/sessionSlice';
import { MAP_COLOURS } from '../../../theme/mapColours';
import { useTheme } from '../../../theme/useTheme';
import Lasso from '../../common/Lasso';
import { DepotMark } from '../../common/mapMarks';
import StackCard from '../../common/StackCard';
import { useCrowd } from '../../common/useCrowd';
import type { MapPoint, MapViewProps } from '../../types';
import { INHABITED_WORLD, zoomBy } from './camera';
import { pixelIn } from './coordinates';
import { useGround } from './layers/useGround';
import { useLayer } from './layers/useLayer';
import { dotLayer, lineLayer, MOST_BROAD_LINES } from './layers/workLayers';
import MapControls from './MapControls';
import DraggablePin from './marks/DraggablePin';
import MarkButton from './marks/MarkButton';
import StopPin from './marks/StopPin';
import VanMark from './marks/VanMark';
import { useCamera } from './useCamera';
import { useMapFrame } from './useMapFrame';
import { usePinDrag } from './usePinDrag';
import { usePointer } from './usePointer';

export default function BrowserMap(props: MapViewProps) {
  const { pins, lines, insets, draggablePin, onLasso } = props;
  const colours = MAP_COLOURS[useTheme().dark ? 'dark' : 'light'];
  const isAdmin = useAppSelector(
    state => selectMember(state)?.role === 'admin'
  );
  const { map, elementRef, size, view } = useMapFrame();
  const { known, areaExtent, unmapped } = useGround(map, colours, view);
  const [noteBottom, setNoteBottom] = useState(0);
  const [hoveredDot, setHoveredDot] = useState<string>();
  const scene = {
    ...size,
    pixelOf: (point: MapPoint) => view && pixelIn(view, size.width, point),
  };
  const crowd = useCrowd(props, scene, hoveredDot);

  const fine = (lines?.length ?? 0) > MOST_BROAD_LINES;
  const routes = useMemo(() => lineLayer(colours, fine), [colours, fine]);
  const dots = useMemo(() => dotLayer(colours), [colours]);
  useLayer(map, routes.layer);
  useLayer(map, dots.layer);
  useEffect(() => routes.show(lines ?? []), [routes, lines]);
  useEffect(() => dots.show(crowd.dots), [dots, crowd.dots]);

  const home = known ? (areaExtent ?? INHABITED_WORLD) : undefined;
  useCamera(map, size.width > 0 && size.height > 0, home, {
    ...props,
    insets: { ...insets, top: (insets?.top ?? 0) + noteBottom },
  });

  const handlePinHover = useStableHandler((id: string | null) =>
    props.onPinHover?.(id)
  );
  const handleVanPress = useStableHandler((id: string) =>
    props.onDriverPress?.(id)
  );
  usePinDrag(map, props);
  usePointer(map, dots.layer, {
    onDotHover: setHoveredDot,
    onDotPress: crowd.press,
    onGroundPress(point) {
      crowd.closeStack();
      props.onMapPress?.(point);
    },
  });

  const note = isAdmin
    ? t(
        'No street map here yet. To add this area, run “npm run region -- FILE.osm.pbf” on the server.'
      )
    : t('No street map here yet.');

  return (
    <View
      role="region"
      aria-label={props.accessibilityLabel}
      style={[styles.map, { backgroundColor: colours.land }]}
    >
      <div
        ref={elementRef}
        role="group"
        aria-label={t('Arrow keys move the view; plus and minus zoom')}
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
      {crowd.pins.map(pin => (
        <StopPin
          key={pin.spot}
          {...pin}
          map={map}
          onPress={crowd.press}
          onHover={handlePinHover}
        />
      ))}
      {crowd.vans.map(van => (
        <VanMark key={van.id} {...van} map={map} onPress={handleVanPress} />
      ))}
      {draggablePin && (
        <DraggablePin
          map={map}
          pin={draggablePin}
          onDragEnd={props.onPinDragEnd}
        />
      )}
      {onLasso && (
        <Lasso {...scene} pins={pins} inFull={crowd.pins} onLasso={onLasso} />
      )}
      <MapControls
        insets={insets}
        note={unmapped ? note : undefined}
        onNoteLayout={setNoteBottom}
        onZoom={steps => zoomBy(map, steps)}
      >
        {crowd.stackCard && <StackCard {...crowd.stackCard} />}
      </MapControls>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
