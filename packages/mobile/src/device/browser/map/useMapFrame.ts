// Puts the map into its element, and tells what it shows whenever it comes to rest.
import type { Extent } from 'ol/extent';
import { unByKey } from 'ol/Observable';
import { useEffect, useRef, useState } from 'react';
import { isShowing, makeMap } from './camera';

export function useMapFrame() {
  const [map] = useState(makeMap);
  const elementRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [view, setView] = useState<Extent>();

  useEffect(() => {
    const corner = (x: number, y: number) => map.getCoordinateFromPixel([x, y]);
    function reportView() {
      if (!isShowing(map)) return;
      const [width = 0, height = 0] = map.getSize() ?? [];
      setView([...corner(0, height), ...corner(width, 0)]);
    }
    const keys = [
      map.on('change:size', () => {
        const [width = 0, height = 0] = map.getSize() ?? [];
        setSize({ width, height });
      }),
      map.on('moveend', reportView),
      // The first frame is no move.
      map.once('rendercomplete', reportView),
    ];
    map.setTarget(elementRef.current ?? undefined);
    return () => {
      map.setTarget(undefined);
      unByKey(keys);
    };
  }, [map]);

  return { map, elementRef, size, view };
}
