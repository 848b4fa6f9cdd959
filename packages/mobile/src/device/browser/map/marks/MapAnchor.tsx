// Holds its children at a point on the map as the map moves.
import type OlMap from 'ol/Map';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { MapPoint } from '../../../types';
import { toCoordinate } from '../coordinates';

const LEVELS = ['closed', 'open', 'driver', 'raised', 'hovered'] as const;

export interface MapAnchorProps {
  map: OlMap;
  point: MapPoint;
  /** Later levels cover earlier ones. */
  level: (typeof LEVELS)[number];
  children: ReactNode;
}

export default function MapAnchor({
  map,
  point: { lat, lng },
  level,
  children,
}: MapAnchorProps) {
  const elementRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const coordinate = toCoordinate({ lat, lng });
    function place() {
      const element = elementRef.current;
      if (!element) return;
      // There is no pixel until the map has been drawn once.
      const pixel = map.getPixelFromCoordinate(coordinate) as number[] | null;
      element.hidden = !pixel;
      element.style.transform = `translate(${pixel?.map(value => `${Math.round(value)}px`).join()})`;
    }
    place();
    map.on('postrender', place);
    return () => map.un('postrender', place);
  }, [map, lat, lng]);

  return createPortal(
    <div
      ref={elementRef}
      style={{ position: 'absolute', zIndex: LEVELS.indexOf(level) }}
    >
      {children}
    </div>,
    map.getOverlayContainer()!
  );
}
