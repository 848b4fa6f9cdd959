// Natural Earth's country outlines, fetched only once the layer is first shown.
import TopoJSON from 'ol/format/TopoJSON';
import VectorImageLayer from 'ol/layer/VectorImage';
import VectorSource from 'ol/source/Vector';
import { Fill, Stroke, Style } from 'ol/style';
import type { MapColours } from '../../../../theme/mapColours';
import { LAYER_ORDER } from './layerOrder';

const OUTLINES = new URL('world-atlas/countries-50m.json', import.meta.url);

const countries = new VectorSource({
  url: OUTLINES.href,
  format: new TopoJSON({ layers: ['countries'] }),
});

export const worldLayer = (colours: MapColours) =>
  new VectorImageLayer({
    zIndex: LAYER_ORDER.world,
    source: countries,
    background: colours.water,
    style: new Style({
      fill: new Fill({ color: colours.land }),
      stroke: new Stroke({ color: colours.rail, width: 0.75 }),
    }),
  });
