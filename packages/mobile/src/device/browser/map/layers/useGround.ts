// What lies under the pins: the imported area's streets, and beyond them the world.
import { regionApi } from '@vanward/shared';
import { getWidth, intersects, type Extent } from 'ol/extent';
import type OlMap from 'ol/Map';
import { transformExtent } from 'ol/proj';
import { useMemo } from 'react';
import { useApiQuery } from '../../../../hooks/server/useApiQuery';
import { useHttp } from '../../../../hooks/server/useHttp';
import type { MapColours } from '../../../../theme/mapColours';
import { streetLayer } from './streetLayer';
import { useLayer } from './useLayer';
import { worldLayer } from './worldLayer';

const RECHECK_MS = 60_000;
/** In a narrower view, the world's rough coasts would contradict the area's own. */
const WORLD_VIEW_M = 400_000;

export function useGround(map: OlMap, colours: MapColours, view?: Extent) {
  const http = useHttp();
  const { data } = useApiQuery(regionApi.get, {}, { everyMs: RECHECK_MS });
  const area = data?.area ?? undefined;
  const areaExtent = useMemo(
    () => area && transformExtent(area.bounds, 'EPSG:4326', 'EPSG:3857'),
    [area]
  );
  const streets = useMemo(
    () =>
      area &&
      streetLayer(
        area,
        colours,
        tile =>
          http.locate(regionApi.tile, { params: { key: area.key, ...tile } })
            .url
      ),
    [area, colours, http]
  );
  const world = useMemo(() => worldLayer(colours), [colours]);

  const unmapped =
    !!data && !!view && !(areaExtent && intersects(areaExtent, view));
  const farOut = !!data && !!view && getWidth(view) > WORLD_VIEW_M;
  useLayer(map, streets);
  useLayer(map, unmapped || farOut ? world : undefined);
  return { known: !!data, areaExtent, unmapped };
}
