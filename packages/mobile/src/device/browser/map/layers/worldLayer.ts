// Natural Earth's country outlines, fetched only once the layer is first shown.
import { getWidth } from 'ol/extent';
import TopoJSON from 'ol/format/TopoJSON';
import VectorImageLayer from 'ol/layer/VectorImage';
import { get as getProjection } from 'ol/proj';
import VectorSource from 'ol/source/Vector';
import { Fill, Stroke, Style } from 'ol/style';
import type { MapColours } from '../../../../theme/mapColours';
import { LAYER_ORDER } from './layerOrder';

const OUTLINES = new URL('world-atlas/countries-50m.json', import.meta.url);

const countries = new VectorSource({
  url: OUTLINES.href,
  format: new TopoJSON({ layers: ['countries'] }),
});

const WORLD_WIDTH = getWidth(getProjection('EPSG:3857')!.getExtent());

// Russia and Fiji cross the date line, and would be drawn across the whole map.
countries.on('addfeature', ({ feature }) => {
  // eslint-disable-next-line words/untranslated -- Their names in the atlas.
  if (!['Russia', 'Fiji'].includes(feature?.get('name'))) return;
  feature?.getGeometry()?.applyTransform(coordinates => {
    for (let x = 0; x < coordinates.length; x += 2) {
      if (coordinates[x]! < 0) coordinates[x]! += WORLD_WIDTH;
    }
    return coordinates;
  });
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
