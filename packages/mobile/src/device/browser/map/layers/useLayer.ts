// Keeps a layer on the map for as long as it is given.
import type BaseLayer from 'ol/layer/Base';
import type OlMap from 'ol/Map';
import { useEffect } from 'react';

export function useLayer(map: OlMap, layer?: BaseLayer) {
  useEffect(() => {
    if (!layer) return;
    map.addLayer(layer);
    return () => void map.removeLayer(layer);
  }, [map, layer]);
}
