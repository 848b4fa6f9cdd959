// The imported area's streets, drawn from the server's vector tiles.
import type { MapArea } from '@vanward/shared';
import MVT from 'ol/format/MVT';
import LayerGroup from 'ol/layer/Group';
import VectorTileLayer from 'ol/layer/VectorTile';
import VectorTileSource from 'ol/source/VectorTile';
import type { StyleFunction } from 'ol/style/Style';
import type { MapColours } from '../../../../theme/mapColours';
import { LAYER_ORDER } from './layerOrder';
import { labelStyles, shapeStyles, type StyleTable } from './streetStyles';

/** Metres to the pixel at zoom 0. */
const WORLD_RESOLUTION = 156_543.034;

function styleBy(tableAt: (zoom: number) => StyleTable): StyleFunction {
  const tables: StyleTable[] = [];
  return (feature, resolution) => {
    const zoom = Math.round(Math.log2(WORLD_RESOLUTION / resolution));
    const { kind, text } = feature.getProperties() as {
      kind: string;
      text: string;
    };
    const styles = (tables[zoom] ??= tableAt(zoom))[kind] || undefined;
    if (text) styles?.[0]?.getText()?.setText(text);
    return styles;
  };
}

export function streetLayer(
  { minZoom, maxZoom }: MapArea,
  colours: MapColours,
  urlOf: (tile: { z: number; x: number; y: number }) => string
) {
  const source = new VectorTileSource({
    format: new MVT(),
    maxZoom,
    // Between two zooms, shrinking the closer one's tiles keeps them sharp.
    zDirection: -1,
    tileUrlFunction: ([z = 0, x = 0, y = 0]) => urlOf({ z, x, y }),
  });
  const shapes = new VectorTileLayer({
    source,
    zIndex: LAYER_ORDER.streets,
    style: styleBy(zoom => shapeStyles(colours, zoom)),
  });
  const labels = new VectorTileLayer({
    source,
    zIndex: LAYER_ORDER.labels,
    renderMode: 'vector',
    declutter: true,
    style: styleBy(zoom => labelStyles(colours, zoom)),
  });
  return new LayerGroup({ minZoom, layers: [shapes, labels] });
}
